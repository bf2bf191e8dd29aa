import { pressButton, renderApp, typeText } from '@golden-hour/dev-mobile/testing/render-app';
import { screen } from '@testing-library/react-native';

async function openPicker(options) {
  const app = await renderApp(options);
  await pressButton('Change place, My location');
  return app;
}

describe('typed coordinates', () => {
  it('shows how the text was read', async () => {
    await openPicker();

    await typeText('Coordinates', '51°30′N 0°7.2′W');

    expect(screen.getByText('Read as 51.5000° N, 0.1200° W')).toBeOnTheScreen();
  });

  it('shows the light times at the coordinates', async () => {
    await openPicker({ now: '2027-06-21T12:00:00Z' });
    await typeText('Coordinates', '51.5, -0.12');

    await pressButton('Use these coordinates');

    expect(screen.getByRole('button', { name: /^Sunset, 21:21/ })).toBeOnTheScreen();
  });

  it('rejects a latitude out of range at the field', async () => {
    await openPicker();
    await typeText('Coordinates', '95, 10');

    await pressButton('Use these coordinates');

    expect(screen.getByRole('alert')).toHaveTextContent(/latitude/i);
  });
});
