import fc from 'fast-check';
import { bodyArbitrary, locationArbitrary, timeArbitrary } from '../testing/arbitraries';
import { getBodyPosition } from './positions';
import { getApparentAltitudeDeg } from './refraction';
import { computeReferencePosition } from './testing/reference-scan';

const FLORIDA = { lat: 29, lon: -81 };

describe('getBodyPosition', () => {
  it('matches the refracted sun of JPL Horizons within 0.005°', () => {
    const position = getBodyPosition('sun', FLORIDA, Date.parse('2018-06-11T00:00Z'));

    expect(position).toMatchObject({
      azimuthDeg: expect.closeTo(294.4618, 2),
      altitudeDeg: expect.closeTo(3.7798, 2),
    });
  });

  it('matches the airless moon of JPL Horizons within 0.005°', () => {
    const position = getBodyPosition('moon', FLORIDA, Date.parse('2018-08-20T00:00Z'));

    expect(position).toMatchObject({
      azimuthDeg: expect.closeTo(169.8951, 2),
      geometricAltitudeDeg: expect.closeTo(41.0074, 2),
    });
  });

  it('stays within 0.003° of astronomy-engine between cached nodes', () => {
    const property = fc.property(
      bodyArbitrary,
      locationArbitrary,
      timeArbitrary,
      (body, location, timeMs) => {
        const expected = computeReferencePosition(body, location, timeMs);

        const { geometricAltitudeDeg } = getBodyPosition(body, location, timeMs);

        expect(Math.abs(geometricAltitudeDeg - expected.geometricAltitudeDeg)).toBeLessThan(0.003);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('getApparentAltitudeDeg', () => {
  it.each([
    [0, 0.48],
    [45, 45.02],
    [-4, -4],
    [-18, -18],
  ])('turns a geometric altitude of %d° into %d°', (geometricDeg, expectedDeg) => {
    expect(getApparentAltitudeDeg(geometricDeg)).toBeCloseTo(expectedDeg, 2);
  });
});
