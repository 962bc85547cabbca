import type { Circle } from '@inkfold/core/documents/circle';
import { getPostValidationError } from '@inkfold/core/posts/getPostValidationError';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/data/useAction';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useRemovePrintedPost } from '@/hooks/drafts/useRemovePrintedPost';
import { useSubmitPost } from '@/hooks/drafts/useSubmitPost';
import { useNow } from '@/hooks/ui/useNow';
import { getDraftContent } from '@/state/drafts/Draft';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { ErrorBanner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

interface ForkChoicesProps {
  draftId: string;
  circle: Circle;
  /** Called after the version was submitted as a new post. */
  onSubmitted?(): void;
  /** Called after any other choice. */
  onSettled(): void;
}

/** What can become of a version that did not reach its post. Nothing prints twice without this choice. */
export function ForkChoices({ draftId, circle, onSubmitted, onSettled }: ForkChoicesProps) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const targetIssue = getTargetIssue(circle, useNow());
  const origin = useDraftValue(draftId, (draft) => draft.origin);
  const hasOtherVersion = origin?.base.isSubmitted === true;
  const isOriginPrinted = hasOtherVersion && origin.base.issueId !== null;
  const isValid = useDraftValue(
    draftId,
    (draft) => !getPostValidationError(getDraftContent(draft)),
  );
  const hasOriginDraft = useStore(drafts.store.state, () => !!drafts.findOriginDraft(draftId));
  const canSubmit = isValid && targetIssue !== null;
  const submit = useSubmitPost(draftId, circle);
  const settle = useAction(async (changeDraft: () => Promise<void>) => {
    await changeDraft();
    onSettled();
  });

  const removePrintedPost = useRemovePrintedPost();
  const removeOrigin = useAction(async () => {
    if (!origin) return;
    const postIds = [origin.postId, ...origin.base.continuations.map(({ id }) => id)];
    if (await removePrintedPost(circle.id, postIds))
      await settle.run(() => drafts.keepFork(draftId));
  });

  async function submitVersion() {
    if (await submit.run()) onSubmitted?.();
  }

  async function discardVersion() {
    const isConfirmed = await requestConfirmation({
      title: t('composer.fork.discardTitle'),
      message: t('composer.fork.discardMessage'),
      confirmLabel: t('composer.fork.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await settle.run(() => drafts.deleteDraft(draftId));
  }

  return (
    <>
      <ErrorBanner error={submit.error ?? removeOrigin.error ?? settle.error} />
      <RowGroup>
        {canSubmit && hasOriginDraft && (
          <ListRow
            icon="swap-horizontal"
            title={t('composer.fork.replace')}
            subtitle={t('composer.fork.replaceHint')}
            trailing={null}
            onPress={() => void settle.run(() => drafts.replaceOrigin(draftId))}
          />
        )}
        {canSubmit && (
          <ListRow
            icon="send"
            title={t('composer.fork.submit')}
            subtitle={t(`composer.fork.${hasOtherVersion ? 'submitHint' : 'submitAloneHint'}`)}
            trailing={null}
            onPress={submitVersion}
          />
        )}
        <ListRow
          icon="pencil-outline"
          title={t('composer.fork.keep')}
          subtitle={t('composer.fork.keepHint')}
          trailing={null}
          onPress={() => void settle.run(() => drafts.keepFork(draftId))}
        />
        {isOriginPrinted && (
          <ListRow
            icon="eye-off-outline"
            title={t('composer.fork.removePrinted')}
            subtitle={t('composer.fork.removePrintedHint')}
            trailing={null}
            onPress={() => void removeOrigin.run()}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          title={t('composer.fork.discard')}
          trailing={null}
          isDestructive
          onPress={discardVersion}
        />
      </RowGroup>
    </>
  );
}
