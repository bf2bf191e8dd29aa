import type { Direction, GeoLocation } from '../geo';
import { createHorizonLookup, type HorizonLookup } from '../horizon';
import { listSampleTimes, MINUTE_MS, type Interval } from '../time';
import { createTrack } from './positions';
import type { SkyObject } from './sky-objects';

/** The sky turns by 1°, the spacing of a terrain profile. */
const SAMPLE_STEP_MS = 4 * MINUTE_MS;

/** Indexing a profile costs more than one test, and a forecast has dozens of windows. */
const horizonLookups = new WeakMap<readonly Direction[], HorizonLookup>();

function getHorizonLookup(horizonPoints: readonly Direction[]): HorizonLookup {
  const lookup = horizonLookups.get(horizonPoints) ?? createHorizonLookup(horizonPoints);
  horizonLookups.set(horizonPoints, lookup);
  return lookup;
}

/** Whether `object` is up during `interval`, but never above the ridge. */
export function isOccludedByRidge(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  horizonPoints: readonly Direction[] = [],
): boolean {
  if (horizonPoints.length === 0) return false;
  const getPosition = createTrack(object, location);
  const getRidgeAltitudeDeg = getHorizonLookup(horizonPoints);

  let hasRisen = false;
  for (const timeMs of listSampleTimes(interval, SAMPLE_STEP_MS)) {
    const { azimuthDeg, altitudeDeg, angularRadiusDeg } = getPosition(timeMs);
    const upperLimbDeg = altitudeDeg + angularRadiusDeg;
    if (upperLimbDeg < 0) continue;
    if (upperLimbDeg >= (getRidgeAltitudeDeg(azimuthDeg) ?? 0)) return false;
    hasRisen = true;
  }
  return hasRisen;
}
