import { useEffect } from 'react';
import { useIsInForeground } from '../../hooks/use-foreground';
import { useServices } from '../../services/services';
import { lastLocationSetting } from '../../store/schema';
import { useStore } from '../../store/store-hooks';

/** While the current position is selected, updates it at launch and on each return to the app. */
export function usePositionRefresh(): void {
  const { geolocation } = useServices();
  const store = useStore();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    const isFollowingDevice = (): boolean => lastLocationSetting.getValue(store)?.kind === 'device';
    if (!isInForeground || !isFollowingDevice()) return;
    void geolocation.getPositionIfPermitted().then((result) => {
      // The user can select another location while the fix is pending.
      if (result.status !== 'found' || !isFollowingDevice()) return;
      lastLocationSetting.setValue(store, { kind: 'device', ...result.location });
    });
  }, [geolocation, isInForeground, store]);
}
