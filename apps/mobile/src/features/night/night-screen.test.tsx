import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  runAction,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { fireEvent, screen } from '@testing-library/react-native';

const CABO_DA_ROCA = { lat: 38.7804, lon: -9.4989, timeZone: 'Europe/Lisbon' };
const LONDON = '51.5,-0.12';
const FULL_MOON = '2027-04-20T18:00:00Z';

const renderNight = (options) => renderApp({ url: '/night', ...options });

function renderBehindRidge(altitudeDeg) {
  const horizonPoints = createRidge(altitudeDeg, [0, 45, 90, 135, 180, 225, 270, 315]);
  return renderNight({
    arrange: ({ store }) => addSelectedSpot(store, { ...CABO_DA_ROCA, horizonPoints }),
  });
}

describe('moon', () => {
  it.each(['Waxing crescent', /^Sets 23:25 · 30\d° NW$/])('shows %s', async (text) => {
    await renderNight();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['right', LONDON],
    ['left', '-33.9,18.4'],
  ])('lights a waxing moon on the %s at %s', async (side, location) => {
    await renderNight({ location });

    expect(screen.getByLabelText(`The moon, lit on the ${side}`)).toBeOnTheScreen();
  });

  it('shows the flat moonset beside the one behind a ridge', async () => {
    await renderBehindRidge(15);

    expect(screen.getByText('Behind the ridge · 23:25 on a flat horizon')).toBeOnTheScreen();
  });

  it('says when the moon does not set', async () => {
    await renderNight({ location: '78.22,15.63' });

    expect(screen.getByText('Up all night')).toBeOnTheScreen();
  });

  it('gives the next new moon in local time', async () => {
    await renderNight();

    expect(screen.getByLabelText(/^Next new moon, Thu 6 May, 11:5[89]/)).toBeOnTheScreen();
  });
});

describe('Milky Way', () => {
  it.each([/^03:11 – 05:3[67]$/, /up to 22° high$/])('shows %s', async (text) => {
    await renderNight();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['2027-04-10T04:00:00Z', /^37 min left/],
    ['2027-04-10T05:00:00Z', /^Over for tonight/],
  ])('shows what remains of the window at %s', async (now, text) => {
    await renderNight({ now });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows the forecast cloud during the window', async () => {
    await renderNight();

    expect(screen.getByText(/^Cloud \d+%$/)).toBeOnTheScreen();
  });

  it('omits the cloud without a forecast', async () => {
    await renderNight({ offline: 'true' });

    expect(screen.queryByText(/^Cloud/)).toBeNull();
  });

  it.each([
    [15, /^Clears the ridge at 03:5\d$/],
    [30, 'The core stays behind the ridge here'],
  ])('accounts for a ridge of %d°', async (altitudeDeg, text) => {
    await renderBehindRidge(altitudeDeg);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    [/moon is up and too bright/, { now: FULL_MOON }],
    [/only high enough in daylight/, { now: '2027-11-20T18:00:00Z' }],
    [/none in 60 days/, { now: '2027-11-20T18:00:00Z' }],
    [/never high enough in a dark sky here/, { location: LONDON }],
  ])('explains a night without a window: %s', async (text, options) => {
    await renderNight(options);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens the next qualifying night', async () => {
    await renderNight({ now: FULL_MOON });

    await pressButton(/^Next window/);

    expect(screen.getByText(/^Face south-east/)).toBeOnTheScreen();
  });

  it('offers a low core in southern England', async () => {
    await renderNight({ location: LONDON });

    expect(screen.getByLabelText(/^Core low in the sky, 9 – 10 Apr/)).toBeOnTheScreen();
  });
});

describe('choosing a night', () => {
  it('stays on the night in progress after midnight', async () => {
    await renderNight({ now: '2027-04-10T01:00:00Z' });

    expect(screen.getByLabelText('Choose night, 9 – 10 Apr')).toBeOnTheScreen();
  });

  it('steps to the coming evening after midnight', async () => {
    await renderNight({ now: '2027-04-10T01:00:00Z' });

    await pressButton('Next night');

    expect(screen.getByLabelText('Choose night, 10 – 11 Apr')).toBeOnTheScreen();
  });

  it('opens a night from another month of the calendar', async () => {
    await renderNight();

    await pressButton('Next month');
    await pressButton(/^Mon 31 May, moon \d+% lit, Milky Way 4 h/);

    expect(screen.getByLabelText('Choose night, 31 May – 1 Jun')).toBeOnTheScreen();
  });

  it('shares its date with Today', async () => {
    await renderNight();

    await pressButton('Next night');
    await openTab('Today');

    expect(screen.getByLabelText('Choose day, Sat 10 Apr')).toBeOnTheScreen();
  });
});

describe('eclipses', () => {
  async function renderEclipses(options) {
    await renderNight(options);
    await advanceTime(100);
  }

  it('gives the local time of greatest eclipse with the position of the moon', async () => {
    await renderEclipses();

    expect(screen.getByLabelText(/^Greatest, 04:13, Moon 4\d° high · 26\d° W$/)).toBeOnTheScreen();
  });

  it('follows a penumbral eclipse with the next partial one', async () => {
    await renderEclipses({ now: '2027-01-07T18:00:00Z' });

    expect(screen.getAllByText(/^Next \w+ eclipse$/).map(({ props }) => props.children)).toEqual([
      'Next penumbral eclipse',
      'Next partial eclipse',
    ]);
  });

  it('marks a contact below the horizon', async () => {
    await renderEclipses({ now: '2029-06-01T18:00:00Z', location: LONDON });

    expect(screen.getByLabelText(/^Totality ends, 05:13, Below the horizon/)).toBeOnTheScreen();
  });
});

describe('night vision', () => {
  it('turns other screens red too', async () => {
    await renderNight();

    await runAction(() => fireEvent(screen.getByLabelText('Night vision'), 'valueChange', true));
    await openTab('Today');

    expect(screen.getByText('42 min')).toHaveStyle({ color: '#FF5242' });
  });
});
