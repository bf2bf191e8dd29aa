import {
  dragScrubber,
  pressButton,
  renderApp,
  returnFromBackground,
  runAction,
  selectOption,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';
import { lensSetting, unitsSetting } from '../../store/schema';

const SYDNEY = { name: 'Sydney', lat: -33.86, lon: 151.21, timeZone: 'Australia/Sydney' };

/** The camera points north, so the sun, at 269°, is on the photographer's left. */
function openCoach(options) {
  return renderApp({ url: '/portrait-coach', orientation: '0,0', weather: 'clear', ...options });
}

async function measureLook(lookName, options) {
  const app = await openCoach(options);
  await selectOption(lookName);
  return app;
}

async function turnCamera(services, ...azimuthsDeg) {
  for (const azimuthDeg of azimuthsDeg)
    await runAction(() =>
      services.orientationSensor.cameraDirection.setValue({ azimuthDeg, altitudeDeg: 0 }),
    );
}

it.each([
  ['Soft', {}, 'Turn them toward the sun, on your left'],
  ['Soft', { compass: 'none' }, 'Turn them toward the light, on your left'],
  ['Soft', { faces: 'two' }, 'Frame one person'],
  ['Soft', { camera: 'failing' }, 'The light was not measured. Try again'],
  ['Dramatic', { orientation: '70,0' }, 'Turn them to your right, away from the sun'],
  ['Dramatic', { weather: 'overcast' }, 'The light is too flat for this look'],
  ['Backlight', { compass: 'none' }, 'Walk to your right, around them'],
])('coaches %s with %j', async (lookName, options, expectedTitle) => {
  await measureLook(lookName, options);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('measures again on Next', async () => {
  const { services } = await openCoach();
  await pressButton('Measure');
  await turnCamera(services, 80);

  await pressButton('Next');

  expect(screen.getByRole('heading', { name: 'Take the shot' })).toBeOnTheScreen();
});

it('discards a measurement after a long absence', async () => {
  const { services } = await measureLook('Soft');

  await returnFromBackground(services, () => services.clock.setTime('2027-04-09T18:30:00Z'));

  expect(screen.getByRole('button', { name: 'Measure' })).toBeEnabled();
});

it('explains a camera that does not start', async () => {
  await openCoach({ camera: 'unavailable' });

  expect(screen.getByText('Another app is using the camera')).toBeOnTheScreen();
});

describe('the exposure', () => {
  it('is labelled as an estimate without tags', async () => {
    await measureLook('Soft', { camera: 'untagged' });

    expect(screen.getByText(/An estimate from the sun’s height/)).toBeOnTheScreen();
  });

  it('follows a change of lens without a new measurement', async () => {
    await measureLook('Soft');
    await pressButton('50 mm f/2.8');

    await dragScrubber('Widest aperture', 2000);
    await pressButton('Done');

    expect(screen.getByLabelText('Aperture, f/8')).toBeOnTheScreen();
  });

  it('remembers the lens', async () => {
    const { store } = await openCoach();
    await pressButton('50 mm f/2.8');

    await dragScrubber('Focal length', 0);

    expect(lensSetting.getValue(store)).toEqual({ focalLengthMm: 16, widestFNumber: 2.8 });
  });
});

describe('the backlight walk', () => {
  it.each([
    ['metric', 310, '2 m'],
    ['metric', 281, '1 m'],
    ['metric', 275, '0 m'],
    ['imperial', 310, '7 ft'],
  ])('counts in %s units at a heading of %d°', async (units, azimuthDeg, expectedText) => {
    const setUnits = ({ store }) => unitsSetting.setValue(store, units);
    const { services } = await measureLook('Backlight', { faces: 'distant', arrange: setUnits });

    await turnCamera(services, azimuthDeg);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('plays one haptic on arrival despite compass noise', async () => {
    const { services } = await measureLook('Backlight');

    await turnCamera(services, 300, 278, 281, 277);

    expect(services.haptics.playedEffects).toEqual(['success']);
  });

  it('names the next backlight at night, offline', async () => {
    await measureLook('Backlight', { now: '2027-04-09T21:00:00Z', offline: 'true' });

    expect(screen.getByText('07:11 – 09:49')).toBeOnTheScreen();
  });
});

describe('with a far-away spot selected', () => {
  const selectSydney = ({ store }) => addSelectedSpot(store, SYDNEY);

  it('uses the sun at the position of the device', async () => {
    await measureLook('Backlight', { arrange: selectSydney });

    expect(screen.getByRole('heading', { name: /Walk to your right/ })).toBeOnTheScreen();
  });

  it('names the assumed location without location access', async () => {
    await openCoach({ arrange: selectSydney, denied: 'location' });

    expect(screen.getByText('Assuming you are at Sydney')).toBeOnTheScreen();
  });

  it('corrects the advice when the position is found later', async () => {
    const { services } = await measureLook('Backlight', {
      arrange: selectSydney,
      gps: 'unavailable',
    });
    services.geolocation.setResult({ status: 'found', location: { lat: 38.78, lon: -9.5 } });

    await pressButton('Locate me');

    expect(screen.getByRole('heading', { name: /Walk to your right/ })).toBeOnTheScreen();
  });
});
