import { CABO_DA_ROCA } from '../testing/locations';
import { createCalendarEvent, createMomentPlan, formatShootPlan } from './shoot-plan';

it('formats the plan of a moment', () => {
  const plan = createMomentPlan(CABO_DA_ROCA, Date.parse('2027-04-09T18:59Z'));

  expect(formatShootPlan(plan, true).split('\n')).toEqual([
    'Golden hour at Cabo da Roca',
    'Fri 9 Apr 2027, 19:59, Lisbon time (UTC+1)',
    'Window: 19:33 – 20:25',
    'Sun at 279° W, 1° high',
    'Moon at 273° W, 36° high',
    '38.78040° N, 9.49890° W',
    'https://www.openstreetmap.org/?mlat=38.78040&mlon=-9.49890',
  ]);
});

it.each([
  ['a whole golden hour', '2027-04-09T18:59Z', '2027-04-09T18:33Z', '2027-04-09T19:25Z'],
  [
    'one hour of daylight from the chosen minute',
    '2027-04-09T15:30Z',
    '2027-04-09T15:30Z',
    '2027-04-09T16:30Z',
  ],
])('creates an event for %s', (_case, time, expectedStart, expectedEnd) => {
  const event = createCalendarEvent(createMomentPlan(CABO_DA_ROCA, Date.parse(time)), true);

  expect(event).toMatchObject({
    startMs: Date.parse(expectedStart),
    endMs: Date.parse(expectedEnd),
  });
});
