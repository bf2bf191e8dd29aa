import { formatCoordinates, type GeoLocation } from '@golden-hour/domain/geo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../ui/text-field';
import type { ParsedField } from '../ui/use-parsed-field';

type CoordinatesFieldProps = { field: ParsedField<GeoLocation>; onSubmit?: () => void };

/** Shows how the text was read, so that the user can check the position before using it. */
export function CoordinatesField({ field, onSubmit }: CoordinatesFieldProps): ReactElement {
  return (
    <TextField
      label="Coordinates"
      placeholder="Latitude, longitude"
      hint={
        field.result.ok
          ? `Read as ${formatCoordinates(field.result.value)}`
          : 'For example 38.78, -9.5 or 38°46′N 9°30′W'
      }
      // Android's numeric keyboard rejects the spaces and letters of a pasted pair.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      onSubmitEditing={onSubmit}
      {...field.inputProps}
    />
  );
}
