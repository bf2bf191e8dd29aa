import type { Forecast } from '@golden-hour/api-contract';
import type { GeoLocation } from '@golden-hour/domain/geo';

export type ProviderForecast = { expiresAtMs: number } & (
  | { status: 'notModified' }
  | {
      status: 'modified';
      forecast: Forecast;
      lastModified: string;
      /** The provider announced that this version of its API will be withdrawn. */
      isDeprecated: boolean;
    }
);

export type ForecastProvider = {
  /** Rejects with an `UpstreamError`. `ifModifiedSince` is an earlier `lastModified`. */
  fetchForecast: (location: GeoLocation, ifModifiedSince?: string) => Promise<ProviderForecast>;
};
