import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { HttpConfig } from './config';
import type { Database } from './database/database';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Listens until a signal arrives, then finishes the open requests and closes `database`. */
export async function startServer(
  app: FastifyInstance,
  database: Database,
  config: HttpConfig,
): Promise<void> {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Uncaught error');
    app.log.info({ signal }, 'Shutting down');
    await app.close();
    await database.destroy();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

/** Reports a failed start as one message, without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
