import { getMapProps, tapMap } from '@golden-hour/dev-mobile/testing/map';
import {
  dragScrubber,
  pressButton,
  renderApp,
  runAction,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot, addSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { getBearingDeg } from '@golden-hour/domain/geo';
import { screen } from '@testing-library/react-native';
import { saveHorizonProfile } from '../../store/horizon-profiles';
import { horizonProfilesTable, spotsTable, unitsSetting } from '../../store/schema';

const URSA = { name: 'Ursa', lat: 38.7905, lon: -9.4925, timeZone: 'Europe/Lisbon' };
const OFFLINE_TITLE = 'The map needs a connection';

const getSpots = (store) => spotsTable.getContent(store).rows;
const getRows = () => screen.queryAllByRole('button', { name: /(Golden|Blue) hour \d/ });

function getLineBearingDeg(label) {
  const { points } = getMapProps().lines.find((line) => line.label === label);
  return Math.round(getBearingDeg(points[0], points.at(-1)));
}

async function openSpot(fields) {
  const app = await renderApp({
    url: '/spots',
    arrange: ({ store }) => addSelectedSpot(store, fields),
  });
  await pressButton('Open spot');
  return app;
}

async function editField(label, text) {
  await pressButton('Edit spot');
  await typeText(label, text);
  await pressButton('Save spot');
}

describe('map', () => {
  it.each([
    ['Sunrise', 80],
    ['Moonset', 302],
    ['Sun', 268],
  ])('draws the %s line towards %d°', async (label, expectedDeg) => {
    await renderApp({ url: '/spots' });

    expect(getLineBearingDeg(label)).toBe(expectedDeg);
  });

  it('lets no scroll view take a tap in the editor to close the keyboard', async () => {
    await renderApp({ url: '/spots' });

    await pressButton('Save as a spot');

    const scrollViews = screen.root.findAllByType('RCTScrollView');
    expect(scrollViews.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
      'handled',
      'handled',
    ]);
  });

  it('turns the sun line with the slider', async () => {
    await renderApp({ url: '/spots' });

    await dragScrubber('Time of day', 0);

    expect(getLineBearingDeg('Sun (down)')).toBe(328);
  });

  it('keeps the chosen time on another date', async () => {
    await renderApp({ url: '/spots' });
    await pressButton(/^Sunrise, 07:11/);

    await pressButton('Next day');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^07:11/ });
  });

  it.each([
    ['a point', [0, 150], '38.77° N, 9.50° W'],
    ['a marker', [75, -150], 'Ursa'],
  ])('selects %s on a tap', async (_target, [x, y], expectedName) => {
    await renderApp({ url: '/spots', arrange: ({ store }) => addSpot(store, URSA) });

    await tapMap(x, y);

    expect(screen.getByLabelText(`Change place, ${expectedName}`)).toBeOnTheScreen();
  });

  it('says that it needs a connection while offline', async () => {
    await renderApp({ url: '/spots', offline: 'true' });

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  it('loads again on request after a failure', async () => {
    await renderApp({ url: '/spots' });
    await runAction(getMapProps().onLoadFailure);

    await pressButton('Try again');

    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  });
});

describe('list', () => {
  it('names the zone of a row that differs from the zone in the header', async () => {
    function addSpots({ store }) {
      addSelectedSpot(store);
      addSpot(store, { timeZone: 'Europe/Lisbon' });
    }

    await renderApp({ url: '/spots?view=list', arrange: addSpots });

    expect(screen.getByText(/Lisbon time/)).toBeOnTheScreen();
  });

  function renderList(units = 'metric') {
    function arrangeStore({ store }) {
      unitsSetting.setValue(store, units);
      addSpot(store, URSA);
      addSpot(store, { name: 'Big Ben' });
    }
    return renderApp({ url: '/spots?view=list', arrange: arrangeStore });
  }

  it.each([
    ['metric', 'Ursa, 1.3 km, Golden hour 19:33 – 20:25'],
    ['imperial', 'Ursa, 0.8 mi, Golden hour 19:33 – 20:25'],
  ])('describes a spot in %s units', async (units, name) => {
    await renderList(units);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it.each([
    ['By name', /^Big Ben/],
    ['By distance', /^Ursa/],
  ])('sorts %s', async (chipName, expected) => {
    await renderList();

    await pressButton(chipName);

    expect(getRows()[0]).toHaveAccessibleName(expected);
  });

  it('hides spots that do not match the search', async () => {
    await renderList();

    await typeText('Search your spots', 'ben');

    expect(getRows()).toHaveLength(1);
  });

  it('deletes a damaged spot with the rows that it owns', async () => {
    function arrangeStore({ store }) {
      const spot = addSelectedSpot(store, { horizonPoints: createRidge(5, [30, 60, 90]) });
      store.setCell('spots', spot.id, 'json', '{');
    }
    const { store } = await renderApp({ url: '/spots?view=list', arrange: arrangeStore });

    await pressButton('Delete the damaged data');
    await pressButton('Delete');

    expect(['spots', 'horizonProfiles'].filter(store.hasTable)).toEqual([]);
  });

  it('renders only the first rows of 10,000', async () => {
    const arrangeStore = ({ store }) =>
      store.transaction(() => Array.from({ length: 10_000 }, () => addSpot(store)));

    await renderApp({ url: '/spots?view=list', arrange: arrangeStore });

    expect(getRows()).toHaveLength(10);
  });
});

describe('spot', () => {
  it('puts the evening light on the left of a spot that faces north', async () => {
    await openSpot({ ...URSA, facingAzimuthDeg: 0 });

    expect(
      screen.getByRole('heading', { name: 'Light to the side, on your left' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after %s in the confirmation, leaves %d spots', async (buttonName, expectedCount) => {
    const { store } = await openSpot();
    await pressButton('Delete spot');

    await pressButton(buttonName);

    expect(getSpots(store)).toHaveLength(expectedCount);
  });
});

describe('editor', () => {
  it.each([
    ['Name', ' Old pier ', { name: 'Old pier' }],
    ['Facing direction (°)', '271,5°', { facingAzimuthDeg: 271.5 }],
    ['Elevation (m)', '−12', { elevationM: -12 }],
    ['Time zone', 'Europe/Paris', { timeZone: 'Europe/Paris' }],
    ['Coordinates', '35.36, 138.73', { lat: 35.36, lon: 138.73, timeZone: 'Asia/Tokyo' }],
  ])('saves %s', async (label, text, expected) => {
    const { store } = await openSpot();

    await editField(label, text);

    expect(getSpots(store)).toMatchObject([expected]);
  });

  it.each([
    ['Name', '', 'Give this spot a name.'],
    ['Facing direction (°)', '400', 'Enter a number from 0 to 360.'],
    ['Time zone', 'Paris', 'Enter a time zone such as Europe/Lisbon or UTC+2.'],
  ])('rejects an invalid %s', async (label, text, message) => {
    await openSpot();

    await editField(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('does not round the fields that were not edited', async () => {
    const fields = { lat: 51.50000049, elevationM: 12.345, facingAzimuthDeg: 271.5 };
    const { store } = await openSpot(fields);

    await editField('Name', 'Renamed');

    expect(getSpots(store)).toMatchObject([fields]);
  });

  it('takes the facing direction from the compass', async () => {
    await openSpot(URSA);
    await pressButton('Add the direction you face');
    await pressButton('Use the compass');
    await screen.findByRole('button', { name: 'Use this direction' });

    await pressButton('Use this direction');

    expect(screen.getByText('Facing west')).toBeOnTheScreen();
  });

  it('deletes the terrain horizon of a moved spot', async () => {
    const { store } = await openSpot();
    const profile = { source: 'terrain', points: createRidge(5, [0, 90, 180]), attribution: '' };
    await runAction(() => saveHorizonProfile(store, { ...profile, spotId: getSpots(store)[0].id }));

    await editField('Coordinates', '51.6, -0.12');

    expect(horizonProfilesTable.getContent(store).rows).toEqual([]);
  });

  it('asks before discarding typed text', async () => {
    await renderApp({ url: '/spots' });
    await pressButton('Save as a spot');
    await typeText('Name', 'Lighthouse');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
