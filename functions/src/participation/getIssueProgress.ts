import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { getIssueProgressContract } from '@inkfold/core/contracts/newsroom';
import type { Circle } from '@inkfold/core/documents/circle';
import { getMembershipId } from '@inkfold/core/documents/membership';
import { postSchema } from '@inkfold/core/documents/post';
import { LIMITS } from '@inkfold/core/limits';
import {
  addStoryKeys,
  canShowProgress,
  getVisibleProgress,
  type StoryKeys,
} from '@inkfold/core/posts/issueProgress';
import { instantSchema } from '@inkfold/core/primitives';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { Database } from '../database/Database';
import { getDocumentsById } from '../database/documents';
import type { PostTally } from '../database/serverDocuments';
import { requireOpenWeeklyIssue } from '../issues/openIssue';
import { readHistory } from '../issues/readHistory';
import { getWaitingQueues, POST_READ_LIMIT, readWaitingQueue } from '../issues/waitingQueues';
import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';

type Contract = typeof getIssueProgressContract;

const countedPostSchema = postSchema
  .pick({ id: true, authorId: true, seriesId: true })
  .extend({ submittedAt: instantSchema });
type CountedPost = z.infer<typeof countedPostSchema>;

/** From this many waiting posts, no tally is stored: a count on the server takes time for each one. */
const MAX_TALLY_POST_COUNT = 2 * LIMITS.postsPerIssue;

function querySubmittedPosts(db: Database, circleId: string) {
  return getWaitingQueues(db, circleId).posts.query.limit(MAX_TALLY_POST_COUNT);
}

function parsePost(post: DocumentSnapshot): CountedPost {
  return countedPostSchema.parse({
    id: post.id,
    authorId: post.get('authorId'),
    seriesId: post.get('seriesId'),
    submittedAt: post.get('submittedAt'),
  });
}

/** A former member's posts do not print, and add no story. */
async function listMemberPosts(db: Database, circleId: string, posts: CountedPost[]) {
  const memberships = await getDocumentsById(
    db.memberships,
    posts.map(({ authorId }) => getMembershipId(circleId, authorId)),
  );
  return posts.filter(({ authorId }) => memberships.has(getMembershipId(circleId, authorId)));
}

/** Returns `tally` with the posts submitted since. */
async function extendTally(db: Database, circleId: string, tally: PostTally): Promise<PostTally> {
  const { docs } = await querySubmittedPosts(db, circleId)
    .where('submittedAt', '>=', new Date(tally.lastSubmittedAt + 1))
    .select('authorId', 'seriesId', 'submittedAt')
    .get();
  const posts = docs.map(parsePost);
  return {
    scope: tally.scope,
    postCount: tally.postCount + posts.length,
    lastSubmittedAt: posts.at(-1)?.submittedAt ?? tally.lastSubmittedAt,
    storyKeys: addStoryKeys(tally.storyKeys, await listMemberPosts(db, circleId, posts)),
  };
}

/**
 * All viewers share one stored tally, so each post is read once. Only a withdrawal, which shows as
 * a lower count on the server, or a change of members makes it count again from the start.
 */
async function updateTally(
  db: Database,
  circle: Circle,
  postTally: PostTally | undefined,
  postCount: number,
): Promise<PostTally> {
  const { id: circleId, openIssue, memberCount, lastJoinedAt } = circle;
  const scope = [openIssue?.id, memberCount, lastJoinedAt].join('/');
  const emptyTally = { scope, postCount: 0, lastSubmittedAt: 0, storyKeys: {} };
  const storedTally = postTally?.scope === scope ? postTally : emptyTally;
  const extendedTally = await extendTally(db, circleId, storedTally);
  const isComplete = extendedTally.postCount === postCount;
  if (isComplete && extendedTally.postCount === storedTally.postCount) return storedTally;

  const tally = isComplete ? extendedTally : await extendTally(db, circleId, emptyTally);
  await db.publicationHistories
    .doc(circleId)
    .set({ circleId, postTally: tally }, { mergeFields: ['circleId', 'postTally'] });
  return tally;
}

async function readStoryKeys(db: Database, circle: Circle): Promise<StoryKeys> {
  const [{ postTally }, countResult] = await Promise.all([
    readHistory(db, circle.id),
    querySubmittedPosts(db, circle.id).count().get(),
  ]);
  const { count } = countResult.data();
  if (count < MAX_TALLY_POST_COUNT) {
    return (await updateTally(db, circle, postTally, count)).storyKeys;
  }
  const queue = getWaitingQueues(db, circle.id).posts;
  const snapshots = [...(await readWaitingQueue(queue, POST_READ_LIMIT)).values()].flat();
  return addStoryKeys({}, await listMemberPosts(db, circle.id, snapshots.map(parsePost)));
}

export async function getIssueProgress(
  { db }: FunctionServices,
  { userId, request }: Call<Contract>,
): Promise<ResponseOf<Contract>> {
  const { circle } = await requireMember(db, request.circleId, userId);
  requireOpenWeeklyIssue(circle);
  if (!canShowProgress(circle)) return { progress: null };
  const storyKeys = await readStoryKeys(db, circle);
  return { progress: getVisibleProgress(storyKeys, userId, circle.memberCount) };
}
