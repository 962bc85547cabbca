import type { Circle } from '@inkfold/core/documents/circle';
import type { Question } from '@inkfold/core/documents/question';
import { isItemHidden } from '@inkfold/core/removal/hideItems';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/Hint';
import { useHiddenItems } from '@/hooks/participation/useHiddenItems';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { AnswerEditor } from './AnswerEditor';
import { TopicCard } from './TopicCard';

interface WeeklyQuestionCardProps {
  circle: Circle;
  question: Question;
  isClosed: boolean;
}

export function WeeklyQuestionCard({ circle, question, isClosed }: WeeklyQuestionCardProps) {
  const { t } = useTranslation();
  const hiddenItems = useHiddenItems(circle.id);
  if (!hiddenItems || isItemHidden(hiddenItems, { ...question, type: 'question' })) return null;

  const isRemoved = question.text === '';
  return (
    <TopicCard
      kicker={t('participation.weeklyQuestion.title', { context: getIntervalContext(circle) })}
      title={question.text}
    >
      {isRemoved && (
        <Hint icon="information-outline" text={t('participation.weeklyQuestion.removed')} />
      )}
      {isClosed && <Hint icon="printer-outline" text={t('participation.weeklyQuestion.closed')} />}
      {!isRemoved && !isClosed && (
        <AnswerEditor
          key={question.id}
          circle={circle}
          questionId={question.id}
          form="weeklyAnswer"
          isCompact
        />
      )}
    </TopicCard>
  );
}
