import { planReminders, type PlannedNotification } from '@golden-hour/domain/reminders';
import { HOUR_MS } from '@golden-hour/domain/time';
import type { Store } from 'tinybase';
import type { ScheduledNotification } from '../services/notifications';
import type { Services } from '../services/services';
import { readLocatedReminders } from '../store/reminders';
import { reminderDeliverySetting, remindersTable, type ReminderDelivery } from '../store/schema';
import { createSerialQueue } from './serial-queue';

type ReminderServices = Pick<Services, 'clock' | 'exactAlarms' | 'notifications'>;

/** Android delivers an inexact alarm up to this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;
const COMPARED_KEYS = ['id', 'fireAtMs', 'title', 'body', 'route'] as const;

const runInQueue = createSerialQueue();
/** The outcome of the last reconciliation in this process. */
const lastDeliveries = new WeakMap<Store, ReminderDelivery>();

function addRoute({ moment, ...content }: PlannedNotification): ScheduledNotification {
  const route = moment
    ? `/moment?timeMs=${moment.timeMs}&spotId=${encodeURIComponent(moment.spotId)}`
    : '/reminders';
  return { ...content, channel: 'reminders', route };
}

/** Plans from the stored reminders, and stores when each one fires next. */
function planNotifications(store: Store, { clock }: ReminderServices): ScheduledNotification[] {
  const deviceTimeZone = clock.getTimeZone();
  const { reminders, notifications } = planReminders(readLocatedReminders(store, deviceTimeZone), {
    nowMs: clock.getNowMs(),
    deviceTimeZone,
    uses24HourClock: clock.uses24HourClock(),
  });
  store.transaction(() => reminders.forEach((reminder) => remindersTable.setRow(store, reminder)));
  return notifications.map(addRoute);
}

async function reconcileNotifications(
  { clock, notifications }: ReminderServices,
  planned: ScheduledNotification[],
  shouldRewriteAll: boolean,
): Promise<void> {
  const allPending = await notifications.listScheduledNotifications();
  const pending = allPending.filter(({ channel }) => channel === 'reminders');
  const plannedIds = new Set(planned.map(({ id }) => id));

  // Cancelling comes first, because iOS discards notifications beyond its limit.
  for (const { id, fireAtMs } of pending) {
    const overdueMs = clock.getNowMs() - fireAtMs;
    const isAwaitingDelivery = overdueMs >= 0 && overdueMs < MAX_DELIVERY_DELAY_MS;
    if (!plannedIds.has(id) && !isAwaitingDelivery) await notifications.cancelNotification(id);
  }
  for (const notification of planned) {
    const isPending = pending.some((other) =>
      COMPARED_KEYS.every((key) => other[key] === notification[key]),
    );
    const hasPassed = notification.fireAtMs <= clock.getNowMs();
    if (hasPassed || (isPending && !shouldRewriteAll)) continue;
    await notifications.scheduleNotification(notification);
  }
}

async function scheduleReminders(
  store: Store,
  services: ReminderServices,
): Promise<ReminderDelivery> {
  const { exactAlarms, notifications } = services;
  const permission = await notifications.getPermission();
  if (permission !== 'granted') {
    await reconcileNotifications(services, [], false);
    return permission;
  }
  const delivery = exactAlarms && !(await exactAlarms.isAllowed()) ? 'inexact' : 'onTime';
  // Android still lists an alarm that a force stop has dropped, and never makes an inexact one
  // exact. Its alarms are therefore set again after a launch and after a change of permission.
  const shouldRewriteAll = exactAlarms !== null && lastDeliveries.get(store) !== delivery;
  await reconcileNotifications(services, planNotifications(store, services), shouldRewriteAll);
  lastDeliveries.set(store, delivery);
  return delivery;
}

/**
 * Makes the pending notifications of the `reminders` channel match the stored reminders. The
 * outcome, including a failure, is stored for the reminder list to show.
 */
export function syncReminders(store: Store, services: ReminderServices): Promise<void> {
  return runInQueue(store, async () => {
    const delivery = await scheduleReminders(store, services).catch(() => 'failed' as const);
    reminderDeliverySetting.setValue(store, delivery);
  });
}
