import { normalizeAzimuthDeg, RADIANS_PER_DEGREE } from './angles';
import type { GeoLocation } from './schemas';

// WGS 84
const EQUATORIAL_RADIUS_KM = 6378.137;
const ECCENTRICITY_SQUARED = 0.00669438;

/** Returns where sea level at `lat` lies in the plane of its meridian. */
export function getMeridianPosition(lat: number): { fromAxisKm: number; fromEquatorKm: number } {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const normalRadiusKm =
    EQUATORIAL_RADIUS_KM / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);
  return {
    fromAxisKm: normalRadiusKm * Math.cos(lat * RADIANS_PER_DEGREE),
    fromEquatorKm: normalRadiusKm * (1 - ECCENTRICITY_SQUARED) * sinLat,
  };
}

/** Measures on the ellipsoid. A great-circle bearing can be off by 0.19°, a third of the moon. */
export function measureSightLine(
  from: GeoLocation,
  to: GeoLocation,
): { azimuthDeg: number; distanceM: number } {
  const start = getMeridianPosition(from.lat);
  const end = getMeridianPosition(to.lat);
  const latRad = from.lat * RADIANS_PER_DEGREE;
  const lonDifferenceRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;

  const eastKm = end.fromAxisKm * Math.sin(lonDifferenceRad);
  const outwardKm = end.fromAxisKm * Math.cos(lonDifferenceRad) - start.fromAxisKm;
  const polewardKm = end.fromEquatorKm - start.fromEquatorKm;
  const northKm = polewardKm * Math.cos(latRad) - outwardKm * Math.sin(latRad);
  return {
    azimuthDeg: normalizeAzimuthDeg(Math.atan2(eastKm, northKm) / RADIANS_PER_DEGREE),
    distanceM: 1000 * Math.hypot(eastKm, outwardKm, polewardKm),
  };
}
