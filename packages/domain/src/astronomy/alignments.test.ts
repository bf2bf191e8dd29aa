import fc from 'fast-check';
import { getAzimuthDifferenceDeg } from '../geo';
import { bodyArbitrary, locationArbitrary, timeArbitrary } from '../testing/arbitraries';
import { LONDON, TROMSO } from '../testing/locations';
import { matchTime } from '../testing/times';
import { DAY_MS } from '../time';
import { findClosestApproach, findMissCause } from './alignment-misses';
import { findAlignments } from './alignments';
import { findLightMatches } from './light-matches';
import { createTrack } from './positions';
import { computeReferencePosition } from './testing/reference-scan';

const YEAR_2027 = { startMs: Date.UTC(2027, 0, 1), endMs: Date.UTC(2028, 0, 1) };
const ONE_DEGREE = { azimuthDeg: 1, altitudeDeg: 1 };
const OSLO = { lat: 60, lon: 10 };

function createQuery(body, location, azimuthDeg, altitudeDeg) {
  return {
    body,
    location,
    interval: YEAR_2027,
    target: { azimuthDeg, altitudeDeg },
    tolerance: ONE_DEGREE,
  };
}

function listMinutes({ startMs, endMs }) {
  return Array.from({ length: (endMs - startMs) / 60_000 }, (_, index) => startMs + index * 60_000);
}

function scanMatchingMinutes({ body, location, interval, target, tolerance }) {
  const getPosition = createTrack(body, location);
  return listMinutes(interval).filter((timeMs) => {
    const { azimuthDeg, altitudeDeg } = getPosition(timeMs);
    return (
      Math.abs(altitudeDeg - target.altitudeDeg) <= tolerance.altitudeDeg &&
      Math.abs(getAzimuthDifferenceDeg(azimuthDeg, target.azimuthDeg)) <= tolerance.azimuthDeg
    );
  });
}

describe('findAlignments', () => {
  const toleranceArbitrary = fc.constantFrom(
    ...[
      [0.25, 0.25],
      [1, 1],
      [3, 3],
      [5, 1.5],
    ].map(([azimuthDeg, altitudeDeg]) => ({ azimuthDeg, altitudeDeg })),
  );

  it('returns the same minutes as a minute scan up to latitude 89°', () => {
    const property = fc.property(
      bodyArbitrary,
      locationArbitrary,
      timeArbitrary,
      toleranceArbitrary,
      (body, location, timeMs, tolerance) => {
        const interval = { startMs: timeMs - 15 * DAY_MS, endMs: timeMs + 3 * DAY_MS };
        const query = {
          body,
          location,
          interval,
          tolerance,
          target: createTrack(body, location)(timeMs),
        };

        expect(findAlignments(query).flatMap(listMinutes)).toEqual(scanMatchingMinutes(query));
      },
    );
    fc.assert(property, { seed: 4, numRuns: 60 });
  });

  describe.each([
    ['across north', createQuery('sun', TROMSO, 359.5, 3)],
    ['near the zenith', createQuery('sun', { lat: 22, lon: 0 }, 80, 88)],
    ['near the pole', createQuery('moon', { lat: -89, lon: 40 }, 200, 20)],
    ['on the horizon', createQuery('moon', LONDON, 120, 0)],
  ])('for a target %s', (_case, yearQuery) => {
    const interval = { startMs: Date.UTC(2027, 4, 15), endMs: Date.UTC(2027, 5, 25) };
    const query = { ...yearQuery, interval, tolerance: { azimuthDeg: 3, altitudeDeg: 3 } };

    it('finds a match', () => {
      expect(findAlignments(query)).not.toEqual([]);
    });

    it('returns the same minutes as a minute scan', () => {
      expect(findAlignments(query).flatMap(listMinutes)).toEqual(scanMatchingMinutes(query));
    });
  });

  it('finds the minute of a position from astronomy-engine', () => {
    const property = fc.property(
      bodyArbitrary,
      locationArbitrary,
      timeArbitrary,
      (body, location, timeMs) => {
        const { azimuthDeg, geometricAltitudeDeg } = computeReferencePosition(
          body,
          location,
          timeMs,
        );
        fc.pre(geometricAltitudeDeg > 10);
        const interval = { startMs: timeMs - DAY_MS, endMs: timeMs + DAY_MS };

        const alignments = findAlignments({
          ...createQuery(body, location, azimuthDeg, geometricAltitudeDeg),
          interval,
        });

        expect(alignments.map(({ closestAtMs }) => closestAtMs)).toContain(timeMs);
      },
    );
    fc.assert(property, { seed: 5, numRuns: 100 });
  });
});

describe('findMissCause', () => {
  it.each([
    [{ kind: 'tooHigh', maxAltitudeDeg: 53.44 }, createQuery('sun', OSLO, 180, 80)],
    [{ kind: 'azimuthNeverReached' }, createQuery('sun', LONDON, 0, 10)],
    [{ kind: 'altitudeNotAtAzimuth', nearestAltitudeDeg: 16 }, createQuery('sun', LONDON, 180, 5)],
    [{ kind: 'notInPeriod' }, createQuery('moon', LONDON, 180, 67.5)],
  ])('returns %j', (expectedCause, query) => {
    expect(findMissCause(query)).toEqual(expectedCause);
  });
});

describe('findClosestApproach', () => {
  it('returns noon at the solstice for a target that is too high', () => {
    const { closestAtMs } = findClosestApproach(createQuery('sun', OSLO, 180, 80));

    expect(closestAtMs).toEqual(matchTime('2027-06-21T11:22Z'));
  });

  it.each(['sun', 'moon'])('keeps the %s on the horizon for a target in the north', (body) => {
    const { position } = findClosestApproach(createQuery(body, LONDON, 5, 2));

    expect(position.altitudeDeg).toBeCloseTo(0, 0);
  });

  it('returns null during polar night', () => {
    const interval = { startMs: Date.UTC(2027, 11, 10), endMs: Date.UTC(2027, 11, 30) };

    expect(findClosestApproach({ ...createQuery('sun', TROMSO, 180, 5), interval })).toBeNull();
  });
});

describe('findLightMatches', () => {
  it.each([
    ['exact', 250, 4],
    ['altitudeOnly', 20, 30],
    ['none', 180, 80],
  ])(
    'returns the kind %s for azimuth %d°, altitude %d° in London',
    (expectedKind, azimuthDeg, altitudeDeg) => {
      expect(findLightMatches(LONDON, YEAR_2027.startMs, { azimuthDeg, altitudeDeg }).kind).toBe(
        expectedKind,
      );
    },
  );

  it.each([
    ['morning', 10, true],
    ['evening', 350, false],
  ])('lists one %s a day for an azimuth that never recurs', (_halfDay, azimuthDeg, isEastern) => {
    const { alignments } = findLightMatches(LONDON, YEAR_2027.startMs, {
      azimuthDeg,
      altitudeDeg: 5,
    });

    expect(alignments.map(({ position }) => position.azimuthDeg < 180)).toEqual(
      Array(365).fill(isEastern),
    );
  });
});
