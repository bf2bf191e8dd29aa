import { CABO_DA_ROCA } from '../testing/locations';
import { formatTimeRange } from '../time';
import { listForecastDays, searchSky } from './sky-search';
import { matchesSkyType } from './sky-types';
import { createHours, FAIR_HOUR } from './testing/forecast-hours';

/** Local midnight, so that the index of a record is its local hour. */
const START_TIME = '2027-04-09T00:00:00+01:00';
const CLEAR = { cloudTotal: 0 };

const formatRange = (interval) =>
  formatTimeRange(interval, { timeZone: 'Europe/Lisbon', uses24HourClock: true });

function searchClearSky(hours, fromTime = START_TIME) {
  return searchSky(listForecastDays(CABO_DA_ROCA, hours, Date.parse(fromTime)), hours, 'clear');
}

it.each([
  ['clear', { cloudTotal: 14.9 }, true],
  ['clear', { cloudTotal: 15 }, false],
  ['broken', { cloudTotal: 29.9 }, false],
  ['broken', { cloudTotal: 30 }, true],
  ['broken', { cloudTotal: 70 }, true],
  ['broken', { cloudTotal: 70.1 }, false],
  ['overcast', { cloudTotal: 84.9 }, false],
  ['overcast', { cloudTotal: 85, precipMm: 0.1 }, true],
  ['overcast', { cloudTotal: 85, precipMm: 0.2 }, false],
  ['fog', { fog: 50 }, true],
  ['fog', { fog: 49.9 }, false],
  ['fog', { fog: null, humidity: 97, cloudLow: 90 }, true],
  ['fog', { fog: null, humidity: 96.9, cloudLow: 90 }, false],
  ['fog', { fog: null, humidity: 97, cloudLow: 89.9 }, false],
])('matches %s against %j: %s', (skyType, fields, expected) => {
  expect(matchesSkyType({ ...FAIR_HOUR, ...fields }, skyType)).toBe(expected);
});

it.each([
  [30, 2],
  [400, 10],
])('lists a forecast of %d hours as %d days', (hourCount, expectedCount) => {
  expect(searchClearSky(createHours(START_TIME, hourCount))).toHaveLength(expectedCount);
});

it('lists no day when the forecast has ended', () => {
  expect(searchClearSky(createHours(START_TIME, 24), '2027-04-12T00:00:00Z')).toEqual([]);
});

it('joins consecutive matching hours', () => {
  const [day] = searchClearSky(createHours(START_TIME, 24, {}, { 9: CLEAR, 10: CLEAR, 14: CLEAR }));

  expect(day.matches.map(formatRange)).toEqual(['09:00 – 11:00', '14:00 – 15:00']);
});

it('splits a match at local midnight', () => {
  const days = searchClearSky(createHours(START_TIME, 48, {}, { 23: CLEAR, 24: CLEAR }));

  expect(days.map((day) => day.matches.map(formatRange))).toEqual([
    ['23:00 – 00:00'],
    ['00:00 – 01:00'],
  ]);
});

it('leaves out the hours that have passed', () => {
  const [day] = searchClearSky(createHours(START_TIME, 20, CLEAR), '2027-04-09T15:00:00+01:00');

  expect(day.matches.map(formatRange)).toEqual(['15:00 – 20:00']);
});

it('reports the light of the matching hours', () => {
  const [day] = searchClearSky(createHours(START_TIME, 24, {}, { 2: CLEAR, 12: CLEAR, 20: CLEAR }));

  expect(day.lightMatches.map((match) => `${match.phase} ${formatRange(match)}`)).toEqual([
    'night 02:00 – 03:00',
    'golden 20:00 – 20:25',
    'blue 20:25 – 20:36',
  ]);
});

it('marks only the days whose matches are interpolated', () => {
  const days = searchClearSky(createHours(START_TIME, 48, CLEAR, { 30: { isInterpolated: true } }));

  expect(days.map((day) => day.isUncertain)).toEqual([false, true]);
});
