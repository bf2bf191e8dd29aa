import { constants, gzipSync } from 'node:zlib';
import type { GeoLocation } from '@golden-hour/domain/geo';
import { MINUTE_MS } from '@golden-hour/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { ForecastCacheRow } from '../database/tables';
import { UpstreamError } from '../upstream/upstream-error';
import type { ForecastProvider } from './forecast-provider';
import type { ForecastRepository } from './forecast-repository';

/** A cell spans at most 1.1 km, and the provider's finest model grid is 2.5 km. */
const CELLS_PER_DEGREE = 100;
/** About 50 MB. */
const MAX_MEMORY_ROW_COUNT = 10_000;
/** How long a stale forecast is served before the provider is tried again. */
const STALE_RETRY_MS = MINUTE_MS;

type GridCell = GeoLocation & { id: string };

/** The header is formatted once, not on every hit. */
type CachedForecast = ForecastCacheRow & { expiresHeader: string };

export type ForecastCache = {
  /** Rejects only when the provider fails and no earlier forecast exists. */
  getForecast: (location: GeoLocation) => Promise<CachedForecast>;
};

function getGridCell(location: GeoLocation): GridCell {
  const lat = Math.round(location.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const lon = Math.round(location.lon * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return { id: `${lat},${lon}`, lat, lon };
}

/** Looks in memory, then in PostgreSQL, then asks `provider`. Concurrent misses share one load. */
export function createForecastCache(
  repository: ForecastRepository,
  provider: ForecastProvider,
  log: FastifyBaseLogger,
): ForecastCache {
  async function fetchRow(
    { id, ...location }: GridCell,
    staleRow?: ForecastCacheRow,
  ): Promise<ForecastCacheRow> {
    const result = await provider.fetchForecast(location, staleRow?.last_modified);
    const expiresAt = new Date(result.expiresAtMs);
    if (result.status === 'notModified') {
      if (!staleRow)
        throw new UpstreamError('An unconditional forecast request returned status 304');
      return { ...staleRow, expires_at: expiresAt };
    }
    if (result.isDeprecated) log.warn('The forecast provider has deprecated this API version');
    return {
      cell_id: id,
      body_gzip: gzipSync(JSON.stringify(result.forecast), { level: constants.Z_BEST_COMPRESSION }),
      last_modified: result.lastModified,
      expires_at: expiresAt,
    };
  }

  async function loadRow(cell: GridCell, memoryRow?: ForecastCacheRow): Promise<ForecastCacheRow> {
    const cachedRow = (await repository.findRow(cell.id)) ?? memoryRow;
    if (cachedRow && cachedRow.expires_at.getTime() > Date.now()) return cachedRow;
    try {
      const row = await fetchRow(cell, cachedRow);
      await repository.saveRow(row);
      return row;
    } catch (error) {
      if (!cachedRow) throw error;
      log.warn({ err: error }, 'Serving a stale forecast');
      return { ...cachedRow, expires_at: new Date(Date.now() + STALE_RETRY_MS) };
    }
  }

  const memoryCache = new LRUCache<string, CachedForecast, GridCell>({
    max: MAX_MEMORY_ROW_COUNT,
    // An expired row is the fallback when both the database and the provider fail.
    noDeleteOnStaleGet: true,
    // A load that is evicted while in progress still answers its requests.
    ignoreFetchAbort: true,
    async fetchMethod(_cellId, memoryRow, { context: cell, options }) {
      const row = await loadRow(cell, memoryRow);
      // A ttl of 0 would never expire.
      options.ttl = Math.max(1, row.expires_at.getTime() - Date.now());
      return { ...row, expiresHeader: row.expires_at.toUTCString() };
    },
  });

  return {
    async getForecast(location) {
      const cell = getGridCell(location);
      // `get` answers a hit faster than `forceFetch` does.
      return memoryCache.get(cell.id) ?? memoryCache.forceFetch(cell.id, { context: cell });
    },
  };
}
