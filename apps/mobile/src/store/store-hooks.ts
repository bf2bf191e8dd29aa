import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import type { Store } from 'tinybase';
import type { AutoSave } from './auto-save';
import type { OpenedStore } from './open-store';
import { SETTINGS_TABLE_ID, type Setting } from './setting';
import type { Table, TableContent } from './table';

export const StoreContext = createContext<OpenedStore | null>(null);

export function useOpenedStore(): OpenedStore {
  const openedStore = use(StoreContext);
  if (!openedStore) throw new Error('useOpenedStore requires a StoreContext provider');
  return openedStore;
}

export function useStore(): Store {
  return useOpenedStore().store;
}

export function useAutoSave(): AutoSave {
  return useOpenedStore().autoSave;
}

/** Renders again when a change of `tableId` makes `selectValue` return another object. */
function useTableSelector<Value>(tableId: string, selectValue: (store: Store) => Value): Value {
  const store = useStore();
  const subscribeToTable = useCallback(
    (listener: () => void) => {
      const listenerId = store.addTableListener(tableId, listener);
      return () => store.delListener(listenerId);
    },
    [store, tableId],
  );
  return useSyncExternalStore(subscribeToTable, () => selectValue(store));
}

export function useTable<Row>(table: Table<Row>): TableContent<Row> {
  return useTableSelector(table.id, table.getSnapshot);
}

export function useRow<Row>(table: Table<Row>, rowId: string | null): Row | null {
  return useTableSelector(table.id, (store) =>
    rowId === null ? null : table.getRow(store, rowId),
  );
}

type ItemsSelector<Item> = (store: Store) => Item[];

function memoizeItemsSelector<Item>(selectItems: ItemsSelector<Item>): ItemsSelector<Item> {
  let lastItems: Item[] = [];
  return (store) => {
    const items = selectItems(store);
    if (items.length !== lastItems.length || items.some((item, index) => item !== lastItems[index]))
      lastItems = items;
    return lastItems;
  };
}

/** Parses only the rows that `selectItems` reads. Returns the same array until an item changes. */
export function useTableItems<Item>(
  table: { id: string },
  selectItems: ItemsSelector<Item>,
): Item[] {
  const selectStableItems = useMemo(() => memoizeItemsSelector(selectItems), [selectItems]);
  return useTableSelector(table.id, selectStableItems);
}

export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const store = useStore();
  const setValue = useCallback((value: Value) => setting.setValue(store, value), [setting, store]);
  return [useTableSelector(SETTINGS_TABLE_ID, setting.getValue), setValue];
}
