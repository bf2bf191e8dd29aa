import type { Geolocation, PositionResult } from '@golden-hour/mobile/src/services/geolocation';
import type { LaunchOptions } from '../launch-options';

export type FakeGeolocation = Geolocation & {
  /** A pending promise simulates a slow fix. */
  setResult: (result: PositionResult | Promise<PositionResult>) => void;
};

export function createFakeGeolocation({ denied, gps, location }: LaunchOptions): FakeGeolocation {
  let nextResult = Promise.resolve<PositionResult>({
    status: denied.includes('location') ? 'denied' : gps,
    location,
  });
  return {
    requestPosition: () => nextResult,
    getPositionIfPermitted: () => nextResult,
    setResult(result) {
      nextResult = Promise.resolve(result);
    },
  };
}
