import { DateTime } from 'luxon';
import { DAY_MS, formatDuration, roundToMinute } from './durations';
import type { Interval } from './intervals';

/** The location's time zone with the device's clock preference. */
export type TimeFormat = { timeZone: string; uses24HourClock: boolean };

const DATE_PATTERNS = {
  /** "Fri" */
  dayName: 'ccc',
  /** "9 Apr" */
  short: 'd LLL',
  /** "Fri 9 Apr" */
  weekday: 'ccc d LLL',
  /** "9 Apr 2027" */
  year: 'd LLL yyyy',
  /** "Fri 9 Apr 2027" */
  full: 'ccc d LLL yyyy',
  /** "April 2027" */
  month: 'LLLL yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

// The interface is in English, and luxon formats this locale without calling Intl.
const LOCALE = 'en-US';

/** Rounds to the nearest minute, as almanacs do. */
function formatInstant(timeMs: number, timeZone: string, pattern: string): string {
  const options = { zone: timeZone, locale: LOCALE };
  return DateTime.fromMillis(roundToMinute(timeMs), options).toFormat(pattern);
}

/** "19:33" or "7:33 PM" */
export function formatTime(timeMs: number, { timeZone, uses24HourClock }: TimeFormat): string {
  return formatInstant(timeMs, timeZone, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "19:33" under either clock preference: the form that pickers and `getLocalTimeMs` take. */
export function formatIsoTime(timeMs: number, timeZone: string): string {
  return formatTime(timeMs, { timeZone, uses24HourClock: true });
}

/** "18" or "6 PM" */
export function formatHour(timeMs: number, { timeZone, uses24HourClock }: TimeFormat): string {
  return formatInstant(timeMs, timeZone, uses24HourClock ? 'HH' : 'h a');
}

/** Formats the date that belongs to the clock time that `formatTime` gives for `timeMs`. */
export function formatDate(timeMs: number, timeZone: string, style: DateStyle = 'weekday'): string {
  return formatInstant(timeMs, timeZone, DATE_PATTERNS[style]);
}

export function formatIsoDate(isoDate: string, style: DateStyle = 'weekday'): string {
  return formatDate(Date.parse(isoDate), 'utc', style);
}

/** "19:33 – 20:25", "7:33 – 8:25 PM" or, beyond 24 hours, "12 Mar – 2 Apr" */
export function formatTimeRange({ startMs, endMs }: Interval, timeFormat: TimeFormat): string {
  if (endMs - startMs > DAY_MS) {
    const { timeZone } = timeFormat;
    return `${formatDate(startMs, timeZone, 'short')} – ${formatDate(endMs, timeZone, 'short')}`;
  }
  const rangeText = `${formatTime(startMs, timeFormat)} – ${formatTime(endMs, timeFormat)}`;
  const isWithinHalfDay = endMs - startMs < DAY_MS / 2;
  const repeatedMeridiem = / ([AP]M)(?=.*\1)/;
  return isWithinHalfDay ? rangeText.replace(repeatedMeridiem, '') : rangeText;
}

/** Formats the length of `interval` so that it equals the difference of its displayed times. */
export function formatIntervalDuration({ startMs, endMs }: Interval): string {
  return formatDuration(roundToMinute(endMs) - roundToMinute(startMs));
}
