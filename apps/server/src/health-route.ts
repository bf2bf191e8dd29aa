import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from './database/database';
import { ERROR_RESPONSE_SCHEMAS } from './error-handlers';

const schema = {
  summary: 'Returns 200 while the database answers',
  response: { 200: z.object({ status: z.literal('ok') }), ...ERROR_RESPONSE_SCHEMAS },
};

export function registerHealthRoute(app: FastifyInstance, database: Database): void {
  app.get('/health', { schema, config: { rateLimit: false } }, async (request, reply) => {
    try {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' };
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      return reply.code(503).send({ statusCode: 503, message: 'The database does not answer' });
    }
  });
}
