import { circleSchema } from '@inkfold/core/documents/circle';
import { membershipSchema } from '@inkfold/core/documents/membership';
import { teamSchema } from '@inkfold/core/documents/team';
import { userSchema } from '@inkfold/core/documents/user';

import { createDocumentSource, createQuerySource } from './LiveSource';

export function getUserSource(userId: string) {
  return createDocumentSource(null, { path: `users/${userId}`, schema: userSchema });
}

export function getOwnMembershipsSource(userId: string) {
  return createQuerySource(null, {
    collection: 'memberships',
    schema: membershipSchema,
    where: { userId },
  });
}

export function getCircleSource(circleId: string) {
  return createDocumentSource(circleId, { path: `circles/${circleId}`, schema: circleSchema });
}

export function getMembersSource(circleId: string, limit?: number) {
  return createQuerySource(circleId, {
    collection: 'memberships',
    schema: membershipSchema,
    where: { circleId },
    limit,
  });
}

export function getTeamsSource(circleId: string) {
  return createQuerySource(circleId, {
    collection: 'teams',
    schema: teamSchema,
    where: { circleId },
  });
}
