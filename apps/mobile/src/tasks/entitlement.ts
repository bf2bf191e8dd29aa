import {
  applyOwnedPlans,
  createTrialEntitlement,
  type Entitlement,
} from '@golden-hour/domain/entitlement';
import type { Store } from 'tinybase';
import type { Purchase } from '../services/billing';
import type { Services } from '../services/services';
import type { OpenedStore } from '../store/open-store';
import { entitlementSetting, reportedPurchaseIdsSetting } from '../store/schema';
import { trackEvent } from './event-queue';
import { createSerialQueue } from './serial-queue';

type EntitlementServices = Pick<Services, 'billing' | 'clock' | 'eventSink'>;

/** A verification that began before a purchase must not end after it, or it would revoke it. */
const runInQueue = createSerialQueue();

/** The first call starts the trial. */
function getOrCreateEntitlement(store: Store, services: EntitlementServices): Entitlement {
  const storedEntitlement = entitlementSetting.getValue(store);
  if (storedEntitlement) return storedEntitlement;
  const entitlement = createTrialEntitlement(services.clock.getNowMs());
  store.transaction(() => {
    entitlementSetting.setValue(store, entitlement);
    void trackEvent(store, services, 'trial_started');
  });
  return entitlement;
}

function reportPurchaseOnce(
  store: Store,
  services: EntitlementServices,
  { id, isRenewal }: Purchase,
): void {
  const reportedIds = reportedPurchaseIdsSetting.getValue(store);
  if (isRenewal || reportedIds.includes(id)) return;
  store.transaction(() => {
    reportedPurchaseIdsSetting.setValue(store, [...reportedIds, id]);
    void trackEvent(store, services, 'purchase_done');
  });
}

/** The app store delivers an unfinished transaction again, which retries a failed save or finish. */
async function finishAfterSave({ autoSave }: OpenedStore, purchases: Purchase[]): Promise<void> {
  if (!(await autoSave.flushChanges())) return;
  await Promise.allSettled(purchases.map((purchase) => purchase.finishTransaction()));
}

/** Asks the app store what the user owns. When it is unreachable, the last answer stays. */
export function verifyEntitlement(
  openedStore: OpenedStore,
  services: EntitlementServices,
): Promise<'active' | 'inactive' | 'unreachable'> {
  const { store } = openedStore;
  return runInQueue(store, async () => {
    const entitlement = getOrCreateEntitlement(store, services);
    const purchases = await services.billing.listPurchases().catch(() => null);
    if (!purchases) return 'unreachable';

    const validPurchases = purchases.filter(({ state }) => state === 'valid');
    const ownedPlans = validPurchases.map(({ plan }) => plan);
    entitlementSetting.setValue(
      store,
      applyOwnedPlans(entitlement, ownedPlans, services.clock.getNowMs()),
    );

    const missedPurchases = validPurchases.filter(({ isUnacknowledged }) => isUnacknowledged);
    missedPurchases.forEach((purchase) => reportPurchaseOnce(store, services, purchase));
    await finishAfterSave(openedStore, missedPurchases);
    return ownedPlans.length > 0 ? 'active' : 'inactive';
  });
}

/** Applies a purchase that the app store delivered. A repeated delivery changes nothing. */
export async function recordPurchase(
  openedStore: OpenedStore,
  services: EntitlementServices,
  purchase: Purchase,
): Promise<void> {
  const { store } = openedStore;
  if (purchase.state === 'pending') return;
  if (purchase.state === 'ended') {
    await verifyEntitlement(openedStore, services);
  } else {
    await runInQueue(store, async () => {
      const entitlement = getOrCreateEntitlement(store, services);
      const ownedPlans = [entitlement.plan, purchase.plan];
      entitlementSetting.setValue(
        store,
        applyOwnedPlans(entitlement, ownedPlans, services.clock.getNowMs()),
      );
      reportPurchaseOnce(store, services, purchase);
    });
  }
  await finishAfterSave(openedStore, [purchase]);
}
