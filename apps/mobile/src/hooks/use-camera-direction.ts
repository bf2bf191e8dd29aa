import type { Direction, GeoLocation } from '@golden-hour/domain/geo';
import {
  applyOrientationOffset,
  computeCalibrationOffset,
  computeDeviceOrientation,
  getMagneticDeclinationDeg,
  type Attitude,
  type DeviceOrientation,
} from '@golden-hour/domain/orientation';
import { HOUR_MS } from '@golden-hour/domain/time';
import { useEffect, useMemo, useState } from 'react';
import type { CompassAccuracy } from '../services/orientation-sensor';
import { useServices } from '../services/services';
import { compassCalibrationSetting } from '../store/schema';
import { useSetting } from '../store/store-hooks';
import { useNowMs } from './use-clock';
import { useIsScreenActive } from './use-foreground';

const SMOOTHING_SAMPLE_COUNT = 5;
/** Compass error comes from nearby metal, so a calibration holds only for one visit. */
const CALIBRATION_LIFETIME_MS = HOUR_MS;

export type OrientationReading = DeviceOrientation & {
  status: 'ready';
  accuracy: CompassAccuracy | 'calibrated';
  /** Takes the true direction of the camera. Returns false when it is implausibly far away. */
  calibrateCompass: (actualDirection: Direction) => boolean;
};

export type OrientationState =
  OrientationReading | { status: 'pending' } | { status: 'unavailable' };

type SensorSamples = { isAvailable: boolean; attitudes: Attitude[]; accuracy: CompassAccuracy };

function useSensorSamples(): SensorSamples {
  const { orientationSensor } = useServices();
  const isActive = useIsScreenActive();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const [attitudes, setAttitudes] = useState<Attitude[]>([]);
  const [accuracy, setAccuracy] = useState<CompassAccuracy>('unknown');

  useEffect(() => void orientationSensor.isAvailable().then(setIsAvailable), [orientationSensor]);
  useEffect(() => {
    if (!isActive || !isAvailable) return;
    const stopAccuracy = orientationSensor.watchAccuracy(setAccuracy);
    const stopAttitude = orientationSensor.watchAttitude((attitude) => {
      setAttitudes((previous) => [...previous, attitude].slice(-SMOOTHING_SAMPLE_COUNT));
    });
    return () => {
      stopAccuracy();
      stopAttitude();
    };
  }, [isActive, isAvailable, orientationSensor]);

  return { isAvailable: isAvailable !== false, attitudes, accuracy };
}

/**
 * Returns the phone's orientation from true north at `location`. It renders on every sensor sample,
 * so call it in a small component.
 */
export function useCameraDirection({ lat, lon }: GeoLocation): OrientationState {
  const { isAvailable, attitudes, accuracy } = useSensorSamples();
  const [calibration, setCalibration] = useSetting(compassCalibrationSetting);
  const nowMs = useNowMs();
  const declinationDeg = useMemo(
    () => getMagneticDeclinationDeg({ lat, lon }, nowMs),
    [lat, lon, nowMs],
  );

  const magneticOrientation = computeDeviceOrientation(attitudes);
  if (!magneticOrientation) return { status: isAvailable ? 'pending' : 'unavailable' };

  const trueOrientation = applyOrientationOffset(magneticOrientation, {
    azimuthDeg: declinationDeg,
    altitudeDeg: 0,
  });
  const isCalibrated =
    calibration !== null && Math.abs(nowMs - calibration.timeMs) < CALIBRATION_LIFETIME_MS;
  return {
    ...(isCalibrated ? applyOrientationOffset(trueOrientation, calibration) : trueOrientation),
    status: 'ready',
    accuracy: isCalibrated ? 'calibrated' : accuracy,
    calibrateCompass(actualDirection) {
      const offset = computeCalibrationOffset(trueOrientation.cameraDirection, actualDirection);
      if (offset) setCalibration({ ...offset, timeMs: nowMs });
      return offset !== null;
    },
  };
}
