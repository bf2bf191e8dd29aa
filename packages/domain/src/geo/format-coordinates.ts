import type { GeoLocation } from './schemas';

/** "51.5000° N, 0.1200° W". Four decimals resolve about 11 m. */
export function formatCoordinates({ lat, lon }: GeoLocation, fractionDigits = 4): string {
  const latitudeText = `${Math.abs(lat).toFixed(fractionDigits)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(lon).toFixed(fractionDigits)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}
