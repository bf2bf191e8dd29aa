import { PAID_PLANS, type PaidPlan } from '@golden-hour/domain/entitlement';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductOrSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import { Duration } from 'luxon';
import type { PlanOffer } from '../../services/billing';

/** The same in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  weekly: 'goldenhour.weekly',
  yearly: 'goldenhour.yearly',
  lifetime: 'goldenhour.lifetime',
};

/** Google Play needs the token of the chosen offer in the purchase request. */
type OfferTerms = Omit<PlanOffer, 'plan'> & { offerToken?: string | null };

async function convertIosSubscription(product: ProductSubscriptionIOS): Promise<OfferTerms> {
  const { displayPrice: priceText, subscriptionGroupIdIOS: groupId, subscriptionOffers } = product;
  const period = subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  )?.period;
  if (
    !period ||
    period.unit === 'unknown' ||
    !groupId ||
    !(await isEligibleForIntroOfferIOS(groupId))
  ) {
    return { priceText, trialDays: null };
  }
  return { priceText, trialDays: Duration.fromObject({ [period.unit]: period.value }).as('days') };
}

function findTrialPeriod({ pricingPhasesAndroid }: SubscriptionOffer): string | undefined {
  return pricingPhasesAndroid?.pricingPhaseList.find(
    ({ priceAmountMicros }) => Number(priceAmountMicros) === 0,
  )?.billingPeriod;
}

/** Google Play lists only the offers that the user is eligible for. */
function convertAndroidSubscription({
  subscriptionOffers,
  displayPrice,
}: ProductSubscriptionAndroid): OfferTerms {
  const offer = subscriptionOffers.find(findTrialPeriod) ?? subscriptionOffers[0];
  const trialPeriod = offer && findTrialPeriod(offer);
  return {
    // The last phase recurs. The first can be "Free".
    priceText: offer?.pricingPhasesAndroid?.pricingPhaseList.at(-1)?.formattedPrice ?? displayPrice,
    trialDays: trialPeriod ? Duration.fromISO(trialPeriod).as('days') : null,
    offerToken: offer?.offerTokenAndroid,
  };
}

async function convertProduct(product: ProductOrSubscription): Promise<OfferTerms> {
  if (product.type === 'in-app') return { priceText: product.displayPrice, trialDays: null };
  return product.platform === 'ios'
    ? convertIosSubscription(product)
    : convertAndroidSubscription(product);
}

function isForSale(product: ProductOrSubscription): boolean {
  return product.platform === 'ios' || (product.productStatusAndroid ?? 'ok') === 'ok';
}

/** Returns the plans that the app store sells to this user. */
export async function fetchOffers(): Promise<(PlanOffer & OfferTerms)[]> {
  const products: ProductOrSubscription[] =
    (await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'all' })) ?? [];
  const offers = [];
  for (const plan of PAID_PLANS) {
    const product = products.filter(isForSale).find(({ id }) => id === PRODUCT_IDS[plan]);
    if (product) offers.push({ plan, ...(await convertProduct(product)) });
  }
  return offers;
}
