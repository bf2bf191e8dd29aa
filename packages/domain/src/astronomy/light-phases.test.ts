import fc from 'fast-check';
import { locationArbitrary, timeArbitrary } from '../testing/arbitraries';
import { LONDON, REINE } from '../testing/locations';
import { matchTime } from '../testing/times';
import { DAY_MS, getLocalDayInterval } from '../time';
import { findLightPhases, getLightPhase } from './light-phases';
import { findNextLightWindow } from './light-windows';
import { computeReferencePosition, scanStateChanges } from './testing/reference-scan';

function classifyAltitude(altitudeDeg) {
  if (altitudeDeg >= 6) return 'day';
  if (altitudeDeg >= -4) return 'golden';
  if (altitudeDeg >= -6) return 'blue';
  if (altitudeDeg >= -12) return 'nautical';
  return altitudeDeg >= -18 ? 'astronomical' : 'night';
}

describe('getLightPhase', () => {
  it.each([
    [6, 'day'],
    [5.9, 'golden'],
    [-4, 'golden'],
    [-4.1, 'blue'],
    [-6.1, 'nautical'],
    [-12.1, 'astronomical'],
    [-18.1, 'night'],
  ])('classifies %d° as %s', (altitudeDeg, expectedPhase) => {
    expect(getLightPhase(altitudeDeg)).toBe(expectedPhase);
  });
});

describe('findLightPhases', () => {
  it('matches the golden hour of JPL Horizons within 5 s', () => {
    const day = getLocalDayInterval('2026-03-19', 'America/Vancouver');

    const phases = findLightPhases({ lat: 48.4284, lon: -123.3656 }, day);

    expect(phases).toContainEqual({
      phase: 'golden',
      startMs: matchTime('2026-03-20T01:43:46Z', 5),
      endMs: matchTime('2026-03-20T02:44:14Z', 5),
    });
  });

  it.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('covers %s, which has %d hours', (isoDate, expectedHours) => {
    const phases = findLightPhases(LONDON, getLocalDayInterval(isoDate, 'Europe/London'));

    const totalMs = phases.reduce((sumMs, { startMs, endMs }) => sumMs + endMs - startMs, 0);
    expect(totalMs).toBe(expectedHours * 3_600_000);
  });

  it('agrees with a minute scan up to latitude 89°', () => {
    const property = fc.property(locationArbitrary, timeArbitrary, (location, startMs) => {
      const interval = { startMs, endMs: startMs + DAY_MS };
      const changes = scanStateChanges(interval, (timeMs) =>
        classifyAltitude(computeReferencePosition('sun', location, timeMs).geometricAltitudeDeg),
      );

      const phases = findLightPhases(location, interval);

      expect(phases.slice(1)).toMatchObject(
        changes.map(({ state, timeMs }) => ({ phase: state, startMs: matchTime(timeMs) })),
      );
    });
    fc.assert(property, { seed: 3, numRuns: 30 });
  });
});

describe('findNextLightWindow', () => {
  it.each([
    ['morning', LONDON, '2027-06-21T01:00Z'],
    ['evening', LONDON, '2027-06-21T12:00Z'],
    ['overnight', REINE, '2027-06-21T12:00Z'],
    ['midday', REINE, '2027-12-21T11:00Z'],
  ])('classifies a window as %s', (expectedPeriod, location, time) => {
    expect(findNextLightWindow(location, Date.parse(time)).period).toBe(expectedPeriod);
  });

  it('returns the real start of a window in progress', () => {
    const lightWindow = findNextLightWindow(REINE, Date.parse('2027-06-21T23:00Z'));

    expect(lightWindow.startMs).toEqual(matchTime('2027-06-21T20:30Z'));
  });

  it('searches across the polar night at the pole', () => {
    const { startMs } = findNextLightWindow({ lat: 90, lon: 0 }, Date.parse('2027-12-21T00:00Z'));

    expect(new Date(startMs).toISOString()).toMatch(/^2028-03-0/);
  });
});
