import { gunzipSync } from 'node:zlib';
import { forecastSchema, locationQuerySchema } from '@golden-hour/api-contract';
import type { GeoLocation } from '@golden-hour/domain/geo';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Database } from '../database/database';
import { ERROR_RESPONSE_SCHEMAS } from '../error-handlers';
import { createForecastCache } from './forecast-cache';
import type { ForecastProvider } from './forecast-provider';
import { createForecastRepository } from './forecast-repository';

/** Matches "gzip" in `Accept-Encoding`, unless its quality is 0. */
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

const schema = {
  summary: 'Returns the hourly forecast for a location',
  querystring: locationQuerySchema,
  response: {
    200: forecastSchema,
    304: z.undefined().describe('Not modified since If-Modified-Since'),
    ...ERROR_RESPONSE_SCHEMAS,
  },
};

export function registerForecastRoute(
  app: FastifyInstance,
  database: Database,
  provider: ForecastProvider,
): void {
  const cache = createForecastCache(createForecastRepository(database, app.log), provider, app.log);

  app.get<{ Querystring: GeoLocation }>('/api/forecast', { schema }, async (request, reply) => {
    const row = await cache.getForecast(request.query);
    const { 'if-modified-since': ifModifiedSince, 'accept-encoding': acceptEncoding = '' } =
      request.headers;
    reply.headers({
      expires: row.expiresHeader,
      'last-modified': row.last_modified,
      vary: 'accept-encoding',
    });
    if (ifModifiedSince && Date.parse(ifModifiedSince) >= Date.parse(row.last_modified))
      return reply.code(304).send();

    reply.type('application/json; charset=utf-8');
    if (!ACCEPTS_GZIP_PATTERN.test(acceptEncoding)) return gunzipSync(row.body_gzip);
    reply.header('content-encoding', 'gzip');
    return row.body_gzip;
  });
}
