import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSqliteRowStorage } from './sqlite-row-storage';

let mockDirectory;
let mockDatabase;

// The adapter's SQL runs on a real SQLite file.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const { Database } = jest.requireActual('node-sqlite3-wasm');
    mockDatabase = new Database(`${mockDirectory}/${name}`);
    return {
      execAsync: async (sql) => mockDatabase.exec(sql),
      getAllAsync: async (sql) => mockDatabase.all(sql),
      runAsync: async (sql, ...params) => mockDatabase.run(sql, params),
      closeAsync: async () => mockDatabase.close(),
    };
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: function (_root, _directoryName, fileName) {
    const { renameSync } = jest.requireActual('node:fs');
    this.rename = (newName) =>
      renameSync(`${mockDirectory}/${fileName}`, `${mockDirectory}/${newName}`);
  },
}));

beforeEach(() => {
  mockDirectory = mkdtempSync(path.join(tmpdir(), 'golden-hour-store-'));
});
afterEach(() => rmSync(mockDirectory, { recursive: true }));

const createRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => ({
    tableId: 'spots',
    rowId: `${index}`,
    json: '{}',
  }));

async function openStorage() {
  const storage = createSqliteRowStorage();
  await storage.loadRows();
  return storage;
}

function createCorruptStorage() {
  writeFileSync(path.join(mockDirectory, 'store.db'), 'not a database '.repeat(100));
  return createSqliteRowStorage();
}

it('returns user text unchanged', async () => {
  const storage = await openStorage();
  const row = {
    tableId: 'spots',
    rowId: '007',
    json: JSON.stringify({ name: `Å'); DROP TABLE "x" 🌅` }),
  };

  await storage.saveRows([row]);

  expect(await storage.loadRows()).toEqual([row]);
});

it('deletes a row whose json is null', async () => {
  const storage = await openStorage();
  await storage.saveRows(createRows(2));

  await storage.saveRows([{ tableId: 'spots', rowId: '1', json: null }]);

  expect(await storage.loadRows()).toEqual(createRows(1));
});

it('saves more values than a statement has variables', async () => {
  const storage = await openStorage();

  await storage.saveRows(createRows(20_000));

  expect(await storage.loadRows()).toHaveLength(20_000);
});

describe('a save that fills the disk', () => {
  async function openNearlyFullStorage() {
    const storage = await openStorage();
    mockDatabase.exec('PRAGMA max_page_count = 10');
    return storage;
  }

  it('rejects with the cause', async () => {
    const storage = await openNearlyFullStorage();

    await expect(storage.saveRows(createRows(5000))).rejects.toThrow('disk is full');
  });

  it('applies none of its changes', async () => {
    const storage = await openNearlyFullStorage();

    await Promise.allSettled([storage.saveRows(createRows(5000))]);

    expect(await storage.loadRows()).toEqual([]);
  });
});

it('rejects the load of a corrupt file', async () => {
  await expect(createCorruptStorage().loadRows()).rejects.toThrow('not a database');
});

it('keeps an archived file beside the new one', async () => {
  const storage = createCorruptStorage();

  await storage.archiveRows();
  await storage.loadRows();

  expect(readdirSync(mockDirectory)).toEqual([
    'store.db',
    expect.stringMatching(/^unreadable-\d+\.db$/),
  ]);
});
