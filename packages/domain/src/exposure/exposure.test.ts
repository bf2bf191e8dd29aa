import fc from 'fast-check';
import {
  computeFilteredExposureSec,
  formatExposureTime,
  formatExposureWithUnits,
  formatFilterStack,
  formatShutterSpeed,
  parseFilterStops,
  parseShutterSpeed,
  SHUTTER_SPEEDS_SEC,
} from '.';

describe('computeFilteredExposureSec', () => {
  it.each([
    [1 / 60, [10], 17.0667],
    [1 / 1000, [3], 0.008],
    [0.5, [6, 3], 256],
    [1, [0.5], 1.4142],
    [2, [], 2],
  ])('turns %d s behind %j stops into %d s', (baseSec, filterStops, expectedSec) => {
    expect(computeFilteredExposureSec(baseSec, filterStops)).toBeCloseTo(expectedSec, 4);
  });
});

describe('formatExposureTime', () => {
  it.each([
    [1 / 8000, '0.00013 s'],
    [0.008, '0.008 s'],
    [0.049, '0.049 s'],
    [0.133, '0.1 s'],
    [2, '2.0 s'],
    [17.0667, '17.1 s'],
    [59.94, '59.9 s'],
    [59.96, '1:00'],
    [119.6, '2:00'],
    [256, '4:16'],
    [3599.6, '60:00'],
    [3600, '60:00'],
  ])('formats %d s as %s', (exposureSec, expected) => {
    expect(formatExposureTime(exposureSec)).toBe(expected);
  });
});

describe('formatExposureWithUnits', () => {
  it.each([
    [34.1, '34 s'],
    [256, '4 min 16 s'],
    [3600, '1 h'],
    [4096, '1 h 8 min 16 s'],
  ])('formats %d s as %s', (exposureSec, expected) => {
    expect(formatExposureWithUnits(exposureSec)).toBe(expected);
  });
});

describe('formatShutterSpeed', () => {
  it.each([
    [0.00001, '1/8000'],
    [0.008, '1/125'],
    [0.133, '1/8'],
    [0.533, '0.5"'],
    [17.4, '20"'],
    [500, '30"'],
  ])('gives the camera setting nearest to %d s', (exposureSec, expected) => {
    expect(formatShutterSpeed(exposureSec)).toBe(expected);
  });

  it('formats every speed of the scale so that it parses back', () => {
    const results = SHUTTER_SPEEDS_SEC.map(formatShutterSpeed).map(parseShutterSpeed);

    expect(results.map(({ value }) => value)).toEqual(SHUTTER_SPEEDS_SEC);
  });
});

describe('parseShutterSpeed', () => {
  it.each([
    ['1/60', 1 / 60],
    [' 1 / 250 s ', 0.004],
    ['1/2.5', 0.4],
    ['1/1.000', 0.001],
    ['1/1,000', 0.001],
    ['1/1 000', 0.001],

    ['0,5', 0.5],
    ['.5', 0.5],
    ['0"5', 0.5],
    ['2"', 2],
    ['2”', 2],
    ['2s', 2],
    ['30 Sec', 30],
  ])('reads %s', (text, value) => {
    expect(parseShutterSpeed(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['0', /more than zero/],
    ['−1/60', /more than zero/],
    ['', /such as 1\/60/],
    ['fast', /such as 1\/60/],
    ['1/2/3', /such as 1\/60/],
    ['1½', /such as 1\/60/],
    ['1/0', /from 1\/100000 to 3600 seconds/],
    ['99999', /from 1\/100000 to 3600 seconds/],
    ['1,000', /comma is unclear/],
  ])('rejects "%s"', (text, message) => {
    expect(parseShutterSpeed(text)).toEqual({ ok: false, message: expect.stringMatching(message) });
  });

  it('accepts no text as a speed that is zero, negative or infinite', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0169/.,-" se'), maxLength: 8 });

    const results = fc.sample(textArbitrary, { seed: 1, numRuns: 3000 }).map(parseShutterSpeed);

    expect(results.filter(({ ok, value }) => ok && !(value > 0 && value <= 3600))).toEqual([]);
  });
});

describe('parseFilterStops', () => {
  it.each([
    ['6,6', 6.6],
    ['1.33', 1.3],
    ['10 stops', 10],
  ])('reads %s', (text, value) => {
    expect(parseFilterStops(text)).toEqual({ ok: true, value });
  });

  it.each(['0', '-3', '1000', 'dark'])('rejects %s', (text) => {
    expect(parseFilterStops(text)).toEqual({
      ok: false,
      message: 'Enter a number from 0.1 to 24.',
    });
  });
});

describe('formatFilterStack', () => {
  it.each([
    [[1], '1 stop'],
    [[0.1, 0.2], '0.1 + 0.2 = 0.3 stops'],
  ])('formats %j', (filterStops, expected) => {
    expect(formatFilterStack(filterStops)).toBe(expected);
  });
});
