import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useDraftStatus, useDraftValue } from '@/hooks/drafts/useDrafts';
import { useCopyText } from '@/hooks/ui/useCopyText';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { getDraftText } from '@/state/drafts/Draft';
import { deserializeWriteError } from '@/state/sync/WriteError';

import { Banner } from '../ui/Banner';

/** The draft's error or fork reason, with its recovery action. Renders nothing if there is none. */
export function DraftNotice({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const getErrorMessage = useErrorMessage();
  const copyText = useCopyText();
  const isOnline = useIsOnline();
  const status = useDraftStatus(draftId);
  const refusal = useDraftValue(draftId, (draft) => draft.refusal);
  const forkReason = useDraftValue(draftId, (draft) => draft.forkReason);
  const hasUploadFailed = useDraftValue(
    draftId,
    ({ photos }, { syncError }) =>
      Boolean(syncError) && photos.some((photo) => photo.status !== 'uploaded'),
  );
  const retryAction = { label: t('common.retry'), onPress: () => void drafts.retryDraft(draftId) };
  const dangerProps = { tone: 'danger', icon: 'alert-circle-outline' } as const;

  function copyDraftText() {
    const draft = drafts.store.findDraft(draftId);
    if (draft) void copyText(getDraftText(draft));
  }

  if (status === 'unsaved') {
    return <Banner {...dangerProps} message={t('composer.notices.unsaved')} action={retryAction} />;
  }
  if (refusal) {
    const isFinal = refusal.code === 'issueClosed' || refusal.code === 'notMember';
    return (
      <Banner
        {...dangerProps}
        message={`${getErrorMessage(deserializeWriteError(refusal))} ${t('composer.notices.kept')}`}
        action={isFinal ? { label: t('newsroom.copy'), onPress: copyDraftText } : retryAction}
      />
    );
  }
  if (isOnline && (hasUploadFailed || status === 'retrying')) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message={t(`composer.notices.${hasUploadFailed ? 'uploadFailed' : 'sendFailed'}`)}
        action={retryAction}
      />
    );
  }
  if (!forkReason) return null;
  return (
    <Banner
      tone="warning"
      icon="content-duplicate"
      message={t(`composer.notices.${forkReason}`)}
      action={{
        label: t('newsroom.dismiss'),
        onPress: () => void drafts.dismissForkReason(draftId),
      }}
    />
  );
}
