import { geocodeQuerySchema, geocodeResponseSchema } from '@golden-hour/api-contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from '../database/database';
import { ERROR_RESPONSE_SCHEMAS } from '../error-handlers';
import { createGeocodeCache } from './geocode-cache';
import type { GeocodingProvider } from './geocoding-provider';

const schema = {
  summary: 'Searches for locations by name or address',
  querystring: geocodeQuerySchema,
  response: { 200: geocodeResponseSchema, ...ERROR_RESPONSE_SCHEMAS },
};

export function registerGeocodeRoute(
  app: FastifyInstance,
  database: Database,
  provider: GeocodingProvider,
): void {
  const cache = createGeocodeCache(database, provider, app.log);
  app
    .withTypeProvider<ZodTypeProvider>()
    .get('/api/geocode', { schema }, ({ query }) => cache.searchLocations(query.q));
}
