import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { BackgroundTask } from '../BackgroundTask';

const TASK_NAME = 'send-unsent-work';
/** The shortest interval that Android allows. */
const MIN_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  setHandler(runTask) {
    defineTask(TASK_NAME, async () => {
      // iOS delivers no network event to a suspended app.
      await NetInfo.refresh();
      await runTask();
      return BackgroundTaskResult.Success;
    });
  },

  async setEnabled(isEnabled) {
    if (isEnabled) return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    // On iOS, expo-task-manager never completes a task that is unregistered while it runs.
    if (Platform.OS === 'ios' && AppState.currentState !== 'active') return;
    await unregisterTaskAsync(TASK_NAME);
  },
};
