import { normalizeText } from '@inkfold/core/composition/normalizeText';
import type {
  listBrowserPostsContract,
  setBrowserPostExcludedContract,
} from '@inkfold/core/contracts/browserPosts';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import { AppError } from '@inkfold/core/errors';

import { assertSpecialEdition } from '../circles/circleChecks';
import { getDocumentsById, listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import {
  addToMemberCount,
  assertBeforeCutoff,
  assertSeatAvailable,
  findContribution,
  isExcluded,
} from './contributionRecords';

/** Reads posts by the ids of browser guests only, because posts from the app are secret. */
export async function listBrowserPosts(
  { db }: FunctionServices,
  { userId, request: { circleId } }: Call<typeof listBrowserPostsContract>,
): Promise<ResponseOf<typeof listBrowserPostsContract>> {
  const { circle } = await requireEditor(db, circleId, userId);
  assertSpecialEdition(circle);
  const guests = await listDocuments(db.browserGuests.where('circleId', '==', circleId));
  const postsById = await getDocumentsById(
    db.posts,
    guests.map(({ id }) => id),
  );
  const posts = guests.flatMap(({ id, displayName: authorName }) => {
    const post = postsById.get(id);
    if (!post || post.status === 'hidden') return [];
    const { photoKeys, updatedAt } = post;
    const body = normalizeText(post.body);
    return { id, authorName, body, photoKeys, updatedAt, isExcluded: isExcluded(post) };
  });
  return { posts: posts.sort((first, second) => second.updatedAt - first.updatedAt) };
}

export function setBrowserPostExcluded(
  services: FunctionServices,
  { userId, request }: Call<typeof setBrowserPostExcludedContract>,
): Promise<void> {
  const { db } = services;
  const { circleId, postId } = request;
  return db.runTransaction(async (transaction) => {
    const { circle } = await requireEditor(db, circleId, userId, transaction);
    await assertBeforeCutoff(services, circle, transaction);
    const contribution = await findContribution(db, postId, transaction);
    if (contribution?.circle.id !== circleId) {
      throw new AppError('notFound', `circleId ${circleId} has no browser post ${postId}`);
    }
    const { post } = contribution;
    if (isExcluded(post) === request.isExcluded) return;

    const reference = db.posts.doc(postId);
    if (request.isExcluded) {
      transaction.update(reference, { status: 'draft', submittedAt: null });
      addToMemberCount(db, circleId, -1, transaction);
    } else {
      assertSeatAvailable(circle);
      transaction.update(reference, { status: 'submitted', submittedAt: new Date(post.createdAt) });
      addToMemberCount(db, circleId, 1, transaction);
    }
  });
}
