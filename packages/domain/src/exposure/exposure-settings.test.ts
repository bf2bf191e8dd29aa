import fc from 'fast-check';
import { computeExposureValue, findHandheldSettings } from '.';

const PRIME_LENS = { focalLengthMm: 85, widestFNumber: 1.8 };

describe('computeExposureValue', () => {
  it.each([
    [{ iso: 100, shutterSec: 1, fNumber: 1 }, 0],
    [{ iso: 100, shutterSec: 1 / 128, fNumber: 16 }, 15],
    [{ iso: 800, shutterSec: 1 / 128, fNumber: 16 }, 12],
  ])('gives %j the value %d', (settings, expected) => {
    expect(computeExposureValue(settings)).toBe(expected);
  });
});

describe('findHandheldSettings', () => {
  it.each([
    ['stops down in glare', 17, { iso: 100, shutterSec: 1 / 4000, fNumber: 5.6 }],
    ['keeps the preferred aperture by day', 12, { iso: 100, shutterSec: 1 / 500, fNumber: 2.8 }],
    ['opens the lens before raising the ISO', 9.6, { iso: 100, shutterSec: 1 / 200, fNumber: 2 }],
    ['raises the ISO last', 5.3, { iso: 1600, shutterSec: 1 / 200, fNumber: 1.8 }],
    ['returns null in the dark', 1, null],
  ])('%s', (_case, exposureValue, expected) => {
    expect(findHandheldSettings(exposureValue, PRIME_LENS, 2.8)).toEqual(expected);
  });

  describe('for any light or lens', () => {
    const inputArbitrary = fc.record({
      exposureValue: fc.integer({ min: 0, max: 1900 }).map((hundredths) => hundredths / 100),
      focalLengthMm: fc.integer({ min: 10, max: 600 }),
      widestFNumber: fc.constantFrom(1, 1.4, 1.7, 2.8, 3.5, 5.6, 8),
    });
    const results = fc
      .sample(inputArbitrary, { seed: 1, numRuns: 2000 })
      .map((input) => ({ ...input, ...findHandheldSettings(input.exposureValue, input, 2.8) }));
    const foundResults = results.filter(({ iso }) => iso !== undefined);

    it('finds settings from EV 10', () => {
      expect(results.filter(({ iso, exposureValue }) => !iso && exposureValue >= 10)).toEqual([]);
    });

    it('stays within a third of a stop', () => {
      const errorsStops = foundResults.map(({ iso, shutterSec, fNumber, exposureValue }) =>
        Math.abs(Math.log2((100 * fNumber ** 2) / (shutterSec * iso)) - exposureValue),
      );

      expect(Math.max(...errorsStops)).toBeLessThanOrEqual(1 / 3);
    });

    it('stays within the widest aperture', () => {
      expect(foundResults.filter(({ fNumber, widestFNumber }) => fNumber < widestFNumber)).toEqual(
        [],
      );
    });

    it('stays one stop faster than the reciprocal rule', () => {
      expect(
        foundResults.filter(({ shutterSec, focalLengthMm }) => shutterSec > 0.5 / focalLengthMm),
      ).toEqual([]);
    });
  });
});
