import { formatIsoDate } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useSelectedDate } from '../hooks/use-selected-date';
import { DatePickerStepper } from './date-picker-stepper';

/** Changes the date that all planning screens share. */
export function DateStepper({ timeZone }: { timeZone: string }): ReactElement {
  const { isoDate, todayIsoDate, selectDate } = useSelectedDate(timeZone);
  const isThisYear = isoDate.slice(0, 4) === todayIsoDate.slice(0, 4);
  return (
    <DatePickerStepper
      stepName="day"
      isoDate={isoDate}
      valueText={formatIsoDate(isoDate, isThisYear ? 'weekday' : 'year')}
      onChange={selectDate}
    />
  );
}
