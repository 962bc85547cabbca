import type { getInviteContract, Invite } from '@inkfold/core/contracts/invites';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import { getInviteLink } from '@inkfold/core/invites/inviteLinks';
import { DAY_MS } from '@inkfold/core/time/durations';

import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { assertEditionNotClosed } from './circleChecks';
import { getOrCreateInvite } from './inviteRecords';

type InviteCall = Call<typeof getInviteContract>;

function resolveInvite(
  services: FunctionServices,
  { userId, request: { circleId } }: InviteCall,
  { shouldReplace }: { shouldReplace: boolean },
): Promise<Invite> {
  const { firestore } = services;
  const requireAccess = shouldReplace ? requireEditor : requireMember;
  return firestore.runTransaction(async (transaction) => {
    const now = services.getNow();
    const { circle, membership } = await requireAccess(firestore, circleId, userId, transaction);
    if (!circle.canMembersInvite && !isEditorRole(membership.role)) {
      throw new AppError('inviteNotAllowed', `canMembersInvite is false in circleId ${circleId}`);
    }
    assertEditionNotClosed(circle, now);

    const expiresAt = circle.isSpecialEdition ? null : now + circle.inviteValidityDays * DAY_MS;
    const invite = await getOrCreateInvite(
      firestore,
      { circleId, kind: 'member', expiresAt },
      { now, shouldReplace },
      transaction,
    );
    return {
      code: invite.id,
      link: getInviteLink(services.getLinkSettings().origin, invite.id),
      expiresAt: invite.expiresAt ?? circle.openIssue?.publishAt ?? now,
    };
  });
}

export function getInvite(services: FunctionServices, call: InviteCall): Promise<Invite> {
  return resolveInvite(services, call, { shouldReplace: false });
}

export function regenerateInvite(services: FunctionServices, call: InviteCall): Promise<Invite> {
  return resolveInvite(services, call, { shouldReplace: true });
}
