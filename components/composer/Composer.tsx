import type { PostKind } from '@inkfold/core/posts/postKinds';
import { useState } from 'react';

import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useDraftValue, useOpenDraft } from '@/hooks/drafts/useDrafts';
import { usePostStatus } from '@/hooks/drafts/usePostStatus';

import { ComposerForm } from './ComposerForm';
import { SubmissionResult } from './SubmissionResult';

interface ComposerProps extends OwnCircle {
  existingDraftId?: string;
  initialKind?: PostKind;
  onWriteAnother(finishedKind: PostKind): void;
}

/** Shows the form, or where the post stands once it is submitted or can no longer be changed. */
export function Composer({
  circle,
  membership,
  existingDraftId,
  initialKind,
  onWriteAnother,
}: ComposerProps) {
  const draftId = useOpenDraft({ circle, membership }, existingDraftId, initialKind);
  const kind = useDraftValue(draftId, ({ fields }) => fields.kind);
  const status = usePostStatus(draftId, circle);
  const [isResultRequested, setIsResultRequested] = useState(false);
  const isPrinted = status.name === 'printed' || status.name === 'removalTooLate';
  const isDraft = status.name === 'draft' || status.name === 'withdrawalNotSent';
  if (isDraft && isResultRequested) setIsResultRequested(false);

  if (isPrinted || isResultRequested) {
    return (
      <SubmissionResult
        draftId={draftId}
        circle={circle}
        status={status}
        onEdit={() => setIsResultRequested(false)}
        onWriteAnother={() => onWriteAnother(kind)}
      />
    );
  }
  return (
    <ComposerForm
      draftId={draftId}
      circle={circle}
      membership={membership}
      status={status}
      onShowResult={() => setIsResultRequested(true)}
    />
  );
}
