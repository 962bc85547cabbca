import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/composer/Composer';
import { AppBar } from '@/components/ui/AppBar';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useCircle } from '@/hooks/circles/useCircles';

export function WritePostScreen({
  route,
}: StaticScreenProps<{ circleId: string; draftId?: string }>) {
  const { t } = useTranslation();
  const ownCircle = useCircle(route.params.circleId);
  const [finishedPostCount, setFinishedPostCount] = useState(0);
  if (!ownCircle.data) {
    return (
      <Screen header={<AppBar title={t('common.tabs.write')} leading="close" />}>
        <LoadingState state={ownCircle} />
      </Screen>
    );
  }
  return (
    <Composer
      key={`${route.params.circleId}/${finishedPostCount}`}
      {...ownCircle.data}
      existingDraftId={finishedPostCount === 0 ? route.params.draftId : undefined}
      onWriteAnother={() => setFinishedPostCount(finishedPostCount + 1)}
    />
  );
}
