import type { DateTimePickerProps } from '@golden-hour/mobile/src/services/date-time-picker';
import { Button } from '@golden-hour/mobile/src/ui/button';
import { Stepper } from '@golden-hour/mobile/src/ui/stepper';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { DialogFrame } from './dialog-frame';

const MODES = {
  date: {
    valuePattern: 'yyyy-MM-dd',
    fields: [
      { name: 'year', unit: 'years', step: 1, pattern: 'yyyy' },
      { name: 'month', unit: 'months', step: 1, pattern: 'LLLL' },
      { name: 'date', unit: 'days', step: 1, pattern: 'cccc d' },
    ],
  },
  time: {
    valuePattern: 'HH:mm',
    fields: [
      { name: 'hour', unit: 'hours', step: 1, pattern: "HH 'h'" },
      { name: 'ten minutes', unit: 'minutes', step: 10, pattern: "'± 10 min'" },
      { name: 'minute', unit: 'minutes', step: 1, pattern: "mm 'min'" },
    ],
  },
};

export function FakeDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { valuePattern, fields } = MODES[mode];
  const [dateTime, setDateTime] = useState(() =>
    DateTime.fromISO(value, { zone: 'utc', locale: 'en-US' }),
  );
  return (
    <DialogFrame title={`Choose a ${mode}`}>
      {fields.map(({ name, unit, step, pattern }) => (
        <Stepper
          key={name}
          stepName={name}
          valueText={dateTime.toFormat(pattern)}
          onStep={(direction) => setDateTime(dateTime.plus({ [unit]: direction * step }))}
        />
      ))}
      <Button label="Done" onPress={() => onConfirm(dateTime.toFormat(valuePattern))} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </DialogFrame>
  );
}
