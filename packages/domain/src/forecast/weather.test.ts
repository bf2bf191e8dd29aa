import { createHours } from './testing/forecast-hours';
import { averageWeather } from './weather';

const getTimeMs = (clockTime) => Date.parse(`2027-04-09T${clockTime}:00Z`);

/** The records are those of 10:00 to 15:00. */
function getWeather(startTime, endTime, fieldsByIndex) {
  const hours = createHours('2027-04-09T10:00:00Z', 6, {}, fieldsByIndex);
  return averageWeather(hours, { startMs: getTimeMs(startTime), endMs: getTimeMs(endTime) });
}

it('weights cloud by the time nearest to each record', () => {
  expect(getWeather('11:15', '12:15', { 2: { cloudLow: 80 } }).cloudLow).toBe(60);
});

it('weights rain by the hour that follows each record', () => {
  expect(getWeather('11:15', '12:15', { 2: { precipMm: 2 } }).precipMmPerHour).toBe(0.5);
});

it('sums the rain of the three hours before the interval', () => {
  const fieldsByIndex = { 0: { precipMm: 9 }, 1: { precipMm: 1 }, 3: { precipMm: 2 } };

  expect(getWeather('14:00', '14:30', fieldsByIndex).recentPrecipMm).toBe(3);
});

it('counts no rain before the first record', () => {
  expect(getWeather('11:00', '11:30', { 0: { precipMm: 1 } }).recentPrecipMm).toBe(1);
});

it.each([
  ['leaves unknown fog out of the mean', { 1: { fog: 80 }, 2: { fog: null } }, 80],
  ['keeps wholly unknown fog null', { 1: { fog: null }, 2: { fog: null } }, null],
])('%s', (_case, fieldsByIndex, expected) => {
  expect(getWeather('11:00', '12:00', fieldsByIndex).fog).toBe(expected);
});

it.each([
  ['07:00', '09:30'],
  ['15:30', '17:00'],
])('returns null for %s to %s, outside the records', (startTime, endTime) => {
  expect(getWeather(startTime, endTime)).toBeNull();
});
