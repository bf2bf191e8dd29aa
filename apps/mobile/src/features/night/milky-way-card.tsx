import { formatTimeRange, type Interval } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { useNowMs, useTimeFormat } from '../../hooks/use-clock';
import type { PlanningLocation } from '../../store/planning-location';
import { HeroCard } from '../../ui/hero-card';
import {
  formatCorePath,
  formatWindowDuration,
  formatMoonlight,
  formatRidgeCrossings,
} from './milky-way-summary';
import { useCloudText } from './use-cloud-text';

type MilkyWayCardProps = { location: PlanningLocation; window: Interval; isTonight: boolean };

export function MilkyWayCard({ location, window, isTonight }: MilkyWayCardProps): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const nowMs = useNowMs();
  const cloudText = useCloudText(location, window);
  const ridgeLines = useMemo(
    () => formatRidgeCrossings(location, window, timeFormat),
    [location, window, timeFormat],
  );
  const lines = [
    ...ridgeLines,
    ...formatCorePath(location, window),
    `${formatWindowDuration(window, isTonight ? nowMs : null)}. ${formatMoonlight(location, window)}.`,
    cloudText,
  ];
  return (
    <HeroCard
      tone="night"
      overline={isTonight ? 'Milky Way core tonight' : 'Milky Way core'}
      headline={formatTimeRange(window, timeFormat)}
      lines={lines.filter((line) => line !== null)}
    />
  );
}
