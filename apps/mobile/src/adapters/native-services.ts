import * as SplashScreen from 'expo-splash-screen';
import type { Services } from '../services/services';
import { nativeAppLifecycle } from './app-lifecycle';
import { nativeClock } from './clock';
import { NativeDateTimePicker } from './date-time-picker';
import { nativeDialogs } from './dialogs';
import { nativeExternalLinks } from './external-links';
import { nativeGeolocation } from './geolocation';
import { nativeHaptics } from './haptics';
import { createSqliteRowStorage } from './sqlite-row-storage';

export function createNativeServices(): Services {
  return {
    appLifecycle: nativeAppLifecycle,
    clock: nativeClock,
    dialogs: nativeDialogs,
    externalLinks: nativeExternalLinks,
    geolocation: nativeGeolocation,
    haptics: nativeHaptics,
    splashScreen: { hide: SplashScreen.hide },
    storage: createSqliteRowStorage(),
    DateTimePicker: NativeDateTimePicker,
  };
}
