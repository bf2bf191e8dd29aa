import type { Unsubscribe } from './app-lifecycle';

export type Connectivity = {
  /** Resolves to false only when the device is known to have no network. */
  isOnline: () => Promise<boolean>;
  /** Calls `listener` whenever the device joins a network. */
  subscribeToReconnect: (listener: () => void) => Unsubscribe;
};
