import {
  GeoMoon,
  RotateVector,
  Rotation_ECT_EQD,
  Rotation_EQJ_EQD,
  Spherical,
  SunPosition,
  VectorFromSphere,
  type AstroTime,
  type Vector,
} from 'astronomy-engine';
import { DAY_MS } from '../time';

export type CelestialBody = 'sun' | 'moon';
export type SkyObject = CelestialBody | 'galacticCore';

type SkyObjectModel = {
  /** Returns the geocentric position in AU, on the true equator and equinox of date. */
  computeVector: (time: AstroTime) => Vector;
  radiusKm: number;
  /** The spacing of the ephemeris nodes, and how many of them one interpolation uses. */
  nodeSpacingMs: number;
  nodeCount: number;
  /** Mean motion in right ascension (Meeus, chapters 25 and 47). It only numbers the transits. */
  meanPositionAtJ2000Deg: number;
  meanMotionDegPerDay: number;
};

/** J2000 17h 45m 40s, −29° 00′ 28″, about 26,000 light years away. */
const GALACTIC_CORE = new Spherical(-(29 + 28 / 3600), 15 * (17 + 45 / 60 + 40 / 3600), 1.6e9);

export const SKY_OBJECT_MODELS: Record<SkyObject, SkyObjectModel> = {
  sun: {
    computeVector: (time) => RotateVector(Rotation_ECT_EQD(time), SunPosition(time).vec),
    radiusKm: 695_700,
    nodeSpacingMs: 16 * DAY_MS,
    nodeCount: 6,
    meanPositionAtJ2000Deg: 280.466,
    meanMotionDegPerDay: 0.98564736,
  },
  moon: {
    computeVector: (time) => RotateVector(Rotation_EQJ_EQD(time), GeoMoon(time)),
    radiusKm: 1737.4,
    nodeSpacingMs: 2 * DAY_MS,
    nodeCount: 8,
    meanPositionAtJ2000Deg: 218.316,
    meanMotionDegPerDay: 13.176396,
  },
  galacticCore: {
    computeVector: (time) =>
      RotateVector(Rotation_EQJ_EQD(time), VectorFromSphere(GALACTIC_CORE, time)),
    radiusKm: 0,
    nodeSpacingMs: 365 * DAY_MS,
    nodeCount: 2,
    meanPositionAtJ2000Deg: GALACTIC_CORE.lon,
    meanMotionDegPerDay: 0,
  },
};
