import { addDays } from '@golden-hour/domain/time';
import { useState, type ReactElement } from 'react';
import { useServices } from '../services/services';
import { Stepper } from '../ui/stepper';

type DatePickerStepperProps = {
  stepName: 'day' | 'night';
  isoDate: string;
  valueText: string;
  onChange: (isoDate: string) => void;
};

/** Steps through dates. A tap on the value opens the system date picker. */
export function DatePickerStepper({
  stepName,
  isoDate,
  valueText,
  onChange,
}: DatePickerStepperProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(selectedIsoDate: string): void {
    setIsPickerOpen(false);
    onChange(selectedIsoDate);
  }

  return (
    <>
      <Stepper
        stepName={stepName}
        valueText={valueText}
        onStep={(direction) => onChange(addDays(isoDate, direction))}
        onPressValue={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={isoDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
