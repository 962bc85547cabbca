import { LEADERSHIP_AUDIENCES } from '@inkfold/core/composition/composeQuestions';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useWeeklyTopics } from '@/hooks/participation/useWeeklyTopics';
import { useNow } from '@/hooks/ui/useNow';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { AskLeadershipCard } from './AskLeadershipCard';
import { getDatesLabels } from './getDatesLabels';
import { LettersCard } from './LettersCard';
import { OpenQuestionsCard } from './OpenQuestionsCard';
import { OrphanedTextCards } from './OrphanedTextCards';
import { PollCard } from './PollCard';
import { WeeklyQuestionCard } from './WeeklyQuestionCard';

function WeeklyTopicCards({ circle }: Pick<OwnCircle, 'circle'>) {
  const now = useNow();
  const { issue, question, poll, error } = useWeeklyTopics(circle);
  if (!issue) return error ? null : <CardListSkeleton cardCount={1} />;
  const isClosed = issue.claimedAt !== null || now > issue.publishAt;
  const isAnswerable = !isClosed && question?.text !== '';
  return (
    <>
      <OrphanedTextCards
        circleId={circle.id}
        form="weeklyAnswer"
        openIds={isAnswerable ? [issue.questionId] : []}
      />
      {question && <WeeklyQuestionCard circle={circle} question={question} isClosed={isClosed} />}
      {poll && <PollCard circle={circle} poll={poll} isClosed={isClosed} />}
    </>
  );
}

function ParticipationLinks({ circle, membership }: OwnCircle) {
  const { id: circleId, latestIssue } = circle;
  const datesLabels = getDatesLabels(circle);
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={datesLabels.icon}
        title={t(datesLabels.title)}
        subtitle={t(datesLabels.subtitle)}
        onPress={() => navigation.navigate('Events', { circleId })}
      />
      {latestIssue && (
        <ListRow
          icon="puzzle-outline"
          title={t('participation.links.puzzles', {
            context: getIntervalContext(latestIssue.cover),
          })}
          subtitle={t('participation.links.puzzlesFrom', { number: latestIssue.number })}
          onPress={() => navigation.navigate('Puzzles', { circleId, issueId: latestIssue.id })}
        />
      )}
      {isEditorRole(membership.role) && (
        <ListRow
          icon="poll"
          title={t('participation.setup.title')}
          subtitle={t('participation.links.setup')}
          onPress={() => navigation.navigate('WeeklySetup', { circleId })}
        />
      )}
    </RowGroup>
  );
}

/** Everything besides posts that a member can contribute to the open issue. */
export function ParticipationCards({ circle, membership }: OwnCircle) {
  if (circle.isSpecialEdition) return null;
  const audience = LEADERSHIP_AUDIENCES[circle.kind];
  return (
    <Column key={circle.id}>
      <WeeklyTopicCards circle={circle} />
      {audience && isEditorRole(membership.role) && (
        <OpenQuestionsCard circle={circle} audience={audience} />
      )}
      {audience && <AskLeadershipCard circle={circle} audience={audience} />}
      <LettersCard circle={circle} />
      <ParticipationLinks circle={circle} membership={membership} />
    </Column>
  );
}
