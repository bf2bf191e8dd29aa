import { createNewSpotFilter } from '.';

const PIER = { name: 'Pier', lat: 51.4779, lon: -0.12, facingAzimuthDeg: 90 };

it.each([
  ['the same spot', {}, false],
  ['a spot with more decimals', { lat: 51.4779001 }, false],
  ['a renamed spot', { name: 'Old pier' }, false],
  ['a spot whose direction was edited', { facingAzimuthDeg: null }, false],
  ['another view from the same position', { name: 'Pier, west', facingAzimuthDeg: 270 }, true],
  ['a namesake 11 m away', { lat: 51.478 }, true],
])('judges whether %s is new', (_case, fields, expected) => {
  expect(createNewSpotFilter([PIER])({ ...PIER, ...fields })).toBe(expected);
});

it('passes a repeated point once', () => {
  expect([PIER, PIER].filter(createNewSpotFilter([]))).toHaveLength(1);
});

it('passes differently named points at one unsaved position', () => {
  expect([PIER, { ...PIER, name: 'Café' }].filter(createNewSpotFilter([]))).toHaveLength(2);
});
