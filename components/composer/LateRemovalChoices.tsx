import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useToastAction } from '@/hooks/data/useAction';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

interface LateRemovalChoicesProps {
  draftId: string;
  onChosen(): void;
}

/** What an author can do about a post that was printed before its deletion arrived. */
export function LateRemovalChoices({ draftId, onChosen }: LateRemovalChoicesProps) {
  const { t } = useTranslation();
  const { drafts, outbox } = useSession();

  function closeNotice() {
    onChosen();
    void drafts.dismissLateRemoval(draftId);
  }

  const remove = useToastAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('participation.removal.titles.post'),
      message: t('participation.removal.message'),
      confirmLabel: t('participation.removal.confirm'),
      isDestructive: true,
    });
    const draft = drafts.store.findDraft(draftId);
    if (!isConfirmed || !draft) return;
    const { circleId, postId, continuationIds } = draft;
    for (const targetId of [postId, ...continuationIds]) {
      await outbox.callFunction('removeItem', { circleId, targetType: 'post', targetId });
    }
    closeNotice();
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
