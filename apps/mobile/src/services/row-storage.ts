export type StoredRow = { tableId: string; rowId: string; json: string };

/** A null `json` deletes the row. */
export type RowChange = { tableId: string; rowId: string; json: string | null };

export type RowStorage = {
  /** Rejects when the stored data cannot be read. */
  loadRows: () => Promise<StoredRow[]>;
  /** Applies all of `changes`, or rejects and applies none. */
  saveRows: (changes: RowChange[]) => Promise<void>;
  /** Keeps the stored data under another name, so that the next load finds no rows. */
  archiveRows: () => Promise<void>;
};
