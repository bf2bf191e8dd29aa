import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../ui/text-field';

export function SearchField(props: TextFieldProps): ReactElement {
  return <TextField returnKeyType="search" clearButtonMode="always" {...props} />;
}
