export const EYE_HEIGHT_M = 1.7;

const EARTH_RADIUS_M = 6_371_000;
/** The surveyors' value for light that bends along the ground. */
const REFRACTION_COEFFICIENT = 0.13;
const EFFECTIVE_DIAMETER_M = (2 * EARTH_RADIUS_M) / (1 - REFRACTION_COEFFICIENT);

/** Returns the tangent of a point's apparent altitude, with curvature and refraction. */
export function computeSightSlope(heightAboveEyeM: number, distanceM: number): number {
  return heightAboveEyeM / distanceM - distanceM / EFFECTIVE_DIAMETER_M;
}

/** Returns the tangent of the apparent altitude of the sea horizon, below which no sky is seen. */
export function computeSeaHorizonSlope(eyeElevationM: number): number {
  return -2 * Math.sqrt(Math.max(0, eyeElevationM) / EFFECTIVE_DIAMETER_M);
}
