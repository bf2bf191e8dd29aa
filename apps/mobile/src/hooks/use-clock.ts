import { MINUTE_MS, type TimeFormat } from '@golden-hour/domain/time';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../services/services';
import { useIsScreenActive } from './use-foreground';

/** Returns the time, rounded down to `resolutionMs`. It ticks while the screen is active. */
export function useNowMs(resolutionMs = MINUTE_MS): number {
  const { clock } = useServices();
  const isActive = useIsScreenActive();
  const subscribeToTicks = useCallback(
    (listener: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      const emitTick = (): void => {
        listener();
        timeoutId = setTimeout(emitTick, resolutionMs - (clock.getNowMs() % resolutionMs));
      };
      if (isActive) emitTick();
      return () => clearTimeout(timeoutId);
    },
    [clock, isActive, resolutionMs],
  );
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getNowMs() / resolutionMs) * resolutionMs,
  );
}

/** The zone and the clock format change in the system settings, so both are read on return. */
export function useDeviceTimeZone(): string {
  const { appLifecycle, clock } = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, clock.getTimeZone);
}

export function useTimeFormat(timeZone: string): TimeFormat {
  const { appLifecycle, clock } = useServices();
  const uses24HourClock = useSyncExternalStore(appLifecycle.subscribe, clock.uses24HourClock);
  return useMemo(() => ({ timeZone, uses24HourClock }), [timeZone, uses24HourClock]);
}
