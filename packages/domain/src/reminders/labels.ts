import { formatDuration, MINUTE_MS } from '../time';
import { RISE_SET_EVENTS, type ReminderEvent, type ReminderRule } from './reminder';

export const REMINDER_EVENT_NAMES: Record<ReminderEvent, string> = {
  blueStartAM: 'Morning blue hour',
  goldenStartAM: 'Morning golden hour',
  sunrise: 'Sunrise',
  goldenStartPM: 'Evening golden hour',
  sunset: 'Sunset',
  blueStartPM: 'Evening blue hour',
  moonrise: 'Moonrise',
  mwStart: 'Milky Way',
};

function formatOffsetDuration(offsetMin: number): string {
  return formatDuration(Math.abs(offsetMin) * MINUTE_MS);
}

/** "30 min before", "At the time" or "1 h after" */
export function formatOffset(offsetMin: number): string {
  if (offsetMin === 0) return 'At the time';
  return `${formatOffsetDuration(offsetMin)} ${offsetMin < 0 ? 'before' : 'after'}`;
}

/** "Sunset, 30 min before", or "Sunset" without an offset */
export function formatReminderRule({ event, offsetMin }: ReminderRule): string {
  const eventName = REMINDER_EVENT_NAMES[event];
  return offsetMin === 0 ? eventName : `${eventName}, ${formatOffset(offsetMin)}`;
}

/** "Sunset in 30 min", "Sunset now", "Sunset was 5 min ago" or "Milky Way began 5 min ago" */
export function formatNotificationTitle({ event, offsetMin }: ReminderRule): string {
  const eventName = REMINDER_EVENT_NAMES[event];
  if (offsetMin === 0) return `${eventName} now`;
  if (offsetMin < 0) return `${eventName} in ${formatOffsetDuration(offsetMin)}`;
  const verb = RISE_SET_EVENTS.includes(event) ? 'was' : 'began';
  return `${eventName} ${verb} ${formatOffsetDuration(offsetMin)} ago`;
}
