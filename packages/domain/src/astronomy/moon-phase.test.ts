import { Body, Illumination } from 'astronomy-engine';
import fc from 'fast-check';
import { timeArbitrary } from '../testing/arbitraries';
import { matchTime } from '../testing/times';
import { findNextMoonPhaseMs, formatMoonPhaseName, getMoonIllumination } from './moon-phase';

describe('getMoonIllumination', () => {
  it.each([
    ['2020-01-29T13:00Z', 0.1908],
    ['2020-03-15T15:00Z', 0.584],
  ])('matches NASA at %s', (time, expectedFraction) => {
    expect(getMoonIllumination(Date.parse(time)).illuminatedFraction).toBeCloseTo(
      expectedFraction,
      3,
    );
  });

  it('matches astronomy-engine at any time', () => {
    fc.assert(
      fc.property(timeArbitrary, (timeMs) => {
        const expectedFraction = Illumination(Body.Moon, new Date(timeMs)).phase_fraction;
        expect(getMoonIllumination(timeMs).illuminatedFraction).toBeCloseTo(expectedFraction, 3);
      }),
      { seed: 1 },
    );
  });

  // USNO: full moon at 2027-03-22 10:44, new moon at 2027-04-06 23:51.
  it.each([
    ['2027-03-22T10:34Z', true],
    ['2027-03-22T10:54Z', false],
    ['2027-04-06T23:41Z', false],
    ['2027-04-07T00:01Z', true],
  ])('at %s reports isWaxing %s', (time, expected) => {
    expect(getMoonIllumination(Date.parse(time)).isWaxing).toBe(expected);
  });
});

describe('formatMoonPhaseName', () => {
  it.each([
    [0.005, false, 'New moon'],
    [0.09, true, 'Waxing crescent'],
    [0.52, true, 'First quarter'],
    [0.8, true, 'Waxing gibbous'],
    [0.995, true, 'Full moon'],
    [0.8, false, 'Waning gibbous'],
    [0.47, false, 'Last quarter'],
    [0.2, false, 'Waning crescent'],
  ])('names a fraction of %d with isWaxing %s', (illuminatedFraction, isWaxing, expected) => {
    expect(formatMoonPhaseName({ illuminatedFraction, isWaxing })).toBe(expected);
  });
});

describe('findNextMoonPhaseMs', () => {
  it.each([
    ['full', '2027-03-22T10:44Z'],
    ['new', '2027-04-06T23:51Z'],
  ])('matches the %s moon of USNO', (phase, expectedTime) => {
    expect(findNextMoonPhaseMs(phase, Date.parse('2027-03-10'))).toEqual(
      matchTime(expectedTime, 90),
    );
  });
});
