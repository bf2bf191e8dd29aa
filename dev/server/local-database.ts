import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { databaseUrlSchema, parseEnvironment } from '@golden-hour/server/src/config';
import { runMaintenanceTask } from '@golden-hour/server/src/database/database';
import { sql } from 'kysely';
import { z } from 'zod';

/** Every PostgreSQL server has this database, so others can be created from it. */
const MAINTENANCE_DATABASE_NAME = 'postgres';

// `pg` would take its default user from USER, which can be unset.
const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(
    () => `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432`,
  ),
});

/** Returns the URL of `databaseName` on the server at DATABASE_URL. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(parseEnvironment(environmentSchema, process.env).DATABASE_URL);
  url.pathname = databaseName;
  return url.toString();
}

/** Returns the URL of the database. */
export async function createDatabaseIfMissing(databaseName: string): Promise<string> {
  await runMaintenanceTask(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), async (database) => {
    const { rows } = await sql`SELECT FROM pg_database WHERE datname = ${databaseName}`.execute(
      database,
    );
    if (rows.length > 0) return;
    await sql`CREATE DATABASE ${sql.id(databaseName)}`.execute(database).catch((error: unknown) => {
      throw new Error(
        `Cannot create the database ${databaseName} (${String(error)}). The role in DATABASE_URL needs CREATEDB.`,
      );
    });
  });
  return getDatabaseUrl(databaseName);
}

type TemporaryDatabase = {
  databaseUrl: string;
  /** Ends every connection to the database from PostgreSQL's side. */
  dropConnections: () => Promise<void>;
  dropDatabase: () => Promise<void>;
};

/** Creates an empty database for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `golden_hour_test_${randomUUID().replaceAll('-', '')}`;
  return {
    databaseUrl: await createDatabaseIfMissing(databaseName),
    dropConnections: () =>
      runMaintenanceTask(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), (database) =>
        sql`
          SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
          WHERE datname = ${databaseName} AND usename = current_user
        `.execute(database),
      ),
    dropDatabase: () =>
      runMaintenanceTask(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), (database) =>
        sql`DROP DATABASE ${sql.id(databaseName)} WITH (FORCE)`.execute(database),
      ),
  };
}
