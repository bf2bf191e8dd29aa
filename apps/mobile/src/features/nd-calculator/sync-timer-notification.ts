import type { Store } from 'tinybase';
import type { Services } from '../../services/services';
import { bulbTimerSetting } from '../../store/schema';

const NOTIFICATION_ID = 'bulb-timer';

/** Why the end of the timer may go unnoticed while the app is in the background. */
export type TimerAlertFailure = 'denied' | 'inexact' | 'failed';

/** Makes the pending notification match the stored timer. It can be called any number of times. */
export async function syncTimerNotification(
  { clock, exactAlarms, notifications }: Services,
  store: Store,
): Promise<TimerAlertFailure | null> {
  const permission = await notifications.getPermission();
  // Read after the wait, during which the user can cancel the timer.
  const timer = bulbTimerSetting.getValue(store);
  if (!timer) {
    await notifications.cancelNotification(NOTIFICATION_ID);
    return null;
  }
  if (timer.endMs <= clock.getNowMs()) return null;
  if (permission !== 'granted') return 'denied';

  await notifications.scheduleNotification({
    id: NOTIFICATION_ID,
    fireAtMs: timer.endMs,
    title: 'Close the shutter',
    body: 'Your long exposure is complete.',
    channel: 'bulbTimer',
    route: '/nd-calculator',
  });
  return exactAlarms && !(await exactAlarms.isAllowed()) ? 'inexact' : null;
}
