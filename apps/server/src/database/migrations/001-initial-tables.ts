import { sql, type Kysely } from 'kysely';

export async function createInitialTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE forecast_cache (
      cell_id text PRIMARY KEY,
      body_gzip bytea NOT NULL,
      last_modified text NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON forecast_cache (expires_at);

    CREATE TABLE geocode_cache (
      query_hash text PRIMARY KEY,
      response jsonb NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON geocode_cache (expires_at);

    CREATE TABLE treatments (
      name text PRIMARY KEY,
      allocation integer NOT NULL CHECK (allocation >= 0),
      verdict_weights jsonb NOT NULL DEFAULT '{}',
      paywall_copy jsonb NOT NULL DEFAULT '{}'
    );
    INSERT INTO treatments (name, allocation) VALUES ('default', 100);

    CREATE TABLE events (
      id text PRIMARY KEY,
      install_id text NOT NULL,
      name text NOT NULL,
      treatment_name text NOT NULL,
      occurred_at timestamptz NOT NULL,
      received_at timestamptz NOT NULL DEFAULT now()
    );
  `.execute(database);
}
