import { createTemporaryDatabase } from '@golden-hour/dev-server/local-database';
import { setUpTestApps } from '@golden-hour/dev-server/testing/test-app';
import { sql } from 'kysely';
import { migrateDatabase } from './migrate-database';

const context = setUpTestApps();

describe('migrateDatabase', () => {
  it('succeeds in each of several instances that start together', async () => {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();

    const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)));
    await dropDatabase();

    expect(results).toEqual(Array(3).fill({ status: 'fulfilled' }));
  });

  it('explains a failed connection', async () => {
    const url = new URL(context.databaseUrl);
    url.pathname += '_missing';

    await expect(migrateDatabase(url.toString())).rejects.toThrow(
      /^Cannot connect to PostgreSQL at \S+: .*_missing.*DATABASE_URL/,
    );
  });
});

describe('cache cleanup', () => {
  it('deletes only the forecasts that expired over two days ago', async () => {
    await sql`INSERT INTO forecast_cache VALUES
      ('recent', '', '', now() - interval '47 hours'), ('old', '', '', now() - interval '49 hours')
    `.execute(context.database);
    const { app } = await context.createApp();

    await app.ready();

    const rows = await context.database.selectFrom('forecast_cache').select('cell_id').execute();
    expect(rows).toEqual([{ cell_id: 'recent' }]);
  });

  it('keeps the 20,000 newest terrain tiles', async () => {
    await sql`INSERT INTO terrain_tiles
      SELECT age, '', now() - age * interval '1 minute' FROM generate_series(1, 20002) AS age
    `.execute(context.database);
    const { app } = await context.createApp();

    await app.ready();

    const { rows } = await sql`SELECT max(tile_id::int) FROM terrain_tiles`.execute(
      context.database,
    );
    expect(rows).toEqual([{ max: 20_000 }]);
  });

  it('deletes only the expired searches', async () => {
    await sql`INSERT INTO geocode_cache VALUES
      ('fresh', '{}', now() + interval '1 hour'), ('expired', '{}', now() - interval '1 hour')
    `.execute(context.database);
    const { app } = await context.createApp();

    await app.ready();

    const rows = await context.database.selectFrom('geocode_cache').select('query_hash').execute();
    expect(rows).toEqual([{ query_hash: 'fresh' }]);
  });
});
