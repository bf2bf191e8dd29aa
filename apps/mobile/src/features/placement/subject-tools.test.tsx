import {
  advanceTime,
  pressButton,
  renderApp,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { screen } from '@testing-library/react-native';
import { spotsTable } from '../../store/schema';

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

  it('refuses a subject that has no sky behind it', async () => {
    await openSubjectSheet();
    await typeText('Ground elevation at the subject (m)', '0');

    await pressButton('Find the dates');

    expect(screen.getByRole('alert')).toHaveTextContent(/no sky behind it/);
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
  ])('states %s for the next full moon', async (_fact, expectedText) => {
    await showViewpoint();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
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
