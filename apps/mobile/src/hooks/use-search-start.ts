import { containsTime, getLocalDayInterval, MINUTE_MS } from '@golden-hour/domain/time';
import { useNowMs } from './use-clock';
import { useSearchIsoDate } from './use-selected-date';

/** A search from the present repeats at this interval, which drops the results that have passed. */
const SEARCH_REFRESH_MS = 5 * MINUTE_MS;

/** Returns where a search begins: the start of the selected date, but never earlier today. */
export function useSearchStartMs(timeZone: string): number {
  const isoDate = useSearchIsoDate();
  const nowMs = useNowMs(SEARCH_REFRESH_MS);
  if (isoDate === null) return nowMs;

  const day = getLocalDayInterval(isoDate, timeZone);
  return containsTime(day, nowMs) ? nowMs : day.startMs;
}
