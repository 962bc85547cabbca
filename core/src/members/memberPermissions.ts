import { isEditorRole, type Membership } from '../documents/membership';

type Member = Pick<Membership, 'userId' | 'role'>;

export function canDeleteCircle(viewer: Member): boolean {
  return viewer.role === 'editor';
}

/** Only the editor changes roles, and neither their own nor that of an honoree. */
export function canChangeRole(viewer: Member, member: Member): boolean {
  return viewer.role === 'editor' && member.role !== 'editor' && member.role !== 'honoree';
}

export function canRemoveMember(viewer: Member, member: Member): boolean {
  if (viewer.userId === member.userId) return false;
  return isEditorRole(member.role) ? viewer.role === 'editor' : isEditorRole(viewer.role);
}
