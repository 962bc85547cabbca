import { getRoleMembersSource } from '@/services/queries/moderationSources';

import { useLiveData } from '../data/useLiveData';

/** Tests whether `userId` is the editor of a circle without co-editors. False while the roles load. */
export function useIsOnlyEditor(circleId: string, userId: string): boolean {
  const editors = useLiveData(getRoleMembersSource(circleId, 'editor')).data;
  const coEditors = useLiveData(getRoleMembersSource(circleId, 'coEditor')).data;
  return editors?.[0]?.userId === userId && coEditors?.length === 0;
}
