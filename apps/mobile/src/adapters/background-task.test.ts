import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

it('asks for a run every six hours', async () => {
  await registerBackgroundTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 360,
  });
});

it('runs the task when the system calls', async () => {
  const runTask = jest.fn();
  await registerBackgroundTask(runTask);
  const [, executeTask] = defineTask.mock.lastCall;

  await executeTask();

  expect(runTask).toHaveBeenCalledTimes(1);
});
