import type { Services } from '../services/services';
import { createApiClient } from './api-client';
import { createHttpEventSink } from './http-event-sink';
import { createHttpForecastSource } from './http-forecast-source';
import { createHttpGeocoder } from './http-geocoder';
import { createHttpTerrainSource } from './http-terrain-source';
import { createHttpTreatmentSource } from './http-treatment-source';

type HttpServices = Pick<
  Services,
  'eventSink' | 'forecastSource' | 'geocoder' | 'terrainSource' | 'treatmentSource'
>;

/** Returns the services that the server at `baseUrl` provides. */
export function createHttpServices(baseUrl: string): HttpServices {
  const apiClient = createApiClient(baseUrl);
  return {
    eventSink: createHttpEventSink(apiClient),
    forecastSource: createHttpForecastSource(apiClient),
    geocoder: createHttpGeocoder(apiClient),
    terrainSource: createHttpTerrainSource(apiClient),
    treatmentSource: createHttpTreatmentSource(apiClient),
  };
}
