import { formatDate } from './format-time';
import { addDays, getLocalDate } from './local-days';

/** "Today", "Tomorrow", "Mon 12 Apr" or, in another year, "Sat 15 Jan 2028" */
export function formatRelativeDate(timeMs: number, nowMs: number, timeZone: string): string {
  const isoDate = getLocalDate(timeMs, timeZone);
  const todayIsoDate = getLocalDate(nowMs, timeZone);
  if (isoDate === todayIsoDate) return 'Today';
  if (isoDate === addDays(todayIsoDate, 1)) return 'Tomorrow';
  const isThisYear = isoDate.slice(0, 4) === todayIsoDate.slice(0, 4);
  return formatDate(timeMs, timeZone, isThisYear ? 'weekday' : 'full');
}
