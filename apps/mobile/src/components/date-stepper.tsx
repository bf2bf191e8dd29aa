import { addDays, formatIsoDate } from '@golden-hour/domain/time';
import { useState, type ReactElement } from 'react';
import { useSelectedDate } from '../hooks/use-selected-date';
import { useServices } from '../services/services';
import { Stepper } from '../ui/stepper';

/** Changes the date that all planning screens share. */
export function DateStepper({ timeZone }: { timeZone: string }): ReactElement {
  const { DateTimePicker } = useServices();
  const { isoDate, todayIsoDate, selectDate } = useSelectedDate(timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isThisYear = isoDate.slice(0, 4) === todayIsoDate.slice(0, 4);

  function confirmDate(chosenDate: string): void {
    setIsPickerOpen(false);
    selectDate(chosenDate);
  }

  return (
    <>
      <Stepper
        stepName="day"
        valueText={formatIsoDate(isoDate, isThisYear ? 'weekday' : 'year')}
        onStep={(direction) => selectDate(addDays(isoDate, direction))}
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
