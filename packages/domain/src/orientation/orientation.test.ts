import { applyOrientationOffset, computeCalibrationOffset } from './calibration';
import { computeDeviceOrientation } from './device-axes';
import { getMagneticDeclinationDeg } from './magnetic-declination';

const RADIANS_PER_DEGREE = Math.PI / 180;

function createAttitude(alphaDeg, betaDeg, gammaDeg = 0) {
  return {
    alphaRad: alphaDeg * RADIANS_PER_DEGREE,
    betaRad: betaDeg * RADIANS_PER_DEGREE,
    gammaRad: gammaDeg * RADIANS_PER_DEGREE,
  };
}

/** Decomposes Rz(−azimuth)·Rx(90° + pitch)·Rz(roll) into the Euler angles that a sensor reports. */
function createCameraAttitude(azimuthDeg, pitchDeg, rollDeg) {
  const [tiltRad, rollRad] = [(90 + pitchDeg) * RADIANS_PER_DEGREE, rollDeg * RADIANS_PER_DEGREE];
  return {
    alphaRad:
      Math.atan2(Math.sin(rollRad), Math.cos(tiltRad) * Math.cos(rollRad)) -
      azimuthDeg * RADIANS_PER_DEGREE,
    betaRad: Math.asin(Math.sin(tiltRad) * Math.cos(rollRad)),
    gammaRad: Math.atan2(-Math.sin(tiltRad) * Math.sin(rollRad), Math.cos(tiltRad)),
  };
}

describe('computeDeviceOrientation', () => {
  it.each([
    [0, 0],
    [0, 90],
    [40, 0],
    [-30, 25],
    [70, -90],
    [10, 170],
  ])('keeps the camera direction at pitch %d°, roll %d°', (pitchDeg, rollDeg) => {
    const { cameraDirection } = computeDeviceOrientation([
      createCameraAttitude(250, pitchDeg, rollDeg),
    ]);

    expect(cameraDirection).toEqual({
      azimuthDeg: expect.closeTo(250),
      altitudeDeg: expect.closeTo(pitchDeg),
    });
  });

  it.each([0, 45, 90, 135])('keeps the heading with the phone tilted %d° from flat', (tiltDeg) => {
    expect(computeDeviceOrientation([createAttitude(-250, tiltDeg)]).headingDeg).toBeCloseTo(250);
  });

  it('smooths across north', () => {
    const attitudes = [358, 2, 359, 3, 1].map((azimuthDeg) =>
      createCameraAttitude(azimuthDeg, 0, 0),
    );

    expect(computeDeviceOrientation(attitudes).cameraDirection.azimuthDeg).toBeCloseTo(1);
  });

  it('ignores one outlier', () => {
    const attitudes = [100, 100, 280].map((azimuthDeg) => createCameraAttitude(azimuthDeg, 0, 0));

    expect(computeDeviceOrientation(attitudes).cameraDirection.azimuthDeg).toBeCloseTo(100);
  });

  it('returns null without a finite sample', () => {
    expect(computeDeviceOrientation([createAttitude(0, NaN)])).toBeNull();
  });
});

describe('calibration', () => {
  it('corrects both axes across north', () => {
    const offset = computeCalibrationOffset(
      { azimuthDeg: 357, altitudeDeg: 11 },
      { azimuthDeg: 3, altitudeDeg: 10 },
    );

    const { cameraDirection } = applyOrientationOffset(
      { cameraDirection: { azimuthDeg: 358, altitudeDeg: 5 }, headingDeg: 358 },
      offset,
    );

    expect(cameraDirection).toEqual({ azimuthDeg: 4, altitudeDeg: 4 });
  });

  it('rejects a direction far from the body', () => {
    expect(
      computeCalibrationOffset(
        { azimuthDeg: 90, altitudeDeg: 10 },
        { azimuthDeg: 270, altitudeDeg: 10 },
      ),
    ).toBeNull();
  });
});

describe('getMagneticDeclinationDeg', () => {
  it('matches the WMM2025 test value at 80° N, 0° E', () => {
    expect(getMagneticDeclinationDeg({ lat: 80, lon: 0 }, Date.UTC(2025, 0, 1))).toBeCloseTo(
      1.28,
      1,
    );
  });
});
