import notifyKit, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import type { LiveCountdown } from '../services/live-countdown';
import { WIDGET_COLORS } from '../widgets/widget-colors';

const NOTIFICATION_ID = 'live-countdown';
const CHANNEL_ID = 'liveCountdown';
/** The drawable that the config plugin of expo-notifications generates. */
const SMALL_ICON = 'notification_icon';

async function requestDisplayPermission(): Promise<boolean> {
  // The lock screen can hide a channel of lower importance. This one has no sound.
  await notifyKit.createChannel({
    id: CHANNEL_ID,
    name: 'Live countdown',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  });
  const { authorizationStatus } = await notifyKit.requestPermission();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return false;
  return !(await notifyKit.isChannelBlocked(CHANNEL_ID));
}

export function createNativeLiveCountdown(): LiveCountdown {
  return {
    async startCountdown({ name, phase, timeText, locationText, endMs }) {
      if (!(await requestDisplayPermission())) return 'denied';
      await notifyKit.displayNotification({
        id: NOTIFICATION_ID,
        title: `Until ${name.toLowerCase()} ends`,
        body: escapeHtml(`${timeText} · ${locationText}`),
        android: {
          channelId: CHANNEL_ID,
          smallIcon: SMALL_ICON,
          color: WIDGET_COLORS[phase],
          visibility: AndroidVisibility.PUBLIC,
          ongoing: true,
          autoCancel: false,
          showChronometer: true,
          chronometerDirection: 'down',
          timestamp: endMs,
          // The window can end while the permission prompt is open, and the library rejects 0.
          timeoutAfter: Math.max(1, endMs - Date.now()),
        },
      });
      return 'started';
    },
    stopCountdown: () => notifyKit.cancelDisplayedNotification(NOTIFICATION_ID),
    async isDisplayed() {
      const notifications = await notifyKit.getDisplayedNotifications();
      return notifications.some(({ id }) => id === NOTIFICATION_ID);
    },
  };
}

/** The library parses the body as HTML, and a spot's name can contain markup. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
