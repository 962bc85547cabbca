import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useToastAction } from '@/hooks/data/useAction';
import { useRemovePrintedPost } from '@/hooks/drafts/useRemovePrintedPost';

import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

interface LateRemovalChoicesProps {
  draftId: string;
  onChosen(): void;
}

/** What an author can do about a post that was printed before its deletion arrived. */
export function LateRemovalChoices({ draftId, onChosen }: LateRemovalChoicesProps) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const removePrintedPost = useRemovePrintedPost();

  function closeNotice() {
    onChosen();
    void drafts.dismissLateRemoval(draftId);
  }

  const remove = useToastAction(async () => {
    const draft = drafts.store.findDraft(draftId);
    if (!draft) return;
    const postIds = [draft.postId, ...draft.continuationIds];
    if (await removePrintedPost(draft.circleId, postIds)) closeNotice();
  });

  return (
    <RowGroup>
      <ListRow
        icon="trash-can-outline"
        title={t('composer.lateRemoval.remove')}
        subtitle={t('composer.lateRemoval.removeHint')}
        trailing={null}
        isDestructive
        onPress={remove.run}
      />
      <ListRow
        icon="check"
        title={t('composer.lateRemoval.keep')}
        trailing={null}
        onPress={closeNotice}
      />
    </RowGroup>
  );
}
