import {
  joinCircleContract,
  previewInviteContract,
  type InvitePreview,
} from '@inkfold/core/contracts/invites';
import { circleSchema } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { waitForMembership } from '@/state/circles/waitForMembership';

import { useAction } from '../data/useAction';
import { useOpenCircle } from './useOpenCircle';

/** The two steps of joining: look a code up, then confirm. A member skips the second. */
export function useJoinCircle() {
  const navigation = useNavigation();
  const { backend, database } = useServices();
  const session = useSession();
  const openCircle = useOpenCircle();
  const [invitation, setInvitation] = useState<{ code: string; preview: InvitePreview } | null>(
    null,
  );

  async function openJoinedCircle(circleId: string) {
    const circle = await database.getDocument({
      path: `circles/${circleId}`,
      schema: circleSchema,
    });
    if (circle) openCircle(circle);
  }

  const join = useAction(async (code: string) => {
    const { circleId, role } = await backend.call(joinCircleContract, { code });
    await waitForMembership(session, circleId);
    await openJoinedCircle(circleId);
    if (role === 'guest') navigation.navigate('WritePost', { circleId });
  });

  function resetInvitation() {
    join.clearError();
    setInvitation(null);
  }

  const lookup = useAction(async (code: string) => {
    resetInvitation();
    const preview = await backend.call(previewInviteContract, { code });
    if (preview.isMember) await openJoinedCircle(preview.circleId);
    else setInvitation({ code, preview });
  });

  return { invitation, lookup, join, resetInvitation };
}
