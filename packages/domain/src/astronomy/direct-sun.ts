import type { Direction, GeoLocation } from '../geo';
import { containsTime, expandInterval, HOUR_MS } from '../time';
import { findCorrectedRiseSetEvents } from './corrected-rise-set';
import type { LightWindow } from './light-windows';
import type { RiseSetEvent } from './rise-set';

/** A ridge moves a sunrise or a sunset by less than half a day. */
const MAX_SHIFT_MS = 12 * HOUR_MS;

/**
 * Returns the ridge crossing that replaces the flat sunrise or sunset of `lightWindow`, or null
 * when `horizonPoints` do not move it.
 */
export function findDirectSunLimit(
  location: GeoLocation,
  lightWindow: LightWindow,
  horizonPoints: readonly Direction[],
): RiseSetEvent | null {
  if (horizonPoints.length === 0) return null;
  const events = findCorrectedRiseSetEvents(
    'sun',
    location,
    expandInterval(lightWindow, MAX_SHIFT_MS),
    horizonPoints,
  );
  return (
    events.find(
      ({ correction }) =>
        correction.kind === 'shifted' && containsTime(lightWindow, correction.flatTimeMs),
    ) ?? null
  );
}
