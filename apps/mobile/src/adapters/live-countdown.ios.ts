import { createLiveActivity } from 'expo-widgets';
import { z } from 'zod';
import type { LiveCountdown } from '../services/live-countdown';
import { renderCountdownActivity } from '../widgets/ios-countdown-activity';
import { WIDGET_COLORS } from '../widgets/widget-colors';

/** What `start` throws while Live Activities are switched off in the system settings. */
const deniedErrorSchema = z.object({ code: z.literal('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED') });

export function createNativeLiveCountdown(): LiveCountdown {
  const activities = createLiveActivity('LightCountdown', renderCountdownActivity);

  async function stopCountdown(): Promise<void> {
    await Promise.all(activities.getInstances().map((activity) => activity.end('immediate')));
  }

  return {
    async startCountdown(countdown) {
      await stopCountdown();
      const props = { colors: WIDGET_COLORS, countdown, startedAtMs: Date.now() };
      const staleDate = new Date(countdown.endMs);
      try {
        activities.start(props, undefined, staleDate);
        return 'started';
      } catch (error) {
        if (deniedErrorSchema.safeParse(error).success) return 'denied';
        throw error;
      }
    },
    stopCountdown,
    isDisplayed: async () => activities.getInstances().length > 0,
  };
}
