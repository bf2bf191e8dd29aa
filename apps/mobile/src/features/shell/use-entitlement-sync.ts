import { useEffect } from 'react';
import { useIsInForeground } from '../../hooks/use-foreground';
import { useServices } from '../../services/services';
import { useOpenedStore } from '../../store/store-hooks';
import { recordPurchase, verifyEntitlement } from '../../tasks/entitlement';

/** Records delivered purchases, and verifies at launch, on return to the app and on reconnect. */
export function useEntitlementSync(): void {
  const services = useServices();
  const openedStore = useOpenedStore();
  const isInForeground = useIsInForeground();

  // Subscribes before the first verification, whose connection replays unfinished transactions.
  useEffect(
    () =>
      services.billing.subscribeToPurchases((purchase) =>
        recordPurchase(openedStore, services, purchase),
      ),
    [openedStore, services],
  );

  useEffect(() => {
    if (!isInForeground) return;
    const startVerification = (): void => void verifyEntitlement(openedStore, services);
    startVerification();
    return services.connectivity.subscribeToReconnect(startVerification);
  }, [isInForeground, openedStore, services]);
}
