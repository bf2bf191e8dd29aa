/** The half-open range [startMs, endMs) of Unix times. */
export type Interval = { startMs: number; endMs: number };

export function containsTime({ startMs, endMs }: Interval, timeMs: number): boolean {
  return startMs <= timeMs && timeMs < endMs;
}

export function overlapsInterval(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function getMidpointMs({ startMs, endMs }: Interval): number {
  return Math.round((startMs + endMs) / 2);
}

export function expandInterval({ startMs, endMs }: Interval, marginMs: number): Interval {
  return { startMs: startMs - marginMs, endMs: endMs + marginMs };
}

export function createCenteredInterval(centerMs: number, marginMs: number): Interval {
  return { startMs: centerMs - marginMs, endMs: centerMs + marginMs };
}

/** Returns times `stepMs` apart from the start of `interval`, and its end. */
export function listSampleTimes({ startMs, endMs }: Interval, stepMs: number): number[] {
  const timesMs: number[] = [];
  for (let timeMs = startMs; timeMs < endMs; timeMs += stepMs) timesMs.push(timeMs);
  timesMs.push(endMs);
  return timesMs;
}

/** Returns the time that both lists cover. Each list must be sorted and free of overlaps. */
export function intersectIntervals(
  firstList: readonly Interval[],
  secondList: readonly Interval[],
): Interval[] {
  const overlaps: Interval[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  for (;;) {
    const first = firstList[firstIndex];
    const second = secondList[secondIndex];
    if (!first || !second) return overlaps;
    const startMs = Math.max(first.startMs, second.startMs);
    const endMs = Math.min(first.endMs, second.endMs);
    if (startMs < endMs) overlaps.push({ startMs, endMs });
    if (first.endMs < second.endMs) firstIndex += 1;
    else secondIndex += 1;
  }
}

/** Returns the gaps of `intervals`, which must be sorted, free of overlaps and inside `bounds`. */
export function invertIntervals(intervals: readonly Interval[], bounds: Interval): Interval[] {
  const gaps: Interval[] = [];
  let startMs = bounds.startMs;
  for (const interval of intervals) {
    if (startMs < interval.startMs) gaps.push({ startMs, endMs: interval.startMs });
    startMs = interval.endMs;
  }
  if (startMs < bounds.endMs) gaps.push({ startMs, endMs: bounds.endMs });
  return gaps;
}
