import { isServerWrittenKind } from '@inkfold/core/posts/postKinds';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { isCartoonUnfinished } from '@/state/cartoon/CartoonDraft';
import type { Draft } from '@/state/drafts/Draft';
import { requestConfirmation } from '@/state/ui/confirmationStore';

/** Returns a function that deletes a draft or a submitted post after asking. */
export function useDeleteDraft(): (draft: Draft) => Promise<void> {
  const { t } = useTranslation();
  const { cartoons, drafts } = useSession();

  /** The editor keeps the photos of a submitted cartoon for corrections. */
  async function clearCartoon({ circleId, postId }: Draft) {
    const cartoon = await cartoons.loadDraft(circleId);
    const state = cartoon.store.getState();
    if (state.submittedPostId === postId && !isCartoonUnfinished(state)) await cartoon.clear();
  }

  return async (draft) => {
    const isConfirmed = await requestConfirmation({
      title: t('newsroom.deleteTitle'),
      message: t(`newsroom.${draft.base.isSubmitted ? 'deleteSubmittedMessage' : 'deleteMessage'}`),
      confirmLabel: t('newsroom.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await drafts.deleteDraft(draft.id);
    if (isServerWrittenKind(draft.fields.kind)) await clearCartoon(draft);
  };
}
