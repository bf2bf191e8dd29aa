import { clampValue, RADIANS_PER_DEGREE } from '../geo';
import { containsTime } from '../time';
import { measureApproach, type AlignmentQuery, type Approach } from './alignments';
import { createDiurnalMotion, getSemidiurnalArcTurns } from './diurnal-motion';
import { BODY_LIMITS, convertToEquatorial } from './equatorial';
import { createTrack } from './positions';
import { getGeometricAltitudeDeg } from './refraction';

/** Why a query has no alignment. Every kind but `notInPeriod` holds for all time. */
export type MissCause =
  | { kind: 'notInPeriod' }
  | { kind: 'tooHigh'; maxAltitudeDeg: number }
  | { kind: 'azimuthNeverReached' }
  | { kind: 'altitudeNotAtAzimuth'; nearestAltitudeDeg: number };

const WHOLE_ALTITUDES_DEG = Array.from({ length: 90 }, (_, altitudeDeg) => altitudeDeg);

export function findMissCause({ body, location, target, tolerance }: AlignmentQuery): MissCause {
  const { maxDeclinationDeg } = BODY_LIMITS[body];
  const isReachable = (altitudeDeg: number): boolean =>
    [-1, 0, 1].some((side) => {
      const direction = {
        azimuthDeg: target.azimuthDeg + side * tolerance.azimuthDeg,
        altitudeDeg,
      };
      return (
        Math.abs(convertToEquatorial(body, location.lat, direction).declinationDeg) <=
        maxDeclinationDeg
      );
    });
  if ([-1, 0, 1].some((side) => isReachable(target.altitudeDeg + side * tolerance.altitudeDeg)))
    return { kind: 'notInPeriod' };

  const maxAltitudeDeg = Math.min(90, 90 - Math.abs(location.lat) + maxDeclinationDeg);
  if (target.altitudeDeg > maxAltitudeDeg) return { kind: 'tooHigh', maxAltitudeDeg };

  const getGapDeg = (altitudeDeg: number): number => Math.abs(altitudeDeg - target.altitudeDeg);
  const [nearestAltitudeDeg] = WHOLE_ALTITUDES_DEG.filter(isReachable).sort(
    (firstDeg, secondDeg) => getGapDeg(firstDeg) - getGapDeg(secondDeg),
  );
  return nearestAltitudeDeg === undefined
    ? { kind: 'azimuthNeverReached' }
    : { kind: 'altitudeNotAtAzimuth', nearestAltitudeDeg };
}

/**
 * Returns the nearest approach to the target while the body is up, or at least as high as a target
 * below the horizon. Returns null when the body is never that high in the interval.
 */
export function findClosestApproach({
  body,
  location,
  interval,
  target,
}: AlignmentQuery): Approach | null {
  const getPosition = createTrack(body, location);
  const motion = createDiurnalMotion(body, location.lon);
  const { hourAngleTurns } = convertToEquatorial(body, location.lat, target);
  const minAltitudeDeg =
    getGeometricAltitudeDeg(Math.min(0, target.altitudeDeg)) + BODY_LIMITS[body].meanParallaxDeg;
  const getArcTurns = (passTurns: number): number =>
    getSemidiurnalArcTurns(
      location.lat * RADIANS_PER_DEGREE,
      motion.getDeclinationRad(motion.findHourAngleTimeMs(passTurns)),
      minAltitudeDeg * RADIANS_PER_DEGREE,
    );
  const limitHourAngle = (arcTurns: number): number =>
    clampValue(hourAngleTurns, -arcTurns, arcTurns);

  let closest: Approach | null = null;
  const lastTransit = Math.ceil(motion.getMeanHourAngleTurns(interval.endMs));
  for (
    let transit = Math.floor(motion.getMeanHourAngleTurns(interval.startMs));
    transit <= lastTransit;
    transit += 1
  ) {
    // The inner call estimates the time, and the outer one uses the declination at that time.
    const arcTurns = getArcTurns(transit + limitHourAngle(getArcTurns(transit)));
    const approach = measureApproach(
      getPosition,
      target,
      motion.findHourAngleTimeMs(transit + limitHourAngle(arcTurns)),
    );
    if (arcTurns === 0 || !containsTime(interval, approach.closestAtMs)) continue;
    if (!closest || approach.offsetDeg < closest.offsetDeg) closest = approach;
  }
  return closest;
}
