import { buildLitPath } from './moon-path';

it.each([
  ['a crescent on the right', 0.1, 'right', 'M 0 -50 A 50 50 0 0 1 0 50 A 40.0 50 0 0 0 0 -50'],
  [
    'a gibbous moon on the right',
    0.75,
    'right',
    'M 0 -50 A 50 50 0 0 1 0 50 A 25.0 50 0 0 1 0 -50',
  ],
  ['a crescent on the left', 0.1, 'left', 'M 0 -50 A 50 50 0 0 0 0 50 A 40.0 50 0 0 1 0 -50'],
])('draws %s', (_case, illuminatedFraction, litSide, expectedPath) => {
  expect(buildLitPath(illuminatedFraction, litSide)).toBe(expectedPath);
});
