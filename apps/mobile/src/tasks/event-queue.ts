import { MAX_EVENT_BATCH_SIZE, type AnalyticsEvent } from '@golden-hour/api-contract';
import { DAY_MS } from '@golden-hour/domain/time';
import { getUniqueId, type Store } from 'tinybase';
import type { Services } from '../services/services';
import { getOrCreateInstallId } from '../store/install-id';
import { queuedEventsTable } from '../store/schema';
import { createSerialQueue } from './serial-queue';

const MAX_EVENT_AGE_MS = DAY_MS;

type EventServices = Pick<Services, 'clock' | 'eventSink'>;

/** Overlapping flushes would send the same events. */
const runInQueue = createSerialQueue();

function deleteEvents(store: Store, events: AnalyticsEvent[]): void {
  const eventIds = events.map(({ id }) => id);
  queuedEventsTable.deleteRows(store, eventIds);
}

function deleteExpiredEvents(store: Store, nowMs: number): void {
  const { rows } = queuedEventsTable.getContent(store);
  const isExpired = ({ occurredAt }: AnalyticsEvent): boolean =>
    nowMs - Date.parse(occurredAt) > MAX_EVENT_AGE_MS;
  deleteEvents(store, rows.filter(isExpired));
}

async function sendQueuedEvents(store: Store, { clock, eventSink }: EventServices): Promise<void> {
  deleteExpiredEvents(store, clock.getNowMs());
  const { rows } = queuedEventsTable.getContent(store);
  for (let index = 0; index < rows.length; index += MAX_EVENT_BATCH_SIZE) {
    const events = rows.slice(index, index + MAX_EVENT_BATCH_SIZE);
    const result = await eventSink.sendEvents({ installId: getOrCreateInstallId(store), events });
    if (result.status !== 'ok') return;
    deleteEvents(store, events);
  }
}

/** Sends the events of the last 24 hours, and drops older ones. A failed batch stays queued. */
export function flushEvents(store: Store, services: EventServices): Promise<void> {
  return runInQueue(store, () => sendQueuedEvents(store, services));
}

/** Adds an event to the persisted queue, then tries to send the queue. */
export function trackEvent(
  store: Store,
  services: EventServices,
  name: AnalyticsEvent['name'],
): Promise<void> {
  const occurredAt = new Date(services.clock.getNowMs()).toISOString();
  queuedEventsTable.setRow(store, { id: getUniqueId(), name, occurredAt });
  return flushEvents(store, services);
}
