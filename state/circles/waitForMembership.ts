import { getOwnMembershipsSource } from '@/services/queries/circleSources';

import type { Session } from '../session/Session';

const TIMEOUT_MS = 5000;

/**
 * Resolves when a membership that a callable has just created reaches the phone, or after
 * `TIMEOUT_MS`. A screen that opened earlier would report that the user is not a member.
 */
export function waitForMembership({ snapshots, userId }: Session, circleId: string): Promise<void> {
  const source = getOwnMembershipsSource(userId);
  const hasMembership = () =>
    snapshots.getValue(source)?.some((membership) => membership.circleId === circleId);
  if (hasMembership()) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, TIMEOUT_MS);
    const unsubscribe = snapshots.store.subscribe(() => hasMembership() && stopWaiting());
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
