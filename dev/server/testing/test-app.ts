import { buildApp } from '@golden-hour/server/src/build-app';
import { httpConfigSchema } from '@golden-hour/server/src/config';
import { createDatabase } from '@golden-hour/server/src/database/database';
import { migrateDatabase } from '@golden-hour/server/src/database/migrate-database';
import { sql } from 'kysely';
import { createFakeProviders } from '../fakes/fake-providers';
import { createTemporaryDatabase } from '../local-database';

/** A loaded test machine can exceed the production timeouts. */
const NO_TIMEOUTS = {};

/**
 * Gives a test file a database of its own, emptied before each test. Each call of `createApp`
 * builds one more server instance on that database.
 */
export function setUpTestApps() {
  const apps = [];
  let temporaryDatabase;

  const context = {
    database: null,
    databaseUrl: '',
    async createApp({ database = context.database, ...variables } = {}) {
      const logLines = [];
      const providers = createFakeProviders();
      const app = await buildApp({
        config: httpConfigSchema.parse(variables),
        database,
        providers,
        logStream: { write: (line) => logLines.push(line) },
      });
      apps.push(app);
      return {
        app,
        fetchForecast: jest.spyOn(providers.forecast, 'fetchForecast'),
        searchLocations: jest.spyOn(providers.geocoding, 'searchLocations'),
        fetchTile: jest.spyOn(providers.terrain, 'fetchTile'),
        getLog: () => logLines.join(''),
      };
    },
    dropConnections: () => temporaryDatabase.dropConnections(),
    /** Returns a database that rejects every query, because it does not exist. */
    createFailingDatabase() {
      const url = new URL(context.databaseUrl);
      url.pathname += '_missing';
      return createDatabase(url.toString());
    },
  };

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    context.databaseUrl = temporaryDatabase.databaseUrl;
    await migrateDatabase(context.databaseUrl);
    context.database = createDatabase(context.databaseUrl, NO_TIMEOUTS);
  });
  beforeEach(async () => {
    // Null after a failed `beforeAll`, whose error must stay the only one.
    if (!context.database) return;
    await sql`
      DELETE FROM forecast_cache; DELETE FROM geocode_cache; DELETE FROM terrain_tiles;
      DELETE FROM treatments; DELETE FROM events
    `.execute(context.database);
  });
  afterEach(() => Promise.all(apps.splice(0).map((app) => app.close())));
  afterAll(async () => {
    await context.database?.destroy();
    await temporaryDatabase?.dropDatabase();
  });

  return context;
}
