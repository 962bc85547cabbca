import type { Circle } from '@inkfold/core/documents/circle';
import type { Poll } from '@inkfold/core/documents/poll';
import { getPrintIssueNumber } from '@inkfold/core/participation/getPrintIssueNumber';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/Hint';
import { Column } from '@/components/ui/Stack';
import { useSession } from '@/context/SessionContext';
import { useToastAction } from '@/hooks/data/useAction';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useOwnVote } from '@/hooks/participation/useContributions';
import { sendVote } from '@/state/participation/contributionWrites';
import { showToast } from '@/state/ui/toastStore';

import { OptionButton } from './OptionButton';
import { TopicCard } from './TopicCard';

interface PollCardProps {
  circle: Circle;
  poll: Poll;
  isClosed: boolean;
}

export function PollCard({ circle, poll, isClosed }: PollCardProps) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const vote = useOwnVote(circle.id, poll.id);
  const castVote = useToastAction(async (optionIndex: number) => {
    if (isClosed) return showToast(t('participation.poll.closed'));
    void Haptics.selectionAsync();
    await sendVote(session, poll, optionIndex);
  });

  function renderStatus() {
    if (isClosed) return <Hint icon="printer-outline" text={t('participation.poll.closed')} />;
    if (!vote) return null;
    if (vote.isPending && !isOnline) {
      return <Hint icon="cloud-off-outline" color="warning" text={t('participation.waiting')} />;
    }
    const number = getPrintIssueNumber(circle, vote.updatedAt);
    return <Hint icon="lock-outline" text={t('participation.poll.voted', { number })} />;
  }

  return (
    <TopicCard kicker={t('participation.poll.title')} title={poll.question}>
      <Column gap="sm" role="radiogroup" aria-label={poll.question}>
        {poll.options.map((option, index) => (
          <OptionButton
            key={option}
            label={option}
            isSelected={vote?.optionIndex === index}
            onPress={() => castVote.run(index)}
          />
        ))}
      </Column>
      {renderStatus()}
    </TopicCard>
  );
}
