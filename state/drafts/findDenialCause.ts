import { circleSchema } from '@inkfold/core/documents/circle';
import { getMembershipId, membershipSchema } from '@inkfold/core/documents/membership';
import { teamSchema } from '@inkfold/core/documents/team';

import type { Draft } from './Draft';
import type { DraftContext } from './DraftContext';

export type DenialCause = 'notMember' | 'issueClosed' | 'teamDeleted' | 'permissionDenied';

/** Determines why the rules denied a write with a valid `revision`. `permissionDenied` carries no cause. */
export async function findDenialCause(
  { services: { database }, userId }: DraftContext,
  { circleId, fields, pendingWrite }: Draft,
): Promise<DenialCause> {
  const membership = await database.getDocument({
    path: `memberships/${getMembershipId(circleId, userId)}`,
    schema: membershipSchema,
  });
  if (!membership) return 'notMember';

  const circle = await database.getDocument({ path: `circles/${circleId}`, schema: circleSchema });
  if (circle?.isSpecialEdition) return 'issueClosed';

  const { teamId } = pendingWrite?.content ?? fields;
  if (teamId === null) return 'permissionDenied';
  const teams = await database.listDocuments({
    collection: 'teams',
    schema: teamSchema,
    where: { circleId },
  });
  return teams.some(({ id }) => id === teamId) ? 'permissionDenied' : 'teamDeleted';
}
