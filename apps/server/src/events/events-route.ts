import { eventBatchSchema, eventReceiptSchema } from '@golden-hour/api-contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from '../database/database';
import { ERROR_RESPONSE_SCHEMAS } from '../error-handlers';
import { assignTreatments } from '../treatments/assign-treatments';

const schema = {
  summary: 'Stores a batch of events, ignoring the ids that are already stored',
  body: eventBatchSchema,
  response: { 200: eventReceiptSchema, ...ERROR_RESPONSE_SCHEMAS },
};

export function registerEventsRoute(app: FastifyInstance, database: Database): void {
  app.withTypeProvider<ZodTypeProvider>().post('/api/events', { schema }, async ({ body, log }) => {
    const treatments = await assignTreatments(database, body.installId, log);
    const rows = body.events.map(({ id, name, occurredAt }) => ({
      id,
      name,
      install_id: body.installId,
      treatment_name: treatments.name,
      occurred_at: new Date(occurredAt),
    }));
    const storedRows = await database
      .insertInto('events')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .execute();
    return { storedCount: storedRows.length };
  });
}
