import { isDeepStrictEqual } from 'node:util';

import type { correctPostContract } from '@inkfold/core/contracts/corrections';
import {
  getCorrectionDeadline,
  getCorrectionError,
} from '@inkfold/core/corrections/correctionRules';
import { correctStories } from '@inkfold/core/corrections/correctStories';
import {
  applyPostChanges,
  getPostChange,
  type PostChange,
} from '@inkfold/core/corrections/PostChange';
import type { Issue } from '@inkfold/core/documents/issue';
import { type Post } from '@inkfold/core/documents/post';
import { isAwaitingOperator } from '@inkfold/core/documents/report';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import { TEXT_FIELD_NAMES } from '@inkfold/core/posts/getPostValidationError';
import { clearUnusedFields } from '@inkfold/core/posts/postKinds';
import { listSeriesPostIds } from '@inkfold/core/removal/hideItems';
import { HOUR_MS } from '@inkfold/core/time/durations';
import { isEqual, pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { getDocumentsById, listDocuments } from '../database/documents';
import { readLatestContent } from '../issues/issueParts';
import { getReportsQuery, requirePrintedItem } from '../removal/printedItems';
import { incrementContentRevision } from '../removal/reviseIssues';
import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { applyCorrection, applyCorrectionTask } from './applyCorrection';

/** Each correction deletes the circle's PDFs and exports, and makes every phone download the issue again. */
const CORRECTION_RATE_LIMIT: RateLimit = { name: 'correction', limit: 30, windowMs: HOUR_MS };

function getTexts(post: Post) {
  return pick(post, [...TEXT_FIELD_NAMES, 'photoCaptions']);
}

/** All posts of a picture story store the `bylineName`, although only the first prints it. */
function applyChanges(posts: Post[], changes: PostChange[]): Post[] {
  const { bylineName } = getPostChange(changes, posts[0]?.id ?? '').fields;
  return posts.map((post) =>
    clearUnusedFields({
      ...applyPostChanges(post, changes),
      ...(bylineName !== undefined && { bylineName }),
    }),
  );
}

async function assertNotReported(
  db: Database,
  posts: Post[],
  now: number,
  transaction: Transaction,
) {
  for (const { circleId, id: targetId } of posts) {
    const query = getReportsQuery(db, { circleId, targetType: 'post', targetId });
    const reports = await listDocuments(query, transaction);
    if (reports.some((report) => report.status === 'open' || isAwaitingOperator(report, now))) {
      throw new AppError('postReported', `postId ${targetId} has an undecided report`);
    }
  }
}

/**
 * Writes `changes` to the post documents, and returns whether a text changed. `postIds` lists the
 * posts of one story, the first in front.
 */
function saveChanges(
  services: FunctionServices,
  issue: Issue,
  postIds: string[],
  changes: PostChange[],
): Promise<boolean> {
  const { db, getNow } = services;
  return db.runTransaction(async (transaction) => {
    const storedPosts = await getDocumentsById(db.posts, postIds, transaction);
    const posts = [...storedPosts.values()].filter(({ status }) => status === 'published');
    if (changes.some(({ postId }) => !posts.some(({ id }) => id === postId))) {
      throw new AppError('notFound', `changes name a post that is not among ${postIds.join()}`);
    }
    const correctedPosts = applyChanges(posts, changes);
    if (isEqual(correctedPosts.map(getTexts), applyChanges(posts, []).map(getTexts))) return false;

    const now = getNow();
    if (now >= getCorrectionDeadline(issue)) {
      throw new AppError('correctionClosed', `issueId ${issue.id} is past its deadline`, {
        limit: LIMITS.correctionDays,
      });
    }
    const error = getCorrectionError(correctedPosts);
    if (error) throw new AppError('invalidInput', `The corrected post is invalid: ${error}`);
    await assertNotReported(db, posts, now, transaction);
    await incrementContentRevision(services, issue.circleId, transaction);
    correctedPosts.forEach((post, index) => {
      transaction.update(db.posts.doc(post.id), {
        ...getTexts(post),
        updatedAt: new Date(now),
        ...(index === 0 && { correctedAt: new Date(now) }),
      });
    });
    return true;
  });
}

export async function correctPost(
  services: FunctionServices,
  { userId, request: { circleId, postId, changes } }: Call<typeof correctPostContract>,
): Promise<void> {
  const { db } = services;
  await requireMember(db, circleId, userId);
  const key = { circleId, targetType: 'post', targetId: postId } as const;
  const { authorId, issue } = await requirePrintedItem(db, key);
  if (authorId !== userId) {
    throw new AppError('permissionDenied', `postId ${postId} has another author`);
  }
  await consumeRateLimit(services, CORRECTION_RATE_LIMIT, userId);
  const content = await readLatestContent(db, issue);
  const postIds = listSeriesPostIds(content, postId);
  const hasChanged = await saveChanges(services, issue, postIds, changes);
  if (!hasChanged && !issue.isCleanupPending) {
    // An earlier call may have terminated between saving the post and enqueueing the task.
    const posts = await getDocumentsById(db.posts, postIds);
    if (isDeepStrictEqual(correctStories(content, postId, posts), content)) return;
  }
  const correction = { issueId: issue.id, postId, authorId };
  await services.taskQueue.enqueue(applyCorrectionTask, correction);
  await applyCorrection(services, correction);
}
