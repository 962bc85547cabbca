import type { Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { getPostValidationError } from '@inkfold/core/posts/getPostValidationError';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/data/useAction';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { getDraftContent, isDraftSubmitted } from '@/state/drafts/Draft';

import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

interface SubmitBarProps {
  draftId: string;
  circle: Circle;
  onSubmitted(): void;
}

export function SubmitBar({ draftId, circle, onSubmitted }: SubmitBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useSession();
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const validationError = useDraftValue(draftId, (draft) =>
    getPostValidationError(getDraftContent(draft)),
  );
  const isEdit = useDraftValue(draftId, isDraftSubmitted);
  const isAddingPhotos = useDraftValue(draftId, (_draft, activity) => activity.isAddingPhotos);

  const submit = useAction(async () => {
    if (!getTargetIssue(circle, Date.now())) {
      throw new AppError('issueClosed', `circleId ${circle.id} is past its cutoff`);
    }
    await drafts.submitDraft(draftId);
    onSubmitted();
  });

  function showPreview() {
    if (validationError === 'empty') setIsErrorVisible(true);
    else navigation.navigate('PostPreview', { circleId: circle.id, draftId });
  }

  return (
    <>
      {validationError && isErrorVisible && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t(`composer.validationErrors.${validationError}`)}
        />
      )}
      <ErrorBanner error={submit.error} />
      <Row gap="sm" isWrapping>
        <Button
          label={t('composer.preview')}
          variant="outline"
          style={styles.secondary}
          onPress={showPreview}
        />
        <Button
          label={t(isEdit ? 'composer.update' : 'composer.submit')}
          isLoading={submit.isPending || isAddingPhotos}
          style={styles.primary}
          onPress={() => (validationError ? setIsErrorVisible(true) : submit.run())}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 4 } });
