import { createStore, type Store } from 'tinybase';
import type { RowStorage, StoredRow } from '../services/row-storage';
import { startAutoSave, type AutoSave } from './auto-save';
import { SCHEMA_VERSION, schemaVersionSetting } from './schema';
import { JSON_CELL_ID } from './table';

export type OpenedStore = { status: 'ready'; store: Store; autoSave: AutoSave };
export type OpenStoreFailure = { status: 'unreadable'; cause: string } | { status: 'newerVersion' };
export type OpenStoreResult = OpenedStore | OpenStoreFailure;

function loadStore(rows: StoredRow[], storage: RowStorage): OpenStoreResult {
  const store = createStore();
  store.transaction(() => {
    for (const { tableId, rowId, json } of rows) store.setCell(tableId, rowId, JSON_CELL_ID, json);
  });
  if (schemaVersionSetting.getValue(store) > SCHEMA_VERSION) return { status: 'newerVersion' };

  const autoSave = startAutoSave(store, storage);
  schemaVersionSetting.setValue(store, SCHEMA_VERSION);
  return { status: 'ready', store, autoSave };
}

const results = new WeakMap<RowStorage, Promise<OpenStoreResult>>();

/**
 * Loads the store once per `storage`, so that screens and background tasks share it. No store
 * exists until the load has succeeded, so nothing can write during a load or over unread data.
 * A call after a failed load tries again.
 */
export function openStore(storage: RowStorage): Promise<OpenStoreResult> {
  const result =
    results.get(storage) ??
    storage.loadRows().then(
      (rows) => loadStore(rows, storage),
      (error: unknown): OpenStoreFailure => {
        results.delete(storage);
        return { status: 'unreadable', cause: String(error) };
      },
    );
  results.set(storage, result);
  return result;
}
