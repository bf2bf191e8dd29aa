import { measureFaceLight, measureStill, selectFace } from '.';
import { createStill } from './testing/simulation';

const SIZE_PX = 40;
const WHOLE_IMAGE = { x: 0, y: 0, width: SIZE_PX, height: SIZE_PX };

function createImage(leftColor, rightColor, splitX = SIZE_PX / 2) {
  const pixels = Array.from({ length: SIZE_PX ** 2 }, (_, index) => [
    ...(index % SIZE_PX < splitX ? leftColor : rightColor),
    255,
  ]);
  return { width: SIZE_PX, height: SIZE_PX, data: Uint8Array.from(pixels.flat()) };
}

function createFace(boxFields, yawDeg = 0) {
  return { box: { x: 100, y: 100, width: 200, height: 200, ...boxFields }, yawDeg };
}

describe('measureFaceLight', () => {
  it('compares the cheeks in linear light', () => {
    const image = createImage([99, 99, 99], [188, 188, 188]);

    expect(measureFaceLight(image, WHOLE_IMAGE)).toMatchObject({
      lightingRatio: 4,
      brightSide: 'right',
    });
  });

  it('gives middle grey a luminance of 18%', () => {
    const image = createImage([118, 118, 118], [118, 118, 118]);

    expect(measureFaceLight(image, WHOLE_IMAGE).luminance).toBeCloseTo(0.18, 2);
  });

  it('takes the ratio from an intact channel when red is clipped', () => {
    const image = createImage([255, 255, 188], [200, 160, 99]);

    expect(measureFaceLight(image, WHOLE_IMAGE)).toMatchObject({
      lightingRatio: 4,
      clippedFraction: 1,
    });
  });

  it('samples the detected cheeks of a turned face', () => {
    const image = createImage([188, 188, 188], [99, 99, 99], 30);
    const cheeks = { left: { x: 0.5, y: 0.6 }, right: { x: 0.9, y: 0.6 } };

    expect(measureFaceLight(image, WHOLE_IMAGE, cheeks).lightingRatio).toBe(4);
  });

  it('reads a black face as even', () => {
    expect(measureFaceLight(createImage([0, 0, 0], [0, 0, 0]), WHOLE_IMAGE).lightingRatio).toBe(1);
  });

  it.each([100, NaN])('rejects a face box at x = %d', (x) => {
    const image = createImage([0, 0, 0], [0, 0, 0]);

    expect(() => measureFaceLight(image, { ...WHOLE_IMAGE, x })).toThrow(
      /faceBox must lie in the 40×40 image/,
    );
  });
});

describe('selectFace', () => {
  it.each([
    ['nobody', [], 'noFace'],
    ['a couple', [createFace(), createFace({ x: 400, width: 170 })], 'severalFaces'],
    [
      'a subject behind a bystander in the list',
      [createFace({ width: 60 }), createFace()],
      'found',
    ],
    ['a distant face', [createFace({ width: 47 })], 'faceTooSmall'],
    ['a face over the left edge', [createFace({ x: -5 })], 'faceCropped'],
    ['a face over the bottom edge', [createFace({ y: 1600 })], 'faceCropped'],
    ['a profile', [createFace({}, -60)], 'faceTurned'],
  ])('classifies %s', (_case, faces, expectedStatus) => {
    expect(selectFace(faces, { width: 1280, height: 1707 }).status).toBe(expectedStatus);
  });
});

describe('measureStill', () => {
  it.each([
    [90, 'even'],
    [50, 'front'],
    [0, 'side'],
    [270, 'even'],
  ])('reads a western sun at a heading of %d° as %s light', (headingDeg, expectedDirection) => {
    expect(measureStill(createStill({ headingDeg })).subject.light.direction).toBe(
      expectedDirection,
    );
  });

  it.each([
    [270, true],
    [90, false],
  ])('reports glare from a western sun at a heading of %d°: %s', (headingDeg, hasGlare) => {
    expect(measureStill(createStill({ headingDeg })).background.hasGlare).toBe(hasGlare);
  });

  it('reads dark skin within a tenth of a stop of light skin from every angle', () => {
    const measureRatio = (scene) => measureStill(createStill(scene)).subject.light.lightingRatio;

    const differencesStops = Array.from({ length: 360 }, (_, headingDeg) =>
      Math.log2(
        measureRatio({ headingDeg, skin: 'dark' }) / measureRatio({ headingDeg, skin: 'light' }),
      ),
    );

    expect(Math.max(...differencesStops.map(Math.abs))).toBeLessThan(0.1);
  });

  it('leaves white clothes out of the background', () => {
    const thumbnail = createImage([255, 255, 255], [118, 118, 118]);
    const faces = [createFace({ x: 0, y: 0, width: 640 })];

    expect(measureStill({ ...createStill(), thumbnail, faces }).background.luminance).toBeCloseTo(
      0.18,
      2,
    );
  });

  it.each([
    ['Android', 400],
    ['iOS', [400]],
  ])('reads the exposure tags of %s', (_case, ISOSpeedRatings) => {
    const exif = { ISOSpeedRatings, FNumber: 2, ExposureTime: 1 / 1024 };

    expect(measureStill({ ...createStill(), exif }).exposureValue).toBe(10);
  });

  it.each([
    [undefined],
    [{}],
    [{ ISOSpeedRatings: 0, FNumber: 2, ExposureTime: 0.01 }],
    [{ ISOSpeedRatings: [], FNumber: 2, ExposureTime: 0.01 }],
    [{ ISOSpeedRatings: 100, FNumber: 'wide', ExposureTime: 0.01 }],
  ])('has no exposure value for the tags %j', (exif) => {
    expect(measureStill({ ...createStill(), exif }).exposureValue).toBeNull();
  });

  it.each([
    ['no focal length', {}, { width: 1280, height: 1707 }, 2.05],
    ['the Android tag', { FocalLengthIn35mmFilm: 52 }, { width: 1280, height: 1707 }, 4.1],
    ['the iOS tag', { FocalLenIn35mmFilm: 52 }, { width: 1280, height: 1707 }, 4.1],
    ['a square crop', {}, { width: 1280, height: 1280 }, 2.05],
  ])('estimates the distance of a 100 px face with %s', (_case, exif, size, expectedM) => {
    const still = { ...createStill(), exif, size, faces: [createFace({ width: 100 })] };

    expect(measureStill(still).subject.distanceM).toBeCloseTo(expectedM, 1);
  });
});
