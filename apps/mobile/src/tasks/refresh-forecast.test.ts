import { createTaskContext } from '@golden-hour/dev-mobile/testing/network-task-context';
import { addSpot } from '@golden-hour/dev-mobile/testing/spots';
import { readCachedForecast } from '../store/forecasts';
import { forecastsTable } from '../store/schema';
import { deleteSpot } from '../store/spots';
import { refreshForecast, refreshForecasts } from './refresh-forecast';

const LOCATION = { lat: 51.505, lon: -0.125 };

let store, services, reopenStore, fetchForecast;

beforeEach(async () => {
  ({ store, services, reopenStore } = await createTaskContext());
  fetchForecast = jest.spyOn(services.forecastSource, 'fetchForecast');
});

function refreshForecastAt(clockTime, location = LOCATION) {
  services.clock.setTime(`2027-04-09T${clockTime}:00Z`);
  return refreshForecast(store, services, location);
}

const createNotModifiedResult = (expiresAt) => ({
  status: 'ok',
  data: { forecast: null, lastModified: null, expiresAtMs: Date.parse(expiresAt) },
});

describe('with a forecast from 10:00', () => {
  beforeEach(async () => {
    await refreshForecastAt('10:00');
    fetchForecast.mockClear();
  });

  it.each([
    ['10:59', 0],
    ['11:01', 1],
    ['09:00', 1],
  ])('at %s, sends %d requests', async (clockTime, expectedCount) => {
    await refreshForecastAt(clockTime);

    expect(fetchForecast).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    ['GPS jitter', { lat: 51.5046, lon: -0.1254 }, 0],
    ['a move of 2 km', { lat: 51.523, lon: -0.125 }, 1],
  ])('after %s to %j, sends %d requests', async (_case, location, expectedCount) => {
    await refreshForecastAt('10:05', location);

    expect(fetchForecast).toHaveBeenCalledTimes(expectedCount);
  });

  it('uses it after a restart', async () => {
    store = await reopenStore();

    await refreshForecastAt('10:30');

    expect(fetchForecast).not.toHaveBeenCalled();
  });

  it('revalidates with its Last-Modified', async () => {
    await refreshForecastAt('11:01');

    expect(fetchForecast).toHaveBeenCalledWith(LOCATION, 'Fri, 09 Apr 2027 10:00:00 GMT');
  });

  it.each([
    ['a 304', createNotModifiedResult('2027-04-09T12:00:00Z')],
    ['a failure', { status: 'unreachable' }],
  ])('keeps it after %s', async (_case, result) => {
    fetchForecast.mockResolvedValue(result);

    await refreshForecastAt('11:01');

    expect(readCachedForecast(store, LOCATION).forecast.updatedAt).toBe('2027-04-09T10:00:00.000Z');
  });

  it.each([
    ['honours a later Expires', '2027-04-09T14:00:00Z', '13:59', 1],
    ['keeps it for an hour despite an earlier Expires', '2027-04-09T11:10:00Z', '12:00', 1],
    ['limits a distant Expires to 6 hours', '2028-01-01T00:00:00Z', '17:02', 2],
  ])('%s', async (_case, expiresAt, clockTime, expectedCount) => {
    fetchForecast.mockResolvedValue(createNotModifiedResult(expiresAt));
    await refreshForecastAt('11:01');

    await refreshForecastAt(clockTime);

    expect(fetchForecast).toHaveBeenCalledTimes(expectedCount);
  });

  it('evicts it for 16 newer forecasts', async () => {
    await Promise.all(
      Array.from({ length: 16 }, (_, lat) => refreshForecastAt('10:30', { lat, lon: 0 })),
    );

    expect(readCachedForecast(store, LOCATION)).toBeNull();
  });
});

it('keeps at most 16 forecasts', async () => {
  await Promise.all(
    Array.from({ length: 20 }, (_, lat) => refreshForecastAt('10:00', { lat, lon: 0 })),
  );

  expect(forecastsTable.getContent(store).rows).toHaveLength(16);
});

describe('backoff', () => {
  it.each([
    ['busy', '10:59', 'busy'],
    ['busy', '11:01', 'fresh'],
    ['unreachable', '10:01', 'fresh'],
    ['failed', '10:01', 'fresh'],
  ])('after "%s" at 10:00, a refresh at %s is "%s"', async (status, clockTime, expected) => {
    fetchForecast.mockResolvedValueOnce({ status });
    await refreshForecastAt('10:00');

    expect(await refreshForecastAt(clockTime)).toBe(expected);
  });

  it('survives a restart', async () => {
    fetchForecast.mockResolvedValueOnce({ status: 'busy' });
    await refreshForecastAt('10:00');

    store = await reopenStore();

    expect(await refreshForecastAt('10:30')).toBe('busy');
  });
});

describe('for a spot', () => {
  it('passes only the coordinates to the source', async () => {
    await refreshForecastAt('10:00', { ...LOCATION, name: 'Home', spot: addSpot(store) });

    expect(fetchForecast).toHaveBeenCalledWith(LOCATION, null);
  });

  it('deletes the forecast with the spot', async () => {
    const spot = addSpot(store);
    await refreshForecastAt('10:00', { ...spot, spot });

    deleteSpot(store, spot);

    expect(readCachedForecast(store, spot)).toBeNull();
  });

  it('drops a forecast that arrives after the spot was deleted', async () => {
    const spot = addSpot(store);
    const pendingRefresh = refreshForecastAt('10:00', { ...spot, spot });

    deleteSpot(store, spot);
    await pendingRefresh;

    expect(readCachedForecast(store, spot)).toBeNull();
  });
});

describe('refreshForecasts', () => {
  const createLocations = (lat, length) => Array.from({ length }, (_, lon) => ({ lat, lon }));

  it('sends one request for spots that share a forecast', async () => {
    await refreshForecasts(store, services, [LOCATION, { ...LOCATION, lat: 51.506 }]);

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['busy', 1],
    ['unreachable', 1],
    ['failed', 10],
  ])('after the status %s, has sent %d of 10 requests', async (status, expectedCount) => {
    fetchForecast.mockResolvedValueOnce({ status });

    await refreshForecasts(store, services, createLocations(40, 10));

    expect(fetchForecast).toHaveBeenCalledTimes(expectedCount);
  });

  it('evicts none of its own locations from a full cache', async () => {
    await refreshForecastAt('10:00');
    services.clock.setTime('2027-04-09T10:30:00Z');
    await refreshForecasts(store, services, createLocations(30, 15));

    await refreshForecasts(store, services, [LOCATION, ...createLocations(40, 9)]);

    expect(readCachedForecast(store, LOCATION)).not.toBeNull();
  });
});
