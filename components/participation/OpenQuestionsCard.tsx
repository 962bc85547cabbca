import { listAnsweredQuestionsContract } from '@inkfold/core/contracts/weekly';
import { isItemHidden } from '@inkfold/core/removal/hideItems';
import { WEEK_MS } from '@inkfold/core/time/durations';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { useServices } from '@/context/ServicesContext';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import { useLiveData } from '@/hooks/data/useLiveData';
import { useOwnAnswers } from '@/hooks/participation/useContributions';
import { useHiddenItems } from '@/hooks/participation/useHiddenItems';
import { getPrintedQuestionsSource } from '@/services/queries/participationSources';

import { AnswerEditor } from './AnswerEditor';
import type { LeadershipCardProps } from './AskLeadershipCard';
import { TopicCard } from './TopicCard';

/** Counted back from the latest issue. The reader still offers older questions. */
const MAX_QUESTION_AGE_INTERVAL_COUNT = 4;

/** For editors: the recently printed questions without a printed answer, and those with an unprinted one of their own. */
export function OpenQuestionsCard({ circle, audience }: LeadershipCardProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const maxAgeMs = MAX_QUESTION_AGE_INTERVAL_COUNT * circle.intervalWeekCount * WEEK_MS;
  const minCreatedAt = (circle.latestIssue?.publishAt ?? 0) - maxAgeMs;
  const hiddenItems = useHiddenItems(circle.id);
  const { data = [] } = useLiveData(getPrintedQuestionsSource(circle.id, audience));
  const recentQuestions = data.filter(
    ({ id, authorId, text, createdAt }) =>
      text !== '' &&
      createdAt > minCreatedAt &&
      hiddenItems &&
      !isItemHidden(hiddenItems, { type: 'question', id, authorId }),
  );
  const request = { circleId: circle.id, questionIds: recentQuestions.map(({ id }) => id) };
  const ownAnswers = useOwnAnswers(circle.id, request.questionIds);
  // Each publication and each removal changes `contentRevision`.
  const answered = useAsyncData(
    recentQuestions.length > 0
      ? [listAnsweredQuestionsContract.name, request, circle.contentRevision]
      : null,
    () => backend.call(listAnsweredQuestionsContract, request),
  );
  if (!answered.data && !answered.error) return null;

  const openQuestions = recentQuestions.filter(({ id }, index) => {
    const answer = ownAnswers[index]?.answer;
    return answer ? answer.issueId === null : !answered.data?.questionIds.includes(id);
  });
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
