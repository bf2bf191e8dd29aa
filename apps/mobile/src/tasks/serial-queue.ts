import type { Store } from 'tinybase';

type RunInQueue = <Result>(store: Store, runTask: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the earlier ones on that store have settled. */
export function createSerialQueue(): RunInQueue {
  const lastTasks = new WeakMap<Store, Promise<unknown>>();
  return (store, runTask) => {
    const task = Promise.allSettled([lastTasks.get(store)]).then(runTask);
    lastTasks.set(store, task);
    return task;
  };
}
