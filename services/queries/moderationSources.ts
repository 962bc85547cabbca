import { membershipSchema, type Role } from '@inkfold/core/documents/membership';
import { reportSchema, type Report } from '@inkfold/core/documents/report';

import { createQuerySource } from './LiveSource';

export const FIRST_PAGE_MEMBER_COUNT = 30;
const MAX_REPORT_COUNT = 100;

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

/** The newest reports with `status`. Only editors can read them. */
export function getReportsSource(circleId: string, status: Report['status']) {
  return createQuerySource(circleId, {
    collection: 'reports',
    schema: reportSchema,
    where: { circleId, status },
    orderBy: { field: 'createdAt', direction: 'desc' },
    limit: MAX_REPORT_COUNT,
  });
}
