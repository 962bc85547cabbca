import type { Membership } from '@inkfold/core/documents/membership';
import { sortMembers } from '@inkfold/core/members/sortMembers';
import { useMemo } from 'react';

import { getMembersSource } from '@/services/queries/circleSources';
import {
  FIRST_PAGE_MEMBER_COUNT,
  getFirstMembersSource,
  getRoleMembersSource,
} from '@/services/queries/moderationSources';

import type { Loadable } from '../data/Loadable';
import { useLiveData, useLiveDataList } from '../data/useLiveData';
import { useLanguage } from '../ui/useLanguage';

export interface MemberList extends Loadable<Membership[]> {
  /** False while `data` holds only the editors and the first page. */
  isComplete: boolean;
}

/** Loads the editors and the first page of members, and the others only once `needsAll` is true. */
export function useMembers(circleId: string, needsAll: boolean): MemberList {
  const language = useLanguage();
  const initial = useLiveDataList([
    getFirstMembersSource(circleId),
    getRoleMembersSource(circleId, 'editor'),
    getRoleMembersSource(circleId, 'coEditor'),
  ]);
  const [firstPage] = initial.data;
  const hasMore = firstPage?.length === FIRST_PAGE_MEMBER_COUNT;
  const all = useLiveData(needsAll && hasMore ? getMembersSource(circleId) : null);
  const data = useMemo(() => {
    if (initial.data.includes(undefined)) return undefined;
    return sortMembers(all.data ?? initial.data.flatMap((members) => members ?? []), language);
  }, [initial.data, all.data, language]);

  return {
    data,
    isComplete: !hasMore || all.data !== undefined,
    error: initial.error ?? all.error,
    retry() {
      initial.retry();
      all.retry();
    },
  };
}
