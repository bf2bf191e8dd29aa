import {
  filterSpotsByName,
  getLightSide,
  listNearbyTimeZones,
  parseSpotName,
  parseTimeZone,
  sortSpotsByDistance,
  sortSpotsByName,
} from '.';

const createSpots = (...names) => names.map((name) => ({ name }));

it.each([
  [270, 280, 'front'],
  [350, 20, 'front'],
  [0, 90, 'right'],
  [0, 270, 'left'],
  [90, 280, 'behind'],
])('facing %d°, puts a light at %d° on side %s', (facingDeg, lightDeg, expected) => {
  expect(getLightSide(facingDeg, lightDeg)).toBe(expected);
});

describe('sorting', () => {
  it.each([
    ['letter case', 'arch', 'Bay'],
    ['accents', 'Étretat', 'Faro'],
    ['numbers', 'Pier 9', 'Pier 10'],
  ])('orders names with %s as a reader expects', (_case, first, second) => {
    expect(sortSpotsByName(createSpots(second, first))).toEqual(createSpots(first, second));
  });

  it('puts the nearest spot first', () => {
    const spots = [
      { lat: 61, lon: 0 },
      { lat: 60, lon: 1.5 },
    ];

    expect(sortSpotsByDistance(spots, { lat: 60, lon: 0 })[0]).toEqual({ lat: 60, lon: 1.5 });
  });
});

it.each(['azoia', ' MILL  azó '])('finds a spot by the query "%s"', (queryText) => {
  const spots = createSpots('Azóia windmill', 'Guincho');

  expect(filterSpotsByName(spots, queryText)).toEqual([{ name: 'Azóia windmill' }]);
});

describe('parseSpotName', () => {
  it('puts a pasted name on one line', () => {
    expect(parseSpotName(' Old\nPier ')).toEqual({ ok: true, value: 'Old Pier' });
  });

  it.each([
    [' ', 'Give this spot a name.'],
    ['x'.repeat(61), 'Use at most 60 characters.'],
  ])('rejects "%s"', (text, message) => {
    expect(parseSpotName(text)).toEqual({ ok: false, message });
  });
});

describe('time zones', () => {
  it.each([
    ['America/New York ', 'America/New_York'],
    ['UTC−3', 'UTC-3'],
  ])('parses "%s"', (text, value) => {
    expect(parseTimeZone(text)).toEqual({ ok: true, value });
  });

  it.each(['', 'local', 'Lisbon'])('rejects "%s"', (text) => {
    expect(parseTimeZone(text).ok).toBe(false);
  });

  it('lists both zones at the border town of Badajoz', () => {
    const timeZones = listNearbyTimeZones({ lat: 38.88, lon: -6.97 });

    expect(timeZones.sort()).toEqual(['Europe/Lisbon', 'Europe/Madrid']);
  });
});
