import { issueSchema } from '@inkfold/core/documents/issue';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';

import type { FunctionServices } from '../services/FunctionServices';
import { listDocuments } from '../shared/documents';
import { deleteStaleCopies } from './deleteStaleCopies';
import { redactIssue } from './redactIssue';

const MAX_PASS_COUNT = 10;

export interface Redaction {
  circleId: string;
  target: RedactionTarget;
  /** The author of `target`. Only issues that list them in `sourceAuthorIds` are read. */
  authorId: string;
  /** No issue with an earlier `publishAt` contains `target`. */
  firstPublishAt: number;
}

/**
 * Removes `target` from every published issue of the circle, and deletes the older copies.
 *
 * The caller must first erase the source documents and increment `contentRevision`. A publication
 * can still quote an issue that is not yet redacted, so the query repeats until it finds nothing
 * new; each redaction increments `contentRevision`, which makes a later commit recompose.
 */
export async function redactIssues(
  services: FunctionServices,
  { circleId, target, authorId, firstPublishAt }: Redaction,
): Promise<void> {
  const { firestore } = services;
  const query = firestore
    .collection('issues')
    .where('circleId', '==', circleId)
    .where('sourceAuthorIds', 'array-contains', authorId)
    .where('publishAt', '>=', new Date(firstPublishAt));
  const redactedIssueIds = new Set<string>();
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const issues = await listDocuments(issueSchema, query);
    const pendingIssues = issues.filter(({ id }) => !redactedIssueIds.has(id));
    if (pendingIssues.length === 0) return deleteStaleCopies(services, circleId);
    for (const issue of pendingIssues) {
      if (await redactIssue(firestore, issue, target)) redactedIssueIds.add(issue.id);
    }
  }
  throw new Error(`circleId ${circleId} has unredacted issues after ${MAX_PASS_COUNT} passes`);
}
