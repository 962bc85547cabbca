import { REGION } from '@inkfold/core/appIdentity';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/tasks';
import type { z } from 'zod';

import type { TaskContract } from '../services/TaskQueue';

type QueueOptions = Required<
  Pick<TaskQueueOptions, 'retryConfig' | 'rateLimits' | 'timeoutSeconds'>
> &
  Pick<TaskQueueOptions, 'memory' | 'concurrency' | 'cpu'>;

/** Returns the function that consumes the queue of `task`. Export it as `task.name`. */
export function createTaskFunction<Payload extends z.ZodObject>(
  task: TaskContract<Payload>,
  handle: (payload: z.output<Payload>) => Promise<void>,
  options: QueueOptions,
) {
  return onTaskDispatched({ region: REGION, ...options }, ({ data }) =>
    handle(task.payload.parse(data)),
  );
}
