import { createResponder, setUpMockServer } from '@golden-hour/dev-server/testing/mock-server';
import { setUpTestApps } from '@golden-hour/dev-server/testing/test-app';
import { PNG } from 'pngjs';
import { UpstreamError } from '../upstream/upstream-error';
import { createTerrainTilesProvider } from './terrain-tiles-provider';

const context = setUpTestApps();
const HORIZON_URL = '/api/horizon?lat=32.31&lon=-110.822';
const FORECAST_URL = '/api/forecast?lat=32.31&lon=-110.822';

function createUniformPng([red, green, blue], sizePx = 256) {
  const png = new PNG({ width: sizePx, height: sizePx });
  png.data.fill(Buffer.from([red, green, blue, 255]));
  return PNG.sync.write(png, { colorType: 2, filterType: 0 });
}

/** 256 × 131 + 64 + 128 / 256 − 32,768 = 832.5 m */
const PLATEAU_PNG = createUniformPng([131, 64, 128]);

async function createPlateauApp(options) {
  const instance = await context.createApp(options);
  instance.fetchTile.mockResolvedValue(PLATEAU_PNG);
  return instance;
}

it('returns the horizon of the decoded tiles', async () => {
  const { app } = await createPlateauApp();

  expect((await app.inject(HORIZON_URL)).json()).toEqual({
    elevationM: 832.5,
    points: Array.from({ length: 360 }, (_, azimuthDeg) => ({ azimuthDeg, altitudeDeg: -0.04 })),
    attribution: 'Sample terrain',
  });
});

it.each([
  'lat=84.1&lon=0',
  'lat=&lon=0',
  'lat=0&lon=0&elevationM=-501',
  'lat=0&lon=0&installId=install-1',
])('rejects the query %s', async (query) => {
  const { app } = await createPlateauApp();

  expect((await app.inject(`/api/horizon?${query}`)).statusCode).toBe(400);
});

describe('the tile cache', () => {
  it('serves a nearby position on another instance', async () => {
    await (await createPlateauApp()).app.inject(HORIZON_URL);
    const { app, fetchTile } = await createPlateauApp();

    await app.inject('/api/horizon?lat=32.3101&lon=-110.8221');

    expect(fetchTile).not.toHaveBeenCalled();
  });

  it('fetches each tile once for concurrent requests', async () => {
    const { app, fetchTile } = await createPlateauApp();

    await Promise.all([app.inject(HORIZON_URL), app.inject(HORIZON_URL)]);

    expect(fetchTile).toHaveBeenCalledTimes(18);
  });

  it('works while the database fails', async () => {
    const { app } = await createPlateauApp({ database: context.createFailingDatabase() });

    expect((await app.inject(HORIZON_URL)).statusCode).toBe(200);
  });
});

describe.each([
  ['is missing', () => Promise.reject(new UpstreamError('Terrain Tiles returned status 404'))],
  ['is truncated', async () => PLATEAU_PNG.subarray(0, 100)],
  ['has another size', async () => createUniformPng([131, 64, 128], 16)],
])('when one tile %s', (_case, fetchFaultyTile) => {
  it('answers 503', async () => {
    const { app, fetchTile } = await createPlateauApp();
    fetchTile.mockImplementationOnce(fetchFaultyTile);

    expect((await app.inject(HORIZON_URL)).statusCode).toBe(503);
  });

  it('recovers on the next request', async () => {
    const { app, fetchTile } = await createPlateauApp();
    fetchTile.mockImplementationOnce(fetchFaultyTile);
    await app.inject(HORIZON_URL);

    expect((await app.inject(HORIZON_URL)).statusCode).toBe(200);
  });
});

describe('limits', () => {
  it.each([
    [429, HORIZON_URL],
    [200, FORECAST_URL],
  ])('at the horizon rate limit, answers %d to %s', async (expectedStatus, url) => {
    const { app } = await createPlateauApp({ HORIZON_RATE_LIMIT_PER_MINUTE: 1 });
    await app.inject(HORIZON_URL);

    expect((await app.inject(url)).statusCode).toBe(expectedStatus);
  });

  it('refuses the 17th concurrent horizon without waiting', async () => {
    const { app, fetchTile } = await createPlateauApp();
    let resolveTiles;
    fetchTile.mockReturnValue(new Promise((resolve) => (resolveTiles = resolve)));
    const requests = Array.from({ length: 17 }, async () => app.inject(HORIZON_URL));

    const firstResponse = await Promise.race(requests);
    resolveTiles(PLATEAU_PNG);
    await Promise.all(requests);

    expect(firstResponse.json()).toEqual({ statusCode: 503, message: 'The horizon queue is full' });
  });
});

describe('the Terrain Tiles provider', () => {
  const mock = setUpMockServer();
  const fetchTile = (tileId) =>
    createTerrainTilesProvider({
      baseUrl: `${mock.baseUrl}/terrarium`,
      userAgent: 'test',
    }).fetchTile(tileId);

  it('requests a tile below the base URL', async () => {
    mock.handleRequest = createResponder(200);

    await fetchTile('13/1573/3317');

    expect(mock.requests[0].url).toBe('/terrarium/13/1573/3317.png');
  });

  it('keeps the tile, which is a location, out of its error', async () => {
    mock.handleRequest = createResponder(404);

    await expect(fetchTile('13/1573/3317')).rejects.toThrow(/^Terrain Tiles returned status 404$/);
  });
});
