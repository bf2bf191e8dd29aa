import { RADIANS_PER_DEGREE } from '@golden-hour/domain/geo';

/** The skyline of the fake camera and of the fake terrain. */
export function getRidgeAltitudeDeg(azimuthDeg: number): number {
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  return 7 + 4 * Math.sin(5 * azimuthRad) + 1.5 * Math.sin(17 * azimuthRad);
}
