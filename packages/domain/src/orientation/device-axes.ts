import { normalizeAzimuthDeg, RADIANS_PER_DEGREE, type Direction } from '../geo';

/** Euler angles that compose as Rz(alpha)·Rx(beta)·Ry(gamma) in an east, north, up frame. */
export type Attitude = { alphaRad: number; betaRad: number; gammaRad: number };

export type DeviceOrientation = {
  /** Where the rear camera points. */
  cameraDirection: Direction;
  /** Where the user faces, whether the phone is held flat or upright. */
  headingDeg: number;
};

type Vector = { east: number; north: number; up: number };

/** The rear camera is the device's −z axis. */
function computeCameraVector({ alphaRad, betaRad, gammaRad }: Attitude): Vector {
  const forward = Math.sin(betaRad) * Math.cos(gammaRad);
  const sideways = -Math.sin(gammaRad);
  return {
    east: Math.cos(alphaRad) * sideways - Math.sin(alphaRad) * forward,
    north: Math.sin(alphaRad) * sideways + Math.cos(alphaRad) * forward,
    up: -Math.cos(betaRad) * Math.cos(gammaRad),
  };
}

/** Blends from the camera to the top edge (the device's y axis) as the camera points down. */
function computeHeadingVector(attitude: Attitude): Vector {
  const { east, north, up } = computeCameraVector(attitude);
  const topEdgeWeight = -up * Math.cos(attitude.betaRad);
  return {
    east: east - topEdgeWeight * Math.sin(attitude.alphaRad),
    north: north + topEdgeWeight * Math.cos(attitude.alphaRad),
    up: 0,
  };
}

function computeMedianDirection(vectors: Vector[]): Direction {
  const getMedian = (axis: keyof Vector): number =>
    vectors.map((vector) => vector[axis]).sort((first, second) => first - second)[
      Math.floor(vectors.length / 2)
    ] ?? NaN;
  const [east, north, up] = [getMedian('east'), getMedian('north'), getMedian('up')];
  return {
    azimuthDeg: normalizeAzimuthDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE),
    altitudeDeg: Math.atan2(up, Math.hypot(east, north)) / RADIANS_PER_DEGREE,
  };
}

/**
 * Smooths recent `attitudes`, or returns null when none is finite. An upright phone is in gimbal
 * lock, where the angles jump and can be NaN, so the median is taken over vectors.
 */
export function computeDeviceOrientation(attitudes: readonly Attitude[]): DeviceOrientation | null {
  const finiteAttitudes = attitudes.filter(({ alphaRad, betaRad, gammaRad }) =>
    Number.isFinite(alphaRad + betaRad + gammaRad),
  );
  if (finiteAttitudes.length === 0) return null;
  return {
    cameraDirection: computeMedianDirection(finiteAttitudes.map(computeCameraVector)),
    headingDeg: computeMedianDirection(finiteAttitudes.map(computeHeadingVector)).azimuthDeg,
  };
}
