import { createTrialEntitlement } from '@golden-hour/domain/entitlement';
import { DAY_MS } from '@golden-hour/domain/time';
import { entitlementSetting } from '@golden-hour/mobile/src/store/schema';
import { renderApp } from './render-app';

export const PAYWALL_TEXT = 'Your free days have ended';

/** Like `renderApp`, four days after the install. */
export function renderAppAfterTrial({ arrange, ...options } = {}) {
  return renderApp({
    ...options,
    arrange({ store, services }) {
      entitlementSetting.setValue(
        store,
        createTrialEntitlement(services.clock.getNowMs() - 4 * DAY_MS),
      );
      return arrange?.({ store, services });
    },
  });
}
