import type { LocatedReminder, Reminder } from '@golden-hour/domain/reminders';
import { getUniqueId, type Store } from 'tinybase';
import { createSpotSelection, readPlanningLocation } from './planning-location';
import { remindersTable, spotsTable } from './schema';

type ReminderFields = Pick<Reminder, 'spotId' | 'event' | 'offsetMin'>;

/** Saves an enabled reminder. It replaces an identical one, so that nothing fires twice. */
export function saveReminder(store: Store, fields: ReminderFields, id = getUniqueId()): void {
  const duplicates = remindersTable
    .getContent(store)
    .rows.filter(
      ({ spotId, event, offsetMin }) =>
        spotId === fields.spotId && event === fields.event && offsetMin === fields.offsetMin,
    );
  store.transaction(() => {
    duplicates.forEach((duplicate) => remindersTable.deleteRow(store, duplicate.id));
    remindersTable.setRow(store, {
      ...fields,
      id,
      enabled: true,
      nextFireAt: null,
      lastFireAt: null,
    });
  });
}

/** Leaves out a reminder whose spot is unreadable. */
export function readLocatedReminders(store: Store, deviceTimeZone: string): LocatedReminder[] {
  return remindersTable.getContent(store).rows.flatMap((reminder) => {
    const spot = spotsTable.getRow(store, reminder.spotId);
    if (!spot) return [];
    const location = readPlanningLocation(store, createSpotSelection(spot), deviceTimeZone);
    return { reminder, location };
  });
}
