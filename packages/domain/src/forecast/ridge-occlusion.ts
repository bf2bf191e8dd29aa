import { createTrack } from '../astronomy/positions';
import type { SkyObject } from '../astronomy';
import type { Direction, GeoLocation } from '../geo';
import { createHorizonLookup } from '../horizon';
import { listSampleTimes, MINUTE_MS, type Interval } from '../time';

/** The sky turns by 1°, the spacing of a terrain profile. */
const SAMPLE_STEP_MS = 4 * MINUTE_MS;

/**
 * Returns a test for `object` being up in an interval, but never above the ridge. It serves many
 * intervals of one location, where `findVisibleIntervals` would index the profile for each.
 */
export function createOcclusionTest(
  object: SkyObject,
  location: GeoLocation,
  horizonPoints: readonly Direction[],
): (interval: Interval) => boolean {
  if (horizonPoints.length === 0) return () => false;
  const getPosition = createTrack(object, location);
  const getRidgeAltitudeDeg = createHorizonLookup(horizonPoints);

  return (interval) => {
    let hasRisen = false;
    for (const timeMs of listSampleTimes(interval, SAMPLE_STEP_MS)) {
      const { azimuthDeg, altitudeDeg, angularRadiusDeg } = getPosition(timeMs);
      const upperLimbDeg = altitudeDeg + angularRadiusDeg;
      if (upperLimbDeg < 0) continue;
      if (upperLimbDeg >= (getRidgeAltitudeDeg(azimuthDeg) ?? 0)) return false;
      hasRisen = true;
    }
    return hasRisen;
  };
}
