import { computeDeviceOrientation } from '@golden-hour/domain/orientation';
import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { nativeOrientationSensor } from './orientation-sensor';

jest.mock('expo-location');
jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

beforeEach(() => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

function emitMotion(measurement) {
  const attitudes = [];
  nativeOrientationSensor.watchAttitude((attitude) => attitudes.push(attitude));
  DeviceMotion.addListener.mock.lastCall[0](measurement);
  return attitudes;
}

it('maps an upright phone with zero yaw to the azimuth of its platform', () => {
  const attitudes = emitMotion({ rotation: { alpha: 0, beta: Math.PI / 2, gamma: 0 } });

  expect(computeDeviceOrientation(attitudes).cameraDirection.azimuthDeg).toBeCloseTo(
    { ios: 270, android: 0 }[Platform.OS],
  );
});

it('skips an event without a rotation', () => {
  expect(emitMotion({})).toEqual([]);
});

it.each([
  [3, 'high'],
  [0, 'low'],
  [-1, 'unknown'],
])('maps heading accuracy %d to %s', async (accuracy, expectedLevel) => {
  watchHeadingAsync.mockImplementation(async (callback) => callback({ accuracy }));

  expect(await new Promise(nativeOrientationSensor.watchAccuracy)).toBe(expectedLevel);
});

it('reports unknown accuracy without location permission', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await new Promise(nativeOrientationSensor.watchAccuracy)).toBe('unknown');
});

it('starts no heading subscription without location permission', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await new Promise(nativeOrientationSensor.watchAccuracy);

  expect(watchHeadingAsync).not.toHaveBeenCalled();
});

it('removes a heading subscription that starts after unsubscribing', async () => {
  const remove = jest.fn();
  watchHeadingAsync.mockResolvedValue({ remove });

  nativeOrientationSensor.watchAccuracy(jest.fn())();
  await new Promise(setImmediate);

  expect(remove).toHaveBeenCalled();
});
