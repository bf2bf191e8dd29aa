import { findTimeZone } from '@golden-hour/domain/time';
import type { Clock } from '@golden-hour/mobile/src/services/clock';
import type { LaunchOptions } from '../launch-options';

export type FakeClock = Clock & {
  setTime: (isoTime: string) => void;
  setTimeZone: (timeZone: string) => void;
};

export function createFakeClock(options: LaunchOptions): FakeClock {
  let offsetMs = options.now === undefined ? 0 : options.now - Date.now();
  let deviceTimeZone = options.timeZone ?? findTimeZone(options.location);
  return {
    getNowMs: () => Date.now() + offsetMs,
    getTimeZone: () => deviceTimeZone,
    uses24HourClock: () => options.hourCycle === '24',
    setTime(isoTime) {
      offsetMs = Date.parse(isoTime) - Date.now();
    },
    setTimeZone(timeZone) {
      deviceTimeZone = timeZone;
    },
  };
}
