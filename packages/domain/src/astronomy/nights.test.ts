import { CABO_DA_ROCA, LONDON, TROMSO } from '../testing/locations';
import { addMonths, buildNightCalendar } from './night-calendar';
import { getNightInterval, getTonightDate } from './nights';

describe('getNightInterval', () => {
  it('runs from noon to noon across a daylight saving change', () => {
    expect(getNightInterval('2027-03-27', 'Europe/London')).toEqual({
      startMs: Date.parse('2027-03-27T12:00Z'),
      endMs: Date.parse('2027-03-28T11:00Z'),
    });
  });
});

describe('getTonightDate', () => {
  it.each([
    ['in the evening', LONDON, '2027-04-09T20:00Z', '2027-04-09'],
    ['at midnight', LONDON, '2027-04-10T00:00Z', '2027-04-09'],
    ['after midnight', LONDON, '2027-04-10T02:00Z', '2027-04-09'],
    ['after sunrise', LONDON, '2027-04-10T07:00Z', '2027-04-10'],
    ['before noon in polar night', TROMSO, '2027-12-21T09:00Z', '2027-12-20'],
    ['after noon in polar night', TROMSO, '2027-12-21T13:00Z', '2027-12-21'],
  ])('names the night %s', (_case, location, now, expected) => {
    expect(getTonightDate(location, Date.parse(now), 'UTC')).toBe(expected);
  });
});

describe('buildNightCalendar', () => {
  const buildApril = (location) => buildNightCalendar(location, '2027-04', 'Europe/Lisbon');

  it('starts each week on Monday', () => {
    const [firstWeek] = buildApril(CABO_DA_ROCA).weeks;

    expect(firstWeek.findIndex((night) => night?.isoDate === '2027-04-01')).toBe(3);
  });

  it('has every night of the month', () => {
    expect(buildApril(CABO_DA_ROCA).weeks.flat().filter(Boolean)).toHaveLength(30);
  });

  it('gives a full moon no Milky Way time', () => {
    expect(buildApril(CABO_DA_ROCA).weeks[3][1]).toMatchObject({
      isoDate: '2027-04-20',
      durationMs: 0,
    });
  });

  it('measures starlight in a month without a Milky Way window', () => {
    expect(buildApril(LONDON).subject).toBe('starlight');
  });
});

describe('addMonths', () => {
  it('crosses the end of a year', () => {
    expect(addMonths('2027-12', 1)).toBe('2028-01');
  });
});
