import type { Direction, GeoLocation } from '../geo';
import { containsTime, expandInterval, MINUTE_MS } from '../time';
import type { LunarEclipse } from './lunar-eclipses';
import { createTrack, type BodyPosition } from './positions';
import { findVisibleIntervals } from './rise-set';

const CONTACT_TYPES = [
  'penumbralStart',
  'partialStart',
  'totalStart',
  'peak',
  'totalEnd',
  'partialEnd',
  'penumbralEnd',
] as const;

/** The moon's position at one stage of an eclipse. */
export type EclipseContact = BodyPosition & {
  type: (typeof CONTACT_TYPES)[number];
  visibility: 'visible' | 'behindRidge' | 'belowHorizon';
};

/** Returns the three, five or seven contacts of `eclipse`, in time order. */
export function listEclipseContacts(
  location: GeoLocation,
  eclipse: LunarEclipse,
  horizonPoints: readonly Direction[] = [],
): EclipseContact[] {
  const getPosition = createTrack('moon', location);
  const bounds = expandInterval(eclipse, MINUTE_MS);
  const risenIntervals = findVisibleIntervals('moon', location, bounds);
  const visibleIntervals = findVisibleIntervals('moon', location, bounds, horizonPoints);

  function getVisibility(timeMs: number): EclipseContact['visibility'] {
    if (visibleIntervals.some((interval) => containsTime(interval, timeMs))) return 'visible';
    const hasRisen = risenIntervals.some((interval) => containsTime(interval, timeMs));
    return hasRisen ? 'behindRidge' : 'belowHorizon';
  }

  const contactTimesMs = {
    penumbralStart: eclipse.startMs,
    partialStart: eclipse.partialPhase?.startMs,
    totalStart: eclipse.totalPhase?.startMs,
    peak: eclipse.peakAtMs,
    totalEnd: eclipse.totalPhase?.endMs,
    partialEnd: eclipse.partialPhase?.endMs,
    penumbralEnd: eclipse.endMs,
  };
  return CONTACT_TYPES.flatMap((type) => {
    const timeMs = contactTimesMs[type];
    if (timeMs === undefined) return [];
    return { ...getPosition(timeMs), type, visibility: getVisibility(timeMs) };
  });
}
