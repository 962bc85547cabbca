import { isServerWrittenKind } from '@inkfold/core/posts/postKinds';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { useDeleteDraft } from '@/hooks/drafts/useDeleteDraft';
import { useCopyText } from '@/hooks/ui/useCopyText';
import { getDraftText, isDraftSubmitted, type Draft } from '@/state/drafts/Draft';

import { ListRow, type ListRowProps } from '../ui/ListRow';

interface PostActionsProps {
  draft: Draft;
  onEdit(): void;
  onDone(): void;
}

/** A cartoon can only be deleted, because only the server writes it. */
export function PostActions({ draft, onEdit, onDone }: PostActionsProps) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const copyText = useCopyText();
  const deleteDraft = useDeleteDraft();
  const isEditable = !isServerWrittenKind(draft.fields.kind);
  const text = getDraftText(draft);

  function renderAction(rowProps: ListRowProps, runAction: () => unknown) {
    function handlePress() {
      onDone();
      runAction();
    }
    return <ListRow {...rowProps} trailing={null} onPress={handlePress} />;
  }

  return (
    <View>
      {isEditable && renderAction({ title: t('newsroom.edit'), icon: 'pencil-outline' }, onEdit)}
      {isEditable &&
        isDraftSubmitted(draft) &&
        renderAction(
          { title: t('newsroom.withdraw'), subtitle: t('newsroom.withdrawHint'), icon: 'undo' },
          () => drafts.withdrawDraft(draft.id),
        )}
      {text !== '' &&
        renderAction({ title: t('newsroom.copy'), icon: 'content-copy' }, () => copyText(text))}
      {renderAction(
        { title: t('newsroom.delete'), icon: 'trash-can-outline', isDestructive: true },
        () => deleteDraft(draft),
      )}
    </View>
  );
}
