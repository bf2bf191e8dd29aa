import { countTrialDaysLeft, PLAN_NAMES } from '@golden-hour/domain/entitlement';
import { formatCount } from '@golden-hour/domain/units';
import { useState, type ReactElement } from 'react';
import { PaywallSheet } from '../../components/paywall/paywall';
import { RestoreButton } from '../../components/paywall/restore-button';
import { useNowMs } from '../../hooks/use-clock';
import { useServices } from '../../services/services';
import { entitlementSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { Button } from '../../ui/button';
import { HeroCard } from '../../ui/hero-card';

function formatDaysLeft(dayCount: number): string {
  return dayCount === 0 ? 'Ended' : `${formatCount(dayCount, 'day')} left`;
}

function TrialCard({ dayCount }: { dayCount: number }): ReactElement {
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  return (
    <HeroCard tone="golden" overline="Free trial" headline={formatDaysLeft(dayCount)}>
      <Button label="See the plans" variant="secondary" onPress={() => setIsPaywallOpen(true)} />
      {isPaywallOpen && <PaywallSheet onClose={() => setIsPaywallOpen(false)} />}
    </HeroCard>
  );
}

export function PlanSection(): ReactElement | null {
  const { billing, externalLinks } = useServices();
  const [entitlement] = useSetting(entitlementSetting);
  const nowMs = useNowMs();
  if (!entitlement) return null;

  const { plan } = entitlement;
  return (
    <>
      {plan === 'none' ? (
        <TrialCard dayCount={countTrialDaysLeft(entitlement, nowMs)} />
      ) : (
        <HeroCard tone="golden" overline="Your plan" headline={PLAN_NAMES[plan]}>
          {/* A lifetime owner can still have an earlier subscription to cancel. */}
          <Button
            label="Manage subscriptions"
            variant="secondary"
            onPress={() => externalLinks.openUrl(billing.subscriptionsUrl)}
          />
        </HeroCard>
      )}
      <RestoreButton />
    </>
  );
}
