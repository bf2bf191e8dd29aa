import { formatDate } from './format-time';
import { addDays, getLocalDate, isSameYear } from './local-days';

/** "Today", "Tomorrow", "Mon 12 Apr" or, in another year, "Sat 15 Jan 2028" */
export function formatRelativeDate(timeMs: number, nowMs: number, timeZone: string): string {
  const isoDate = getLocalDate(timeMs, timeZone);
  const todayIsoDate = getLocalDate(nowMs, timeZone);
  if (isoDate === todayIsoDate) return 'Today';
  if (isoDate === addDays(todayIsoDate, 1)) return 'Tomorrow';
  return formatDate(timeMs, timeZone, isSameYear(isoDate, todayIsoDate) ? 'weekday' : 'full');
}
