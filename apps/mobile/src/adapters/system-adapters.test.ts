import { notificationAsync, selectionAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { Alert, AppState, Linking } from 'react-native';
import { nativeAppLifecycle } from './app-lifecycle';
import { nativeClock } from './clock';
import { nativeDialogs } from './dialogs';
import { nativeExternalLinks } from './external-links';
import { nativeHaptics } from './haptics';

jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.spyOn(Alert, 'alert').mockImplementation();

describe('nativeClock', () => {
  it('returns the time zone of the device', () => {
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Kathmandu' }]);

    expect(nativeClock.getTimeZone()).toBe('Asia/Kathmandu');
  });

  it.each([null, 'Nowhere/Land'])(
    'uses the zone of Intl when the device reports %p',
    (timeZone) => {
      getCalendars.mockReturnValue([{ timeZone }]);

      expect(nativeClock.getTimeZone()).toBe(Intl.DateTimeFormat().resolvedOptions().timeZone);
    },
  );

  it.each([
    [false, false],
    [null, true],
  ])('maps uses24hourClock %p to %p', (uses24hourClock, expected) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);

    expect(nativeClock.uses24HourClock()).toBe(expected);
  });
});

describe('nativeDialogs', () => {
  it.each([
    ['the confirm button', true, (buttons) => buttons[1].onPress()],
    ['Cancel', false, (buttons) => buttons[0].onPress()],
    ['the Android back button', false, (_buttons, options) => options.onDismiss()],
  ])('resolves %s to %p', async (_input, expected, respond) => {
    const result = nativeDialogs.requestConfirmation({
      title: 'Delete?',
      message: '',
      confirmLabel: 'Delete',
    });

    respond(...Alert.alert.mock.lastCall.slice(2));

    expect(await result).toBe(expected);
  });
});

describe('nativeAppLifecycle', () => {
  it.each([
    ['background', 1],
    ['inactive', 0],
  ])('reports a change from active to %s %d times', (state, expectedCallCount) => {
    const listener = jest.fn();
    AppState.currentState = 'active';
    nativeAppLifecycle.subscribe(listener);

    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('nativeHaptics', () => {
  it('plays a tick as selection feedback', () => {
    nativeHaptics.playTick();

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('plays a success as notification feedback', () => {
    nativeHaptics.playSuccess();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});

describe('nativeExternalLinks', () => {
  it('shows an alert when the system settings fail to open', async () => {
    Linking.openSettings.mockRejectedValue(new Error('Could not open the Settings'));

    nativeExternalLinks.openAppSettings();
    await new Promise(setImmediate);

    expect(Alert.alert).toHaveBeenCalledWith('Settings did not open', expect.any(String));
  });

  it('shows the address when no app can open it', async () => {
    Linking.openURL.mockRejectedValue(new Error('No Activity found'));

    nativeExternalLinks.openUrl('https://example.com/terms');
    await new Promise(setImmediate);

    expect(Alert.alert).toHaveBeenCalledWith(expect.any(String), 'https://example.com/terms');
  });
});
