import { z } from 'zod';

/** In the order of a day. */
export const REMINDER_EVENTS = [
  'blueStartAM',
  'goldenStartAM',
  'sunrise',
  'goldenStartPM',
  'sunset',
  'blueStartPM',
  'moonrise',
  'mwStart',
] as const;
export type ReminderEvent = (typeof REMINDER_EVENTS)[number];

/** The events that are instants. Each of the others begins a period. */
export const RISE_SET_EVENTS: ReminderEvent[] = ['sunrise', 'sunset', 'moonrise'];

export const MIN_OFFSET_MIN = -120;
export const MAX_OFFSET_MIN = 60;

export const reminderSchema = z.object({
  id: z.string(),
  spotId: z.string(),
  event: z.enum(REMINDER_EVENTS),
  /** Negative before the event. */
  offsetMin: z.int().min(MIN_OFFSET_MIN).max(MAX_OFFSET_MIN),
  enabled: z.boolean(),
  /** Its earliest scheduled notification. Null while it has none. */
  nextFireAt: z.iso.datetime().nullable(),
  /** Keeps it from firing twice when its event moves later. */
  lastFireAt: z.iso.datetime().nullable().default(null),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** What decides when a reminder fires at a given location. */
export type ReminderRule = Pick<Reminder, 'event' | 'offsetMin'>;
