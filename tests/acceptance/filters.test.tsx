import { pressButton, renderApp, typeText } from '@golden-hour/dev-mobile/testing/render-app';
import { screen } from '@testing-library/react-native';

describe('check 6: a base of 1/60 s with 10 stops', () => {
  it('shows 17.1 s', async () => {
    await renderApp({ url: '/nd-calculator' });

    await typeText('Shutter speed without filters', '1/60');
    await pressButton('Add ND1000, density 3.0, 10 stops');

    expect(screen.getByText('17.1 s')).toBeOnTheScreen();
  });
});
