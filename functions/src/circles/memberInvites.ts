import type { getInviteContract, Invite } from '@inkfold/core/contracts/invites';
import { AppError } from '@inkfold/core/errors';
import { getInviteLink } from '@inkfold/core/invites/inviteCode';
import { getInviteError } from '@inkfold/core/invites/invitePermissions';
import { DAY_MS } from '@inkfold/core/time/durations';

import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { getOrCreateInvite } from './inviteRecords';

type InviteCall = Call<typeof getInviteContract>;

function resolveInvite(
  services: FunctionServices,
  { userId, request: { circleId } }: InviteCall,
  { shouldReplace }: { shouldReplace: boolean },
): Promise<Invite> {
  const { db } = services;
  const requireAccess = shouldReplace ? requireEditor : requireMember;
  return db.runTransaction(async (transaction) => {
    const now = services.getNow();
    const { circle, membership } = await requireAccess(db, circleId, userId, transaction);
    const errorCode = getInviteError(circle, membership, now);
    if (errorCode)
      throw new AppError(
        errorCode,
        `role ${membership.role} cannot invite to circleId ${circleId}`,
      );

    const expiresAt = circle.isSpecialEdition ? null : now + circle.inviteValidityDays * DAY_MS;
    const invite = await getOrCreateInvite(
      db,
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
