import { applyQuota, type Quota } from '@inkfold/core/composition/applyQuota';
import { groupItems } from '@inkfold/core/composition/groupItems';
import { sortByTime } from '@inkfold/core/composition/sortByTime';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { LIMITS } from '@inkfold/core/limits';
import { instantSchema } from '@inkfold/core/primitives';
import { chunk, partition } from 'es-toolkit';
import type { DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { queryUnclaimed } from '../issues/queryUnclaimed';
import {
  CLAIM_FIELDS,
  getWaitingQueues,
  MAX_SERIES_POST_COUNT,
  POST_READ_LIMIT,
  readWaitingQueue,
  type WaitingQueue,
} from '../issues/waitingQueues';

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

async function readClaimFields(query: Query): Promise<DocumentSnapshot[]> {
  return (await query.select(...CLAIM_FIELDS).get()).docs;
}

/** Returns the documents that an earlier attempt has claimed, and the questions of the week. */
async function readClaimed(issue: Issue, collection: Query): Promise<DocumentSnapshot[]> {
  const query = collection.where('circleId', '==', issue.circleId).where('issueId', '==', issue.id);
  return sortByTime(await readClaimFields(query), getSentAt);
}

/** Returns the claimable documents among each author's oldest `authorLimit`, oldest first. */
async function readClaimable(issue: Issue, queue: WaitingQueue, authorLimit: number) {
  const snapshots = [...(await readWaitingQueue(queue, authorLimit)).values()].flat();
  return sortByTime(
    snapshots.filter((snapshot) => isClaimable(snapshot, issue)),
    getSentAt,
  );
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

async function listPosts(db: Database, circle: Circle, issue: Issue) {
  const posts = await Promise.all([
    readClaimed(issue, db.posts),
    readClaimable(issue, getWaitingQueues(db, circle.id).posts, POST_READ_LIMIT),
  ]);
  return selectPosts(posts.flat(), {
    authorLimit: LIMITS.postsPerMemberAndIssue,
    // A special edition has no next issue, and its guest limit bounds its size.
    totalLimit: circle.isSpecialEdition ? Infinity : LIMITS.postsPerIssue,
  });
}

async function listReactions(db: Database, issue: Issue): Promise<DocumentSnapshot[]> {
  const { lettersPerMemberAndIssue: letterLimit, heartsPerMemberAndIssue: heartLimit } = LIMITS;
  const queues = getWaitingQueues(db, issue.circleId);
  const reactions = await Promise.all([
    readClaimed(issue, db.reactions),
    readClaimable(issue, queues.letters, letterLimit),
    readClaimable(issue, queues.hearts, heartLimit),
  ]);
  const [letters, hearts] = partition(reactions.flat(), (item) => item.get('kind') === 'letter');
  return [...selectMessages(letters, letterLimit), ...selectMessages(hearts, heartLimit)];
}

/** An answer to a question of the week cannot wait, so only the others count towards the limit. */
async function listAnswers(db: Database, issue: Issue, weeklyQuestionIds: string[]) {
  const limit = LIMITS.answersPerMemberAndIssue;
  const { answers: queue } = getWaitingQueues(db, issue.circleId);
  const [claimed, claimable, ...weeklyAnswers] = await Promise.all([
    readClaimed(issue, db.answers),
    readClaimable(issue, queue, limit + weeklyQuestionIds.length),
    ...weeklyQuestionIds.map((id) =>
      readClaimFields(queryUnclaimed(db.answers, issue.circleId).where('questionId', '==', id)),
    ),
  ]);
  const leadershipAnswers = [...claimed, ...claimable].filter(
    (answer) => !weeklyQuestionIds.includes(answer.get('questionId')),
  );
  return [...weeklyAnswers.flat(), ...selectMessages(leadershipAnswers, limit)];
}

async function listQuestionsAndAnswers(db: Database, issue: Issue): Promise<DocumentSnapshot[]> {
  const limit = LIMITS.questionsPerMemberAndIssue;
  const questions = await Promise.all([
    readClaimed(issue, db.questions),
    // An editor's queue can also hold the question of the week for the next issue.
    readClaimable(issue, getWaitingQueues(db, issue.circleId).questions, limit + 1),
  ]);
  const [weeklyQuestions, leadershipQuestions] = partition(
    questions.flat(),
    (question) => question.get('audience') === 'all',
  );
  const weeklyQuestionIds = weeklyQuestions
    .filter((question) => question.get('issueId') === issue.id)
    .map(({ id }) => id);
  const answers = await listAnswers(db, issue, weeklyQuestionIds);
  return [...selectMessages(leadershipQuestions, limit), ...answers];
}

/**
 * Returns the unclaimed documents that `issue` prints. What an earlier attempt has claimed counts
 * towards the limits, and what exceeds a limit waits for the next issue.
 */
export async function listClaims(db: Database, circle: Circle, issue: Issue): Promise<Claims> {
  const [posts, reactions, questionsAndAnswers] = await Promise.all([
    listPosts(db, circle, issue),
    listReactions(db, issue),
    listQuestionsAndAnswers(db, issue),
  ]);
  const snapshots = [...posts.snapshots, ...reactions, ...questionsAndAnswers];
  return {
    references: snapshots.filter((snapshot) => isClaimable(snapshot, issue)).map(({ ref }) => ref),
    isFull: posts.isFull,
  };
}
