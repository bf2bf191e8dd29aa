import type { Store } from 'tinybase';
import type { z } from 'zod';

/** A record is stored as JSON in this one cell of its row. */
export const JSON_CELL_ID = 'json';

export type TableContent<Row> = {
  rows: Row[];
  /** Rows that fail validation. They stay in the store, and never affect the others. */
  invalidRowIds: string[];
};

export type Table<Row> = {
  id: string;
  /** Returns null for a missing or invalid row, and the same object until the row changes. */
  getRow: (store: Store, rowId: string) => Row | null;
  getContent: (store: Store) => TableContent<Row>;
  /** Like `getContent`, but returns the same object until a transaction changes the table. */
  getSnapshot: (store: Store) => TableContent<Row>;
  /** Throws when `row` fails validation, so that an unreadable row is never written. */
  setRow: (store: Store, row: Row) => void;
  /** Does the validation of `setRow` now, and returns the write for a later, short transaction. */
  prepareRow: (row: Row) => (store: Store) => void;
  deleteRow: (store: Store, rowId: string) => void;
  deleteRows: (store: Store, rowIds: readonly string[]) => void;
};

function parseJsonRow<Row>(json: string, schema: z.ZodType<Row>): Row | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // Reported through `invalidRowIds`.
    return null;
  }
}

export function defineTable<Row extends { id: string }>(
  tableId: string,
  schema: z.ZodType<Row>,
): Table<Row> {
  const parsedRows = new Map<string, { json: string; row: Row | null }>();
  const snapshots = new WeakMap<Store, TableContent<Row> | null>();

  function getRow(store: Store, rowId: string): Row | null {
    const json = store.getCell(tableId, rowId, JSON_CELL_ID);
    if (typeof json !== 'string') return null;
    const parsedRow = parsedRows.get(rowId);
    if (parsedRow?.json === json) return parsedRow.row;
    const row = parseJsonRow(json, schema);
    parsedRows.set(rowId, { json, row });
    return row;
  }

  function getContent(store: Store): TableContent<Row> {
    const content: TableContent<Row> = { rows: [], invalidRowIds: [] };
    for (const rowId of store.getRowIds(tableId)) {
      const row = getRow(store, rowId);
      if (row) content.rows.push(row);
      else content.invalidRowIds.push(rowId);
    }
    return content;
  }

  function deleteRow(store: Store, rowId: string): void {
    parsedRows.delete(rowId);
    store.delRow(tableId, rowId);
  }

  function prepareRow(uncheckedRow: Row): (store: Store) => void {
    const row = schema.parse(uncheckedRow);
    const json = JSON.stringify(row);
    return (store) => {
      if (parsedRows.get(row.id)?.json !== json) parsedRows.set(row.id, { json, row });
      store.setCell(tableId, row.id, JSON_CELL_ID, json);
    };
  }

  return {
    id: tableId,
    getRow,
    getContent,
    getSnapshot(store) {
      // A mutator listener runs before the ordinary listeners, which read the next snapshot.
      const isMutator = true;
      if (!snapshots.has(store))
        store.addTableListener(tableId, () => snapshots.set(store, null), isMutator);
      const snapshot = snapshots.get(store) ?? getContent(store);
      snapshots.set(store, snapshot);
      return snapshot;
    },
    setRow: (store, row) => prepareRow(row)(store),
    prepareRow,
    deleteRow,
    deleteRows(store, rowIds) {
      store.transaction(() => rowIds.forEach((rowId) => deleteRow(store, rowId)));
    },
  };
}
