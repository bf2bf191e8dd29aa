import type { GeoLocation } from '../geo';
import { normalizeTypedText, type ParseResult } from './typed-text';

type Coordinate = {
  valueDeg: number;
  /** Null when neither a label nor a hemisphere letter names the axis. */
  axis: 'lat' | 'lon' | null;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
  hasDegreeSign: boolean;
};

const MAX_TEXT_LENGTH = 120;
const FORMAT_MESSAGE = 'Enter latitude, then longitude, such as 38.78, −9.5 or 38°47′N 9°30′W.';
const AMBIGUITY_MESSAGE =
  'These numbers can be read in more than one way. Put a semicolon between latitude and longitude.';

const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const ANGLE_PATTERNS = [
  new RegExp(`^${NUMBER} ?°?$`),
  new RegExp(`^(\\d+)[°: ]+${NUMBER} ?'?$`),
  new RegExp(`^(\\d+)[°: ]+(\\d+)[': ]+${NUMBER} ?"?$`),
];
/** Groups: axis label, leading hemisphere, sign, angle, trailing hemisphere. */
const COORDINATE_PATTERN =
  /^(?:(LAT|LATITUDE|LON|LNG|LONG|LONGITUDE)[:= ]+)?([NSEW])? ?([+-])? ?(\d.*?) ?([NSEW])?$/;

function parseAngleParts(angleText: string): number[] | null {
  const match = ANGLE_PATTERNS.map((pattern) => pattern.exec(angleText)).find(Boolean);
  if (!match) return null;
  const parts = match.slice(1).map((part) => Number(part.replace(',', '.')));
  return parts.slice(1).every((part) => part < 60) ? parts : null;
}

function getAxis(label: string | undefined, hemisphere: string | undefined): Coordinate['axis'] {
  if (hemisphere) return 'NS'.includes(hemisphere) ? 'lat' : 'lon';
  if (label) return label.startsWith('LAT') ? 'lat' : 'lon';
  return null;
}

function parseCoordinate(text: string): Coordinate | null {
  const match = COORDINATE_PATTERN.exec(text);
  if (!match) return null;
  const [, label, leadingHemisphere, sign, angleText = '', trailingHemisphere] = match;
  const hemisphere = leadingHemisphere ?? trailingHemisphere;
  const parts = parseAngleParts(angleText);
  const isSignContradicted = sign === '-' && (hemisphere === 'N' || hemisphere === 'E');
  if (!parts || isSignContradicted || (leadingHemisphere && trailingHemisphere)) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return {
    valueDeg: isNegative ? -magnitudeDeg : magnitudeDeg,
    axis: getAxis(label, hemisphere),
    partCount: parts.length,
    hasDegreeSign: angleText.includes('°'),
  };
}

function parsePair(firstText: string, secondText: string): GeoLocation | null {
  const first = parseCoordinate(firstText);
  const second = parseCoordinate(secondText);
  if (!first || !second || (first.axis !== null && first.axis === second.axis)) return null;

  // Otherwise "51,5 0,12" would also read as 51° and 5° 0.12′.
  const isSameNotation =
    first.partCount === second.partCount || (first.hasDegreeSign && second.hasDegreeSign);
  if (!isSameNotation) return null;

  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  return isLongitudeFirst
    ? { lat: second.valueDeg, lon: first.valueDeg }
    : { lat: first.valueDeg, lon: second.valueDeg };
}

/** Splits `text` at each separator in turn, and returns every split that is a valid pair. */
function findReadings(text: string): GeoLocation[] {
  return [...text.matchAll(/ ?[,;/] ?| /g)]
    .map(({ index, 0: separator }) =>
      parsePair(text.slice(0, index), text.slice(index + separator.length)),
    )
    .filter((location) => location !== null);
}

function normalizePairText(text: string): string {
  return normalizeTypedText(text)
    .toUpperCase()
    .replace(/^(GEO:|[@([]) ?| ?[)\]]$/g, '')
    .replace(/([\d°'"])([NSEW])(\d)/, '$1 $2 $3');
}

/**
 * Parses a typed or pasted coordinate pair: decimal degrees, degrees and minutes, or degrees,
 * minutes and seconds. Text with several readings is refused, never guessed.
 */
export function parseCoordinates(text: string): ParseResult<GeoLocation> {
  const pairText = normalizePairText(text);
  if (pairText.length > MAX_TEXT_LENGTH) return { ok: false, message: FORMAT_MESSAGE };

  const [location, ...otherReadings] = findReadings(pairText);
  if (!location) return { ok: false, message: FORMAT_MESSAGE };

  const isAlsoOneNumber = /^[+-]?\d+,\d+ ?°? ?[NSEW]?$/.test(pairText);
  if (otherReadings.length > 0 || isAlsoOneNumber) return { ok: false, message: AMBIGUITY_MESSAGE };
  if (Math.abs(location.lat) > 90) {
    return { ok: false, message: 'Latitude comes first and runs from −90 to 90.' };
  }
  if (Math.abs(location.lon) > 180) {
    return { ok: false, message: 'Longitude runs from −180 to 180.' };
  }
  return { ok: true, value: location };
}
