import { logger } from 'firebase-functions/logger';

import type { FunctionServices } from '../services/FunctionServices';
import { retryOnConflict } from '../shared/retryOnConflict';
import { announceIssue } from './announceIssue';
import { attemptPublication } from './attemptPublication';
import { deleteStaleParts } from './issuePartStorage';

/** Publishes and announces a due issue. Safe to repeat, to overlap, and to resume after any step. */
export async function publishIssue(services: FunctionServices, issueId: string): Promise<void> {
  try {
    await retryOnConflict(() => attemptPublication(services, issueId));
    await deleteStaleParts(services.firestore, issueId);
    await announceIssue(services, issueId);
  } catch (error) {
    logger.error('Publication failed', { issueId }, error);
    throw error;
  }
}
