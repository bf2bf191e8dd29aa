import {
  openTab,
  renderApp,
  returnFromBackground,
  selectOption,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSpot } from '@golden-hour/dev-mobile/testing/spots';
import { PAYWALL_TEXT, renderAppAfterTrial } from '@golden-hour/dev-mobile/testing/trial';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

const OPEN_URLS = ['/spots', '/spot', '/tools', '/reminders', '/saved-data', '/settings'];

const ALL_URLS = readdirSync('apps/mobile/src/app', { recursive: true })
  .filter((filePath) => /(^|\/)[a-z][\w-]*\.tsx?$/.test(filePath))
  .map((filePath) => `/${filePath.replace('(tabs)/', '').replace(/(\/?index)?\.tsx?$/, '')}`);

describe('check 10: four days after the install, without a purchase', () => {
  beforeEach(async () => {
    const { services } = await renderApp({
      url: '/forecast',
      arrange: ({ store }) => addSpot(store),
    });
    await selectOption('Sky search');
    await returnFromBackground(services, () => services.clock.setTime('2027-04-13T18:00:00Z'));
  });

  it('shows the Paywall in place of Sky Search', () => {
    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('still lists the saved spots', async () => {
    await openTab('Spots');
    await selectOption('List');

    expect(screen.getByText('Westminster')).toBeOnTheScreen();
  });
});

describe('every route after the trial', () => {
  it.each(ALL_URLS.filter((url) => !OPEN_URLS.includes(url)))('gates %s', async (url) => {
    await renderAppAfterTrial({ url });

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it.each(ALL_URLS.filter((url) => OPEN_URLS.includes(url)))('leaves %s open', async (url) => {
    await renderAppAfterTrial({ url });

    expect(screen.queryByText(PAYWALL_TEXT)).toBeNull();
  });
});
