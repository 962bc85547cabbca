import type { Circle } from '@inkfold/core/documents/circle';
import type { LeadershipQuestion } from '@inkfold/core/issue/IssueContent';
import { LIMITS } from '@inkfold/core/limits';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useUnprintedQuestions } from '@/hooks/participation/useContributions';
import { sendQuestion } from '@/state/participation/contributionWrites';
import { getUnsentTextKey } from '@/state/participation/unsentTextStore';

import { MessageEditor, type SentMessage } from './MessageEditor';
import { OrphanedTextCards } from './OrphanedTextCards';
import { TopicCard } from './TopicCard';

const NEW_QUESTION_ID = 'new';

export interface LeadershipCardProps {
  circle: Circle;
  audience: LeadershipQuestion['audience'];
}

/** The user's unprinted questions for the board or the boss, and the field for another. */
export function AskLeadershipCard({ circle, audience }: LeadershipCardProps) {
  const { t } = useTranslation();
  const session = useSession();
  const questions = useUnprintedQuestions(circle.id, audience);

  function renderEditor(question?: SentMessage) {
    const textKey = getUnsentTextKey(circle.id, 'question', question?.id ?? NEW_QUESTION_ID);
    return (
      <MessageEditor
        key={textKey}
        circle={circle}
        kind="question"
        message={question}
        textKey={textKey}
        characterLimit={LIMITS.questionLength}
        queue={questions}
        hint={t('participation.leadership.withName')}
        isCompact
        onSend={(text) =>
          sendQuestion(session, {
            id: question?.id ?? randomUUID(),
            circleId: circle.id,
            audience,
            text,
          })
        }
      />
    );
  }

  return (
    <TopicCard
      kicker={t(`participation.leadership.${audience}`)}
      title={t('participation.leadership.prompt')}
    >
      <OrphanedTextCards
        circleId={circle.id}
        form="question"
        openIds={[NEW_QUESTION_ID, ...questions.map(({ id }) => id)]}
      />
      {questions.map(renderEditor)}
      {renderEditor()}
    </TopicCard>
  );
}
