import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { getOwnMembershipsSource } from '@/services/queries/circleSources';

/** Sends unsent work for as long as the user is signed in. */
export function useBackgroundSync(): void {
  const { userId, drafts, outbox, snapshots } = useSession();
  useEffect(() => outbox.start(), [outbox]);
  useEffect(
    () =>
      drafts.start((circleId) =>
        (snapshots.getValue(getOwnMembershipsSource(userId)) ?? []).some(
          (membership) => membership.circleId === circleId,
        ),
      ),
    [drafts, snapshots, userId],
  );
}
