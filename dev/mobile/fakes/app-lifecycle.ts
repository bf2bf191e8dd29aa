import type { AppLifecycle } from '@golden-hour/mobile/src/services/app-lifecycle';
import { createObservable } from './observable';

export type FakeAppLifecycle = AppLifecycle & {
  setIsInForeground: (isInForeground: boolean) => void;
};

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { getValue, setValue, subscribe } = createObservable(true);
  return { isInForeground: getValue, setIsInForeground: setValue, subscribe };
}
