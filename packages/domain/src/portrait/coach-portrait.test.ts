import { estimateExposureValue, findNextSuitableTime, isOvercastAt } from '.';
import { computeExposureValue } from '../exposure';
import { createHours } from '../forecast/testing/forecast-hours';
import { LONDON } from '../testing/locations';
import { coachScene, followTurns } from './testing/simulation';

const NOON_SUN = { azimuthDeg: 180, altitudeDeg: 65 };
const TWILIGHT = { sun: { azimuthDeg: 270, altitudeDeg: -2 }, sunToSkyRatio: 0 };
const NIGHT = { sun: { azimuthDeg: 300, altitudeDeg: -20 }, sunToSkyRatio: 0 };

describe('the instruction', () => {
  it.each([
    ['soft', 0, 'left', 'towardLight'],
    ['soft', 180, 'right', 'towardLight'],
    ['dramatic', 60, 'right', 'awayFromLight'],
    ['dramatic', 300, 'left', 'towardLight'],
  ])(
    'for %s at a heading of %d° under a western sun is a turn %s',
    (look, headingDeg, side, purpose) => {
      expect(coachScene({ look, headingDeg }).instruction).toMatchObject({
        side,
        purpose,
        isSunlight: true,
      });
    },
  );

  it('follows the measured light when the sun is on the other side', () => {
    expect(coachScene({ compassErrorDeg: 180 }).instruction).toMatchObject({
      side: 'left',
      isSunlight: false,
    });
  });

  it('counts a turn of the head alone', () => {
    const faces = [{ box: { x: 0, y: 0, width: 200, height: 200 }, yawDeg: -30 }];

    const advice = coachScene({ look: 'dramatic', headingDeg: 285, stillFields: { faces } });

    expect(advice.instruction).toMatchObject({ side: 'left', angleDeg: 45 });
  });

  it.each([
    ['an empty frame', { faceBoxes: [] }, 'noFace'],
    ['an empty frame at night', { ...NIGHT, faceBoxes: [] }, 'night'],
    [
      'a dark room by day',
      { stillFields: { exif: { ISOSpeedRatings: 6400, FNumber: 1.8, ExposureTime: 0.1 } } },
      'tooDark',
    ],
    [
      'a black frame without tags',
      {
        faceBoxes: [],
        stillFields: { exif: {}, thumbnail: { width: 1, height: 1, data: new Uint8Array(4) } },
      },
      'tooDark',
    ],
    ['noon sun', { sun: NOON_SUN }, 'overheadSun'],
    ['shade at noon', { sun: NOON_SUN, sunToSkyRatio: 0 }, 'takeShot'],
    [
      'dramatic in shade at noon',
      { look: 'dramatic', sun: NOON_SUN, sunToSkyRatio: 0 },
      'flatLight',
    ],
    ['soft in twilight', TWILIGHT, 'takeShot'],
    ['dramatic in twilight', { ...TWILIGHT, look: 'dramatic' }, 'flatLight'],
    ['backlight in twilight', { ...TWILIGHT, look: 'backlight' }, 'sunDown'],
    ['backlight at noon', { look: 'backlight', sun: NOON_SUN }, 'sunTooHigh'],
    ['backlight 11° off', { look: 'backlight', headingDeg: 281 }, 'walk'],
    ['backlight 9° off', { look: 'backlight', headingDeg: 279 }, 'takeShot'],
    [
      'backlight under cloud',
      { look: 'backlight', headingDeg: 270, sunToSkyRatio: 0, isOvercast: true },
      'flatLight',
    ],
    [
      'backlight under a sun that defies the forecast',
      { look: 'backlight', headingDeg: 270, isOvercast: true },
      'takeShot',
    ],
  ])('handles %s', (_case, scene, expectedKind) => {
    expect(coachScene(scene).instruction.kind).toBe(expectedKind);
  });

  it.each([
    ['repeats the call for shade in full sun', 1 / 8000, 'overheadSun'],
    ['accepts light from above after a move to the shade', 1 / 500, 'takeShot'],
  ])('%s', (_case, ExposureTime, expectedKind) => {
    const exif = { ISOSpeedRatings: 100, FNumber: 2, ExposureTime };
    const { history } = coachScene({ sun: NOON_SUN });

    const { instruction } = coachScene({ sun: NOON_SUN, history, stillFields: { exif } });

    expect(instruction.kind).toBe(expectedKind);
  });

  it('suggests shade when six turns do not soften the light', () => {
    expect(followTurns({ headingDeg: 0, turnGain: 0 }).at(-1).kind).toBe('hardLight');
  });

  it('forgets the turns of a finished attempt', () => {
    const { history } = coachScene({ headingDeg: 0 });

    expect(coachScene({ headingDeg: 90, history }).history).toEqual([{ kind: 'takeShot' }]);
  });
});

describe('backlight without a compass', () => {
  const scene = { look: 'backlight', compassErrorDeg: null };

  it('leads away from the lit side', () => {
    expect(coachScene(scene).instruction).toEqual({ kind: 'alignWithShadow', side: 'right' });
  });

  it('does not take frontal light for backlight', () => {
    expect(coachScene({ ...scene, headingDeg: 90 }).instruction.kind).toBe('alignWithShadow');
  });

  it('ends in the shot when the face is even after the walk', () => {
    const { history } = coachScene(scene);

    expect(coachScene({ ...scene, headingDeg: 270, history }).instruction.kind).toBe('takeShot');
  });
});

describe('the exposure', () => {
  it.each([
    ['cloud', { sunToSkyRatio: 0 }],
    ['side light', { headingDeg: 0 }],
    ['backlight', { headingDeg: 270 }],
  ])('of dark skin equals that of light skin in %s', (_case, scene) => {
    expect(coachScene({ ...scene, skin: 'dark' }).exposure).toEqual(
      coachScene({ ...scene, skin: 'light' }).exposure,
    );
  });

  it('opens a backlit still of EV 12 by 1⅓ stops', () => {
    const exif = { ISOSpeedRatings: 100, FNumber: 2, ExposureTime: 1 / 1024 };

    const { exposure } = coachScene({ headingDeg: 270, stillFields: { exif } });

    expect(exposure.settings).toEqual({ iso: 100, shutterSec: 1 / 200, fNumber: 2.8 });
  });

  it('closes by at most one stop for a clipped cheek', () => {
    expect(coachScene({ headingDeg: 90, sunToSkyRatio: 100 }).exposure.compensationStops).toBe(-1);
  });

  it.each([0, 45, 90, 200, 270])(
    'is within a third of a stop at a heading of %d°',
    (headingDeg) => {
      const { settings, exposureValue, compensationStops } = coachScene({ headingDeg }).exposure;

      expect(
        Math.abs(computeExposureValue(settings) + compensationStops - exposureValue),
      ).toBeLessThan(1 / 3);
    },
  );

  it('is estimated from the sun without tags', () => {
    const { exposure } = coachScene({ sun: NOON_SUN, stillFields: { exif: {} } });

    expect(exposure).toMatchObject({ exposureValue: 15, isEstimate: true });
  });

  it('is estimated two stops lower under cloud', () => {
    expect(estimateExposureValue(60, true)).toBe(13);
  });
});

describe('findNextSuitableTime', () => {
  const CLEARING_AT_18_UTC = createHours(
    '2027-06-21T00:00Z',
    24,
    { cloudLow: 95 },
    { 18: { cloudLow: 10 } },
  );

  function findTime(look, now, fields) {
    const time = findNextSuitableTime({
      look,
      location: LONDON,
      nowMs: Date.parse(now),
      forecastHours: [],
      ...fields,
    });
    return { ...time, start: new Date(time.startMs).toISOString() };
  }

  it.each([
    ['at night', '2027-06-21T00:00Z', /^2027-06-21T03:4/],
    ['at noon', '2027-06-21T12:00Z', /^2027-06-21T16:4/],
    ['during a period that turned out flat', '2027-06-21T18:00Z', /^2027-06-22T03:4/],
  ])('finds the next backlight %s', (_case, now, expectedStart) => {
    expect(findTime('backlight', now).start).toMatch(expectedStart);
  });

  it('finds the end of the polar night', () => {
    const location = { lat: 78.22, lon: 15.65 };

    expect(findTime('backlight', '2027-12-01T12:00Z', { location }).start).toMatch(/^2028-02-1/);
  });

  it('waits for the forecast cloud to clear', () => {
    expect(
      findTime('dramatic', '2027-06-21T05:00Z', { forecastHours: CLEARING_AT_18_UTC }),
    ).toMatchObject({
      start: '2027-06-21T17:30:00.000Z',
      isWeatherUnknown: false,
    });
  });

  it('ignores cloud for soft light', () => {
    expect(
      findTime('soft', '2027-06-21T00:00Z', { forecastHours: CLEARING_AT_18_UTC }).start,
    ).toMatch(/^2027-06-21T03/);
  });

  it('marks a time without a forecast', () => {
    expect(findTime('dramatic', '2027-06-21T00:00Z').isWeatherUnknown).toBe(true);
  });
});

describe('isOvercastAt', () => {
  it.each([
    [{ cloudLow: 90 }, '2027-06-21T01:00Z', true],
    [{ cloudHigh: 100 }, '2027-06-21T01:00Z', false],
    [{ cloudLow: 90 }, '2027-06-25T01:00Z', false],
  ])('judges three hours of %j at %s', (fields, time, expected) => {
    expect(isOvercastAt(createHours('2027-06-21T00:00Z', 3, fields), Date.parse(time))).toBe(
      expected,
    );
  });
});
