import { isDeepStrictEqual } from 'node:util';

import type { Issue } from '@inkfold/core/documents/issue';
import { getErrorCode } from '@inkfold/core/errors';
import { getCover } from '@inkfold/core/issue/getCover';
import { getSourceAuthorIds } from '@inkfold/core/issue/getSourceAuthorIds';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { redactIssueContent } from '@inkfold/core/removal/redactIssueContent';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { deleteStaleParts, readIssueContent, writeIssueParts } from '../issues/issueParts';

/** Returns false, and writes nothing, if `issue.revision` is no longer the stored revision. */
function commitRevision(
  firestore: Firestore,
  issue: Issue,
  content: IssueContent,
  partIds: string[],
): Promise<boolean> {
  const circleReference = firestore.doc(`circles/${issue.circleId}`);
  const issueReference = firestore.doc(`issues/${issue.id}`);
  const crosswordReference = firestore.doc(`crosswords/${issue.id}`);
  const revision = issue.revision + 1;
  const cover = getCover(content);
  return firestore.runTransaction(async (transaction) => {
    const [circle, storedIssue] = await transaction.getAll(circleReference, issueReference);
    if (!circle?.exists || storedIssue?.get('revision') !== issue.revision) return false;

    const isLatest = circle.get('latestIssue.id') === issue.id;
    transaction.update(circleReference, {
      contentRevision: FieldValue.increment(1),
      ...(isLatest && { 'latestIssue.revision': revision, 'latestIssue.cover': cover }),
    });
    transaction.update(issueReference, {
      revision,
      partIds,
      cover,
      sourceAuthorIds: getSourceAuthorIds(content),
      isCleanupPending: true,
    });
    if (content.crossword) {
      const owner = { circleId: issue.circleId, issueId: issue.id };
      transaction.set(crosswordReference, { ...owner, ...content.crossword });
    } else {
      transaction.delete(crosswordReference);
    }
    return true;
  });
}

/** Returns null if another removal has replaced the parts since `issue` was read. */
async function findIssueContent(firestore: Firestore, issue: Issue): Promise<IssueContent | null> {
  try {
    return await readIssueContent(firestore, issue);
  } catch (error) {
    if (getErrorCode(error) === 'notFound') return null;
    throw error;
  }
}

/**
 * Stores the next revision of `issue` without `target`, and sets `isCleanupPending` on it. Returns
 * false after a conflict with another removal; the caller then reads the issue again.
 */
export async function redactIssue(
  firestore: Firestore,
  issue: Issue,
  target: RedactionTarget,
): Promise<boolean> {
  const content = await findIssueContent(firestore, issue);
  if (content === null) return false;
  const redacted = redactIssueContent(content, [target]);
  if (isDeepStrictEqual(redacted, content)) return true;

  const nextIssue = { ...issue, revision: issue.revision + 1 };
  const partIds = await writeIssueParts(firestore, nextIssue, redacted);
  const isCommitted = await commitRevision(firestore, issue, redacted, partIds);
  if (!isCommitted) await deleteStaleParts(firestore, issue.id);
  return isCommitted;
}
