import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundScheduler } from '../../../src/services/device/backgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineSyncTask(runTask = jest.fn()) {
  backgroundScheduler.defineTask(runTask);
  const [taskName, executeTask] = defineTask.mock.lastCall;
  return { taskName, executeTask };
}

test.each([
  { outcome: 'resolves', runTask: () => Promise.resolve(), expected: 'Success' },
  { outcome: 'rejects', runTask: () => Promise.reject(new Error('Offline')), expected: 'Failed' },
])('reports $expected when the task $outcome', async ({ runTask, expected }) => {
  const { executeTask } = defineSyncTask(runTask);

  expect(await executeTask()).toBe(BackgroundTaskResult[expected]);
});

test('registers the defined task with an interval of 15 minutes', async () => {
  const { taskName } = defineSyncTask();

  await backgroundScheduler.registerTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('unregisters the defined task', async () => {
  const { taskName } = defineSyncTask();

  await backgroundScheduler.unregisterTask();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
