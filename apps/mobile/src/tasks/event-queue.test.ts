import { eventBatchSchema } from '@golden-hour/api-contract';
import { createTaskContext } from '@golden-hour/dev-mobile/testing/network-task-context';
import { flushEvents, trackEvent } from './event-queue';

let store, services, reopenStore, sendEvents;

beforeEach(async () => {
  ({ store, services, reopenStore } = await createTaskContext());
  services.clock.setTime('2027-04-09T10:00:00Z');
  sendEvents = jest.spyOn(services.eventSink, 'sendEvents');
});

async function trackEventsOffline(eventCount) {
  services.connectivity.setIsOnline(false);
  await Promise.all(
    Array.from({ length: eventCount }, () => trackEvent(store, services, 'paywall_shown')),
  );
  services.connectivity.setIsOnline(true);
  sendEvents.mockClear();
}

it('sends an event once', async () => {
  await trackEvent(store, services, 'trial_started');

  await flushEvents(store, services);

  expect(services.eventSink.receivedEvents).toMatchObject([{ name: 'trial_started' }]);
});

it('sends an event once when two flushes overlap', async () => {
  await Promise.all([trackEvent(store, services, 'trial_started'), flushEvents(store, services)]);

  expect(services.eventSink.receivedEvents).toHaveLength(1);
});

it('sends a batch that the contract accepts', async () => {
  await trackEvent(store, services, 'purchase_done');

  expect(eventBatchSchema.safeParse(sendEvents.mock.lastCall[0]).error).toBeUndefined();
});

it('keeps the install id across a restart', async () => {
  await trackEvent(store, services, 'trial_started');

  await trackEvent(await reopenStore(), services, 'paywall_shown');

  const [[firstBatch], [secondBatch]] = sendEvents.mock.calls;
  expect(secondBatch.installId).toBe(firstBatch.installId);
});

it('keeps an unsent event across a restart', async () => {
  await trackEventsOffline(1);

  await flushEvents(await reopenStore(), services);

  expect(services.eventSink.receivedEvents).toMatchObject([{ name: 'paywall_shown' }]);
});

it.each([
  ['2027-04-10T09:59:00Z', 1],
  ['2027-04-10T10:01:00Z', 0],
])('at %s, sends %d events of the previous day', async (isoTime, expectedCount) => {
  await trackEventsOffline(1);
  services.clock.setTime(isoTime);

  await flushEvents(store, services);

  expect(services.eventSink.receivedEvents).toHaveLength(expectedCount);
});

it('splits a long queue into batches of 50', async () => {
  await trackEventsOffline(60);

  await flushEvents(store, services);

  expect(sendEvents.mock.calls.map(([batch]) => batch.events.length)).toEqual([50, 10]);
});
