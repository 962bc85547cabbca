import { z } from 'zod/v4';

import { idSchema, instantSchema } from '../primitives';

/** `questions/{id}`. The server writes audience `all`; members write `board` and `boss`. */
export const questionSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  audience: z.enum(['all', 'board', 'boss']),
  text: z.string(),
  /** Null for a question from the bank. */
  authorId: idSchema.nullable(),
  /** For `board` and `boss`, null until a publication claims the question. */
  issueId: idSchema.nullable(),
  /** Set by the server when the issue is published. */
  isPrinted: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Question = z.infer<typeof questionSchema>;

/** `removedCount` is the number of the user's removed answers to the question, which keep their ids. */
export function getAnswerId(questionId: string, userId: string, removedCount = 0): string {
  return removedCount === 0 ? `${questionId}_${userId}` : `${questionId}_${removedCount}_${userId}`;
}

/** `answers/{getAnswerId}`: to the question of the week, or an editor's to a printed `board` or `boss` question. */
export const answerSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  questionId: z.string(),
  userId: idSchema,
  text: z.string(),
  /** The issue that prints it. Set by the server; the owner cannot write it after that. */
  issueId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Answer = z.infer<typeof answerSchema>;
