import type { Countdown } from '@golden-hour/domain/widgets';
import type { LiveCountdown } from '@golden-hour/mobile/src/services/live-countdown';
import type { LaunchOptions } from '../launch-options';

export type FakeLiveCountdown = LiveCountdown & { getCountdown: () => Countdown | null };

/** Records the countdown, and displays nothing. As on Android, it needs notifications. */
export function createFakeLiveCountdown({ denied }: LaunchOptions): FakeLiveCountdown {
  let displayedCountdown: Countdown | null = null;
  return {
    async startCountdown(countdown) {
      if (denied.includes('notifications')) return 'denied';
      displayedCountdown = countdown;
      return 'started';
    },
    async stopCountdown() {
      displayedCountdown = null;
    },
    isDisplayed: async () => displayedCountdown !== null,
    getCountdown: () => displayedCountdown,
  };
}
