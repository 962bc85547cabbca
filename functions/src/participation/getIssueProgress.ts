import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { getIssueProgressContract } from '@inkfold/core/contracts/newsroom';
import type { Circle } from '@inkfold/core/documents/circle';
import { getMembershipId } from '@inkfold/core/documents/membership';
import { postSchema } from '@inkfold/core/documents/post';
import {
  addStoryKeys,
  canShowProgress,
  getVisibleProgress,
} from '@inkfold/core/posts/issueProgress';
import { instantSchema } from '@inkfold/core/primitives';

import type { Database } from '../database/Database';
import { getDocumentsById } from '../database/documents';
import type { PostTally } from '../database/serverDocuments';
import { requireOpenWeeklyIssue } from '../issues/openIssue';
import { queryUnclaimed } from '../issues/queryUnclaimed';
import { readHistory } from '../issues/readHistory';
import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';

type Contract = typeof getIssueProgressContract;

const countedPostSchema = postSchema
  .pick({ id: true, authorId: true, seriesId: true })
  .extend({ submittedAt: instantSchema });

function querySubmittedPosts(db: Database, circleId: string) {
  return queryUnclaimed(db.posts, circleId).where('status', '==', 'submitted');
}

/** Returns `tally` with the posts submitted since. A former member's posts do not print, and add no story. */
async function extendTally(db: Database, circleId: string, tally: PostTally): Promise<PostTally> {
  const { docs } = await querySubmittedPosts(db, circleId)
    .where('submittedAt', '>=', new Date(tally.lastSubmittedAt + 1))
    .select('authorId', 'seriesId', 'submittedAt')
    .get();
  const posts = docs.map((post) =>
    countedPostSchema.parse({
      id: post.id,
      authorId: post.get('authorId'),
      seriesId: post.get('seriesId'),
      submittedAt: post.get('submittedAt'),
    }),
  );
  const memberships = await getDocumentsById(
    db.memberships,
    posts.map(({ authorId }) => getMembershipId(circleId, authorId)),
  );
  return {
    scope: tally.scope,
    postCount: tally.postCount + posts.length,
    lastSubmittedAt: posts.at(-1)?.submittedAt ?? tally.lastSubmittedAt,
    storyKeys: addStoryKeys(
      tally.storyKeys,
      posts.filter(({ authorId }) => memberships.has(getMembershipId(circleId, authorId))),
    ),
  };
}

/**
 * All viewers share one stored tally, so each post is read once. Only a withdrawal, which shows as
 * a lower count on the server, or a change of members makes it count again from the start.
 */
async function updateTally(db: Database, circle: Circle): Promise<PostTally> {
  const { id: circleId, openIssue, memberCount, lastJoinedAt } = circle;
  const scope = [openIssue?.id, memberCount, lastJoinedAt].join('/');
  const emptyTally = { scope, postCount: 0, lastSubmittedAt: 0, storyKeys: {} };
  const [{ postTally }, countResult] = await Promise.all([
    readHistory(db, circleId),
    querySubmittedPosts(db, circleId).count().get(),
  ]);
  const storedTally = postTally?.scope === scope ? postTally : emptyTally;
  const extendedTally = await extendTally(db, circleId, storedTally);
  const isComplete = extendedTally.postCount === countResult.data().count;
  if (isComplete && extendedTally.postCount === storedTally.postCount) return storedTally;

  const tally = isComplete ? extendedTally : await extendTally(db, circleId, emptyTally);
  await db.publicationHistories
    .doc(circleId)
    .set({ circleId, postTally: tally }, { mergeFields: ['circleId', 'postTally'] });
  return tally;
}

export async function getIssueProgress(
  { db }: FunctionServices,
  { userId, request }: Call<Contract>,
): Promise<ResponseOf<Contract>> {
  const { circle } = await requireMember(db, request.circleId, userId);
  requireOpenWeeklyIssue(circle);
  if (!canShowProgress(circle)) return { progress: null };
  const { storyKeys } = await updateTally(db, circle);
  return { progress: getVisibleProgress(storyKeys, userId, circle.memberCount) };
}
