import { z } from 'zod/v4';

import { idSchema, instantSchema } from '../primitives';

/** `polls/{id}`. Only the server writes it. Changing a poll replaces it, with a new id. */
export const pollSchema = z.object({
  id: idSchema,
  circleId: idSchema,
  issueId: idSchema,
  question: z.string(),
  options: z.array(z.string()),
});
export type Poll = z.infer<typeof pollSchema>;

/** `votes/{pollId_userId}`. */
export const voteSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  pollId: idSchema,
  userId: idSchema,
  optionIndex: z.number(),
  updatedAt: instantSchema,
});
export type Vote = z.infer<typeof voteSchema>;
