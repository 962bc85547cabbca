import { isDeepStrictEqual } from 'node:util';

import type { Issue } from '@inkfold/core/documents/issue';
import { getErrorCode } from '@inkfold/core/errors';
import { getCover } from '@inkfold/core/issue/getCover';
import { getSourceAuthorIds } from '@inkfold/core/issue/getSourceAuthorIds';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { joinIssuePartsLosslessly } from '@inkfold/core/issue/issueParts';
import { FieldValue } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { getSnapshots } from '../database/documents';
import { deleteStaleParts, readIssueContent, writeIssueParts } from '../issues/issueParts';
import { assertNoPublicationLease } from '../issues/publicationLease';
import type { FunctionServices } from '../services/FunctionServices';

/** Returns the next content of `issue`. It runs after `issue` was read, and again after a conflict. */
export type ContentReviser = (
  content: IssueContent,
  issue: Issue,
) => IssueContent | Promise<IssueContent>;

/** Returns false, and writes nothing, if `issue.revision` is no longer the stored revision. */
function commitRevision(
  { db, getNow }: FunctionServices,
  issue: Issue,
  content: IssueContent,
  partIds: string[],
): Promise<boolean> {
  const circleReference = db.circles.doc(issue.circleId);
  const issueReference = db.issues.doc(issue.id);
  const crosswordReference = db.crosswords.doc(issue.id);
  const revision = issue.revision + 1;
  const cover = getCover(content);
  return db.runTransaction(async (transaction) => {
    const [circleSnapshot, storedIssue] = await getSnapshots(
      [circleReference, issueReference],
      transaction,
    );
    const circle = circleSnapshot.data();
    if (!circle || storedIssue.data()?.revision !== issue.revision) return false;
    assertNoPublicationLease(circle, getNow());

    const isLatest = circle.latestIssue?.id === issue.id;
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

/** Returns null if another revision has replaced the parts since `issue` was read. */
async function findIssueContent(db: Database, issue: Issue): Promise<IssueContent | null> {
  try {
    return await readIssueContent(db, issue, joinIssuePartsLosslessly);
  } catch (error) {
    if (getErrorCode(error) === 'notFound') return null;
    throw error;
  }
}

/**
 * Stores the next revision of `issue`, unless it is unchanged, and sets `isCleanupPending`. Returns
 * false after a conflict with another revision; the caller then reads the issue again.
 */
export async function reviseIssue(
  services: FunctionServices,
  issue: Issue,
  reviseContent: ContentReviser,
): Promise<boolean> {
  const { db } = services;
  const content = await findIssueContent(db, issue);
  if (content === null) return false;
  const revised = await reviseContent(content, issue);
  if (isDeepStrictEqual(revised, content)) return true;

  const nextIssue = { ...issue, revision: issue.revision + 1 };
  const partIds = await writeIssueParts(db, nextIssue, revised);
  const isCommitted = await commitRevision(services, issue, revised, partIds);
  if (!isCommitted) await deleteStaleParts(db, issue.id);
  return isCommitted;
}
