import {
  pressButton,
  renderApp,
  returnFromBackground,
} from '@golden-hour/dev-mobile/testing/render-app';
import { screen } from '@testing-library/react-native';

const START_LABEL = 'Start live countdown';

async function renderWithCountdown(options) {
  const { services } = await renderApp(options);
  await pressButton(START_LABEL);
  return services;
}

it('starts the countdown of the window that Today shows', async () => {
  const { liveCountdown } = await renderWithCountdown();

  expect(liveCountdown.getCountdown()).toMatchObject({
    name: 'Golden hour',
    timeText: '19:33 – 20:25',
  });
});

it('is absent hours before the window', async () => {
  await renderApp({ now: '2027-04-09T11:00:00Z' });

  expect(screen.queryByRole('button', { name: START_LABEL })).toBeNull();
});

it('stops the countdown', async () => {
  const { liveCountdown } = await renderWithCountdown();

  await pressButton('Stop live countdown');

  expect(liveCountdown.getCountdown()).toBeNull();
});

it.each([
  ['2027-04-09T19:00Z', true],
  ['2027-04-09T19:30Z', false],
])('is still displayed after a return at %s: %s', async (time, expected) => {
  const services = await renderWithCountdown();

  await returnFromBackground(services, () => services.clock.setTime(time));

  expect(await services.liveCountdown.isDisplayed()).toBe(expected);
});

it('offers a new start after the user has swiped the countdown away', async () => {
  const services = await renderWithCountdown();

  await returnFromBackground(services, services.liveCountdown.stopCountdown);

  expect(screen.getByRole('button', { name: START_LABEL })).toBeOnTheScreen();
});

it('explains a denial', async () => {
  await renderWithCountdown({ denied: 'notifications' });

  expect(screen.getByText('The countdown is not allowed')).toBeOnTheScreen();
});

it('reports a failure to start', async () => {
  await renderWithCountdown({
    arrange({ services }) {
      jest.spyOn(services.liveCountdown, 'startCountdown').mockRejectedValue(new Error('limit'));
    },
  });

  expect(screen.getByText('The countdown did not respond. Try again.')).toBeOnTheScreen();
});
