import type { Services } from '@golden-hour/mobile/src/services/services';
import type { LaunchOptions } from '../launch-options';
import { createFakeAppLifecycle } from './app-lifecycle';
import { createFakeClock } from './clock';
import { FakeDateTimePicker } from './date-time-picker';
import { createFakeDialogs, type FakeDialogs } from './dialogs';
import { createFakeExternalLinks } from './external-links';
import { createFakeGeolocation } from './geolocation';
import { createFakeHaptics } from './haptics';
import { createFakeRowStorage, type FakeRowStorage } from './row-storage';

export type FakeServices = Services & { dialogs: FakeDialogs; storage: FakeRowStorage };

export function createFakeServices(options: LaunchOptions): FakeServices {
  const clock = createFakeClock(options);
  const dialogs = createFakeDialogs();
  return {
    appLifecycle: createFakeAppLifecycle(),
    clock,
    dialogs,
    externalLinks: createFakeExternalLinks(),
    geolocation: createFakeGeolocation(options),
    haptics: createFakeHaptics(),
    splashScreen: { hide: () => undefined },
    storage: createFakeRowStorage(options.storage),
    DateTimePicker: FakeDateTimePicker,
  };
}
