import { DateTime } from 'luxon';
import type { GeoLocation } from '../geo';
import { addDays, getMidpointMs, type Interval } from '../time';
import { findStarlightIntervals } from './dark-sky';
import { findMilkyWayWindows } from './milky-way';
import { getMoonIllumination, type MoonIllumination } from './moon-phase';
import { getNightInterval } from './nights';

export type CalendarNight = {
  isoDate: string;
  /** At midnight. */
  illumination: MoonIllumination;
  durationMs: number;
};

export type NightCalendar = {
  /** What `durationMs` measures. A month without a Milky Way window shows its starlight. */
  subject: 'milkyWay' | 'starlight';
  /** Rows from Monday to Sunday. A date outside the month is null. */
  weeks: (CalendarNight | null)[][];
};

const DAYS_PER_WEEK = 7;

function parseMonth(isoMonth: string): DateTime<true> {
  const month = DateTime.fromISO(isoMonth, { zone: 'utc' });
  if (!month.isValid) throw new RangeError(`isoMonth must be YYYY-MM, received "${isoMonth}"`);
  return month;
}

/** Returns the month of `isoDate` as "2027-04". */
export function getIsoMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}

export function addMonths(isoMonth: string, monthCount: number): string {
  return getIsoMonth(parseMonth(isoMonth).plus({ months: monthCount }).toISODate());
}

function sumDurationsMs(intervals: readonly Interval[]): number {
  return intervals.reduce((sumMs, { startMs, endMs }) => sumMs + endMs - startMs, 0);
}

function groupByWeek(nights: CalendarNight[], leadingDayCount: number): NightCalendar['weeks'] {
  const weekCount = Math.ceil((leadingDayCount + nights.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => nights[weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount] ?? null,
    ),
  );
}

export function buildNightCalendar(
  location: GeoLocation,
  isoMonth: string,
  timeZone: string,
): NightCalendar {
  const month = parseMonth(isoMonth);
  const nights = Array.from({ length: month.daysInMonth }, (_, dayIndex) => {
    const isoDate = addDays(month.toISODate(), dayIndex);
    return { isoDate, interval: getNightInterval(isoDate, timeZone) };
  });
  const hasMilkyWay = nights.some(
    ({ interval }) => findMilkyWayWindows(location, interval).length > 0,
  );
  const findIntervals = hasMilkyWay ? findMilkyWayWindows : findStarlightIntervals;
  const calendarNights = nights.map(({ isoDate, interval }) => ({
    isoDate,
    illumination: getMoonIllumination(getMidpointMs(interval)),
    durationMs: sumDurationsMs(findIntervals(location, interval)),
  }));
  return {
    subject: hasMilkyWay ? 'milkyWay' : 'starlight',
    weeks: groupByWeek(calendarNights, month.weekday - 1),
  };
}
