import {
  advanceTime,
  pressButton,
  renderApp,
  selectOption,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { MINUTE_MS } from '@golden-hour/domain/time';
import { screen } from '@testing-library/react-native';
import { refreshForecast } from '../../../tasks/refresh-forecast';

// In the sample weather, this evening has broken cloud at the cape and is overcast at the beach.
const CAPE = { name: 'Cape', lat: 38.7804, lon: -9.4989, timeZone: 'Europe/Lisbon' };
const BEACH = { ...CAPE, name: 'Beach', lat: 38.73, lon: -9.47 };

function renderRanking(spots, { arrange, ...options } = {}) {
  return renderApp({
    url: '/forecast?section=spots',
    ...options,
    arrange(context) {
      spots.forEach((spot) => addSpot(context.store, spot));
      return arrange?.(context);
    },
  });
}

it('opens with the best window', async () => {
  await renderRanking([BEACH, CAPE]);

  expect(
    screen.getByLabelText(
      /^Best chance · Go · score 100, Cape, Fri 9 Apr, 19:33 – 20:25, High cloud \d+% should/,
    ),
  ).toBeOnTheScreen();
});

it.each([
  ['spot', () => screen.getByLabelText('Change place, Cape')],
  ['minute', () => screen.getByText('19:33')],
])('opens Today at the %s of a window', async (_case, getElement) => {
  await renderRanking([BEACH, CAPE]);

  await pressButton(/^Best chance/);

  expect(getElement()).toBeOnTheScreen();
});

it('opens a Milky Way window on its night', async () => {
  await renderRanking([BEACH, CAPE]);
  await selectOption('Milky Way');

  await pressButton(/^Cape, Go, score 100, Sun night to Mon 12 Apr/);

  expect(screen.getByText('11 – 12 Apr')).toBeOnTheScreen();
});

it('drops a window when it ends', async () => {
  await renderRanking([CAPE], { now: '2027-04-09T19:24:00Z' });

  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByText('Fri 9 Apr, 19:33 – 20:25')).toBeNull();
});

it('says when a ridge hides the sun', async () => {
  await renderRanking([{ ...CAPE, horizonPoints: createRidge(12, [45, 135, 225, 315]) }]);

  expect(screen.getByLabelText(/^Best chance.*The ridge keeps the sun off/)).toBeOnTheScreen();
});

it('ranks only the ten nearest spots', async () => {
  await renderRanking(
    Array.from({ length: 12 }, (_, index) => ({ ...CAPE, lat: 39 + index / 10 })),
  );

  expect(screen.getAllByLabelText(/^Cape by day/)).toHaveLength(10);
});

it('recommends nothing in a week of rain', async () => {
  await renderRanking([CAPE], { weather: 'rain' });

  expect(screen.getByText('Nothing worth the trip yet')).toBeOnTheScreen();
});

it('says when the Milky Way is out of season', async () => {
  await renderRanking([CAPE], { now: '2027-12-01T12:00:00Z' });

  await selectOption('Milky Way');

  expect(screen.getByText('No Milky Way in the coming nights')).toBeOnTheScreen();
});

it('leads to the map when no spot is saved', async () => {
  const { getPathname } = await renderRanking([]);

  await pressButton('Add a spot');

  expect(getPathname()).toBe('/spots');
});

describe('offline', () => {
  async function cacheCapeForecast({ store, services }) {
    services.clock.setTime('2027-04-09T12:00:00Z');
    await refreshForecast(store, services, CAPE);
    services.clock.setTime('2027-04-09T17:00:00Z');
    jest
      .spyOn(services.forecastSource, 'fetchForecast')
      .mockResolvedValue({ status: 'unreachable' });
  }

  it.each([
    'Fri 9 Apr, 19:33 – 20:25',
    'No connection. This forecast is 5 h old.',
    'This leaves out 1 spot without a forecast.',
  ])('shows "%s" with one of two forecasts cached', async (text) => {
    await renderRanking([BEACH, CAPE], { arrange: cacheCapeForecast });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('asks for a connection when no forecast is cached', async () => {
    await renderRanking([CAPE], { offline: 'true' });

    expect(screen.getByText('Forecast needs a connection')).toBeOnTheScreen();
  });
});
