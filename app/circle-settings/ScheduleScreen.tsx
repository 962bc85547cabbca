import type { Circle } from '@inkfold/core/documents/circle';
import { isSameSchedule, SCHEDULE_FIELDS, type Schedule } from '@inkfold/core/time/schedule';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { pick } from 'es-toolkit/object/pick';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { RhythmFields } from '@/components/circle-settings/RhythmFields';
import { ScheduleEffects } from '@/components/circle-settings/ScheduleEffects';
import { ScheduleFields } from '@/components/circles/ScheduleFields';
import { AppBar } from '@/components/ui/AppBar';
import { ErrorBanner, OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useUpdateCircle } from '@/hooks/circles/useCircles';
import { useAction } from '@/hooks/data/useAction';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { showToast } from '@/state/ui/toastStore';

function ScheduleForm({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  const updateCircle = useUpdateCircle(circle.id);
  const { openIssue } = circle;
  const [schedule, setSchedule] = useState<Schedule>(pick(circle, SCHEDULE_FIELDS));
  const [isSaved, setIsSaved] = useState(false);
  const isChanged = !isSameSchedule(schedule, circle);
  useDiscardGuard(isChanged && !isSaved);
  // An effect, so that the discard guard is released first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const saving = useAction(async () => {
    const { publishAt } = await updateCircle(schedule);
    setIsSaved(true);
    if (publishAt === null) return;
    showToast(t('circleSettings.schedule.moved', { date: formatInstantDate(publishAt) }));
  });

  return (
    <Screen
      header={<AppBar title={t('circleSettings.schedule.title')} />}
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <Button
            label={t('common.save')}
            isDisabled={!isChanged}
            isLoading={saving.isPending}
            onPress={saving.run}
          />
        </>
      }
    >
      <OfflineBanner blocksChanges />
      {openIssue && (
        <RhythmFields
          circle={circle}
          publishAt={openIssue.publishAt}
          value={schedule}
          onChange={setSchedule}
        />
      )}
      <ScheduleFields value={schedule} onChange={(time) => setSchedule({ ...schedule, ...time })} />
      {openIssue && (
        <ScheduleEffects
          circle={circle}
          openIssue={openIssue}
          changedSchedule={isChanged ? schedule : null}
        />
      )}
    </Screen>
  );
}

export function ScheduleScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const title = t('circleSettings.schedule.title');
  return (
    <CircleGate circleId={route.params.circleId} title={title} isForEditors>
      {({ circle }) => <ScheduleForm circle={circle} />}
    </CircleGate>
  );
}
