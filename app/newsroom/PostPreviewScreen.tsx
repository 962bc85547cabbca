import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DraftPreview } from '@/components/composer/DraftPreview';
import { AppBar } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useCircle } from '@/hooks/circles/useCircles';

export function PostPreviewScreen({
  route,
}: StaticScreenProps<{ circleId: string; draftId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownCircle = useCircle(route.params.circleId);
  return (
    <Screen
      header={<AppBar title={t('composer.preview')} />}
      footer={<Button label={t('composer.result.edit')} onPress={() => navigation.goBack()} />}
    >
      {ownCircle.data ? (
        <DraftPreview draftId={route.params.draftId} {...ownCircle.data} />
      ) : (
        <LoadingState state={ownCircle} />
      )}
      <Hint icon="information-outline" text={t('composer.previewHint')} />
    </Screen>
  );
}
