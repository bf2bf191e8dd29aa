import { RADIANS_PER_DEGREE, type Direction } from '../geo';
import { getGeometricAltitudeDeg } from './refraction';
import type { CelestialBody } from './sky-objects';

/** The moon reaches its extreme declination once in 18.6 years. */
export const BODY_LIMITS = {
  sun: { maxDeclinationDeg: 23.44, maxDeclinationDegPerDay: 0.41, meanParallaxDeg: 0 },
  moon: { maxDeclinationDeg: 28.8, maxDeclinationDegPerDay: 8, meanParallaxDeg: 0.96 },
};

/** Returns the geocentric coordinates that `body` has when it appears in `direction`. */
export function convertToEquatorial(
  body: CelestialBody,
  lat: number,
  direction: Direction,
): { declinationDeg: number; hourAngleTurns: number } {
  const topocentricRad = getGeometricAltitudeDeg(direction.altitudeDeg) * RADIANS_PER_DEGREE;
  const altitudeRad =
    topocentricRad +
    BODY_LIMITS[body].meanParallaxDeg * RADIANS_PER_DEGREE * Math.cos(topocentricRad);
  const azimuthRad = direction.azimuthDeg * RADIANS_PER_DEGREE;
  const latRad = lat * RADIANS_PER_DEGREE;

  const east = Math.cos(altitudeRad) * Math.sin(azimuthRad);
  const north = Math.cos(altitudeRad) * Math.cos(azimuthRad);
  const up = Math.sin(altitudeRad);
  const poleward = north * Math.cos(latRad) + up * Math.sin(latRad);
  const outward = up * Math.cos(latRad) - north * Math.sin(latRad);
  return {
    declinationDeg: Math.atan2(poleward, Math.hypot(east, outward)) / RADIANS_PER_DEGREE,
    hourAngleTurns: Math.atan2(-east, outward) / (2 * Math.PI),
  };
}

/** Returns the angle between two directions, by the haversine formula. */
export function getSeparationDeg(first: Direction, second: Direction): number {
  const altitudeTerm = Math.sin(
    ((second.altitudeDeg - first.altitudeDeg) * RADIANS_PER_DEGREE) / 2,
  );
  const azimuthTerm = Math.sin(((second.azimuthDeg - first.azimuthDeg) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(first.altitudeDeg * RADIANS_PER_DEGREE) *
    Math.cos(second.altitudeDeg * RADIANS_PER_DEGREE);
  const haversine = altitudeTerm * altitudeTerm + cosineProduct * azimuthTerm * azimuthTerm;
  return (2 * Math.asin(Math.sqrt(Math.min(1, haversine)))) / RADIANS_PER_DEGREE;
}
