import {
  getAzimuthDifferenceDeg,
  convertToPosition,
  type GeoLocation,
} from '@golden-hour/domain/geo';
import type { MapLine, MapMarker, MapPin } from '../../services/map-view';

function createPoint(location: GeoLocation, properties: object): GeoJSON.Feature {
  const geometry = { type: 'Point' as const, coordinates: convertToPosition(location) };
  return { type: 'Feature', geometry, properties };
}

function createLine({ points, ...properties }: MapLine): GeoJSON.Feature {
  // Longitudes continue past ±180°, or a line across the antimeridian would circle the world.
  const startLon = points[0]?.lon ?? 0;
  const coordinates = points.map(({ lat, lon }) => [
    startLon + getAzimuthDifferenceDeg(startLon, lon),
    lat,
  ]);
  return { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties };
}

/** MapLibre passes a string on as it is, but serializes an object again on every render. */
function serializeFeatures(features: GeoJSON.Feature[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function serializeMarkers(markers: readonly MapMarker[]): string {
  return serializeFeatures(
    markers.map((marker) => createPoint(marker, { id: marker.id, label: marker.name })),
  );
}

export function serializePins(pins: readonly MapPin[]): string {
  return serializeFeatures(
    pins.map((pin) => createPoint(pin, { color: pin.color, label: pin.label })),
  );
}

export function serializeLines(lines: readonly MapLine[]): string {
  // A GeoJSON line with fewer than two positions makes the whole collection invalid.
  return serializeFeatures(lines.filter(({ points }) => points.length >= 2).map(createLine));
}
