import type { GeoLocation } from '@golden-hour/domain/geo';

/** About 11 m. A more precise position never leaves the device. */
const COORDINATE_FRACTION_DIGITS = 4;

export function createLocationQuery({ lat, lon }: GeoLocation): Record<'lat' | 'lon', string> {
  return {
    lat: lat.toFixed(COORDINATE_FRACTION_DIGITS),
    lon: lon.toFixed(COORDINATE_FRACTION_DIGITS),
  };
}
