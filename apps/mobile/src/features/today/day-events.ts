import {
  findCivilTwilightEvents,
  findCompleteLightPhases,
  findCorrectedRiseSetEvents,
  findSolarNoons,
  formatHorizonCorrection,
  formatRiseSetName,
  getBodyPosition,
  LIGHT_PHASE_NAMES,
  type LightPhase,
} from '@golden-hour/domain/astronomy';
import { formatAltitude, formatAzimuth } from '@golden-hour/domain/geo';
import {
  DAY_MS,
  formatDate,
  formatTime,
  formatTimeRange,
  getMidpointMs,
  type Interval,
  type TimeFormat,
} from '@golden-hour/domain/time';
import type { PlanningLocation } from '../../store/planning-location';

/** A row of the day's list: a phase, or an instant whose start equals its end. */
export type DayEvent = Interval & {
  kind: LightPhase | 'riseSet' | 'marker';
  title: string;
  value: string;
  subtitle?: string;
  /** The time that the row opens in Moment Detail. */
  momentMs: number;
};

function formatMidnightCrossing(
  { startMs, endMs }: Interval,
  day: Interval,
  timeZone: string,
): string | undefined {
  if (endMs - startMs > DAY_MS) return undefined;
  if (startMs < day.startMs) return `Starts on ${formatDate(startMs, timeZone)}`;
  return endMs > day.endMs ? `Ends on ${formatDate(endMs, timeZone)}` : undefined;
}

function createInstant(timeMs: number): Interval & { momentMs: number } {
  return { startMs: timeMs, endMs: timeMs, momentMs: timeMs };
}

/** Returns the phases, sunrises, sunsets, civil dawns and dusks and solar noons of `day`. */
export function listDayEvents(
  location: PlanningLocation,
  day: Interval,
  timeFormat: TimeFormat,
): DayEvent[] {
  const phases = findCompleteLightPhases(location, day).map(({ phase, ...interval }): DayEvent => ({
    ...interval,
    kind: phase,
    title: LIGHT_PHASE_NAMES[phase],
    value: formatTimeRange(interval, timeFormat),
    subtitle: formatMidnightCrossing(interval, day, timeFormat.timeZone),
    momentMs: getMidpointMs({
      startMs: Math.max(interval.startMs, day.startMs),
      endMs: Math.min(interval.endMs, day.endMs),
    }),
  }));
  const risesAndSets = findCorrectedRiseSetEvents('sun', location, day, location.horizonPoints).map(
    (event): DayEvent => ({
      ...createInstant(event.timeMs),
      kind: 'riseSet',
      title: formatRiseSetName('sun', event.type),
      value: `${formatTime(event.timeMs, timeFormat)} · ${formatAzimuth(event.azimuthDeg)}`,
      subtitle: formatHorizonCorrection(event, timeFormat),
    }),
  );
  const dawnsAndDusks = findCivilTwilightEvents(location, day).map(
    ({ type, timeMs }): DayEvent => ({
      ...createInstant(timeMs),
      kind: 'marker',
      title: `Civil ${type}`,
      value: formatTime(timeMs, timeFormat),
    }),
  );
  const noons = findSolarNoons(location, day).map((timeMs): DayEvent => ({
    ...createInstant(timeMs),
    kind: 'marker',
    title: 'Solar noon',
    value: `${formatTime(timeMs, timeFormat)} · ${formatAltitude(getBodyPosition('sun', location, timeMs).altitudeDeg, 0)}`,
  }));
  return [...dawnsAndDusks, ...phases, ...risesAndSets, ...noons].sort(
    (first, second) => first.startMs - second.startMs,
  );
}
