import {
  findHighestCorePosition,
  findMilkyWayFailureCause,
  findNextMilkyWayWindow,
  formatMoonIllumination,
  getMoonIllumination,
  getNightDate,
  MIN_CORE_ALTITUDE_DEG,
  type NextMilkyWayWindow,
} from '@golden-hour/domain/astronomy';
import { formatAltitude, formatCompassName } from '@golden-hour/domain/geo';
import { formatTimeRange, getMidpointMs, type Interval } from '@golden-hour/domain/time';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/use-clock';
import type { PlanningLocation } from '../../store/planning-location';
import { HeroCard } from '../../ui/hero-card';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { formatNightDates } from './format-night';

const SEARCH_RESULT_LINES: Record<NextMilkyWayWindow['kind'], string[]> = {
  within60Nights: [],
  withinYear: ['Next window: none in 60 days.'],
  never: ['Next window: none in 60 days. The core is never high enough in a dark sky here.'],
};

function formatFailureCause(location: PlanningLocation, night: Interval): string {
  switch (findMilkyWayFailureCause(location, night)) {
    case 'coreTooLow': {
      const { geometricAltitudeDeg } = findHighestCorePosition(location, night);
      if (geometricAltitudeDeg < 0) return 'The core does not rise this far north.';
      const peakDeg = Math.floor(geometricAltitudeDeg * 10) / 10;
      return `The core peaks at ${peakDeg}° here, and needs ${MIN_CORE_ALTITUDE_DEG}°.`;
    }
    case 'noDarkness':
      return 'The sky does not get fully dark.';
    case 'outOfSeason':
      return 'The core is only high enough in daylight or twilight.';
    case 'moonlight': {
      const illumination = getMoonIllumination(getMidpointMs(night));
      return `The moon is up and too bright: ${formatMoonIllumination(illumination)}.`;
    }
  }
}

type WindowRowProps = {
  title: string;
  location: PlanningLocation;
  window: Interval;
  selectedIsoDate: string;
  onOpenNight: (isoDate: string) => void;
};

function WindowRow({
  title,
  location,
  window,
  selectedIsoDate,
  onOpenNight,
}: WindowRowProps): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const isoDate = getNightDate(window.startMs, location.timeZone);
  const { azimuthDeg, altitudeDeg } = findHighestCorePosition(location, window);
  const directionText = `${formatAltitude(altitudeDeg, 0)} in the ${formatCompassName(azimuthDeg)}`;
  return (
    <ListRow
      title={title}
      value={formatNightDates(isoDate, selectedIsoDate)}
      subtitle={`${formatTimeRange(window, timeFormat)} · ${directionText}`}
      onPress={() => onOpenNight(isoDate)}
    />
  );
}

type MilkyWayOutlookProps = Omit<WindowRowProps, 'title' | 'window'> & {
  night: Interval;
  isTonight: boolean;
};

/** Explains why `night` has no Milky Way window, and offers the next chance. */
export function MilkyWayOutlook({
  night,
  isTonight,
  ...rowProps
}: MilkyWayOutlookProps): ReactElement {
  const { location } = rowProps;
  const next = useMemo(() => findNextMilkyWayWindow(location, night), [location, night]);
  return (
    <>
      <HeroCard
        tone="night"
        overline="Milky Way core"
        headline={isTonight ? 'Not tonight' : 'Not this night'}
        lines={[formatFailureCause(location, night), ...SEARCH_RESULT_LINES[next.kind]]}
      />
      <ListSection>
        {next.kind !== 'never' && (
          <WindowRow title="Next window" window={next.window} {...rowProps} />
        )}
        {next.kind !== 'within60Nights' && next.lowWindow && (
          <WindowRow title="Core low in the sky" window={next.lowWindow} {...rowProps} />
        )}
        {next.kind === 'never' && (
          <ListRow
            glyph={Sparkles}
            title="Try the Milky Way in Cygnus"
            subtitle="It is fainter than the core, and high in the sky on moonless autumn evenings."
          />
        )}
      </ListSection>
    </>
  );
}
