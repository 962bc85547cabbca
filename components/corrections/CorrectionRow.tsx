import { getCorrectionDeadline } from '@inkfold/core/corrections/correctionRules';
import type { Issue } from '@inkfold/core/documents/issue';
import { useTranslation } from 'react-i18next';

import { useCorrection } from '@/hooks/corrections/useCorrection';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';
import type { CorrectionTarget } from '@/state/corrections/Correction';

import { ListRow } from '../ui/ListRow';

interface CorrectionRowProps {
  issue: Issue;
  postId: string;
  onOpen(target: CorrectionTarget): void;
}

/** Opens the correction of the user's own post. Renders nothing after the deadline. */
export function CorrectionRow({ issue, postId, onOpen }: CorrectionRowProps) {
  const { t } = useTranslation();
  const { formatInstantDate, formatInstantTime } = useFormatter();
  const target = { circleId: issue.circleId, issueId: issue.id, postId };
  const { status } = useCorrection(target);
  const deadline = getCorrectionDeadline(issue);
  if (useNow() >= deadline) return null;

  const subtitle =
    status === 'editing' || status === 'waiting'
      ? t(`corrections.cards.${status}.title`)
      : t('corrections.deadline', {
          date: formatInstantDate(deadline),
          time: formatInstantTime(deadline),
        });
  return (
    <ListRow
      icon="pencil-outline"
      title={t('corrections.action')}
      subtitle={subtitle}
      trailing={null}
      onPress={() => onOpen(target)}
    />
  );
}
