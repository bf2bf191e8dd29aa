import { DEFAULT_TREATMENTS } from '@golden-hour/api-contract';
import { CABO_DA_ROCA, createRidge } from '../testing/locations';
import { formatTimeRange } from '../time';
import { rankWindows } from './rank-windows';
import { groupWindowsByDay } from './ranking-days';
import { createHours } from './testing/forecast-hours';

const NOON = '2027-04-09T12:00:00Z';

/** Has forecast hours for one evening and the following night. */
function createInput({ weather, ridgeDeg, hourCount = 17, ...locationFields } = {}) {
  const horizonPoints = ridgeDeg ? createRidge(ridgeDeg, [...Array(360).keys()]) : [];
  return {
    location: { ...CABO_DA_ROCA, horizonPoints, ...locationFields },
    hours: createHours(NOON, hourCount, weather),
    weights: DEFAULT_TREATMENTS.verdictWeights,
    units: 'metric',
  };
}

const rankSpots = (subject, spots, now = NOON) =>
  rankWindows(spots.map(createInput), subject, Date.parse(now));
const listNames = (windows) => windows.map(({ location }) => location.name);
const listTimes = (windows) =>
  windows.map(({ interval }) =>
    formatTimeRange(interval, { ...CABO_DA_ROCA, uses24HourClock: true }),
  );

describe('rankWindows', () => {
  it.each([
    ['landscape', '19:33 – 20:25'],
    ['portrait', '19:33 – 20:25'],
    ['city', '20:25 – 20:36'],
  ])('judges %s on %s', (subject, expected) => {
    expect(listTimes(rankSpots(subject, [{}]))).toEqual([expected]);
  });

  it('puts the higher score first', () => {
    const windows = rankSpots('landscape', [
      { name: 'overcast', weather: { cloudLow: 95 } },
      { name: 'windy', weather: { windSpeedMps: 12 } },
      { name: 'fair' },
    ]);

    expect(listNames(windows)).toEqual(['fair', 'windy', 'overcast']);
  });

  it('puts the earlier day first among equal scores', () => {
    const windows = rankSpots('landscape', [
      { name: 'near', hourCount: 24 },
      { name: 'far', hourCount: 24 },
    ]);

    expect(listNames(windows)).toEqual(['near', 'far', 'near', 'far']);
  });

  it.each(['landscape', 'milkyWay'])(
    'does not prefer a spot whose %s window is minutes earlier',
    (subject) => {
      const windows = rankSpots(subject, [{ name: 'near' }, { name: 'far', lon: -9 }]);

      expect(listNames(windows)).toEqual(['near', 'far']);
    },
  );

  it('keeps the whole of a Milky Way window in progress', () => {
    expect(listTimes(rankSpots('milkyWay', [{}], '2027-04-10T03:00:00Z'))).toEqual([
      expect.stringMatching(/^03:11 – 05:3[67]$/),
    ]);
  });

  it.each([
    ['no forecast', { hourCount: 0 }, NOON],
    ['a forecast that has run out', {}, '2027-04-20T12:00:00Z'],
  ])('has no window for a spot with %s', (_case, spot, now) => {
    expect(rankSpots('landscape', [spot], now)).toEqual([]);
  });
});

describe('a ridge', () => {
  // Golden hour ends at 6°, and the core reaches 22° in this window.
  it.each([
    ['landscape', 7, 'maybe'],
    ['landscape', 6, 'go'],
    ['portrait', 7, 'go'],
    ['city', 7, 'go'],
    ['milkyWay', 23, 'skip'],
    ['milkyWay', 21, 'go'],
  ])('makes fair weather for %s at %d° a %s', (subject, ridgeDeg, expectedLabel) => {
    const [{ label }] = rankSpots(subject, [{ ridgeDeg, weather: { cloudTotal: 0 } }]);

    expect(label).toBe(expectedLabel);
  });
});

describe('a Milky Way night', () => {
  it.each([
    [{ cloudTotal: 3 }, 'go', 'Cloud 3% leaves the stars clear'],
    [{ cloudTotal: 40 }, 'maybe', 'Cloud 40% may cover the core'],
    [{ cloudTotal: 70 }, 'skip', 'Cloud 70% hides the core'],
    [{ cloudTotal: 0, fog: 90 }, 'skip', 'Fog 90% hides the stars'],
  ])('with %j is a %s', (weather, label, reason) => {
    expect(rankSpots('milkyWay', [{ weather }])).toMatchObject([
      { label, reasons: expect.arrayContaining([reason]) },
    ]);
  });

  it('is a maybe when the window is short', () => {
    expect(rankSpots('milkyWay', [{ lat: 48.5, weather: { cloudTotal: 0 } }])).toMatchObject([
      {
        label: 'maybe',
        reasons: expect.arrayContaining([expect.stringMatching(/^Lasts only \d+ min$/)]),
      },
    ]);
  });
});

describe('groupWindowsByDay', () => {
  const AUCKLAND = { lat: -36.85, lon: 174.76, timeZone: 'Pacific/Auckland' };

  it.each([
    ['an evening', 'landscape', {}, '2027-04-09'],
    ['a morning in its own time zone', 'landscape', AUCKLAND, '2027-04-10'],
    ['a window after midnight by its evening', 'milkyWay', {}, '2027-04-09'],
  ])('dates %s', (_case, subject, spot, isoDate) => {
    const windows = rankSpots(subject, [spot]);

    expect(groupWindowsByDay(windows, subject, Date.parse(NOON))).toEqual([{ isoDate, windows }]);
  });
});
