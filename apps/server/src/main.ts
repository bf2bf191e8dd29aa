import { buildApp } from './build-app';
import { configSchema, parseEnvironment } from './config';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { createMetNorwayProvider } from './forecast/met-norway-provider';
import { createPhotonProvider } from './geocoding/photon-provider';
import { exitWithError, startServer } from './start-server';
import { createTerrainTilesProvider } from './terrain/terrain-tiles-provider';

async function runProductionServer(): Promise<void> {
  const config = parseEnvironment(configSchema, process.env);
  const userAgent = `GoldenHourPlanner/1.0 ${config.CONTACT_EMAIL}`;
  const providers = {
    forecast: createMetNorwayProvider({
      baseUrl: config.MET_NORWAY_URL,
      requestsPerSecond: config.MET_NORWAY_REQUESTS_PER_SECOND,
      userAgent,
    }),
    geocoding: createPhotonProvider({ baseUrl: config.PHOTON_URL, userAgent }),
    terrain: createTerrainTilesProvider({ baseUrl: config.TERRAIN_TILE_URL, userAgent }),
  };

  await migrateDatabase(config.DATABASE_URL);
  const database = createDatabase(config.DATABASE_URL);
  await startServer(await buildApp({ config, database, providers }), database, config);
}

runProductionServer().catch(exitWithError);
