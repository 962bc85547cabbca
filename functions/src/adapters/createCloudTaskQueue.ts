import { REGION } from '@inkfold/core/region';
import type { Functions } from 'firebase-admin/functions';

import type { TaskQueue } from '../services/TaskQueue';

export function createCloudTaskQueue(functions: Functions): TaskQueue {
  return {
    enqueue: (task, payload) =>
      functions.taskQueue(`locations/${REGION}/functions/${task.name}`).enqueue(payload),
  };
}
