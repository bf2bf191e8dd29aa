import { addDays, formatIsoDate } from '@golden-hour/domain/time';

/** "9 – 10 Apr" or "30 Apr – 1 May", with the year when it is not that of `referenceIsoDate`. */
export function formatNightDates(isoDate: string, referenceIsoDate: string): string {
  const morningIsoDate = addDays(isoDate, 1);
  const isSameYear = isoDate.slice(0, 4) === referenceIsoDate.slice(0, 4);
  const eveningText = morningIsoDate.endsWith('-01')
    ? formatIsoDate(isoDate, 'short')
    : getDayOfMonth(isoDate);
  return `${eveningText} – ${formatIsoDate(morningIsoDate, isSameYear ? 'short' : 'year')}`;
}

export function getDayOfMonth(isoDate: string): number {
  return new Date(isoDate).getUTCDate();
}
