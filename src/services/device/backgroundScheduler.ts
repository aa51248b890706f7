import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../../types/services/platform';

const TASK_NAME = 'app.trilane.sync';

/** The shortest interval that Android permits. Both systems choose the actual times. */
const MINIMUM_INTERVAL_MIN = 15;

export const backgroundScheduler: BackgroundScheduler = {
  defineTask(runTask) {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
