import { Body, DefineStar, Equator, Horizon, Illumination, Observer } from 'astronomy-engine';
import fc from 'fast-check';
import { timeArbitrary } from '../testing/arbitraries';
import { CABO_DA_ROCA, LONDON, TROMSO } from '../testing/locations';
import { matchTime } from '../testing/times';
import { containsTime, DAY_MS, getMidpointMs } from '../time';
import { findHighestCorePosition, findMilkyWayWindows } from './milky-way';
import { findMilkyWayFailureCause, findNextMilkyWayWindow } from './milky-way-outlook';
import { getNightInterval } from './nights';
import { computeReferencePosition, scanStateChanges } from './testing/reference-scan';

const LANDS_END = { lat: 50.07, lon: -5.71 };

DefineStar(Body.Star1, 17.76111, -29.00778, 26_000);

const getNight = (isoDate) => getNightInterval(isoDate, 'Europe/London');
const getMonth = ({ startMs }) => new Date(startMs).toISOString().slice(0, 7);

function isReferenceWindow(location, timeMs) {
  if (computeReferencePosition('sun', location, timeMs).geometricAltitudeDeg > -18) return false;
  const date = new Date(timeMs);
  const observer = new Observer(location.lat, location.lon, 0);
  const { ra, dec } = Equator(Body.Star1, date, observer, true, false);
  if (Horizon(date, observer, ra, dec).altitude < 10) return false;
  const moon = computeReferencePosition('moon', location, timeMs);
  const isMoonDown = moon.geometricAltitudeDeg + moon.angularRadiusDeg + 34 / 60 < 0;
  return isMoonDown || Illumination(Body.Moon, date).phase_fraction <= 0.3;
}

describe('findMilkyWayWindows', () => {
  it('matches a minute scan from Antarctica to 50° N', () => {
    const locationArbitrary = fc.noBias(
      fc.record({
        lat: fc.integer({ min: -89, max: 50 }),
        lon: fc.integer({ min: -180, max: 180 }),
      }),
    );

    fc.assert(
      fc.property(locationArbitrary, timeArbitrary, (location, startMs) => {
        const day = { startMs, endMs: startMs + DAY_MS };
        const expectedChanges = scanStateChanges(day, (timeMs) =>
          isReferenceWindow(location, timeMs),
        );

        const boundariesMs = findMilkyWayWindows(location, day)
          .flatMap((window) => [window.startMs, window.endMs])
          .filter((timeMs) => timeMs > startMs && containsTime(day, timeMs));

        expect(boundariesMs).toEqual(expectedChanges.map(({ timeMs }) => matchTime(timeMs, 120)));
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('lasts all day at the South Pole under a midwinter new moon', () => {
    const night = getNight('2027-07-03');

    expect(findMilkyWayWindows({ lat: -90, lon: 0 }, night)).toEqual([night]);
  });
});

describe('findHighestCorePosition', () => {
  it('finds the transit, at 61° minus the latitude', () => {
    const position = findHighestCorePosition(LONDON, getNight('2027-04-09'));

    expect(position.geometricAltitudeDeg).toBeCloseTo(9.5, 1);
  });
});

describe('findMilkyWayFailureCause', () => {
  it.each([
    ['coreTooLow', LONDON, '2027-05-06'],
    ['noDarkness', LANDS_END, '2027-06-21'],
    ['outOfSeason', CABO_DA_ROCA, '2027-12-27'],
    ['moonlight', CABO_DA_ROCA, '2027-04-20'],
  ])('reports %s', (expected, location, isoDate) => {
    expect(findMilkyWayFailureCause(location, getNight(isoDate))).toBe(expected);
  });
});

describe('findNextMilkyWayWindow', () => {
  it.each([
    ['within60Nights', CABO_DA_ROCA, '2027-04-20'],
    ['withinYear', LANDS_END, '2027-10-15'],
    ['never', LONDON, '2027-04-20'],
  ])('reports %s', (expected, location, isoDate) => {
    expect(findNextMilkyWayWindow(location, getNight(isoDate)).kind).toBe(expected);
  });

  it('finds a window beyond 60 nights that astronomy-engine confirms', () => {
    const { window } = findNextMilkyWayWindow(LANDS_END, getNight('2027-10-15'));

    expect(isReferenceWindow(LANDS_END, getMidpointMs(window))).toBe(true);
  });

  it('offers a low core where it never reaches 10°', () => {
    const { lowWindow } = findNextMilkyWayWindow(LONDON, getNight('2027-01-07'));

    expect(getMonth(lowWindow)).toBe('2027-04');
  });

  it('offers no low core that lasts under half an hour', () => {
    const { lowWindow } = findNextMilkyWayWindow({ lat: 47.7, lon: 11.35 }, getNight('2027-01-07'));

    expect(lowWindow.endMs - lowWindow.startMs).toBeGreaterThanOrEqual(1_800_000);
  });

  it('offers nothing where the core does not rise', () => {
    expect(findNextMilkyWayWindow(TROMSO, getNight('2027-01-07'))).toEqual({
      kind: 'never',
      lowWindow: null,
    });
  });
});
