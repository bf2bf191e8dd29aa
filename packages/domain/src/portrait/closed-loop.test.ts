import { planBacklightWalk } from '.';
import { RADIANS_PER_DEGREE } from '../geo';
import { countSideChanges, followTurns } from './testing/simulation';

const START_HEADINGS_DEG = Array.from({ length: 40 }, (_, index) => 9 * index + 1);

function followFromEveryHeading(options) {
  return START_HEADINGS_DEG.map((headingDeg) => followTurns({ ...options, headingDeg }));
}

function listOutcomes(runs) {
  return [...new Set(runs.map((instructions) => instructions.at(-1).kind))];
}

describe.each(['soft', 'dramatic'])('following the instructions for %s light', (look) => {
  describe.each([
    ['with a compass', {}],
    ['without a compass', { compassErrorDeg: null }],
    ['with a compass that is 15° off', { compassErrorDeg: 15 }],
    ['under a sun that exceeds 8:1', { sunToSkyRatio: 20 }],
    ['under that sun without a compass', { sunToSkyRatio: 20, compassErrorDeg: null }],
    ['under a sun that barely gives 4:1', { sunToSkyRatio: 4.6 }],
    ['with turns 30% too small', { turnGain: 0.7 }],
    ['with turns 40% too large', { turnGain: 1.4 }],
  ])('%s', (_case, options) => {
    let runs;
    beforeAll(() => {
      runs = followFromEveryHeading({ look, ...options });
    });

    it('ends in the shot from every angle', () => {
      expect(listOutcomes(runs)).toEqual(['takeShot']);
    });

    it('takes at most six steps', () => {
      expect(Math.max(...runs.map(({ length }) => length))).toBeLessThanOrEqual(6);
    });

    it('turns back at most once', () => {
      expect(Math.max(...runs.map(countSideChanges))).toBeLessThanOrEqual(1);
    });
  });

  it.each([0, 45, 90, 135, 200, 270, 315])(
    'gives dark skin the instructions of light skin from %d°',
    (headingDeg) => {
      expect(followTurns({ look, headingDeg, skin: 'dark' })).toEqual(
        followTurns({ look, headingDeg, skin: 'light' }),
      );
    },
  );
});

describe('following the instructions for an unattainable dramatic look', () => {
  it.each([
    ['cloud', 0, 0],
    ['cloud without a compass', 0, null],
    ['a hazy sun', 2, 0],
    ['a hazy sun without a compass', 2, null],
  ])('ends in flat light under %s', (_case, sunToSkyRatio, compassErrorDeg) => {
    const runs = followFromEveryHeading({ look: 'dramatic', sunToSkyRatio, compassErrorDeg });

    expect(listOutcomes(runs)).toEqual(['flatLight']);
  });
});

const LOCATION = { lat: 69.65, lon: 18.96 };
const STRIDE_M = 0.5;
const MAX_STRIDE_COUNT = 40;

/** Strides along the arrow on a plane, starting 3 m from a subject at the origin. */
function followArrow(startHeadingDeg, sunAzimuthDeg) {
  let eastM = -3 * Math.sin(startHeadingDeg * RADIANS_PER_DEGREE);
  let northM = -3 * Math.cos(startHeadingDeg * RADIANS_PER_DEGREE);
  const steps = [];
  while (steps.length < MAX_STRIDE_COUNT && !steps.at(-1)?.hasArrived) {
    const headingDeg = Math.atan2(-eastM, -northM) / RADIANS_PER_DEGREE;
    const walk = planBacklightWalk({
      location: LOCATION,
      headingDeg,
      sunAzimuthDeg,
      subjectDistanceM: 3,
    });
    steps.push({ ...walk, radiusM: Math.hypot(eastM, northM) });
    const bearingRad = (headingDeg + walk.stepDirectionDeg) * RADIANS_PER_DEGREE;
    eastM += STRIDE_M * Math.sin(bearingRad);
    northM += STRIDE_M * Math.cos(bearingRad);
  }
  return steps;
}

describe.each([
  ['from the right', 180, 270, 'left'],
  ['from the left', 0, 270, 'right'],
  ['clockwise across north', 320, 30, 'left'],
  ['anticlockwise across north', 50, 345, 'right'],
  ['from the opposite side', 91, 270, 'left'],
])('the backlight walk %s', (_case, startHeadingDeg, sunAzimuthDeg, expectedSide) => {
  const steps = followArrow(startHeadingDeg, sunAzimuthDeg);

  it('ends with the sun within 10° behind the subject', () => {
    expect(steps.at(-1).remainingDeg).toBeLessThanOrEqual(10);
  });

  it('keeps to the shorter way', () => {
    expect(new Set(steps.map(({ side }) => side))).toEqual(new Set([expectedSide]));
  });

  it('only counts down', () => {
    const distancesM = steps.map(({ distanceM }) => distanceM);

    expect(distancesM).toEqual(distancesM.toSorted((firstM, secondM) => secondM - firstM));
  });

  it('keeps its distance from the subject', () => {
    expect(Math.min(...steps.map(({ radiusM }) => radiusM))).toBeGreaterThan(2);
  });
});

describe('planBacklightWalk', () => {
  const input = { location: LOCATION, sunAzimuthDeg: 270, subjectDistanceM: 3 };

  it.each([LOCATION, { lat: -16.8, lon: 180 }, { lat: 0.1, lon: 32.5 }])(
    'measures a quarter circle of 3 m radius at %j',
    (location) => {
      expect(planBacklightWalk({ ...input, location, headingDeg: 0 }).distanceM).toBeCloseTo(
        4.7,
        0,
      );
    },
  );

  it.each([
    [280, true],
    [260, true],
    [280.1, false],
  ])('has arrived at a heading of %d°: %s', (headingDeg, hasArrived) => {
    expect(planBacklightWalk({ ...input, headingDeg }).hasArrived).toBe(hasArrived);
  });
});
