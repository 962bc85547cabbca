import type { InvitePreview, previewInviteContract } from '@inkfold/core/contracts/invites';

import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { lookUpInvite } from './lookUpInvite';
import { requireAdmission } from './requireAdmission';

export async function previewInvite(
  services: FunctionServices,
  { userId, request: { code } }: Call<typeof previewInviteContract>,
  network: string,
): Promise<InvitePreview> {
  const invite = await lookUpInvite(services, code, { userId, network });
  const { circle, membership } = await requireAdmission(services, invite, userId);
  return {
    circleId: circle.id,
    name: circle.name,
    kind: circle.kind,
    style: circle.style,
    language: circle.language,
    isSpecialEdition: circle.isSpecialEdition,
    occasion: circle.occasion,
    honoree: circle.honoree,
    memberCount: circle.memberCount,
    publishAt: circle.openIssue?.publishAt ?? null,
    isGift: invite.kind === 'gift',
    isMember: membership !== null,
  };
}
