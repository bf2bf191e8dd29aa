import fc from 'fast-check';
import { findAlignments } from '../astronomy';
import { measureSightLine } from '../geo';
import { bodyArbitrary, timeArbitrary } from '../testing/arbitraries';
import { DAY_MS, expandInterval, getLocalDayInterval } from '../time';
import { getSubjectAltitudeDeg, getSubjectDirection } from './subject';
import { computeViewpoint, findSubjectCrossings } from './viewpoints';

const LIGHTHOUSE = { lat: 50.514, lon: -2.456, groundElevationM: 0, heightM: 40 };
const QUERY = { body: 'moon', subject: LIGHTHOUSE, distanceM: 2000, groundElevationM: 0 };
const FULL_MOON_DAY = getLocalDayInterval('2027-04-20', 'Europe/London');

describe('getSubjectDirection', () => {
  it('matches the geodesic azimuth from Flinders Peak to Buninyong', () => {
    const buninyong = { ...LIGHTHOUSE, lat: -37.652821, lon: 143.926496 };

    const { azimuthDeg } = getSubjectDirection(buninyong, { lat: -37.951033, lon: 144.424868 }, 0);

    expect(azimuthDeg).toBeCloseTo(306.868, 3);
  });
});

describe('getSubjectAltitudeDeg', () => {
  it.each([
    ['a 40 m tower at 2 km', LIGHTHOUSE, 2000, 0, 1.089],
    ['that tower from 38.3 m higher', LIGHTHOUSE, 2000, 38.3, -0.008],
    ['a 3,776 m summit at 100 km', { groundElevationM: 3776, heightM: 0 }, 100_000, 0, 1.771],
  ])('measures %s', (_case, subject, distanceM, groundElevationM, expectedDeg) => {
    expect(getSubjectAltitudeDeg(subject, distanceM, groundElevationM)).toBeCloseTo(expectedDeg, 3);
  });
});

describe('computeViewpoint', () => {
  it('gives the sun a diameter of 18.5 m at 2 km in April', () => {
    expect(
      computeViewpoint({ ...QUERY, body: 'sun' }, FULL_MOON_DAY.startMs).discDiameterM,
    ).toBeCloseTo(18.5, 1);
  });

  it('keeps the chosen distance', () => {
    const { location } = computeViewpoint(QUERY, FULL_MOON_DAY.startMs);

    expect(measureSightLine(location, LIGHTHOUSE).distanceM).toBeCloseTo(2000, 1);
  });

  it('returns a position from which the alignment search finds the same minute', () => {
    const createRangeArbitrary = (min, max) => fc.noBias(fc.integer({ min, max }));
    const queryArbitrary = fc.record({
      body: bodyArbitrary,
      subject: fc.record({
        lat: createRangeArbitrary(-70, 70),
        lon: createRangeArbitrary(-180, 180),
        groundElevationM: createRangeArbitrary(100, 500),
        heightM: createRangeArbitrary(5, 300),
      }),
      distanceM: createRangeArbitrary(500, 30_000),
      groundElevationM: createRangeArbitrary(0, 100),
    });
    const property = fc.property(queryArbitrary, timeArbitrary, (query, startMs) => {
      const day = { startMs, endMs: startMs + DAY_MS };
      const [crossing] = findSubjectCrossings(query, day);
      fc.pre(crossing !== undefined);
      const { location } = computeViewpoint(query, crossing.timeMs);
      const target = getSubjectDirection(query.subject, location, query.groundElevationM);

      const alignments = findAlignments({
        body: query.body,
        location,
        target,
        interval: expandInterval(day, DAY_MS),
        tolerance: { azimuthDeg: 0.25, altitudeDeg: 0.25 },
      });

      expect(alignments.map(({ closestAtMs }) => closestAtMs)).toContain(crossing.timeMs);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe('findSubjectCrossings', () => {
  it('orders the crossings of a full moon day by time', () => {
    expect(findSubjectCrossings(QUERY, FULL_MOON_DAY)).toMatchObject([
      { isRising: false },
      { isRising: true },
    ]);
  });

  it('finds nothing for a subject seen against the sea', () => {
    expect(findSubjectCrossings({ ...QUERY, groundElevationM: 140 }, FULL_MOON_DAY)).toEqual([]);
  });
});
