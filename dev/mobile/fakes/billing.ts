import type { PaidPlan } from '@golden-hour/domain/entitlement';
import type { Billing, PlanOffer, Purchase } from '@golden-hour/mobile/src/services/billing';
import type { Connectivity } from '@golden-hour/mobile/src/services/connectivity';
import type { LaunchOptions } from '../launch-options';
import type { FakeDialogs } from './dialogs';

const OFFERS: PlanOffer[] = [
  { plan: 'weekly', priceText: '€2.99', trialDays: null },
  { plan: 'yearly', priceText: '€24.99', trialDays: 7 },
  { plan: 'lifetime', priceText: '€59.99', trialDays: null },
];

export type FakeBilling = Billing & {
  /** What the store account owns. */
  purchases: Purchase[];
  addPurchase: (plan: PaidPlan) => Purchase;
};

export function createFakeBilling(
  options: LaunchOptions,
  dialogs: FakeDialogs,
  connectivity: Connectivity,
): FakeBilling {
  const purchases: Purchase[] = [];
  const listeners = new Set<(purchase: Purchase) => void>();

  function addPurchase(plan: PaidPlan): Purchase {
    const purchase: Purchase = {
      id: `purchase-${purchases.length}`,
      plan,
      state: 'valid',
      isRenewal: false,
      isUnacknowledged: true,
      async finishTransaction() {
        purchase.isUnacknowledged = false;
      },
    };
    purchases.push(purchase);
    return purchase;
  }

  async function respondIfOnline<Result>(result: Result): Promise<Result> {
    if (!(await connectivity.isOnline())) throw new Error('The store is unreachable');
    return result;
  }

  if (options.plan) addPurchase(options.plan);
  return {
    purchases,
    addPurchase,
    subscriptionsUrl: 'https://example.com/subscriptions',
    listOffers: () => respondIfOnline(OFFERS),
    listPurchases: () => respondIfOnline([...purchases]),
    restorePurchases: () => respondIfOnline(undefined),
    async requestPurchase(plan) {
      const choice = await dialogs.requestChoice({
        title: 'Sample store',
        message: `Buy ${plan}`,
        labels: ['Pay', 'Ask for approval', 'Decline the card'],
      });
      if (choice === 'Decline the card') throw new Error('The card was declined');
      if (choice !== 'Pay') return choice === null ? 'cancelled' : 'pending';
      const purchase = addPurchase(plan);
      listeners.forEach((listener) => listener(purchase));
      return 'purchased';
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
