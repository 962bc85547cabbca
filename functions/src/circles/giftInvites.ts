import type { getGiftInviteContract, GiftInvite } from '@inkfold/core/contracts/specialEditions';
import { getInviteLink } from '@inkfold/core/invites/inviteCode';

import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { assertSpecialEdition } from './circleChecks';
import { getOrCreateInvite } from './inviteRecords';

type GiftCall = Call<typeof getGiftInviteContract>;

function resolveGiftInvite(
  services: FunctionServices,
  { userId, request: { circleId } }: GiftCall,
  { shouldReplace }: { shouldReplace: boolean },
): Promise<GiftInvite> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const { circle } = await requireEditor(db, circleId, userId, transaction);
    assertSpecialEdition(circle);
    const { id: code } = await getOrCreateInvite(
      db,
      { circleId, kind: 'gift', expiresAt: null },
      { now: services.getNow(), shouldReplace },
      transaction,
    );
    return { code, link: getInviteLink(services.getLinkSettings().origin, code) };
  });
}

/** Requires that `userId` is an editor of a special edition. */
export function getGiftInvite(services: FunctionServices, call: GiftCall): Promise<GiftInvite> {
  return resolveGiftInvite(services, call, { shouldReplace: false });
}

export function regenerateGiftInvite(
  services: FunctionServices,
  call: GiftCall,
): Promise<GiftInvite> {
  return resolveGiftInvite(services, call, { shouldReplace: true });
}
