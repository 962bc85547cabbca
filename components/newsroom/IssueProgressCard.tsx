import type { IssueProgress } from '@inkfold/core/contracts/newsroom';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { isPaused } from '@inkfold/core/time/rhythm';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useIssueProgress } from '@/hooks/circles/useIssueProgress';
import { useNow } from '@/hooks/ui/useNow';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { NudgeButton } from './NudgeButton';
import { PageGauge } from './PageGauge';

function formatProgress(t: TFunction, progress: IssueProgress): string {
  const { storyCount: count, authorCount, isAuthorCountCapped } = progress;
  if (count === 0) return t('rhythm.progress.empty');
  if (authorCount === 1) return t('rhythm.progress.stories', { count });
  const key = isAuthorCountCapped ? 'storiesFromMorePeople' : 'storiesFromPeople';
  return t(`rhythm.progress.${key}`, { count, authorCount });
}

function ProgressSummary({ progress }: { progress: IssueProgress | undefined }) {
  const { t } = useTranslation();
  return (
    <Row>
      <PageGauge storyCount={progress?.storyCount ?? 0} />
      <Column gap="xs" style={styles.texts}>
        <AppText variant="subheading" color={progress ? undefined : 'muted'}>
          {progress ? formatProgress(t, progress) : t('rhythm.progress.loading')}
        </AppText>
        <AppText variant="small" color="muted">
          {t(progress?.storyCount === 0 ? 'rhythm.progress.emptyHint' : 'rhythm.progress.secret')}
        </AppText>
      </Column>
    </Row>
  );
}

/** Shows how full the open issue is, and offers editors the nudge. */
export function IssueProgressCard({
  circle,
  membership,
  ownStoryCount,
}: OwnCircle & { ownStoryCount: number }) {
  const { t } = useTranslation();
  const now = useNow();
  const progress = useIssueProgress(circle, ownStoryCount);
  const { openIssue, memberCount } = circle;
  const canNudge = isEditorRole(membership.role) && memberCount > 1 && !isPaused(circle, now);
  if (!openIssue || openIssue.publishAt <= now || (progress === null && !canNudge)) return null;
  return (
    <Card>
      {progress === null ? (
        <AppText variant="subheading">{t('rhythm.nudge.prompt')}</AppText>
      ) : (
        <ProgressSummary progress={progress} />
      )}
      {canNudge && <NudgeButton circleId={circle.id} openIssue={openIssue} />}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
