import { getMeridianPosition, RADIANS_PER_DEGREE, type Direction, type GeoLocation } from '../geo';
import { listSampleTimes, type Interval } from '../time';
import { getEarthRotationRad } from './earth-rotation';
import { getEphemeris } from './ephemeris';
import { getApparentAltitudeDeg } from './refraction';
import { SKY_OBJECT_MODELS, type SkyObject } from './sky-objects';

/** The topocentric position of the centre of a disc at `timeMs`. */
export type BodyPosition = Direction & {
  timeMs: number;
  /** The altitude without refraction. */
  geometricAltitudeDeg: number;
  angularRadiusDeg: number;
};

/** The position of one object from one location, as a function of time. */
export type Track = (timeMs: number) => BodyPosition;

/** Computes the terms that depend only on `location` once, for searches and charts. */
export function createTrack(object: SkyObject, { lat, lon }: GeoLocation): Track {
  const getVector = getEphemeris(object);
  const { radiusKm } = SKY_OBJECT_MODELS[object];
  const lonRad = lon * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  const { fromAxisKm, fromEquatorKm } = getMeridianPosition(lat);

  return (timeMs) => {
    const { x, y, z } = getVector(timeMs);
    const meridianRad = getEarthRotationRad(timeMs) + lonRad;
    const cosMeridian = Math.cos(meridianRad);
    const sinMeridian = Math.sin(meridianRad);

    const outwardKm = x * cosMeridian + y * sinMeridian - fromAxisKm;
    const polewardKm = z - fromEquatorKm;
    const eastKm = y * cosMeridian - x * sinMeridian;
    const northKm = polewardKm * cosLat - outwardKm * sinLat;
    const upKm = polewardKm * sinLat + outwardKm * cosLat;
    const distanceKm = Math.sqrt(eastKm * eastKm + northKm * northKm + upKm * upKm);

    const geometricAltitudeDeg = Math.asin(upKm / distanceKm) / RADIANS_PER_DEGREE;
    return {
      timeMs,
      azimuthDeg: (Math.atan2(eastKm, northKm) / RADIANS_PER_DEGREE + 360) % 360,
      altitudeDeg: getApparentAltitudeDeg(geometricAltitudeDeg),
      geometricAltitudeDeg,
      angularRadiusDeg: radiusKm / distanceKm / RADIANS_PER_DEGREE,
    };
  };
}

export function getBodyPosition(
  object: SkyObject,
  location: GeoLocation,
  timeMs: number,
): BodyPosition {
  return createTrack(object, location)(timeMs);
}

/** Returns positions `stepMs` apart, including both ends of `interval`. */
export function sampleBodyPositions(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  stepMs: number,
): BodyPosition[] {
  return listSampleTimes(interval, stepMs).map(createTrack(object, location));
}
