import { getDestination, type GeoLocation } from '../geo';
import { findTimeZone } from '../time';

/** Three times the distance from a border within which `findTimeZone` can be wrong. */
const SEARCH_RADIUS_M = 30_000;
const SEARCH_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** Returns the zone at `location`, followed by those across any border nearby. */
export function listNearbyTimeZones(location: GeoLocation): string[] {
  const neighbors = SEARCH_BEARINGS_DEG.map((bearingDeg) =>
    getDestination(location, bearingDeg, SEARCH_RADIUS_M),
  );
  // The zones of the open sea start with "Etc/".
  const landZones = neighbors.map(findTimeZone).filter((zone) => !zone.startsWith('Etc/'));
  return [...new Set([findTimeZone(location), ...landZones])];
}
