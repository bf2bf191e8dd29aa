import { getAzimuthDifferenceDeg, type Direction } from '../geo';
import type { StillMeasurement } from './measure-still';

/** Everything that is known about the moment of one still. */
export type PortraitScene = {
  measurement: StillMeasurement;
  sun: Direction;
  /** The azimuth of the camera. Null without a compass. */
  headingDeg: number | null;
  /** Whether the forecast has cloud that hides the sun. False without a forecast. */
  isOvercast: boolean;
};

/**
 * Returns the sun's angle from a face that is turned by `yawDeg`: 0° in front of it, 90° on the
 * photographer's right and ±180° behind it. Null when the sun is down or there is no compass.
 */
export function getSunAngleDeg({ sun, headingDeg }: PortraitScene, yawDeg = 0): number | null {
  if (headingDeg === null || sun.altitudeDeg < 0) return null;
  return getAzimuthDifferenceDeg(sun.azimuthDeg, headingDeg + 180 - yawDeg);
}
