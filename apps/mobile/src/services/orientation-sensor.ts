import type { Attitude } from '@golden-hour/domain/orientation';
import type { Unsubscribe } from './app-lifecycle';

export type CompassAccuracy = 'unknown' | 'low' | 'medium' | 'high';

export type OrientationSensor = {
  isAvailable: () => Promise<boolean>;
  /** Reports the attitude relative to magnetic north. */
  watchAttitude: (listener: (attitude: Attitude) => void) => Unsubscribe;
  watchAccuracy: (listener: (accuracy: CompassAccuracy) => void) => Unsubscribe;
};
