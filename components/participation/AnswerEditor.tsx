import type { Circle } from '@inkfold/core/documents/circle';
import { LIMITS } from '@inkfold/core/limits';

import { useSession } from '@/context/SessionContext';
import { useOwnAnswers } from '@/hooks/participation/useContributions';
import { sendAnswer } from '@/state/participation/contributionWrites';
import { getUnsentTextKey } from '@/state/participation/unsentTextStore';

import { MessageEditor } from './MessageEditor';

interface AnswerEditorProps {
  circle: Circle;
  questionId: string;
  /** `weeklyAnswer` for the question of the week, `reply` for an editor's answer to a member. */
  form: 'weeklyAnswer' | 'reply';
  isCompact?: boolean;
}

export function AnswerEditor({ circle, questionId, form, isCompact }: AnswerEditorProps) {
  const session = useSession();
  const [ownAnswer] = useOwnAnswers(circle.id, [questionId]);
  if (!ownAnswer) return null;
  const { answerId: id, answer } = ownAnswer;
  return (
    <MessageEditor
      circle={circle}
      kind="answer"
      message={answer}
      textKey={getUnsentTextKey(circle.id, form, questionId)}
      characterLimit={LIMITS.answerLength}
      isCompact={isCompact}
      onSend={(text) => sendAnswer(session, { id, circleId: circle.id, questionId, text })}
    />
  );
}
