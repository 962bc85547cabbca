import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { listContributorsContract } from '@inkfold/core/contracts/specialEditions';
import { countBy } from 'es-toolkit';

import { listDocuments } from '../database/documents';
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
  const [memberships, browserGuests, posts] = await Promise.all([
    listDocuments(getMembershipsQuery(db, circleId)),
    listDocuments(db.browserGuests.where('circleId', '==', circleId)),
    db.posts
      .where('circleId', '==', circleId)
      .where('status', 'in', ['submitted', 'published'])
      .select('authorId')
      .get(),
  ]);

  const postCounts = countBy(posts.docs, (post) => post.get('authorId'));
  const contributors = memberships
    .filter(({ role }) => role !== 'honoree')
    .sort((first, second) => first.joinedAt - second.joinedAt)
    .map((membership) => ({
      userId: membership.userId,
      displayName: membership.displayName,
      postCount: postCounts[membership.userId] ?? 0,
    }));
  const browserContributors = browserGuests
    .filter(({ id }) => id in postCounts)
    .map(({ id, displayName }) => ({ userId: id, displayName, postCount: 1 }));
  return { contributors: [...contributors, ...browserContributors] };
}
