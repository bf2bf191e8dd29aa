import type { Direction, GeoLocation } from '../geo';
import { containsTime, expandInterval, HOUR_MS } from '../time';
import { findCorrectedRiseSetEvents, type CorrectedRiseSetEvent } from './corrected-rise-set';
import type { LightWindow } from './light-windows';
import type { RiseSetEvent } from './rise-set';

/** A ridge moves a sunrise or a sunset by less than half a day. */
const MAX_SHIFT_MS = 12 * HOUR_MS;

/** During polar day, the sun can set behind a ridge although it has no flat sunset. */
function findRidgeOnlySet(
  events: CorrectedRiseSetEvent[],
  lightWindow: LightWindow,
): RiseSetEvent | null {
  const precedingEvents = events.filter(({ timeMs }) => timeMs < lightWindow.startMs).slice(-1);
  const windowEvents = events.filter(({ timeMs }) => containsTime(lightWindow, timeMs));
  const firstSet = [...precedingEvents, ...windowEvents].find(({ type }) => type === 'set');
  return firstSet?.correction.kind === 'ridgeOnly' ? firstSet : null;
}

/**
 * Returns the ridge crossing that starts or ends the direct sun of `lightWindow`, or null when
 * `horizonPoints` cause none.
 */
export function findDirectSunLimit(
  location: GeoLocation,
  lightWindow: LightWindow,
  horizonPoints: readonly Direction[],
): RiseSetEvent | null {
  if (horizonPoints.length === 0 || lightWindow.phase !== 'golden') return null;
  const bounds = expandInterval(lightWindow, MAX_SHIFT_MS);
  const events = findCorrectedRiseSetEvents('sun', location, bounds, horizonPoints);

  const shiftedEvent = events.find(
    ({ correction }) =>
      correction.kind === 'shifted' && containsTime(lightWindow, correction.flatTimeMs),
  );
  if (shiftedEvent) return shiftedEvent;
  return lightWindow.period === 'overnight' ? findRidgeOnlySet(events, lightWindow) : null;
}
