import { forecastSchema } from '@golden-hour/api-contract';
import type { ForecastResponse, ForecastSource } from '../services/forecast-source';
import { createJsonParser, type ApiClient, type ApiResponse } from './api-client';
import { createLocationQuery } from './location-query';

const parseForecast = createJsonParser(forecastSchema);

function parseForecastResponse(response: ApiResponse): ForecastResponse {
  const expiresAtMs = Date.parse(response.headers.get('expires') ?? '');
  return {
    forecast: response.statusCode === 304 ? null : parseForecast(response),
    lastModified: response.headers.get('last-modified'),
    expiresAtMs: Number.isNaN(expiresAtMs) ? null : expiresAtMs,
  };
}

export function createHttpForecastSource(apiClient: ApiClient): ForecastSource {
  return {
    fetchForecast: (location, ifModifiedSince) =>
      apiClient.sendRequest(
        {
          path: '/api/forecast',
          query: createLocationQuery(location),
          headers: ifModifiedSince === null ? {} : { 'if-modified-since': ifModifiedSince },
        },
        parseForecastResponse,
      ),
  };
}
