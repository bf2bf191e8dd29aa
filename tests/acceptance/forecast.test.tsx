import {
  pressButton,
  renderApp,
  returnFromBackground,
  advanceTime,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';

describe('check 3: the forecast of a saved spot in airplane mode', () => {
  const selectSpot = ({ store }) => addSelectedSpot(store);

  it('asks for a connection when nothing is cached', async () => {
    await renderApp({ offline: 'true', arrange: selectSpot });

    expect(screen.getByText('Forecast needs a connection')).toBeOnTheScreen();
  });

  it('shows the age of the cached forecast', async () => {
    const { services } = await renderApp({
      url: '/forecast',
      now: '2027-04-09T10:00:00Z',
      arrange: selectSpot,
    });
    await advanceTime(10_000);

    await returnFromBackground(services, () => {
      services.connectivity.setIsOnline(false);
      services.clock.setTime('2027-04-09T13:00:00Z');
    });

    expect(screen.getByText('No connection. This forecast is 3 h old.')).toBeOnTheScreen();
  });
});

describe('check 9: low cloud of 95% at sunset', () => {
  it('shows skip for landscape with a low-cloud reason', async () => {
    await renderApp({ weather: 'overcast' });

    await pressButton('Landscape: Skip');

    expect(
      screen.getByLabelText(/^Landscape, Skip, score 30, Low cloud 95% blocks the sun/),
    ).toBeOnTheScreen();
  });
});
