import type { GeoLocation } from '../geo';
import { DAY_MS, MINUTE_MS, type Interval } from '../time';
import { findDarkIntervals } from './dark-sky';
import { findHighCoreIntervals, findMilkyWayWindows, MIN_CORE_ALTITUDE_DEG } from './milky-way';

/** Why a night has no window. `coreTooLow` is a property of the latitude, not of the night. */
export type MilkyWayFailureCause = 'coreTooLow' | 'noDarkness' | 'outOfSeason' | 'moonlight';

/** `lowWindow` is an earlier chance with the core at least `LOW_CORE_ALTITUDE_DEG` high. */
export type NextMilkyWayWindow =
  | { kind: 'within60Nights'; window: Interval }
  | { kind: 'withinYear'; window: Interval; lowWindow: Interval | null }
  | { kind: 'never'; lowWindow: Interval | null };

/** The core can still be photographed at this altitude over a clear, unlit horizon. */
const LOW_CORE_ALTITUDE_DEG = 5;

/** A shorter sight of a low core is not worth suggesting. */
const MIN_LOW_WINDOW_MS = 30 * MINUTE_MS;
const NEAR_SEARCH_MS = 60 * DAY_MS;
const FAR_SEARCH_MS = 366 * DAY_MS;
const SEARCH_CHUNK_MS = 10 * DAY_MS;

/** Names the first condition that fails on `night`, which must have no Milky Way window. */
export function findMilkyWayFailureCause(
  location: GeoLocation,
  night: Interval,
): MilkyWayFailureCause {
  // A night of 23 hours can miss a short pass, so the latitude is judged on a full day.
  const fullDay = { startMs: night.startMs, endMs: night.startMs + DAY_MS };
  const coreIntervals = findHighCoreIntervals(location, fullDay, MIN_CORE_ALTITUDE_DEG);
  const hasDarkness = (interval: Interval): boolean =>
    findDarkIntervals(location, interval).length > 0;
  if (coreIntervals.length === 0) return 'coreTooLow';
  if (!hasDarkness(night)) return 'noDarkness';
  return coreIntervals.some(hasDarkness) ? 'moonlight' : 'outOfSeason';
}

/** `interval` must start near noon, so that no chunk ends inside a window. */
function findFirstWindow(
  location: GeoLocation,
  interval: Interval,
  minAltitudeDeg: number,
  minDurationMs = 0,
): Interval | null {
  for (let startMs = interval.startMs; startMs < interval.endMs; startMs += SEARCH_CHUNK_MS) {
    const endMs = Math.min(startMs + SEARCH_CHUNK_MS, interval.endMs);
    const windows = findMilkyWayWindows(location, { startMs, endMs }, minAltitudeDeg);
    const window = windows.find(
      (candidate) => candidate.endMs - candidate.startMs >= minDurationMs,
    );
    if (window) return window;
  }
  return null;
}

/** Searches the year that follows `night`, and stops at the first window. */
export function findNextMilkyWayWindow(location: GeoLocation, night: Interval): NextMilkyWayWindow {
  const year = { startMs: night.endMs, endMs: night.endMs + FAR_SEARCH_MS };
  const window = findFirstWindow(location, year, MIN_CORE_ALTITUDE_DEG);
  if (window && window.startMs < night.endMs + NEAR_SEARCH_MS) {
    return { kind: 'within60Nights', window };
  }
  const skippedNightCount = Math.floor(((window?.startMs ?? year.endMs) - night.endMs) / DAY_MS);
  const earlierNights = { startMs: night.startMs, endMs: night.endMs + skippedNightCount * DAY_MS };
  const lowWindow = findFirstWindow(
    location,
    earlierNights,
    LOW_CORE_ALTITUDE_DEG,
    MIN_LOW_WINDOW_MS,
  );
  return window ? { kind: 'withinYear', window, lowWindow } : { kind: 'never', lowWindow };
}
