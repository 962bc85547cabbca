import { z } from 'zod/v4';

import { idSchema, instantSchema } from '../primitives';

/** `blocks/{blockedId_userId}`: hides the items of `blockedId` for `userId`, in every circle. Only `userId` reads it. */
export const blockSchema = z.object({
  id: z.string(),
  userId: idSchema,
  blockedId: idSchema,
  /** The blocked user's name in the circle `circleId`, in which the block was made. */
  displayName: z.string(),
  circleId: idSchema,
  updatedAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;
