import { LIMITS } from '@inkfold/core/limits';
import { POST_KINDS } from '@inkfold/core/posts/postKinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useAddPhotos } from '@/hooks/drafts/useAddPhotos';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useIsTallWindow } from '@/hooks/ui/useIsTallWindow';
import { useScrollTargets } from '@/hooks/ui/useScrollTargets';
import type { PostStatus } from '@/state/drafts/getPostStatus';

import { AppBar } from '../ui/AppBar';
import { Chip } from '../ui/Chip';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/Stack';
import type { ComposerTargets, TypedFieldName } from './composerFields';
import { DeadlineHint } from './DeadlineHint';
import { DraftNotice } from './DraftNotice';
import { KindSelector } from './KindSelector';
import { PhotoGrid } from './PhotoGrid';
import { PostFields } from './PostFields';
import { PostOptions } from './PostOptions';
import { SaveIndicator } from './SaveIndicator';
import { SubmitBar } from './SubmitBar';
import { UnprintedFieldsNotice } from './UnprintedFieldsNotice';

interface ComposerFormProps extends OwnCircle {
  draftId: string;
  status: PostStatus;
  onShowResult(): void;
}

/** Each part reads its own values from the draft store, so that typing does not re-render this. */
export function ComposerForm({ membership, status, onShowResult, ...props }: ComposerFormProps) {
  const { draftId, circle } = props;
  const { t } = useTranslation();
  const targets: ComposerTargets = useScrollTargets();
  const { setScrollView, setContent, scrollToTarget } = targets;
  const addPhotos = useAddPhotos(draftId);
  const isTallWindow = useIsTallWindow();
  const [focusedField, setFocusedField] = useState<TypedFieldName>('body');
  const isPhotoEntry = useDraftValue(
    draftId,
    ({ fields }) => POST_KINDS[fields.kind].isPhotoRequired,
  );
  const canAddPhotos = useDraftValue(
    draftId,
    ({ photos }) => photos.length < LIMITS.photosPerSeries,
  );
  const photoGrid = <PhotoGrid draftId={draftId} addPhotos={addPhotos} targets={targets} />;
  const fieldProps = { ...props, targets, onFocusField: setFocusedField };

  function addPhotosFromTop() {
    scrollToTarget('photos');
    void addPhotos.run('library');
  }

  return (
    <Screen
      background="card"
      scrollRef={setScrollView}
      header={
        <AppBar
          title={circle.name}
          leading="close"
          trailing={<SaveIndicator draftId={draftId} status={status} />}
        />
      }
      footer={
        <SubmitBar {...props} status={status} targets={targets} onShowResult={onShowResult} />
      }
    >
      <View ref={setContent} collapsable={false} style={styles.content}>
        <DraftNotice draftId={draftId} status={status} />
        <Row gap="sm" isWrapping style={styles.topRow}>
          <KindSelector {...props} />
          {!isTallWindow && !isPhotoEntry && canAddPhotos && (
            <Chip
              icon="image-plus-outline"
              label={t('composer.photos.short')}
              spokenLabel={t('composer.photos.library')}
              onPress={addPhotosFromTop}
            />
          )}
        </Row>
        <UnprintedFieldsNotice {...props} />
        {isPhotoEntry && photoGrid}
        <PostFields {...fieldProps} focusedField={focusedField} />
        {!isPhotoEntry && photoGrid}
        <DeadlineHint {...props} isUnsaved={status.isUnsaved} />
        <PostOptions {...fieldProps} membership={membership} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  topRow: { justifyContent: 'space-between' },
});
