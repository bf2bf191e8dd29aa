import type { Store } from 'tinybase';
import type { Services } from '../../services/services';
import { reminderDeliverySetting } from '../../store/schema';
import { syncReminders } from '../../tasks/sync-reminders';

export const EXACT_ALARMS_REQUEST = {
  title: 'Reminders may come late',
  message: 'Allow “Alarms & reminders”, or Android can delay them by up to an hour.',
  confirmLabel: 'Allow alarms',
};

/** Asks for notifications, schedules the reminders, and then asks for exact alarms if needed. */
export async function requestReminderPermissions(store: Store, services: Services): Promise<void> {
  const { dialogs, exactAlarms, notifications } = services;
  // The sync reads the outcome. After a failed prompt, the list offers to ask again.
  await Promise.allSettled([notifications.requestPermission()]);
  await syncReminders(store, services);
  if (reminderDeliverySetting.getValue(store) !== 'inexact') return;
  if (await dialogs.requestConfirmation(EXACT_ALARMS_REQUEST)) exactAlarms?.openSettings();
}
