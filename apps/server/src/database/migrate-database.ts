import { Migrator, type Migration } from 'kysely';
import { runMaintenanceTask } from './database';
import { createInitialTables } from './migrations/001-initial-tables';
import { createTerrainTilesTable } from './migrations/002-terrain-tiles';

/** Applied in the order of their names. Never change one that has been deployed. */
const MIGRATIONS: Record<string, Migration> = {
  '001-initial-tables': { up: createInitialTables },
  '002-terrain-tiles': { up: createTerrainTilesTable },
};

/** Kysely holds an advisory lock while it migrates, so several instances can start together. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceTask(databaseUrl, async (database) => {
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error === undefined) return;
    const causeText = error instanceof Error ? error.message : 'unknown cause';
    throw new Error(`A database migration failed: ${causeText}`, { cause: error });
  });
}
