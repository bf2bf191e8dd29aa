import { clampValue, getAzimuthDifferenceDeg, normalizeAzimuthDeg, type Direction } from '../geo';
import type { DeviceOrientation } from './device-axes';

export type OrientationOffset = { azimuthDeg: number; altitudeDeg: number };

/** A larger offset means that the camera was aimed at something else. */
const MAX_OFFSET: OrientationOffset = { azimuthDeg: 45, altitudeDeg: 8 };

/** Returns the offset that turns `measured` into `actual`, or null when it is implausible. */
export function computeCalibrationOffset(
  measured: Direction,
  actual: Direction,
): OrientationOffset | null {
  const azimuthDeg = getAzimuthDifferenceDeg(measured.azimuthDeg, actual.azimuthDeg);
  const altitudeDeg = actual.altitudeDeg - measured.altitudeDeg;
  const isPlausible =
    Math.abs(azimuthDeg) <= MAX_OFFSET.azimuthDeg &&
    Math.abs(altitudeDeg) <= MAX_OFFSET.altitudeDeg;
  return isPlausible ? { azimuthDeg, altitudeDeg } : null;
}

export function applyOrientationOffset(
  { cameraDirection, headingDeg }: DeviceOrientation,
  offset: OrientationOffset,
): DeviceOrientation {
  return {
    cameraDirection: {
      azimuthDeg: normalizeAzimuthDeg(cameraDirection.azimuthDeg + offset.azimuthDeg),
      altitudeDeg: clampValue(cameraDirection.altitudeDeg + offset.altitudeDeg, -90, 90),
    },
    headingDeg: normalizeAzimuthDeg(headingDeg + offset.azimuthDeg),
  };
}
