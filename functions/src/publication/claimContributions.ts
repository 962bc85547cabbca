import { groupItems } from '@inkfold/core/composition/groupItems';
import { sortByTime } from '@inkfold/core/composition/sortByTime';
import type { Issue } from '@inkfold/core/documents/issue';
import { LIMITS } from '@inkfold/core/limits';
import { instantSchema } from '@inkfold/core/primitives';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { queryUnclaimed } from '../issues/queryUnclaimed';
import type { FunctionServices } from '../services/FunctionServices';
import type { IssueWriter } from './IssueWriter';

function getTime(snapshot: QueryDocumentSnapshot, field: 'submittedAt' | 'createdAt'): number {
  return instantSchema.parse(snapshot.get(field));
}

/** Returns each author's oldest posts, up to the limit less those that an earlier attempt claimed. */
async function listClaimablePosts(db: Database, issue: Issue) {
  const [claimedPosts, unclaimedPosts] = await Promise.all([
    db.posts
      .where('circleId', '==', issue.circleId)
      .where('issueId', '==', issue.id)
      .select('authorId')
      .get(),
    queryUnclaimed(db.posts, issue.circleId)
      .where('status', '==', 'submitted')
      .select('authorId', 'submittedAt')
      .get(),
  ]);
  const getAuthorId = (post: QueryDocumentSnapshot): string => post.get('authorId');
  const getSubmittedAt = (post: QueryDocumentSnapshot) => getTime(post, 'submittedAt');
  const claimedByAuthorId = groupItems(claimedPosts.docs, getAuthorId);
  const duePosts = unclaimedPosts.docs.filter((post) => getSubmittedAt(post) <= issue.publishAt);
  return [...groupItems(sortByTime(duePosts, getSubmittedAt), getAuthorId)].flatMap(
    ([authorId, authorPosts]) => {
      const claimedCount = claimedByAuthorId.get(authorId)?.length ?? 0;
      return authorPosts.slice(0, Math.max(0, LIMITS.postsPerMemberAndIssue - claimedCount));
    },
  );
}

async function listClaimableMessages(query: Query, issue: Issue) {
  const { docs } = await query.get();
  // An unclaimed question with audience `all` is queued for the next issue.
  return docs.filter(
    (message) =>
      message.get('audience') !== 'all' && getTime(message, 'createdAt') <= issue.publishAt,
  );
}

/** Sets `issueId` on the posts, reactions, answers and questions sent up to the cutoff, which locks them. */
export async function claimContributions(
  { db, getNow }: FunctionServices,
  issue: Issue,
  writer: IssueWriter,
): Promise<void> {
  // `claimedAt` comes first: from then on the rules refuse answers and votes for this issue.
  if (issue.claimedAt === null) await writer.commitUpdates([], { claimedAt: new Date(getNow()) });
  const snapshots = await Promise.all([
    listClaimablePosts(db, issue),
    listClaimableMessages(queryUnclaimed(db.reactions, issue.circleId).select('createdAt'), issue),
    listClaimableMessages(queryUnclaimed(db.answers, issue.circleId).select('createdAt'), issue),
    listClaimableMessages(
      queryUnclaimed(db.questions, issue.circleId).select('createdAt', 'audience'),
      issue,
    ),
  ]);
  const updates = snapshots.flat().map((snapshot) => ({ snapshot, fields: { issueId: issue.id } }));
  if (updates.length > 0) await writer.commitUpdates(updates);
}
