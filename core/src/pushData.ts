import { z } from 'zod';

import { notificationKindSchema } from './documents/user';
import { idSchema } from './primitives';

/** The data of a push. It passes through Apple and Google, so it holds ids only. */
export const pushDataSchema = z.object({
  kind: notificationKindSchema,
  circleId: idSchema,
  issueId: idSchema.optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;
