import type { DateTimePickerProps } from '../services/date-time-picker';

type PickerMode = DateTimePickerProps['mode'];

/** No time zone changed its clocks on this date, so every time of day exists on it. */
const TIME_PICKER_DATE = '2001-01-10';

/** The system pickers show a `Date` in the device's zone, so wall-clock values use that zone. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_PICKER_DATE}T${value}:00`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-')
    : [date.getHours(), date.getMinutes()].map(padNumber).join(':');
}
