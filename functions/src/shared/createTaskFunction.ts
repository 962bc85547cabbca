import { REGION } from '@inkfold/core/appIdentity';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/tasks';
import type { z } from 'zod';

import type { TaskContract } from '../services/TaskQueue';

type QueueOptions = Required<Pick<TaskQueueOptions, 'retryConfig' | 'timeoutSeconds'>> &
  Pick<TaskQueueOptions, 'memory' | 'cpu'> & {
    rateLimits: { maxConcurrentDispatches: number; maxDispatchesPerSecond?: number };
    concurrency?: number;
  };

/** Cloud Run's default number of requests that one instance handles at once. */
const DEFAULT_CONCURRENCY = 80;

/**
 * Returns the function that consumes the queue of `task`. Export it as `task.name`. It has just the
 * instances for what its queue dispatches at once, so no task spends an attempt waiting for one.
 */
export function createTaskFunction<Payload extends z.ZodObject>(
  task: TaskContract<Payload>,
  handle: (payload: z.output<Payload>) => Promise<void>,
  options: QueueOptions,
) {
  const { rateLimits, concurrency = DEFAULT_CONCURRENCY } = options;
  const maxInstances = Math.ceil(rateLimits.maxConcurrentDispatches / concurrency);
  return onTaskDispatched({ region: REGION, maxInstances, ...options }, ({ data }) =>
    handle(task.payload.parse(data)),
  );
}
