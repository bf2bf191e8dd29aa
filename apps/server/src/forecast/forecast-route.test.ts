import { setTimeout as sleep } from 'node:timers/promises';
import { createSampleForecast } from '@golden-hour/dev-server/fakes/sample-weather';
import { setUpTestApps } from '@golden-hour/dev-server/testing/test-app';
import { UpstreamError } from '../upstream/upstream-error';

const context = setUpTestApps();
const FORECAST_URL = '/api/forecast?lat=51.5074&lon=-0.1278';
const LAST_MODIFIED = 'Mon, 20 Jul 2020 11:00:00 GMT';

function createProviderForecast(fields) {
  return {
    status: 'modified',
    forecast: createSampleForecast({ lat: 51.51, lon: -0.13 }, Date.parse(LAST_MODIFIED)),
    lastModified: LAST_MODIFIED,
    expiresAtMs: Date.UTC(2100, 0, 1),
    isDeprecated: false,
    ...fields,
  };
}

/** Returns an instance that has served one forecast with these `fields`. */
async function createWarmApp(fields) {
  const instance = await context.createApp();
  instance.fetchForecast.mockResolvedValue(createProviderForecast(fields));
  await instance.app.inject(FORECAST_URL);
  return instance;
}

it.each([
  ['lat=&lon=1', 'lat'],
  ['lat=91&lon=1', 'lat'],
  ['lat=0x10&lon=1', 'lat'],
  ['lat=1', 'lon'],
  ['lat=1&lon=1&installId=install-1', 'installId'],
])('answers %s with a 400 that names %s', async (query, name) => {
  const { app } = await context.createApp();

  const response = await app.inject(`/api/forecast?${query}`);

  expect(response.json()).toEqual({ statusCode: 400, message: expect.stringContaining(name) });
});

describe('without a cached forecast', () => {
  it('asks the provider for the centre of the grid cell', async () => {
    const { fetchForecast } = await createWarmApp();

    expect(fetchForecast).toHaveBeenCalledWith({ lat: 51.51, lon: -0.13 }, undefined);
  });

  it('coalesces concurrent requests', async () => {
    const { app, fetchForecast } = await context.createApp();

    await Promise.all([1, 2, 3].map(() => app.inject(FORECAST_URL)));

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  it('answers 503 when the provider fails', async () => {
    const { app, fetchForecast } = await context.createApp();
    fetchForecast.mockRejectedValue(new UpstreamError('Provider failed'));

    expect((await app.inject(FORECAST_URL)).json()).toEqual({
      statusCode: 503,
      message: 'Provider failed',
    });
  });

  it('does not cache a failure', async () => {
    const { app, fetchForecast } = await context.createApp();
    fetchForecast.mockRejectedValueOnce(new UpstreamError('Provider failed'));
    await app.inject(FORECAST_URL);

    expect((await app.inject(FORECAST_URL)).statusCode).toBe(200);
  });

  it('serves a forecast while the database fails', async () => {
    const { app } = await context.createApp({ database: context.createFailingDatabase() });

    expect((await app.inject(FORECAST_URL)).json().hours).toHaveLength(240);
  });

  it('logs a deprecated provider version', async () => {
    const { getLog } = await createWarmApp({ isDeprecated: true });

    expect(getLog()).toContain('deprecated');
  });
});

describe('with a fresh forecast', () => {
  it('serves the whole grid cell from it', async () => {
    const { app, fetchForecast } = await createWarmApp();

    await app.inject('/api/forecast?lat=51.5120&lon=-0.1330');

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  it('shares it with another instance', async () => {
    await createWarmApp();

    const { fetchForecast } = await createWarmApp();

    expect(fetchForecast).not.toHaveBeenCalled();
  });

  it("passes on the provider's cache headers", async () => {
    const { app } = await createWarmApp();

    expect((await app.inject(FORECAST_URL)).headers).toMatchObject({
      expires: 'Fri, 01 Jan 2100 00:00:00 GMT',
      'last-modified': LAST_MODIFIED,
    });
  });

  it.each([
    [LAST_MODIFIED, 304],
    ['Mon, 20 Jul 2020 10:59:59 GMT', 200],
    ['not a date', 200],
  ])('answers If-Modified-Since "%s" with %d', async (value, expected) => {
    const { app } = await createWarmApp();

    const response = await app.inject({
      url: FORECAST_URL,
      headers: { 'if-modified-since': value },
    });

    expect(response.statusCode).toBe(expected);
  });

  it.each([
    ['gzip, deflate, br', 'gzip'],
    ['br;q=1.0, gzip;q=0.9', 'gzip'],
    ['gzip;q=0, identity', undefined],
    ['identity', undefined],
  ])('answers Accept-Encoding "%s" with the encoding %s', async (value, expected) => {
    const { app } = await createWarmApp();

    const response = await app.inject({ url: FORECAST_URL, headers: { 'accept-encoding': value } });

    expect(response.headers['content-encoding']).toBe(expected);
  });
});

it('serves an expired forecast from memory when every source fails', async () => {
  const { app, fetchForecast } = await context.createApp({
    database: context.createFailingDatabase(),
  });
  fetchForecast
    .mockResolvedValueOnce(createProviderForecast({ expiresAtMs: 0 }))
    .mockRejectedValue(new UpstreamError('Provider failed'));
  await app.inject(FORECAST_URL);
  // Outlasts the minimum lifetime in memory, 1 ms.
  await sleep(5);

  expect((await app.inject(FORECAST_URL)).statusCode).toBe(200);
});

describe('with an expired forecast', () => {
  beforeEach(() => createWarmApp({ expiresAtMs: Date.now() - 1000 }));

  it('revalidates it with the stored Last-Modified', async () => {
    const { fetchForecast } = await createWarmApp();

    expect(fetchForecast).toHaveBeenCalledWith(expect.anything(), LAST_MODIFIED);
  });

  it('stores the new expiry after a 304', async () => {
    await createWarmApp({ status: 'notModified' });

    const rows = await context.database.selectFrom('forecast_cache').select('expires_at').execute();
    expect(rows).toEqual([{ expires_at: new Date('2100-01-01') }]);
  });

  it('serves it with its true age when the provider fails', async () => {
    const { app, fetchForecast } = await context.createApp();
    fetchForecast.mockRejectedValue(new UpstreamError('Provider failed'));

    expect((await app.inject(FORECAST_URL)).json().updatedAt).toBe('2020-07-20T11:00:00.000Z');
  });

  it('does not retry a failing provider on every request', async () => {
    const { app, fetchForecast } = await context.createApp();
    fetchForecast.mockRejectedValue(new UpstreamError('Provider failed'));

    await app.inject(FORECAST_URL);
    await app.inject(FORECAST_URL);

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });
});
