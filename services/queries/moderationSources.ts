import { membershipSchema, type Role } from '@inkfold/core/documents/membership';

import { createQuerySource } from './LiveSource';

export const FIRST_PAGE_MEMBER_COUNT = 30;

const MEMBERSHIPS = { collection: 'memberships', schema: membershipSchema };

export function getFirstMembersSource(circleId: string) {
  return createQuerySource(circleId, {
    ...MEMBERSHIPS,
    where: { circleId },
    orderBy: { field: 'displayName', direction: 'asc' },
    limit: FIRST_PAGE_MEMBER_COUNT,
  });
}

export function getRoleMembersSource(circleId: string, role: Role) {
  return createQuerySource(circleId, { ...MEMBERSHIPS, where: { circleId, role } });
}

export function getTeamMembersSource(circleId: string, teamId: string) {
  return createQuerySource(circleId, { ...MEMBERSHIPS, where: { circleId, teamId } });
}
