import { isEditionClosed, type Circle } from '../documents/circle';
import { isEditorRole, type Membership } from '../documents/membership';

type InviteSettings = Pick<Circle, 'canMembersInvite' | 'isSpecialEdition' | 'openIssue'>;

/** Returns why `member` cannot invite to `circle` at `now`, or null if they can. */
export function getInviteError(
  circle: InviteSettings,
  member: Pick<Membership, 'role'>,
  now: number,
): 'inviteNotAllowed' | 'issueClosed' | null {
  if (!circle.canMembersInvite && !isEditorRole(member.role)) return 'inviteNotAllowed';
  return isEditionClosed(circle, now) ? 'issueClosed' : null;
}

export function canInviteMembers(
  circle: InviteSettings,
  member: Pick<Membership, 'role'>,
  now: number,
): boolean {
  return getInviteError(circle, member, now) === null;
}
