import { z } from 'zod';
import type { Unsubscribe } from './app-lifecycle';

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export const scheduledNotificationSchema = z.object({
  id: z.string(),
  fireAtMs: z.number(),
  title: z.string(),
  body: z.string(),
  /** Android lets the user silence each channel separately. */
  channel: z.enum(['bulbTimer', 'reminders']),
  /** The path in the app that a tap opens. */
  route: z.string(),
});
export type ScheduledNotification = z.infer<typeof scheduledNotificationSchema>;

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces any pending notification with the same `id`. `fireAtMs` must be in the future. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  /** Does nothing when no pending notification has this `id`. */
  cancelNotification: (id: string) => Promise<void>;
  /** Returns the pending notifications of every channel. */
  listScheduledNotifications: () => Promise<ScheduledNotification[]>;
  /** Calls `listener` once for each tap, including the one that launched the app. */
  subscribeToTaps: (listener: (route: string) => void) => Unsubscribe;
};
