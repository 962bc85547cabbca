import { applyQuota, type Quota } from '@inkfold/core/composition/applyQuota';
import { groupItems } from '@inkfold/core/composition/groupItems';
import { sortByTime } from '@inkfold/core/composition/sortByTime';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { LIMITS } from '@inkfold/core/limits';
import { countSeriesPosts } from '@inkfold/core/posts/postSeries';
import { instantSchema } from '@inkfold/core/primitives';
import { chunk, partition } from 'es-toolkit';
import type { DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';

/** The fields of posts, reactions, answers and questions that decide whether an issue claims them. */
export const CLAIM_FIELDS = [
  'issueId',
  'authorId',
  'userId',
  'status',
  'kind',
  'audience',
  'seriesId',
  'submittedAt',
  'createdAt',
];

const MAX_SERIES_POST_COUNT = countSeriesPosts(LIMITS.photosPerSeries);

interface Claims {
  references: DocumentReference[];
  /** Whether posts wait because of `LIMITS.postsPerIssue`. */
  isFull: boolean;
}

function getAuthorId(snapshot: DocumentSnapshot): string {
  return snapshot.get('authorId') ?? snapshot.get('userId');
}

/** Only a post has `submittedAt`. */
function getSentAt(snapshot: DocumentSnapshot): number {
  return instantSchema.parse(snapshot.get('submittedAt') ?? snapshot.get('createdAt'));
}

/** Returns whether the document is unclaimed, and was sent by the cutoff of `issue`. */
export function isClaimable(snapshot: DocumentSnapshot, issue: Issue): boolean {
  if (!snapshot.exists || snapshot.get('issueId') !== null) return false;
  const status = snapshot.get('status');
  if (status !== undefined && status !== 'submitted') return false;
  return getSentAt(snapshot) <= issue.publishAt;
}

/**
 * Returns the documents that an earlier attempt has claimed, which count towards the limits, and
 * then the claimable ones, oldest first.
 */
async function listCandidates(issue: Issue, collection: Query, sentQuery = collection) {
  const readDocuments = (query: Query, issueId: string | null) =>
    query
      .where('circleId', '==', issue.circleId)
      .where('issueId', '==', issueId)
      .select(...CLAIM_FIELDS)
      .get();
  const [claimed, unclaimed] = await Promise.all([
    readDocuments(collection, issue.id),
    readDocuments(sentQuery, null),
  ]);
  const claimable = unclaimed.docs.filter((snapshot) => isClaimable(snapshot, issue));
  return [...sortByTime(claimed.docs, getSentAt), ...sortByTime(claimable, getSentAt)];
}

/** The posts of a picture story are accepted together. */
function selectPosts(posts: DocumentSnapshot[], quota: Quota) {
  const getStoryKey = (post: DocumentSnapshot) =>
    `${getAuthorId(post)}/${post.get('seriesId') ?? post.id}`;
  const stories = [...groupItems(posts, getStoryKey).values()]
    .flatMap((series) => chunk(series, MAX_SERIES_POST_COUNT))
    .flatMap((series) =>
      series[0] ? [{ authorId: getAuthorId(series[0]), size: series.length, series }] : [],
    );
  const { acceptedItems, isFull } = applyQuota(stories, quota);
  return { snapshots: acceptedItems.flatMap(({ series }) => series), isFull };
}

function selectMessages(messages: DocumentSnapshot[], authorLimit: number): DocumentSnapshot[] {
  return [...groupItems(messages, getAuthorId).values()].flatMap((authorMessages) =>
    authorMessages.slice(0, authorLimit),
  );
}

/** Returns the unclaimed documents that `issue` prints. What exceeds a limit waits for the next issue. */
export async function listClaims(db: Database, circle: Circle, issue: Issue): Promise<Claims> {
  const [posts, reactions, answers, questions] = await Promise.all([
    listCandidates(issue, db.posts, db.posts.where('status', '==', 'submitted')),
    listCandidates(issue, db.reactions),
    listCandidates(issue, db.answers),
    listCandidates(issue, db.questions),
  ]);
  const selectedPosts = selectPosts(posts, {
    authorLimit: LIMITS.postsPerMemberAndIssue,
    // A special edition has no next issue, and its guest limit bounds its size.
    totalLimit: circle.isSpecialEdition ? Infinity : LIMITS.postsPerIssue,
  });
  const [letters, hearts] = partition(reactions, (reaction) => reaction.get('kind') === 'letter');
  // An unclaimed question with audience `all` is queued for the next issue.
  const leadershipQuestions = questions.filter((question) => question.get('audience') !== 'all');
  const snapshots = [
    ...selectedPosts.snapshots,
    ...selectMessages(letters, LIMITS.lettersPerMemberAndIssue),
    ...selectMessages(leadershipQuestions, LIMITS.questionsPerMemberAndIssue),
    ...hearts,
    ...answers,
  ];
  return {
    references: snapshots.filter((snapshot) => isClaimable(snapshot, issue)).map(({ ref }) => ref),
    isFull: selectedPosts.isFull,
  };
}
