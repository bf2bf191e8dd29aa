import type { ForecastHour, VerdictWeights } from '@golden-hour/api-contract';
import {
  findRiseSetEvents,
  getBodyPosition,
  isOccludedByRidge,
  type LightWindow,
} from '../astronomy';
import type { Direction, GeoLocation } from '../geo';
import {
  createCenteredInterval,
  getMidpointMs,
  MINUTE_MS,
  roundToMinute,
  type Interval,
} from '../time';
import type { Units } from '../units';
import {
  scoreConditions,
  VERDICT_SUBJECTS,
  type RatedSubject,
  type Rating,
  type VerdictSubject,
} from './score-conditions';
import type { VerdictWindow } from './verdict-windows';
import { averageWeather } from './weather';

export type VerdictInput = {
  /** Without `horizonPoints`, the horizon is flat. */
  location: GeoLocation & { horizonPoints?: readonly Direction[] };
  hours: ForecastHour[];
  weights: VerdictWeights;
  /** Of the figures in the reasons. */
  units: Units;
};

export type IntervalRating = Rating & {
  /** The time that was judged. */
  interval: Interval;
  /** Some of its hours were interpolated from 6-hourly data. */
  isUncertain: boolean;
};

export type Verdict = IntervalRating & { subject: VerdictSubject };

export const SUBJECT_PHASES: Record<VerdictSubject, LightWindow['phase']> = {
  landscape: 'golden',
  portrait: 'golden',
  city: 'blue',
};

/** A single time is judged on this margin before and after it. */
const MOMENT_MARGIN_MS = 15 * MINUTE_MS;

function getMomentInterval(timeMs: number): Interval {
  return createCenteredInterval(timeMs, MOMENT_MARGIN_MS);
}

/** Returns the highest low cloud at a sunrise or sunset in `interval`, or 0 without one. */
function getRiseSetLowCloud({ location, hours }: VerdictInput, interval: Interval): number {
  const percentages = findRiseSetEvents('sun', location, interval).map(
    ({ timeMs }) => averageWeather(hours, getMomentInterval(timeMs))?.cloudLow ?? 0,
  );
  return Math.max(0, ...percentages);
}

/** Returns null when no forecast hour covers `interval`. */
export function rateInterval(
  input: VerdictInput,
  subject: RatedSubject,
  interval: Interval,
): IntervalRating | null {
  const weather = averageWeather(input.hours, interval);
  if (!weather) return null;

  const { location } = input;
  const sun = getBodyPosition('sun', location, getMidpointMs(interval));
  const skyObject = subject === 'milkyWay' ? 'galacticCore' : 'sun';
  // Low cloud at sunrise or sunset spoils a landscape, even when the rest of the window is clear.
  const minCloudLow = subject === 'landscape' ? getRiseSetLowCloud(input, interval) : 0;
  const conditions = {
    ...weather,
    cloudLow: Math.max(weather.cloudLow, minCloudLow),
    sunAltitudeDeg: sun.geometricAltitudeDeg,
    sunAzimuthDeg: sun.azimuthDeg,
    isBehindRidge: isOccludedByRidge(skyObject, location, interval, location.horizonPoints),
    durationMs: roundToMinute(interval.endMs) - roundToMinute(interval.startMs),
    units: input.units,
  };
  const rating = scoreConditions(subject, conditions, input.weights);
  return { ...rating, interval, isUncertain: weather.isInterpolated };
}

function computeVerdict(
  input: VerdictInput,
  subject: VerdictSubject,
  interval: Interval,
): Verdict | null {
  const rating = rateInterval(input, subject, interval);
  return rating && { ...rating, subject };
}

/** Judges each subject on its own light window. A subject without forecast hours is left out. */
export function computeWindowVerdicts(
  input: VerdictInput,
  { lightWindows }: VerdictWindow,
): Verdict[] {
  return VERDICT_SUBJECTS.flatMap((subject) => {
    const lightWindow = lightWindows.find(({ phase }) => phase === SUBJECT_PHASES[subject]);
    return (lightWindow && computeVerdict(input, subject, lightWindow)) ?? [];
  });
}

/** Judges every subject at `timeMs`, in whatever light there is. Empty outside the forecast. */
export function computeMomentVerdicts(input: VerdictInput, timeMs: number): Verdict[] {
  const interval = getMomentInterval(timeMs);
  return VERDICT_SUBJECTS.flatMap((subject) => computeVerdict(input, subject, interval) ?? []);
}
