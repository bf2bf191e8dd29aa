import { SECOND_MS } from '@golden-hour/domain/time';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  scheduledNotificationSchema,
  type NotificationPermission,
  type Notifications,
  type ScheduledNotification,
} from '../services/notifications';

const CHANNEL_NAMES: Record<ScheduledNotification['channel'], string> = {
  bulbTimer: 'Bulb timer',
  reminders: 'Reminders',
};

async function createChannel(channel: ScheduledNotification['channel']): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(channel, {
    name: CHANNEL_NAMES[channel],
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** Android reports `denied` before its first prompt, so `canAskAgain` identifies a refusal. */
function convertPermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Returns undefined for a request that `scheduleNotification` did not create. */
function parseRequest({
  content,
}: ExpoNotifications.NotificationRequest): ScheduledNotification | undefined {
  return scheduledNotificationSchema.safeParse(content.data).data;
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows its prompt only once the app has a channel.
  await Promise.all(scheduledNotificationSchema.shape.channel.options.map(createChannel));
  return convertPermission(await ExpoNotifications.requestPermissionsAsync());
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, fireAtMs, title, body, channel } = notification;
  await createChannel(channel);
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    // iOS stores a date trigger as a delay, so only `data` can give `fireAtMs` back.
    content: { title, body, sound: true, data: notification },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates to a whole second, which would fire early or reject the date as past.
      date: Math.ceil(fireAtMs / SECOND_MS) * SECOND_MS,
      channelId: channel,
    },
  });
}

const subscribeToTaps: Notifications['subscribeToTaps'] = (listener) => {
  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive the same tap.
    ExpoNotifications.clearLastNotificationResponse();
    const tappedNotification = parseRequest(notification.request);
    if (tappedNotification) listener(tappedNotification.route);
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission,
    scheduleNotification,
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    async listScheduledNotifications() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseRequest(request) ?? []);
    },
    subscribeToTaps,
  };
}
