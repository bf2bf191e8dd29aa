import type { GeoLocation } from '../geo';
import type { Interval } from '../time';
import { searchGrowingSpans } from './altitude-search';
import { findSunAltitudeCrossings } from './daily-events';
import { findHourAngleTimes } from './diurnal-motion';
import { findRiseSetEvents } from './rise-set';

export type CivilTwilightEvent = { type: 'dawn' | 'dusk'; timeMs: number };

/** `endMs` is the next sunset of a polar day, or the next sunrise of a polar night. */
export type PolarPeriod = { kind: 'polarDay' | 'polarNight'; endMs: number };

const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

export function findCivilTwilightEvents(
  location: GeoLocation,
  interval: Interval,
): CivilTwilightEvent[] {
  const crossings = findSunAltitudeCrossings(location, interval, CIVIL_TWILIGHT_ALTITUDE_DEG);
  return crossings.map(({ timeMs, isRising }) => ({
    type: isRising ? 'dawn' : 'dusk',
    timeMs,
  }));
}

/** Returns the times at which the sun crosses the meridian. */
export function findSolarNoons(location: GeoLocation, interval: Interval): number[] {
  return findHourAngleTimes('sun', location, interval, 0);
}

/** Returns null when the sun rises or sets during `day`. */
export function findPolarPeriod(location: GeoLocation, day: Interval): PolarPeriod | null {
  const { startMs } = day;
  const nextEvent = searchGrowingSpans(
    (spanMs) => findRiseSetEvents('sun', location, { startMs, endMs: startMs + spanMs })[0],
  );
  if (nextEvent.timeMs < day.endMs) return null;
  return { kind: nextEvent.type === 'set' ? 'polarDay' : 'polarNight', endMs: nextEvent.timeMs };
}
