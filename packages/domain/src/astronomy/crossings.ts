import { containsTime, getMidpointMs, type Interval } from '../time';

/** An angle, as a function of time, that changes sign at most once between two sample times. */
export type CrossingSearch = {
  getValueDeg: (timeMs: number) => number;
  /** Sorted times that enclose the searched interval. */
  sampleTimesMs: readonly number[];
};

export type Crossing = { timeMs: number; isRising: boolean };

type Sample = { timeMs: number; valueDeg: number };

const TOLERANCE_MS = 100;
const TOLERANCE_DEG = 2e-5;

/** Narrows a bracket with the Pegasus variant of regula falsi (Dowell and Jarratt, 1972). */
function refineCrossingMs(
  getValueDeg: CrossingSearch['getValueDeg'],
  start: Sample,
  end: Sample,
): number {
  let { timeMs: oppositeMs, valueDeg: oppositeDeg } = start;
  let { timeMs: latestMs, valueDeg: latestDeg } = end;
  while (Math.abs(latestDeg) > TOLERANCE_DEG && Math.abs(latestMs - oppositeMs) > TOLERANCE_MS) {
    const nextMs = latestMs - (latestDeg * (latestMs - oppositeMs)) / (latestDeg - oppositeDeg);
    const nextDeg = getValueDeg(nextMs);
    if (nextDeg * latestDeg < 0) {
      oppositeMs = latestMs;
      oppositeDeg = latestDeg;
    } else {
      oppositeDeg *= latestDeg / (latestDeg + nextDeg);
    }
    latestMs = nextMs;
    latestDeg = nextDeg;
  }
  return Math.round(latestMs);
}

/** Returns every sign change in `interval`, in time order. */
export function findCrossings(
  { getValueDeg, sampleTimesMs }: CrossingSearch,
  interval: Interval,
): Crossing[] {
  const crossings: Crossing[] = [];
  let previous: Sample | null = null;
  for (const sampleMs of sampleTimesMs) {
    const sample = { timeMs: sampleMs, valueDeg: getValueDeg(sampleMs) };
    const isPositive = sample.valueDeg >= 0;
    if (previous && previous.valueDeg >= 0 !== isPositive) {
      const timeMs = refineCrossingMs(getValueDeg, previous, sample);
      if (containsTime(interval, timeMs)) crossings.push({ timeMs, isRising: isPositive });
    }
    previous = sample;
  }
  return crossings;
}

/** Returns the parts of `interval` in which the value is zero or more. */
export function findPositiveIntervals(search: CrossingSearch, interval: Interval): Interval[] {
  const crossings = findCrossings(search, interval);
  const lastCrossing = crossings.at(-1);
  if (!lastCrossing) return search.getValueDeg(getMidpointMs(interval)) >= 0 ? [interval] : [];

  const intervals: Interval[] = [];
  let startMs = interval.startMs;
  for (const { timeMs, isRising } of crossings) {
    if (isRising) startMs = timeMs;
    else if (startMs < timeMs) intervals.push({ startMs, endMs: timeMs });
  }
  if (lastCrossing.isRising) intervals.push({ startMs, endMs: interval.endMs });
  return intervals;
}
