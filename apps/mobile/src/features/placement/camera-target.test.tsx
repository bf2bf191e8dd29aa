import {
  pressButton,
  renderApp,
  returnFromBackground,
  runAction,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';
import { createManualSelection } from '../../store/planning-location';
import { lastLocationSetting, lightTargetsTable } from '../../store/schema';

async function openCamera(options) {
  const app = await renderApp({ url: '/tools/placement', ...options });
  await pressButton(/Aim with the camera/);
  return app;
}

it('takes the true direction of the crosshair', async () => {
  await openCamera({ location: '47.6,-122.3', orientation: '250,4' });

  await pressButton('Find the dates');

  expect(screen.getByRole('button', { name: 'Your point, 250° W, 4.0° high' })).toBeOnTheScreen();
});

it('warns when the direction was measured at another location', async () => {
  const { store } = await openCamera();
  await pressButton('Find the dates');

  await runAction(() =>
    lastLocationSetting.setValue(store, createManualSelection({ lat: 38.79, lon: -9.49 })),
  );

  expect(screen.getByText('You chose this point 1.3 km from here')).toBeOnTheScreen();
});

it('saves a direction that was typed without camera access as typed', async () => {
  const { store } = await openCamera({
    denied: 'camera',
    arrange: (app) => addSelectedSpot(app.store),
  });
  await typeText('Direction (°)', '250');
  await typeText('Height (°)', '4');
  await pressButton('Find the dates');

  await pressButton('Save with this spot');

  expect(lightTargetsTable.getContent(store).rows).toMatchObject([{ source: 'manual' }]);
});

it('warns about a poor compass', async () => {
  await openCamera({ compass: 'low' });

  expect(screen.getByText(/Compass poor/)).toBeOnTheScreen();
});

it('calibrates on the sun', async () => {
  await openCamera({ orientation: '260,12' });
  await pressButton('Calibrate');

  await pressButton('It is on the sun');

  expect(screen.getByText('268° W · 14.3° high')).toBeOnTheScreen();
});

it('refuses a calibration far from the sun', async () => {
  await openCamera({ orientation: '90,12' });
  await pressButton('Calibrate');

  await pressButton('It is on the sun');

  expect(screen.getByRole('alert')).toHaveTextContent(/too far from where the sun is/);
});

it.each([{ denied: 'camera' }, { compass: 'none' }])(
  'offers manual entry for %j',
  async (options) => {
    await openCamera(options);

    expect(screen.getByLabelText('Direction (°)')).toBeOnTheScreen();
  },
);

it('starts after permission is granted in Settings', async () => {
  const { services } = await openCamera({ denied: 'camera' });
  await pressButton('Open Settings');

  await returnFromBackground(services, services.camera.grantPermission);

  expect(screen.getByRole('button', { name: 'Calibrate' })).toBeOnTheScreen();
});

it('stops the sensor in the background', async () => {
  const { services } = await openCamera();
  await runAction(() => services.appLifecycle.setIsInForeground(false));

  await runAction(() =>
    services.orientationSensor.cameraDirection.setValue({ azimuthDeg: 90, altitudeDeg: 0 }),
  );

  expect(screen.getByText('270° W · 4.0° high')).toBeOnTheScreen();
});
