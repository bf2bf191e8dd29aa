import { SearchLunarEclipse, type LunarEclipseInfo } from 'astronomy-engine';
import { RADIANS_PER_DEGREE, type GeoLocation } from '../geo';
import { createCenteredInterval, DAY_MS, MINUTE_MS, type Interval } from '../time';
import { findVisibleIntervals } from './rise-set';

/** The interval is the whole eclipse, from the first to the last contact with the penumbra. */
export type LunarEclipse = Interval & {
  kind: 'penumbral' | 'partial' | 'total';
  peakAtMs: number;
  /** The fraction of the disc that is in the umbra at the peak. */
  obscuredFraction: number;
  partialPhase: Interval | null;
  totalPhase: Interval | null;
};

export const ECLIPSE_SEARCH_YEARS = 5;

// Mean lunations (Meeus, equations 49.1 and 49.6). Lunation 0 begins on 6 January 2000.
const LUNATION_ZERO_MS = Date.UTC(2000, 0, 6, 14, 20);
const LUNATION_MS = 29.530588861 * DAY_MS;
const NODE_ANGLE_AT_ZERO_DEG = 160.7108;
const NODE_ANGLE_DEG_PER_LUNATION = 390.67050284;
/** A full moon further than this from a node of its orbit is never eclipsed (Meeus, chapter 54). */
const MAX_NODE_ANGLE_SINE = 0.36;
/** Exceeds the time from a mean full moon to either end of its eclipse. */
const FULL_MOON_MARGIN_MS = DAY_MS;

function isNearNode(lunation: number): boolean {
  const nodeAngleDeg = NODE_ANGLE_AT_ZERO_DEG + NODE_ANGLE_DEG_PER_LUNATION * lunation;
  return Math.abs(Math.sin(nodeAngleDeg * RADIANS_PER_DEGREE)) <= MAX_NODE_ANGLE_SINE;
}

/** Returns a time shortly before the first full moon from `timeMs` that can be eclipsed. */
function findCandidateTimeMs(timeMs: number): number {
  const elapsedLunations = (timeMs - FULL_MOON_MARGIN_MS - LUNATION_ZERO_MS) / LUNATION_MS;
  let lunation = Math.ceil(elapsedLunations - 0.5) + 0.5;
  while (!isNearNode(lunation)) lunation += 1;
  return LUNATION_ZERO_MS + lunation * LUNATION_MS - FULL_MOON_MARGIN_MS;
}

function getEclipseKind({ sd_total, sd_partial }: LunarEclipseInfo): LunarEclipse['kind'] {
  if (sd_total > 0) return 'total';
  return sd_partial > 0 ? 'partial' : 'penumbral';
}

function convertEclipse(info: LunarEclipseInfo): LunarEclipse {
  const peakAtMs = info.peak.date.getTime();
  const createPhase = (semiDurationMin: number): Interval =>
    createCenteredInterval(peakAtMs, Math.round(semiDurationMin * MINUTE_MS));
  return {
    ...createPhase(info.sd_penum),
    kind: getEclipseKind(info),
    peakAtMs,
    obscuredFraction: info.obscuration,
    partialPhase: info.sd_partial > 0 ? createPhase(info.sd_partial) : null,
    totalPhase: info.sd_total > 0 ? createPhase(info.sd_total) : null,
  };
}

/** Yields the eclipses that overlap `interval`, wherever they are visible. */
function* findLunarEclipses(interval: Interval): Generator<LunarEclipse> {
  let candidateMs = findCandidateTimeMs(interval.startMs);
  while (candidateMs < interval.endMs) {
    const eclipse = convertEclipse(SearchLunarEclipse(new Date(candidateMs)));
    if (eclipse.startMs >= interval.endMs) return;
    if (eclipse.endMs > interval.startMs) yield eclipse;
    candidateMs = findCandidateTimeMs(eclipse.peakAtMs + LUNATION_MS / 2);
  }
}

function isMoonUpDuring(location: GeoLocation, interval: Interval): boolean {
  return findVisibleIntervals('moon', location, interval).length > 0;
}

/** Yields the eclipses during any part of which the moon is up. It searches only on demand. */
export function* findVisibleLunarEclipses(
  location: GeoLocation,
  interval: Interval,
): Generator<LunarEclipse> {
  for (const eclipse of findLunarEclipses(interval)) {
    if (isMoonUpDuring(location, eclipse)) yield eclipse;
  }
}

/** Returns the deepest phase of a visible `eclipse` during which the moon is up at `location`. */
export function findVisibleEclipseKind(
  location: GeoLocation,
  { totalPhase, partialPhase }: LunarEclipse,
): LunarEclipse['kind'] {
  if (totalPhase && isMoonUpDuring(location, totalPhase)) return 'total';
  return partialPhase && isMoonUpDuring(location, partialPhase) ? 'partial' : 'penumbral';
}

/**
 * Returns the next visible eclipse within five years. When only a penumbral phase of it is
 * visible, the next eclipse with a visible partial or total phase follows. The generator pauses
 * after each eclipse that it examines, so that the caller can let the screen draw.
 */
export function* searchUpcomingEclipses(
  location: GeoLocation,
  startMs: number,
): Generator<void, LunarEclipse[]> {
  const endMs = startMs + ECLIPSE_SEARCH_YEARS * 365.25 * DAY_MS;
  const eclipses: LunarEclipse[] = [];
  for (const eclipse of findLunarEclipses({ startMs, endMs })) {
    if (findVisibleEclipseKind(location, eclipse) !== 'penumbral') return [...eclipses, eclipse];
    if (eclipses.length === 0 && isMoonUpDuring(location, eclipse)) eclipses.push(eclipse);
    yield;
  }
  return eclipses;
}
