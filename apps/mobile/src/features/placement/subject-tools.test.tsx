import { getMapProps } from '@golden-hour/dev-mobile/testing/map';
import {
  advanceTime,
  pressButton,
  renderApp,
  runAction,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';
import { spotsTable, subjectSetting } from '../../store/schema';

const TERRAIN_AT_100_M = { status: 'ok', data: { elevationM: 100 } };

/** A 40 m lighthouse, 2 km west of the default location. */
async function typeLighthouse() {
  await typeText('Coordinates', '38.7804, -9.52192');
  await typeText('Height of the subject (m)', '40');
  await advanceTime(500);
  await advanceTime(0);
}

describe('subject on the map', () => {
  async function openSubjectSheet(options) {
    await renderApp({ url: '/tools/placement', ...options });
    await pressButton(/Pick a subject/);
    await typeLighthouse();
  }

  it('derives the point from terrain elevations', async () => {
    await openSubjectSheet();

    await pressButton('Find the dates');

    expect(screen.getByRole('button', { name: 'Your point, 270° W, 1.1° high' })).toBeOnTheScreen();
  });

  it('uses typed elevations offline', async () => {
    await openSubjectSheet({ offline: 'true' });
    await typeText('Ground elevation at the subject (m)', '100');
    await typeText('Ground elevation where you stand (m)', '0');

    await pressButton('Find the dates');

    expect(screen.getByRole('button', { name: 'Your point, 270° W, 3.9° high' })).toBeOnTheScreen();
  });

  it('asks before it discards a typed elevation of the observer', async () => {
    await renderApp({ url: '/tools/placement' });
    await pressButton(/Pick a subject/);
    await typeText('Ground elevation where you stand (m)', '12');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('refuses a subject that has no sky behind it', async () => {
    await openSubjectSheet();
    await typeText('Ground elevation at the subject (m)', '0');

    await pressButton('Find the dates');

    expect(screen.getByRole('alert')).toHaveTextContent(/no sky behind it/);
  });

  it('removes the refusal when the elevation is corrected', async () => {
    await openSubjectSheet();
    await typeText('Ground elevation at the subject (m)', '0');
    await pressButton('Find the dates');

    await typeText('Ground elevation at the subject (m)', '500');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Where to Stand', () => {
  async function showViewpoint() {
    const app = await renderApp({ url: '/tools/viewpoint' });
    await typeLighthouse();
    await typeText('Your distance (m)', '2000');
    await pressButton('Show where to stand');
    await pressButton('Next full moon');
    return app;
  }

  it.each([
    ['the position', /^Stand 2.0 km west of it, facing 11\d°/],
    ['the size of the disc', /^The moon looks 18 m wide, 4\d% of the subject’s height/],
    ['the assumed ground', 'Assumes that you stand at an elevation of 140 m'],
  ])('states %s for the next full moon', async (_case, expectedText) => {
    await showViewpoint();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the map at the selected location when the last subject is out of range', async () => {
    const subject = { lat: 67.93, lon: 13.09, heightM: 40, groundElevationM: 0 };

    await renderApp({
      url: '/tools/viewpoint',
      arrange: ({ store }) => subjectSetting.setValue(store, subject),
    });

    expect(getMapProps().center).toEqual({ lat: 38.7804, lon: -9.4989 });
  });

  it('moves the map from the subject to a newly selected location', async () => {
    const { store } = await renderApp({ url: '/tools/viewpoint' });
    await typeLighthouse();

    await runAction(() => addSelectedSpot(store));

    expect(getMapProps().center).toEqual({ lat: 51.5, lon: -0.12 });
  });

  it('ignores a terrain response for a previous distance', async () => {
    const { services } = await showViewpoint();
    const slowResponse = new Promise((resolve) => setTimeout(resolve, 5000, TERRAIN_AT_100_M));
    jest.spyOn(services.terrainSource, 'fetchHorizon').mockReturnValueOnce(slowResponse);
    await pressButton('Use the terrain there');
    await pressButton('Change');
    await typeText('Your distance (m)', '3000');
    await pressButton('Show where to stand');

    await advanceTime(5000);

    expect(screen.getByText(/^Stand 3.0 km/)).toBeOnTheScreen();
  });

  it('applies the terrain elevation of the position', async () => {
    const { services } = await showViewpoint();
    jest.spyOn(services.terrainSource, 'fetchHorizon').mockResolvedValue(TERRAIN_AT_100_M);

    await pressButton('Use the terrain there');

    expect(screen.getByText('Assumes that you stand at an elevation of 100 m')).toBeOnTheScreen();
  });

  it('saves the position as a spot that faces the subject', async () => {
    const { store } = await showViewpoint();
    await pressButton('Save this position as a spot');
    await typeText('Name', 'Moonrise');

    await pressButton('Save spot');

    expect(spotsTable.getContent(store).rows).toMatchObject([
      { facingAzimuthDeg: expect.closeTo(111, -1), elevationM: 140 },
    ]);
  });
});
