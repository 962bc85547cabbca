import { REGION } from '@inkfold/core/appIdentity';
import type { idSchema } from '@inkfold/core/primitives';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';
import type { z } from 'zod';

import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';

export const ISSUE_SCHEDULER_OPTIONS = { region: REGION, timeoutSeconds: 540 };

/** Few attempts suffice, because the next scheduler run enqueues unfinished work again. */
export const ISSUE_QUEUE_OPTIONS = {
  retryConfig: { maxAttempts: 3, minBackoffSeconds: 20 },
  rateLimits: { maxConcurrentDispatches: 32 },
};

const PAGE_SIZE = 500;
const ENQUEUE_CONCURRENCY = 50;

/**
 * Enqueues `task` for each issue of `query` that passes `isDue`. A failed enqueue is logged and
 * left to the next scheduler run.
 */
export async function enqueueIssueTasks(
  { taskQueue }: FunctionServices,
  task: TaskContract<z.ZodObject<{ issueId: typeof idSchema }>>,
  query: Query,
  isDue: (issue: QueryDocumentSnapshot) => boolean = () => true,
): Promise<void> {
  async function enqueueTask({ id: issueId }: QueryDocumentSnapshot): Promise<void> {
    try {
      await taskQueue.enqueue(task, { issueId });
    } catch (error) {
      logger.error(`Enqueueing ${task.name} failed`, { issueId }, error);
    }
  }

  let pageQuery: Query | null = query.limit(PAGE_SIZE);
  while (pageQuery) {
    const issues: QueryDocumentSnapshot[] = (await pageQuery.get()).docs;
    await pMap(issues.filter(isDue), enqueueTask, { concurrency: ENQUEUE_CONCURRENCY });
    pageQuery = issues.length === PAGE_SIZE ? pageQuery.startAfter(issues.at(-1)) : null;
  }
}
