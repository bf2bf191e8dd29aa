import { setUpTestApps } from '@golden-hour/dev-server/testing/test-app';
import { UpstreamError } from './upstream/upstream-error';

const context = setUpTestApps();
const FORECAST_URL = '/api/forecast?lat=51.5074&lon=-0.1278';

/** Below the keep-alive timeout of 72 s, so that a connection left open fails the test. */
const SHUTDOWN_TEST_TIMEOUT_MS = 30_000;

describe('limits', () => {
  it('answers 429 with the cause above the rate limit', async () => {
    const { app } = await context.createApp({ RATE_LIMIT_PER_MINUTE: 1 });
    await app.inject(FORECAST_URL);

    const response = await app.inject(FORECAST_URL);

    expect(response.json()).toEqual({
      statusCode: 429,
      message: expect.stringMatching(/^Rate limit exceeded/),
    });
  });

  it.each([
    ['true', 200],
    ['false', 429],
  ])(
    'with TRUST_PROXY=%s, answers %d to a second forwarded client',
    async (TRUST_PROXY, expected) => {
      const { app } = await context.createApp({ RATE_LIMIT_PER_MINUTE: 1, TRUST_PROXY });
      await app.inject({ url: FORECAST_URL, headers: { 'x-forwarded-for': '203.0.113.1' } });

      const response = await app.inject({
        url: FORECAST_URL,
        headers: { 'x-forwarded-for': '203.0.113.2' },
      });

      expect(response.statusCode).toBe(expected);
    },
  );

  it('answers 413 with the limit for a large body', async () => {
    const { app } = await context.createApp();

    const response = await app.inject({
      method: 'POST',
      url: '/api/events',
      body: { installId: 'x'.repeat(20_000) },
    });

    expect(response.json()).toEqual({ statusCode: 413, message: 'The body exceeds 16384 bytes' });
  });
});

describe('GET /health', () => {
  it('is exempt from the rate limit', async () => {
    const { app } = await context.createApp({ RATE_LIMIT_PER_MINUTE: 1 });
    await app.inject('/health');

    expect((await app.inject('/health')).statusCode).toBe(200);
  });

  it('answers 503 while the database fails', async () => {
    const { app } = await context.createApp({ database: context.createFailingDatabase() });

    expect((await app.inject('/health')).statusCode).toBe(503);
  });

  it('answers 200 after the database dropped every connection', async () => {
    const { app } = await context.createApp();
    await app.inject('/health');

    await context.dropConnections();

    expect((await app.inject('/health')).statusCode).toBe(200);
  });
});

describe('the log', () => {
  it.each([
    ['a failed forecast', FORECAST_URL],
    ['a failed search', '/api/geocode?q=Downing'],
    ['an invalid request', `${FORECAST_URL}&Downing=1`],
    ['an unknown route', '/api/Downing?lat=51.5074'],
    ['a malformed URL', '/api/%E0%A4%A?lat=51.5074'],
  ])('holds no location or client address after %s', async (_case, url) => {
    const { app, fetchForecast, searchLocations, getLog } = await context.createApp();
    fetchForecast.mockRejectedValue(new UpstreamError('Provider failed'));
    searchLocations.mockRejectedValue(
      Object.assign(new Error('Query failed'), { detail: 'Downing' }),
    );

    await app.inject({ url, remoteAddress: '203.0.113.7' });

    expect(getLog()).not.toMatch(/51\.5|Downing|203\.0\.113/);
  });

  it('names the route of a failed request', async () => {
    const { app, fetchForecast, getLog } = await context.createApp();
    fetchForecast.mockRejectedValue(new UpstreamError('Provider failed'));

    await app.inject(FORECAST_URL);

    expect(getLog()).toContain('"route":"/api/forecast"');
  });
});

it(
  'finishes an open request before it closes',
  async () => {
    const { app, searchLocations } = await context.createApp();
    const closeStarted = new Promise((resolve) => app.addHook('preClose', async () => resolve()));
    const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
    let closeFinished;
    searchLocations.mockImplementation(async () => {
      closeFinished = app.close();
      await closeStarted;
      return { results: [], attribution: '' };
    });

    const response = await fetch(`${baseUrl}/api/geocode?q=Oslo`);
    await closeFinished;

    expect(response.status).toBe(200);
  },
  SHUTDOWN_TEST_TIMEOUT_MS,
);

it('hides the message of an unexpected error', async () => {
  const { app } = await context.createApp({ database: context.createFailingDatabase() });

  const response = await app.inject('/api/treatments?installId=install-1');

  expect(response.json()).toEqual({ statusCode: 500, message: 'Internal server error' });
});

it('derives the OpenAPI parameters from the schemas', async () => {
  const { app } = await context.createApp();

  const { paths } = (await app.inject('/openapi.json')).json();

  expect(paths['/api/forecast'].get.parameters).toMatchObject([
    { name: 'lat', required: true },
    { name: 'lon', required: true },
  ]);
});
