import { logger } from 'firebase-functions/logger';

export const DELETION_LOG_MESSAGE = 'Deletion';

export type DeletionKind = 'account' | 'circle' | 'item' | 'membership' | 'portrait';

/**
 * Records a committed deletion outside the database, so that `repeatDeletion` can apply it to a
 * restored backup. `target` must hold ids only.
 */
export function logDeletion(kind: DeletionKind, target: object): void {
  logger.info(DELETION_LOG_MESSAGE, { deletion: { kind, ...target } });
}
