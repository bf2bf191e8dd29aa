import type { Forecast } from '@golden-hour/api-contract';
import type { GeoLocation } from '@golden-hour/domain/geo';
import type { ApiResult } from './api-result';

export type ForecastResponse = {
  /** Null when the forecast has not changed since `ifModifiedSince`. */
  forecast: Forecast | null;
  lastModified: string | null;
  expiresAtMs: number | null;
};

export type ForecastSource = {
  /** `ifModifiedSince` is the `lastModified` of an earlier response. */
  fetchForecast: (
    location: GeoLocation,
    ifModifiedSince: string | null,
  ) => Promise<ApiResult<ForecastResponse>>;
};
