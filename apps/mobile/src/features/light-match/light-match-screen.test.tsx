import { pressButton, renderApp, selectOption } from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';
import { lightTargetsTable } from '../../store/schema';

async function pickPhoto(name, options) {
  const app = await renderApp({ url: '/tools/light-match', ...options });
  await pressButton('Choose a photo');
  await pressButton(name);
  return app;
}

it('finds the same minute a year later at the location of the photo', async () => {
  await pickPhoto('Sunset in the Algarve', { location: '37.023,-8.996' });

  expect(screen.getByRole('button', { name: /^Sun 12 Sep 2027, 19:20/ })).toBeOnTheScreen();
});

it('sorts by date on request', async () => {
  await pickPhoto('Sunset in the Algarve', { now: '2027-09-10T08:00:00Z' });

  await selectOption('By date');

  expect(screen.getByText('Next on Fri 10 Sep 2027')).toBeOnTheScreen();
});

it('keeps the angle of the camera to the sun', async () => {
  await pickPhoto('Sunset in the Algarve');

  expect(screen.getByText(/Face south-west, 23[01]°/)).toBeOnTheScreen();
});

it('says when a ridge hides the matching sun', async () => {
  const horizonPoints = createRidge(20, [240, 270, 300]);

  await pickPhoto('Sunset in the Algarve', {
    arrange: ({ store }) => addSelectedSpot(store, { horizonPoints }),
  });

  expect(
    screen.getByRole('button', { name: /^Best on.*Behind the ridge from here/ }),
  ).toBeOnTheScreen();
});

it('says when the azimuth never recurs', async () => {
  await pickPhoto('Winter morning in Sydney');

  expect(screen.getByText('That direction never recurs here')).toBeOnTheScreen();
});

it('asks only for a missing location', async () => {
  await pickPhoto('Photo without a location');

  expect(screen.getByRole('button', { name: /, Add$/ })).toHaveAccessibleName('Place, Add');
});

it('shows matches once the location is entered', async () => {
  await pickPhoto('Photo without a location');
  await pressButton('Place, Add');

  await pressButton(/current position/);

  expect(screen.getByText('Your photo: golden hour')).toBeOnTheScreen();
});

it('applies a corrected time', async () => {
  await pickPhoto('Sunset in the Algarve');
  await pressButton('Check time and place');
  await pressButton('Time, 19:20');
  await pressButton('Previous hour');

  await pressButton('Done');
  await pressButton('Close');

  expect(screen.getByText('Your photo: daylight')).toBeOnTheScreen();
});

it('explains a damaged file', async () => {
  await pickPhoto('Damaged file');

  expect(screen.getByRole('alert')).toHaveTextContent(/damaged/);
});

it('names the cause when the picker cannot deliver the photo', async () => {
  const { services } = await renderApp({ url: '/tools/light-match' });
  jest.spyOn(services.photoLibrary, 'pickPhoto').mockRejectedValue(new Error('iCloud is offline'));

  await pressButton('Choose a photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/iCloud is offline/);
});

it('saves the light as a target', async () => {
  const { store } = await pickPhoto('Sunset in the Algarve', {
    arrange: (app) => addSelectedSpot(app.store),
  });

  await pressButton('Save with this spot');

  expect(lightTargetsTable.getContent(store).rows).toMatchObject([
    { source: 'photo', warmthK: expect.any(Number) },
  ]);
});
