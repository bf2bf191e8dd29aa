import * as Iap from 'expo-iap';
import { nativeBilling } from './billing';

jest.mock('expo-iap');

const YEARLY_ID = 'goldenhour.yearly';
const PURCHASE = { id: 'transaction-1', productId: YEARLY_ID, purchaseState: 'purchased' };
const PAID_PHASE = {
  priceAmountMicros: '29990000',
  formattedPrice: '29,99 €',
  billingPeriod: 'P1Y',
};
const FREE_PHASE = { priceAmountMicros: '0', formattedPrice: 'Free', billingPeriod: 'P1W' };
const BASE_OFFER = {
  offerTokenAndroid: 'base',
  pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] },
};
const TRIAL_OFFER = {
  offerTokenAndroid: 'trial',
  pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, PAID_PHASE] },
};
const ANDROID_PRODUCT = {
  id: YEARLY_ID,
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [BASE_OFFER, TRIAL_OFFER],
};
const IOS_PRODUCT = {
  id: YEARLY_ID,
  type: 'subs',
  platform: 'ios',
  displayPrice: '29,99 €',
  subscriptionGroupIdIOS: 'group',
  subscriptionOffers: [
    { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } },
  ],
};

const emitPurchase = (purchase) => Iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (error) => Iap.purchaseErrorListener.mock.lastCall[0](error);

beforeEach(() => {
  Iap.initConnection.mockResolvedValue(true);
  Iap.fetchProducts.mockResolvedValue([ANDROID_PRODUCT]);
  Iap.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  Iap.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
  Iap.requestPurchase.mockImplementation(async () => emitPurchase(PURCHASE));
  Iap.isEligibleForIntroOfferIOS.mockImplementation(async (groupId) => groupId === 'group');
});

describe('listOffers', () => {
  it.each([
    ['an eligible iOS user', IOS_PRODUCT, 7],
    ['an ineligible iOS user', { ...IOS_PRODUCT, subscriptionGroupIdIOS: 'used' }, null],
    ['an eligible Android user', ANDROID_PRODUCT, 7],
    ['an ineligible Android user', { ...ANDROID_PRODUCT, subscriptionOffers: [BASE_OFFER] }, null],
  ])('maps the yearly plan for %s', async (_user, product, trialDays) => {
    Iap.fetchProducts.mockResolvedValue([product]);

    expect(await nativeBilling.listOffers()).toMatchObject([
      { plan: 'yearly', priceText: '29,99 €', trialDays },
    ]);
  });
});

describe('listPurchases', () => {
  it.each([
    [{}, { plan: 'yearly', state: 'valid', isUnacknowledged: false }],
    [{ purchaseState: 'pending' }, { state: 'pending' }],
    [{ purchaseState: 'unknown' }, { state: 'ended' }],
    [{ expirationDateIOS: 1 }, { state: 'ended' }],
    [
      { expirationDateIOS: 1, renewalInfoIOS: { gracePeriodExpirationDate: 9e12 } },
      { state: 'valid' },
    ],
    [{ revocationDateIOS: 1 }, { state: 'ended' }],
    [{ isSuspendedAndroid: true }, { state: 'ended' }],
    [{ isAcknowledgedAndroid: false }, { isUnacknowledged: true }],
    [{ transactionReasonIOS: 'RENEWAL' }, { isRenewal: true }],
  ])('maps %j to %j', async (fields, expectedFields) => {
    Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, ...fields }]);

    expect(await nativeBilling.listPurchases()).toMatchObject([expectedFields]);
  });

  it('rejects when a dropped connection cannot be reopened', async () => {
    Iap.getAvailablePurchases.mockRejectedValueOnce(new Error('Service disconnected'));
    await Promise.allSettled([nativeBilling.listPurchases()]);
    Iap.initConnection.mockResolvedValue(false);

    await expect(nativeBilling.listPurchases()).rejects.toThrow('not available');
  });
});

describe('requestPurchase', () => {
  it('requests the trial offer', async () => {
    await nativeBilling.requestPurchase('yearly');

    expect(Iap.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers).toEqual([
      { sku: YEARLY_ID, offerToken: 'trial' },
    ]);
  });

  it.each([
    ['purchased', () => emitPurchase(PURCHASE)],
    ['pending', () => emitPurchase({ ...PURCHASE, purchaseState: 'pending' })],
    ['pending', () => emitError({ code: Iap.ErrorCode.DeferredPayment })],
    ['alreadyOwned', () => emitError({ code: Iap.ErrorCode.AlreadyOwned })],
    ['cancelled', () => Promise.reject({ code: Iap.ErrorCode.UserCancelled })],
  ])('resolves to %s (%#)', async (expectedOutcome, respond) => {
    Iap.requestPurchase.mockImplementation(async () => respond());

    expect(await nativeBilling.requestPurchase('yearly')).toBe(expectedOutcome);
  });

  it('listens for a transaction that StoreKit delivered before', async () => {
    await nativeBilling.requestPurchase('yearly');

    expect(Iap.purchaseUpdatedListener.mock.lastCall[1]).toEqual({ dedupeTransactionIOS: false });
  });

  it('rejects with the message of a store error', async () => {
    Iap.requestPurchase.mockImplementation(async () =>
      emitError({ code: Iap.ErrorCode.NetworkError, message: 'Offline' }),
    );

    await expect(nativeBilling.requestPurchase('lifetime')).rejects.toThrow('Offline');
  });
});
