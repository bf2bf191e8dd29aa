import type { GeoLocation } from '../geo';
import { getMidpointMs, type Interval } from '../time';
import { searchGrowingSpans } from './altitude-search';
import { findCrossings } from './crossings';
import { findAltitudeExtremes } from './diurnal-motion';
import { createTrack, getBodyPosition } from './positions';

export type LightPhase = 'night' | 'astronomical' | 'nautical' | 'blue' | 'golden' | 'day';
export type LightPhaseInterval = Interval & { phase: LightPhase };

/** The geometric altitude of the sun's centre at which each phase begins in the morning. */
export const PHASE_MIN_ALTITUDE_DEG = {
  day: 6,
  golden: -4,
  blue: -6,
  nautical: -12,
  astronomical: -18,
};

const PHASES_FROM_BRIGHTEST = ['day', 'golden', 'blue', 'nautical', 'astronomical'] as const;

export function getLightPhase(geometricAltitudeDeg: number): LightPhase {
  return (
    PHASES_FROM_BRIGHTEST.find((phase) => geometricAltitudeDeg >= PHASE_MIN_ALTITUDE_DEG[phase]) ??
    'night'
  );
}

export function getLightPhaseAt(location: GeoLocation, timeMs: number): LightPhase {
  return getLightPhase(getBodyPosition('sun', location, timeMs).geometricAltitudeDeg);
}

/** Partitions `interval` into phases. The first and the last are cut at its bounds. */
export function findLightPhases(location: GeoLocation, interval: Interval): LightPhaseInterval[] {
  const getPosition = createTrack('sun', location);
  const sampleTimesMs = findAltitudeExtremes('sun', location, interval);
  const boundariesMs = Object.values(PHASE_MIN_ALTITUDE_DEG)
    .flatMap((thresholdDeg) => {
      const getValueDeg = (timeMs: number): number =>
        getPosition(timeMs).geometricAltitudeDeg - thresholdDeg;
      return findCrossings({ getValueDeg, sampleTimesMs }, interval);
    })
    .map(({ timeMs }) => timeMs)
    .filter((timeMs) => timeMs > interval.startMs)
    .sort((firstMs, secondMs) => firstMs - secondMs);

  return [interval.startMs, ...boundariesMs].map((startMs, index) => {
    const endMs = boundariesMs[index] ?? interval.endMs;
    const { geometricAltitudeDeg } = getPosition(getMidpointMs({ startMs, endMs }));
    return { startMs, endMs, phase: getLightPhase(geometricAltitudeDeg) };
  });
}

/** Returns the phases that overlap `interval`, each from its real start to its real end. */
export function findCompleteLightPhases(
  location: GeoLocation,
  interval: Interval,
): LightPhaseInterval[] {
  const startMs = searchGrowingSpans((spanMs) => {
    const earlierInterval = { startMs: interval.startMs - spanMs, endMs: interval.startMs + 1 };
    return findLightPhases(location, earlierInterval).slice(1).at(-1)?.startMs;
  });
  const endMs = searchGrowingSpans((spanMs) => {
    const laterInterval = { startMs: interval.endMs - 1, endMs: interval.endMs + spanMs };
    return findLightPhases(location, laterInterval)[1]?.startMs;
  });
  return findLightPhases(location, { startMs, endMs });
}

/** Returns the complete phase that contains `timeMs`. */
export function findEnclosingLightPhase(location: GeoLocation, timeMs: number): LightPhaseInterval {
  const [phase] = findCompleteLightPhases(location, { startMs: timeMs, endMs: timeMs + 1 });
  if (!phase) throw new RangeError(`No light phase contains timeMs ${timeMs}`);
  return phase;
}
