import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/database';

const compressBytes = promisify(gzip);
const decompressBytes = promisify(gunzip);

/** A database failure is logged and treated as a miss, so that horizons outlast an outage. */
export type TileRepository = {
  findTile: (tileId: string) => Promise<Float32Array | undefined>;
  saveTile: (tileId: string, elevationsM: Float32Array) => Promise<void>;
};

export function createTileRepository(database: Database, log: FastifyBaseLogger): TileRepository {
  function logFailure(error: unknown): undefined {
    log.error({ err: error }, 'A query on terrain_tiles failed');
  }

  return {
    async findTile(tileId) {
      const row = await database
        .selectFrom('terrain_tiles')
        .select('elevations_gzip')
        .where('tile_id', '=', tileId)
        .executeTakeFirst()
        .catch(logFailure);
      if (!row) return undefined;
      // A `Buffer` can be a view into a larger pool, so its bytes are copied.
      return new Float32Array(new Uint8Array(await decompressBytes(row.elevations_gzip)).buffer);
    },
    async saveTile(tileId, elevationsM) {
      await database
        .insertInto('terrain_tiles')
        .values({ tile_id: tileId, elevations_gzip: await compressBytes(elevationsM) })
        .onConflict((conflict) => conflict.column('tile_id').doNothing())
        .execute()
        .catch(logFailure);
    },
  };
}
