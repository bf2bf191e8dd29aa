export type Unsubscribe = () => void;

export type AppLifecycle = {
  isInForeground: () => boolean;
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe: (listener: () => void) => Unsubscribe;
};
