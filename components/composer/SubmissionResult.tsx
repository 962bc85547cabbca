import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';

import type { IconName } from '@/constants/IconName';
import { SPACING } from '@/constants/layout';
import { useOpenCircle } from '@/hooks/circles/useOpenCircle';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { usePostStatusText } from '@/hooks/drafts/usePostStatusText';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { isDraftSensitive } from '@/state/drafts/Draft';
import type { PostStatus } from '@/state/drafts/getPostStatus';

import { AppBar } from '../ui/AppBar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DelayedActions } from '../ui/DelayedActions';
import { Screen } from '../ui/Screen';
import { DeadlineWarningOffer } from './DeadlineWarningOffer';
import { DraftCover, QuietMark } from './DraftCover';
import { DraftNotice } from './DraftNotice';
import { ForkChoices } from './ForkChoices';
import { LateEventNotice } from './LateEventNotice';
import { LateRemovalChoices } from './LateRemovalChoices';

const ICONS = {
  submitted: 'check-bold',
  edition: 'check-bold',
  quiet: 'check-bold',
  printed: 'newspaper-variant-outline',
  sending: 'send',
  waiting: 'cloud-clock-outline',
  failed: 'exclamation-thick',
  forked: null,
  removalTooLate: null,
} satisfies Record<string, IconName | null>;

function getOutcome(
  { name, delivery, isUnsaved }: PostStatus,
  circle: Circle,
  isSensitive: boolean,
): keyof typeof ICONS {
  if (name === 'printed' || name === 'forked' || name === 'removalTooLate') return name;
  if (name === 'inIssue') {
    if (circle.isSpecialEdition) return 'edition';
    return isSensitive ? 'quiet' : 'submitted';
  }
  if (delivery === 'refused' || delivery === 'held') return 'failed';
  if (delivery !== 'waiting') return 'sending';
  return isUnsaved ? 'failed' : 'waiting';
}

interface SubmissionResultProps {
  draftId: string;
  circle: Circle;
  status: PostStatus;
  onEdit(): void;
  onWriteAnother(): void;
}

/** Follows where a submitted post stands. Unmounting does not cancel the write. */
export function SubmissionResult({ draftId, circle, status, ...handlers }: SubmissionResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate, formatPublishTime } = useFormatter();
  const openCircle = useOpenCircle();
  const { issueName, consequence } = usePostStatusText(status, circle);
  const isSensitive = useDraftValue(draftId, isDraftSensitive);
  const issueId = useDraftValue(draftId, ({ base }) => base.issueId);
  const outcome = getOutcome(status, circle, isSensitive);
  const icon = ICONS[outcome];
  const publishAt = status.issue?.isPrinted === false ? status.issue.publishAt : null;
  const isCelebrated = status.name === 'inIssue' && !isSensitive;
  const closeComposer = () => openCircle(circle);

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (isCelebrated) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [isCelebrated]);

  function renderSecondAction() {
    const buttonProps = { variant: 'plain', isCompact: true } as const;
    if (outcome === 'failed' || outcome === 'forked') {
      return (
        <Button {...buttonProps} label={t('composer.result.edit')} onPress={handlers.onEdit} />
      );
    }
    if (issueId !== null && issueId === circle.latestIssue?.id) {
      const openIssue = () => navigation.navigate('Reader', { circleId: circle.id, issueId });
      return <Button {...buttonProps} label={t('composer.result.read')} onPress={openIssue} />;
    }
    if (!circle.openIssue || isSensitive) return null;
    const label = t('composer.result.another');
    return <Button {...buttonProps} label={label} onPress={handlers.onWriteAnother} />;
  }

  const message = t(`composer.result.${outcome}.message`, {
    number: status.issue?.number,
    name: circle.honoree,
    time: publishAt && formatPublishTime(publishAt, circle.timeZone),
    date: publishAt && formatInstantDate(publishAt),
  });
  return (
    <Screen
      header={<AppBar title={circle.name} leading="close" />}
      footer={
        <DelayedActions>
          {icon && <Button label={t('common.done')} onPress={closeComposer} />}
          {renderSecondAction()}
        </DelayedActions>
      }
      background="card"
    >
      <DraftNotice draftId={draftId} status={status} />
      <Animated.View
        entering={isSensitive ? FadeIn : FadeInDown.springify()}
        style={styles.content}
      >
        {icon && isSensitive && <QuietMark draftId={draftId} icon={icon} status={status} />}
        <AppText variant="title" role="heading" aria-live="polite" isCentered>
          {t(`composer.result.${outcome}.title`, { issueName })}
        </AppText>
        {consequence && (
          <AppText color={icon ? 'warning' : 'text'} isCentered>
            {consequence}
          </AppText>
        )}
        <AppText color="muted" isCentered>
          {message}
        </AppText>
        {outcome === 'waiting' && <DeadlineWarningOffer />}
        {status.name === 'inIssue' && <LateEventNotice draftId={draftId} circle={circle} />}
        {icon && !isSensitive && <DraftCover draftId={draftId} circle={circle} badgeIcon={icon} />}
        {outcome === 'forked' && (
          <DelayedActions>
            <ForkChoices draftId={draftId} circle={circle} onSettled={closeComposer} />
          </DelayedActions>
        )}
        {outcome === 'removalTooLate' && (
          <LateRemovalChoices draftId={draftId} onChosen={closeComposer} />
        )}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
