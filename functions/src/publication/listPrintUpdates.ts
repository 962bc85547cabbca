import { listStories, type IssueContent } from '@inkfold/core/issue/IssueContent';

import type { DocumentUpdate } from './IssueWriter';
import type { Contributions } from './readContributions';

const PUBLISHED_POST_FIELDS = { status: 'published' } as const;
const DRAFT_POST_FIELDS = { status: 'draft', issueId: null, submittedAt: null } as const;

/** Marks what `content` prints. A claimed post that is blank, or by a former member, becomes a draft. */
export function listPrintUpdates(
  { postSnapshots, questionSnapshots }: Contributions,
  content: IssueContent,
): DocumentUpdate[] {
  const printedPostIds = new Set(listStories(content).map(({ id }) => id));
  const printedQuestionIds = new Set(content.leadershipQuestions.map(({ id }) => id));
  const postUpdates = postSnapshots
    .map((snapshot) => ({
      snapshot,
      fields: printedPostIds.has(snapshot.id) ? PUBLISHED_POST_FIELDS : DRAFT_POST_FIELDS,
    }))
    .filter(({ snapshot, fields }) => snapshot.get('status') !== fields.status);
  const questionUpdates = questionSnapshots
    .filter((snapshot) => snapshot.get('audience') === 'all' || printedQuestionIds.has(snapshot.id))
    .map((snapshot) => ({ snapshot, fields: { isPrinted: true } }));
  return [...postUpdates, ...questionUpdates];
}
