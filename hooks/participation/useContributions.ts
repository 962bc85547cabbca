import { sortByTime } from '@inkfold/core/composition/sortByTime';
import { voteSchema } from '@inkfold/core/documents/poll';
import { answerSchema, questionSchema } from '@inkfold/core/documents/question';
import { reactionSchema } from '@inkfold/core/documents/reaction';

import { useSession } from '@/context/SessionContext';
import {
  getAnswerSource,
  getOwnDocumentId,
  getUnprintedLettersSource,
  getUnprintedQuestionsSource,
  getVoteSource,
} from '@/services/queries/participationSources';

import { useLiveData, useLiveDataList } from '../data/useLiveData';
import { usePendingWrites } from './useOutbox';

// Each hook returns the signed-in user's own documents, with the writes in the outbox applied.

/** Returns one entry a question, which is undefined if the user has not answered it. */
export function useOwnAnswers(circleId: string, questionIds: string[]) {
  const { userId } = useSession();
  const answerIds = questionIds.map((questionId) => getOwnDocumentId(questionId, userId));
  const { data } = useLiveDataList(answerIds.map((id) => getAnswerSource(circleId, id)));
  const storedAnswers = data.flatMap((answer) => answer ?? []);
  const answers = usePendingWrites(circleId, 'answers', answerSchema, storedAnswers);
  return answerIds.map((answerId) => answers.find(({ id }) => id === answerId));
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
