import { treatmentsSchema } from '@golden-hour/api-contract';
import {
  advanceTime,
  pressButton,
  renderApp,
  runAction,
  selectOption,
} from '@golden-hour/dev-mobile/testing/render-app';
import { createSampleForecast } from '@golden-hour/dev-server/fakes/sample-weather';
import { fireEvent, screen } from '@testing-library/react-native';

const renderForecast = (options) => renderApp({ url: '/forecast', ...options });
const renderMoment = (isoTime) => renderApp({ url: `/moment?timeMs=${Date.parse(isoTime)}` });

/** Returns an `arrange` function that sets the result of the first forecast request. */
const mockFirstResult =
  (result) =>
  ({ services }) => {
    jest.spyOn(services.forecastSource, 'fetchForecast').mockResolvedValueOnce(result);
  };

describe('Verdict', () => {
  it.each([
    /^Landscape, Go, score 100, .*Fri 9 Apr, 19:33 – 20:25$/,
    /^City at blue hour, Go, .*Fri 9 Apr, 20:25 – 20:36$/,
    '20:00, High 41%, Mid 18%, Low 10%',
  ])('opens on the next window with %s', async (label) => {
    await renderForecast();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('steps to the next window', async () => {
    await renderForecast();

    await pressButton('Next light window');

    expect(screen.getByText('Fog 75% hides the distance')).toBeOnTheScreen();
  });

  it('dates a window that is a week ahead', async () => {
    await renderForecast();

    await pressButton(/^Fri 16 Apr evening/);

    expect(screen.getByText('16 Apr evening')).toBeOnTheScreen();
  });

  it('does not step into the past', async () => {
    await renderForecast();

    expect(screen.getByRole('button', { name: 'Previous light window' })).toBeDisabled();
  });

  it('does not step beyond the forecast', async () => {
    await renderForecast();

    await pressButton(/^Sun 18 Apr evening/);

    expect(screen.getByRole('button', { name: 'Next light window' })).toBeDisabled();
  });

  it('marks a distant window as less certain', async () => {
    await renderForecast();

    await pressButton(/^Thu 15 Apr evening/);

    expect(screen.getByLabelText(/^Landscape, .*Less certain$/)).toBeOnTheScreen();
  });

  it("links to the provider's licence", async () => {
    const sample = createSampleForecast({ lon: 0 }, Date.parse('2027-04-09T17:00:00Z'));
    const forecast = { ...sample, licenseUrl: 'https://example.com/licence' };
    const data = { forecast, lastModified: null, expiresAtMs: null };
    const { services } = await renderForecast({ arrange: mockFirstResult({ status: 'ok', data }) });
    const openUrl = jest.spyOn(services.externalLinks, 'openUrl');

    await runAction(() => fireEvent.press(screen.getByRole('link', { name: 'Licence' })));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/licence');
  });
});

describe('without a forecast', () => {
  it.each([
    ['a pending request', new Promise(() => undefined), 'Checking the sky…'],
    ['a busy server', { status: 'busy' }, /will try again within an hour/],
  ])('explains %s', async (_case, result, expectedText) => {
    await renderForecast({ arrange: mockFirstResult(result) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('loads on "Try again"', async () => {
    await renderForecast({ arrange: mockFirstResult({ status: 'failed' }) });

    await pressButton('Try again');

    expect(screen.getByLabelText(/^Landscape, Go/)).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const { services } = await renderForecast({ offline: 'true' });

    await runAction(() => services.connectivity.setIsOnline(true));

    expect(screen.getByLabelText(/^Landscape, Go/)).toBeOnTheScreen();
  });
});

describe('Sky search', () => {
  it('lists the matching hours of a day with their light', async () => {
    await renderForecast();
    await selectOption('Sky search');

    await selectOption('Fog');

    expect(
      screen.getByLabelText(/^Sat 10 Apr, 02:00 – 14:00, Darkness .*, Blue hour .*, Golden hour/),
    ).toBeOnTheScreen();
  });

  it('gives no end time for a match that lasts until midnight', async () => {
    await renderApp({ url: '/forecast?section=sky-search' });

    expect(screen.getByLabelText(/^Mon 12 Apr, From 02:00,/)).toBeOnTheScreen();
  });

  it('says when no day matches', async () => {
    await renderApp({ url: '/forecast?section=sky-search', weather: 'rain' });

    expect(screen.getByText('No clear sky in this forecast')).toBeOnTheScreen();
  });

  it('opens a result on Today', async () => {
    await renderApp({ url: '/forecast?section=sky-search' });

    await pressButton(/^Mon 12 Apr/);

    expect(screen.getByRole('button', { name: 'Choose day, Mon 12 Apr' })).toBeOnTheScreen();
  });
});

describe('on Today', () => {
  it.each(['High cloud 41% should catch colour', 'Sample weather · updated 51 min ago'])(
    'shows "%s"',
    async (text) => {
      await renderApp();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('shows only the city verdict once golden hour is over', async () => {
    await renderApp({ now: '2027-04-09T19:28:00Z' });

    expect(screen.getByLabelText(/: (Go|Maybe|Skip)$/)).toHaveTextContent('Go City');
  });

  it('applies the weights of the treatment', async () => {
    const data = treatmentsSchema.parse({ verdictWeights: { city: { dryStreets: 80 } } });

    await renderApp({
      arrange: ({ services }) =>
        void jest
          .spyOn(services.treatmentSource, 'fetchTreatments')
          .mockResolvedValue({ status: 'ok', data }),
    });

    expect(screen.getByRole('button', { name: 'City: Skip' })).toBeOnTheScreen();
  });

  it.each([
    ['in the foreground', true, 1],
    ['in the background', false, 0],
  ])(
    'when the forecast expires %s (%s), sends %d requests',
    async (_case, isInForeground, expectedCount) => {
      const { services } = await renderApp();
      const fetchForecast = jest.spyOn(services.forecastSource, 'fetchForecast');
      await runAction(() => services.appLifecycle.setIsInForeground(isInForeground));
      services.clock.setTime('2027-04-09T18:50:00Z');

      await advanceTime(6 * 60_000);

      expect(fetchForecast).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('in Moment Detail', () => {
  it('judges the chosen time outside any light window', async () => {
    await renderMoment('2027-04-12T12:40:00Z');

    expect(
      screen.getByLabelText(/^Portrait, Maybe, score 45, Sun 60° high casts hard shadows/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['2027-06-12T17:30:00Z', 'No forecast yet'],
    ['2027-03-12T17:30:00Z', 'No forecast for the past'],
  ])('for %s, says "%s"', async (isoTime, expectedText) => {
    await renderMoment(isoTime);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
