import { idSchema } from '@inkfold/core/primitives';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

import { deleteStaleParts } from '../issues/issueParts';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { retryOnConflict } from '../shared/retryOnConflict';
import { announceIssue } from './announceIssue';
import { attemptPublication } from './attemptPublication';

export const publishIssueTask = {
  name: 'publishIssue',
  payload: z.object({ issueId: idSchema }),
} satisfies TaskContract;

/** Publishes and announces a due issue. Safe to repeat, to overlap, and to resume after any step. */
export async function publishIssue(services: FunctionServices, issueId: string): Promise<void> {
  try {
    let attemptCount = 0;
    const hasCommitted = await retryOnConflict(() => {
      attemptCount++;
      return attemptPublication(services, issueId);
    });
    await deleteStaleParts(services.firestore, issueId);
    // A run that lost to an overlapping one leaves the push to the winner.
    if (hasCommitted || attemptCount === 1) await announceIssue(services, issueId);
  } catch (error) {
    logger.error('Publication failed', { issueId }, error);
    throw error;
  }
}
