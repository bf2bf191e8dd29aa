import type { AnalyticsEvent } from '@golden-hour/api-contract';
import type { EventSink } from '@golden-hour/mobile/src/services/event-sink';
import type { FakeConnectivity } from './connectivity';

export type FakeEventSink = EventSink & { receivedEvents: AnalyticsEvent[] };

export function createFakeEventSink({ createResult }: FakeConnectivity): FakeEventSink {
  const receivedEvents: AnalyticsEvent[] = [];
  return {
    receivedEvents,
    sendEvents: ({ events }) =>
      createResult(() => {
        receivedEvents.push(...events);
        return { storedCount: events.length };
      }),
  };
}
