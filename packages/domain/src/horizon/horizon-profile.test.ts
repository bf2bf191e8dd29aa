import { createHorizonLookup, mergeHorizonProfiles } from '.';

const createPoints = (...pairs) =>
  pairs.map(([azimuthDeg, altitudeDeg]) => ({ azimuthDeg, altitudeDeg }));

describe('createHorizonLookup', () => {
  it('interpolates between unsorted points', () => {
    const getAltitudeDeg = createHorizonLookup(createPoints([90, 8], [30, 2], [60, 4]));

    expect(getAltitudeDeg(75)).toBe(6);
  });

  it('interpolates across north', () => {
    const getAltitudeDeg = createHorizonLookup(createPoints([330, 1], [350, 2], [10, 6]));

    expect(getAltitudeDeg(5)).toBe(5);
  });

  it('includes the last point of a sweep', () => {
    const getAltitudeDeg = createHorizonLookup(createPoints([30, 2], [60, 4], [90, 8]));

    expect(getAltitudeDeg(90)).toBe(8);
  });

  it('leaves the largest gap unmeasured above 45°', () => {
    const getAltitudeDeg = createHorizonLookup(createPoints([0, 5], [90, 5], [190, 5], [270, 5]));

    expect(getAltitudeDeg(140)).toBeNull();
  });

  it('leaves a second gap unmeasured above 120°', () => {
    const getAltitudeDeg = createHorizonLookup(createPoints([80, 5], [100, 5], [250, 5], [270, 5]));

    expect(getAltitudeDeg(180)).toBeNull();
  });

  it('closes a full circle of points 45° apart', () => {
    const points = Array.from({ length: 8 }, (_, index) => ({
      azimuthDeg: index * 45,
      altitudeDeg: 5,
    }));

    expect(createHorizonLookup(points)(340)).toBe(5);
  });

  it('measures nothing around points that share one azimuth', () => {
    const getAltitudeDeg = createHorizonLookup(createPoints([90, 2], [90, 4], [90, 8]));

    expect(getAltitudeDeg(100)).toBeNull();
  });
});

describe('mergeHorizonProfiles', () => {
  const terrainPoints = Array.from({ length: 360 }, (_, azimuthDeg) => ({
    azimuthDeg,
    altitudeDeg: 10,
  }));
  const measuredPoints = createPoints([200, 2], [260, 4], [280, 4]);

  it.each([
    ['the scan inside its range', 230, 3],
    ['terrain outside the scan', 100, 10],
  ])('uses %s', (_case, azimuthDeg, expectedDeg) => {
    const points = mergeHorizonProfiles(measuredPoints, terrainPoints);

    expect(createHorizonLookup(points)(azimuthDeg)).toBe(expectedDeg);
  });
});
