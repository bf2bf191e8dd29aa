import { formatCount, formatDistance, formatLength, formatLengthInput, parseLength } from '.';

const RANGE = { minM: -500, maxM: 9000 };

it.each([
  [1, '1 spot'],
  [0, '0 spots'],
  [20_000, '20,000 spots'],
])('formats a count of %d', (count, expected) => {
  expect(formatCount(count, 'spot')).toBe(expected);
});

it.each([
  [3776, 'metric', '3,776 m'],
  [3776, 'imperial', '12,388 ft'],
  [-430, 'metric', '−430 m'],
  [-0.2, 'metric', '0 m'],
])('formats a length of %d m in %s units', (lengthM, units, expected) => {
  expect(formatLength(lengthM, units)).toBe(expected);
});

it.each([
  [850, 'metric', '850 m'],
  [999.6, 'metric', '1.0 km'],
  [9960, 'metric', '10 km'],
  [1_585_000, 'metric', '1,585 km'],
  [100, 'imperial', '328 ft'],
  [4200, 'imperial', '2.6 mi'],
])('formats a distance of %d m in %s units', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

it('formats the text of a field without digit groups', () => {
  expect(formatLengthInput(3048, 'imperial')).toBe('10000');
});

it.each([
  ['12,5 m', 'metric', 12.5],
  ['−86', 'metric', -86],
  ['1000 ft', 'imperial', 304.8],
])('parses "%s" in %s units', (text, units, expectedM) => {
  expect(parseLength(text, units, RANGE)).toEqual({ ok: true, value: expectedM });
});

it.each([
  ['100 ft', 'metric', 'Enter this in metres, not “ft”.'],
  ['40000', 'imperial', 'Enter a number from −1640 to 29527.'],
])('rejects "%s" in %s units', (text, units, message) => {
  expect(parseLength(text, units, RANGE)).toEqual({ ok: false, message });
});
