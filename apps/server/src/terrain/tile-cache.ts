import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { decodeTile } from './decode-tile';
import type { TerrainProvider } from './terrain-provider';
import type { TileRepository } from './tile-repository';

/** 100 MB. */
const MAX_MEMORY_TILE_COUNT = 400;

/** Returns the elevations of the tile "z/x/y" in metres, row by row. */
export type TileLoader = (tileId: string) => Promise<Float32Array>;

/** Looks in memory, then in PostgreSQL, then asks `provider`. Concurrent misses share one load. */
export function createTileCache(repository: TileRepository, provider: TerrainProvider): TileLoader {
  const runSerially = pLimit(1);

  async function loadTile(tileId: string): Promise<Float32Array> {
    const storedElevationsM = await repository.findTile(tileId);
    if (storedElevationsM) return storedElevationsM;

    const png = await provider.fetchTile(tileId);
    // Tiles arrive together. Decoding one per turn of the event loop lets other requests through.
    const elevationsM = await runSerially(async () => {
      await yieldToEventLoop();
      return decodeTile(png);
    });
    await repository.saveTile(tileId, elevationsM);
    return elevationsM;
  }

  const memoryCache = new LRUCache<string, Float32Array>({
    max: MAX_MEMORY_TILE_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: loadTile,
  });
  return (tileId) => memoryCache.forceFetch(tileId);
}
