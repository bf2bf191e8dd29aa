export { suggestReminderEvent } from './event-times';
export * from './labels';
export { findNextFireMs, findNextOccurrences, type Occurrence } from './occurrences';
export * from './plan-reminders';
export * from './reminder';
