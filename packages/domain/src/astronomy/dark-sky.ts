import { RADIANS_PER_DEGREE, type GeoLocation } from '../geo';
import { DAY_MS, invertIntervals, listSampleTimes, type Interval } from '../time';
import { createAltitudeSearch } from './altitude-search';
import { findPositiveIntervals } from './crossings';
import { PHASE_MIN_ALTITUDE_DEG } from './light-phases';
import { getMoonIllumination } from './moon-phase';
import { findVisibleIntervals } from './rise-set';

/** A moon that is lit more than this washes out the Milky Way. */
const MAX_DIM_MOON_FRACTION = 0.3;

function convertToPhaseAngleDeg(illuminatedFraction: number): number {
  return Math.acos(2 * illuminatedFraction - 1) / RADIANS_PER_DEGREE;
}

const MIN_DIM_PHASE_ANGLE_DEG = convertToPhaseAngleDeg(MAX_DIM_MOON_FRACTION);

function findBrightMoonIntervals(interval: Interval): Interval[] {
  const getValueDeg = (timeMs: number): number =>
    MIN_DIM_PHASE_ANGLE_DEG -
    convertToPhaseAngleDeg(getMoonIllumination(timeMs).illuminatedFraction);
  const sampleTimesMs = listSampleTimes(interval, DAY_MS);
  return findPositiveIntervals({ getValueDeg, sampleTimesMs }, interval);
}

/** Returns the parts of `interval` in which the sun is at or below −18°. */
export function findDarkIntervals(location: GeoLocation, interval: Interval): Interval[] {
  const search = createAltitudeSearch(
    'sun',
    location,
    interval,
    PHASE_MIN_ALTITUDE_DEG.astronomical,
  );
  return invertIntervals(findPositiveIntervals(search, interval), interval);
}

/**
 * Returns the parts of `interval` in which the moon is down or at most 30% lit. The horizon is
 * flat, because a moon behind a ridge still lights the sky.
 */
export function excludeMoonlight(location: GeoLocation, interval: Interval): Interval[] {
  const moonlitIntervals = findBrightMoonIntervals(interval).flatMap((brightInterval) =>
    findVisibleIntervals('moon', location, brightInterval),
  );
  return invertIntervals(moonlitIntervals, interval);
}

/** Returns the parts of `interval` that have neither twilight nor bright moonlight. */
export function findStarlightIntervals(location: GeoLocation, interval: Interval): Interval[] {
  return findDarkIntervals(location, interval).flatMap((darkInterval) =>
    excludeMoonlight(location, darkInterval),
  );
}
