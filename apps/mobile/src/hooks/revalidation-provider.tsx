import { useMemo, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { SWRConfig } from 'swr';
import { useServices } from '../services/services';

/** Makes SWR revalidate when the app returns to the foreground or joins a network. */
export function RevalidationProvider({ children }: PropsWithChildren): ReactElement {
  const { appLifecycle, connectivity } = useServices();
  const configuration = useMemo<ComponentProps<typeof SWRConfig>['value']>(
    () => ({
      // SWR calls `initFocus` and `initReconnect` only for a custom cache provider.
      provider: () => new Map(),
      isVisible: appLifecycle.isInForeground,
      initFocus: appLifecycle.subscribe,
      initReconnect: connectivity.subscribeToReconnect,
      // The system can report a working network as unknown, so a request is always attempted.
      isOnline: () => true,
      // A request that has just failed must not suppress the one after a reconnect.
      dedupingInterval: 0,
    }),
    [appLifecycle, connectivity],
  );
  return <SWRConfig value={configuration}>{children}</SWRConfig>;
}
