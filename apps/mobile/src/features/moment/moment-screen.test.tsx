import { pressButton, renderApp } from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';

describe('Moment Detail', () => {
  it('gives the duration of a tapped phase', async () => {
    await renderApp();

    await pressButton('Blue hour, 20:25 – 20:36');

    expect(screen.getByText('Lasts 11 min')).toBeOnTheScreen();
  });

  it('says what a tapped phase suits', async () => {
    await renderApp();

    await pressButton('Blue hour, 20:25 – 20:36');

    expect(screen.getByText('Cities and buildings')).toBeOnTheScreen();
  });

  it('says when the sun is behind the ridge', async () => {
    const horizonPoints = createRidge(15, [240, 270, 300]);

    await renderApp({
      url: '/moment',
      arrange: ({ store }) => addSelectedSpot(store, { horizonPoints }),
    });

    expect(screen.getByText('Behind the ridge, so no direct sun')).toBeOnTheScreen();
  });

  it('shows a time chosen in the picker', async () => {
    await renderApp();
    await pressButton('About the light at 18:51');
    await pressButton('Change time');
    await pressButton('Previous hour');

    await pressButton('Done');

    expect(screen.getByText('At 17:51')).toBeOnTheScreen();
  });

  it('shows the present for a link with an unreadable time', async () => {
    await renderApp({ url: '/moment?timeMs=soon' });

    expect(screen.getByText('At 18:51')).toBeOnTheScreen();
  });
});
