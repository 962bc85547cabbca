import { isDeepStrictEqual } from 'node:util';

import type { Cover, Issue } from '@inkfold/core/documents/issue';
import { getErrorCode } from '@inkfold/core/errors';
import { getCover } from '@inkfold/core/issue/getCover';
import { getSourceAuthorIds } from '@inkfold/core/issue/getSourceAuthorIds';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { joinIssuePartsLosslessly } from '@inkfold/core/issue/issueParts';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Database } from '../database/Database';
import { findDocument, getDocumentsById } from '../database/documents';
import { deleteStaleParts, readIssueContent, writeIssueParts } from '../issues/issueParts';
import { assertNoPublicationLease } from '../issues/publicationLease';
import type { FunctionServices } from '../services/FunctionServices';

/** Each holds two copies of an issue's content in memory. */
const STAGING_CONCURRENCY = 5;

/** Returns the next content of `issue`. It runs after `issue` was read, and again after a conflict. */
export type ContentReviser = (
  content: IssueContent,
  issue: Issue,
) => IssueContent | Promise<IssueContent>;

/** The next revision of `issue`, whose parts are stored but not yet listed. */
interface StagedRevision {
  issue: Issue;
  fields: Pick<Issue, 'revision' | 'partIds' | 'sourceAuthorIds'> & { cover: Cover };
  crossword: IssueContent['crossword'];
}

/** Skips each issue whose stored revision has changed, and returns the ids of the others. */
function commitRevisions(
  { db, getNow }: FunctionServices,
  circleId: string,
  revisions: StagedRevision[],
): Promise<string[]> {
  const circleReference = db.circles.doc(circleId);
  const issueIds = revisions.map(({ issue }) => issue.id);
  return db.runTransaction(async (transaction) => {
    const circle = await findDocument(circleReference, transaction);
    const storedIssues = await getDocumentsById(db.issues, issueIds, transaction);
    const currentRevisions = revisions.filter(
      ({ issue }) => storedIssues.get(issue.id)?.revision === issue.revision,
    );
    if (circle === null || currentRevisions.length === 0) return [];
    assertNoPublicationLease(circle, getNow());

    const latest = currentRevisions.find(({ issue }) => issue.id === circle.latestIssue?.id);
    transaction.update(circleReference, {
      contentRevision: FieldValue.increment(1),
      ...(latest && {
        'latestIssue.revision': latest.fields.revision,
        'latestIssue.cover': latest.fields.cover,
      }),
    });
    for (const { issue, fields, crossword } of currentRevisions) {
      transaction.update(db.issues.doc(issue.id), { ...fields, isCleanupPending: true });
      const crosswordReference = db.crosswords.doc(issue.id);
      if (crossword) {
        transaction.set(crosswordReference, { circleId, issueId: issue.id, ...crossword });
      } else {
        transaction.delete(crosswordReference);
      }
    }
    return currentRevisions.map(({ issue }) => issue.id);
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

async function stageRevision(
  db: Database,
  issue: Issue,
  reviseContent: ContentReviser,
): Promise<StagedRevision | 'unchanged' | 'conflict'> {
  const content = await findIssueContent(db, issue);
  if (content === null) return 'conflict';
  const revised = await reviseContent(content, issue);
  if (isDeepStrictEqual(revised, content)) return 'unchanged';

  const revision = issue.revision + 1;
  const partIds = await writeIssueParts(db, { ...issue, revision }, revised);
  const summary = { cover: getCover(revised), sourceAuthorIds: getSourceAuthorIds(revised) };
  return { issue, fields: { revision, partIds, ...summary }, crossword: revised.crossword };
}

/**
 * Stores the next revision of each of `issues` that changes, and sets its `isCleanupPending`. They
 * share one transaction, because each commit writes the circle. Returns the ids of the finished
 * issues; the caller reads the others again, which conflicted with another revision.
 */
export async function reviseIssueGroup(
  services: FunctionServices,
  circleId: string,
  issues: Issue[],
  reviseContent: ContentReviser,
): Promise<string[]> {
  const { db } = services;
  const results = await pMap(issues, (issue) => stageRevision(db, issue, reviseContent), {
    concurrency: STAGING_CONCURRENCY,
  });
  const unchangedIds = issues
    .filter((_issue, index) => results[index] === 'unchanged')
    .map(({ id }) => id);
  const revisions = results.filter((result) => typeof result !== 'string');
  if (revisions.length === 0) return unchangedIds;

  const committedIds = await commitRevisions(services, circleId, revisions);
  for (const { issue } of revisions) {
    if (!committedIds.includes(issue.id)) await deleteStaleParts(db, issue.id);
  }
  return [...unchangedIds, ...committedIds];
}
