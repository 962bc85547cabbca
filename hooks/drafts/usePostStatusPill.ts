import type { Circle } from '@inkfold/core/documents/circle';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import type { Tone } from '@/constants/tones';
import type { DraftStatus } from '@/state/drafts/getDraftStatus';

import { useFormatter } from '../ui/useFormatter';
import type { DraftListItem } from './useDrafts';

interface PillStyle {
  tone: Tone;
  icon: IconName;
}

const PILL_STYLES: Record<DraftStatus, PillStyle> = {
  unsaved: { tone: 'danger', icon: 'alert-circle-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
  held: { tone: 'warning', icon: 'pencil-outline' },
  waiting: { tone: 'warning', icon: 'cloud-clock-outline' },
  retrying: { tone: 'warning', icon: 'cloud-alert-outline' },
  sending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  submitted: { tone: 'success', icon: 'check' },
  withdrawing: { tone: 'warning', icon: 'cloud-clock-outline' },
  localDraft: { tone: 'warning', icon: 'cloud-off-outline' },
  syncedDraft: { tone: 'neutral', icon: 'pencil-outline' },
};

/** Returns the pill of a post. For a submitted one, it names the issue that will print it. */
export function usePostStatusPill(
  { draft, status }: DraftListItem,
  circle: Circle,
): PillStyle & { label: string } {
  const { t } = useTranslation();
  const { formatInstantWeekday } = useFormatter();

  function getLabel(): string {
    const issue = status === 'submitted' && getTargetIssue(circle, draft.base.submittedAt ?? 0);
    if (!issue) return t(`newsroom.status.${status}`);
    if (circle.isSpecialEdition) return t('newsroom.status.inEdition');
    const isLate = issue.publishAt !== circle.openIssue?.publishAt;
    return t(isLate ? 'newsroom.status.inNextIssue' : 'newsroom.status.inIssue', {
      number: issue.number,
      weekday: formatInstantWeekday(issue.publishAt),
    });
  }

  return { ...PILL_STYLES[status], label: getLabel() };
}
