import { idSchema } from '@inkfold/core/primitives';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

import { enqueueIssueTasks } from '../issues/enqueueIssueTasks';
import { deleteStaleParts } from '../issues/issueParts';
import { acquirePublicationLease } from '../issues/publicationLease';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { retryOnConflict } from '../shared/retryOnConflict';
import { announceIssue } from './announceIssue';
import { attemptPublication } from './attemptPublication';

/** One or two conflicts are ordinary, and no reason to delay a removal. */
const MAX_ATTEMPTS_WITHOUT_LEASE = 2;

export const publishIssueTask = {
  name: 'publishIssue',
  payload: z.object({ issueId: idSchema }),
} satisfies TaskContract;

/** Publishes and announces a due issue. Safe to repeat, to overlap, and to resume after any step. */
export async function publishIssue(services: FunctionServices, issueId: string): Promise<void> {
  try {
    const shouldAnnounce = await retryOnConflict(async (attemptNumber) => {
      if (attemptNumber > MAX_ATTEMPTS_WITHOUT_LEASE)
        await acquirePublicationLease(services, issueId);
      const hasCommitted = await attemptPublication(services, issueId);
      // After a conflict with an overlapping run, only the run that committed sends the push.
      return hasCommitted || attemptNumber === 1;
    });
    await deleteStaleParts(services.db, issueId);
    if (shouldAnnounce) await announceIssue(services, issueId);
  } catch (error) {
    logger.error('Publication failed', { issueId }, error);
    throw error;
  }
}

/** Enqueues each due issue, and each published one whose task failed before its announcement. */
export async function schedulePublications(services: FunctionServices): Promise<void> {
  const { issues } = services.db;
  const unannouncedIssues = issues.where('isAnnouncementPending', '==', true).select('publishAt');
  const dueIssues = issues
    .where('status', '==', 'open')
    .where('publishAt', '<=', new Date(services.getNow()))
    .orderBy('publishAt')
    .select('publishAt');
  await enqueueIssueTasks(services, publishIssueTask, unannouncedIssues);
  await enqueueIssueTasks(services, publishIssueTask, dueIssues);
}
