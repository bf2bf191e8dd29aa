import type { Clock } from '@golden-hour/mobile/src/services/clock';
import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@golden-hour/mobile/src/services/notifications';
import type { LaunchOptions } from '../launch-options';
import { createObservable } from './observable';

export type FakeNotifications = Notifications & {
  setPermission: (permission: NotificationPermission) => void;
  tapNotification: (notification: ScheduledNotification) => void;
};

/** Records what is scheduled, and displays nothing. */
export function createFakeNotifications(
  { denied }: LaunchOptions,
  clock: Clock,
): FakeNotifications {
  const notificationsById = new Map<string, ScheduledNotification>();
  const tappedRoute = createObservable('/');
  let permission: NotificationPermission = denied.includes('notifications')
    ? 'denied'
    : 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    async scheduleNotification(notification) {
      if (notification.fireAtMs <= clock.getNowMs()) {
        throw new RangeError(`fireAtMs must be in the future, received ${notification.fireAtMs}`);
      }
      notificationsById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    listScheduledNotifications: async () =>
      [...notificationsById.values()].filter(({ fireAtMs }) => fireAtMs > clock.getNowMs()),
    subscribeToTaps: (listener) => tappedRoute.subscribe(() => listener(tappedRoute.getValue())),
    setPermission(changedPermission) {
      permission = changedPermission;
    },
    tapNotification: ({ route }) => tappedRoute.setValue(route),
  };
}
