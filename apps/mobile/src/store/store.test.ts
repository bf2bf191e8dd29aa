import { createFakeRowStorage } from '@golden-hour/dev-mobile/fakes/row-storage';
import { addSelectedSpot, addSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { openStore } from './open-store';
import {
  horizonProfilesTable,
  lastLocationSetting,
  spotsTable,
  themeSetting,
  unitsSetting,
} from './schema';
import { deleteSpot, updateSpot } from './spots';

const DAMAGED_SPOT = { tableId: 'spots', rowId: 'damaged', json: '{"id":"damaged","lat":' };

async function createStorage(rows = []) {
  const storage = createFakeRowStorage();
  await storage.saveRows(rows);
  jest.spyOn(storage, 'saveRows');
  return storage;
}

async function openTestStore(rows) {
  const storage = await createStorage(rows);
  return { storage, ...(await openStore(storage)) };
}

/** Returns the store that the next launch would load. */
async function reopenStore({ autoSave, storage }) {
  await autoSave.flushChanges();
  return (await openTestStore([...storage.rows.values()])).store;
}

const listSpotNames = (store) => spotsTable.getContent(store).rows.map(({ name }) => name);

describe('loading', () => {
  it('restores a saved spot', async () => {
    const openedStore = await openTestStore();
    const spot = addSpot(openedStore.store);

    const store = await reopenStore(openedStore);

    expect(spotsTable.getRow(store, spot.id)).toEqual(spot);
  });

  it('reports an invalid row beside the valid ones', async () => {
    const { store } = await openTestStore([DAMAGED_SPOT]);
    addSpot(store);

    expect(spotsTable.getContent(store)).toMatchObject({
      rows: [{ name: 'Westminster' }],
      invalidRowIds: ['damaged'],
    });
  });

  it('keeps an invalid row in storage after other edits', async () => {
    const { store, storage, autoSave } = await openTestStore([DAMAGED_SPOT]);
    addSpot(store);

    await autoSave.flushChanges();

    expect(storage.rows.get('spots/damaged')).toEqual(DAMAGED_SPOT);
  });

  it('resets no other setting for an invalid one', async () => {
    const { store } = await openTestStore([
      { tableId: 'settings', rowId: 'theme', json: '{"id":"theme","value":"sepia"}' },
      { tableId: 'settings', rowId: 'units', json: '{"id":"units","value":"imperial"}' },
    ]);

    expect([themeSetting.getValue(store), unitsSetting.getValue(store)]).toEqual([
      'system',
      'imperial',
    ]);
  });

  it('saves nothing after a failed load', async () => {
    const storage = await createStorage([DAMAGED_SPOT]);
    storage.setState('unreadable');

    await openStore(storage);

    expect(storage.saveRows).not.toHaveBeenCalled();
  });

  it('loads again after a failed load', async () => {
    const storage = createFakeRowStorage('unreadable');
    await openStore(storage);
    storage.setState('working');

    expect(await openStore(storage)).toMatchObject({ status: 'ready' });
  });

  it('refuses a store from a newer version', async () => {
    const storage = await createStorage([
      { tableId: 'settings', rowId: 'schemaVersion', json: '{"id":"schemaVersion","value":2}' },
    ]);

    expect(await openStore(storage)).toEqual({ status: 'newerVersion' });
  });

  it('keeps a write that a background task requests during the load', async () => {
    const storage = await createStorage();
    const loading = openStore(storage);

    await openStore(storage).then(({ store }) => addSpot(store));

    expect(listSpotNames((await loading).store)).toEqual(['Westminster']);
  });
});

describe('saving', () => {
  it('writes one row for one edit', async () => {
    const { store, storage, autoSave } = await openTestStore();
    const [spot] = [addSpot(store), addSpot(store)];
    await autoSave.flushChanges();

    updateSpot(store, spot, { name: 'Big Ben' }, 0);
    await autoSave.flushChanges();

    expect(storage.saveRows).toHaveBeenLastCalledWith([
      expect.objectContaining({ rowId: spot.id }),
    ]);
  });

  it('writes a transaction in one call', async () => {
    const { store, storage, autoSave } = await openTestStore();
    await autoSave.flushChanges();

    store.transaction(() => [addSpot(store), addSpot(store)]);
    await autoSave.flushChanges();

    expect(storage.saveRows.mock.lastCall[0]).toHaveLength(2);
  });

  it('includes the rows of a failed save in the next one', async () => {
    const openedStore = await openTestStore();
    openedStore.storage.setState('full');
    addSpot(openedStore.store, { name: 'First' });
    await openedStore.autoSave.flushChanges();
    openedStore.storage.setState('working');

    addSpot(openedStore.store, { name: 'Second' });

    expect(listSpotNames(await reopenStore(openedStore))).toEqual(['First', 'Second']);
  });

  it('refuses to write an invalid row', async () => {
    const { store } = await openTestStore();

    expect(() => addSpot(store, { lat: 91 })).toThrow(/lat/);
  });
});

describe('updateSpot', () => {
  it('moves the selection with a selected spot', async () => {
    const { store } = await openTestStore();

    updateSpot(store, addSelectedSpot(store), { lat: 48, lon: 11 }, 0);

    expect(lastLocationSetting.getValue(store)).toMatchObject({ kind: 'spot', lat: 48, lon: 11 });
  });
});

describe('deleteSpot', () => {
  it('deletes only the rows that the spot owns', async () => {
    const { store } = await openTestStore();
    const horizonPoints = createRidge(5, [30, 60, 90]);
    const [deletedSpot, keptSpot] = [
      addSpot(store, { horizonPoints }),
      addSpot(store, { horizonPoints }),
    ];

    deleteSpot(store, deletedSpot);

    expect(horizonProfilesTable.getContent(store).rows).toMatchObject([{ spotId: keptSpot.id }]);
  });

  it('keeps the position of a selected spot selected', async () => {
    const { store } = await openTestStore();

    deleteSpot(store, addSelectedSpot(store));

    expect(lastLocationSetting.getValue(store)).toMatchObject({
      kind: 'manual',
      lat: 51.5,
      lon: -0.12,
    });
  });
});
