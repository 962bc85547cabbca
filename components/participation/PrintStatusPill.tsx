import type { Circle } from '@inkfold/core/documents/circle';
import { getPrintIssueNumber } from '@inkfold/core/participation/getPrintIssueNumber';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useIsOnline } from '@/hooks/data/useIsOnline';

export interface SentContribution {
  isPending: boolean;
  /** Set once a publication has claimed it. */
  issueId?: string | null;
  createdAt: number;
}

/** Says whether a contribution has reached the server, and which issue prints it. */
export function PrintStatusPill({
  circle,
  contribution: { isPending, issueId, createdAt },
}: {
  circle: Circle;
  contribution: SentContribution;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isPending && !isOnline) {
    return <Pill tone="warning" icon="cloud-off-outline" label={t('participation.waiting')} />;
  }
  if (isPending) return <Pill icon="cloud-upload-outline" label={t('participation.sending')} />;
  if (issueId) return <Pill icon="newspaper" label={t('participation.printed')} />;
  const number = getPrintIssueNumber(circle, createdAt);
  return <Pill tone="success" icon="check" label={t('participation.printsIn', { number })} />;
}
