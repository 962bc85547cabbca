import type { Circle } from '@inkfold/core/documents/circle';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { logCacheFailure } from '@/state/issues/IssueCache';
import { applyRemovals } from '@/state/issues/syncIssueCache';
import { getScopeKey, type IndexState } from '@/state/search/ArchiveSearch';

import { useIsOnline } from '../data/useIsOnline';
import { useHiddenItems } from '../participation/useHiddenItems';
import { useCounter } from '../ui/useCounter';

/** Keeps the circle's index up to date. `state` is null until an index without removed and hidden items exists. */
export function useSearchIndex(circle: Circle): { state: IndexState | null; retry(): void } {
  const services = useServices();
  const session = useSession();
  const { search } = session;
  const isOnline = useIsOnline();
  const hiddenItems = useHiddenItems(circle.id);
  const [retryCount, retry] = useCounter();
  const scope = hiddenItems && { circle, hiddenItems };
  const scopeKey = scope && getScopeKey(scope);
  const latestNumber = circle.latestIssue?.number;

  const updateIndex = useEffectEvent(async (signal: AbortSignal) => {
    if (!scope) return;
    if (isOnline) await applyRemovals(services, session, circle).catch(logCacheFailure);
    if (!signal.aborted) await search.updateIndex(scope);
  });
  useEffect(() => {
    const controller = new AbortController();
    void updateIndex(controller.signal);
    return () => {
      controller.abort();
      search.stopUpdate();
    };
  }, [search, scopeKey, latestNumber, isOnline, retryCount]);

  const state = useStore(search.store);
  return { state: state?.scopeKey === scopeKey ? state : null, retry };
}
