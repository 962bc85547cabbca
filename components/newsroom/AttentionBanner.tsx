import type { Circle } from '@inkfold/core/documents/circle';
import { DAY_MS } from '@inkfold/core/time/durations';
import { useTranslation } from 'react-i18next';

import type { DraftListItem } from '@/hooks/drafts/useDrafts';
import { useNow } from '@/hooks/ui/useNow';
import type { DraftStatus } from '@/state/drafts/getDraftStatus';

import { Banner } from '../ui/Banner';

const ERROR_STATUSES: DraftStatus[] = ['unsaved', 'refused', 'held'];

/** Counts the posts that need the user, or else the drafts that are about to miss the issue. */
export function AttentionBanner({ items, circle }: { items: DraftListItem[]; circle: Circle }) {
  const { t } = useTranslation();
  const now = useNow();
  if (!circle.openIssue) return null;

  const errorCount = items.filter(
    ({ draft, status }) => draft.forkReason !== null || ERROR_STATUSES.includes(status),
  ).length;
  if (errorCount > 0) {
    const message = t('newsroom.attention', { count: errorCount });
    return <Banner tone="warning" icon="alert-outline" message={message} />;
  }

  const draftCount = items.filter(({ draft }) => draft.intent === 'draft').length;
  const remainingMs = circle.openIssue.publishAt - now;
  if (draftCount === 0 || remainingMs <= 0 || remainingMs > DAY_MS) return null;
  const message = t('newsroom.draftsDue', { count: draftCount });
  return <Banner tone="warning" icon="clock-alert-outline" message={message} />;
}
