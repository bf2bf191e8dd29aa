import { HOUR_MS } from '@golden-hour/domain/time';
import useSWR from 'swr';
import { useServices } from '../services/services';
import { useStore } from '../store/store-hooks';
import { flushEvents } from '../tasks/event-queue';
import { refreshTreatments } from '../tasks/refresh-treatments';

/** Fetches the treatments and sends queued events: at launch, on return and on reconnect. */
export function useServerSync(): void {
  const store = useStore();
  const services = useServices();
  useSWR('treatments', () => refreshTreatments(store, services), {
    focusThrottleInterval: HOUR_MS,
  });
  useSWR('events', () => flushEvents(store, services));
}
