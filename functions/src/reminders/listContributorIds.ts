import type { Database } from '../database/Database';
import { queryUnclaimed } from '../issues/queryUnclaimed';

/** Returns the users with an unprinted post, letter, answer or question. Hearts and votes do not count. */
export async function listContributorIds(db: Database, circleId: string): Promise<string[]> {
  const results = await Promise.all([
    queryUnclaimed(db.posts, circleId).where('status', '==', 'submitted').select('authorId').get(),
    queryUnclaimed(db.reactions, circleId).where('kind', '==', 'letter').select('userId').get(),
    queryUnclaimed(db.answers, circleId).select('userId').get(),
    queryUnclaimed(db.questions, circleId).select('authorId').get(),
  ]);

  return results.flatMap(({ docs }) =>
    docs.map((item) => item.get('authorId') ?? item.get('userId')),
  );
}
