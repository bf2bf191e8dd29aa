import type { Direction, GeoLocation } from '../geo';
import { containsTime, DAY_MS, expandInterval, type Interval } from '../time';
import { findClosestApproach } from './alignment-misses';
import {
  findAlignments,
  measureApproach,
  type Alignment,
  type AlignmentQuery,
  type Approach,
} from './alignments';
import { findCrossings } from './crossings';
import { findAltitudeExtremes } from './diurnal-motion';
import { createTrack, type Track } from './positions';

export const LIGHT_MATCH_TOLERANCE = { azimuthDeg: 5, altitudeDeg: 1.5 };
const SEARCH_SPAN_MS = 365 * DAY_MS;

export type LightMatches =
  /** `altitudeOnly`: the sun has this altitude here, but never at this azimuth. */
  | { kind: 'exact' | 'altitudeOnly'; alignments: Alignment[] }
  | { kind: 'none'; closestApproach: Approach | null };

/** Returns when the altitude is nearest to `altitudeDeg` in `halfDay`, where it is monotonic. */
function findNearestAltitudeMs(getPosition: Track, halfDay: Interval, altitudeDeg: number): number {
  const { startMs, endMs } = halfDay;
  const getValueDeg = (timeMs: number): number => getPosition(timeMs).altitudeDeg - altitudeDeg;
  const [crossing] = findCrossings({ getValueDeg, sampleTimesMs: [startMs, endMs] }, halfDay);
  if (crossing) return crossing.timeMs;
  return Math.abs(getValueDeg(startMs)) < Math.abs(getValueDeg(endMs)) ? startMs : endMs;
}

/** Ignores the azimuth, except that an eastern target matches only while the sun climbs. */
function findAltitudeMatches({
  location,
  interval,
  target,
  tolerance,
}: AlignmentQuery): Alignment[] {
  const getPosition = createTrack('sun', location);
  const slopeSign = target.azimuthDeg < 180 ? 1 : -1;
  const extremes = findAltitudeExtremes('sun', location, expandInterval(interval, DAY_MS)).map(
    getPosition,
  );

  return extremes.flatMap((start, index) => {
    const end = extremes[index + 1];
    if (!end || Math.sign(end.altitudeDeg - start.altitudeDeg) !== slopeSign) return [];
    const halfDay = { startMs: start.timeMs, endMs: end.timeMs };
    const findOffsetTimeMs = (offsetDeg: number): number =>
      findNearestAltitudeMs(getPosition, halfDay, target.altitudeDeg + slopeSign * offsetDeg);

    const approach = measureApproach(getPosition, target, findOffsetTimeMs(0));
    const isMatch =
      Math.abs(approach.position.altitudeDeg - target.altitudeDeg) <= tolerance.altitudeDeg;
    if (!isMatch || !containsTime(interval, approach.closestAtMs)) return [];
    return {
      ...approach,
      startMs: findOffsetTimeMs(-tolerance.altitudeDeg),
      endMs: findOffsetTimeMs(tolerance.altitudeDeg),
    };
  });
}

/** Returns when the sun repeats the direction `target` in the 365 days from `startMs`. */
export function findLightMatches(
  location: GeoLocation,
  startMs: number,
  target: Direction,
): LightMatches {
  const interval = { startMs, endMs: startMs + SEARCH_SPAN_MS };
  const query: AlignmentQuery = {
    body: 'sun',
    location,
    interval,
    target,
    tolerance: LIGHT_MATCH_TOLERANCE,
  };
  const exactAlignments = findAlignments(query);
  if (exactAlignments.length > 0) return { kind: 'exact', alignments: exactAlignments };
  const altitudeAlignments = findAltitudeMatches(query);
  if (altitudeAlignments.length > 0)
    return { kind: 'altitudeOnly', alignments: altitudeAlignments };
  return { kind: 'none', closestApproach: findClosestApproach(query) };
}
