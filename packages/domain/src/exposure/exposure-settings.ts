import { F_NUMBERS, type Lens } from './lens';
import { SHUTTER_SPEEDS_SEC } from './shutter-scale';

export type ExposureSettings = { iso: number; shutterSec: number; fNumber: number };

const BASE_ISO = 100;
/** The third-stop scale, up to the highest value that keeps skin free of heavy noise. */
const ISO_SPEEDS = [
  100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000, 5000,
  6400, 8000, 10000, 12800,
];

/** Many mechanical shutters end here. */
const FASTEST_SHUTTER_SEC = 1 / 4000;
/** A posing person blurs at slower speeds, whatever the lens. */
const SLOWEST_SUBJECT_SHUTTER_SEC = 1 / 100;
const MAX_ERROR_STOPS = 1 / 3;

/** Returns the exposure value at ISO 100 of the light that the settings expose correctly. */
export function computeExposureValue({ iso, shutterSec, fNumber }: ExposureSettings): number {
  return Math.log2(fNumber ** 2 / shutterSec) - Math.log2(iso / BASE_ISO);
}

/** Returns the slowest marked speed that is safe: the reciprocal rule with one stop of margin. */
export function getSlowestHandheldShutterSec({ focalLengthMm }: Lens): number {
  const limitSec = Math.min(SLOWEST_SUBJECT_SHUTTER_SEC, 1 / (2 * focalLengthMm));
  return Math.max(...SHUTTER_SPEEDS_SEC.filter((shutterSec) => shutterSec <= limitSec));
}

/**
 * Lists a program line in third stops. As the light fades, the aperture opens to the preferred one,
 * the shutter slows to the hand-held limit, the aperture opens fully, and then the ISO rises.
 */
function listProgramLine(lens: Lens, preferredFNumber: number): ExposureSettings[] {
  const slowestSec = getSlowestHandheldShutterSec(lens);
  const shutterSpeedsSec = SHUTTER_SPEEDS_SEC.filter(
    (shutterSec) => shutterSec >= FASTEST_SHUTTER_SEC && shutterSec <= slowestSec,
  );
  const fNumbers = F_NUMBERS.filter((fNumber) => fNumber >= lens.widestFNumber);
  const narrowFNumbers = fNumbers.filter((fNumber) => fNumber >= preferredFNumber);
  const wideFNumbers = fNumbers.filter((fNumber) => fNumber < preferredFNumber);
  const baseFNumber = Math.min(...narrowFNumbers);
  const widestFNumber = Math.min(...fNumbers);

  return [
    ...narrowFNumbers.map((fNumber) => ({
      iso: BASE_ISO,
      shutterSec: FASTEST_SHUTTER_SEC,
      fNumber,
    })),
    ...shutterSpeedsSec.map((shutterSec) => ({ iso: BASE_ISO, shutterSec, fNumber: baseFNumber })),
    ...wideFNumbers.map((fNumber) => ({ iso: BASE_ISO, shutterSec: slowestSec, fNumber })),
    ...ISO_SPEEDS.map((iso) => ({ iso, shutterSec: slowestSec, fNumber: widestFNumber })),
  ];
}

/** Returns settings within a third of a stop of `exposureValue`, or null if `lens` has none. */
export function findHandheldSettings(
  exposureValue: number,
  lens: Lens,
  preferredFNumber: number,
): ExposureSettings | null {
  const getErrorStops = (settings: ExposureSettings): number =>
    Math.abs(computeExposureValue(settings) - exposureValue);
  const nearestSettings = listProgramLine(lens, preferredFNumber).reduce((nearest, settings) =>
    getErrorStops(settings) < getErrorStops(nearest) ? settings : nearest,
  );
  return getErrorStops(nearestSettings) <= MAX_ERROR_STOPS ? nearestSettings : null;
}
