import type { ObserverLocation } from '../astronomy';
import {
  containsTime,
  DAY_MS,
  expandInterval,
  HOUR_MS,
  MINUTE_MS,
  roundToMinute,
  type Interval,
} from '../time';
import { findEventTimes, type EventTime } from './event-times';
import type { Reminder, ReminderRule } from './reminder';

export type Occurrence = EventTime & { fireAtMs: number };

/** An event that does not occur within a year never occurs at that location. */
const MAX_SEARCH_MS = 366 * DAY_MS;
/** Two firings that are closer than this belong to one event, which has moved. */
const MIN_REPEAT_MS = 12 * HOUR_MS;

/** Returns the occurrences of `rule` that fire during `interval`, each on a whole minute. */
export function findOccurrences(
  { event, offsetMin }: ReminderRule,
  location: ObserverLocation,
  interval: Interval,
): Occurrence[] {
  const offsetMs = offsetMin * MINUTE_MS;
  const eventInterval = { startMs: interval.startMs - offsetMs, endMs: interval.endMs - offsetMs };
  // Rounding can move an event into `interval` from just outside it.
  return findEventTimes(event, location, expandInterval(eventInterval, MINUTE_MS))
    .map(({ eventAtMs, riseSet }) => ({
      eventAtMs,
      riseSet,
      fireAtMs: roundToMinute(eventAtMs) + offsetMs,
    }))
    .filter(({ fireAtMs }) => containsTime(interval, fireAtMs));
}

/**
 * Calls `searchInterval` on consecutive intervals after `afterMs`, and returns the earliest
 * `count` results. It returns fewer when a year does not have that many.
 */
export function collectEarliest<Result extends { fireAtMs: number }>(
  { afterMs, count, countPerDay }: { afterMs: number; count: number; countPerDay: number },
  searchInterval: (interval: Interval) => Result[],
): Result[] {
  const limitMs = afterMs + MAX_SEARCH_MS;
  let results: Result[] = [];
  let startMs = afterMs + 1;
  while (results.length < count && startMs < limitMs) {
    const expectedSpanMs = Math.ceil((count - results.length) / countPerDay) * DAY_MS;
    // The span grows with the time searched, so that a long gap takes few steps.
    const spanMs = Math.max(expectedSpanMs, Math.round((startMs - afterMs) / 4));
    const endMs = Math.min(startMs + spanMs, limitMs);
    results = results.concat(searchInterval({ startMs, endMs }));
    startMs = endMs;
  }
  return results.sort((first, second) => first.fireAtMs - second.fireAtMs).slice(0, count);
}

export function findNextOccurrences(
  rule: ReminderRule,
  location: ObserverLocation,
  afterMs: number,
  count: number,
): Occurrence[] {
  return collectEarliest({ afterMs, count, countPerDay: 1 }, (interval) =>
    findOccurrences(rule, location, interval),
  );
}

/** Returns `reminder` with the firings up to `nowMs` recorded in its `lastFireAt`. */
export function recordPastFirings(
  reminder: Reminder,
  location: ObserverLocation,
  nowMs: number,
): Reminder {
  if (reminder.nextFireAt === null || Date.parse(reminder.nextFireAt) > nowMs) return reminder;
  // While the app was closed, later notifications than `nextFireAt` can have fired too.
  const recentInterval = { startMs: nowMs - MIN_REPEAT_MS, endMs: nowMs + 1 };
  const recentFireMs = findOccurrences(reminder, location, recentInterval).at(-1)?.fireAtMs;
  const lastFireMs = Math.max(Date.parse(reminder.nextFireAt), recentFireMs ?? -Infinity);
  return { ...reminder, nextFireAt: null, lastFireAt: new Date(lastFireMs).toISOString() };
}

/** Returns the time after which a reminder may fire again. */
export function getRepeatLimitMs({ lastFireAt }: Reminder, nowMs: number): number {
  // `lastFireAt` is in the future after the clock has been set back.
  if (lastFireAt === null || Date.parse(lastFireAt) > nowMs) return nowMs;
  return Math.max(nowMs, Date.parse(lastFireAt) + MIN_REPEAT_MS);
}

/** Returns when a saved reminder is next due, or null when its event never occurs at `location`. */
export function findNextFireMs(
  reminder: Reminder,
  location: ObserverLocation,
  nowMs: number,
): number | null {
  const afterMs = getRepeatLimitMs(recordPastFirings(reminder, location, nowMs), nowMs);
  return findNextOccurrences(reminder, location, afterMs, 1)[0]?.fireAtMs ?? null;
}
