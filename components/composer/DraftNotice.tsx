import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useCopyText } from '@/hooks/ui/useCopyText';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { getDraftText } from '@/state/drafts/Draft';
import type { PostStatus } from '@/state/drafts/getPostStatus';
import { deserializeWriteError } from '@/state/sync/WriteError';

import { Banner } from '../ui/Banner';

/** The draft's error, with its recovery action. Renders nothing if there is none. */
export function DraftNotice({ draftId, status }: { draftId: string; status: PostStatus }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const getErrorMessage = useErrorMessage();
  const copyText = useCopyText();
  const refusal = useDraftValue(draftId, (draft) => draft.refusal);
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

  if (status.isUnsaved) {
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
  // A draft that has not arrived is saved on the phone, which its status already says.
  const isOverdue = status.name === 'notSent' || status.name === 'changesNotSent';
  if (status.delivery === 'retrying' && (hasUploadFailed || isOverdue)) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message={t(`composer.notices.${hasUploadFailed ? 'uploadFailed' : 'sendFailed'}`)}
        action={retryAction}
      />
    );
  }
  return null;
}
