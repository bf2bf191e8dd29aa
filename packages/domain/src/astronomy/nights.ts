import type { GeoLocation } from '../geo';
import { addDays, getLocalDate, getLocalDayInterval, getLocalTimeMs, type Interval } from '../time';
import { findRiseSetEvents } from './rise-set';

/** A night runs from noon to noon, and has the date of its evening. */
export function getNightInterval(isoDate: string, timeZone: string): Interval {
  return {
    startMs: getLocalTimeMs(isoDate, '12:00', timeZone),
    endMs: getLocalTimeMs(addDays(isoDate, 1), '12:00', timeZone),
  };
}

/** Returns the date of the night that contains `timeMs`. */
export function getNightDate(timeMs: number, timeZone: string): string {
  const isoDate = getLocalDate(timeMs, timeZone);
  return timeMs < getLocalTimeMs(isoDate, '12:00', timeZone) ? addDays(isoDate, -1) : isoDate;
}

/** "Tonight" is the night in progress until sunrise, or until noon when the sun does not rise. */
export function getTonightDate(location: GeoLocation, nowMs: number, timeZone: string): string {
  const todayIsoDate = getLocalDate(nowMs, timeZone);
  const { startMs } = getLocalDayInterval(todayIsoDate, timeZone);
  const hasSunRisen = findRiseSetEvents('sun', location, { startMs, endMs: nowMs }).some(
    ({ type }) => type === 'rise',
  );
  return hasSunRisen ? todayIsoDate : getNightDate(nowMs, timeZone);
}
