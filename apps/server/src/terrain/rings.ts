import {
  getAzimuthDifferenceDeg,
  getDestination,
  RADIANS_PER_DEGREE,
  type GeoLocation,
} from '@golden-hour/domain/geo';
import { projectLocation, type Pixel } from './web-mercator';

export const AZIMUTHS_DEG = Array.from({ length: 360 }, (_, azimuthDeg) => azimuthDeg);
export const FINEST_ZOOM = 13;

/**
 * Farther terrain needs less detail. No ring is over 25 km wide, so that the great circle across
 * it is within half a pixel of a straight line on the map.
 */
const RING_EXTENTS = [
  { zoom: FINEST_ZOOM, innerRadiusM: 100, outerRadiusM: 2000 },
  { zoom: 12, innerRadiusM: 2000, outerRadiusM: 6000 },
  { zoom: 10, innerRadiusM: 6000, outerRadiusM: 25_000 },
  { zoom: 8, innerRadiusM: 25_000, outerRadiusM: 50_000 },
  { zoom: 8, innerRadiusM: 50_000, outerRadiusM: 75_000 },
  { zoom: 8, innerRadiusM: 75_000, outerRadiusM: 100_000 },
];

/** The part of one line of sight that crosses a ring. */
export type Ray = { start: Pixel; end: Pixel };

/** The terrain between two distances from the observer, with a ray for each of `AZIMUTHS_DEG`. */
export type Ring = { zoom: number; innerRadiusM: number; outerRadiusM: number; rays: Ray[] };

/** Pixels shrink towards the poles. Each halving, from 60°, lowers `zoom` by one level. */
export function adjustZoom(zoom: number, lat: number): number {
  return zoom - Math.floor(-Math.log2(Math.cos(lat * RADIANS_PER_DEGREE)));
}

export function listRings(origin: GeoLocation): Ring[] {
  return RING_EXTENTS.map((extent) => {
    const zoom = adjustZoom(extent.zoom, origin.lat);
    function projectDestination(azimuthDeg: number, distanceM: number): Pixel {
      const { lat, lon } = getDestination(origin, azimuthDeg, distanceM);
      // Unwraps the longitude, so that a ray is continuous across the antimeridian.
      const unwrappedLon = origin.lon + getAzimuthDifferenceDeg(origin.lon, lon);
      return projectLocation({ lat, lon: unwrappedLon }, zoom);
    }
    const rays = AZIMUTHS_DEG.map((azimuthDeg) => ({
      start: projectDestination(azimuthDeg, extent.innerRadiusM),
      end: projectDestination(azimuthDeg, extent.outerRadiusM),
    }));
    return { ...extent, zoom, rays };
  });
}
