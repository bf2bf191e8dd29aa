import type { Unsubscribe } from './app-lifecycle';

export type Connectivity = {
  /** Calls `listener` whenever the device joins a network. */
  subscribeToReconnect: (listener: () => void) => Unsubscribe;
};
