import type { GeocodeResponse } from '@golden-hour/api-contract';

export type GeocodingProvider = {
  /** Rejects with an `UpstreamError`. */
  searchLocations: (queryText: string) => Promise<GeocodeResponse>;
};
