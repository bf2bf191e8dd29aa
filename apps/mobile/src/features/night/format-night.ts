import { addDays, formatIsoDate, getDayOfMonth, isSameYear } from '@golden-hour/domain/time';

/** "9 – 10 Apr" or "30 Apr – 1 May", with the year when it is not that of `referenceIsoDate`. */
export function formatNightDates(isoDate: string, referenceIsoDate: string): string {
  const morningIsoDate = addDays(isoDate, 1);
  const morningStyle = isSameYear(isoDate, referenceIsoDate) ? 'short' : 'year';
  const eveningText = morningIsoDate.endsWith('-01')
    ? formatIsoDate(isoDate, 'short')
    : getDayOfMonth(isoDate);
  return `${eveningText} – ${formatIsoDate(morningIsoDate, morningStyle)}`;
}
