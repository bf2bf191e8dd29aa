import type { Direction } from '@golden-hour/domain/geo';
import { ALTITUDE_RULES, AZIMUTH_RULES, parseDecimal } from '@golden-hour/domain/input';
import type { ReactElement } from 'react';
import { Button } from '../ui/button';
import { NumberField } from '../ui/text-field';
import { useParsedField, type ParsedField } from '../ui/use-parsed-field';

type DirectionFields = { azimuth: ParsedField<number>; altitude: ParsedField<number> };

export function useDirectionFields(initialDirection?: Direction): DirectionFields {
  const azimuth = useParsedField(initialDirection?.azimuthDeg.toFixed(1) ?? '', (text) =>
    parseDecimal(text, AZIMUTH_RULES),
  );
  const altitude = useParsedField(initialDirection?.altitudeDeg.toFixed(1) ?? '', (text) =>
    parseDecimal(text, ALTITUDE_RULES),
  );
  return { azimuth, altitude };
}

type DirectionFormProps = {
  fields: DirectionFields;
  submitLabel: string;
  onSubmit: (direction: Direction) => void;
};

export function DirectionForm({ fields, submitLabel, onSubmit }: DirectionFormProps): ReactElement {
  const { azimuth, altitude } = fields;

  function submitForm(): void {
    azimuth.showError();
    altitude.showError();
    if (!azimuth.result.ok || !altitude.result.ok) return;
    onSubmit({ azimuthDeg: azimuth.result.value, altitudeDeg: altitude.result.value });
  }

  return (
    <>
      <NumberField
        label="Direction (°)"
        hint="From true north: 90 is east, 180 south, 270 west"
        {...azimuth.inputProps}
      />
      <NumberField
        label="Height (°)"
        hint="Above the horizon. A fist at arm’s length is about 10°."
        {...altitude.inputProps}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
