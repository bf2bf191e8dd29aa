import { useMemo } from 'react';
import { useServices } from '../services/services';
import { useSelectedDate } from './use-selected-date';

/** Returns where a search begins: the start of the selected date, but never earlier today. */
export function useSearchStartMs(timeZone: string): number {
  const { clock } = useServices();
  const { day, isToday } = useSelectedDate(timeZone);
  // Reading the clock once per date keeps a search from repeating every minute.
  return useMemo(() => (isToday ? clock.getNowMs() : day.startMs), [clock, day, isToday]);
}
