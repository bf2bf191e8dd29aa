import { pressButton, renderApp } from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { spotsTable } from '@golden-hour/mobile/src/store/schema';
import { screen } from '@testing-library/react-native';

const MIDSUMMER = '2027-06-21T12:00:00Z';

describe('check 1: fresh install with location allowed', () => {
  it('shows the phases for the current coordinates', async () => {
    await renderApp({ isOnboarded: false });

    await pressButton('Use my location');

    expect(screen.getByRole('button', { name: 'Golden hour, 19:33 – 20:25' })).toBeOnTheScreen();
  });

  it('creates no spot', async () => {
    const { store } = await renderApp({ isOnboarded: false });

    await pressButton('Use my location');

    expect(spotsTable.getContent(store).rows).toEqual([]);
  });
});

describe('check 2: a spot at 51.5, -0.12 in summer', () => {
  it('shows the almanac sunset of 21:21', async () => {
    await renderApp({ now: MIDSUMMER, arrange: ({ store }) => addSelectedSpot(store) });

    expect(screen.getByRole('button', { name: /^Sunset, 21:21/ })).toBeOnTheScreen();
  });
});

describe('check 4: a 5° horizon at the sunrise azimuth', () => {
  it('shows a later sunrise beside the flat one', async () => {
    const horizonPoints = createRidge(5, [30, 60, 90]);

    await renderApp({
      now: MIDSUMMER,
      arrange: ({ store }) => addSelectedSpot(store, { horizonPoints }),
    });

    expect(
      screen.getByRole('button', { name: /^Sunrise, 05:27.*04:43 on a flat horizon/ }),
    ).toBeOnTheScreen();
  });
});
