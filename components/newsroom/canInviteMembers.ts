import { isEditorRole } from '@inkfold/core/documents/membership';

import type { OwnCircle } from '@/hooks/circles/useCircles';

export function canInviteMembers({ circle, membership }: OwnCircle): boolean {
  return circle.openIssue !== null && (circle.canMembersInvite || isEditorRole(membership.role));
}
