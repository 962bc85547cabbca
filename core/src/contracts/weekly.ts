import { z } from 'zod/v4';

import { LIMITS } from '../limits';
import { createLineSchema, idSchema } from '../primitives';
import type { Contract } from './Contract';

/**
 * Sets the question of the week. If the open issue's question has answers, it stays, and `text` is
 * queued for the next issue. With null, discards the queued question, or else restores the bank's.
 */
export const setWeeklyQuestionContract = {
  name: 'setWeeklyQuestion',
  request: z.object({
    circleId: idSchema,
    text: createLineSchema(LIMITS.questionLength).nullable(),
  }),
  response: z.object({ appliesTo: z.enum(['openIssue', 'nextIssue']) }),
} satisfies Contract;

/** Returns the id in `questions` of the question queued for the issue after the open one. */
export function getQueuedQuestionId(circleId: string): string {
  return `${circleId}_queued`;
}

export const MAX_OPEN_QUESTION_COUNT = 50;

/** Editors only. Returns those of the questions to which an issue prints an answer that is not removed. */
export const listAnsweredQuestionsContract = {
  name: 'listAnsweredQuestions',
  request: z.object({
    circleId: idSchema,
    questionIds: z.array(idSchema).max(MAX_OPEN_QUESTION_COUNT),
  }),
  response: z.object({ questionIds: z.array(idSchema) }),
} satisfies Contract;

export const pollInputSchema = z.object({
  question: createLineSchema(LIMITS.questionLength),
  options: z
    .array(createLineSchema(LIMITS.pollOptionLength))
    .min(LIMITS.minPollOptionCount)
    .max(LIMITS.maxPollOptionCount)
    .refine(
      (options) => new Set(options.map((option) => option.toLowerCase())).size === options.length,
      'options must be distinct',
    ),
});

/** Sets the open issue's poll, or removes it with null. A changed poll starts without votes. */
export const setPollContract = {
  name: 'setPoll',
  request: z.object({ circleId: idSchema, poll: pollInputSchema.nullable() }),
  response: z.object({ pollId: idSchema.nullable() }),
} satisfies Contract;
