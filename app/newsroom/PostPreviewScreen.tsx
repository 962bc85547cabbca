import { isServerWrittenKind } from '@inkfold/core/posts/postKinds';
import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftPreview } from '@/components/composer/DraftPreview';
import { AppBar } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useReopenCartoon } from '@/hooks/cartoon/useReopenCartoon';
import { useCircle } from '@/hooks/circles/useCircles';
import { useDraftValue } from '@/hooks/drafts/useDrafts';

export function PostPreviewScreen({
  route,
}: StaticScreenProps<{ circleId: string; draftId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownCircle = useCircle(route.params.circleId);
  const { editCartoon } = useReopenCartoon();
  const draft = useDraftValue(route.params.draftId, (value) => value);
  const isDeleted = draft.intent === 'delete';
  const isCartoon = isServerWrittenKind(draft.fields.kind);

  // A post that the Newsroom opened here is removed from the phone once it is printed, replaced or deleted.
  const isClosing = useIsFocused() && draft.id === '';
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const action = isCartoon
    ? { label: t('newsroom.edit'), onPress: () => void editCartoon(draft) }
    : { label: t('composer.result.edit'), onPress: () => navigation.goBack() };
  return (
    <Screen
      header={<AppBar title={t('composer.preview')} />}
      footer={!isDeleted && <Button {...action} />}
    >
      {ownCircle.data ? (
        <DraftPreview draftId={route.params.draftId} {...ownCircle.data} />
      ) : (
        <LoadingState state={ownCircle} />
      )}
      <Hint icon="information-outline" text={t('composer.previewHint')} />
      {draft.fields.kind === 'match' && (
        <Hint icon="scoreboard-outline" text={t('composer.match.previewHint')} />
      )}
    </Screen>
  );
}
