import { openStore } from '@golden-hour/mobile/src/store/open-store';
import { saveReminder } from '@golden-hour/mobile/src/store/reminders';
import { createFakeServices } from '../fakes/fake-services';
import { launchOptionsSchema } from '../launch-options';
import { addSpot } from './spots';

/** Saves a spot at Westminster with the reminder "sunset". On 9 April 2027 it is due at 18:17 UTC. */
export function addSunsetReminder(store, spotFields) {
  const spot = addSpot(store, spotFields);
  saveReminder(store, { spotId: spot.id, event: 'sunset', offsetMin: -30 }, 'sunset');
  return spot;
}

/** Returns the UTC times ("2027-04-09T18:17") of the pending notifications, in order. */
export async function listFireTimes({ notifications }) {
  const pending = await notifications.listScheduledNotifications();
  return pending.map(({ fireAtMs }) => new Date(fireAtMs).toISOString().slice(0, 16)).sort();
}

/** Returns fakes and a store with the sunset reminder, at noon on 9 April 2027, without screens. */
export async function createReminderContext(query) {
  const options = launchOptionsSchema.parse({ now: '2027-04-09T11:00:00Z', ...query });
  const services = createFakeServices(options);
  const { store } = await openStore(services.storage);
  await services.notifications.requestPermission();
  return { services, store, spot: addSunsetReminder(store) };
}
