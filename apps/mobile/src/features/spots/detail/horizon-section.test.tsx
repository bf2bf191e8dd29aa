import {
  pressButton,
  renderApp,
  runAction,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { PAYWALL_TEXT, renderAppAfterTrial } from '@golden-hour/dev-mobile/testing/trial';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { saveHorizonProfile } from '../../../store/horizon-profiles';
import { horizonProfilesTable } from '../../../store/schema';

const CAPE = { name: 'Cape', lat: 38.7804, lon: -9.4989, timeZone: 'Europe/Lisbon' };
/** The upper limb of the sun is this high when golden hour starts, at 19:33. */
const GOLDEN_HOUR_RIDGE_DEG = 6.4;
const WESTERN_SCAN = createRidge(GOLDEN_HOUR_RIDGE_DEG, [240, 270, 300]);

async function renderSpot({ terrainDeg, horizonPoints, render = renderApp, ...options } = {}) {
  const context = await render({ url: '/spots', ...options });
  await runAction(() => {
    const { id: spotId } = addSpot(context.store, { ...CAPE, horizonPoints });
    context.spotId = spotId;
    if (terrainDeg) {
      const points = createRidge(terrainDeg, [...Array(360).keys()]);
      const attribution = 'From USGS and others\n© Kartverket';
      saveHorizonProfile(context.store, { spotId, source: 'terrain', points, attribution });
    }
    router.push({ pathname: '/spot', params: { spotId } });
  });
  return context;
}

describe('Get terrain horizon', () => {
  it('shows the profile with its credit', async () => {
    await renderSpot();

    await pressButton('Get terrain horizon');

    expect(screen.getByLabelText('Terrain horizon, Sample terrain')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await renderSpot({ offline: 'true' });

    await pressButton('Get terrain horizon');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  });

  it('saves a location as a spot first', async () => {
    const { store } = await renderApp({ url: '/horizon-scan' });
    await pressButton('Get terrain horizon');
    await typeText('Name', 'Cape');

    await pressButton('Save spot');

    expect(horizonProfilesTable.getContent(store).rows).toMatchObject([{ source: 'terrain' }]);
  });
});

describe('with a terrain profile', () => {
  it.each([
    ['the terrain', { terrainDeg: GOLDEN_HOUR_RIDGE_DEG }],
    ['a scan that is lower than the terrain', { terrainDeg: 20, horizonPoints: WESTERN_SCAN }],
  ])('ends direct sun at %s', async (_case, options) => {
    await renderSpot(options);

    expect(screen.getByText(/^Direct sun \S+ – 19:33$/)).toBeOnTheScreen();
  });

  it('shows the full credits on request', async () => {
    await renderSpot({ terrainDeg: 15 });

    await pressButton('Credits');

    expect(screen.getByText('© Kartverket')).toBeOnTheScreen();
  });
});

it('opens Horizon Scan for the spot', async () => {
  await renderSpot();

  await pressButton('Scan the horizon');

  expect(screen.getByLabelText('Change place, Cape')).toBeOnTheScreen();
});

describe('a damaged profile', () => {
  beforeEach(async () => {
    const { store, spotId } = await renderSpot();
    await runAction(() => store.setCell('horizonProfiles', `${spotId}:terrain`, 'json', '{'));
  });

  it('is reported', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^1 damaged horizon/);
  });

  it('is no longer reported after its deletion', async () => {
    await pressButton('Delete the damaged data');
    await pressButton('Delete');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('after the trial', () => {
  it('shows the Paywall for a new terrain horizon', async () => {
    await renderSpot({ render: renderAppAfterTrial });

    await pressButton('Get terrain horizon');

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['Remove the terrain horizon', 'measured'],
    ['Remove your scan', 'terrain'],
  ])('"%s" leaves only the %s profile', async (label, source) => {
    const { store } = await renderSpot({
      render: renderAppAfterTrial,
      terrainDeg: 15,
      horizonPoints: WESTERN_SCAN,
    });
    await pressButton(label);

    await pressButton('Remove');

    expect(horizonProfilesTable.getContent(store).rows).toMatchObject([{ source }]);
  });
});
