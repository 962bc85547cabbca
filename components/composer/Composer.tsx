import { POST_KINDS } from '@inkfold/core/posts/postKinds';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useDraftValue, useOpenDraft } from '@/hooks/drafts/useDrafts';

import { AppBar } from '../ui/AppBar';
import { Screen } from '../ui/Screen';
import { DeadlineHint } from './DeadlineHint';
import { DraftNotice } from './DraftNotice';
import { KindSelector } from './KindSelector';
import { PhotoGrid } from './PhotoGrid';
import { PostFields } from './PostFields';
import { PostOptions } from './PostOptions';
import { SaveIndicator } from './SaveIndicator';
import { SubmissionResult } from './SubmissionResult';
import { SubmitBar } from './SubmitBar';

interface ComposerProps extends OwnCircle {
  existingDraftId?: string;
  onWriteAnother(): void;
}

/** Each part reads its own values from the draft store, so that typing does not re-render this. */
export function Composer({ circle, membership, existingDraftId, onWriteAnother }: ComposerProps) {
  const draftId = useOpenDraft({ circle, membership }, existingDraftId);
  const isPhotoEntry = useDraftValue(
    draftId,
    ({ fields }) => POST_KINDS[fields.kind].isPhotoRequired,
  );
  const [isResultVisible, setIsResultVisible] = useState(false);

  function showResult() {
    Keyboard.dismiss();
    setIsResultVisible(true);
  }

  if (isResultVisible) {
    return (
      <SubmissionResult
        draftId={draftId}
        circle={circle}
        onEdit={() => setIsResultVisible(false)}
        onWriteAnother={onWriteAnother}
      />
    );
  }
  return (
    <Screen
      background="card"
      header={
        <AppBar
          title={circle.name}
          leading="close"
          trailing={<SaveIndicator draftId={draftId} />}
        />
      }
      footer={<SubmitBar draftId={draftId} circle={circle} onSubmitted={showResult} />}
    >
      <DraftNotice draftId={draftId} />
      <KindSelector draftId={draftId} circle={circle} />
      {isPhotoEntry && <PhotoGrid draftId={draftId} />}
      <PostFields draftId={draftId} circle={circle} />
      {!isPhotoEntry && <PhotoGrid draftId={draftId} />}
      <DeadlineHint circle={circle} />
      <PostOptions draftId={draftId} circle={circle} membership={membership} />
    </Screen>
  );
}
