import { correctQuotations } from '@inkfold/core/corrections/correctQuotations';
import { correctStories } from '@inkfold/core/corrections/correctStories';
import { idSchema } from '@inkfold/core/primitives';
import { listSeriesPostIds } from '@inkfold/core/removal/hideItems';
import { z } from 'zod';

import { findDocument, getDocumentsById } from '../database/documents';
import { readLatestContent } from '../issues/issueParts';
import { reviseIssues } from '../removal/reviseIssues';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';

/** The payload holds no text. `issueId` is the issue that printed the post. */
export const applyCorrectionTask = {
  name: 'applyCorrection',
  payload: z.object({ issueId: idSchema, postId: idSchema, authorId: idSchema }),
} satisfies TaskContract;

/** Copies the stored texts of a post into every issue that prints or quotes it. Idempotent. */
export async function applyCorrection(
  services: FunctionServices,
  { issueId, postId, authorId }: z.infer<typeof applyCorrectionTask.payload>,
): Promise<void> {
  const { db } = services;
  const sourceIssue = await findDocument(db.issues.doc(issueId));
  if (sourceIssue === null) return;
  const scope = { circleId: sourceIssue.circleId, authorId, firstPublishAt: sourceIssue.publishAt };
  await reviseIssues(services, scope, async (content, issue) => {
    const isSource = issue.id === issueId;
    const source = isSource ? content : await readLatestContent(db, sourceIssue);
    // Read after `issue`, so that a concurrent correction is either included or causes a conflict.
    const posts = await getDocumentsById(db.posts, listSeriesPostIds(source, postId));
    const correctedSource = correctStories(source, postId, posts);
    return correctQuotations(isSource ? correctedSource : content, correctedSource, postId);
  });
}
