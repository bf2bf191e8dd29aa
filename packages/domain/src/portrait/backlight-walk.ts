import {
  getAzimuthDifferenceDeg,
  getBearingDeg,
  getDestination,
  getDistanceM,
  type GeoLocation,
} from '../geo';
import type { Side } from './face-light';
import { BACKLIGHT_TOLERANCE_DEG } from './looks';

/** The straight line to the target can pass through the subject, so the walk follows chords. */
const MAX_CHORD_ANGLE_DEG = 20;

export type BacklightWalkInput = {
  /** Only anchors the geometry: GPS error exceeds the length of the walk. */
  location: GeoLocation;
  /** The azimuth of the camera, which points at the subject. */
  headingDeg: number;
  sunAzimuthDeg: number;
  subjectDistanceM: number;
};

export type BacklightWalk = {
  hasArrived: boolean;
  side: Side;
  /** The unsigned angle around the subject from the photographer to the target. */
  remainingDeg: number;
  distanceM: number;
  /** The direction of the next step, clockwise from the camera's heading. */
  stepDirectionDeg: number;
};

export function isSunBehindSubject(headingDeg: number, sunAzimuthDeg: number): boolean {
  return Math.abs(getAzimuthDifferenceDeg(headingDeg, sunAzimuthDeg)) <= BACKLIGHT_TOLERANCE_DEG;
}

/** Plans the shorter way around the subject to the position that has the sun behind them. */
export function planBacklightWalk({
  location,
  headingDeg,
  sunAzimuthDeg,
  subjectDistanceM,
}: BacklightWalkInput): BacklightWalk {
  const turnDeg = getAzimuthDifferenceDeg(headingDeg, sunAzimuthDeg);
  const chordCount = Math.max(1, Math.ceil(Math.abs(turnDeg) / MAX_CHORD_ANGLE_DEG));
  const subjectLocation = getDestination(location, headingDeg, subjectDistanceM);
  const waypointBearingDeg = headingDeg + 180 + turnDeg / chordCount;
  const waypoint = getDestination(subjectLocation, waypointBearingDeg, subjectDistanceM);
  return {
    hasArrived: isSunBehindSubject(headingDeg, sunAzimuthDeg),
    // A step to the left turns a camera that follows the subject clockwise.
    side: turnDeg > 0 ? 'left' : 'right',
    remainingDeg: Math.abs(turnDeg),
    distanceM: chordCount * getDistanceM(location, waypoint),
    stepDirectionDeg: getAzimuthDifferenceDeg(headingDeg, getBearingDeg(location, waypoint)),
  };
}
