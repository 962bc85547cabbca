import { isServerWrittenKind } from '@inkfold/core/posts/postKinds';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { useReopenCartoon } from '@/hooks/cartoon/useReopenCartoon';
import { useDeleteDraft } from '@/hooks/drafts/useDeleteDraft';
import { useOpenPost } from '@/hooks/drafts/useOpenPost';
import { useCopyText } from '@/hooks/ui/useCopyText';
import { getDraftText, isDraftSubmitted, type Draft } from '@/state/drafts/Draft';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { ListRow, type ListRowProps } from '../ui/ListRow';

export function PostActions({ draft, onDone }: { draft: Draft; onDone(): void }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const copyText = useCopyText();
  const openPost = useOpenPost();
  const deleteDraft = useDeleteDraft();
  const { editCartoon, withdrawCartoon } = useReopenCartoon();
  const isCartoon = isServerWrittenKind(draft.fields.kind);
  const isDeleted = draft.intent === 'delete';
  const text = getDraftText(draft);

  async function discardChanges() {
    const isConfirmed = await requestConfirmation({
      title: t('newsroom.discardTitle'),
      message: t('newsroom.discardMessage'),
      confirmLabel: t('composer.closing.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await drafts.discardChanges(draft.id);
  }

  function renderAction(rowProps: ListRowProps, runAction: () => unknown) {
    function handlePress() {
      onDone();
      runAction();
    }
    return <ListRow {...rowProps} trailing={null} onPress={handlePress} />;
  }

  return (
    <View>
      {(isCartoon || isDeleted) &&
        renderAction({ title: t('newsroom.view'), icon: 'eye-outline' }, () => openPost(draft))}
      {!isDeleted &&
        renderAction({ title: t('newsroom.edit'), icon: 'pencil-outline' }, () =>
          isCartoon ? editCartoon(draft) : openPost(draft),
        )}
      {draft.submittedVersion &&
        renderAction({ title: t('composer.closing.discard'), icon: 'history' }, discardChanges)}
      {isDraftSubmitted(draft) &&
        renderAction(
          { title: t('newsroom.withdraw'), subtitle: t('newsroom.withdrawHint'), icon: 'undo' },
          () => (isCartoon ? withdrawCartoon(draft) : drafts.withdrawDraft(draft.id)),
        )}
      {text !== '' &&
        renderAction({ title: t('newsroom.copy'), icon: 'content-copy' }, () => copyText(text))}
      {!isDeleted &&
        renderAction(
          { title: t('newsroom.delete'), icon: 'trash-can-outline', isDestructive: true },
          () => deleteDraft(draft),
        )}
    </View>
  );
}
