import { horizonQuerySchema, terrainHorizonSchema } from '@golden-hour/api-contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import pLimit from 'p-limit';
import type { Database } from '../database/database';
import { ERROR_RESPONSE_SCHEMAS } from '../error-handlers';
import { computeHorizon } from './compute-horizon';
import type { TerrainProvider } from './terrain-provider';
import { createTileCache } from './tile-cache';
import { createTileRepository } from './tile-repository';

const MAX_ACTIVE_HORIZON_COUNT = 8;
/** A request further back would outlast the app's timeout while the provider is slow. */
const MAX_QUEUED_HORIZON_COUNT = 8;

const schema = {
  summary: 'Returns the terrain horizon and the ground elevation of a location',
  querystring: horizonQuerySchema,
  response: { 200: terrainHorizonSchema, ...ERROR_RESPONSE_SCHEMAS },
};

export function registerHorizonRoute(
  app: FastifyInstance,
  database: Database,
  provider: TerrainProvider,
  rateLimitPerMinute: number,
): void {
  const loadTile = createTileCache(createTileRepository(database, app.log), provider);
  const limitConcurrency = pLimit(MAX_ACTIVE_HORIZON_COUNT);
  const options = { schema, config: { rateLimit: { max: rateLimitPerMinute } } };

  app.withTypeProvider<ZodTypeProvider>().get('/api/horizon', options, async ({ query }, reply) => {
    if (limitConcurrency.pendingCount >= MAX_QUEUED_HORIZON_COUNT)
      return reply.code(503).send({ statusCode: 503, message: 'The horizon queue is full' });

    const { elevationM, ...location } = query;
    const horizon = await limitConcurrency(() => computeHorizon(loadTile, location, elevationM));
    return { ...horizon, attribution: provider.attribution };
  });
}
