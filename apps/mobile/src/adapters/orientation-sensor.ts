import {
  getForegroundPermissionsAsync,
  watchHeadingAsync,
  type LocationSubscription,
} from 'expo-location';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';
import type { CompassAccuracy, OrientationSensor } from '../services/orientation-sensor';

const UPDATE_INTERVAL_MS = 60;
/** The world's x axis points north on iOS, and east on Android. */
const ALPHA_OFFSET_RAD = Platform.OS === 'ios' ? Math.PI / 2 : 0;
/** Indexed by the accuracy that expo-location reports. */
const ACCURACY_LEVELS: CompassAccuracy[] = ['low', 'low', 'medium', 'high'];

/** Reports only the accuracy, since the heading itself is unusable on an upright phone. */
async function subscribeToHeading(
  listener: (accuracy: CompassAccuracy) => void,
): Promise<LocationSubscription> {
  // Without the permission, Android returns a subscription whose removal is an unhandled rejection.
  const { granted } = await getForegroundPermissionsAsync();
  if (!granted) throw new Error('watchHeadingAsync requires the location permission');
  return watchHeadingAsync(({ accuracy }) => listener(ACCURACY_LEVELS[accuracy] ?? 'unknown'));
}

export const nativeOrientationSensor: OrientationSensor = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  watchAttitude(listener) {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    // Despite its type, an early Android event can lack `rotation`.
    const subscription = DeviceMotion.addListener(
      ({ rotation }: Partial<DeviceMotionMeasurement>) => {
        if (!rotation) return;
        listener({
          alphaRad: rotation.alpha + ALPHA_OFFSET_RAD,
          betaRad: rotation.beta,
          gammaRad: rotation.gamma,
        });
      },
    );
    return () => subscription.remove();
  },
  watchAccuracy(listener) {
    const pendingSubscription = subscribeToHeading(listener).catch(() => listener('unknown'));
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
