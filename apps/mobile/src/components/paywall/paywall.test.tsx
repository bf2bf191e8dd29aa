import {
  advanceTime,
  pressButton,
  renderApp,
  returnFromBackground,
  runAction,
  selectOption,
} from '@golden-hour/dev-mobile/testing/render-app';
import { PAYWALL_TEXT, renderAppAfterTrial } from '@golden-hour/dev-mobile/testing/trial';
import { screen } from '@testing-library/react-native';
import { filterStacksTable, unitsSetting } from '../../store/schema';

async function buyYearlyPlan(storeResponse) {
  await pressButton('Start free trial');
  await pressButton(storeResponse);
}

describe('Paywall', () => {
  it('appears when the trial ends while the app is open', async () => {
    const { services } = await renderApp();
    services.clock.setTime('2027-04-12T17:50:30Z');

    await advanceTime(120_000);

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('states the renewal terms of the selected plan', async () => {
    await renderAppAfterTrial();

    await selectOption('Weekly');

    expect(
      screen.getByText(/^€2.99 a week is charged.*starting now. It renews automatically/),
    ).toBeOnTheScreen();
  });

  it('reveals the requested screen after a purchase', async () => {
    await renderAppAfterTrial({ url: '/moment' });

    await buyYearlyPlan('Pay');

    expect(screen.getByText('Good for')).toBeOnTheScreen();
  });

  it.each([
    ['Ask for approval', 'Waiting for approval'],
    ['Decline the card', 'The card was declined'],
  ])('explains the store response "%s"', async (storeResponse, expectedText) => {
    await renderAppAfterTrial();

    await buyYearlyPlan(storeResponse);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows no error after a cancellation', async () => {
    await renderAppAfterTrial();

    await buyYearlyPlan('Cancel');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('explains an unreachable store', async () => {
    await renderAppAfterTrial({ offline: 'true' });

    expect(screen.getByText('The store cannot be reached')).toBeOnTheScreen();
  });

  it('restores an earlier purchase', async () => {
    const { services } = await renderAppAfterTrial();
    services.billing.addPurchase('lifetime');

    await pressButton('Restore purchases');

    expect(screen.getByText('42 min')).toBeOnTheScreen();
  });

  it('appears on return to the app after a refund', async () => {
    const { services } = await renderAppAfterTrial({ plan: 'lifetime' });

    await returnFromBackground(services, () => services.billing.purchases.pop());

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('offers no second purchase to a subscriber who was offline for a week', async () => {
    const { services } = await renderAppAfterTrial({ plan: 'yearly' });
    await runAction(() => services.connectivity.setIsOnline(false));

    await returnFromBackground(services, () => services.clock.setTime('2027-04-17T12:00:00Z'));

    expect(screen.getByText('Confirming your plan')).toBeOnTheScreen();
  });

  it('sends one paywall_shown for a deep link over the gated Today', async () => {
    const { services } = await renderAppAfterTrial({ url: '/moment' });

    expect(services.eventSink.receivedEvents).toMatchObject([{ name: 'paywall_shown' }]);
  });

  it('opens the configured terms', async () => {
    const { services } = await renderAppAfterTrial();

    await pressButton('Terms of use');

    expect(services.externalLinks.openedUrls).toEqual(['https://example.com/terms']);
  });
});

describe('Settings', () => {
  it.each([
    [undefined, '3 days left'],
    ['weekly', 'Weekly'],
  ])('shows the status for the plan %s', async (plan, expectedText) => {
    await renderApp({ url: '/settings', plan });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('closes the Paywall after a purchase during the trial', async () => {
    await renderApp({ url: '/settings' });
    await pressButton('See the plans');

    await buyYearlyPlan('Pay');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('stores the chosen units', async () => {
    const { store } = await renderApp({ url: '/settings' });

    await selectOption('Feet and miles');

    expect(unitsSetting.getValue(store)).toBe('imperial');
  });

  it('applies the chosen theme', async () => {
    await renderApp({ url: '/settings' });

    await selectOption('Dark');

    expect(screen.getByText('Night vision')).toHaveStyle({ color: '#F4F1EA' });
  });

  it('lists filter stacks after the trial', async () => {
    await renderAppAfterTrial({
      url: '/settings',
      arrange: ({ store }) =>
        filterStacksTable.setRow(store, { id: 'stack', name: 'Seascape', stops: [10] }),
    });

    await pressButton(/filter stacks/);

    expect(screen.getByText('Seascape')).toBeOnTheScreen();
  });
});
