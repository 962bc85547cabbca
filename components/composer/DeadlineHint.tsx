import type { Circle } from '@inkfold/core/documents/circle';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';

import { Hint } from '../ui/Hint';
import { Column } from '../ui/Stack';

interface DeadlineHintProps {
  draftId: string;
  circle: Circle;
  isUnsaved: boolean;
}

/** Shows the publication time of the target issue and, while offline, that the draft is saved. */
export function DeadlineHint({ draftId, circle, isUnsaved }: DeadlineHintProps) {
  const { t } = useTranslation();
  const { formatInstantDate, formatPublishTime } = useFormatter();
  const isOnline = useIsOnline();
  const now = useNow();
  const submittedAt = useDraftValue(draftId, ({ base }) => base.submittedAt);
  const issue = getTargetIssue(circle, submittedAt ?? now);
  if (!issue) return <Hint icon="lock-clock" color="danger" text={t('errors.issueClosed')} />;
  const time = circle.isSpecialEdition
    ? formatInstantDate(issue.publishAt)
    : formatPublishTime(issue.publishAt, circle.timeZone);
  return (
    <Column gap="xs">
      <Hint icon="lock-outline" text={t('composer.privateUntil', { time })} />
      {!isOnline && !isUnsaved && (
        <Hint icon="cloud-off-outline" color="warning" text={t('composer.offline')} />
      )}
    </Column>
  );
}
