import type { Circle } from '@inkfold/core/documents/circle';
import type { PostContent } from '@inkfold/core/documents/post';
import { getErrorCode } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import {
  findMissingField,
  findTooLongField,
  getPostValidationError,
  isPostBlank,
} from '@inkfold/core/posts/getPostValidationError';
import { countSeriesPosts } from '@inkfold/core/posts/postSeries';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { usePostStatusText } from '@/hooks/drafts/usePostStatusText';
import { useSubmitPost } from '@/hooks/drafts/useSubmitPost';
import { getDraftContent, isDraftSubmitted } from '@/state/drafts/Draft';
import type { PostStatus } from '@/state/drafts/getPostStatus';

import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { CloseGuard } from './CloseGuard';
import type { ComposerTargets } from './composerFields';
import { SeriousNewsSuggestion } from './SeriousNewsSuggestion';
import { StatusLine } from './StatusLine';

interface SubmitBarProps {
  draftId: string;
  circle: Circle;
  status: PostStatus;
  targets: ComposerTargets;
  onShowResult(): void;
}

function findInvalidField(content: PostContent) {
  const error = getPostValidationError(content);
  if (error === 'photoMissing') return 'photos';
  return error === 'empty' ? 'headline' : (findTooLongField(content) ?? findMissingField(content));
}

/** A picture story counts as several posts, which the error for the limit does not say. */
function SubmitError({ draftId, error }: { draftId: string; error: unknown }) {
  const { t } = useTranslation();
  const postCount = useDraftValue(draftId, ({ photos }) => countSeriesPosts(photos.length));
  if (!error || getErrorCode(error) !== 'postLimit' || postCount === 1) {
    return <ErrorBanner error={error} />;
  }
  const limit = LIMITS.postsPerMemberAndIssue;
  const message = t('composer.photos.seriesLimit', { postCount, limit });
  return <Banner tone="danger" icon="alert-circle-outline" message={message} />;
}

export function SubmitBar({ draftId, circle, status, targets, onShowResult }: SubmitBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submit = useSubmitPost(draftId, circle);
  const { consequence } = usePostStatusText(status, circle);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const validationError = useDraftValue(draftId, (draft) =>
    getPostValidationError(getDraftContent(draft)),
  );
  const invalidField = useDraftValue(draftId, (draft) => findInvalidField(getDraftContent(draft)));
  const isBlank = useDraftValue(draftId, (draft) => isPostBlank(getDraftContent(draft)));
  const isEdit = useDraftValue(draftId, isDraftSubmitted);
  const isAddingPhotos = useDraftValue(draftId, (_draft, activity) => activity.isAddingPhotos);
  // The result screen asks what to do with a second version.
  const isFork = status.name === 'forked';

  function showError() {
    setIsErrorVisible(true);
    if (invalidField) targets.scrollToTarget(invalidField);
  }

  async function submitIfValid(): Promise<boolean> {
    if (validationError) showError();
    return !validationError && (isFork || submit.run());
  }

  async function submitPost() {
    if (await submitIfValid()) onShowResult();
  }

  function showPreview() {
    if (isBlank) showError();
    else navigation.navigate('PostPreview', { circleId: circle.id, draftId });
  }

  return (
    <>
      <SeriousNewsSuggestion draftId={draftId} circle={circle} />
      {validationError && isErrorVisible && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t(`composer.validationErrors.${validationError}`)}
        />
      )}
      {!isFork && <SubmitError draftId={draftId} error={submit.error} />}
      <StatusLine status={status} circle={circle} />
      <Row gap="sm" isWrapping>
        <Button
          label={t('composer.preview')}
          variant="outline"
          style={styles.secondary}
          onPress={showPreview}
        />
        <Button
          label={t(isFork ? 'common.continue' : isEdit ? 'composer.update' : 'composer.submit')}
          isLoading={submit.isPending || isAddingPhotos}
          style={styles.primary}
          onPress={submitPost}
        />
      </Row>
      <CloseGuard draftId={draftId} consequence={consequence} onUpdate={submitIfValid} />
    </>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 4 } });
