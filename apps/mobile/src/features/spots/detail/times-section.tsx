import {
  findLightWindows,
  formatHorizonCorrection,
  LIGHT_PHASE_NAMES,
} from '@golden-hour/domain/astronomy';
import { formatAzimuth } from '@golden-hour/domain/geo';
import { getLightSide } from '@golden-hour/domain/spots';
import { formatTime, formatTimeRange } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { DateStepper } from '../../../components/date-stepper';
import { PolarNotice } from '../../../components/polar-notice';
import { useTimeFormat } from '../../../hooks/use-clock';
import { useSelectedDate } from '../../../hooks/use-selected-date';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { useColors } from '../../../ui/theme';
import { useRiseSetDirections } from '../use-rise-set-directions';
import { LIGHT_SIDE_TEXT } from './light-side-text';
import type { SpotSectionProps } from './section-props';

/** The light windows, rises and sets of the selected date. */
export function TimesSection({ spot, location }: SpotSectionProps): ReactElement {
  const { facingAzimuthDeg, timeZone } = spot;
  const colors = useColors();
  const timeFormat = useTimeFormat(timeZone);
  const { day } = useSelectedDate(timeZone);
  const lightWindows = useMemo(() => findLightWindows(location, day), [location, day]);
  const directions = useRiseSetDirections(location, day);

  const windowRows = lightWindows.map((lightWindow) => ({
    timeMs: lightWindow.startMs,
    title: LIGHT_PHASE_NAMES[lightWindow.phase],
    value: formatTimeRange(lightWindow, timeFormat),
    subtitle:
      facingAzimuthDeg === null
        ? undefined
        : LIGHT_SIDE_TEXT[getLightSide(facingAzimuthDeg, lightWindow.azimuthDeg)].title,
    dotColor: colors.phases[lightWindow.phase],
  }));
  const eventRows = directions.map((event) => ({
    timeMs: event.timeMs,
    title: event.name,
    value: `${formatTime(event.timeMs, timeFormat)} · ${formatAzimuth(event.azimuthDeg)}`,
    subtitle: formatHorizonCorrection(event, timeFormat),
    dotColor: event.color,
  }));
  const rows = [...windowRows, ...eventRows].sort((first, second) => first.timeMs - second.timeMs);

  return (
    <>
      <DateStepper timeZone={timeZone} />
      <PolarNotice location={location} day={day} />
      <ListSection>
        {rows.map(({ timeMs, ...row }) => (
          <ListRow key={`${row.title} ${timeMs}`} {...row} />
        ))}
      </ListSection>
    </>
  );
}
