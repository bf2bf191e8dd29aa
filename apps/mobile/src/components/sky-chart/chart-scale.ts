import type { Interval } from '@golden-hour/domain/time';

export const PLOT_HEIGHT = 112;
export const BAND_HEIGHT = 26;
/** Leaves room for the cursor's disc at the top and the bottom of a curve. */
const PLOT_PADDING = 9;

export type ChartScale = {
  interval: Interval;
  width: number;
  getX: (timeMs: number) => number;
  getY: (altitudeDeg: number) => number;
  getTimeMs: (x: number) => number;
};

/** Maps `interval` to `width`, and the range of `altitudesDeg` with the horizon to the plot. */
export function createChartScale(
  interval: Interval,
  width: number,
  altitudesDeg: number[],
): ChartScale {
  const msPerPoint = (interval.endMs - interval.startMs) / width;
  const maxAltitudeDeg = Math.max(1, ...altitudesDeg);
  const minAltitudeDeg = Math.min(-1, ...altitudesDeg);
  const pointsPerDeg = (PLOT_HEIGHT - 2 * PLOT_PADDING) / (maxAltitudeDeg - minAltitudeDeg);
  return {
    interval,
    width,
    getX: (timeMs) => (timeMs - interval.startMs) / msPerPoint,
    getY: (altitudeDeg) => PLOT_PADDING + (maxAltitudeDeg - altitudeDeg) * pointsPerDeg,
    getTimeMs: (x) => interval.startMs + x * msPerPoint,
  };
}
