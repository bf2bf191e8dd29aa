import { CABO_DA_ROCA } from '../../testing/locations';
import { planReminders } from '../plan-reminders';

const NOON = '2027-04-09T11:00:00Z';

export const SUNSET_REMINDER = {
  id: 'first',
  spotId: 'spot',
  event: 'sunset',
  offsetMin: -30,
  enabled: true,
  nextFireAt: null,
  lastFireAt: null,
};

/** Plans `reminderCount` copies of the sunset reminder, with `fields` changed. */
export function planSample({
  now = NOON,
  location = CABO_DA_ROCA,
  deviceTimeZone = location.timeZone,
  reminderCount = 1,
  ...fields
} = {}) {
  const locatedReminders = Array.from({ length: reminderCount }, (_, index) => ({
    reminder: { ...SUNSET_REMINDER, id: String(index), ...fields },
    location,
  }));
  return planReminders(locatedReminders, {
    nowMs: Date.parse(now),
    deviceTimeZone,
    uses24HourClock: true,
  });
}
