import { getBodyPosition, type BodyPosition, type CelestialBody } from '../astronomy';
import { findCrossings, type Crossing } from '../astronomy/crossings';
import { findAltitudeExtremes } from '../astronomy/diurnal-motion';
import {
  getAzimuthDifferenceDeg,
  getDestination,
  measureSightLine,
  RADIANS_PER_DEGREE,
  type GeoLocation,
} from '../geo';
import { computeSeaHorizonSlope, EYE_HEIGHT_M } from '../horizon';
import { roundToMinute, type Interval } from '../time';
import { getSubjectAltitudeDeg, type Subject } from './subject';

export type ViewpointGeometry = {
  subject: Subject;
  distanceM: number;
  /** The ground that the photographer is assumed to stand on. */
  groundElevationM: number;
};

export type ViewpointQuery = ViewpointGeometry & { body: CelestialBody };

/** Where to stand so that the body is in the direction of the subject, and how it looks from there. */
export type Viewpoint = {
  location: GeoLocation;
  position: BodyPosition;
  /** The size of the disc on the subject, and the height of its centre above the subject's base. */
  discDiameterM: number;
  discHeightM: number;
};

/** The minute at which the centre of the body is level with the top of the subject. */
export type SubjectCrossing = Crossing;

/** Each pass corrects the great-circle estimate by its error on the ellipsoid. */
const CORRECTION_COUNT = 3;

function findObserverLocation(
  { body, subject, distanceM }: ViewpointQuery,
  timeMs: number,
): GeoLocation {
  let bearingDeg = getBodyPosition(body, subject, timeMs).azimuthDeg + 180;
  let sphericalDistanceM = distanceM;
  for (let index = 0; index < CORRECTION_COUNT; index += 1) {
    const location = getDestination(subject, bearingDeg, sphericalDistanceM);
    const sightLine = measureSightLine(location, subject);
    bearingDeg += getAzimuthDifferenceDeg(
      sightLine.azimuthDeg,
      getBodyPosition(body, location, timeMs).azimuthDeg,
    );
    sphericalDistanceM *= distanceM / sightLine.distanceM;
  }
  return getDestination(subject, bearingDeg, sphericalDistanceM);
}

export function computeViewpoint(query: ViewpointQuery, timeMs: number): Viewpoint {
  const { body, subject, distanceM, groundElevationM } = query;
  const projectAngleM = (angleDeg: number): number =>
    distanceM * Math.tan(angleDeg * RADIANS_PER_DEGREE);
  const location = findObserverLocation(query, timeMs);
  const position = getBodyPosition(body, location, timeMs);
  const topAltitudeDeg = getSubjectAltitudeDeg(subject, distanceM, groundElevationM);
  return {
    location,
    position,
    discDiameterM: 2 * projectAngleM(position.angularRadiusDeg),
    discHeightM:
      subject.heightM + projectAngleM(position.altitudeDeg) - projectAngleM(topAltitudeDeg),
  };
}

/** From higher ground, a subject can have only land or sea behind it. */
export function isSubjectBelowHorizon({
  subject,
  distanceM,
  groundElevationM,
}: ViewpointGeometry): boolean {
  const topAltitudeRad =
    getSubjectAltitudeDeg(subject, distanceM, groundElevationM) * RADIANS_PER_DEGREE;
  return Math.tan(topAltitudeRad) < computeSeaHorizonSlope(groundElevationM + EYE_HEIGHT_M);
}

export function findSubjectCrossings(query: ViewpointQuery, interval: Interval): SubjectCrossing[] {
  if (isSubjectBelowHorizon(query)) return [];
  const { body, subject, distanceM, groundElevationM } = query;
  const topAltitudeDeg = getSubjectAltitudeDeg(subject, distanceM, groundElevationM);
  const search = {
    sampleTimesMs: findAltitudeExtremes(body, subject, interval),
    getValueDeg: (timeMs: number) =>
      computeViewpoint(query, timeMs).position.altitudeDeg - topAltitudeDeg,
  };
  return findCrossings(search, interval).map(({ timeMs, isRising }) => ({
    timeMs: roundToMinute(timeMs),
    isRising,
  }));
}
