import { formatIsoDate, isSameYear } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useSelectedDate } from '../hooks/use-selected-date';
import { DatePickerStepper } from './date-picker-stepper';

/** Changes the date that all planning screens share. */
export function DateStepper({ timeZone }: { timeZone: string }): ReactElement {
  const { isoDate, todayIsoDate, selectDate } = useSelectedDate(timeZone);
  return (
    <DatePickerStepper
      stepName="day"
      isoDate={isoDate}
      valueText={formatIsoDate(isoDate, isSameYear(isoDate, todayIsoDate) ? 'weekday' : 'year')}
      onChange={selectDate}
    />
  );
}
