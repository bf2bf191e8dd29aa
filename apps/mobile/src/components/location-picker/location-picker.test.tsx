import { tapMap } from '@golden-hour/dev-mobile/testing/map';
import { pressButton, renderApp, typeText } from '@golden-hour/dev-mobile/testing/render-app';
import { addSpot } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';

async function openPicker(options) {
  const app = await renderApp(options);
  await pressButton('Change place, My location');
  return app;
}

async function submitSearch(queryText) {
  await typeText('Search for a place', queryText);
  await pressButton('Search');
}

describe('search', () => {
  it('sends no request while the user types', async () => {
    const { services } = await openPicker();
    const searchLocations = jest.spyOn(services.geocoder, 'searchLocations');

    await typeText('Search for a place', 'Reine');

    expect(searchLocations).not.toHaveBeenCalled();
  });

  it('selects a result', async () => {
    await openPicker();
    await submitSearch('Reine');

    await pressButton(/^Reine,/);

    expect(screen.getByLabelText('Change place, Reine')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openPicker();

    await submitSearch('Xyzzy');

    expect(screen.getByText(/^No place found for “Xyzzy”/)).toBeOnTheScreen();
  });

  it('says that it needs a connection while offline', async () => {
    await openPicker({ offline: 'true' });

    await submitSearch('Reine');

    expect(screen.getByText(/^Place search needs a connection/)).toBeOnTheScreen();
  });

  it('offers pasted coordinates', async () => {
    await openPicker();

    await typeText('Search for a place', '51.5, -0.12');

    expect(screen.getByRole('button', { name: 'Use 51.5000° N, 0.1200° W' })).toBeOnTheScreen();
  });
});

it('selects a saved spot', async () => {
  await openPicker({ arrange: ({ store }) => addSpot(store) });

  await pressButton(/^Westminster/);

  expect(screen.getByLabelText('Change place, Westminster')).toBeOnTheScreen();
});

it('completes onboarding on the map when location access is denied', async () => {
  await renderApp({ isOnboarded: false, denied: 'location' });
  await pressButton('Use my location');
  await pressButton('Choose on the map');
  await tapMap(128, 0);

  await pressButton('Use this point');

  expect(screen.getByLabelText('Change place, 30.00° N, 90.00° E')).toBeOnTheScreen();
});

describe('typed coordinates', () => {
  it('shows how the text was read', async () => {
    await openPicker();

    await typeText('Coordinates', '51°30′N 0°7.2′W');

    expect(screen.getByText('Read as 51.5000° N, 0.1200° W')).toBeOnTheScreen();
  });

  it('shows the light times at the coordinates', async () => {
    await openPicker({ now: '2027-06-21T12:00:00Z' });
    await typeText('Coordinates', '51.5, -0.12');

    await pressButton('Use these coordinates');

    expect(screen.getByRole('button', { name: /^Sunset, 21:21/ })).toBeOnTheScreen();
  });

  it('rejects a latitude out of range at the field', async () => {
    await openPicker();
    await typeText('Coordinates', '95, 10');

    await pressButton('Use these coordinates');

    expect(screen.getByRole('alert')).toHaveTextContent(/latitude/i);
  });
});
