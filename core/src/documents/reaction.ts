import { z } from 'zod/v4';

import { idSchema, instantSchema } from '../primitives';

/** `reactions/{id}`. A heart has the id `postId_userId` and empty `text`. */
export const reactionSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  postId: z.string(),
  userId: idSchema,
  kind: z.enum(['heart', 'letter']),
  text: z.string(),
  /** The issue that prints it. Set by the server; the owner cannot write it after that. */
  issueId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;
