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

type EntitlementServices = Pick<Services, 'billing' | 'clock' | 'eventSink'>;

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

function saveOwnedPlans(
  store: Store,
  services: EntitlementServices,
  ownedPlans: Entitlement['plan'][],
): Entitlement {
  const nowMs = services.clock.getNowMs();
  const entitlement = applyOwnedPlans(getOrCreateEntitlement(store, services), ownedPlans, nowMs);
  entitlementSetting.setValue(store, entitlement);
  return entitlement;
}

/** Asks the app store what the user owns. When it is unreachable, the last answer stays. */
export async function verifyEntitlement(
  openedStore: OpenedStore,
  services: EntitlementServices,
): Promise<'active' | 'inactive' | 'unreachable'> {
  const { store } = openedStore;
  const initialEntitlement = getOrCreateEntitlement(store, services);
  const purchases = await services.billing.listPurchases().catch(() => null);
  if (!purchases) return 'unreachable';

  // The response can lack a purchase that was delivered during the request.
  const latestEntitlement = getOrCreateEntitlement(store, services);
  const deliveredPlan = latestEntitlement === initialEntitlement ? 'none' : latestEntitlement.plan;
  const validPurchases = purchases.filter(({ state }) => state === 'valid');
  const ownedPlans = [deliveredPlan, ...validPurchases.map(({ plan }) => plan)];
  const { active } = saveOwnedPlans(store, services, ownedPlans);

  const unacknowledgedPurchases = validPurchases.filter(({ isUnacknowledged }) => isUnacknowledged);
  unacknowledgedPurchases.forEach((purchase) => reportPurchaseOnce(store, services, purchase));
  await finishAfterSave(openedStore, unacknowledgedPurchases);
  return active ? 'active' : 'inactive';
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
    saveOwnedPlans(store, services, [getOrCreateEntitlement(store, services).plan, purchase.plan]);
    reportPurchaseOnce(store, services, purchase);
  }
  await finishAfterSave(openedStore, [purchase]);
}
