import cors from '@fastify/cors';
import { buildApp } from '@golden-hour/server/src/build-app';
import { httpConfigSchema } from '@golden-hour/server/src/config';
import { createDatabase } from '@golden-hour/server/src/database/database';
import { migrateDatabase } from '@golden-hour/server/src/database/migrate-database';
import { exitWithError, startServer } from '@golden-hour/server/src/start-server';
import { createFakeProviders } from './fakes/fake-providers';
import { createDatabaseIfMissing } from './local-database';
import { DEV_SERVER_PORT } from './port';

async function runDevServer(): Promise<void> {
  const config = httpConfigSchema.parse({ PORT: DEV_SERVER_PORT, LOG_LEVEL: 'warn' });
  const databaseUrl = await createDatabaseIfMissing('golden_hour_dev');
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);

  const app = await buildApp({ config, database, providers: createFakeProviders() });
  // The browser preview has another origin. A phone needs no CORS.
  await app.register(cors);
  await startServer(app, database, config);
  console.log(`Dev server with sample data: http://localhost:${DEV_SERVER_PORT}`);
}

runDevServer().catch(exitWithError);
