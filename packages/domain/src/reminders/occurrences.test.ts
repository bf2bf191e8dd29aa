import fc from 'fast-check';
import { computeReferencePosition, scanStateChanges } from '../astronomy/testing/reference-scan';
import { CABO_DA_ROCA, TROMSO } from '../testing/locations';
import { matchTime } from '../testing/times';
import { DAY_MS } from '../time';
import { suggestReminderEvent } from './event-times';
import { findNextOccurrences, findOccurrences } from './occurrences';
import { REMINDER_EVENTS, reminderSchema } from './reminder';
import { SUNSET_REMINDER } from './testing/samples';

const listFireTimes = (occurrences) => occurrences.map(({ fireAtMs }) => fireAtMs);

it('finds the first golden mornings after polar night, as a scan of astronomy-engine does', () => {
  const location = { ...TROMSO, lat: 72 };
  const interval = { startMs: Date.UTC(2027, 11, 21), endMs: Date.UTC(2028, 0, 20) };
  const isAboveBlueHour = (timeMs) =>
    computeReferencePosition('sun', location, timeMs).geometricAltitudeDeg >= -4;
  const crossings = scanStateChanges(interval, isAboveBlueHour).filter(({ state }) => state);
  const rule = { event: 'goldenStartAM', offsetMin: -30 };

  const occurrences = findNextOccurrences(rule, location, interval.startMs, 3);

  expect(listFireTimes(occurrences)).toEqual(
    [0, 1, 2].map((index) => matchTime(crossings[index].timeMs - 30 * 60_000)),
  );
});

it('finds the same occurrences in steps as in one search', () => {
  const queryArbitrary = fc.record({
    event: fc.constantFrom(...REMINDER_EVENTS),
    offsetMin: fc.integer({ min: -120, max: 60 }),
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.integer({ min: -180, max: 180 }),
    nowMs: fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) }),
  });

  fc.assert(
    fc.property(queryArbitrary, ({ lat, lon, nowMs, ...rule }) => {
      const location = { ...CABO_DA_ROCA, lat, lon };
      const year = { startMs: nowMs + 1, endMs: nowMs + 366 * DAY_MS };

      expect(listFireTimes(findNextOccurrences(rule, location, nowMs, 4))).toEqual(
        listFireTimes(findOccurrences(rule, location, year)).slice(0, 4),
      );
    }),
    { seed: 8, numRuns: 60 },
  );
});

it.each([
  ['2027-04-09T19:09Z', 'sunset'],
  ['2027-04-09T18:59Z', 'goldenStartPM'],
  ['2027-04-09T19:30Z', 'blueStartPM'],
  ['2027-04-10T00:00Z', 'mwStart'],
  ['2027-04-10T05:47Z', 'blueStartAM'],
  ['2027-04-10T06:10Z', 'sunrise'],
  ['2027-04-10T06:20Z', 'goldenStartAM'],
])('suggests for the moment %s the event %s', (time, expectedEvent) => {
  expect(suggestReminderEvent(CABO_DA_ROCA, Date.parse(time))).toBe(expectedEvent);
});

it.each([-121, 61, 0.5])('rejects an offsetMin of %d', (offsetMin) => {
  expect(reminderSchema.safeParse({ ...SUNSET_REMINDER, offsetMin }).success).toBe(false);
});
