import { encodeExif } from '@golden-hour/dev-mobile/fakes/exif';
import fc from 'fast-check';
import { createMutationArbitrary } from '../testing/arbitraries';
import { resolveCaptureTime } from './capture-time';
import { computePhotoLight, resolvePhotoCapture } from './photo-capture';
import { readPhotoMetadata } from './photo-metadata';
import { estimateWarmthK } from './warmth';

const SYDNEY = { lat: -33.86, lon: 151.21 };
const FLORIDA = { lat: 29, lon: -81, timeZone: 'America/New_York' };
const NO_TAGS = { localDateTime: '', utcOffset: '', gpsDate: '', gpsTime: '' };
const NO_METADATA = {
  capturedAtMs: null,
  localIsoDateTime: null,
  location: null,
  cameraHeading: null,
};

describe('readPhotoMetadata', () => {
  it('reads a southern position', () => {
    const { location } = readPhotoMetadata(encodeExif({ location: SYDNEY }));

    expect(location).toEqual({ lat: expect.closeTo(-33.86), lon: expect.closeTo(151.21) });
  });

  it('treats a position of zeros as missing', () => {
    expect(readPhotoMetadata(encodeExif({ location: { lat: 0, lon: 0 } })).location).toBeNull();
  });

  it('reads a magnetic heading', () => {
    const { cameraHeading } = readPhotoMetadata(encodeExif({ magneticHeadingDeg: 56.5 }));

    expect(cameraHeading).toEqual({ azimuthDeg: 56.5, isMagnetic: true });
  });

  it('returns nulls for a photo without tags', () => {
    expect(readPhotoMetadata(encodeExif({}))).toEqual(NO_METADATA);
  });

  it('throws for a file that is no image', () => {
    expect(() => readPhotoMetadata(new Uint8Array(64))).toThrow('Invalid image format');
  });
});

describe('resolveCaptureTime', () => {
  const localDateTime = '2026:07:01 18:00:00';

  it.each([
    [
      'the offset tag first',
      { localDateTime, utcOffset: '-03:30', gpsDate: '2026:07:01', gpsTime: '08:00:00' },
      '2026-07-01T21:30Z',
    ],
    [
      'the offset from the GPS time',
      { localDateTime, gpsDate: '2026:07:01', gpsTime: '12:14:10' },
      '2026-07-01T12:15Z',
    ],
    [
      'the GPS time without a local time',
      { gpsDate: '2026:07:01', gpsTime: '08:00:7.5' },
      '2026-07-01T08:00:07Z',
    ],
    [
      'the zone of the location for a GPS time a day off',
      { localDateTime, gpsDate: '2026:07:02', gpsTime: '09:00:00' },
      '2026-07-01T08:00Z',
    ],
    [
      'the zone of the location for a blank offset',
      { localDateTime, utcOffset: '   :  ' },
      '2026-07-01T08:00Z',
    ],
  ])('uses %s', (_case, tags, expectedTime) => {
    expect(resolveCaptureTime({ ...NO_TAGS, ...tags }, SYDNEY).capturedAtMs).toBe(
      Date.parse(expectedTime),
    );
  });

  it('keeps a local time that has no zone', () => {
    expect(resolveCaptureTime({ ...NO_TAGS, localDateTime }, null)).toEqual({
      capturedAtMs: null,
      localIsoDateTime: '2026-07-01T18:00:00',
    });
  });

  it.each(['0000:00:00 00:00:00', '    :  :     :  :  ', '2026:02:30 10:00:00'])(
    'treats "%s" as missing',
    (text) => {
      expect(
        resolveCaptureTime({ ...NO_TAGS, localDateTime: text }, SYDNEY).capturedAtMs,
      ).toBeNull();
    },
  );

  it('never returns NaN', () => {
    const createTextArbitrary = (pattern) => fc.oneof(fc.string(), fc.stringMatching(pattern));
    const tagsArbitrary = fc.record({
      localDateTime: createTextArbitrary(/^20\d\d:[01]\d:[0-3]\d [0-2]\d:[0-6]\d:[0-6]\d$/),
      utcOffset: createTextArbitrary(/^[+-][01]\d:\d\d$/),
      gpsDate: createTextArbitrary(/^20\d\d:[01]\d:[0-3]\d$/),
      gpsTime: createTextArbitrary(/^[0-2]\d:\d\d?:\d\d?$/),
    });

    const property = fc.property(tagsArbitrary, (tags) => {
      expect(resolveCaptureTime(tags, SYDNEY).capturedAtMs).not.toBeNaN();
    });
    fc.assert(property, { seed: 6, numRuns: 1000 });
  });
});

describe('computePhotoLight', () => {
  // JPL Horizons: from Florida at 2018-06-11T00:00Z, the sun is at azimuth 294.46°, 3.78° high.
  const metadata = {
    ...NO_METADATA,
    capturedAtMs: Date.parse('2018-06-11T00:00Z'),
    location: FLORIDA,
  };

  it('returns null without a location', () => {
    expect(computePhotoLight({ ...metadata, location: null }, {})).toBeNull();
  });

  it('reads the camera clock in the zone of an entered location', () => {
    const light = computePhotoLight(
      { ...NO_METADATA, localIsoDateTime: '2018-06-10T20:00:00' },
      { location: FLORIDA },
    );

    expect(light.altitudeDeg).toBeCloseTo(3.78);
  });

  it('returns finite angles for any damaged file that can be read', async () => {
    const bytes = encodeExif({
      localDateTime: '2026:07:01 18:00:00',
      utcOffset: '+10:00',
      location: SYDNEY,
      magneticHeadingDeg: 56.5,
    });
    const files = fc.sample(createMutationArbitrary(bytes), { seed: 1, numRuns: 1000 });
    const results = await Promise.allSettled(files.map(async (file) => readPhotoMetadata(file)));

    const anglesDeg = results
      .filter(({ status }) => status === 'fulfilled')
      .flatMap(({ value }) => Object.values(computePhotoLight(value, {}) ?? {}));

    expect(new Set(anglesDeg.map((angleDeg) => Number.isFinite(angleDeg ?? 0)))).toEqual(
      new Set([true]),
    );
  });

  it('prefers a corrected time to the recorded one', () => {
    const light = computePhotoLight(
      { ...metadata, capturedAtMs: Date.parse('2018-06-10T15:00Z') },
      { isoTime: '20:00' },
    );

    expect(light.altitudeDeg).toBeCloseTo(3.78);
  });

  it.each([
    [false, -90],
    [true, -97],
  ])('gives the angle to the sun for isMagnetic %p', (isMagnetic, expectedDeg) => {
    const light = computePhotoLight(
      { ...metadata, cameraHeading: { azimuthDeg: 204.46, isMagnetic } },
      {},
    );

    expect(light.facingOffsetDeg).toBeCloseTo(expectedDeg, 0);
  });

  it('shows the recorded instant in the zone of the photo', () => {
    expect(resolvePhotoCapture(metadata, {})).toMatchObject({
      isoDate: '2018-06-10',
      isoTime: '20:00',
    });
  });
});

describe('estimateWarmthK', () => {
  it.each([
    ['neutral grey', [128, 128, 128], 6500],
    ['saturated red', [255, 0, 0], 2000],
    ['saturated blue', [0, 0, 255], 12000],
    ['black', [0, 0, 0], null],
  ])('estimates %s', (_case, rgb, expectedK) => {
    expect(estimateWarmthK({ width: 1, height: 1, data: Uint8Array.of(...rgb, 255) })).toBe(
      expectedK,
    );
  });
});
