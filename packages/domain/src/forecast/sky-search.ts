import type { ForecastHour } from '@golden-hour/api-contract';
import { findLightPhases, type LightPhase, type LightPhaseInterval } from '../astronomy';
import type { GeoLocation } from '../geo';
import {
  addDays,
  getLocalDate,
  getLocalDayInterval,
  HOUR_MS,
  intersectIntervals,
  type Interval,
} from '../time';
import { matchesSkyType, type SkyType } from './sky-types';
import { getForecastInterval } from './weather';

const MAX_DAY_COUNT = 10;
const REPORTED_PHASES: LightPhase[] = ['golden', 'blue', 'night'];

/** A local calendar day that the forecast reaches. */
export type ForecastDay = {
  isoDate: string;
  interval: Interval;
  /** The part of `interval` that is still to come and has forecast hours. */
  coverage: Interval;
  phases: LightPhaseInterval[];
};

export type SkySearchDay = ForecastDay & {
  /** Consecutive matching hours form one interval. */
  matches: Interval[];
  /** The parts of `matches` in golden hour, blue hour or darkness. */
  lightMatches: LightPhaseInterval[];
  /** Some matching hours were interpolated from 6-hourly data. */
  isUncertain: boolean;
};

/** Returns up to 10 days from `fromMs`. They depend on no sky type, so searches can share them. */
export function listForecastDays(
  location: GeoLocation & { timeZone: string },
  hours: ForecastHour[],
  fromMs: number,
): ForecastDay[] {
  const { startMs, endMs } = getForecastInterval(hours);
  const remainingInterval = { startMs: Math.max(startMs, fromMs), endMs };
  const firstDate = getLocalDate(fromMs, location.timeZone);
  const isoDates = Array.from({ length: MAX_DAY_COUNT }, (_, index) => addDays(firstDate, index));
  return isoDates.flatMap((isoDate) => {
    const interval = getLocalDayInterval(isoDate, location.timeZone);
    const [coverage] = intersectIntervals([interval], [remainingInterval]);
    if (!coverage) return [];
    return { isoDate, interval, coverage, phases: findLightPhases(location, interval) };
  });
}

function findHourIntervals(
  hours: ForecastHour[],
  isMatch: (hour: ForecastHour) => boolean,
): Interval[] {
  const intervals: Interval[] = [];
  for (const { time } of hours.filter(isMatch)) {
    const startMs = Date.parse(time);
    const lastInterval = intervals.at(-1);
    if (lastInterval?.endMs === startMs) lastInterval.endMs += HOUR_MS;
    else intervals.push({ startMs, endMs: startMs + HOUR_MS });
  }
  return intervals;
}

/** Adds to each of `days` the hours that have `skyType`. */
export function searchSky(
  days: ForecastDay[],
  hours: ForecastHour[],
  skyType: SkyType,
): SkySearchDay[] {
  const allMatches = findHourIntervals(hours, (hour) => matchesSkyType(hour, skyType));
  const interpolatedIntervals = findHourIntervals(hours, (hour) => hour.isInterpolated);
  return days.map((day) => {
    const matches = intersectIntervals(allMatches, [day.coverage]);
    const lightMatches = day.phases
      .filter(({ phase }) => REPORTED_PHASES.includes(phase))
      .flatMap((phaseInterval) =>
        intersectIntervals(matches, [phaseInterval]).map((overlap) => ({
          ...phaseInterval,
          ...overlap,
        })),
      );
    const isUncertain = intersectIntervals(matches, interpolatedIntervals).length > 0;
    return { ...day, matches, lightMatches, isUncertain };
  });
}
