import { containsTime, HOUR_MS, type Interval } from '../time';
import type { TimelineEntry, TimelineLightWindow, WidgetTimeline } from './timeline-schema';

/** What the live countdown shows. It counts down to `endMs`. */
export type Countdown = TimelineLightWindow & { locationText: string };

/** A countdown cannot be scheduled, so it can start this long before its window. */
const MAX_COUNTDOWN_LEAD_MS = HOUR_MS;
/** iOS ends a Live Activity after eight hours. */
const MAX_COUNTDOWN_MS = 8 * HOUR_MS;

/** Returns the entry for `timeMs`, or null when the final entry applies. */
export function findTimelineEntry(timeline: WidgetTimeline, timeMs: number): TimelineEntry | null {
  if (timeMs >= timeline.finalEntry.startMs) return null;
  return timeline.entries.find((entry) => containsTime(entry, timeMs)) ?? null;
}

export function canStartCountdown({ startMs, endMs }: Interval, nowMs: number): boolean {
  return startMs - nowMs <= MAX_COUNTDOWN_LEAD_MS && endMs - nowMs <= MAX_COUNTDOWN_MS;
}

/** Returns the countdown of the light window in progress at `nowMs`, or else of the next one. */
export function findCountdown(timeline: WidgetTimeline, nowMs: number): Countdown | null {
  const lightWindow = timeline.lightWindows.find(({ endMs }) => endMs > nowMs);
  return lightWindow ? { ...lightWindow, locationText: timeline.locationText } : null;
}
