export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps `azimuthDeg` into [0, 360). */
export function normalizeAzimuthDeg(azimuthDeg: number): number {
  const remainderDeg = azimuthDeg % 360;
  return remainderDeg > 0 ? remainderDeg : (remainderDeg + 360) % 360;
}

/** Returns the shortest turn from `fromDeg` to `toDeg`, in [-180, 180); clockwise is positive. */
export function getAzimuthDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeAzimuthDeg(toDeg - fromDeg + 180) - 180;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
