import type { PaidPlan } from '@golden-hour/domain/entitlement';
import { useState, type ReactElement } from 'react';
import useSWRMutation from 'swr/mutation';
import type { PlanOffer, PurchaseOutcome } from '../../services/billing';
import { useServices } from '../../services/services';
import { useOpenedStore } from '../../store/store-hooks';
import { verifyEntitlement } from '../../tasks/entitlement';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { formatPrice, PlanOption } from './plan-option';

const DISPLAY_ORDER: PaidPlan[] = ['yearly', 'weekly', 'lifetime'];

function formatRenewalTerms(offer: PlanOffer): string {
  if (offer.plan === 'lifetime')
    return `${offer.priceText} is charged to your store account once. Nothing renews.`;
  const startText =
    offer.trialDays === null ? 'starting now' : `after ${offer.trialDays} free days`;
  return `${formatPrice(offer)} is charged to your store account, ${startText}. It renews automatically unless you cancel in your store account at least 24 hours before the period ends.`;
}

export function PlanChooser({ offers }: { offers: PlanOffer[] }): ReactElement {
  const services = useServices();
  const openedStore = useOpenedStore();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan | null>(null);
  const sortedOffers = DISPLAY_ORDER.flatMap((plan) =>
    offers.filter((offer) => offer.plan === plan),
  );
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? sortedOffers[0];

  const purchase = useSWRMutation<PurchaseOutcome, Error, string, PaidPlan>(
    'purchase',
    async (_key, { arg: plan }) => {
      const outcome = await services.billing.requestPurchase(plan);
      if (outcome === 'alreadyOwned') await verifyEntitlement(openedStore, services);
      return outcome;
    },
    { throwOnError: false },
  );

  return (
    <>
      <Column gap="sm" role="radiogroup" aria-label="Plans">
        {sortedOffers.map((offer) => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </Column>
      {purchase.error && (
        <Notice isError title="The purchase did not go through" message={purchase.error.message} />
      )}
      {purchase.data === 'pending' && (
        <Notice
          title="Waiting for approval"
          message="Everything opens as soon as the payment is approved."
        />
      )}
      {purchase.data === 'alreadyOwned' && (
        <Notice message="The store says that you already have this plan. Tap Restore purchases." />
      )}
      {selectedOffer && (
        <>
          <Button
            label={selectedOffer.trialDays === null ? 'Continue' : 'Start free trial'}
            isBusy={purchase.isMutating}
            onPress={() => purchase.trigger(selectedOffer.plan)}
          />
          <Text variant="caption" color="secondaryText" isCentered>
            {formatRenewalTerms(selectedOffer)}
          </Text>
        </>
      )}
    </>
  );
}
