import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { listContributorsContract } from '@inkfold/core/contracts/specialEditions';
import { membershipSchema } from '@inkfold/core/documents/membership';
import { postSchema } from '@inkfold/core/documents/post';

import { listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { assertSpecialEdition } from './circleChecks';
import { getMembershipsQuery } from './memberships';

/** Reads only the `authorId` of each post, because the content is secret until publication. */
export async function listContributors(
  { firestore }: FunctionServices,
  { userId, request: { circleId } }: Call<typeof listContributorsContract>,
): Promise<ResponseOf<typeof listContributorsContract>> {
  const { circle } = await requireEditor(firestore, circleId, userId);
  assertSpecialEdition(circle);
  const [memberships, posts] = await Promise.all([
    listDocuments(membershipSchema, getMembershipsQuery(firestore, circleId)),
    listDocuments(
      postSchema.pick({ authorId: true }),
      firestore
        .collection('posts')
        .where('circleId', '==', circleId)
        .where('status', 'in', ['submitted', 'published'])
        .select('authorId'),
    ),
  ]);

  const postCounts = new Map<string, number>();
  for (const { authorId } of posts) postCounts.set(authorId, (postCounts.get(authorId) ?? 0) + 1);
  const contributors = memberships
    .filter(({ role }) => role !== 'honoree')
    .sort((first, second) => first.joinedAt - second.joinedAt)
    .map((membership) => ({
      userId: membership.userId,
      displayName: membership.displayName,
      postCount: postCounts.get(membership.userId) ?? 0,
    }));
  return { contributors };
}
