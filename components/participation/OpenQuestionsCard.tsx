import { WEEK_MS } from '@inkfold/core/time/durations';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { useLiveData } from '@/hooks/data/useLiveData';
import { useOwnAnswers } from '@/hooks/participation/useContributions';
import { useHiddenItems } from '@/hooks/participation/useHiddenItems';
import { useNow } from '@/hooks/ui/useNow';
import { getPrintedQuestionsSource } from '@/services/queries/participationSources';

import { AnswerEditor } from './AnswerEditor';
import type { LeadershipCardProps } from './AskLeadershipCard';
import { TopicCard } from './TopicCard';

/** An editor cannot read a co-editor's answer, so age ends the listing. The reader still offers older questions. */
const MAX_QUESTION_AGE_MS = 5 * WEEK_MS;

/** For editors: the recently printed questions to which no answer of theirs has been printed. */
export function OpenQuestionsCard({ circle, audience }: LeadershipCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const hiddenIds = useHiddenItems(circle.id).map(({ id }) => id);
  const { data = [] } = useLiveData(getPrintedQuestionsSource(circle.id, audience));
  const recentQuestions = data.filter(
    ({ id, text, createdAt }) =>
      text !== '' && !hiddenIds.includes(id) && now - createdAt < MAX_QUESTION_AGE_MS,
  );
  const answers = useOwnAnswers(
    circle.id,
    recentQuestions.map(({ id }) => id),
  );
  const openQuestions = recentQuestions.filter((_question, index) => !answers[index]?.issueId);
  if (openQuestions.length === 0) return null;
  return (
    <TopicCard kicker={t('participation.leadership.open')}>
      <Column gap="xl">
        {openQuestions.map(({ id, text }) => (
          <Column key={id} gap="sm">
            <AppText variant="subheading">{text}</AppText>
            <AnswerEditor circle={circle} questionId={id} form="reply" isCompact />
          </Column>
        ))}
      </Column>
    </TopicCard>
  );
}
