import type { Countdown } from '@golden-hour/domain/widgets';

/** A Live Activity on iOS, and an ongoing notification on Android. The system makes it tick. */
export type LiveCountdown = {
  /** Replaces any earlier countdown. `denied` means that the system settings forbid it. */
  startCountdown: (countdown: Countdown) => Promise<'started' | 'denied'>;
  /** Does nothing when no countdown is displayed. */
  stopCountdown: () => Promise<void>;
  /** False once the user has swiped the countdown away. */
  isDisplayed: () => Promise<boolean>;
};
