import { forecastSchema } from '@golden-hour/api-contract';
import { MINUTE_MS } from '@golden-hour/domain/time';
import { createUpstreamClient, type UpstreamOptions } from '../upstream/upstream-client';
import type { ForecastProvider } from './forecast-provider';
import { metNorwayHoursSchema } from './met-norway-hours';

const FORECAST_PATH = '/weatherapi/locationforecast/2.0/complete';
/** The usual lifetime, for a response without `Expires`. */
const DEFAULT_LIFETIME_MS = 30 * MINUTE_MS;

// The licence requires the credit, a link to the licence, and a statement of changes.
const CREDIT = {
  attribution: 'Data from MET Norway (CC BY 4.0), interpolated to hours',
  licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
};

/** Rejects a body whose records the app would reject, such as an empty one. */
const bodySchema = metNorwayHoursSchema.refine(
  (hours) => forecastSchema.shape.hours.safeParse(hours).success,
);

function parseDateHeader(headers: Headers, name: string): number | null {
  const timeMs = Date.parse(headers.get(name) ?? '');
  return Number.isNaN(timeMs) ? null : timeMs;
}

export function createMetNorwayProvider(options: UpstreamOptions): ForecastProvider {
  const client = createUpstreamClient('MET Norway', options);
  return {
    async fetchForecast({ lat, lon }, ifModifiedSince) {
      // MET Norway answers 403 to more than 4 decimals.
      const response = await client.fetchPath(
        `${FORECAST_PATH}?lat=${lat.toFixed(4)}&lon=${lon.toFixed(4)}`,
        ifModifiedSince === undefined ? {} : { 'if-modified-since': ifModifiedSince },
      );
      const { statusCode, headers } = response;
      const expiresAtMs = parseDateHeader(headers, 'expires') ?? Date.now() + DEFAULT_LIFETIME_MS;
      if (statusCode === 304) return { status: 'notModified', expiresAtMs };

      const hours = client.parseJsonBody(response, bodySchema);
      const updatedAt = new Date(parseDateHeader(headers, 'last-modified') ?? Date.now());
      return {
        status: 'modified',
        forecast: { hours, updatedAt: updatedAt.toISOString(), ...CREDIT },
        lastModified: headers.get('last-modified') ?? updatedAt.toUTCString(),
        expiresAtMs,
        isDeprecated: statusCode === 203,
      };
    },
  };
}
