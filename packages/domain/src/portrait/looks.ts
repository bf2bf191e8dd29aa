import type { AltitudeRange } from '../astronomy';

export type PortraitLook = 'soft' | 'dramatic' | 'backlight';

export const MAX_SOFT_RATIO = 2;
export const MIN_DRAMATIC_RATIO = 4;
export const MAX_DRAMATIC_RATIO = 8;
/** How far the sun's azimuth may be from directly behind the subject. */
export const BACKLIGHT_TOLERANCE_DEG = 10;

/** From this altitude, the brows shade the eyes however the subject turns. */
export const MIN_OVERHEAD_ALTITUDE_DEG = 50;

/** The apparent sun altitudes that suit each look. */
export const SUITABLE_SUN_ALTITUDES: Record<PortraitLook, AltitudeRange> = {
  soft: { minDeg: -2, maxDeg: 35 },
  // A lower sun is too weak to outshine the sky by two stops.
  dramatic: { minDeg: 3, maxDeg: 35 },
  // A higher sun lights the top of the head instead of its outline.
  backlight: { minDeg: 0, maxDeg: 30 },
};
