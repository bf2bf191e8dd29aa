import { sql, type Kysely } from 'kysely';

export async function createTerrainTilesTable(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE terrain_tiles (
      tile_id text PRIMARY KEY,
      elevations_gzip bytea NOT NULL,
      fetched_at timestamptz NOT NULL DEFAULT now()
    );
  `.execute(database);
}
