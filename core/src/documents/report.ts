import { z } from 'zod';

import { idSchema, instantSchema } from '../primitives';

/** A `question` is one for the board or the boss. */
export const reportTargetTypeSchema = z.enum(['post', 'letter', 'answer', 'question']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

/** `reports/{id}`. Only the server writes it. It copies no text: the queue reads the item from its issue. */
export const reportSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  /** The issue that printed the item. */
  issueId: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: z.string(),
  /** Lets account deletion find the reports about a user. */
  targetAuthorId: idSchema.optional(),
  reporterId: idSchema,
  reason: z.string(),
  status: z.enum(['open', 'kept', 'removed']),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;
