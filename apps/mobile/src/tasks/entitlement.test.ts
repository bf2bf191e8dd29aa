import { createFakeServices } from '@golden-hour/dev-mobile/fakes/fake-services';
import { launchOptionsSchema } from '@golden-hour/dev-mobile/launch-options';
import { openStore } from '../store/open-store';
import { entitlementSetting, queuedEventsTable } from '../store/schema';
import { recordPurchase, verifyEntitlement } from './entitlement';

let services;
let openedStore;

beforeEach(async () => {
  services = createFakeServices(launchOptionsSchema.parse({}));
  // Events stay in the queue, where the tests count them.
  services.eventSink.sendEvents = async () => ({ status: 'unreachable' });
  openedStore = await openStore(services.storage);
});

const getEntitlement = () => entitlementSetting.getValue(openedStore.store);
const countEvents = (eventName) =>
  queuedEventsTable.getContent(openedStore.store).rows.filter(({ name }) => name === eventName)
    .length;

describe('verifyEntitlement', () => {
  it('reports the start of the trial once', async () => {
    await verifyEntitlement(openedStore, services);
    await verifyEntitlement(openedStore, services);

    expect(countEvents('trial_started')).toBe(1);
  });

  it('acknowledges a purchase that completed while the app was closed', async () => {
    const purchase = services.billing.addPurchase('weekly');

    await verifyEntitlement(openedStore, services);

    expect(purchase.isUnacknowledged).toBe(false);
  });

  it('keeps the last state when the store is unreachable', async () => {
    await recordPurchase(openedStore, services, services.billing.addPurchase('weekly'));
    const expectedEntitlement = getEntitlement();
    services.connectivity.setIsOnline(false);

    await verifyEntitlement(openedStore, services);

    expect(getEntitlement()).toBe(expectedEntitlement);
  });

  it('does not revoke a purchase that arrives while it waits', async () => {
    services.billing.listPurchases = () =>
      new Promise((resolve) => setImmediate(() => resolve([])));

    await Promise.all([
      verifyEntitlement(openedStore, services),
      recordPurchase(openedStore, services, services.billing.addPurchase('weekly')),
    ]);

    expect(getEntitlement().plan).toBe('weekly');
  });
});

describe('recordPurchase', () => {
  it('leaves the transaction unfinished when the save fails', async () => {
    const purchase = services.billing.addPurchase('yearly');
    services.storage.setState('full');

    await recordPurchase(openedStore, services, purchase);

    expect(purchase.isUnacknowledged).toBe(true);
  });

  it('grants a purchase while a verification gets no response', async () => {
    services.billing.listPurchases = () => new Promise(() => {});
    void verifyEntitlement(openedStore, services);

    void recordPurchase(openedStore, services, services.billing.addPurchase('yearly'));
    await new Promise(setImmediate);

    expect(getEntitlement().plan).toBe('yearly');
  });

  it('reports a duplicate delivery once', async () => {
    const purchase = services.billing.addPurchase('yearly');

    await Promise.all([
      recordPurchase(openedStore, services, purchase),
      recordPurchase(openedStore, services, purchase),
    ]);

    expect(countEvents('purchase_done')).toBe(1);
  });

  it('does not report a renewal', async () => {
    await recordPurchase(openedStore, services, {
      ...services.billing.addPurchase('weekly'),
      isRenewal: true,
    });

    expect(countEvents('purchase_done')).toBe(0);
  });

  it('grants nothing for a pending purchase', async () => {
    await verifyEntitlement(openedStore, services);

    await recordPurchase(openedStore, services, {
      ...services.billing.addPurchase('weekly'),
      state: 'pending',
    });

    expect(getEntitlement().active).toBe(false);
  });

  it('ends access when an expiry is delivered', async () => {
    const purchase = services.billing.addPurchase('weekly');
    await recordPurchase(openedStore, services, purchase);
    purchase.state = 'ended';

    await recordPurchase(openedStore, services, purchase);

    expect(getEntitlement().active).toBe(false);
  });
});
