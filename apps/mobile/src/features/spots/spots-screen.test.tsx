import { getMapProps, tapMap } from '@golden-hour/dev-mobile/testing/map';
import {
  dragScrubber,
  pressButton,
  renderApp,
  runAction,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot, addSpot, createRidge, URSA } from '@golden-hour/dev-mobile/testing/spots';
import { getBearingDeg } from '@golden-hour/domain/geo';
import { screen } from '@testing-library/react-native';
import { unitsSetting } from '../../store/schema';

const OFFLINE_TITLE = 'The map needs a connection';

const getRows = () => screen.queryAllByRole('button', { name: /(Golden|Blue) hour \d/ });

function getLineBearingDeg(label) {
  const { points } = getMapProps().lines.find((line) => line.label === label);
  return Math.round(getBearingDeg(points[0], points.at(-1)));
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
