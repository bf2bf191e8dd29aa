import { countTrialDaysLeft } from '@golden-hour/domain/entitlement';
import { useIsFocused } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactElement } from 'react';
import useSWR from 'swr';
import { useNowMs } from '../../hooks/use-clock';
import { useServices } from '../../services/services';
import { entitlementSetting, treatmentsSetting } from '../../store/schema';
import { useSetting, useStore } from '../../store/store-hooks';
import { trackEvent } from '../../tasks/event-queue';
import { Button } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { HeroCard } from '../../ui/hero-card';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { LegalLinks } from './legal-links';
import { PlanChooser } from './plan-chooser';
import { RestoreButton } from './restore-button';

export const PAYWALL_TITLE = 'Your plan';

function PlanOffers(): ReactElement {
  const services = useServices();
  const store = useStore();
  const isFocused = useIsFocused();
  const {
    data: offers = [],
    isValidating,
    mutate,
  } = useSWR('planOffers', () => services.billing.listOffers(), { shouldRetryOnError: false });

  useEffect(() => {
    if (isFocused) void trackEvent(store, services, 'paywall_shown');
  }, [isFocused, services, store]);

  if (offers.length > 0) return <PlanChooser offers={offers} />;
  if (isValidating) return <LoadingState message="Getting the prices" />;
  return (
    <EmptyState
      glyph={CloudOff}
      title="The store cannot be reached"
      message="Prices need a connection to the app store."
    >
      <Button label="Try again" onPress={() => mutate()} />
    </EmptyState>
  );
}

/** The body of a gated screen, or of `PaywallSheet`. */
export function Paywall(): ReactElement {
  const [{ paywallCopy }] = useSetting(treatmentsSetting);
  const [entitlement] = useSetting(entitlementSetting);
  const nowMs = useNowMs();
  const hasTrialEnded = entitlement !== null && countTrialDaysLeft(entitlement, nowMs) === 0;

  // A paying user whose last verification is too old needs a connection, not a second purchase.
  if (entitlement?.active) {
    return (
      <ScrollContent>
        <Notice
          title="Confirming your plan"
          message="The app store has not confirmed your plan for seven days. Everything opens again as soon as it can be reached."
        />
        <RestoreButton />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <HeroCard
        tone="golden"
        overline={hasTrialEnded ? 'Your free days have ended' : 'After your free days'}
        headline={paywallCopy.headline}
        lines={[paywallCopy.body]}
      />
      <PlanOffers />
      <RestoreButton />
      <Text variant="caption" color="secondaryText" isCentered>
        Without a plan, you can still view, export and delete what you saved, and your reminders
        keep coming.
      </Text>
      <LegalLinks />
    </ScrollContent>
  );
}

export function PaywallSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title={PAYWALL_TITLE} onClose={onClose}>
      <Paywall />
    </Sheet>
  );
}
