import type { Database } from '../database/Database';
import { getWaitingQueues, readWaitingQueue } from '../issues/waitingQueues';

/** Returns the users with an unprinted post, letter, answer or question. Hearts and votes do not count. */
export async function listContributorIds(db: Database, circleId: string): Promise<string[]> {
  const { posts, letters, answers, questions } = getWaitingQueues(db, circleId);
  const results = await Promise.all(
    [posts, letters, answers, questions].map((queue) => readWaitingQueue(queue, 1)),
  );
  return results.flatMap((snapshotsByAuthorId) => [...snapshotsByAuthorId.keys()]);
}
