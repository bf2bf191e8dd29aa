import { clampValue, RADIANS_PER_DEGREE, type GeoLocation } from '../geo';
import { DAY_MS, HOUR_MS, type Interval } from '../time';
import {
  getEarthRotationRad,
  J2000_MS,
  ROTATION_AT_J2000_RAD,
  ROTATION_RAD_PER_MS,
} from './earth-rotation';
import { getEphemeris } from './ephemeris';
import { SKY_OBJECT_MODELS, type SkyObject } from './sky-objects';

/**
 * The daily circle of one object at one longitude. Hour angles are in turns since J2000 and never
 * wrap: a whole number is an upper transit, and a half is a lower transit. Numbering the transits
 * makes a search return the same instant whatever interval it is asked about.
 */
export type DiurnalMotion = {
  msPerTurn: number;
  /** Differs from the true hour angle by less than `MAX_MEAN_ERROR_TURNS`. */
  getMeanHourAngleTurns: (timeMs: number) => number;
  /** Returns when the true geocentric hour angle is `hourAngleTurns`. */
  findHourAngleTimeMs: (hourAngleTurns: number) => number;
  getDeclinationRad: (timeMs: number) => number;
};

/** The moon is the worst case: up to 13° from its mean position. */
export const MAX_MEAN_ERROR_TURNS = 0.05;

const TURN_RAD = 2 * Math.PI;

export function createDiurnalMotion(object: SkyObject, lon: number): DiurnalMotion {
  const getVector = getEphemeris(object);
  const { meanPositionAtJ2000Deg, meanMotionDegPerDay } = SKY_OBJECT_MODELS[object];
  const turnsAtJ2000 = ROTATION_AT_J2000_RAD / TURN_RAD + (lon - meanPositionAtJ2000Deg) / 360;
  const msPerTurn = 1 / (ROTATION_RAD_PER_MS / TURN_RAD - meanMotionDegPerDay / 360 / DAY_MS);

  return {
    msPerTurn,
    getMeanHourAngleTurns: (timeMs) => turnsAtJ2000 + (timeMs - J2000_MS) / msPerTurn,
    findHourAngleTimeMs(hourAngleTurns) {
      // One Newton step from the mean time is exact to 1 s for the sun and 30 s for the moon.
      const meanTimeMs = J2000_MS + (hourAngleTurns - turnsAtJ2000) * msPerTurn;
      const { x, y } = getVector(meanTimeMs);
      const trueTurns = (getEarthRotationRad(meanTimeMs) - Math.atan2(y, x)) / TURN_RAD + lon / 360;
      const errorTurns = trueTurns - hourAngleTurns;
      return meanTimeMs - (errorTurns - Math.round(errorTurns)) * msPerTurn;
    },
    getDeclinationRad(timeMs) {
      const { x, y, z } = getVector(timeMs);
      return Math.atan2(z, Math.sqrt(x * x + y * y));
    },
  };
}

/**
 * Returns the altitude extreme near a transit. A changing declination δ moves it to the hour
 * angle H with sin H = (δ′ / H′)(tan φ − tan δ cos H): hours away for the moon near a pole.
 */
function findAltitudeExtremeMs(motion: DiurnalMotion, lat: number, transitTurns: number): number {
  const transitMs = motion.findHourAngleTimeMs(transitTurns);
  const declinationRad = motion.getDeclinationRad(transitMs);
  const declinationRadPerMs =
    (motion.getDeclinationRad(transitMs + HOUR_MS) - declinationRad) / HOUR_MS;
  const hourAngleRadPerMs = TURN_RAD / motion.msPerTurn;
  const cosHourAngle = Number.isInteger(transitTurns) ? 1 : -1;
  const sinHourAngle =
    (declinationRadPerMs / hourAngleRadPerMs) *
    (Math.tan(lat * RADIANS_PER_DEGREE) - Math.tan(declinationRad) * cosHourAngle);
  return (
    transitMs + (cosHourAngle * Math.asin(clampValue(sinHourAngle, -1, 1))) / hourAngleRadPerMs
  );
}

/** Returns sorted times that enclose `interval`, between which the altitude is monotonic. */
export function findAltitudeExtremes(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
): number[] {
  const motion = createDiurnalMotion(object, location.lon);
  // An extreme is at most a quarter turn from its transit.
  const earliestTurns =
    motion.getMeanHourAngleTurns(interval.startMs) - 0.25 - MAX_MEAN_ERROR_TURNS;

  let timesMs: number[] = [];
  let timeMs = -Infinity;
  for (
    let hourAngleTurns = Math.floor(2 * earliestTurns) / 2;
    timeMs < interval.endMs;
    hourAngleTurns += 0.5
  ) {
    timeMs = Math.max(timeMs, findAltitudeExtremeMs(motion, location.lat, hourAngleTurns));
    if (timeMs <= interval.startMs) timesMs = [];
    timesMs.push(timeMs);
  }
  return timesMs;
}

/** Returns the times in `interval` at which the hour angle is `fractionTurns` past a transit. */
export function findHourAngleTimes(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  fractionTurns: number,
): number[] {
  const motion = createDiurnalMotion(object, location.lon);
  const timesMs: number[] = [];
  let hourAngleTurns =
    Math.floor(motion.getMeanHourAngleTurns(interval.startMs) - fractionTurns) + fractionTurns;
  let timeMs = Math.round(motion.findHourAngleTimeMs(hourAngleTurns));
  while (timeMs < interval.endMs) {
    if (timeMs >= interval.startMs) timesMs.push(timeMs);
    hourAngleTurns += 1;
    timeMs = Math.round(motion.findHourAngleTimeMs(hourAngleTurns));
  }
  return timesMs;
}

/**
 * Returns half the hour angle that an object spends above `altitudeRad` (Meeus, equation 15.1):
 * 0 when it stays below, and 0.5 when it stays above.
 */
export function getSemidiurnalArcTurns(
  latRad: number,
  declinationRad: number,
  altitudeRad: number,
): number {
  const cosHourAngle =
    (Math.sin(altitudeRad) - Math.sin(latRad) * Math.sin(declinationRad)) /
    (Math.cos(latRad) * Math.cos(declinationRad));
  return Math.acos(clampValue(cosHourAngle, -1, 1)) / (2 * Math.PI);
}
