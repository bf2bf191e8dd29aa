import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { RowStorage, StoredRow } from '../services/row-storage';

const DATABASE_NAME = 'store.db';
/** The default directory of expo-sqlite, inside the document directory. */
const DATABASE_DIRECTORY_NAME = 'SQLite';

const CREATE_SCHEMA_SQL = `
  CREATE TABLE IF NOT EXISTS store_rows (
    table_id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    json TEXT,
    PRIMARY KEY (table_id, row_id)
  );
  CREATE TRIGGER IF NOT EXISTS delete_null_row AFTER INSERT ON store_rows WHEN new.json IS NULL
  BEGIN
    DELETE FROM store_rows WHERE rowid = new.rowid;
  END;`;

const SELECT_ROWS_SQL = 'SELECT table_id AS tableId, row_id AS rowId, json FROM store_rows';

// One statement with one parameter is atomic, and crosses the native bridge once for any row count.
const SAVE_ROWS_SQL = `
  INSERT OR REPLACE INTO store_rows (table_id, row_id, json)
  SELECT value ->> 'tableId', value ->> 'rowId', value ->> 'json' FROM json_each(?)`;

export function createSqliteRowStorage(): RowStorage {
  let database: SQLiteDatabase | null = null;

  return {
    async loadRows() {
      database ??= await openDatabaseAsync(DATABASE_NAME);
      await database.execAsync(CREATE_SCHEMA_SQL);
      return database.getAllAsync<StoredRow>(SELECT_ROWS_SQL);
    },
    async saveRows(changes) {
      if (!database) throw new Error('saveRows was called before loadRows');
      await database.runAsync(SAVE_ROWS_SQL, JSON.stringify(changes));
    },
    async archiveRows() {
      await database?.closeAsync();
      database = null;
      const databaseFile = new File(Paths.document, DATABASE_DIRECTORY_NAME, DATABASE_NAME);
      databaseFile.rename(`unreadable-${Date.now()}.db`);
    },
  };
}
