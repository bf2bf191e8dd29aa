import { hasFeatureAccess } from '@golden-hour/domain/entitlement';
import { entitlementSetting } from '../store/schema';
import { useSetting } from '../store/store-hooks';
import { useNowMs } from './use-clock';

export function useHasFeatureAccess(): boolean {
  const [entitlement] = useSetting(entitlementSetting);
  const nowMs = useNowMs();
  // The entitlement is null only in the first moments of the first launch.
  return entitlement === null || hasFeatureAccess(entitlement, nowMs);
}
