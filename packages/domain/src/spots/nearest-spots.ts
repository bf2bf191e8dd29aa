import { RADIANS_PER_DEGREE, type GeoLocation } from '../geo';

/**
 * Returns the `maxCount` spots nearest to `origin`, nearest first. It makes one pass and compares
 * haversines, because a full sort by `getDistanceM` would block the screen at 10,000 spots.
 */
export function findNearestSpots<Spot extends GeoLocation>(
  spots: readonly Spot[],
  origin: GeoLocation,
  maxCount: number,
): Spot[] {
  const cosOriginLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let nearest: { spot: Spot; haversine: number }[] = [];
  for (const spot of spots) {
    const haversine =
      getHaversine(spot.lat - origin.lat) +
      cosOriginLat * Math.cos(spot.lat * RADIANS_PER_DEGREE) * getHaversine(spot.lon - origin.lon);
    if (haversine >= (nearest[maxCount - 1]?.haversine ?? Infinity)) continue;
    const index = nearest.findIndex((other) => other.haversine > haversine);
    nearest.splice(index === -1 ? nearest.length : index, 0, { spot, haversine });
    nearest = nearest.slice(0, maxCount);
  }
  return nearest.map(({ spot }) => spot);
}

function getHaversine(angleDeg: number): number {
  return Math.sin((angleDeg * RADIANS_PER_DEGREE) / 2) ** 2;
}
