import type { GeoLocation } from '../geo';
import { getMidpointMs, roundToMinute, type Interval } from '../time';
import { searchGrowingSpans } from './altitude-search';
import { findCompleteLightPhases, PHASE_MIN_ALTITUDE_DEG } from './light-phases';
import { createTrack } from './positions';

/** A complete golden or blue hour. It may cross midnight. */
export type LightWindow = Interval & {
  phase: 'golden' | 'blue';
  /** At high latitudes the sun can turn inside a window, around noon or around midnight. */
  period: 'morning' | 'evening' | 'midday' | 'overnight';
  /** The sun's azimuth in the middle of the window. */
  azimuthDeg: number;
};

function getPeriod(startsAtMinimum: boolean, endsAtMinimum: boolean): LightWindow['period'] {
  if (startsAtMinimum) return endsAtMinimum ? 'midday' : 'morning';
  return endsAtMinimum ? 'evening' : 'overnight';
}

/** Returns the golden and blue hours that overlap `interval`. */
export function findLightWindows(location: GeoLocation, interval: Interval): LightWindow[] {
  const getPosition = createTrack('sun', location);
  return findCompleteLightPhases(location, interval).flatMap(({ phase, startMs, endMs }) => {
    if (phase !== 'golden' && phase !== 'blue') return [];
    const isAtMinimum = (timeMs: number): boolean =>
      Math.round(getPosition(timeMs).geometricAltitudeDeg) === PHASE_MIN_ALTITUDE_DEG[phase];
    const period = getPeriod(isAtMinimum(startMs), isAtMinimum(endMs));
    const { azimuthDeg } = getPosition(getMidpointMs({ startMs, endMs }));
    return { phase, period, startMs, endMs, azimuthDeg };
  });
}

/**
 * Returns the light window in progress at `timeMs`, or else the next one. A window is over at its
 * displayed end, which is rounded to the minute.
 */
export function findNextLightWindow(location: GeoLocation, timeMs: number): LightWindow {
  return searchGrowingSpans((spanMs) =>
    findLightWindows(location, { startMs: timeMs, endMs: timeMs + spanMs }).find(
      ({ endMs }) => roundToMinute(endMs) > timeMs,
    ),
  );
}
