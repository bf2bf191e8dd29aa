import type { GeoLocation } from '../geo';
import { DAY_MS, type Interval } from '../time';
import type { CrossingSearch } from './crossings';
import { findAltitudeExtremes } from './diurnal-motion';
import { createTrack } from './positions';
import type { SkyObject } from './sky-objects';

/** The first span answers outside the polar regions; the last exceeds the longest polar night. */
const SEARCH_SPANS_MS = [1.5 * DAY_MS, 20 * DAY_MS, 200 * DAY_MS];

/** Returns the search for the centre of `object` passing `geometricAltitudeDeg`. */
export function createAltitudeSearch(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  geometricAltitudeDeg: number,
): CrossingSearch {
  const getPosition = createTrack(object, location);
  return {
    getValueDeg: (timeMs) => getPosition(timeMs).geometricAltitudeDeg - geometricAltitudeDeg,
    sampleTimesMs: findAltitudeExtremes(object, location, interval),
  };
}

/** Calls `searchSpan` with ever longer spans, for a result that exists within half a year. */
export function searchGrowingSpans<Result>(
  searchSpan: (spanMs: number) => Result | undefined,
): Result {
  for (const spanMs of SEARCH_SPANS_MS) {
    const result = searchSpan(spanMs);
    if (result !== undefined) return result;
  }
  throw new RangeError(`searchSpan returned no result for spanMs ${SEARCH_SPANS_MS.join(', ')}`);
}
