import notifyKit, { AndroidNotificationSetting } from 'react-native-notify-kit';
import type { ExactAlarms } from '../services/exact-alarms';

export const nativeExactAlarms: ExactAlarms | null = {
  async isAllowed() {
    const { android } = await notifyKit.getNotificationSettings();
    // Before Android 12 the setting does not exist, and every alarm is exact.
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  },
  openSettings: () => void notifyKit.openAlarmPermissionSettings(),
};
