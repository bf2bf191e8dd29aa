import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useServices } from '../services/services';

export function useIsInForeground(): boolean {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
}

/** Cameras, sensors and timers run only while this is true. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsInForeground() && isFocused;
}
