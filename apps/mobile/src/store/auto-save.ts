import type { Store } from 'tinybase';
import type { Unsubscribe } from '../services/app-lifecycle';
import type { RowChange, RowStorage } from '../services/row-storage';
import { JSON_CELL_ID } from './table';

export type AutoSave = {
  /** Saves the pending changes, and resolves to whether they reached storage. */
  flushChanges: () => Promise<boolean>;
  /** Returns the error message of the last save, or null when it succeeded. */
  getFailure: () => string | null;
  subscribe: (listener: () => void) => Unsubscribe;
};

/**
 * Writes the rows that each transaction changed. A failed write keeps its changes pending, so the
 * next write includes them.
 */
export function startAutoSave(store: Store, storage: RowStorage): AutoSave {
  const listeners = new Set<() => void>();
  let pendingChanges = new Map<string, RowChange>();
  let failure: string | null = null;
  let lastSave = Promise.resolve(true);

  async function savePendingChanges(): Promise<boolean> {
    if (pendingChanges.size === 0) return true;
    const changes = pendingChanges;
    pendingChanges = new Map();
    try {
      await storage.saveRows([...changes.values()]);
      failure = null;
    } catch (error) {
      pendingChanges = new Map([...changes, ...pendingChanges]);
      failure = String(error);
    }
    listeners.forEach((listener) => listener());
    return failure === null;
  }

  function flushChanges(): Promise<boolean> {
    lastSave = lastSave.then(savePendingChanges);
    return lastSave;
  }

  store.addCellListener(null, null, JSON_CELL_ID, (_store, tableId, rowId, _cellId, cell) => {
    const json = typeof cell === 'string' ? cell : null;
    pendingChanges.set(`${tableId}/${rowId}`, { tableId, rowId, json });
  });
  store.addDidFinishTransactionListener(() => void flushChanges());

  return {
    flushChanges,
    getFailure: () => failure,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
