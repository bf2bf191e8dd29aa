import type { ForecastHour } from '@golden-hour/api-contract';
import { findSunAltitudeIntervals } from '../astronomy';
import { getForecastInterval } from '../forecast';
import type { GeoLocation } from '../geo';
import {
  containsTime,
  DAY_MS,
  HOUR_MS,
  intersectIntervals,
  invertIntervals,
  type Interval,
} from '../time';
import { SUITABLE_SUN_ALTITUDES, type PortraitLook } from './looks';

export type SuitableTimeQuery = {
  look: PortraitLook;
  location: GeoLocation;
  nowMs: number;
  /** Empty without a forecast. */
  forecastHours: ForecastHour[];
};

export type SuitableTime = Interval & {
  /** Whether the look needs direct sun and the forecast does not reach that far. */
  isWeatherUnknown: boolean;
};

/** High cloud lets the sun through, so only the two lower layers count. */
const MIN_OVERCAST_CLOUD_PERCENT = 75;
/** The first span exceeds any forecast, and the second the longest polar night. */
const SEARCH_SPANS_MS = [14 * DAY_MS, 366 * DAY_MS];

/** A record stands for the half hour on either side of its time. */
function listOvercastIntervals(forecastHours: ForecastHour[]): Interval[] {
  return forecastHours
    .filter(({ cloudLow, cloudMid }) => Math.max(cloudLow, cloudMid) >= MIN_OVERCAST_CLOUD_PERCENT)
    .map(({ time }) => Date.parse(time))
    .map((timeMs) => ({ startMs: timeMs - HOUR_MS / 2, endMs: timeMs + HOUR_MS / 2 }));
}

export function isOvercastAt(forecastHours: ForecastHour[], timeMs: number): boolean {
  return listOvercastIntervals(forecastHours).some((interval) => containsTime(interval, timeMs));
}

/** Returns the first period for `look` that starts after `nowMs`, or null if a year has none. */
export function findNextSuitableTime({
  look,
  location,
  nowMs,
  forecastHours,
}: SuitableTimeQuery): SuitableTime | null {
  const needsDirectSun = look !== 'soft';
  const overcastIntervals = needsDirectSun ? listOvercastIntervals(forecastHours) : [];

  for (const spanMs of SEARCH_SPANS_MS) {
    const bounds = { startMs: nowMs, endMs: nowMs + spanMs };
    const interval = intersectIntervals(
      findSunAltitudeIntervals(location, bounds, SUITABLE_SUN_ALTITUDES[look]),
      invertIntervals(intersectIntervals(overcastIntervals, [bounds]), bounds),
    ).find(({ startMs }) => startMs > nowMs);
    if (!interval) continue;

    const isForecast = containsTime(getForecastInterval(forecastHours), interval.startMs);
    return { ...interval, isWeatherUnknown: needsDirectSun && !isForecast };
  }
  return null;
}
