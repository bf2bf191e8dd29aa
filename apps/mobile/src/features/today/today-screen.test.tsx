import {
  advanceTime,
  dragScrubber,
  pressButton,
  renderApp,
  returnFromBackground,
  runAction,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { fireEvent, screen } from '@testing-library/react-native';

// The chart is 686 points wide in Jest's window.
const NOON_X = 343;
const REINE = '67.93,13.09';

const getTimeline = () => screen.getByRole('adjustable', { name: 'Time of day' });

describe('light window card', () => {
  it.each([
    [
      'before the window',
      '2027-04-09T17:51:00Z',
      /Golden hour in.*42 min.*19:33 – 20:25 · light from the west/,
    ],
    ['inside the window', '2027-04-09T19:00:00Z', /Golden hour now.*25 min left/],
    ['after the last window', '2027-04-09T22:00:00Z', /Blue hour in.*Sat 10 Apr/],
  ])('counts down %s', async (_case, now, name) => {
    await renderApp({ now });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('ticks with the clock', async () => {
    await renderApp();

    await advanceTime(60_000);

    expect(screen.getByText('41 min')).toBeOnTheScreen();
  });

  it('leads with the end of direct sun behind a high ridge', async () => {
    const horizonPoints = createRidge(15, [240, 290, 340]);

    await renderApp({
      now: '2027-06-21T12:00:00Z',
      arrange: ({ store }) => addSelectedSpot(store, { horizonPoints }),
    });

    expect(screen.getByRole('button', { name: /^Direct sun ends at, 19:2\d/ })).toBeOnTheScreen();
  });

  it('leads with the end of direct sun behind a ridge during polar day', async () => {
    const horizonPoints = createRidge(15, [270, 330, 30, 90]);
    const reine = { lat: 67.93, lon: 13.09, timeZone: 'Europe/Oslo', horizonPoints };

    await renderApp({
      now: '2027-06-21T12:00:00Z',
      arrange: ({ store }) => addSelectedSpot(store, reine),
    });

    expect(screen.getByRole('button', { name: /^Direct sun ends at, 20:2\d/ })).toBeOnTheScreen();
  });

  it('says when the sun never clears the ridge', async () => {
    const horizonPoints = createRidge(20, [100, 150, 210, 260]);

    await renderApp({
      now: '2027-12-21T12:00:00Z',
      arrange: ({ store }) => addSelectedSpot(store, { horizonPoints }),
    });

    expect(screen.getByText('The sun stays behind the ridge')).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  it('shows the sun at the dragged minute', async () => {
    await renderApp();

    await dragScrubber('Time of day', NOON_X);

    expect(getTimeline()).toHaveAccessibilityValue({
      text: /^12:00, Daylight, Sun 51\.\d° high · 138° SE/,
    });
  });

  it('shows the moon at the cursor', async () => {
    await renderApp();

    expect(screen.getByText('- - Moon 48° high · 262°')).toBeOnTheScreen();
  });

  it('renders neither the chart nor the list during a drag', async () => {
    await renderApp();
    const getProps = () =>
      ['06', 'Sunset', '42 min'].map((text) => screen.getByText(text, { hidden: true }).props);
    const propsBefore = getProps();

    await dragScrubber('Time of day', NOON_X);

    expect(getProps().filter((props) => !propsBefore.includes(props))).toEqual([]);
  });

  it('plays a haptic tick at a phase boundary', async () => {
    const { services } = await renderApp();

    await dragScrubber('Time of day', 0);

    expect(services.haptics.playedEffects).toContain('tick');
  });

  it('plays no haptic tick inside a phase', async () => {
    const { services } = await renderApp();

    await dragScrubber('Time of day', NOON_X);

    expect(services.haptics.playedEffects).toEqual([]);
  });

  it('steps ten minutes for a screen reader', async () => {
    await renderApp();

    await runAction(() =>
      fireEvent(getTimeline(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(getTimeline()).toHaveAccessibilityValue({ text: /^19:01/ });
  });

  it('returns the cursor to now', async () => {
    await renderApp();
    await dragScrubber('Time of day', NOON_X);

    await pressButton('Back to now');

    expect(getTimeline()).toHaveAccessibilityValue({ text: /^18:51/ });
  });
});

describe('date', () => {
  it('steps to the next day', async () => {
    await renderApp();

    await pressButton('Next day');

    expect(
      screen.getByRole('button', { name: /Evening golden hour.*Sat 10 Apr/ }),
    ).toBeOnTheScreen();
  });

  it('shows the date chosen in the picker', async () => {
    await renderApp();
    await pressButton('Choose day, Fri 9 Apr');
    await pressButton('Next year');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Choose day, 9 Apr 2028' })).toBeOnTheScreen();
  });

  it('returns to now from another date', async () => {
    await renderApp();
    await pressButton('Next day');

    await pressButton('Back to now');

    expect(screen.getByText('42 min')).toBeOnTheScreen();
  });

  it('rolls over at midnight', async () => {
    await renderApp({ now: '2027-04-09T22:59:00Z' });

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Choose day, Sat 10 Apr' })).toBeOnTheScreen();
  });

  it('rolls over on return from the background', async () => {
    const { services } = await renderApp();

    await returnFromBackground(services, () => services.clock.setTime('2027-04-11T08:00:00Z'));

    expect(screen.getByRole('button', { name: 'Choose day, Sun 11 Apr' })).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('shows the last location before a fix arrives', async () => {
    await renderApp({
      arrange: ({ services }) => services.geolocation.setResult(new Promise(() => {})),
    });

    expect(screen.getByRole('button', { name: 'Sunset, 20:09 · 281°' })).toBeOnTheScreen();
  });

  it('follows the position on return from the background', async () => {
    const { services } = await renderApp({ now: '2027-06-21T12:00:00Z' });

    await returnFromBackground(services, () =>
      services.geolocation.setResult({ status: 'found', location: { lat: 51.5, lon: -0.12 } }),
    );

    expect(screen.getByRole('button', { name: /^Sunset, 21:21/ })).toBeOnTheScreen();
  });

  it('follows a change of the device time zone', async () => {
    const { services } = await renderApp();

    await returnFromBackground(services, () => services.clock.setTimeZone('Europe/Madrid'));

    expect(screen.getByRole('button', { name: /^Sunset, 21:09/ })).toBeOnTheScreen();
  });

  it('labels a time zone that differs from the device', async () => {
    await renderApp({
      timeZone: 'America/New_York',
      arrange: ({ store }) => addSelectedSpot(store),
    });

    expect(screen.getByText('Times are in London time (UTC+1)')).toBeOnTheScreen();
  });
});

describe('list of times', () => {
  it('uses the 12-hour format of the device', async () => {
    await renderApp({ hourCycle: '12' });

    expect(screen.getByRole('button', { name: 'Golden hour, 7:33 – 8:25 PM' })).toBeOnTheScreen();
  });

  it('shows a golden hour across midnight as one window', async () => {
    await renderApp({ location: REINE, now: '2027-06-21T10:00:00Z' });

    expect(
      screen.getByRole('button', { name: 'Golden hour, 22:29 – 03:50, Ends on Tue 22 Jun' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['day', '2027-06-21T10:00:00Z', /next sunset is on 1[78] Jul 2027/],
    ['night', '2027-12-21T10:00:00Z', /next sunrise is on \d Jan 2028/],
  ])('gives the end of polar %s', async (_kind, now, expectedText) => {
    await renderApp({ location: REINE, now });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
