import fc from 'fast-check';
import { parseCoordinates } from '.';
import { formatCoordinates } from '../geo';

it.each([
  '51.5, -0.12',
  '51.5,-0.12',
  '51.5 -0.12',
  '  51.5\t−0.12\n',
  '51,5 -0,12',
  '51,5; -0,12',
  '51,5, -0,12',
  '51,5,-0,12',
  '(51.5, -0.12)',
  'geo:51.5,-0.12',
  'Lat: 51.5, Long: -0.12',
  'lon=-0.12 lat=51.5',
  '51.5° N, 0.12° W',
  '51,5° N, 0,12° W',
  '51.5n 0.12w',
  '51.5N0.12W',
  'N51.5 W0.12',
  '0.12W 51.5N',
  '\u202a51.5, -0.12\u202c',
  `51°30'00"N 0°07'12"W`,
  '51° 30′ 0″ N, 0° 7′ 12″ W',
  '51º30’00”N 0º07’12”W',
  `N 51° 30.000' W 000° 07.200'`,
  'N 51° 30.000 W 000° 07.200',
  '51 30 0 N 0 7 12 W',
  `51°30' -0°7'12"`,
  '51:30:00 -0:07:12',
])('parses %j as London', (text) => {
  expect(parseCoordinates(text)).toEqual({
    ok: true,
    value: { lat: expect.closeTo(51.5, 9), lon: expect.closeTo(-0.12, 9) },
  });
});

it.each(['48,137 11,575', '48,137,11,575'])('parses the decimal commas in "%s"', (text) => {
  expect(parseCoordinates(text).value).toEqual({ lat: 48.137, lon: 11.575 });
});

it.each(['51,5', '51,5 N', '48,1,11'])('reports "%s" as ambiguous', (text) => {
  expect(parseCoordinates(text).message).toMatch(/more than one way/);
});

it.each(['', 'London', '51.5', '51.5N 0.12S', '-51.5N 0.12W', `51°75'N 0°7'W`, '1.5 2.5 3.5'])(
  'shows the expected format for "%s"',
  (text) => {
    expect(parseCoordinates(text).message).toMatch(/^Enter latitude, then longitude/);
  },
);

it.each([
  ['151.2, -33.8', /^Latitude/],
  ['33.8, 181', /^Longitude/],
])('names the axis that is out of range in "%s"', (text, expectedMessage) => {
  expect(parseCoordinates(text).message).toMatch(expectedMessage);
});

it('parses any location that formatCoordinates wrote', () => {
  const locationArbitrary = fc.record({
    lat: fc.integer({ min: -900_000, max: 900_000 }).map((value) => value / 10_000),
    lon: fc.integer({ min: -1_800_000, max: 1_800_000 }).map((value) => value / 10_000),
  });

  fc.assert(
    fc.property(locationArbitrary, (location) => {
      expect(parseCoordinates(formatCoordinates(location)).value).toEqual(location);
    }),
    { seed: 1 },
  );
});

it('returns a finite location or a message for any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`0159.,,;-  NW°'"`), maxLength: 16 });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { value, message } = parseCoordinates(text);

      expect(Number.isFinite(value?.lat + value?.lon)).toBe(message === undefined);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
