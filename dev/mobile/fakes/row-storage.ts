import type { RowStorage, StoredRow } from '@golden-hour/mobile/src/services/row-storage';
import type { LaunchOptions } from '../launch-options';

type StorageState = LaunchOptions['storage'];

export type FakeRowStorage = RowStorage & {
  /** Keyed by "tableId/rowId". */
  rows: Map<string, StoredRow>;
  setState: (state: StorageState) => void;
};

export function createFakeRowStorage(initialState: StorageState = 'working'): FakeRowStorage {
  const rows = new Map<string, StoredRow>();
  let currentState = initialState;
  return {
    rows,
    setState(state) {
      currentState = state;
    },
    async loadRows() {
      if (currentState === 'unreadable') throw new Error('database disk image is malformed');
      return [...rows.values()];
    },
    async saveRows(changes) {
      if (currentState === 'full') throw new Error('database or disk is full');
      for (const { tableId, rowId, json } of changes) {
        if (json === null) rows.delete(`${tableId}/${rowId}`);
        else rows.set(`${tableId}/${rowId}`, { tableId, rowId, json });
      }
    },
    async archiveRows() {
      rows.clear();
      currentState = 'working';
    },
  };
}
