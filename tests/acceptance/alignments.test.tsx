import { pressButton, renderApp, typeText } from '@golden-hour/dev-mobile/testing/render-app';
import { screen } from '@testing-library/react-native';

describe('check 5: a target 80° high at latitude 60', () => {
  beforeEach(async () => {
    await renderApp({ url: '/tools/placement', location: '60,10' });
    await pressButton(/Type direction and height/);
    await typeText('Direction (°)', '180');
    await typeText('Height (°)', '80');
    await pressButton('Find the dates');
  });

  it('says that the sun never reaches it', () => {
    expect(screen.getByText(/never reaches/)).toBeOnTheScreen();
  });

  it('shows the closest match', () => {
    expect(
      screen.getByRole('button', { name: /21 Jun 2027.*180° S, 53\.\d° high/ }),
    ).toBeOnTheScreen();
  });
});

describe('check 12: a photo without metadata', () => {
  it('asks for the missing capture details', async () => {
    await renderApp({ url: '/tools/light-match' });
    await pressButton('Choose a photo');

    await pressButton('Photo without metadata');

    expect(screen.getByText('When and where was it taken?')).toBeOnTheScreen();
  });
});
