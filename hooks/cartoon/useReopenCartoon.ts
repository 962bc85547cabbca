import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { isCartoonUnfinished, type CartoonDraft } from '@/state/cartoon/CartoonDraft';
import type { Draft } from '@/state/drafts/Draft';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { useToastAction } from '../data/useAction';

/** Returns the actions that bring a submitted cartoon back into the circle's cartoon editor. */
export function useReopenCartoon() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cartoons, drafts } = useSession();

  /** Resolves to null if the author keeps another, unfinished cartoon instead. */
  async function reopenCartoon(post: Draft): Promise<CartoonDraft | null> {
    const cartoon = await cartoons.loadDraft(post.circleId);
    const state = cartoon.store.getState();
    if (state.submittedPostId === post.postId) return cartoon;
    const canReplace =
      !isCartoonUnfinished(state) ||
      (await requestConfirmation({
        title: t('cartoon.unfinished.replaceTitle'),
        message: t('cartoon.unfinished.replaceMessage'),
        confirmLabel: t('cartoon.unfinished.replaceConfirm'),
        isDestructive: true,
      }));
    if (!canReplace) return null;
    const uris = await Promise.all(post.photos.map(({ id }) => drafts.loadPhoto(post.id, id)));
    await cartoon.importPost(post.postId, post.fields, uris);
    return cartoon;
  }

  const edit = useToastAction(async (post: Draft) => {
    if (await reopenCartoon(post))
      navigation.navigate('Cartoon', { circleId: post.circleId, isCorrection: true });
  });

  // Only the server writes a cartoon, so its post is deleted and the draft stays on the phone.
  const withdraw = useToastAction(async (post: Draft) => {
    const cartoon = await reopenCartoon(post);
    if (!cartoon) return;
    cartoon.detachFromPost();
    await drafts.deleteDraft(post.id);
  });

  return { editCartoon: edit.run, withdrawCartoon: withdraw.run };
}
