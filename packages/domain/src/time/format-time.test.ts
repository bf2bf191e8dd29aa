import {
  formatDuration,
  formatIntervalDuration,
  formatIsoDate,
  formatTime,
  formatTimeRange,
  formatTimeZone,
} from '.';
import { parseInterval } from '../testing/times';

const LISBON_24_HOUR = { timeZone: 'Europe/Lisbon', uses24HourClock: true };
const LISBON_12_HOUR = { timeZone: 'Europe/Lisbon', uses24HourClock: false };

it.each([
  ['2027-04-09T18:33:29Z', LISBON_24_HOUR, '19:33'],
  ['2027-04-09T18:33:30Z', LISBON_24_HOUR, '19:34'],
  ['2027-04-09T18:33:00Z', LISBON_12_HOUR, '7:33 PM'],
])('formats %s under %j as %s', (instant, timeFormat, expected) => {
  expect(formatTime(Date.parse(instant), timeFormat)).toBe(expected);
});

it.each([
  ['2027-04-09T19:25Z', LISBON_24_HOUR, '19:33 – 20:25'],
  ['2027-04-09T19:25Z', LISBON_12_HOUR, '7:33 – 8:25 PM'],
  ['2027-04-10T02:00Z', LISBON_12_HOUR, '7:33 PM – 3:00 AM'],
  ['2027-04-10T14:00Z', LISBON_12_HOUR, '7:33 PM – 3:00 PM'],
  ['2027-04-20T12:00Z', LISBON_24_HOUR, '9 Apr – 20 Apr'],
])('formats a range that ends at %s under %j as %s', (end, timeFormat, expected) => {
  expect(formatTimeRange(parseInterval('2027-04-09T18:33Z', end), timeFormat)).toBe(expected);
});

it.each([
  [42 * 60_000, '42 min'],
  [59.6 * 60_000, '1 h'],
  [65 * 60_000, '1 h 5 min'],
  [12 * 86_400_000, '12 days'],
  [-20_000, '0 min'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it('derives a duration from the displayed minutes', () => {
  const interval = parseInterval('2027-04-09T18:00:29Z', '2027-04-09T18:10:31Z');

  expect(formatIntervalDuration(interval)).toBe('11 min');
});

it('formats an ISO date with its weekday', () => {
  expect(formatIsoDate('2027-04-09')).toBe('Fri 9 Apr');
});

it.each([
  ['America/New_York', 'New York time (UTC−4)'],
  ['Asia/Kolkata', 'Kolkata time (UTC+5:30)'],
  ['Atlantic/Reykjavik', 'Reykjavik time (UTC)'],
  ['Etc/GMT+2', 'UTC−2'],
])('labels %s as %s', (timeZone, expected) => {
  expect(formatTimeZone(timeZone, Date.parse('2027-06-21T12:00Z'))).toBe(expected);
});
