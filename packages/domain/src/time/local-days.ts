import { DateTime } from 'luxon';
import type { Interval } from './intervals';

function parseLocalDateTime(isoText: string, timeZone: string): DateTime<true> {
  const dateTime = DateTime.fromISO(isoText, { zone: timeZone });
  if (!dateTime.isValid) {
    throw new RangeError(`Cannot parse "${isoText}" in ${timeZone}: ${dateTime.invalidReason}`);
  }
  return dateTime;
}

/** Returns the instant at which clocks in `timeZone` show `isoTime` ("18:30") on `isoDate`. */
export function getLocalTimeMs(isoDate: string, isoTime: string, timeZone: string): number {
  return parseLocalDateTime(`${isoDate}T${isoTime}`, timeZone).toMillis();
}

export function addDays(isoDate: string, dayCount: number): string {
  return parseLocalDateTime(isoDate, 'utc').plus({ days: dayCount }).toISODate();
}

export function getDayOfMonth(isoDate: string): number {
  return new Date(isoDate).getUTCDate();
}

export function isSameYear(firstIsoDate: string, secondIsoDate: string): boolean {
  return firstIsoDate.slice(0, 4) === secondIsoDate.slice(0, 4);
}

function getDayStartMs(isoDate: string, timeZone: string): number {
  // Where clocks go back at 01:00, as in Cuba and the Azores, midnight occurs twice.
  const midnights = parseLocalDateTime(isoDate, timeZone).getPossibleOffsets();
  return Math.min(...midnights.map((midnight) => midnight.toMillis()));
}

/** Returns the calendar day `isoDate` in `timeZone`, which lasts 23 to 25 hours. */
export function getLocalDayInterval(isoDate: string, timeZone: string): Interval {
  return {
    startMs: getDayStartMs(isoDate, timeZone),
    endMs: getDayStartMs(addDays(isoDate, 1), timeZone),
  };
}

/** Returns the calendar date ("2027-04-09") of `timeMs` in `timeZone`. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  const dateTime = DateTime.fromMillis(timeMs, { zone: timeZone });
  if (!dateTime.isValid) {
    throw new RangeError(
      `Cannot convert timeMs ${timeMs} to ${timeZone}: ${dateTime.invalidReason}`,
    );
  }
  return dateTime.toISODate();
}
