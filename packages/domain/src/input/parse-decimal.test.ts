import fc from 'fast-check';
import { parseDecimal } from '.';

const ELEVATION_RULES = { min: -500, max: 9000, units: ['m'] };

it.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  ['−3', -3],
  ['- 3', -3],
  ['+3', 3],
  [',5', 0.5],
  ['0,125', 0.125],
  ['140 m', 140],
  ['140M', 140],
  ['１２', 12],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text, ELEVATION_RULES)).toEqual({ ok: true, value: expected });
});

it.each(['', 'high', '1.2.3', '1e3', '0x10', '9001', '-501'])(
  'names the range for "%s"',
  (text) => {
    expect(parseDecimal(text, ELEVATION_RULES)).toEqual({
      ok: false,
      message: 'Enter a number from −500 to 9000.',
    });
  },
);

it('refuses another unit', () => {
  expect(parseDecimal('140 ft', ELEVATION_RULES).message).toBe('Enter this in m, not “ft”.');
});

it('refuses a comma that may separate thousands', () => {
  expect(parseDecimal('1,250', ELEVATION_RULES).message).toBe(
    'The comma is unclear. Type 1250 or 1.250.',
  );
});

it('reads a decimal comma when thousands are out of range', () => {
  expect(parseDecimal('1,250', { min: 0, max: 360 })).toEqual({ ok: true, value: 1.25 });
});

it('returns a finite value or a message for any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,-−+ me°') });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { value, message } = parseDecimal(text, ELEVATION_RULES);

      expect(Number.isFinite(value)).toBe(message === undefined);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
