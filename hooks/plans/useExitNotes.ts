import type { Circle } from '@inkfold/core/documents/circle';
import { listSubscriptions } from '@inkfold/core/plans/subscriptions';
import { useTranslation } from 'react-i18next';

import { getRoleMembersSource } from '@/services/queries/moderationSources';

import { useLiveData } from '../data/useLiveData';
import { useOwnSubscriptions } from './useOwnPurchases';

/** Returns what leaving or deleting `circle` means for purchases and gifts, one paragraph each. */
export function useExitNotes(circle: Circle): { leaving: string[]; deletion: string[] } {
  const { t } = useTranslation();
  const { id: circleId, isSpecialEdition, planTier, honoree } = circle;
  const isPayer = useOwnSubscriptions().some((purchase) => purchase.circleId === circleId);
  const honorees = useLiveData(isSpecialEdition ? getRoleMembersSource(circleId, 'honoree') : null);
  const leaving = isPayer ? [t('plans.exit.ownSubscription')] : [];

  const deletion = [...leaving];
  if (!isPayer && listSubscriptions(circle).length > 0) {
    deletion.push(t('plans.exit.otherSubscription'));
  }
  if (planTier === 'special') deletion.push(t('plans.exit.keepsake'));
  if (honorees.data?.length) deletion.push(t('plans.exit.openedGift', { honoree }));
  else if (isSpecialEdition) deletion.push(t('plans.exit.giftLink'));
  return { leaving, deletion };
}
