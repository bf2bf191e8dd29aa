import { formatCoordinates, normalizeAzimuthDeg, type GeoLocation } from '@golden-hour/domain/geo';
import {
  AZIMUTH_RULES,
  createOptionalParser,
  parseCoordinates,
  parseDecimal,
  type ParseResult,
} from '@golden-hour/domain/input';
import { ELEVATION_RANGE, parseSpotName, parseTimeZone } from '@golden-hour/domain/spots';
import { findTimeZone } from '@golden-hour/domain/time';
import { formatLengthInput, parseLength, type Units } from '@golden-hour/domain/units';
import { useState } from 'react';
import type { SpotFields } from '../../store/spots';
import { useParsedField, type ParsedField } from '../../ui/use-parsed-field';

/** Five decimals resolve about 1 m. */
const COORDINATE_FRACTION_DIGITS = 5;

type SpotForm = {
  name: ParsedField<string>;
  coordinates: ParsedField<GeoLocation>;
  facing: ParsedField<number | null>;
  elevation: ParsedField<number | null>;
  /** The typed position, or the initial one while the text is invalid. */
  location: GeoLocation;
  timeZoneText: string;
  setTimeZoneText: (text: string) => void;
  hasChanges: boolean;
  /** Shows every error. Returns null when there is one. */
  validateFields: () => SpotFields | null;
};

/** The text of a field is rounded, so an unedited field yields `initialValue` itself. */
function useRoundedField<Value>(
  initialValue: Value,
  formatValue: (value: NonNullable<Value>) => string,
  parseText: (text: string) => ParseResult<Value>,
): ParsedField<Value> {
  const initialText =
    initialValue === null || initialValue === undefined ? '' : formatValue(initialValue);
  return useParsedField(initialText, (text) =>
    text === initialText ? { ok: true, value: initialValue } : parseText(text),
  );
}

export function formatFacingInput(azimuthDeg: number): string {
  return String(normalizeAzimuthDeg(Math.round(azimuthDeg)));
}

/** Keeps the initial zone, which the user may have corrected, until `location` leaves its area. */
function getDefaultTimeZone(initialFields: SpotFields, location: GeoLocation): string {
  const timeZone = findTimeZone(location);
  return timeZone === findTimeZone(initialFields) ? initialFields.timeZone : timeZone;
}

export function useSpotForm(fields: SpotFields, units: Units): SpotForm {
  // The device's position can refresh while the form is open.
  const [initialFields] = useState(fields);
  const name = useParsedField(initialFields.name, parseSpotName);
  const coordinates = useRoundedField(
    { lat: initialFields.lat, lon: initialFields.lon },
    (value) => formatCoordinates(value, COORDINATE_FRACTION_DIGITS),
    parseCoordinates,
  );
  const facing = useRoundedField(
    initialFields.facingAzimuthDeg,
    formatFacingInput,
    createOptionalParser((text) => parseDecimal(text, AZIMUTH_RULES)),
  );
  const elevation = useRoundedField(
    initialFields.elevationM,
    (elevationM) => formatLengthInput(elevationM, units),
    createOptionalParser((text) => parseLength(text, units, ELEVATION_RANGE)),
  );
  const [typedTimeZone, setTimeZoneText] = useState<string | null>(null);

  const parsedFields = [name, coordinates, facing, elevation];
  const location = coordinates.result.ok ? coordinates.result.value : initialFields;
  const timeZoneText = typedTimeZone ?? getDefaultTimeZone(initialFields, location);

  function validateFields(): SpotFields | null {
    parsedFields.forEach((field) => field.showError());
    const timeZone = parseTimeZone(timeZoneText);
    if (!name.result.ok || !coordinates.result.ok || !timeZone.ok) return null;
    if (!facing.result.ok || !elevation.result.ok) return null;
    return {
      ...coordinates.result.value,
      name: name.result.value,
      facingAzimuthDeg: facing.result.value,
      elevationM: elevation.result.value,
      timeZone: timeZone.value,
    };
  }

  return {
    name,
    coordinates,
    facing,
    elevation,
    location,
    timeZoneText,
    setTimeZoneText,
    hasChanges:
      parsedFields.some(({ isEdited }) => isEdited) || timeZoneText !== initialFields.timeZone,
    validateFields,
  };
}
