import { treatmentsQuerySchema, treatmentsSchema } from '@golden-hour/api-contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from '../database/database';
import { ERROR_RESPONSE_SCHEMAS } from '../error-handlers';
import { assignTreatments } from './assign-treatments';

const schema = {
  summary: 'Returns the verdict weights and paywall copy of an installation',
  querystring: treatmentsQuerySchema,
  response: { 200: treatmentsSchema, ...ERROR_RESPONSE_SCHEMAS },
};

export function registerTreatmentsRoute(app: FastifyInstance, database: Database): void {
  app
    .withTypeProvider<ZodTypeProvider>()
    .get('/api/treatments', { schema }, ({ query, log }) =>
      assignTreatments(database, query.installId, log),
    );
}
