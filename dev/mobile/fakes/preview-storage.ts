import type { RowStorage } from '@golden-hour/mobile/src/services/row-storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { FakeRowStorage } from './row-storage';

const STORAGE_KEY = 'golden-hour-rows';

const entriesSchema = z.array(
  z.tuple([z.string(), z.object({ tableId: z.string(), rowId: z.string(), json: z.string() })]),
);

/** Keeps the rows of `storage` across reloads of the preview. */
export function createPreviewStorage(storage: FakeRowStorage): RowStorage {
  return {
    ...storage,
    async loadRows() {
      const entriesJson = (await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]';
      for (const [key, row] of entriesSchema.parse(JSON.parse(entriesJson)))
        storage.rows.set(key, row);
      return storage.loadRows();
    },
    async saveRows(changes) {
      await storage.saveRows(changes);
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...storage.rows]));
    },
  };
}
