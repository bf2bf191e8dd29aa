import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
const MIN_INTERVAL_MIN = 6 * 60;

/**
 * Asks the system to call `runTask` now and then while the app is closed. Call it while the entry
 * file loads, because a background launch mounts no component. A rejection is logged by the library.
 */
export function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await runTask();
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MIN });
}
