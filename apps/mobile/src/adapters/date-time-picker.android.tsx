import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../services/date-time-picker';
import { nativeClock } from './clock';
import { formatPickerValue, parsePickerValue } from './picker-values';

/** Opens the dialog imperatively: the library's component reopens it whenever a callback changes. */
export function NativeDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      is24Hour: nativeClock.uses24HourClock(),
      onValueChange: (_event, date) => onConfirm(formatPickerValue(mode, date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
