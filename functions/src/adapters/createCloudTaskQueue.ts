import { REGION } from '@inkfold/core/appIdentity';
import type { Functions } from 'firebase-admin/functions';

import type { TaskQueue } from '../services/TaskQueue';

/**
 * The maximum, which equals the longest `timeoutSeconds` of a task function. With the default of
 * 600, Cloud Tasks would cancel and retry a long deletion or yearbook build that is still running.
 */
const DISPATCH_DEADLINE_SECONDS = 1800;

export function createCloudTaskQueue(functions: Functions): TaskQueue {
  return {
    enqueue: (task, payload) =>
      functions
        .taskQueue(`locations/${REGION}/functions/${task.name}`)
        .enqueue(payload, { dispatchDeadlineSeconds: DISPATCH_DEADLINE_SECONDS }),
  };
}
