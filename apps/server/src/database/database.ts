import { Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, type PoolConfig } from 'pg';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

/** A stalled database must not hold a request past the app's timeout. */
const REQUEST_TIMEOUTS: PoolConfig = {
  connectionTimeoutMillis: 2000,
  query_timeout: 2000,
  // Only in this mode does `pg` close a connection whose query timed out. Otherwise one that went
  // silent, as in a failover, would return to the pool and fail every later query.
  pipeline: true,
};
const MAINTENANCE_TIMEOUTS: PoolConfig = { connectionTimeoutMillis: 10_000 };

export function createDatabase(databaseUrl: string, timeouts = REQUEST_TIMEOUTS): Database {
  const pool = new Pool({ connectionString: databaseUrl, ...timeouts });
  // A dropped connection emits `error`, which would end the process without a listener. No handling
  // is needed: the pool replaces the connection, and a query in progress rejects.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

function createConnectionError(databaseUrl: string, error: unknown): Error {
  // Node reports one error for each address of the host.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const causeText = cause instanceof Error ? cause.message : String(cause);
  const { host } = new URL(databaseUrl);
  return new Error(
    `Cannot connect to PostgreSQL at ${host}: ${causeText}. ` +
      'Check that it is running, and set DATABASE_URL to postgres://user:password@host:port/database.',
  );
}

/** Runs `runTask` on a connection of its own, which has no query timeout. */
export async function runMaintenanceTask(
  databaseUrl: string,
  runTask: (database: Database) => Promise<unknown>,
): Promise<void> {
  const database = createDatabase(databaseUrl, MAINTENANCE_TIMEOUTS);
  try {
    await sql`SELECT 1`.execute(database).catch((error: unknown) => {
      throw createConnectionError(databaseUrl, error);
    });
    await runTask(database);
  } finally {
    await database.destroy();
  }
}
