import type { ExactAlarms } from '@golden-hour/mobile/src/services/exact-alarms';
import type { LaunchOptions } from '../launch-options';

/** Opening the settings grants the permission. */
export function createFakeExactAlarms({ denied }: LaunchOptions): ExactAlarms {
  let isAllowed = !denied.includes('exactAlarms');
  return {
    isAllowed: async () => isAllowed,
    openSettings() {
      isAllowed = true;
    },
  };
}
