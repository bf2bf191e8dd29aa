import {
  pressButton,
  renderApp,
  runAction,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { horizonProfilesTable } from '../../store/schema';

const RIDGE = createRidge(5, [30, 60, 90]);

function openScan(horizonPoints) {
  return renderApp({
    url: '/horizon-scan',
    now: '2027-06-21T12:00:00Z',
    arrange: ({ store }) => addSelectedSpot(store, { horizonPoints }),
  });
}

async function markPoints(services, directions) {
  await pressButton(/Scan with the camera/);
  for (const direction of directions) {
    await runAction(() => services.orientationSensor.cameraDirection.setValue(direction));
    await pressButton('Mark this point');
  }
  await pressButton('Finish the scan');
}

it('shows the sunrise over the marked ridge', async () => {
  const { services } = await openScan();

  await markPoints(services, RIDGE);

  expect(screen.getByText('Sunrise 05:27')).toBeOnTheScreen();
});

it('counts two marks at one heading as one point', async () => {
  const { services } = await openScan();

  await markPoints(services, createRidge(5, [30, 60, 60]));

  expect(screen.getByRole('button', { name: 'Save horizon' })).toBeDisabled();
});

it('saves an edited point', async () => {
  const { store } = await openScan(RIDGE);
  await pressButton('60° NE, 5.0° high');
  await typeText('Height (°)', '−1,5');
  await pressButton('Use this point');

  await pressButton('Save horizon');

  expect(horizonProfilesTable.getContent(store).rows[0].points[1]).toEqual({
    azimuthDeg: 60,
    altitudeDeg: -1.5,
  });
});

it('undoes a deletion', async () => {
  await openScan(RIDGE);
  await pressButton('Delete the point at 60° NE');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: '60° NE, 5.0° high' })).toBeOnTheScreen();
});

it('asks before leaving with unsaved points', async () => {
  await openScan(RIDGE);
  await pressButton('Delete the point at 60° NE');

  await runAction(router.back);

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks before the points of one spot replace the scan of another', async () => {
  const { store } = await openScan(createRidge(5, [30, 60, 90, 120]));
  await pressButton('Delete the point at 60° NE');
  await runAction(() => addSelectedSpot(store, { name: 'Pier', horizonPoints: RIDGE }));

  await pressButton('Save horizon');

  expect(screen.getByText('Replace the scan of “Pier”?')).toBeOnTheScreen();
});

it('removes a saved scan', async () => {
  const { store } = await openScan(RIDGE);
  await pressButton('Remove your scan');

  await pressButton('Remove');

  expect(horizonProfilesTable.getContent(store).rows).toEqual([]);
});
