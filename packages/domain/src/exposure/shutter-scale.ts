const FRACTION_DENOMINATORS = [
  8000, 6400, 5000, 4000, 3200, 2500, 2000, 1600, 1250, 1000, 800, 640, 500, 400, 320, 250, 200,
  160, 125, 100, 80, 60, 50, 40, 30, 25, 20, 15, 13, 10, 8, 6, 5, 4,
];
const SLOW_SPEEDS_SEC = [
  0.3, 0.4, 0.5, 0.6, 0.8, 1, 1.3, 1.6, 2, 2.5, 3.2, 4, 5, 6, 8, 10, 13, 15, 20, 25, 30,
];

/** The third-stop scale as cameras mark it, from 1/8000 s to 30 s. */
export const SHUTTER_SPEEDS_SEC: readonly number[] = [
  ...FRACTION_DENOMINATORS.map((denominator) => 1 / denominator),
  ...SLOW_SPEEDS_SEC,
];

/** A longer exposure needs the camera's bulb mode. */
export const MAX_SHUTTER_SPEED_SEC = Math.max(...SLOW_SPEEDS_SEC);
const MIN_SLOW_SPEED_SEC = Math.min(...SLOW_SPEEDS_SEC);

/** Returns the speed on the scale that is the fewest stops from `exposureSec`. */
export function findNearestShutterSpeedSec(exposureSec: number): number {
  const getDistanceStops = (speedSec: number): number =>
    Math.abs(Math.log2(speedSec / exposureSec));
  return SHUTTER_SPEEDS_SEC.reduce((nearestSec, speedSec) =>
    getDistanceStops(speedSec) < getDistanceStops(nearestSec) ? speedSec : nearestSec,
  );
}

/** Formats the camera setting nearest to `exposureSec`: `1/60`, `0.5"` or `15"`. */
export function formatShutterSpeed(exposureSec: number): string {
  const speedSec = findNearestShutterSpeedSec(exposureSec);
  return speedSec < MIN_SLOW_SPEED_SEC ? `1/${Math.round(1 / speedSec)}` : `${speedSec}"`;
}
