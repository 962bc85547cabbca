import type { Circle } from '@inkfold/core/documents/circle';
import { isEditorRole } from '@inkfold/core/documents/membership';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PollSetup } from '@/components/participation/PollSetup';
import { QuestionSetup } from '@/components/participation/QuestionSetup';
import { AppBar } from '@/components/ui/AppBar';
import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useCircle } from '@/hooks/circles/useCircles';
import { useWeeklyTopics } from '@/hooks/participation/useWeeklyTopics';

function SetupForms({ circle }: { circle: Circle }) {
  const topics = useWeeklyTopics(circle);
  const { issue, question, poll } = topics;
  if (!issue) return <LoadingState state={topics} />;
  return (
    <>
      <OfflineBanner />
      <QuestionSetup circle={circle} question={question ?? null} />
      {poll === undefined ? (
        <LoadingState state={topics} />
      ) : (
        <PollSetup key={poll?.id} circle={circle} poll={poll} />
      )}
    </>
  );
}

export function WeeklySetupScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const ownCircle = useCircle(route.params.circleId);

  function renderContent() {
    if (!ownCircle.data) return <LoadingState state={ownCircle} />;
    const { circle, membership } = ownCircle.data;
    if (!isEditorRole(membership.role)) return <Banner message={t('errors.editorRequired')} />;
    return <SetupForms circle={circle} />;
  }

  return (
    <Screen header={<AppBar title={t('participation.setup.title')} />} hasActionBelowField>
      {renderContent()}
    </Screen>
  );
}
