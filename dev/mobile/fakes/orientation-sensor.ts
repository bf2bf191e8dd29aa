import { RADIANS_PER_DEGREE, type Direction } from '@golden-hour/domain/geo';
import { getMagneticDeclinationDeg } from '@golden-hour/domain/orientation';
import type { OrientationSensor } from '@golden-hour/mobile/src/services/orientation-sensor';
import type { LaunchOptions } from '../launch-options';
import { createObservable, type Observable } from './observable';

/** Enough equal samples to pass the app's smoothing at once. */
const SAMPLES_PER_CHANGE = 5;

export type FakeOrientationSensor = OrientationSensor & {
  /** The true direction of the rear camera. */
  cameraDirection: Observable<Direction>;
};

export function createFakeOrientationSensor({
  compass,
  location,
  now,
  orientation,
}: LaunchOptions): FakeOrientationSensor {
  const cameraDirection = createObservable(orientation);
  const declinationDeg = getMagneticDeclinationDeg(location, now ?? Date.now());
  return {
    cameraDirection,
    isAvailable: async () => compass !== 'none',
    watchAttitude(listener) {
      function emitSamples(): void {
        const { azimuthDeg, altitudeDeg } = cameraDirection.getValue();
        const alphaRad = (declinationDeg - azimuthDeg) * RADIANS_PER_DEGREE;
        const betaRad = (90 + altitudeDeg) * RADIANS_PER_DEGREE;
        for (let index = 0; index < SAMPLES_PER_CHANGE; index += 1)
          listener({ alphaRad, betaRad, gammaRad: 0 });
      }
      emitSamples();
      return cameraDirection.subscribe(emitSamples);
    },
    watchAccuracy(listener) {
      if (compass !== 'none') listener(compass);
      return () => undefined;
    },
  };
}
