import {
  pressButton,
  renderApp,
  returnFromBackground,
} from '@golden-hour/dev-mobile/testing/render-app';
import { screen } from '@testing-library/react-native';

describe('check 11: Portrait Coach with camera permission denied', () => {
  async function openCoach() {
    const app = await renderApp({ url: '/tools', denied: 'camera' });
    await pressButton(/Portrait Coach/);
    return app;
  }

  it('shows an explanation', async () => {
    await openCoach();

    expect(screen.getByText(/needs the camera to measure the light on a face/)).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    const { services } = await openCoach();

    await pressButton('Open Settings');

    expect(services.externalLinks.openedUrls).toEqual(['app-settings:']);
  });

  it('starts the coach when the user returns with permission', async () => {
    const { services } = await openCoach();

    await returnFromBackground(services, services.camera.grantPermission);

    expect(screen.getByRole('button', { name: 'Measure' })).toBeEnabled();
  });
});
