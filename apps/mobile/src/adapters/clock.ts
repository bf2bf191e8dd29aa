import { isValidTimeZone } from '@golden-hour/domain/time';
import { getCalendars } from 'expo-localization';
import type { Clock } from '../services/clock';

export const nativeClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone() {
    const [{ timeZone }] = getCalendars();
    return timeZone !== null && isValidTimeZone(timeZone)
      ? timeZone
      : Intl.DateTimeFormat().resolvedOptions().timeZone;
  },
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
