import { findEnclosingLightPhase } from '../astronomy';
import { CABO_DA_ROCA, RIDGE_LOCATION, TROMSO } from '../testing/locations';
import { planSample } from './testing/samples';

function getFirstFireTime(options) {
  return new Date(planSample(options).notifications[0].fireAtMs).toISOString().slice(0, 16);
}

// The expected times are from astronomy-engine's own searches.
describe('firing times', () => {
  it.each([
    ['blueStartAM', '2027-04-10T05:42'],
    ['goldenStartAM', '2027-04-10T05:53'],
    ['sunrise', '2027-04-10T06:10'],
    ['goldenStartPM', '2027-04-09T18:33'],
    ['sunset', '2027-04-09T19:09'],
    ['blueStartPM', '2027-04-09T19:25'],
    ['moonrise', '2027-04-10T07:53'],
    ['mwStart', '2027-04-10T02:11'],
  ])('fires for %s at %s UTC', (event, expectedTime) => {
    expect(getFirstFireTime({ event, offsetMin: 0 })).toBe(expectedTime);
  });

  it('fires after an event that has already happened', () => {
    expect(getFirstFireTime({ now: '2027-04-09T19:30Z', offsetMin: 60 })).toBe('2027-04-09T20:09');
  });

  it('skips a Milky Way window that is in progress', () => {
    const options = { event: 'mwStart', offsetMin: 0, now: '2027-04-10T03:00Z' };

    expect(getFirstFireTime(options)).toBe('2027-04-11T02:07');
  });

  it('follows the sunset across the end of daylight saving time', () => {
    expect(getFirstFireTime({ now: '2027-10-30T20:00Z' })).toBe('2027-10-31T17:09');
  });

  it('follows a sunset behind a ridge', () => {
    expect(getFirstFireTime({ location: RIDGE_LOCATION, offsetMin: 0 })).toBe('2027-04-09T18:41');
  });

  it.each([
    ['a disabled reminder', { enabled: false }],
    ['an event that never occurs', { event: 'mwStart', location: TROMSO }],
    ['no reminders', { reminderCount: 0 }],
  ])('plans nothing for %s', (_case, options) => {
    expect(planSample(options).notifications).toEqual([]);
  });
});

describe('edge cases', () => {
  it.each([1, 20, 200])('stays below the iOS limit of 64 with %d reminders', (reminderCount) => {
    expect(planSample({ reminderCount }).notifications).toHaveLength(61);
  });

  it('asks to open the app when the notifications run out', () => {
    expect(planSample({ reminderCount: 30 }).notifications.at(-1)).toMatchObject({
      title: 'Open Golden Hour to keep your reminders',
      fireAtMs: Date.parse('2027-04-10T18:41Z'),
    });
  });

  it('does not fire twice when the event has moved later', () => {
    const options = { nextFireAt: '2027-04-09T18:35:00.000Z', now: '2027-04-09T18:36Z' };

    expect(getFirstFireTime(options)).toBe('2027-04-10T18:40');
  });

  it('does not fire twice on a later plan', () => {
    const options = { lastFireAt: '2027-04-09T18:35:00.000Z', now: '2027-04-09T18:37Z' };

    expect(getFirstFireTime(options)).toBe('2027-04-10T18:40');
  });

  it('records the last firing of days with the app closed', () => {
    const { reminders } = planSample({
      nextFireAt: '2027-04-01T18:31:00.000Z',
      now: '2027-04-09T18:45Z',
    });

    expect(reminders[0].lastFireAt).toBe('2027-04-09T18:39:00.000Z');
  });

  it('recovers from a past nextFireAt', () => {
    const { reminders } = planSample({ nextFireAt: '2026-01-01T17:00:00.000Z' });

    expect(reminders[0].nextFireAt).toBe('2027-04-09T18:39:00.000Z');
  });

  it('recovers after the clock has been set back', () => {
    expect(getFirstFireTime({ lastFireAt: '2028-01-01T17:00:00.000Z' })).toBe('2027-04-09T18:39');
  });

  it('keeps the instant when the device changes its zone', () => {
    expect(getFirstFireTime({ deviceTimeZone: 'Asia/Tokyo' })).toBe('2027-04-09T18:39');
  });

  it('fires at 23:46 local time for a sunrise at 01:46', () => {
    const options = {
      location: TROMSO,
      event: 'sunrise',
      offsetMin: -120,
      now: '2027-05-14T10:00Z',
    };

    expect(getFirstFireTime(options)).toBe('2027-05-14T21:46');
  });

  it('waits for the first sunset after polar day', () => {
    expect(getFirstFireTime({ location: TROMSO, now: '2027-06-21T10:00Z' })).toBe(
      '2027-07-26T21:47',
    );
  });
});

describe('content', () => {
  it.each([
    ['sunset', -30, 'Sunset in 30 min'],
    ['sunrise', -120, 'Sunrise in 2 h'],
    ['mwStart', 0, 'Milky Way now'],
    ['moonrise', 5, 'Moonrise was 5 min ago'],
    ['blueStartPM', 5, 'Evening blue hour began 5 min ago'],
  ])('titles %s with offset %d as "%s"', (event, offsetMin, expectedTitle) => {
    expect(planSample({ event, offsetMin }).notifications[0].title).toBe(expectedTitle);
  });

  it.each([
    ['a sunset', {}, 'Cabo da Roca · 20:09 · 281° W'],
    [
      'another time zone',
      { event: 'goldenStartPM', deviceTimeZone: 'Asia/Tokyo' },
      'Cabo da Roca · 19:33 Lisbon time (UTC+1)',
    ],
    [
      'a ridge',
      { location: RIDGE_LOCATION },
      'Cabo da Roca · 19:41 · 276° W\nBehind the ridge · 20:09 on a flat horizon',
    ],
  ])('writes the body for %s', (_case, options, expectedBody) => {
    expect(planSample(options).notifications[0].body).toBe(expectedBody);
  });

  it('opens a moment inside the announced phase', () => {
    const moments = planSample({ event: 'goldenStartPM' }).notifications.flatMap(
      ({ moment }) => moment ?? [],
    );

    const phases = moments.map(({ timeMs }) => findEnclosingLightPhase(CABO_DA_ROCA, timeMs).phase);

    expect(new Set(phases)).toEqual(new Set(['golden']));
  });
});
