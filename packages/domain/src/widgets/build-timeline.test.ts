import fc from 'fast-check';
import { applyOwnedPlans, createTrialEntitlement } from '../entitlement';
import { createHours } from '../forecast/testing/forecast-hours';
import { CABO_DA_ROCA, RIDGE_LOCATION, TROMSO } from '../testing/locations';
import { canStartCountdown, findCountdown, findTimelineEntry } from './read-timeline';
import { buildSampleTimeline, SAMPLE_NOW } from './testing/sample-timeline';
import { widgetTimelineSchema } from './timeline-schema';

const RAIN = {
  cloudTotal: 100,
  cloudLow: 100,
  fog: 100,
  precipMm: 6,
  humidity: 99,
  windSpeedMps: 15,
};

function getEntry(time, input) {
  return findTimelineEntry(buildSampleTimeline(input), Date.parse(time));
}

describe('sun', () => {
  it.each([
    ['2027-04-09T17:51Z', 'Daylight left', '2027-04-09T19:09Z'],
    ['2027-04-09T19:09Z', 'Sunrise in', '2027-04-10T06:10Z'],
    ['2027-04-12T12:00Z', 'Daylight left', '2027-04-12T19:12Z'],
  ])('counts at %s "%s" down to %s', (time, label, endTime) => {
    expect(getEntry(time).sun.timer).toMatchObject({ label, endMs: Date.parse(endTime) });
  });

  it("gives a clock time in the device's format", () => {
    const { sun } = getEntry(SAMPLE_NOW, { uses24HourClock: false });

    expect(sun).toMatchObject({ label: 'Daylight until', timeText: '8:09 PM' });
  });

  it('keeps the flat time beside a sunset behind a ridge', () => {
    const { sun } = getEntry(SAMPLE_NOW, { location: RIDGE_LOCATION });

    expect(sun).toMatchObject({ timeText: '19:41', horizonText: '20:09 on a flat horizon' });
  });

  it.each([
    ['2027-06-21T10:00Z', { isUp: true, label: 'Daylight until', timeText: '27 Jul' }],
    ['2027-12-10T10:00Z', { isUp: false, label: 'Sunrise on', timeText: '15 Jan' }],
  ])('gives a date without a timer in Tromsø at %s', (now, expectedSun) => {
    expect(getEntry(now, { now, location: TROMSO }).sun).toEqual(expectedSun);
  });
});

describe('next light', () => {
  it.each([
    ['2027-04-09T17:51Z', 'Today', '19:33 – 20:25'],
    ['2027-04-09T18:33Z', 'Now', '19:33 – 20:25'],
    ['2027-04-09T22:59Z', 'Tomorrow', '06:42 – 06:53'],
    ['2027-04-09T23:00Z', 'Today', '06:42 – 06:53'],
  ])('is at %s "%s", %s', (time, dayText, timeText) => {
    expect(getEntry(time).nextLight).toMatchObject({ dayText, window: { timeText } });
  });

  it('carries the best verdict', () => {
    const { nextLight } = getEntry(SAMPLE_NOW, { hours: createHours('2027-04-09T17:00Z', 6) });

    expect(nextLight.window.verdict).toEqual({ label: 'go', text: 'Go · Landscape' });
  });

  it('skips the windows that the forecast rules out', () => {
    const { nextLight } = getEntry(SAMPLE_NOW, {
      hours: createHours('2027-04-09T17:00Z', 30, RAIN),
    });

    expect(nextLight.dayText).toBe('Sun 11 Apr');
  });

  it('is absent when the forecast rules out every window', () => {
    const entry = getEntry(SAMPLE_NOW, { hours: createHours('2027-04-09T17:00Z', 240, RAIN) });

    expect(entry).not.toHaveProperty('nextLight');
  });
});

describe('final entry', () => {
  const trial = createTrialEntitlement(Date.parse('2027-04-08T10:00Z'));

  it('comes no sooner than after seven days', () => {
    expect(getEntry('2027-04-16T17:51Z').sun.label).toBe('Daylight until');
  });

  it('asks to open the app after the eighth day', () => {
    expect(buildSampleTimeline().finalEntry).toMatchObject({
      title: 'Open the app',
      startMs: Date.parse('2027-04-16T23:00Z'),
    });
  });

  it('announces the end of the trial in advance', () => {
    const { finalEntry } = buildSampleTimeline({ entitlement: trial });

    expect(finalEntry).toMatchObject({
      title: 'Trial ended',
      startMs: Date.parse('2027-04-11T10:00Z'),
    });
  });

  it('replaces the entry in progress when the trial ends', () => {
    expect(getEntry('2027-04-11T10:00Z', { entitlement: trial })).toBeNull();
  });

  it('asks a paying user to open the app when the verification lapses', () => {
    const entitlement = applyOwnedPlans(trial, ['yearly'], Date.parse('2027-04-06T10:00Z'));

    const { finalEntry } = buildSampleTimeline({ entitlement });

    expect(finalEntry).toMatchObject({
      title: 'Open the app',
      startMs: Date.parse('2027-04-13T23:00Z'),
    });
  });
});

describe('timeline', () => {
  it('is equal all day', () => {
    expect(buildSampleTimeline({ now: '2027-04-09T05:00Z' })).toEqual(buildSampleTimeline());
  });

  it("labels a time zone that is not the device's", () => {
    expect(buildSampleTimeline({ deviceTimeZone: 'UTC' }).locationText).toBe(
      'Cabo da Roca · Lisbon time (UTC+1)',
    );
  });

  it("lists each day's times in order", () => {
    const names = buildSampleTimeline().days[0].times.map(({ name }) => name);

    expect(names).toEqual([
      'Blue hour',
      'Golden hour',
      'Sunrise',
      'Golden hour',
      'Sunset',
      'Blue hour',
    ]);
  });

  it('stays below 64 KB for the transfer to the watch', () => {
    const input = {
      location: RIDGE_LOCATION,
      hours: createHours('2027-04-09T00:00Z', 240),
      uses24HourClock: false,
    };

    expect(Buffer.byteLength(JSON.stringify(buildSampleTimeline(input)))).toBeLessThan(64_000);
  });

  const timelineArbitrary = fc
    .record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
      ridgeDeg: fc.integer({ min: -2, max: 30 }),
      nowMs: fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) }),
    })
    .map(({ lat, lon, ridgeDeg, nowMs }) => {
      const horizonPoints = Array.from({ length: 12 }, (_, index) => ({
        azimuthDeg: index * 30,
        altitudeDeg: ridgeDeg,
      }));
      const location = { ...CABO_DA_ROCA, lat, lon, horizonPoints };
      return buildSampleTimeline({ location, now: new Date(nowMs).toISOString() });
    });

  it('has no gap between entries anywhere on Earth', () => {
    fc.assert(
      fc.property(timelineArbitrary, ({ entries, finalEntry }) => {
        const startsMs = [...entries.slice(1), finalEntry].map(({ startMs }) => startMs);

        expect(entries.map(({ endMs }) => endMs)).toEqual(startsMs);
      }),
      { seed: 8, numRuns: 60 },
    );
  });

  it('conforms to its schema anywhere on Earth', () => {
    fc.assert(
      fc.property(timelineArbitrary, (timeline) => {
        expect(widgetTimelineSchema.parse(timeline)).toStrictEqual(timeline);
      }),
      { seed: 8, numRuns: 20 },
    );
  });
});

describe('countdown', () => {
  it('is of the current window even when the forecast rules it out', () => {
    const timeline = buildSampleTimeline({ hours: createHours('2027-04-09T17:00Z', 30, RAIN) });

    expect(findCountdown(timeline, Date.parse('2027-04-09T19:00Z')).timeText).toBe('19:33 – 20:25');
  });

  it.each([
    [-10, 40, true],
    [60, 110, true],
    [61, 110, false],
    [-10, 481, false],
  ])('can start for a window from minute %d to %d: %s', (startMin, endMin, expected) => {
    expect(canStartCountdown({ startMs: startMin * 60_000, endMs: endMin * 60_000 }, 0)).toBe(
      expected,
    );
  });
});
