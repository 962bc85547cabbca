import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import type { Tone } from '@/constants/tones';
import { isWithinOneWeek } from '@/locales/createFormatter';
import type { PostStatus } from '@/state/drafts/getPostStatus';

import { useFormatter } from '../ui/useFormatter';

const PILL_STYLES = {
  unsaved: { tone: 'danger', icon: 'alert-circle-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
  held: { tone: 'warning', icon: 'pencil-outline' },
  waiting: { tone: 'warning', icon: 'cloud-clock-outline' },
  retrying: { tone: 'warning', icon: 'cloud-alert-outline' },
  sending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  inIssue: { tone: 'success', icon: 'check' },
  printed: { tone: 'success', icon: 'newspaper-variant-outline' },
  changesNotSent: { tone: 'warning', icon: 'pencil-outline' },
  withdrawalNotSent: { tone: 'warning', icon: 'cloud-clock-outline' },
  deletionNotSent: { tone: 'warning', icon: 'cloud-clock-outline' },
  removalTooLate: { tone: 'danger', icon: 'newspaper-variant-outline' },
  checking: { tone: 'neutral', icon: 'refresh' },
  localDraft: { tone: 'warning', icon: 'cloud-off-outline' },
  syncedDraft: { tone: 'neutral', icon: 'pencil-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function getPillName({ name, delivery, isUnsaved }: PostStatus): keyof typeof PILL_STYLES {
  if (isUnsaved) return 'unsaved';
  if (name === 'notSent') return delivery === 'synced' ? 'sending' : delivery;
  if (name !== 'draft' && name !== 'forked') return name;
  if (delivery === 'refused') return 'refused';
  return delivery === 'synced' ? 'syncedDraft' : 'localDraft';
}

export interface PostStatusText {
  pill: { label: string; tone: Tone; icon: IconName };
  /** Completes "in …", for example "No. 2". */
  issueName: string;
  /** What will print, where that differs from what the author last did. Otherwise null. */
  consequence: string | null;
}

/** Puts a `PostStatus` into words. */
export function usePostStatusText(status: PostStatus, circle: Circle): PostStatusText {
  const { t } = useTranslation();
  const { formatInstantWeekday } = useFormatter();
  const { name, issue, forkReason } = status;

  function getIssueName(): string {
    if (circle.isSpecialEdition) return t('newsroom.issueNames.edition');
    if (!issue?.number) return t('newsroom.issueNames.earlier');
    return t('newsroom.issueNames.numbered', { number: issue.number });
  }
  const issueName = getIssueName();

  function getPillLabel(): string {
    const pillName = getPillName(status);
    const isNumbered = pillName === 'inIssue' && !circle.isSpecialEdition;
    if (!isNumbered || !issue || issue.isPrinted) {
      return t(`newsroom.status.${pillName}`, { issueName });
    }
    const isLate = issue.publishAt !== circle.openIssue?.publishAt;
    const isNamedByWeekday = !isLate && isWithinOneWeek(issue.publishAt);
    return t(isNamedByWeekday ? 'newsroom.status.inOpenIssue' : 'newsroom.status.inNextIssue', {
      number: issue.number,
      weekday: formatInstantWeekday(issue.publishAt),
    });
  }

  function getConsequence(): string | null {
    switch (name) {
      case 'inIssue': {
        const isDeferred = issue?.isPrinted === false && issue.isDeferred;
        return isDeferred ? t('newsroom.consequences.deferred', { issueName }) : null;
      }
      case 'changesNotSent':
      case 'removalTooLate':
        return t(`newsroom.consequences.${name}`, { issueName });
      case 'withdrawalNotSent':
      case 'deletionNotSent':
        return t(`newsroom.consequences.${issue ? name : 'unconfirmed'}`, { issueName });
      case 'forked':
        if (forkReason === 'withdrawn') return t('newsroom.consequences.withdrawn');
        if (!issue) return t('newsroom.consequences.secondVersion');
        return t(`newsroom.consequences.${forkReason ?? 'conflict'}`, { issueName });
      default:
        return null;
    }
  }

  return {
    pill: { ...PILL_STYLES[getPillName(status)], label: getPillLabel() },
    issueName,
    consequence: getConsequence(),
  };
}
