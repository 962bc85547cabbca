import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { requestConfirmation } from '@/state/ui/confirmationStore';

/**
 * Returns a function that removes a post from its issue after a confirmation, and resolves to
 * whether the user confirmed. `postIds` holds one id for each post of a picture story.
 */
export function useRemovePrintedPost(): (circleId: string, postIds: string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { outbox } = useSession();
  return async (circleId, postIds) => {
    const isConfirmed = await requestConfirmation({
      title: t('participation.removal.titles.post'),
      message: t('participation.removal.message'),
      confirmLabel: t('participation.removal.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    for (const targetId of postIds) {
      await outbox.callFunction('removeItem', { circleId, targetType: 'post', targetId });
    }
    return true;
  };
}
