import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { chunk } from 'es-toolkit';

import { CLAIM_FIELDS } from '../issues/waitingQueues';
import type { FunctionServices } from '../services/FunctionServices';
import { MAX_UPDATES_PER_COMMIT, type IssueWriter } from './IssueWriter';
import { isClaimable, listClaims } from './listClaims';

/**
 * Sets `issueId` on the posts, reactions, answers and questions that `issue` prints, which closes
 * them to their authors. Each one is checked again inside the transaction, so a concurrent edit or
 * withdrawal affects that document only.
 */
export async function claimContributions(
  { db, getNow }: FunctionServices,
  circle: Circle,
  issue: Issue,
  writer: IssueWriter,
): Promise<{ isFull: boolean }> {
  // `claimedAt` comes first: from then on the rules refuse answers and votes for this issue.
  if (issue.claimedAt === null) await writer.commitStep({ claimedAt: new Date(getNow()) });
  const { references, isFull } = await listClaims(db, circle, issue);
  for (const stepReferences of chunk(references, MAX_UPDATES_PER_COMMIT)) {
    await writer.commitStep({}, async (transaction) => {
      const snapshots = await transaction.getAll(...stepReferences, { fieldMask: CLAIM_FIELDS });
      for (const snapshot of snapshots) {
        if (isClaimable(snapshot, issue)) transaction.update(snapshot.ref, { issueId: issue.id });
      }
    });
  }
  return { isFull };
}
