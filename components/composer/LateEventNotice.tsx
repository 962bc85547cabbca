import { findLateEventIssue } from '@inkfold/core/calendar/findLateEventIssue';
import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';

import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';

import { Banner } from '../ui/Banner';

/** Warns if the issue comes out after the event. The post is printed all the same. */
export function LateEventNotice({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatter();
  const now = useNow();
  const eventTime = useDraftValue(draftId, ({ fields }) =>
    fields.kind === 'event' ? fields.eventTime : '',
  );
  const submittedAt = useDraftValue(draftId, ({ base }) => base.submittedAt);
  const issue = findLateEventIssue(circle, eventTime, submittedAt ?? now);
  if (!issue) return null;
  const date = formatInstantDate(issue.publishAt);
  const message = t('composer.lateEvent', { number: issue.number, date });
  return <Banner tone="warning" icon="clock-alert-outline" message={message} />;
}
