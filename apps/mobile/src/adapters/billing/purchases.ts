import { PAID_PLANS } from '@golden-hour/domain/entitlement';
import {
  finishTransaction,
  type PurchaseAndroid,
  type PurchaseIOS,
  type Purchase as StorePurchase,
} from 'expo-iap';
import type { Purchase } from '../../services/billing';
import { PRODUCT_IDS } from './products';

/** The fields of the other platform are absent. */
type PurchaseFields = Partial<Omit<PurchaseIOS & PurchaseAndroid, 'transactionId'>>;

function getState({
  purchaseState,
  expirationDateIOS,
  revocationDateIOS,
  isSuspendedAndroid,
  renewalInfoIOS,
}: PurchaseFields): Purchase['state'] {
  if (purchaseState === 'pending') return 'pending';
  // During a billing grace period, Apple asks for access beyond the expiration date.
  const endMs = Math.max(
    expirationDateIOS ?? Infinity,
    renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
  const hasEnded = endMs <= Date.now() || Boolean(revocationDateIOS) || isSuspendedAndroid;
  return purchaseState === 'purchased' && !hasEnded ? 'valid' : 'ended';
}

/** Returns null for a product that is none of the plans. */
export function convertPurchase(purchase: StorePurchase): Purchase | null {
  const plan = PAID_PLANS.find((paidPlan) => PRODUCT_IDS[paidPlan] === purchase.productId);
  if (!plan) return null;
  const fields: PurchaseFields = purchase;
  return {
    id: purchase.id,
    plan,
    state: getState(fields),
    isRenewal: fields.transactionReasonIOS === 'RENEWAL',
    isUnacknowledged: fields.isAcknowledgedAndroid === false,
    finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
  };
}
