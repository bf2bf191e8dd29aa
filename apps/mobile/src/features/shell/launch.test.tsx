import { pressButton, renderApp, runAction } from '@golden-hour/dev-mobile/testing/render-app';
import { addSpot } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';

describe('onboarding', () => {
  it('explains the free days', async () => {
    await renderApp({ isOnboarded: false });

    expect(screen.getByText('Everything is free for three days')).toBeOnTheScreen();
  });

  it.each([
    [{ denied: 'location' }, /Location access is off/],
    [{ gps: 'disabled' }, /Location services are turned off/],
    [{ gps: 'unavailable' }, /position could not be found/],
  ])('opens the location picker with the cause for %j', async (options, expectedText) => {
    await renderApp({ isOnboarded: false, ...options });

    await pressButton('Use my location');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('continues to a deep link after onboarding', async () => {
    await renderApp({ isOnboarded: false, url: '/moment' });

    await pressButton('Use my location');

    expect(screen.getByText('Good for')).toBeOnTheScreen();
  });

  it('opens Today for an unknown link', async () => {
    await renderApp({ url: '/no-such-screen' });

    expect(screen.getByText('42 min')).toBeOnTheScreen();
  });
});

describe('storage faults', () => {
  it('names the cause of a failed load', async () => {
    await renderApp({ isOnboarded: false, storage: 'unreadable' });

    expect(screen.getByText(/database disk image is malformed/)).toBeOnTheScreen();
  });

  it('starts empty after the user confirms', async () => {
    await renderApp({ isOnboarded: false, storage: 'unreadable' });
    await pressButton('Start without it');

    await pressButton('Start empty');

    expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  });

  it('shows a failed save', async () => {
    await renderApp({ storage: 'full' });

    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  });

  it('saves pending changes on retry', async () => {
    const { services, store } = await renderApp({ storage: 'full' });
    await runAction(() => addSpot(store));
    services.storage.setState('working');

    await pressButton('Save again');

    expect([...services.storage.rows.values()]).toContainEqual(
      expect.objectContaining({ tableId: 'spots' }),
    );
  });
});
