import { getAccessEndMs, type Entitlement } from '../entitlement';
import { containsTime, type Interval } from '../time';
import type { TimelineFinalEntry } from './timeline-schema';

export const OPEN_APP_NOTICE = {
  title: 'Open the app',
  message: 'Golden Hour will update your light times.',
};
const TRIAL_ENDED_NOTICE = { title: 'Trial ended', message: 'Open Golden Hour to choose a plan.' };

/** Returns what follows the last of `days`, or the end of access if that comes first. */
export function createFinalEntry(entitlement: Entitlement, days: Interval[]): TimelineFinalEntry {
  const timelineEndMs = Math.max(...days.map(({ endMs }) => endMs));
  const accessEndMs = getAccessEndMs(entitlement);
  if (accessEndMs >= timelineEndMs) return { startMs: timelineEndMs, ...OPEN_APP_NOTICE };
  if (!entitlement.active) return { startMs: accessEndMs, ...TRIAL_ENDED_NOTICE };

  // A purchase only awaits its next verification. Each one moves `accessEndMs`, so the entry waits
  // for the end of that day: otherwise every return to the app would change the timeline.
  const expiryDay = days.find((day) => containsTime(day, accessEndMs));
  return { startMs: expiryDay?.endMs ?? accessEndMs, ...OPEN_APP_NOTICE };
}
