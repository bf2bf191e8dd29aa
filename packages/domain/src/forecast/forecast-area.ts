import { getDistanceM, type GeoLocation } from '../geo';

/** Far more than GPS jitter, and far less than the weather model's 2.5 km grid. */
const FORECAST_AREA_RADIUS_M = 500;

/** Tests a distance, not a grid cell, because jitter can cross the edge of any cell. */
export function isSameForecastArea(first: GeoLocation, second: GeoLocation): boolean {
  return getDistanceM(first, second) <= FORECAST_AREA_RADIUS_M;
}
