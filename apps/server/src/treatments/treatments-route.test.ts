import { DEFAULT_TREATMENTS } from '@golden-hour/api-contract';
import { setUpTestApps } from '@golden-hour/dev-server/testing/test-app';
import { selectAllocatedRow } from './assign-treatments';

const context = setUpTestApps();

const insertRows = (rows) => context.database.insertInto('treatments').values(rows).execute();

async function fetchTreatments(installId = 'install-1') {
  const { app } = await context.createApp();
  return (await app.inject(`/api/treatments?installId=${installId}`)).json();
}

it('fills in what a row does not override', async () => {
  await insertRows({ name: 'windy', allocation: 1, verdict_weights: { portrait: { wind: 90 } } });

  expect((await fetchTreatments()).verdictWeights.portrait).toMatchObject({ wind: 90, rain: 75 });
});

it('returns the paywall copy of the row', async () => {
  await insertRows({ name: 'short', allocation: 1, paywall_copy: { headline: 'Keep the light' } });

  expect((await fetchTreatments()).paywallCopy.headline).toBe('Keep the light');
});

it('returns the documented weights when there is no row', async () => {
  expect((await fetchTreatments()).verdictWeights.portrait).toEqual({
    harshSun: 55,
    changingLight: 20,
    rain: 75,
    fog: 15,
    wind: 40,
    darkness: 75,
  });
});

it.each([
  ['has no allocation', { name: 'paused', allocation: 0 }],
  ['is invalid', { name: 'invalid', allocation: 1, verdict_weights: { city: { rain: -5 } } }],
])('returns the defaults when the only row %s', async (_case, row) => {
  await insertRows(row);

  expect(await fetchTreatments()).toEqual(DEFAULT_TREATMENTS);
});

it('assigns an installation the same row on every instance', async () => {
  await insertRows(
    Array.from({ length: 100 }, (_, index) => ({ name: `row-${index}`, allocation: 1 })),
  );

  expect((await fetchTreatments()).name).toBe((await fetchTreatments()).name);
});

it('divides installations by allocation', () => {
  const rows = [{ allocation: 80 }, { allocation: 20 }];
  const installIds = Array.from({ length: 2000 }, (_, index) => `install-${index}`);

  const firstRowIds = installIds.filter(
    (installId) => selectAllocatedRow(rows, installId) === rows[0],
  );

  expect(firstRowIds.length / 2000).toBeCloseTo(0.8, 1);
});

it('rejects a request that also carries a location', async () => {
  expect((await fetchTreatments('install-1&lat=51.5')).statusCode).toBe(400);
});
