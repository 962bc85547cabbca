import { membershipSchema, type Membership } from '@inkfold/core/documents/membership';
import { userSchema, type User } from '@inkfold/core/documents/user';
import type { Firestore } from 'firebase-admin/firestore';

import { getDocumentsById, listDocuments } from '../database/documents';
import { getMembershipsQuery } from './memberships';

export type MemberProfile = Membership & Pick<User, 'birthday' | 'timeZone'>;

/** Returns the circle's members by user id. A member whose account is being deleted is omitted. */
export async function readMembers(
  firestore: Firestore,
  circleId: string,
): Promise<Map<string, MemberProfile>> {
  const memberships = await listDocuments(
    membershipSchema,
    getMembershipsQuery(firestore, circleId),
  );
  const users = await getDocumentsById(
    userSchema.pick({ birthday: true, timeZone: true }),
    firestore.collection('users'),
    memberships.map(({ userId }) => userId),
  );
  return new Map(
    memberships.flatMap((membership) => {
      const user = users.get(membership.userId);
      return user ? [[membership.userId, { ...membership, ...user }]] : [];
    }),
  );
}
