import type { PaidPlan } from '@golden-hour/domain/entitlement';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../../services/app-lifecycle';
import type { Billing, Purchase, PurchaseOutcome } from '../../services/billing';
import { fetchOffers, PRODUCT_IDS } from './products';
import { convertPurchase } from './purchases';

/** The errors that are not failures. */
const ERROR_OUTCOMES = new Map<unknown, PurchaseOutcome>([
  [Iap.ErrorCode.UserCancelled, 'cancelled'],
  [Iap.ErrorCode.Pending, 'pending'],
  [Iap.ErrorCode.DeferredPayment, 'pending'],
  [Iap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
]);

let connection: Promise<boolean> | null = null;

/** Connects on first use, and again after a failure, since Google Play can drop the connection. */
async function runConnected<Result>(callStore: () => Promise<Result>): Promise<Result> {
  try {
    connection ??= Iap.initConnection();
    if (!(await connection)) throw new Error('Purchases are not available on this phone');
    return await callStore();
  } catch (error) {
    connection = null;
    throw error;
  }
}

async function openPurchaseSheet(plan: PaidPlan): Promise<unknown> {
  const sku = PRODUCT_IDS[plan];
  if (plan === 'lifetime')
    return Iap.requestPurchase({
      type: 'in-app',
      request: { apple: { sku }, google: { skus: [sku] } },
    });
  const offerToken = (await fetchOffers()).find((offer) => offer.plan === plan)?.offerToken;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return Iap.requestPurchase({
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  });
}

function subscribeToPurchases(
  listener: (purchase: Purchase) => void,
  options?: Iap.PurchaseUpdatedListenerOptions,
): Unsubscribe {
  const subscription = Iap.purchaseUpdatedListener((storePurchase) => {
    const purchase = convertPurchase(storePurchase);
    if (purchase) listener(purchase);
  }, options);
  return () => subscription.remove();
}

/** The outcome arrives through a listener, and a failure can also reject the request. */
function requestPurchase(plan: PaidPlan): Promise<PurchaseOutcome> {
  let removeListeners: () => void;
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    function handleError({ code, message }: { code?: unknown; message: string }): void {
      const outcome = ERROR_OUTCOMES.get(code);
      if (outcome) resolve(outcome);
      else reject(new Error(message));
    }

    function handlePurchase(purchase: Purchase): void {
      if (purchase.plan !== plan) return;
      if (purchase.state === 'ended') reject(new Error('The store returned an expired purchase'));
      else resolve(purchase.state === 'pending' ? 'pending' : 'purchased');
    }

    const errorSubscription = Iap.purchaseErrorListener(handleError);
    // StoreKit can answer with a transaction that it delivered before, which is dropped by default.
    const unsubscribe = subscribeToPurchases(handlePurchase, { dedupeTransactionIOS: false });
    removeListeners = () => {
      errorSubscription.remove();
      unsubscribe();
    };
    runConnected(() => openPurchaseSheet(plan)).catch(handleError);
  }).finally(() => removeListeners());
}

export const nativeBilling: Billing = {
  listOffers: () => runConnected(fetchOffers),
  async listPurchases() {
    const purchases = await runConnected(() => Iap.getAvailablePurchases());
    return purchases.flatMap((purchase) => convertPurchase(purchase) ?? []);
  },
  requestPurchase,
  restorePurchases: () => runConnected(() => Iap.restorePurchases()),
  subscribeToPurchases,
  subscriptionsUrl:
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
};
