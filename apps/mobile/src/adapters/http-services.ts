import type { Services } from '../services/services';
import { createApiClient } from './api-client';
import { createHttpEventSink } from './http-event-sink';
import { createHttpForecastSource } from './http-forecast-source';
import { createHttpGeocoder } from './http-geocoder';
import { createHttpTreatmentSource } from './http-treatment-source';

type HttpServices = Pick<Services, 'eventSink' | 'forecastSource' | 'geocoder' | 'treatmentSource'>;

/** Returns the services that the server at `baseUrl` provides. */
export function createHttpServices(baseUrl: string): HttpServices {
  const apiClient = createApiClient(baseUrl);
  return {
    eventSink: createHttpEventSink(apiClient),
    forecastSource: createHttpForecastSource(apiClient),
    geocoder: createHttpGeocoder(apiClient),
    treatmentSource: createHttpTreatmentSource(apiClient),
  };
}
