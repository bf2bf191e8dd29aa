import { SECOND_MS, type Interval } from '@golden-hour/domain/time';
import { useCallback, useEffect, useState } from 'react';
import { useIsInForeground } from '../../hooks/use-foreground';
import { useServices } from '../../services/services';
import { bulbTimerSetting } from '../../store/schema';
import { useSetting, useStore } from '../../store/store-hooks';
import { syncTimerNotification, type TimerAlertFailure } from './sync-timer-notification';

type BulbTimer = {
  /** Stays set after its end, until `clearTimer`. */
  timer: Interval | null;
  alertFailure: TimerAlertFailure | null;
  startTimer: (exposureSec: number) => void;
  clearTimer: () => void;
};

/** The timer is two stored instants, so it stays right while JavaScript is suspended. */
export function useBulbTimer(): BulbTimer {
  const services = useServices();
  const store = useStore();
  const isInForeground = useIsInForeground();
  const [timer, setTimer] = useSetting(bulbTimerSetting);
  const [alertFailure, setAlertFailure] = useState<TimerAlertFailure | null>(null);

  const syncNotification = useCallback(() => {
    syncTimerNotification(services, store).then(setAlertFailure, () => setAlertFailure('failed'));
  }, [services, store]);

  // The user can grant a permission in the system settings while the timer runs.
  useEffect(() => {
    if (isInForeground) syncNotification();
  }, [isInForeground, syncNotification]);

  return {
    timer,
    alertFailure: timer && alertFailure,
    startTimer(exposureSec) {
      // The shutter opens at the tap, so the timer does not wait for the permission prompt.
      const startMs = services.clock.getNowMs();
      setTimer({ startMs, endMs: startMs + Math.round(exposureSec) * SECOND_MS });
      services.notifications
        .requestPermission()
        .then(syncNotification, () => setAlertFailure('failed'));
    },
    clearTimer() {
      setTimer(null);
      syncNotification();
    },
  };
}
