import type { GeocodeResponse } from '@golden-hour/api-contract';
import type { ApiResult } from './api-result';

export type Geocoder = {
  /** `queryText` has 1 to `MAX_GEOCODE_QUERY_LENGTH` characters. Call on submit, not per key. */
  searchLocations: (queryText: string) => Promise<ApiResult<GeocodeResponse>>;
};
