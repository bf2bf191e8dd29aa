import { encodeTile } from '@golden-hour/dev-server/fakes/sample-terrain';
import {
  createResponder,
  FAULTS,
  setUpMockServer,
} from '@golden-hour/dev-server/testing/mock-server';
import { setUpTestApps } from '@golden-hour/dev-server/testing/test-app';
import { createApiClient } from '@golden-hour/mobile/src/adapters/api-client';
import { createHttpForecastSource } from '@golden-hour/mobile/src/adapters/http-forecast-source';
import { createHttpServices } from '@golden-hour/mobile/src/adapters/http-services';
import { UpstreamError } from '@golden-hour/server/src/upstream/upstream-error';

const GREENWICH = { lat: 51.477_928, lon: 0.000_000_1 };

describe('against the real server', () => {
  const context = setUpTestApps();

  async function connectToServer(variables) {
    const instance = await context.createApp(variables);
    const baseUrl = await instance.app.listen({ host: '127.0.0.1', port: 0 });
    return { ...instance, ...createHttpServices(baseUrl) };
  }

  it('fetches a forecast with its expiry', async () => {
    const { forecastSource } = await connectToServer();

    expect(await forecastSource.fetchForecast(GREENWICH, null)).toMatchObject({
      status: 'ok',
      data: { forecast: { attribution: 'Sample weather' }, expiresAtMs: expect.any(Number) },
    });
  });

  it('receives no body for an unchanged forecast', async () => {
    const { forecastSource } = await connectToServer();

    const result = await forecastSource.fetchForecast(GREENWICH, 'Fri, 01 Jan 2100 00:00:00 GMT');

    expect(result).toMatchObject({
      status: 'ok',
      data: { forecast: null, lastModified: expect.stringMatching(/GMT$/) },
    });
  });

  it('reports a failing provider as busy', async () => {
    const { forecastSource, fetchForecast } = await connectToServer();
    fetchForecast.mockRejectedValue(new UpstreamError('Provider failed'));

    expect(await forecastSource.fetchForecast(GREENWICH, null)).toEqual({ status: 'busy' });
  });

  it('reports the rate limit as busy', async () => {
    const { forecastSource } = await connectToServer({ RATE_LIMIT_PER_MINUTE: 1 });
    await forecastSource.fetchForecast(GREENWICH, null);

    expect(await forecastSource.fetchForecast(GREENWICH, null)).toEqual({ status: 'busy' });
  });

  it('searches for text that needs escaping', async () => {
    const { geocoder } = await connectToServer();

    const { data } = await geocoder.searchLocations('Tromsø, Troms');

    expect(data.results).toEqual([
      { name: 'Tromsø', region: 'Troms, Norway', lat: 69.6496, lon: 18.956 },
    ]);
  });

  it('fetches a terrain horizon', async () => {
    const { terrainSource } = await connectToServer();

    expect(await terrainSource.fetchHorizon({ lat: 0, lon: 0 }, 46)).toMatchObject({
      status: 'ok',
      data: { elevationM: 800, attribution: 'Sample terrain' },
    });
  });

  it('sends the elevation of land below sea level', async () => {
    const { terrainSource, fetchTile } = await connectToServer();
    fetchTile.mockResolvedValue(encodeTile(new Float32Array(256 * 256).fill(-700)));

    const { data } = await terrainSource.fetchHorizon({ lat: 31.5, lon: 35.4 }, -430);

    expect(data.elevationM).toBe(-430);
  });

  it('reports missing terrain as busy', async () => {
    const { terrainSource, fetchTile } = await connectToServer();
    fetchTile.mockRejectedValue(new UpstreamError('Provider failed'));

    expect(await terrainSource.fetchHorizon(GREENWICH, null)).toEqual({ status: 'busy' });
  });

  it('fetches treatments', async () => {
    await context.database
      .insertInto('treatments')
      .values({ name: 'short', allocation: 1 })
      .execute();
    const { treatmentSource } = await connectToServer();

    expect((await treatmentSource.fetchTreatments('install-1')).data.name).toBe('short');
  });

  it('sends events', async () => {
    const { eventSink } = await connectToServer();
    const events = [
      { id: 'event-001', name: 'trial_started', occurredAt: '2027-04-09T17:51:00.000Z' },
    ];

    const result = await eventSink.sendEvents({ installId: 'install-1', events });

    expect(result).toEqual({ status: 'ok', data: { storedCount: 1 } });
  });
});

describe('against a faulty server', () => {
  const mock = setUpMockServer();
  const fetchForecast = (timeoutMs) =>
    createHttpForecastSource(createApiClient(`${mock.baseUrl}/`, timeoutMs)).fetchForecast(
      GREENWICH,
      null,
    );

  it('sends only the coordinates, with 4 decimals', async () => {
    await fetchForecast();

    expect(mock.requests[0].url).toBe('/api/forecast?lat=51.4779&lon=0.0000');
  });

  it.each([
    ['status 500', createResponder(500), 'failed'],
    ["a captive portal's page", createResponder(200, '<html>Sign in</html>'), 'failed'],
    ['an invalid forecast', createResponder(200, { hours: [{ cloudLow: 140 }] }), 'failed'],
    ['a truncated body', FAULTS.truncatedBody, 'unreachable'],
  ])('reports %s', async (_case, handleRequest, status) => {
    mock.handleRequest = handleRequest;

    expect(await fetchForecast()).toEqual({ status });
  });

  it.each(['noResponse', 'stalledBody'])('times out on %s', async (faultName) => {
    mock.handleRequest = FAULTS[faultName];

    expect(await fetchForecast(50)).toEqual({ status: 'unreachable' });
  });
});

describe('privacy', () => {
  const mock = setUpMockServer();
  const SENSITIVE_VALUES_PATTERN = /51\.47|Greenwich|install-1|session-1/g;

  /** Calls every adapter, against a server that sets a cookie. */
  async function sendAllRequests() {
    mock.handleRequest = createResponder(500, '', { 'set-cookie': 'id=session-1' });
    const { eventSink, forecastSource, geocoder, terrainSource, treatmentSource } =
      createHttpServices(mock.baseUrl);
    await treatmentSource.fetchTreatments('install-1');
    await forecastSource.fetchForecast(GREENWICH, null);
    await terrainSource.fetchHorizon(GREENWICH, null);
    await geocoder.searchLocations('Greenwich');
    await eventSink.sendEvents({ installId: 'install-1', events: [] });
  }

  afterEach(() => jest.restoreAllMocks());

  it('never sends a location together with an id', async () => {
    await sendAllRequests();

    const sentValues = mock.requests.map((request) =>
      JSON.stringify(request).match(SENSITIVE_VALUES_PATTERN),
    );
    expect(sentValues).toEqual([['install-1'], ['51.47'], ['51.47'], ['Greenwich'], ['install-1']]);
  });

  // Node's fetch has no cookie store, so only the option shows what a phone will do.
  it('tells fetch to omit cookies', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await sendAllRequests();

    expect(fetchSpy.mock.calls.map(([, init]) => init.credentials)).toEqual(Array(5).fill('omit'));
  });
});
