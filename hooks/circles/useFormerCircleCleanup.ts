import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { clearFormerCircles } from '@/state/session/Session';

import { useOwnMemberships } from './useCircles';

/** Clears a circle from the phone once the server confirms that the membership has ended. */
export function useFormerCircleCleanup(): void {
  const services = useServices();
  const session = useSession();
  const { data: memberships, isConfirmed } = useOwnMemberships();
  useEffect(() => {
    if (!memberships || !isConfirmed) return;
    const circleIds = memberships.map((membership) => membership.circleId);
    clearFormerCircles(services, session, circleIds).catch((error: unknown) =>
      console.warn('Clearing former circles failed', error),
    );
  }, [memberships, isConfirmed, services, session]);
}
