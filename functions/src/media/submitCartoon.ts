import { randomUUID } from 'node:crypto';

import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { submitCartoonContract } from '@inkfold/core/contracts/media';
import { EMPTY_POST_CONTENT, type Post } from '@inkfold/core/documents/post';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import { getEntitlements } from '@inkfold/core/plans/entitlements';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument, getDocumentsById } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireContributor } from '../shared/access';
import type { Call } from '../shared/createCallable';

type CartoonCall = Call<typeof submitCartoonContract>;

async function assertPanelOwner(db: Database, { userId, request }: CartoonCall) {
  const { circleId, postId, photoKeys } = request;

  const records = await getDocumentsById(db.photos, photoKeys);
  for (const key of photoKeys) {
    const record = records.get(key);
    if (record?.ownerId !== userId || record.circleId !== circleId || record.postId !== postId) {
      throw new AppError('permissionDenied', `key ${key} was not uploaded for postId ${postId}`);
    }
  }
}

async function assertBelowPostLimit(
  db: Database,
  transaction: Transaction,
  { userId, request }: CartoonCall,
) {
  const submittedPosts = db.posts
    .where('circleId', '==', request.circleId)
    .where('authorId', '==', userId)
    .where('status', '==', 'submitted')
    .where('issueId', '==', null);
  const limit = LIMITS.postsPerMemberAndIssue;
  const readLimit = limit + request.replacedPostIds.length;
  const { docs } = await transaction.get(submittedPosts.limit(readLimit).select());
  const postCount = docs.filter(({ id }) => !request.replacedPostIds.includes(id)).length;
  if (postCount >= limit) {
    throw new AppError('postLimit', `userId ${userId} has ${postCount} submitted posts`, { limit });
  }
}

/** A retry finds the first call's post, which the author may have withdrawn since. */
function assertIsRetry(post: Post, { userId, request }: CartoonCall): void {
  const isSameKind = post.kind === request.kind || post.status === 'deleted';
  if (post.authorId !== userId || post.circleId !== request.circleId || !isSameKind) {
    throw new AppError('permissionDenied', `postId ${post.id} belongs to another post`);
  }
}

/** Returns the posts to overwrite with a tombstone. One whose request is still under way does not exist yet. */
async function listReplacedPosts(
  db: Database,
  transaction: Transaction,
  { userId, request }: CartoonCall,
): Promise<Pick<Post, 'id' | 'revision'>[]> {
  const replacedPosts = [];
  for (const id of request.replacedPostIds.filter((candidate) => candidate !== request.postId)) {
    const post = await findDocument(db.posts.doc(id), transaction);
    const isReplaceable =
      !post ||
      (post.authorId === userId && post.circleId === request.circleId && post.issueId === null);
    if (isReplaceable) replacedPosts.push({ id, revision: post?.revision ?? 0 });
  }
  return replacedPosts;
}

export async function submitCartoon(
  { db, getNow }: FunctionServices,
  call: CartoonCall,
): Promise<ResponseOf<typeof submitCartoonContract>> {
  const { postId, circleId, kind, headline, body, photoKeys } = call.request;
  const { circle } = await requireContributor(db, circleId, call.userId);
  if (!getEntitlements(circle).hasExtras) {
    throw new AppError('planRequired', `planTier ${circle.planTier} excludes kind ${kind}`);
  }
  await assertPanelOwner(db, call);

  const reference = db.posts.doc(postId);
  await db.runTransaction(async (transaction) => {
    const storedPost = await findDocument(reference, transaction);
    if (storedPost) return assertIsRetry(storedPost, call);
    await assertBelowPostLimit(db, transaction, call);
    const replacedPosts = await listReplacedPosts(db, transaction, call);
    const now = getNow();
    const emptyPost = {
      ...EMPTY_POST_CONTENT,
      circleId,
      kind,
      authorId: call.userId,
      issueId: null,
      lastWriteId: randomUUID(),
      createdAt: now,
      updatedAt: now,
    };
    for (const { id, revision } of replacedPosts) {
      transaction.set(db.posts.doc(id), {
        ...emptyPost,
        id,
        status: 'deleted',
        revision: revision + 1,
        submittedAt: null,
      });
    }
    transaction.create(reference, {
      ...emptyPost,
      id: postId,
      headline,
      body,
      photoKeys,
      writtenAt: now,
      status: 'submitted',
      revision: 1,
      submittedAt: now,
    });
  });
  return { postId };
}
