import type { Direction } from '@golden-hour/domain/geo';
import { ALTITUDE_RULES, AZIMUTH_RULES, parseDecimal } from '@golden-hour/domain/input';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../ui/button';
import { NumberField } from '../ui/text-field';
import { useParsedField } from '../ui/use-parsed-field';

export type DirectionFormProps = {
  initialDirection?: Direction;
  submitLabel: string;
  onSubmit: (direction: Direction) => void;
  onEditedChange?: (isEdited: boolean) => void;
};

export function DirectionForm({
  initialDirection,
  submitLabel,
  onSubmit,
  onEditedChange,
}: DirectionFormProps): ReactElement {
  const azimuth = useParsedField(initialDirection?.azimuthDeg.toFixed(1) ?? '', (text) =>
    parseDecimal(text, AZIMUTH_RULES),
  );
  const altitude = useParsedField(initialDirection?.altitudeDeg.toFixed(1) ?? '', (text) =>
    parseDecimal(text, ALTITUDE_RULES),
  );
  const isEdited = azimuth.isEdited || altitude.isEdited;
  useEffect(() => onEditedChange?.(isEdited), [isEdited, onEditedChange]);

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
