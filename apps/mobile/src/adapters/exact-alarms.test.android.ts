import notifyKit from 'react-native-notify-kit';
import { nativeExactAlarms } from './exact-alarms';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  default: { getNotificationSettings: jest.fn(), openAlarmPermissionSettings: jest.fn() },
  AndroidNotificationSetting: { NOT_SUPPORTED: -1, DISABLED: 0, ENABLED: 1 },
}));

it.each([
  [-1, true],
  [0, false],
  [1, true],
])('maps the alarm setting %d to %s', async (alarm, expected) => {
  notifyKit.getNotificationSettings.mockResolvedValue({ android: { alarm } });

  expect(await nativeExactAlarms.isAllowed()).toBe(expected);
});

it('opens the system page for alarms', () => {
  nativeExactAlarms.openSettings();

  expect(notifyKit.openAlarmPermissionSettings).toHaveBeenCalled();
});
