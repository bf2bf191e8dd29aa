import type { PaidPlan } from '@golden-hour/domain/entitlement';
import type { Unsubscribe } from './app-lifecycle';

export type PlanOffer = {
  plan: PaidPlan;
  /** The regular price, in the user's currency. */
  priceText: string;
  /** Null when the plan has no free trial, or this user is not eligible for it. */
  trialDays: number | null;
};

export type Purchase = {
  /** The same for each delivery of one purchase. */
  id: string;
  plan: PaidPlan;
  /** `ended` is expired, refunded or suspended. `pending` awaits approval or payment. */
  state: 'valid' | 'pending' | 'ended';
  isRenewal: boolean;
  /** Google refunds such a purchase after three days. Always false on iOS, which redelivers it. */
  isUnacknowledged: boolean;
  /** Tells the app store that the app has recorded the purchase. */
  finishTransaction: () => Promise<void>;
};

export type PurchaseOutcome = 'purchased' | 'alreadyOwned' | 'pending' | 'cancelled';

/** Every promise rejects when the app store is unreachable or fails. */
export type Billing = {
  listOffers: () => Promise<PlanOffer[]>;
  listPurchases: () => Promise<Purchase[]>;
  /** The purchase itself arrives through `subscribeToPurchases`. */
  requestPurchase: (plan: PaidPlan) => Promise<PurchaseOutcome>;
  /** Can prompt for sign-in. Call `listPurchases` afterwards. */
  restorePurchases: () => Promise<void>;
  subscribeToPurchases: (listener: (purchase: Purchase) => void) => Unsubscribe;
  subscriptionsUrl: string;
};
