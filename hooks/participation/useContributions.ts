import { sortByTime } from '@inkfold/core/composition/sortByTime';
import { voteSchema } from '@inkfold/core/documents/poll';
import {
  answerSchema,
  getAnswerId,
  questionSchema,
  type Answer,
} from '@inkfold/core/documents/question';
import { reactionSchema } from '@inkfold/core/documents/reaction';

import { useSession } from '@/context/SessionContext';
import {
  getAnswerSource,
  getOwnAnswersSource,
  getOwnDocumentId,
  getUnprintedLettersSource,
  getUnprintedQuestionsSource,
  getVoteSource,
} from '@/services/queries/participationSources';

import { useLiveData, useLiveDataList } from '../data/useLiveData';
import { usePendingWrites } from './useOutbox';

// Each hook returns the signed-in user's own documents, with the writes in the outbox applied.

function isRemoved(answer: Answer): boolean {
  return answer.text === '';
}

/** Returns for each question the id of the user's current answer, and that answer if there is one. */
export function useOwnAnswers(circleId: string, questionIds: string[]) {
  const { userId } = useSession();
  const firstAnswers = useLiveDataList(
    questionIds.map((questionId) => getAnswerSource(circleId, getAnswerId(questionId, userId))),
  ).data.flatMap((answer) => answer ?? []);
  // Only a removed answer can have successors.
  const laterAnswers = useLiveDataList(
    firstAnswers
      .filter(isRemoved)
      .map(({ questionId }) => getOwnAnswersSource(circleId, userId, questionId)),
  ).data.flatMap((answers) => answers ?? []);
  const answers = usePendingWrites(circleId, 'answers', answerSchema, [
    ...firstAnswers,
    ...laterAnswers,
  ]);
  return questionIds.map((questionId) => {
    const removedAnswers = answers.filter(
      (answer) => answer.questionId === questionId && isRemoved(answer),
    );
    const answerId = getAnswerId(questionId, userId, removedAnswers.length);
    return { answerId, answer: answers.find(({ id }) => id === answerId) };
  });
}

export function useOwnVote(circleId: string, pollId: string) {
  const voteId = getOwnDocumentId(pollId, useSession().userId);
  const { data } = useLiveData(getVoteSource(circleId, voteId));
  const votes = usePendingWrites(circleId, 'votes', voteSchema, data ? [data] : undefined);
  return votes.find(({ id }) => id === voteId);
}

export function useUnprintedLetters(circleId: string) {
  const { data } = useLiveData(getUnprintedLettersSource(circleId, useSession().userId));
  const reactions = usePendingWrites(circleId, 'reactions', reactionSchema, data);
  const letters = reactions.filter(({ kind }) => kind === 'letter');
  return sortByTime(letters, ({ createdAt }) => createdAt);
}

export function useUnprintedQuestions(circleId: string, audience: string) {
  const { userId } = useSession();
  const { data } = useLiveData(getUnprintedQuestionsSource(circleId, userId, audience));
  const questions = usePendingWrites(circleId, 'questions', questionSchema, data);
  return sortByTime(questions, ({ createdAt }) => createdAt);
}
