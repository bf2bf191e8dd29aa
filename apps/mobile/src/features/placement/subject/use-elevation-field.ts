import type { GeoLocation } from '@golden-hour/domain/geo';
import { ELEVATION_RANGE } from '@golden-hour/domain/spots';
import { formatLengthInput, parseLength } from '@golden-hour/domain/units';
import { unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { useParsedField, type ParsedField } from '../../../ui/use-parsed-field';
import { useTerrainElevation } from './use-terrain-elevation';

const HINTS = {
  idle: undefined,
  loading: 'Getting it from terrain data…',
  found: 'From terrain data. Type to correct it.',
  failed: 'Terrain data needs a connection. On level ground, type 0.',
};

export type ElevationField = ParsedField<number> & {
  inputProps: { placeholder?: string; hint?: string };
};

/** A field whose empty text stands for `knownElevationM`, or else for the terrain at `location`. */
export function useElevationField(
  location: GeoLocation | null,
  knownElevationM: number | null,
): ElevationField {
  const [units] = useSetting(unitsSetting);
  const terrain = useTerrainElevation(knownElevationM === null ? location : null);
  const defaultM = knownElevationM ?? terrain.elevationM;
  const field = useParsedField('', (text) =>
    text.trim() === '' && defaultM !== undefined
      ? { ok: true, value: defaultM }
      : parseLength(text, units, ELEVATION_RANGE),
  );
  const placeholder = defaultM === undefined ? undefined : formatLengthInput(defaultM, units);
  const hint = field.isEdited ? undefined : HINTS[terrain.status];
  return { ...field, inputProps: { ...field.inputProps, placeholder, hint } };
}
