import { getAzimuthDifferenceDeg } from '../geo';

/** Where the light source is for the photographer. Each side is a quadrant. */
export type LightSide = 'front' | 'right' | 'behind' | 'left';

export function getLightSide(facingAzimuthDeg: number, lightAzimuthDeg: number): LightSide {
  const turnDeg = getAzimuthDifferenceDeg(facingAzimuthDeg, lightAzimuthDeg);
  if (Math.abs(turnDeg) <= 45) return 'front';
  if (Math.abs(turnDeg) >= 135) return 'behind';
  return turnDeg > 0 ? 'right' : 'left';
}
