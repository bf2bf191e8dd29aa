import { addDays, getLocalDate, getLocalTimeMs } from '../time';
import type { RankedWindow } from './rank-windows';
import type { RatedSubject } from './score-conditions';

export type RankingDay<Location> = { isoDate: string; windows: RankedWindow<Location>[] };

/** The night in progress can have a local date two days before the UTC date. */
const PAST_DAY_COUNT = 2;
/** Covers ten days of forecast in any time zone. */
const DAY_COUNT = 14;

/**
 * Groups `windows` by the date on which they start at their own location, and keeps their order.
 * A Milky Way night has the date of its evening. Dates without a window are left out.
 */
export function groupWindowsByDay<Location extends { timeZone: string }>(
  windows: readonly RankedWindow<Location>[],
  subject: RatedSubject,
  nowMs: number,
): RankingDay<Location>[] {
  const utcIsoDate = getLocalDate(nowMs, 'utc');
  const days: RankingDay<Location>[] = Array.from({ length: DAY_COUNT }, (_, index) => ({
    isoDate: addDays(utcIsoDate, index - PAST_DAY_COUNT),
    windows: [],
  }));
  // Time zone conversions are slow on Hermes, so each day is converted, not each window.
  const startIsoTime = subject === 'milkyWay' ? '12:00' : '00:00';
  const dayStartsByZone = new Map<string, number[]>();

  for (const window of windows) {
    const { timeZone } = window.location;
    const dayStartsMs =
      dayStartsByZone.get(timeZone) ??
      days.map(({ isoDate }) => getLocalTimeMs(isoDate, startIsoTime, timeZone));
    dayStartsByZone.set(timeZone, dayStartsMs);
    const timeMs = Math.max(window.interval.startMs, nowMs);
    const dayIndex = dayStartsMs.filter((startMs) => startMs <= timeMs).length - 1;
    days[dayIndex]?.windows.push(window);
  }
  return days.filter((day) => day.windows.length > 0);
}
