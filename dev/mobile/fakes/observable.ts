import type { Unsubscribe } from '@golden-hour/mobile/src/services/app-lifecycle';

export type Observable<Value> = {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => Unsubscribe;
};

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
