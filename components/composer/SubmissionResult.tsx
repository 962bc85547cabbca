import type { Circle } from '@inkfold/core/documents/circle';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { IconName } from '@/constants/IconName';
import { SPACING } from '@/constants/layout';
import { useOpenCircle } from '@/hooks/circles/useOpenCircle';
import { useDraftStatus, useDraftValue } from '@/hooks/drafts/useDrafts';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';
import type { DraftStatus } from '@/state/drafts/getDraftStatus';

import { AppBar } from '../ui/AppBar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { DraftCover } from './DraftCover';
import { DraftNotice } from './DraftNotice';

type Outcome = 'submitted' | 'sending' | 'waiting' | 'failed';

const ICONS: Record<Outcome, IconName> = {
  submitted: 'check-bold',
  sending: 'send',
  waiting: 'cloud-clock-outline',
  failed: 'exclamation-thick',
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

/** Shows the sync status of a submitted post. Unmounting does not cancel the write. */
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

  const footer = (
    <>
      <Button label={t('common.done')} onPress={() => openCircle(circle)} />
      <Button
        label={t(outcome === 'failed' ? 'composer.result.edit' : 'composer.result.another')}
        variant="plain"
        isCompact
        onPress={outcome === 'failed' ? onEdit : onWriteAnother}
      />
    </>
  );
  return (
    <Screen
      header={<AppBar title={circle.name} leading="close" />}
      footer={footer}
      background="card"
    >
      <DraftNotice draftId={draftId} />
      <Animated.View entering={FadeInDown.springify()} style={styles.content}>
        <AppText variant="title" role="heading" aria-live="polite" isCentered>
          {t(`composer.result.${messageName}.title`)}
        </AppText>
        <AppText color="muted" isCentered>
          {t(`composer.result.${messageName}.message`, {
            number: issue?.number,
            name: circle.honoree,
            time: issue && formatPublishTime(issue.publishAt, circle.timeZone),
            date: issue && formatInstantDate(issue.publishAt),
          })}
        </AppText>
        <DraftCover draftId={draftId} circle={circle} badgeIcon={ICONS[outcome]} />
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
});
