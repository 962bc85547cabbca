import { z } from 'zod/v4';

import { idSchema, instantSchema } from '../primitives';
import { DAY_MS } from '../time/durations';

/** A `question` is one for the board or the boss. Readers report an `event` in the fixtures box. */
export const reportTargetTypeSchema = z.enum(['post', 'letter', 'answer', 'question', 'event']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

/** `reports/{id}`. Only the server writes it, and only its reporter reads it. It copies no text of the item. */
export const reportSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  /** The issue that printed the item. */
  issueId: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: z.string(),
  /** The other posts of a reported picture story, which a later issue can quote under their own ids. */
  companionIds: z.array(idSchema).optional(),
  /** Keeps the report from its subject, and lets account deletion find the reports about a user. */
  targetAuthorId: idSchema.optional(),
  reporterId: idSchema,
  reason: z.string(),
  status: z.enum(['open', 'kept', 'removed']),
  /** Absent unless the report also goes to the operator. `queued` lasts until its mail is sent. */
  operatorStatus: z.enum(['queued', 'sent', 'closed']).optional(),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** How long the operator can open a report. The privacy text states this period. */
export const OPERATOR_REVIEW_DAYS = 30;

export function isAwaitingOperator({ operatorStatus, createdAt }: Report, now: number): boolean {
  const isUndecided = operatorStatus === 'queued' || operatorStatus === 'sent';
  return isUndecided && now < createdAt + OPERATOR_REVIEW_DAYS * DAY_MS;
}
