import {
  createResponder,
  FAULTS,
  setUpMockServer,
} from '@golden-hour/dev-server/testing/mock-server';
import { createMetNorwayProvider } from './met-norway-provider';

const mock = setUpMockServer();
const BERGEN = { lat: 60.393_456, lon: 5.32 };
const LAST_MODIFIED = 'Fri, 09 Apr 2027 10:44:31 GMT';
const HEADERS = { 'last-modified': LAST_MODIFIED, expires: 'Fri, 09 Apr 2027 11:16:00 GMT' };

function createStep(clockTime, details, periods = {}) {
  const baseDetails = {
    cloud_area_fraction: 40,
    cloud_area_fraction_low: 5.1,
    cloud_area_fraction_medium: 20,
    cloud_area_fraction_high: 30,
    relative_humidity: 71.3,
    air_temperature: 14.2,
    wind_speed: 4.5,
  };
  return {
    time: `2027-04-09T${clockTime}:00Z`,
    data: { instant: { details: { ...baseDetails, ...details } }, ...periods },
  };
}

const createPeriod = (precipMm) => ({ details: { precipitation_amount: precipMm } });
const createBody = (timeseries) => ({ properties: { timeseries } });

const BODY = createBody([
  createStep('11:00', { fog_area_fraction: 0 }, { next_1_hours: createPeriod(0.4) }),
  createStep('12:00', { fog_area_fraction: 10 }, { next_6_hours: createPeriod(3) }),
  createStep('18:00', { cloud_area_fraction: 100 }),
]);

const createProvider = (options) =>
  createMetNorwayProvider({
    baseUrl: mock.baseUrl,
    userAgent: 'Test/1.0 operator@example.com',
    requestsPerSecond: 20,
    timeoutMs: 60_000,
    ...options,
  });

describe('with a valid response', () => {
  beforeEach(() => {
    mock.handleRequest = createResponder(200, BODY, HEADERS);
  });

  it('requests at most 4 decimals', async () => {
    await createProvider().fetchForecast(BERGEN);

    expect(mock.requests[0].url).toBe(
      '/weatherapi/locationforecast/2.0/complete?lat=60.3935&lon=5.3200',
    );
  });

  it.each([
    ['user-agent', 'Test/1.0 operator@example.com'],
    ['if-modified-since', LAST_MODIFIED],
    ['accept-encoding', expect.stringContaining('gzip')],
  ])('sends %s', async (name, expected) => {
    await createProvider().fetchForecast(BERGEN, LAST_MODIFIED);

    expect(mock.requests[0].headers[name]).toEqual(expected);
  });

  it('converts an hourly step', async () => {
    const { forecast } = await createProvider().fetchForecast(BERGEN);

    expect(forecast.hours[0]).toEqual({
      time: '2027-04-09T11:00:00Z',
      cloudTotal: 40,
      cloudLow: 5.1,
      cloudMid: 20,
      cloudHigh: 30,
      fog: 0,
      humidity: 71.3,
      tempC: 14.2,
      precipMm: 0.4,
      windSpeedMps: 4.5,
      isInterpolated: false,
    });
  });

  it.each([
    ['cloudTotal', [40, 50, 60, 70, 80, 90]],
    ['precipMm', [0.5, 0.5, 0.5, 0.5, 0.5, 0.5]],
    ['fog', [10, null, null, null, null, null]],
    ['isInterpolated', [true, true, true, true, true, true]],
  ])('expands %s of a 6-hour step', async (field, expected) => {
    const { forecast } = await createProvider().fetchForecast(BERGEN);

    expect(forecast.hours.slice(1).map((hour) => hour[field])).toEqual(expected);
  });

  it('reads the cache headers', async () => {
    expect(await createProvider().fetchForecast(BERGEN)).toMatchObject({
      forecast: { updatedAt: '2027-04-09T10:44:31.000Z' },
      lastModified: LAST_MODIFIED,
      expiresAtMs: Date.parse('2027-04-09T11:16:00Z'),
    });
  });

  it('refuses a request above its rate', async () => {
    const provider = createProvider({ requestsPerSecond: 0.001 });
    await provider.fetchForecast(BERGEN);

    await expect(provider.fetchForecast(BERGEN)).rejects.toThrow('queue for MET Norway is full');
  });
});

it('uses the body of a 203 as deprecated', async () => {
  mock.handleRequest = createResponder(203, BODY, HEADERS);

  expect(await createProvider().fetchForecast(BERGEN)).toMatchObject({
    status: 'modified',
    isDeprecated: true,
  });
});

it('returns the new expiry of a 304', async () => {
  mock.handleRequest = createResponder(304, '', HEADERS);

  expect(await createProvider().fetchForecast(BERGEN, LAST_MODIFIED)).toEqual({
    status: 'notModified',
    expiresAtMs: Date.parse('2027-04-09T11:16:00Z'),
  });
});

it.each([
  ['status 403', createResponder(403), 'MET Norway returned status 403'],
  ['status 429', createResponder(429), 'MET Norway returned status 429'],
  ['status 500', createResponder(500), 'MET Norway returned status 500'],
  ['an empty body', createResponder(200), 'MET Norway returned an invalid body'],
  [
    'an empty time series',
    createResponder(200, createBody([])),
    'MET Norway returned an invalid body',
  ],
  ['a truncated body', FAULTS.truncatedBody, 'The connection to MET Norway failed'],
])('rejects for %s', async (_case, handleRequest, message) => {
  mock.handleRequest = handleRequest;

  await expect(createProvider().fetchForecast(BERGEN)).rejects.toMatchObject({
    name: 'UpstreamError',
    message,
  });
});

it.each(['noResponse', 'stalledBody'])('times out on %s', async (faultName) => {
  mock.handleRequest = FAULTS[faultName];

  await expect(createProvider({ timeoutMs: 50 }).fetchForecast(BERGEN)).rejects.toThrow(
    'within 50 ms',
  );
});

it.each([
  [429, 1],
  [500, 2],
])('after status %d, sends %d of two requests', async (statusCode, expectedCount) => {
  mock.handleRequest = createResponder(statusCode);
  const provider = createProvider();

  await Promise.allSettled([provider.fetchForecast(BERGEN)]);
  await Promise.allSettled([provider.fetchForecast(BERGEN)]);

  expect(mock.requests).toHaveLength(expectedCount);
});
