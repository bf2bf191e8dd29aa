import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: 'bulb-timer',
  fireAtMs: 1_800_000_000_000,
  title: 'Close the shutter',
  body: 'Your long exposure is complete.',
  channel: 'bulbTimer',
  route: '/nd-calculator',
};
const REQUEST = { content: { data: NOTIFICATION } };
const RESPONSE = { notification: { request: REQUEST } };

describe('permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('maps %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await createNativeNotifications().getPermission()).toBe(expected);
  });

  it('creates the channels for the prompt on Android only', async () => {
    ExpoNotifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    await createNativeNotifications().requestPermission();

    expect(ExpoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
      Platform.select({ ios: [], android: ['bulbTimer', 'reminders'] }),
    );
  });
});

describe('scheduling', () => {
  it('schedules under the stable id with a date trigger', async () => {
    await createNativeNotifications().scheduleNotification(NOTIFICATION);

    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'bulb-timer',
      content: {
        title: NOTIFICATION.title,
        body: NOTIFICATION.body,
        sound: true,
        data: NOTIFICATION,
      },
      trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'bulbTimer' },
    });
  });

  it('rounds the date up to a whole second', async () => {
    await createNativeNotifications().scheduleNotification({ ...NOTIFICATION, fireAtMs: 5001 });

    expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(6000);
  });

  it('rejects when the system refuses a notification', async () => {
    ExpoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Invalid trigger'));

    await expect(createNativeNotifications().scheduleNotification(NOTIFICATION)).rejects.toThrow(
      'Invalid trigger',
    );
  });

  it('cancels by id', async () => {
    await createNativeNotifications().cancelNotification('bulb-timer');

    expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('bulb-timer');
  });

  it('lists only the notifications that it scheduled', async () => {
    ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { content: {} },
      REQUEST,
    ]);

    expect(await createNativeNotifications().listScheduledNotifications()).toEqual([NOTIFICATION]);
  });

  it('presents a notification while the app is open', async () => {
    createNativeNotifications();

    const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('taps', () => {
  it('reports the route of a tap', () => {
    const listener = jest.fn();
    createNativeNotifications().subscribeToTaps(listener);

    ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

    expect(listener).toHaveBeenCalledWith('/nd-calculator');
  });

  it('reports the tap that launched the app', () => {
    const listener = jest.fn();
    ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

    createNativeNotifications().subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith('/nd-calculator');
  });

  it('clears a tap that it has reported', () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

    createNativeNotifications().subscribeToTaps(jest.fn());

    expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
