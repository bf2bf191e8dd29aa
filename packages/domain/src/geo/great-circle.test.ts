import fc from 'fast-check';
import { getAzimuthDifferenceDeg, getBearingDeg, getDestination, getDistanceM } from '.';

const ORIGIN = { lat: 0, lon: 0 };
const createRangeArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const routeArbitrary = fc.record({
  from: fc.record({ lat: createRangeArbitrary(-85, 85), lon: createRangeArbitrary(-180, 180) }),
  bearingDeg: createRangeArbitrary(0, 360),
  distanceM: createRangeArbitrary(5, 300_000),
});

it('measures one degree of the equator', () => {
  expect(getDistanceM(ORIGIN, { lat: 0, lon: 1 })).toBeCloseTo(111_319.5, 0);
});

it('measures the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_319.5, 0);
});

it.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: 0, lon: -1 }, 270],
])('gives the bearing of %j as %d°', (to, expectedDeg) => {
  expect(getBearingDeg(ORIGIN, to)).toBeCloseTo(expectedDeg);
});

it('puts a destination at the given distance', () => {
  const property = fc.property(routeArbitrary, ({ from, bearingDeg, distanceM }) => {
    const destination = getDestination(from, bearingDeg, distanceM);

    expect(getDistanceM(from, destination)).toBeCloseTo(distanceM, 1);
  });

  fc.assert(property, { seed: 1 });
});

it('puts a destination on the given bearing', () => {
  const property = fc.property(routeArbitrary, ({ from, bearingDeg, distanceM }) => {
    const destination = getDestination(from, bearingDeg, distanceM);

    expect(getAzimuthDifferenceDeg(bearingDeg, getBearingDeg(from, destination))).toBeCloseTo(0);
  });

  fc.assert(property, { seed: 1 });
});
