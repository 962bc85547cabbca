import { isEditorRole, type Membership } from '../documents/membership';

type Member = Pick<Membership, 'userId' | 'role'>;

export function canChangeRole(viewer: Member, member: Member): boolean {
  return viewer.role === 'editor' && member.role !== 'editor' && member.role !== 'honoree';
}

export function canRemoveMember(viewer: Member, member: Member): boolean {
  if (viewer.userId === member.userId) return false;
  return isEditorRole(member.role) ? viewer.role === 'editor' : isEditorRole(viewer.role);
}
