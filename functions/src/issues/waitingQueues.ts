import { LIMITS } from '@inkfold/core/limits';
import { countSeriesPosts } from '@inkfold/core/posts/postSeries';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { readByAuthor, type AuthorScan } from '../database/readByAuthor';
import { queryUnclaimed } from './queryUnclaimed';

/** The fields of posts, reactions, answers and questions that decide whether an issue claims them. */
export const CLAIM_FIELDS = [
  'issueId',
  'authorId',
  'userId',
  'status',
  'kind',
  'audience',
  'questionId',
  'seriesId',
  'submittedAt',
  'createdAt',
];

export const MAX_SERIES_POST_COUNT = countSeriesPosts(LIMITS.photosPerSeries);

/** Enough for a member's limit in picture stories, whose posts need not be adjacent. */
export const POST_READ_LIMIT = LIMITS.postsPerMemberAndIssue * MAX_SERIES_POST_COUNT;

/** One type of contribution that waits for a publication. */
export interface WaitingQueue extends Omit<AuthorScan, 'authorLimit'> {
  query: Query;
}

export function getWaitingQueues(db: Database, circleId: string) {
  const order: AuthorScan['order'] = ['createdAt', 'asc'];
  const reactions = queryUnclaimed(db.reactions, circleId);
  return {
    posts: {
      query: queryUnclaimed(db.posts, circleId).where('status', '==', 'submitted'),
      authorField: 'authorId',
      order: ['submittedAt', 'asc'],
    },
    letters: { query: reactions.where('kind', '==', 'letter'), authorField: 'userId', order },
    hearts: { query: reactions.where('kind', '==', 'heart'), authorField: 'userId', order },
    answers: { query: queryUnclaimed(db.answers, circleId), authorField: 'userId', order },
    questions: { query: queryUnclaimed(db.questions, circleId), authorField: 'authorId', order },
  } satisfies Record<string, WaitingQueue>;
}

/** Returns the `CLAIM_FIELDS` of each author's oldest `authorLimit` documents, by author id. */
export function readWaitingQueue(
  { query, ...scan }: WaitingQueue,
  authorLimit: number,
): Promise<Map<string, QueryDocumentSnapshot[]>> {
  return readByAuthor(query.select(...CLAIM_FIELDS), { ...scan, authorLimit });
}
