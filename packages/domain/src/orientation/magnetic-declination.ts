import { magvar } from 'magvar';
import { clampValue, type GeoLocation } from '../geo';

// The World Magnetic Model 2025 covers these years. Declination drifts about 0.1° a year, far less
// than a phone's compass error, so other dates use the nearest covered one.
const MODEL_START_MS = Date.UTC(2025, 0, 2);
const MODEL_END_MS = Date.UTC(2029, 11, 30);

/** Returns the angle to add to a magnetic azimuth to get a true one. */
export function getMagneticDeclinationDeg({ lat, lon }: GeoLocation, timeMs: number): number {
  return magvar(lat, lon, 0, new Date(clampValue(timeMs, MODEL_START_MS, MODEL_END_MS)));
}
