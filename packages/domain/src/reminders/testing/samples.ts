import { planReminders } from '../plan-reminders';

// The expected times in these tests are from astronomy-engine's own searches.
export const CABO_DA_ROCA = {
  name: 'Cabo da Roca',
  lat: 38.7804,
  lon: -9.4989,
  timeZone: 'Europe/Lisbon',
  horizonPoints: [],
};
export const TROMSO = {
  name: 'Tromsø',
  lat: 69.65,
  lon: 18.96,
  timeZone: 'Europe/Oslo',
  horizonPoints: [],
};
/** A ridge of 5° in the west. */
export const RIDGE_LOCATION = {
  ...CABO_DA_ROCA,
  horizonPoints: [240, 270, 300].map((azimuthDeg) => ({ azimuthDeg, altitudeDeg: 5 })),
};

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
