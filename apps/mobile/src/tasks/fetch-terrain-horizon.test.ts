import { createFakeTerrainSource } from '@golden-hour/dev-mobile/fakes/terrain-source';
import { createTaskContext } from '@golden-hour/dev-mobile/testing/network-task-context';
import { addSpot } from '@golden-hour/dev-mobile/testing/spots';
import { horizonProfilesTable, spotsTable } from '../store/schema';
import { deleteSpot, updateSpot } from '../store/spots';
import { fetchTerrainHorizon } from './fetch-terrain-horizon';

async function createContext(spotFields) {
  const { store, services, reopenStore } = await createTaskContext();
  const terrainSource = createFakeTerrainSource(services.connectivity);
  const spot = addSpot(store, spotFields);
  const fetchHorizon = () => fetchTerrainHorizon(store, { ...services, terrainSource }, spot);
  return { store, spot, fetchHorizon, reopenStore };
}

it('keeps the profile with its credit after a restart', async () => {
  const { spot, fetchHorizon, reopenStore } = await createContext();

  await fetchHorizon();

  expect(horizonProfilesTable.getContent(await reopenStore()).rows).toMatchObject([
    { spotId: spot.id, source: 'terrain', attribution: 'Sample terrain' },
  ]);
});

it.each([
  ['fills in a missing elevation', null, 140],
  ['keeps a typed elevation', 0, 0],
])('%s', async (_case, elevationM, expectedM) => {
  const { store, spot, fetchHorizon } = await createContext({ elevationM });

  await fetchHorizon();

  expect(spotsTable.getRow(store, spot.id).elevationM).toBe(expectedM);
});

it.each([
  ['moved', (store, spot) => updateSpot(store, spot, { lon: 8 }, 0)],
  ['deleted', deleteSpot],
])('saves no profile for a spot that was %s meanwhile', async (_case, changeSpot) => {
  const { store, spot, fetchHorizon } = await createContext();

  const request = fetchHorizon();
  changeSpot(store, spot);
  await request;

  expect(horizonProfilesTable.getContent(store).rows).toEqual([]);
});

it.each([
  ['deletes the elevation from the terrain', null, null],
  ['keeps a typed elevation', 12, 12],
])('%s when the spot moves', async (_case, elevationM, expectedM) => {
  const { store, spot, fetchHorizon } = await createContext({ elevationM });
  await fetchHorizon();

  const movedSpot = updateSpot(store, spotsTable.getRow(store, spot.id), { lon: 8 }, 0);

  expect(movedSpot.elevationM).toBe(expectedM);
});

it('keeps a name that was changed meanwhile', async () => {
  const { store, spot, fetchHorizon } = await createContext();

  const request = fetchHorizon();
  updateSpot(store, spot, { name: 'Big Ben' }, 0);
  await request;

  expect(spotsTable.getRow(store, spot.id)).toMatchObject({ name: 'Big Ben', elevationM: 140 });
});

it('reports a spot beyond the terrain data', async () => {
  const { fetchHorizon } = await createContext({ lat: -89 });

  expect(await fetchHorizon()).toBe('outOfRange');
});
