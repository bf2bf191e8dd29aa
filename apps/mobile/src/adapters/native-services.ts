import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import type { Services } from '../services/services';
import { nativeAppLifecycle } from './app-lifecycle';
import { nativeBilling } from './billing/billing';
import { readBuildConfig } from './build-config';
import { nativeCamera, NativeCameraView } from './camera';
import { nativeClock } from './clock';
import { nativeConnectivity } from './connectivity';
import { NativeDateTimePicker } from './date-time-picker';
import { nativeDialogs } from './dialogs';
import { nativeExactAlarms } from './exact-alarms';
import { nativeExternalLinks } from './external-links';
import { nativeFiles } from './files';
import { nativeGeolocation } from './geolocation';
import { nativeHaptics } from './haptics';
import { createNativeLiveCountdown } from './live-countdown';
import { NativeMapView } from './map/map-view';
import { createHttpServices } from './http-services';
import { nativeOrientationSensor } from './orientation-sensor';
import { nativePhotoLibrary } from './photo-library';
import { createNativeNotifications } from './notifications';
import { nativeSharing } from './sharing';
import { createSqliteRowStorage } from './sqlite-row-storage';
import { createNativeWatch } from './watch';
import { createNativeWidgets } from './widgets';

export function createNativeServices(): Services {
  const config = readBuildConfig();
  return {
    ...createHttpServices(config.EXPO_PUBLIC_API_URL),
    appearance: Appearance,
    appLifecycle: nativeAppLifecycle,
    billing: nativeBilling,
    camera: nativeCamera,
    clock: nativeClock,
    connectivity: nativeConnectivity,
    dialogs: nativeDialogs,
    exactAlarms: nativeExactAlarms,
    externalLinks: nativeExternalLinks,
    files: nativeFiles,
    geolocation: nativeGeolocation,
    haptics: nativeHaptics,
    legalUrls: { terms: config.EXPO_PUBLIC_TERMS_URL, privacy: config.EXPO_PUBLIC_PRIVACY_URL },
    liveCountdown: createNativeLiveCountdown(),
    notifications: createNativeNotifications(),
    orientationSensor: nativeOrientationSensor,
    photoLibrary: nativePhotoLibrary,
    sharing: nativeSharing,
    splashScreen: { hide: SplashScreen.hide },
    storage: createSqliteRowStorage(),
    watch: createNativeWatch(),
    widgets: createNativeWidgets(),
    CameraView: NativeCameraView,
    DateTimePicker: NativeDateTimePicker,
    MapView: NativeMapView,
  };
}
