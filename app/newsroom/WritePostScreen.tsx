import type { PostKind } from '@inkfold/core/posts/postKinds';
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
  const [finishedKinds, setFinishedKinds] = useState<PostKind[]>([]);
  if (!ownCircle.data) {
    return (
      <Screen header={<AppBar title={t('common.tabs.write')} leading="close" />}>
        <LoadingState state={ownCircle} />
      </Screen>
    );
  }
  return (
    <Composer
      key={`${route.params.circleId}/${finishedKinds.length}`}
      {...ownCircle.data}
      existingDraftId={finishedKinds.length === 0 ? route.params.draftId : undefined}
      // A club enters a weekend's results one after the other.
      initialKind={finishedKinds.at(-1) === 'match' ? 'match' : undefined}
      onWriteAnother={(kind) => setFinishedKinds([...finishedKinds, kind])}
    />
  );
}
