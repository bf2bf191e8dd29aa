import { findLightPhases, LIGHT_PHASE_NAMES, type ObserverLocation } from '../astronomy';
import type { Entitlement } from '../entitlement';
import type { VerdictInput } from '../forecast';
import {
  addDays,
  containsTime,
  DAY_MS,
  expandInterval,
  formatDate,
  formatTimeZone,
  getLocalDate,
  getLocalDayInterval,
  intersectIntervals,
  overlapsInterval,
  roundToMinute,
  type Interval,
} from '../time';
import { createFinalEntry } from './final-entry';
import { listTimelineLightWindows } from './light-windows';
import { createTimelineSun, listSunPeriods, type SunPeriod } from './sun-periods';
import {
  TIMELINE_VERSION,
  type TimelineDay,
  type TimelineEntry,
  type TimelineLightWindow,
  type WidgetTimeline,
} from './timeline-schema';

/** Today, and seven whole days after it. */
const DAY_COUNT = 8;
const RELATIVE_DAY_NAMES = ['Today', 'Tomorrow'];

export type TimelineInput = Omit<VerdictInput, 'location'> & {
  location: ObserverLocation;
  entitlement: Entitlement;
  nowMs: number;
  deviceTimeZone: string;
  uses24HourClock: boolean;
};

type Sources = {
  location: ObserverLocation;
  days: Interval[];
  sunPeriods: SunPeriod[];
  lightWindows: TimelineLightWindow[];
};

/** Compares with `days`, because `formatRelativeDate` would convert time zones for every entry. */
function formatDayText({ days, location }: Sources, startMs: number, timeMs: number): string {
  if (startMs <= timeMs) return 'Now';
  const dayOffset = days
    .filter(({ endMs }) => endMs > timeMs)
    .findIndex(({ endMs }) => endMs > startMs);
  return RELATIVE_DAY_NAMES[dayOffset] ?? formatDate(startMs, location.timeZone);
}

function createEntry(
  sources: Sources,
  { startMs, endMs }: Interval,
  phaseName: string,
): TimelineEntry {
  const sun = createTimelineSun(sources.sunPeriods, startMs, sources.location.timeZone);
  const window = sources.lightWindows.find(
    (candidate) => candidate.endMs > startMs && candidate.verdict?.label !== 'skip',
  );
  if (!window) return { startMs, endMs, phaseName, sun };
  const dayText = formatDayText(sources, window.startMs, startMs);
  return { startMs, endMs, phaseName, sun, nextLight: { dayText, window } };
}

/** A new entry starts at midnight, at each phase boundary, at sunrise and at sunset. */
function listDayEntries(sources: Sources, day: Interval): TimelineEntry[] {
  return findLightPhases(sources.location, day).flatMap(({ phase, startMs, endMs }) => {
    const phaseInterval = { startMs: roundToMinute(startMs), endMs: roundToMinute(endMs) };
    return intersectIntervals([phaseInterval], sources.sunPeriods).map((interval) =>
      createEntry(sources, interval, LIGHT_PHASE_NAMES[phase]),
    );
  });
}

function createTimelineDay({ sunPeriods, lightWindows }: Sources, day: Interval): TimelineDay {
  const risesAndSets = sunPeriods
    .filter(({ endMs }) => containsTime(day, endMs))
    .map(({ endMs, isUp, timeText }) => ({
      startMs: endMs,
      name: isUp ? 'Sunset' : 'Sunrise',
      timeText,
    }));
  const windows = lightWindows.filter((window) => overlapsInterval(window, day));
  const times = [...windows, ...risesAndSets]
    .sort((first, second) => first.startMs - second.startMs)
    .map(({ name, timeText }) => ({ name, timeText }));
  return { ...day, times };
}

function formatLocation({ location, deviceTimeZone, nowMs }: TimelineInput): string {
  const { name, timeZone } = location;
  return timeZone === deviceTimeZone ? name : `${name} · ${formatTimeZone(timeZone, nowMs)}`;
}

/**
 * Builds what the widgets, the live countdown and the watch show for at least seven days. It starts
 * at the last local midnight, so that unchanged input gives an equal timeline all day.
 */
export function buildWidgetTimeline(input: TimelineInput): WidgetTimeline {
  const { location, entitlement, nowMs, uses24HourClock } = input;
  const timeFormat = { timeZone: location.timeZone, uses24HourClock };
  const todayIsoDate = getLocalDate(nowMs, location.timeZone);
  const days = Array.from({ length: DAY_COUNT }, (_, index) =>
    getLocalDayInterval(addDays(todayIsoDate, index), location.timeZone),
  );
  const startMs = Math.min(...days.map((day) => day.startMs));
  const endMs = Math.max(...days.map((day) => day.endMs));
  const sources = {
    location,
    days,
    sunPeriods: listSunPeriods(location, expandInterval({ startMs, endMs }, DAY_MS), timeFormat),
    lightWindows: listTimelineLightWindows(input, { startMs, endMs: endMs + DAY_MS }, timeFormat),
  };

  const finalEntry = createFinalEntry(entitlement, days);
  const isBeforeFinalEntry = (interval: Interval): boolean => interval.startMs < finalEntry.startMs;
  return {
    version: TIMELINE_VERSION,
    locationText: formatLocation(input),
    entries: days.flatMap((day) => listDayEntries(sources, day)).filter(isBeforeFinalEntry),
    finalEntry,
    days: days.filter(isBeforeFinalEntry).map((day) => createTimelineDay(sources, day)),
    lightWindows: sources.lightWindows.filter(isBeforeFinalEntry),
  };
}
