import type { Direction, GeoLocation } from '../geo';
import { createHorizonLookup, type HorizonLookup } from '../horizon';
import {
  intersectIntervals,
  invertIntervals,
  listSampleTimes,
  MINUTE_MS,
  roundToMinute,
  SECOND_MS,
  expandInterval,
  type Interval,
} from '../time';
import { createAltitudeSearch } from './altitude-search';
import { findCrossings, findPositiveIntervals, type CrossingSearch } from './crossings';
import { findAltitudeExtremes } from './diurnal-motion';
import { createTrack } from './positions';
import { getApparentAltitudeDeg } from './refraction';
import type { SkyObject } from './sky-objects';

export type RiseSetEvent = {
  type: 'rise' | 'set';
  timeMs: number;
  azimuthDeg: number;
  /** The event lies where the measured profile ends, so the real ridge may continue. */
  isAtProfileEdge: boolean;
};

/** The refraction at the horizon that almanacs assume. */
const STANDARD_REFRACTION_DEG = 34 / 60;
/** Exceeds refraction plus the radius of the disc. */
const RIDGE_MARGIN_DEG = 1;

/**
 * A body can cross a ridge several times between two altitude extremes. Returns each whole minute
 * at which its altitude is within the range of the profile.
 */
function listRidgeSampleTimes(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  horizonPoints: readonly Direction[],
): number[] {
  const bounds = expandInterval(interval, MINUTE_MS);
  const findIntervalsAbove = (altitudeDeg: number): Interval[] =>
    findPositiveIntervals(createAltitudeSearch(object, location, bounds, altitudeDeg), bounds);
  const altitudesDeg = horizonPoints.map(({ altitudeDeg }) => altitudeDeg);
  const aboveLowest = findIntervalsAbove(Math.min(0, ...altitudesDeg) - RIDGE_MARGIN_DEG);
  const aboveHighest = findIntervalsAbove(Math.max(0, ...altitudesDeg));
  return intersectIntervals(aboveLowest, invertIntervals(aboveHighest, bounds)).flatMap(
    ({ startMs, endMs }) => listSampleTimes({ startMs: roundToMinute(startMs), endMs }, MINUTE_MS),
  );
}

/** Returns the search for the upper limb passing the horizon. */
function createHorizonSearch(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  horizonPoints: readonly Direction[],
): CrossingSearch & { getRidgeAltitudeDeg: HorizonLookup } {
  const getPosition = createTrack(object, location);
  const getRidgeAltitudeDeg = createHorizonLookup(horizonPoints);
  const isFlat = horizonPoints.length === 0;
  const ridgeTimesMs = isFlat
    ? []
    : listRidgeSampleTimes(object, location, interval, horizonPoints);
  return {
    getRidgeAltitudeDeg,
    sampleTimesMs: findAltitudeExtremes(object, location, interval)
      .concat(ridgeTimesMs)
      .sort((firstMs, secondMs) => firstMs - secondMs),
    getValueDeg(timeMs) {
      const { azimuthDeg, geometricAltitudeDeg, angularRadiusDeg } = getPosition(timeMs);
      const upperLimbDeg = geometricAltitudeDeg + angularRadiusDeg;
      const ridgeDeg = isFlat ? null : getRidgeAltitudeDeg(azimuthDeg);
      return ridgeDeg === null || ridgeDeg === 0
        ? upperLimbDeg + STANDARD_REFRACTION_DEG
        : getApparentAltitudeDeg(upperLimbDeg) - ridgeDeg;
    },
  };
}

/**
 * Returns each time the upper limb of `object` crosses the horizon in `interval`. The horizon is
 * flat wherever `horizonPoints` do not cover it.
 */
export function findRiseSetEvents(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  horizonPoints: readonly Direction[] = [],
): RiseSetEvent[] {
  const getPosition = createTrack(object, location);
  const search = createHorizonSearch(object, location, interval, horizonPoints);
  const isMeasured = (timeMs: number): boolean =>
    horizonPoints.length > 0 && search.getRidgeAltitudeDeg(getPosition(timeMs).azimuthDeg) !== null;

  return findCrossings(search, interval).map(({ timeMs, isRising }) => ({
    type: isRising ? 'rise' : 'set',
    timeMs,
    azimuthDeg: getPosition(timeMs).azimuthDeg,
    isAtProfileEdge: isMeasured(timeMs - SECOND_MS) !== isMeasured(timeMs + SECOND_MS),
  }));
}

/** Returns the parts of `interval` between a rise and the following set. */
export function findVisibleIntervals(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  horizonPoints: readonly Direction[] = [],
): Interval[] {
  return findPositiveIntervals(
    createHorizonSearch(object, location, interval, horizonPoints),
    interval,
  );
}

/** Returns the parts of `interval` in which `object` has risen but is behind the ridge. */
export function findRidgeShadowIntervals(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  horizonPoints: readonly Direction[],
): Interval[] {
  const risenIntervals = findVisibleIntervals(object, location, interval);
  const visibleIntervals = findVisibleIntervals(object, location, interval, horizonPoints);
  return intersectIntervals(risenIntervals, invertIntervals(visibleIntervals, interval)).filter(
    ({ startMs, endMs }) => endMs - startMs >= MINUTE_MS,
  );
}
