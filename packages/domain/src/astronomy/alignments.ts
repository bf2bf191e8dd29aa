import {
  clampValue,
  getAzimuthDifferenceDeg,
  RADIANS_PER_DEGREE,
  type Direction,
  type GeoLocation,
} from '../geo';
import { containsTime, MINUTE_MS, roundToMinute, type Interval } from '../time';
import { createDiurnalMotion, MAX_MEAN_ERROR_TURNS } from './diurnal-motion';
import { BODY_LIMITS, convertToEquatorial, getSeparationDeg } from './equatorial';
import { createTrack, type BodyPosition, type Track } from './positions';
import type { CelestialBody } from './sky-objects';

export type AngularTolerance = { azimuthDeg: number; altitudeDeg: number };

export type AlignmentQuery = {
  body: CelestialBody;
  location: GeoLocation;
  interval: Interval;
  target: Direction;
  tolerance: AngularTolerance;
};

/** The minute at which a body is nearest to a target, `offsetDeg` away from it. */
export type Approach = { closestAtMs: number; position: BodyPosition; offsetDeg: number };

/** Consecutive minutes within the tolerance. `endMs` is the first minute outside it. */
export type Alignment = Interval & Approach;

/** The minutes of one day that can match. At `centerMs`, the body has the target's hour angle. */
type Candidate = Interval & { centerMs: number };

/** The sky turns 0.2507° a minute. Fading refraction below the horizon stretches that by 22%. */
const MAX_DEG_PER_MINUTE = 0.31;
/** Refraction compresses altitudes near the horizon by up to 17%. */
const MAX_REFRACTION_STRETCH = 1.21;
/** Covers the variation of the moon's parallax, and the error of an hour angle's time. */
const RADIUS_MARGIN_DEG = 0.2;

/** Returns the days on which the body's declination is near enough to that of the target. */
function listCandidates({
  body,
  location,
  interval,
  target,
  tolerance,
}: AlignmentQuery): Candidate[] {
  const motion = createDiurnalMotion(body, location.lon);
  const { maxDeclinationDeg, maxDeclinationDegPerDay } = BODY_LIMITS[body];
  const { declinationDeg, hourAngleTurns } = convertToEquatorial(body, location.lat, target);
  const radiusDeg =
    Math.hypot(tolerance.azimuthDeg, tolerance.altitudeDeg * MAX_REFRACTION_STRETCH) +
    RADIUS_MARGIN_DEG;
  const radiusTurns =
    radiusDeg / 360 / Math.cos((maxDeclinationDeg + radiusDeg) * RADIANS_PER_DEGREE);
  const radiusMs = radiusTurns * motion.msPerTurn;
  const maxGapDeg = radiusDeg + radiusTurns * maxDeclinationDegPerDay;

  const candidates: Candidate[] = [];
  const lastTurns =
    motion.getMeanHourAngleTurns(interval.endMs) + radiusTurns + MAX_MEAN_ERROR_TURNS;
  let passTurns =
    Math.floor(motion.getMeanHourAngleTurns(interval.startMs) - hourAngleTurns) + hourAngleTurns;
  while (passTurns <= lastTurns) {
    const centerMs = motion.findHourAngleTimeMs(passTurns);
    const gapDeg = Math.abs(
      motion.getDeclinationRad(centerMs) / RADIANS_PER_DEGREE - declinationDeg,
    );
    if (gapDeg <= maxGapDeg) {
      const startMs =
        Math.ceil(Math.max(interval.startMs, centerMs - radiusMs) / MINUTE_MS) * MINUTE_MS;
      const endMs =
        Math.ceil(Math.min(interval.endMs, centerMs + radiusMs) / MINUTE_MS) * MINUTE_MS;
      candidates.push({ startMs, endMs, centerMs });
    }
    passTurns += Math.max(1, Math.ceil((gapDeg - maxGapDeg) / maxDeclinationDegPerDay));
  }
  return candidates;
}

/** Returns a lower bound of the angle to the edge of the tolerance: negative outside it. */
function getClearanceDeg(
  { azimuthDeg, altitudeDeg }: Direction,
  { target, tolerance }: AlignmentQuery,
): number {
  const altitudeClearanceDeg = tolerance.altitudeDeg - Math.abs(altitudeDeg - target.altitudeDeg);
  const azimuthClearanceDeg =
    tolerance.azimuthDeg - Math.abs(getAzimuthDifferenceDeg(target.azimuthDeg, azimuthDeg));
  const sidewaysRad =
    Math.sin(azimuthClearanceDeg * RADIANS_PER_DEGREE) * Math.cos(altitudeDeg * RADIANS_PER_DEGREE);
  return Math.min(altitudeClearanceDeg, sidewaysRad / RADIANS_PER_DEGREE);
}

/** Equals a scan of every minute, but skips those in which the body cannot reach an edge. */
function findMatchingIntervals(
  getPosition: Track,
  candidate: Interval,
  query: AlignmentQuery,
): Interval[] {
  const intervals: Interval[] = [];
  let startMs: number | null = null;
  let timeMs = candidate.startMs;
  while (timeMs < candidate.endMs) {
    const clearanceDeg = getClearanceDeg(getPosition(timeMs), query);
    if (clearanceDeg >= 0) {
      startMs ??= timeMs;
    } else if (startMs !== null) {
      intervals.push({ startMs, endMs: timeMs });
      startMs = null;
    }
    timeMs += (1 + Math.floor(Math.abs(clearanceDeg) / MAX_DEG_PER_MINUTE)) * MINUTE_MS;
  }
  if (startMs !== null) intervals.push({ startMs, endMs: candidate.endMs });
  return intervals;
}

export function measureApproach(getPosition: Track, target: Direction, timeMs: number): Approach {
  const position = getPosition(roundToMinute(timeMs));
  return { closestAtMs: position.timeMs, position, offsetDeg: getSeparationDeg(position, target) };
}

/** Descends from `estimateMs`, which refraction and the moon's own motion can put a minute off. */
function findClosestMinute(
  getPosition: Track,
  target: Direction,
  interval: Interval,
  estimateMs: number,
): Approach {
  const firstMs = clampValue(estimateMs, interval.startMs, interval.endMs - MINUTE_MS);
  let closest = measureApproach(getPosition, target, firstMs);
  for (const stepMs of [-MINUTE_MS, MINUTE_MS]) {
    while (containsTime(interval, closest.closestAtMs + stepMs)) {
      const neighbor = measureApproach(getPosition, target, closest.closestAtMs + stepMs);
      if (neighbor.offsetDeg >= closest.offsetDeg) break;
      closest = neighbor;
    }
  }
  return closest;
}

/** Returns, in time order, each time that the centre of the body is within the tolerance. */
export function findAlignments(query: AlignmentQuery): Alignment[] {
  const getPosition = createTrack(query.body, query.location);
  return listCandidates(query).flatMap((candidate) =>
    findMatchingIntervals(getPosition, candidate, query).map((interval) => ({
      ...interval,
      ...findClosestMinute(getPosition, query.target, interval, candidate.centerMs),
    })),
  );
}
