import { z } from 'zod/v4';

import { notificationKindSchema } from './documents/user';
import { idSchema } from './primitives';

/** The kinds that a user can mute, and two that are too rare for a setting. */
export const pushKindSchema = z.enum([
  ...notificationKindSchema.options,
  'newEditor',
  'membershipEnded',
]);
export type PushKind = z.infer<typeof pushKindSchema>;

/** The data of a push. It passes through Apple and Google, so it holds ids only. */
export const pushDataSchema = z.object({
  kind: pushKindSchema,
  circleId: idSchema,
  issueId: idSchema.optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;
