import { formatCompassName } from '@golden-hour/domain/geo';
import type { ReactElement } from 'react';
import { NumberField } from '../../ui/text-field';
import type { ParsedField } from '../../ui/use-parsed-field';

export function FacingField({ field }: { field: ParsedField<number | null> }): ReactElement {
  const azimuthDeg = field.result.ok ? field.result.value : null;
  return (
    <NumberField
      label="Facing direction (°)"
      placeholder="Optional"
      hint={
        azimuthDeg === null
          ? 'Where the camera points: 0 is north, 90 is east'
          : `Facing ${formatCompassName(azimuthDeg)}`
      }
      {...field.inputProps}
    />
  );
}
