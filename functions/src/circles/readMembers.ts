import type { Membership } from '@inkfold/core/documents/membership';
import type { User } from '@inkfold/core/documents/user';

import type { Database } from '../database/Database';
import { getDocumentsById, listDocuments } from '../database/documents';
import { getMembershipsQuery } from './memberships';

export type MemberProfile = Membership & Pick<User, 'birthday' | 'timeZone'>;

/** Returns the circle's members by user id. A member whose account is being deleted is omitted. */
export async function readMembers(
  db: Database,
  circleId: string,
): Promise<Map<string, MemberProfile>> {
  const memberships = await listDocuments(getMembershipsQuery(db, circleId));
  const users = await getDocumentsById(
    db.users,
    memberships.map(({ userId }) => userId),
  );
  return new Map(
    memberships.flatMap((membership) => {
      const user = users.get(membership.userId);
      if (!user) return [];
      const { birthday, timeZone } = user;
      return [[membership.userId, { ...membership, birthday, timeZone }]];
    }),
  );
}
