import { getDestination, type Direction, type GeoLocation } from '@golden-hour/domain/geo';
import type { MapLine } from '../../../services/map-view';
import type { Colors } from '../../../ui/colors';
import type { RiseSetDirection } from '../use-rise-set-directions';

/** A line of sight curves on a Mercator map. The last point lies beyond any visible landmark. */
const POINT_DISTANCES_M = [0, 1000, 4000, 10_000, 20_000, 35_000, 55_000, 80_000, 110_000, 150_000];

/** Below this apparent altitude of its centre, no part of the sun's disc shows. */
const MIN_VISIBLE_ALTITUDE_DEG = -0.5;

function listSightLinePoints(origin: GeoLocation, azimuthDeg: number): GeoLocation[] {
  return POINT_DISTANCES_M.map((distanceM) => getDestination(origin, azimuthDeg, distanceM));
}

export function createRiseSetLine(
  origin: GeoLocation,
  { azimuthDeg, color, name }: RiseSetDirection,
): MapLine {
  return { points: listSightLinePoints(origin, azimuthDeg), color, width: 2, label: name };
}

export function createSunLine(origin: GeoLocation, sun: Direction, colors: Colors): MapLine {
  const points = listSightLinePoints(origin, sun.azimuthDeg);
  return sun.altitudeDeg >= MIN_VISIBLE_ALTITUDE_DEG
    ? { points, color: colors.sun, width: 5, label: 'Sun' }
    : { points, color: colors.sun, width: 1, label: 'Sun (down)' };
}
