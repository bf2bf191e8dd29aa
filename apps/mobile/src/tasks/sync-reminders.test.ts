import { createReminderContext, listFireTimes } from '@golden-hour/dev-mobile/testing/reminders';
import { saveReminder } from '../store/reminders';
import { reminderDeliverySetting, remindersTable } from '../store/schema';
import { deleteSpot } from '../store/spots';
import { syncReminders } from './sync-reminders';

async function createSyncedContext(query) {
  const context = await createReminderContext(query);
  await syncReminders(context.store, context.services);
  const { notifications } = context.services;
  return {
    ...context,
    scheduleSpy: jest.spyOn(notifications, 'scheduleNotification'),
    cancelSpy: jest.spyOn(notifications, 'cancelNotification'),
  };
}

it('stores when the reminder fires next', async () => {
  const { store } = await createSyncedContext();

  expect(remindersTable.getRow(store, 'sunset').nextFireAt).toBe('2027-04-09T18:17:00.000Z');
});

it('touches no notification when nothing has changed', async () => {
  const { store, services, scheduleSpy, cancelSpy } = await createSyncedContext();
  services.clock.setTime('2027-04-09T15:00Z');

  await syncReminders(store, services);

  expect([...scheduleSpy.mock.calls, ...cancelSpy.mock.calls]).toEqual([]);
});

it("leaves the bulb timer's notification alone", async () => {
  const { store, services, spot } = await createSyncedContext();
  const fireAtMs = Date.parse('2027-04-09T11:05Z');
  await services.notifications.scheduleNotification({ id: 'bulb', channel: 'bulbTimer', fireAtMs });
  deleteSpot(store, spot);

  await syncReminders(store, services);

  expect(await listFireTimes(services)).toEqual(['2027-04-09T11:05']);
});

it('schedules an identical reminder only once', async () => {
  const { store, services, spot } = await createSyncedContext();
  saveReminder(store, { spotId: spot.id, event: 'sunset', offsetMin: -30 });

  await syncReminders(store, services);

  expect((await listFireTimes(services)).slice(0, 2)).toEqual([
    '2027-04-09T18:17',
    '2027-04-10T18:18',
  ]);
});

it('cancels old notifications before it schedules new ones', async () => {
  const { store, services, spot, scheduleSpy, cancelSpy } = await createSyncedContext();
  saveReminder(store, { spotId: spot.id, event: 'sunrise', offsetMin: 0 }, 'sunset');

  await syncReminders(store, services);

  expect(cancelSpy.mock.invocationCallOrder.at(-1)).toBeLessThan(
    scheduleSpy.mock.invocationCallOrder[0],
  );
});

it('keeps an overdue alarm that Android has yet to deliver', async () => {
  const { store, services, cancelSpy } = await createSyncedContext();
  const pending = await services.notifications.listScheduledNotifications();
  jest.spyOn(services.notifications, 'listScheduledNotifications').mockResolvedValue(pending);
  services.clock.setTime('2027-04-09T18:20Z');

  await syncReminders(store, services);

  expect(cancelSpy).not.toHaveBeenCalled();
});

it('sets every alarm again once exact alarms are allowed', async () => {
  const { store, services, scheduleSpy } = await createSyncedContext({ denied: 'exactAlarms' });
  services.exactAlarms.openSettings();

  await syncReminders(store, services);

  expect(scheduleSpy).toHaveBeenCalledTimes(61);
});

it('stores a failure to schedule', async () => {
  const { store, services } = await createReminderContext();
  jest.spyOn(services.notifications, 'scheduleNotification').mockRejectedValue(new Error('full'));

  await syncReminders(store, services);

  expect(reminderDeliverySetting.getValue(store)).toBe('failed');
});
