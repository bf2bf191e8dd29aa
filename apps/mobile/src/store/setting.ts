import type { Store } from 'tinybase';
import { z } from 'zod';
import { defineTable } from './table';

export const SETTINGS_TABLE_ID = 'settings';

/** A single stored value. Each has its own row, so that an invalid one resets no other. */
export type Setting<Value> = {
  id: string;
  getValue: (store: Store) => Value;
  setValue: (store: Store, value: Value) => void;
};

export function defineSetting<Value>(
  id: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  const table = defineTable(SETTINGS_TABLE_ID, z.object({ id: z.string(), value: schema }));
  return {
    id,
    getValue(store) {
      const row = table.getRow(store, id);
      return row ? row.value : defaultValue;
    },
    setValue: (store, value) => table.setRow(store, { id, value }),
  };
}
