import { findPolarPeriod } from '@golden-hour/domain/astronomy';
import { formatDate, type Interval } from '@golden-hour/domain/time';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import { useMemo, type ReactElement } from 'react';
import type { PlanningLocation } from '../store/planning-location';
import { Notice } from '../ui/notice';

type PolarNoticeProps = { location: PlanningLocation; day: Interval };

export function PolarNotice({ location, day }: PolarNoticeProps): ReactElement | null {
  const period = useMemo(() => findPolarPeriod(location, day), [location, day]);
  if (!period) return null;

  const endDate = formatDate(period.endMs, location.timeZone, 'year');
  return period.kind === 'polarDay' ? (
    <Notice
      glyph={Sun}
      title="Polar day: the sun does not set"
      message={`The next sunset is on ${endDate}.`}
    />
  ) : (
    <Notice
      glyph={MoonStar}
      title="Polar night: the sun does not rise"
      message={`The next sunrise is on ${endDate}.`}
    />
  );
}
