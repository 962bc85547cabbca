import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { listContributorsContract } from '@inkfold/core/contracts/specialEditions';
import { LIMITS } from '@inkfold/core/limits';

import { listDocuments } from '../database/documents';
import { readByAuthor } from '../database/readByAuthor';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { assertSpecialEdition } from './circleChecks';
import { getMembershipsQuery } from './memberships';

/** Reads only the `authorId` of each post, because the content is secret until publication. */
export async function listContributors(
  { db }: FunctionServices,
  { userId, request: { circleId } }: Call<typeof listContributorsContract>,
): Promise<ResponseOf<typeof listContributorsContract>> {
  const { circle } = await requireEditor(db, circleId, userId);
  assertSpecialEdition(circle);
  const postsQuery = db.posts
    .where('circleId', '==', circleId)
    .where('status', 'in', ['submitted', 'published'])
    .select('authorId');
  const [memberships, browserGuests, postsByAuthorId] = await Promise.all([
    listDocuments(getMembershipsQuery(db, circleId)),
    listDocuments(db.browserGuests.where('circleId', '==', circleId)),
    readByAuthor(postsQuery, {
      authorField: 'authorId',
      authorLimit: LIMITS.postsPerMemberAndIssue,
    }),
  ]);

  const contributors = memberships
    .filter(({ role }) => role !== 'honoree')
    .sort((first, second) => first.joinedAt - second.joinedAt)
    .map((membership) => ({
      userId: membership.userId,
      displayName: membership.displayName,
      postCount: postsByAuthorId.get(membership.userId)?.length ?? 0,
    }));
  const browserContributors = browserGuests
    .filter(({ id }) => postsByAuthorId.has(id))
    .map(({ id, displayName }) => ({ userId: id, displayName, postCount: 1 }));
  return { contributors: [...contributors, ...browserContributors] };
}
