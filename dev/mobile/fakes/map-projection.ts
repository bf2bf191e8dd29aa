import {
  clampValue,
  getAzimuthDifferenceDeg,
  RADIANS_PER_DEGREE,
  type GeoLocation,
} from '@golden-hour/domain/geo';

export type ScreenPoint = { x: number; y: number };

export type Projection = {
  getPoint: (location: GeoLocation) => ScreenPoint;
  getLocation: (point: ScreenPoint) => GeoLocation;
};

const WORLD_WIDTH_AT_ZOOM_0 = 512;

/** An equirectangular projection, which agrees with Web Mercator near `center`. */
export function createProjection(
  center: GeoLocation,
  zoom: number,
  { width, height }: { width: number; height: number },
): Projection {
  const xPerDegree = (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom) / 360;
  const yPerDegree = xPerDegree / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    getPoint: ({ lat, lon }) => ({
      x: width / 2 + getAzimuthDifferenceDeg(center.lon, lon) * xPerDegree,
      y: height / 2 - (lat - center.lat) * yPerDegree,
    }),
    getLocation: ({ x, y }) => ({
      lat: clampValue(center.lat - (y - height / 2) / yPerDegree, -90, 90),
      lon: getAzimuthDifferenceDeg(0, center.lon + (x - width / 2) / xPerDegree),
    }),
  };
}
