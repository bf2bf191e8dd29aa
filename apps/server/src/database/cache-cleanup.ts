import { DAY_MS, HOUR_MS } from '@golden-hour/domain/time';
import type { FastifyInstance } from 'fastify';
import type { Database } from './database';

const CLEANUP_INTERVAL_MS = HOUR_MS;
/** An expired forecast is kept this long, to be served while the provider fails. */
const STALE_FORECAST_RETENTION_MS = 2 * DAY_MS;
/** Terrain never expires, so a count bounds its table: about 3 GB. */
const MAX_TILE_ROW_COUNT = 20_000;

async function deleteExpiredCacheRows(database: Database): Promise<void> {
  const nowMs = Date.now();
  await database
    .deleteFrom('forecast_cache')
    .where('expires_at', '<', new Date(nowMs - STALE_FORECAST_RETENTION_MS))
    .execute();
  await database.deleteFrom('geocode_cache').where('expires_at', '<', new Date(nowMs)).execute();
  const excessTileIds = database
    .selectFrom('terrain_tiles')
    .select('tile_id')
    .orderBy('fetched_at', 'desc')
    .offset(MAX_TILE_ROW_COUNT);
  await database.deleteFrom('terrain_tiles').where('tile_id', 'in', excessTileIds).execute();
}

/** Deletes expired cache rows when `app` starts, and then every hour until it closes. */
export function scheduleCacheCleanup(app: FastifyInstance, database: Database): void {
  const runCleanup = (): Promise<void> =>
    deleteExpiredCacheRows(database).catch((error: unknown) =>
      app.log.error({ err: error }, 'Cache cleanup failed'),
    );
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
  app.addHook('onReady', runCleanup);
  app.addHook('onClose', async () => clearInterval(timer));
}
