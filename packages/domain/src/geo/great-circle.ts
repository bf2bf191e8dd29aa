import { computeDestinationPoint, earthRadius, getDistance, getGreatCircleBearing } from 'geolib';
import type { GeoLocation } from './schemas';

/** geolib rounds distances to whole metres by default. */
const DISTANCE_RESOLUTION_M = 0.01;

/** Returns a GeoJSON position, which has the longitude first. */
export function convertToPosition({ lat, lon }: GeoLocation): [number, number] {
  return [lon, lat];
}

export function getDistanceM(from: GeoLocation, to: GeoLocation): number {
  return getDistance(convertToPosition(from), convertToPosition(to), DISTANCE_RESOLUTION_M);
}

/** Returns the azimuth in which `to` is seen from `from`. */
export function getBearingDeg(from: GeoLocation, to: GeoLocation): number {
  return getGreatCircleBearing(convertToPosition(from), convertToPosition(to));
}

/** The inverse of `getBearingDeg` and `getDistanceM`. */
export function getDestination(
  from: GeoLocation,
  bearingDeg: number,
  distanceM: number,
): GeoLocation {
  // The default radius of this function differs from the one that `getDistance` uses.
  const destination = computeDestinationPoint(
    convertToPosition(from),
    distanceM,
    bearingDeg,
    earthRadius,
  );
  return { lat: destination.latitude, lon: destination.longitude };
}
