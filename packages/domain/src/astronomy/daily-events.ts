import type { Direction, GeoLocation } from '../geo';
import type { Interval } from '../time';
import { createAltitudeSearch } from './altitude-search';
import { findCorrectedRiseSetEvents, type CorrectedRiseSetEvent } from './corrected-rise-set';
import { findCrossings, type Crossing } from './crossings';
import { findRiseSetEvents } from './rise-set';
import type { CelestialBody } from './sky-objects';

/** A named location with its clock and its skyline. `horizonPoints` is empty for a flat horizon. */
export type ObserverLocation = GeoLocation & {
  name: string;
  timeZone: string;
  horizonPoints: readonly Direction[];
};

/** Returns each time in `interval` at which the sun's centre passes `geometricAltitudeDeg`. */
export function findSunAltitudeCrossings(
  location: GeoLocation,
  interval: Interval,
  geometricAltitudeDeg: number,
): Crossing[] {
  const search = createAltitudeSearch('sun', location, interval, geometricAltitudeDeg);
  return findCrossings(search, interval);
}

/**
 * Returns one event for each rise and set on a flat horizon, moved to the first or the last ridge
 * crossing of that pass. The crossings in between are left out.
 */
export function findPrimaryRiseSetEvents(
  body: CelestialBody,
  location: ObserverLocation,
  interval: Interval,
): CorrectedRiseSetEvent[] {
  if (location.horizonPoints.length === 0) {
    const events = findRiseSetEvents(body, location, interval);
    return events.map((event) => ({ ...event, correction: { kind: 'none' } }));
  }
  return findCorrectedRiseSetEvents(body, location, interval, location.horizonPoints).filter(
    ({ correction }) => correction.kind !== 'ridgeOnly',
  );
}
