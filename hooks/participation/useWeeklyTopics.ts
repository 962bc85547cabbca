import type { Circle } from '@inkfold/core/documents/circle';

import {
  getOpenIssueSource,
  getPollSource,
  getQuestionSource,
} from '@/services/queries/participationSources';

import { useLiveData } from '../data/useLiveData';

/** Returns the open issue with its question and poll. */
export function useWeeklyTopics({ id: circleId, openIssue }: Circle) {
  const issue = useLiveData(openIssue && getOpenIssueSource(circleId, openIssue.id));
  const { questionId, pollId } = issue.data ?? {};
  const question = useLiveData(questionId ? getQuestionSource(circleId, questionId) : null);
  const poll = useLiveData(pollId ? getPollSource(circleId, pollId) : null);
  const sources = [issue, question, poll];
  return {
    issue: issue.data,
    /** Undefined while it loads. */
    question: questionId === null ? null : question.data,
    /** Undefined while it loads. */
    poll: pollId === null ? null : poll.data,
    error: sources.find(({ error }) => error)?.error,
    retry: () => sources.forEach((source) => source.retry()),
  };
}
