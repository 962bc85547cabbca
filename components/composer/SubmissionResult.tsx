import type { Circle } from '@inkfold/core/documents/circle';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useDraftStatus, useDraftValue } from '@/hooks/useDrafts';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useOpenCircle } from '@/hooks/useOpenCircle';
import type { DraftStatus } from '@/state/drafts/getDraftStatus';

import { AppBar } from '../ui/AppBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { DraftNotice } from './DraftNotice';

type Outcome = 'submitted' | 'sending' | 'waiting' | 'failed';

const ICONS: Record<Outcome, IconName> = {
  submitted: 'check-decagram',
  sending: 'send',
  waiting: 'cloud-clock-outline',
  failed: 'alert-circle-outline',
};

function getOutcome(status: DraftStatus): Outcome {
  if (status === 'submitted' || status === 'waiting') return status;
  return status === 'sending' || status === 'retrying' ? 'sending' : 'failed';
}

interface SubmissionResultProps {
  draftId: string;
  circle: Circle;
  onEdit(): void;
  onWriteAnother(): void;
}

/** Follows a submitted post until the server has it. Leaving early does not stop the sending. */
export function SubmissionResult({
  draftId,
  circle,
  onEdit,
  onWriteAnother,
}: SubmissionResultProps) {
  const { t } = useTranslation();
  const { formatInstantDate, formatPublishTime } = useFormatter();
  const openCircle = useOpenCircle();
  const now = useNow();
  const outcome = getOutcome(useDraftStatus(draftId));
  const submittedAt = useDraftValue(draftId, ({ base }) => base.submittedAt);
  const issue = getTargetIssue(circle, submittedAt ?? now);
  const messageName = outcome === 'submitted' && circle.isSpecialEdition ? 'edition' : outcome;

  useEffect(() => {
    if (outcome === 'submitted') {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    }
  }, [outcome]);

  return (
    <Screen header={<AppBar title={circle.name} leading="close" />} background="card">
      <Animated.View entering={FadeInDown.springify()} style={styles.content}>
        <EmptyState
          icon={ICONS[outcome]}
          title={t(`composer.result.${messageName}.title`)}
          message={t(`composer.result.${messageName}.message`, {
            number: issue?.number,
            name: circle.honoree,
            time: issue && formatPublishTime(issue.publishAt, circle.timeZone),
            date: issue && formatInstantDate(issue.publishAt),
          })}
        >
          <DraftNotice draftId={draftId} />
          <Button label={t('common.done')} onPress={() => openCircle(circle)} />
          <Button
            label={t(outcome === 'failed' ? 'composer.result.edit' : 'composer.result.another')}
            variant="plain"
            onPress={outcome === 'failed' ? onEdit : onWriteAnother}
          />
        </EmptyState>
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
