import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import type { Draft } from '@/state/drafts/Draft';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { useIsOnline } from '../data/useIsOnline';

/** Returns a function that deletes a draft or a submitted post after asking. */
export function useDeleteDraft(): (draft: Draft) => Promise<void> {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const isOnline = useIsOnline();
  return async ({ id, base }) => {
    const canStillPrint = base.isSubmitted && !isOnline;
    const isConfirmed = await requestConfirmation({
      title: t('newsroom.deleteTitle'),
      message: t(canStillPrint ? 'newsroom.deleteOfflineMessage' : 'newsroom.deleteMessage'),
      confirmLabel: t('newsroom.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await drafts.deleteDraft(id);
  };
}
