import { formatHorizonCorrection, type ObserverLocation } from '../astronomy';
import { formatBearing } from '../geo';
import { formatTime, formatTimeZone, MINUTE_MS, SECOND_MS } from '../time';
import { formatNotificationTitle } from './labels';
import {
  collectEarliest,
  findOccurrences,
  getRepeatLimitMs,
  recordPastFirings,
  type Occurrence,
} from './occurrences';
import type { Reminder } from './reminder';

/** iOS keeps 64 pending notifications. The rest is for the renewal request and the bulb timer. */
const MAX_OCCURRENCE_COUNT = 60;

export type LocatedReminder = { reminder: Reminder; location: ObserverLocation };

/** The device's zone and clock format change the text of a notification, never its time. */
export type PlanContext = { nowMs: number; deviceTimeZone: string; uses24HourClock: boolean };

export type PlannedNotification = {
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
  /** What a tap opens. Null for the request to open the app. */
  moment: { spotId: string; timeMs: number } | null;
};

export type ReminderPlan = {
  notifications: PlannedNotification[];
  /** Every reminder, with its new `nextFireAt` and `lastFireAt`. */
  reminders: Reminder[];
};

type Firing = LocatedReminder & Occurrence;

function findEarliestFirings(locatedReminders: LocatedReminder[], nowMs: number): Firing[] {
  const enabledReminders = locatedReminders.filter(({ reminder }) => reminder.enabled);
  if (enabledReminders.length === 0) return [];
  const query = {
    afterMs: nowMs,
    count: MAX_OCCURRENCE_COUNT,
    countPerDay: enabledReminders.length,
  };
  return collectEarliest(query, (interval) =>
    enabledReminders.flatMap(({ reminder, location }) =>
      findOccurrences(reminder, location, interval)
        .filter(({ fireAtMs }) => fireAtMs > getRepeatLimitMs(reminder, nowMs))
        .map((occurrence) => ({ ...occurrence, reminder, location })),
    ),
  );
}

/** "Cabo da Roca · 20:08 · 281° W", with a second line when a ridge moves the time. */
function formatBody(
  { location, eventAtMs, riseSet }: Firing,
  { deviceTimeZone, uses24HourClock }: PlanContext,
): string {
  const { name, timeZone } = location;
  const timeFormat = { timeZone, uses24HourClock };
  const zoneSuffix = timeZone === deviceTimeZone ? '' : ` ${formatTimeZone(timeZone, eventAtMs)}`;
  const summary = `${name} · ${formatTime(eventAtMs, timeFormat)}${zoneSuffix}`;
  if (!riseSet) return summary;
  const lines = [
    `${summary} · ${formatBearing(riseSet.azimuthDeg)}`,
    formatHorizonCorrection(riseSet, timeFormat),
  ];
  return lines.filter(Boolean).join('\n');
}

function createNotification(firing: Firing, context: PlanContext): PlannedNotification {
  const { reminder, fireAtMs, eventAtMs } = firing;
  // The next second lies safely inside the phase that begins at `eventAtMs`.
  const timeMs = (Math.round(eventAtMs / SECOND_MS) + 1) * SECOND_MS;
  return {
    id: `reminder-${reminder.id}-${fireAtMs}`,
    fireAtMs,
    title: formatNotificationTitle(reminder),
    body: formatBody(firing, context),
    moment: { spotId: reminder.spotId, timeMs },
  };
}

function createRenewalRequest(lastFiring: Firing): PlannedNotification {
  return {
    id: 'reminder-renewal',
    fireAtMs: lastFiring.fireAtMs + MINUTE_MS,
    title: 'Open Golden Hour to keep your reminders',
    body: 'That was the last one set in advance. Opening the app sets the next ones.',
    moment: null,
  };
}

/** Plans the earliest notifications of all enabled reminders, then a request to open the app. */
export function planReminders(
  locatedReminders: LocatedReminder[],
  context: PlanContext,
): ReminderPlan {
  const currentReminders = locatedReminders.map(({ reminder, location }) => ({
    reminder: recordPastFirings(reminder, location, context.nowMs),
    location,
  }));
  const firings = findEarliestFirings(currentReminders, context.nowMs);
  return {
    notifications: [
      ...firings.map((firing) => createNotification(firing, context)),
      ...firings.slice(-1).map(createRenewalRequest),
    ],
    reminders: currentReminders.map(({ reminder }) => {
      const nextFiring = firings.find((firing) => firing.reminder === reminder);
      const nextFireAt = nextFiring ? new Date(nextFiring.fireAtMs).toISOString() : null;
      return { ...reminder, nextFireAt };
    }),
  };
}
