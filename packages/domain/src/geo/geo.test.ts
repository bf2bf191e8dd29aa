import {
  formatAltitude,
  formatBearing,
  formatCoordinates,
  getAzimuthDifferenceDeg,
  normalizeAzimuthDeg,
} from '.';

it.each([
  [-10, 350],
  [360, 0],
  [725, 5],
  [-1e-15, 0],
  [12.3, 12.3],
])('normalizes azimuth %d to %d', (azimuthDeg, expectedDeg) => {
  expect(normalizeAzimuthDeg(azimuthDeg)).toBe(expectedDeg);
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 180, 90],
])('turns from %d to %d by %d degrees', (fromDeg, toDeg, expectedDeg) => {
  expect(getAzimuthDifferenceDeg(fromDeg, toDeg)).toBe(expectedDeg);
});

it.each([
  [269.4, '269° W'],
  [359.7, '0° N'],
  [337.4, '337° NW'],
])('formats azimuth %d as %s', (azimuthDeg, expected) => {
  expect(formatBearing(azimuthDeg)).toBe(expected);
});

it.each([
  [14.24, '14.2° high'],
  [-3, '3.0° below'],
  [-0.04, 'on the horizon'],
])('formats altitude %d as %s', (altitudeDeg, expected) => {
  expect(formatAltitude(altitudeDeg)).toBe(expected);
});

it('formats coordinates with hemisphere letters', () => {
  expect(formatCoordinates({ lat: -33.8568, lon: -0.12 })).toBe('33.8568° S, 0.1200° W');
});
