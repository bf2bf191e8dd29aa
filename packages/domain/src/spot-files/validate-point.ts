import { formatCoordinates, geoLocationSchema, type GeoLocation } from '../geo';
import { AZIMUTH_RULES, parseDecimal, type DecimalRules } from '../input';
import { ELEVATION_RANGE, MAX_SPOT_NAME_LENGTH, normalizeSpotName } from '../spots';
import { isValidTimeZone } from '../time';
import type { RawPoint } from './point-fields';

export type ImportedSpot = GeoLocation & {
  name: string;
  elevationM: number | null;
  facingAzimuthDeg: number | null;
  /** Only this app's own exports name a zone. */
  timeZone: string | null;
};

export type SkipReason = 'notAPoint' | 'invalidCoordinates' | 'outOfRange' | 'decimalCommas';

type ValidatedPoint =
  | { kind: 'skipped'; reason: SkipReason }
  /** `isIncomplete`: the file gives an elevation or a facing direction that is unusable. */
  | { kind: 'spot'; spot: ImportedSpot; isIncomplete: boolean };

/** Wider than any coordinate, so that the location schema reports the range. */
const DEGREE_RULES: DecimalRules = { min: -999, max: 999, units: ['°'] };
const ELEVATION_RULES: DecimalRules = {
  min: ELEVATION_RANGE.minM,
  max: ELEVATION_RANGE.maxM,
  units: ['m'],
};

/** Includes the exponent form ("5e-7") that other apps write. */
const STANDARD_NUMBER = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;

function parseNumber(text: string | undefined, rules: DecimalRules): number | null {
  if (text === undefined) return null;
  if (STANDARD_NUMBER.test(text)) {
    const value = Number(text);
    return value >= rules.min && value <= rules.max ? value : null;
  }
  const result = parseDecimal(text, rules);
  return result.ok ? result.value : null;
}

/** A KML altitude is no elevation when it is above the ground, or the default 0 of a clamped pin. */
function getKmlElevation(altitude: string | undefined, altitudeMode = ''): string | undefined {
  if (/absolute/i.test(altitudeMode)) return altitude;
  return /relative/i.test(altitudeMode) || Number(altitude) === 0 ? undefined : altitude;
}

/** Shortens `text` to a valid spot name. Returns '' when it is blank. */
export function truncateName(text = ''): string {
  const name = normalizeSpotName(text);
  if (name.length <= MAX_SPOT_NAME_LENGTH) return name;
  const splitSurrogatePair = /[\ud800-\udbff]$/;
  return `${name.slice(0, MAX_SPOT_NAME_LENGTH - 1).replace(splitSurrogatePair, '')}…`;
}

function isDropped(text: string | undefined, value: number | null): boolean {
  return value === null && text !== undefined && text.trim() !== '';
}

function validateFields(point: RawPoint): ValidatedPoint {
  const lat = parseNumber(point.lat, DEGREE_RULES);
  const lon = parseNumber(point.lon, DEGREE_RULES);
  if (lat === null || lon === null) return { kind: 'skipped', reason: 'invalidCoordinates' };
  const isInRange = geoLocationSchema.safeParse({ lat, lon }).success;
  if (!isInRange) return { kind: 'skipped', reason: 'outOfRange' };

  const name = truncateName(point.name) || formatCoordinates({ lat, lon });
  const elevationM = parseNumber(point.elevation, ELEVATION_RULES);
  const facingAzimuthDeg = parseNumber(point.facingAzimuthDeg, AZIMUTH_RULES);
  const timeZoneText = point.timeZone?.trim();
  const timeZone = timeZoneText && isValidTimeZone(timeZoneText) ? timeZoneText : null;
  return {
    kind: 'spot',
    spot: { name, lat, lon, elevationM, facingAzimuthDeg, timeZone },
    isIncomplete:
      isDropped(point.elevation, elevationM) || isDropped(point.facingAzimuthDeg, facingAzimuthDeg),
  };
}

export function validatePoint(point: RawPoint): ValidatedPoint {
  if (point.lat !== undefined) return validateFields(point);
  if (point.coordinates === undefined) return { kind: 'skipped', reason: 'notAPoint' };

  // Commas separate the values of a KML point, so "7,75,46,02" has no certain reading.
  const [lon, lat, altitude, extraValue] = point.coordinates.split(',');
  if (extraValue?.trim()) {
    const hasDecimalPoints = point.coordinates.includes('.');
    return { kind: 'skipped', reason: hasDecimalPoints ? 'invalidCoordinates' : 'decimalCommas' };
  }
  const elevation = getKmlElevation(altitude, point.altitudeMode);
  return validateFields({ ...point, lat, lon, elevation });
}
