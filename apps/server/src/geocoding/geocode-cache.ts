import { createHash } from 'node:crypto';
import type { GeocodeResponse } from '@golden-hour/api-contract';
import { DAY_MS, HOUR_MS } from '@golden-hour/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/database';
import type { GeocodingProvider } from './geocoding-provider';

const DATABASE_LIFETIME_MS = 30 * DAY_MS;
const MEMORY_LIFETIME_MS = HOUR_MS;
const MAX_MEMORY_RESPONSE_COUNT = 1000;

function hashQuery(queryText: string): string {
  const normalizedText = queryText.normalize().toLowerCase().replace(/\s+/g, ' ');
  return createHash('sha256').update(normalizedText).digest('hex');
}

/** Wraps `provider` in a memory cache and a PostgreSQL cache. A database failure is a miss. */
export function createGeocodeCache(
  database: Database,
  provider: GeocodingProvider,
  log: FastifyBaseLogger,
): GeocodingProvider {
  function logFailure(error: unknown): undefined {
    log.error({ err: error }, 'A query on geocode_cache failed');
  }

  async function loadResponse(queryHash: string, queryText: string): Promise<GeocodeResponse> {
    const cachedRow = await database
      .selectFrom('geocode_cache')
      .select('response')
      .where('query_hash', '=', queryHash)
      .where('expires_at', '>', new Date())
      .executeTakeFirst()
      .catch(logFailure);
    if (cachedRow) return cachedRow.response;

    const response = await provider.searchLocations(queryText);
    const row = {
      query_hash: queryHash,
      response: JSON.stringify(response),
      expires_at: new Date(Date.now() + DATABASE_LIFETIME_MS),
    };
    await database
      .insertInto('geocode_cache')
      .values(row)
      .onConflict((conflict) => conflict.column('query_hash').doUpdateSet(row))
      .execute()
      .catch(logFailure);
    return response;
  }

  const memoryCache = new LRUCache<string, GeocodeResponse, string>({
    max: MAX_MEMORY_RESPONSE_COUNT,
    ttl: MEMORY_LIFETIME_MS,
    ignoreFetchAbort: true,
    fetchMethod: (queryHash, _staleResponse, { context }) => loadResponse(queryHash, context),
  });

  return {
    searchLocations: (queryText) =>
      memoryCache.forceFetch(hashQuery(queryText), { context: queryText }),
  };
}
