import type { GeoLocation } from '../geo';
import { intersectIntervals, invertIntervals, type Interval } from '../time';
import { createAltitudeSearch } from './altitude-search';
import { findPositiveIntervals } from './crossings';
import { getGeometricAltitudeDeg } from './refraction';

export type AltitudeRange = { minDeg: number; maxDeg: number };

/** Returns the parts of `interval` in which the sun's apparent altitude is within a range. */
export function findSunAltitudeIntervals(
  location: GeoLocation,
  interval: Interval,
  { minDeg, maxDeg }: AltitudeRange,
): Interval[] {
  function findIntervalsAbove(altitudeDeg: number): Interval[] {
    const geometricAltitudeDeg = getGeometricAltitudeDeg(altitudeDeg);
    const search = createAltitudeSearch('sun', location, interval, geometricAltitudeDeg);
    return findPositiveIntervals(search, interval);
  }
  return intersectIntervals(
    findIntervalsAbove(minDeg),
    invertIntervals(findIntervalsAbove(maxDeg), interval),
  );
}
