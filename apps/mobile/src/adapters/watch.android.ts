import type { TimelineDisplay } from '../services/timeline-display';

/** There is no Wear OS app. */
export function createNativeWatch(): TimelineDisplay | null {
  return null;
}
