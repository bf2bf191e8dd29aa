import type { ApiResult } from '@golden-hour/mobile/src/services/api-result';
import type { Connectivity } from '@golden-hour/mobile/src/services/connectivity';
import { createObservable } from './observable';

export type FakeConnectivity = Connectivity & {
  setIsOnline: (isOnline: boolean) => void;
  /** Answers a fake request with the result of `createData`, unless the device is offline. */
  createResult: <Data>(createData: () => Data) => Promise<ApiResult<Data>>;
};

export function createFakeConnectivity(isInitiallyOnline: boolean): FakeConnectivity {
  const { getValue: isOnline, setValue, subscribe } = createObservable(isInitiallyOnline);
  return {
    isOnline: async () => isOnline(),
    setIsOnline: setValue,
    subscribeToReconnect: (listener) =>
      subscribe(() => {
        if (isOnline()) listener();
      }),
    createResult: async (createData) =>
      isOnline() ? { status: 'ok', data: createData() } : { status: 'unreachable' },
  };
}
