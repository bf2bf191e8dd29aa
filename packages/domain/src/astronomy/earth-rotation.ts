import { DAY_MS } from '../time';

export const J2000_MS = Date.UTC(2000, 0, 1, 12);

// Earth rotation angle: IERS Conventions (2010), equation 5.14, with UT1 taken as UTC.
export const ROTATION_AT_J2000_RAD = 2 * Math.PI * 0.779057273264;
export const ROTATION_RAD_PER_MS = (2 * Math.PI * 1.0027378119113546) / DAY_MS;

/** Returns the Earth rotation angle, not wrapped to one turn. */
export function getEarthRotationRad(timeMs: number): number {
  return ROTATION_AT_J2000_RAD + ROTATION_RAD_PER_MS * (timeMs - J2000_MS);
}
