import { geocodeResponseSchema } from '@golden-hour/api-contract';
import type { Geocoder } from '../services/geocoder';
import { createJsonParser, type ApiClient } from './api-client';

export function createHttpGeocoder(apiClient: ApiClient): Geocoder {
  return {
    searchLocations: (queryText) =>
      apiClient.sendRequest(
        { path: '/api/geocode', query: { q: queryText } },
        createJsonParser(geocodeResponseSchema),
      ),
  };
}
