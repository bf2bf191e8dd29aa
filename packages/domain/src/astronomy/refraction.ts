import { RADIANS_PER_DEGREE } from '../geo';

// Below the horizon, refraction fades to zero, so that displayed altitudes agree with the
// geometric thresholds of the twilight phases.
const FADE_START_DEG = -1;
const FADE_END_DEG = -4;

/** Sæmundsson's formula for 1010 hPa and 10 °C (Meeus, equation 16.4). */
function computeRefractionDeg(geometricAltitudeDeg: number): number {
  const angleDeg = geometricAltitudeDeg + 10.3 / (geometricAltitudeDeg + 5.11);
  return 1.02 / 60 / Math.tan(angleDeg * RADIANS_PER_DEGREE);
}

export function getApparentAltitudeDeg(geometricAltitudeDeg: number): number {
  if (geometricAltitudeDeg <= FADE_END_DEG) return geometricAltitudeDeg;
  if (geometricAltitudeDeg >= FADE_START_DEG) {
    return geometricAltitudeDeg + computeRefractionDeg(geometricAltitudeDeg);
  }
  const fadeFraction = (geometricAltitudeDeg - FADE_END_DEG) / (FADE_START_DEG - FADE_END_DEG);
  return geometricAltitudeDeg + fadeFraction * computeRefractionDeg(FADE_START_DEG);
}

/** Inverts `getApparentAltitudeDeg`. Each iteration divides the error by at least four. */
export function getGeometricAltitudeDeg(apparentAltitudeDeg: number): number {
  let geometricAltitudeDeg = apparentAltitudeDeg;
  for (let iteration = 0; iteration < 5; iteration += 1) {
    geometricAltitudeDeg += apparentAltitudeDeg - getApparentAltitudeDeg(geometricAltitudeDeg);
  }
  return geometricAltitudeDeg;
}
