import { IANAZone } from 'luxon';
import {
  addDays,
  findTimeZone,
  getLocalDate,
  getLocalDayInterval,
  getLocalTimeMs,
  isValidTimeZone,
} from '.';

describe('getLocalDayInterval', () => {
  it.each([
    ['a 23-hour day', '2027-03-28', 'Europe/London', '2027-03-28T00:00Z', '2027-03-28T23:00Z'],
    ['a 25-hour day', '2027-10-31', 'Europe/London', '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
    [
      'a day at UTC+14',
      '2027-01-01',
      'Pacific/Kiritimati',
      '2026-12-31T10:00Z',
      '2027-01-01T10:00Z',
    ],
    [
      'a day without midnight',
      '2024-03-10',
      'America/Havana',
      '2024-03-10T05:00Z',
      '2024-03-11T04:00Z',
    ],
    [
      'a day with two midnights',
      '2024-11-03',
      'America/Havana',
      '2024-11-03T04:00Z',
      '2024-11-04T05:00Z',
    ],
  ])('spans %s', (_case, isoDate, timeZone, expectedStart, expectedEnd) => {
    expect(getLocalDayInterval(isoDate, timeZone)).toEqual({
      startMs: Date.parse(expectedStart),
      endMs: Date.parse(expectedEnd),
    });
  });

  it('names an unknown time zone in its error', () => {
    expect(() => getLocalDayInterval('2027-01-01', 'Mars/Olympus')).toThrow('Mars/Olympus');
  });
});

it('returns the date in the given time zone', () => {
  expect(getLocalDate(Date.parse('2027-06-21T22:30Z'), 'Europe/Oslo')).toBe('2027-06-22');
});

it('converts a wall-clock time to an instant', () => {
  expect(getLocalTimeMs('2027-08-21', '18:30', 'Europe/Zurich')).toBe(
    Date.parse('2027-08-21T16:30Z'),
  );
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('uses the legacy name of a time zone that the device rejects', () => {
  jest.spyOn(IANAZone, 'isValidZone').mockReturnValueOnce(false);

  expect(findTimeZone({ lat: 50.45, lon: 30.52 })).toBe('Europe/Kiev');
});

it('finds the time zone of a location', () => {
  expect(findTimeZone({ lat: 67.93, lon: 13.09 })).toBe('Europe/Oslo');
});

it.each([
  ['Europe/Oslo', true],
  ['UTC+2', true],
  ['Mars/Olympus', false],
  ['local', false],
])('reports the validity of time zone %s as %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});
