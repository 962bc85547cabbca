import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { getRemovalCount } from '@/state/issues/getRemovalCount';
import { logCacheFailure } from '@/state/issues/IssueCache';
import { syncIssueCache } from '@/state/issues/syncIssueCache';

import { useCircles } from '../circles/useCircles';
import { useIsOnline } from '../data/useIsOnline';
import { useStableArray } from '../ui/useStableArray';

/** Brings the stored issues up to date at each connection, and after each removal. */
export function useIssueCacheSync(): void {
  const services = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const { data = [], isConfirmed } = useCircles();
  const circles = useStableArray(
    isOnline && isConfirmed ? data.map(({ circle }) => circle) : [],
    (circle) => `${circle.id}.${getRemovalCount(circle)}`,
  );
  useEffect(() => {
    for (const circle of circles) syncIssueCache(services, session, circle).catch(logCacheFailure);
  }, [circles, services, session]);
}
