import { useEffect } from 'react';
import { useServices } from '../services/services';
import { useStore } from '../store/store-hooks';
import { startReminderSync, startTimelineSync } from '../tasks/device-sync';
import { dismissEndedCountdown } from '../tasks/live-countdown';
import { useIsInForeground } from './use-foreground';

/** Keeps the reminders, the widgets, the watch and the live countdown in step with the store. */
export function useDeviceSync(): void {
  const services = useServices();
  const store = useStore();
  const isInForeground = useIsInForeground();

  useEffect(() => startReminderSync(store, services), [services, store]);
  useEffect(() => startTimelineSync(store, services), [services, store]);
  useEffect(() => {
    if (!isInForeground) return;
    dismissEndedCountdown(store, services).catch((error: unknown) =>
      console.warn('dismissEndedCountdown failed, and runs again on the next foreground', error),
    );
  }, [isInForeground, services, store]);
}
