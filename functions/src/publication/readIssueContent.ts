import { issuePartSchema, type Issue } from '@inkfold/core/documents/issue';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { joinIssueParts } from '@inkfold/core/issue/issueParts';
import type { Firestore } from 'firebase-admin/firestore';

import { requireDocument } from '../shared/documents';

/** `issue` must be published. Rejects with `notFound` if a removal has replaced its parts since. */
export async function readIssueContent(
  firestore: Firestore,
  issue: Pick<Issue, 'id' | 'partIds'>,
): Promise<IssueContent> {
  const parts = await Promise.all(
    issue.partIds.map((partId) =>
      requireDocument(issuePartSchema, firestore.doc(`issues/${issue.id}/parts/${partId}`)),
    ),
  );
  return joinIssueParts(parts.map((part) => part.json));
}
