import { z } from 'zod/v4';

import { reportSchema, reportTargetTypeSchema } from '../documents/report';
import { LIMITS } from '../limits';
import { idSchema, textSchema } from '../primitives';
import type { Contract } from './Contract';

const REMOVAL_TIMEOUT_MS = 120_000;

const emptySchema = z.object({});

/** A printed item. `targetId` is the id of its `Story`, `Message` or `LeadershipQuestion`. */
const printedItemSchema = z.object({
  circleId: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
});

/** Idempotent: a member has one report per item, and a repeated call returns it unchanged. */
export const reportItemContract = {
  name: 'reportItem',
  request: printedItemSchema.extend({
    reason: textSchema.trim().max(LIMITS.reportReasonLength),
    /** Also sends the report to the operator. One about a circle's only editor is sent regardless. */
    isForOperator: z.boolean().optional(),
    /** An issue that prints the item. Required for an event, whose document names none. */
    issueId: idSchema.optional(),
  }),
  response: z.object({ reportId: z.string() }),
} satisfies Contract;

/** All reports on one item, described by the latest. It does not name the reporters. */
const reportedItemSchema = reportSchema
  .pick({ circleId: true, issueId: true, targetType: true, targetId: true, status: true })
  .extend({
    reportId: z.string(),
    reportedAt: z.number(),
    reportCount: z.number(),
    /** The distinct reasons that are not empty. */
    reasons: z.array(z.string()),
    /** The item's headline or opening words. Empty if it has no text or has been removed. */
    title: z.string(),
    /** Empty if the item has been removed. */
    authorName: z.string(),
  });
export type ReportedItem = z.infer<typeof reportedItemSchema>;

/**
 * Editors only. Returns the items whose reports have `status`, the latest reported first. It omits
 * the caller's own items while the circle has another editor.
 */
export const listReportsContract = {
  name: 'listReports',
  request: z.object({ circleId: idSchema, status: reportSchema.shape.status }),
  response: z.object({ items: z.array(reportedItemSchema) }),
} satisfies Contract;

/**
 * Editors only. The decision applies to every open report on the same item. A report that
 * `listReports` omits fails with `notFound`.
 */
export const resolveReportContract = {
  name: 'resolveReport',
  request: z.object({
    circleId: idSchema,
    reportId: idSchema,
    status: z.enum(['kept', 'removed']),
  }),
  response: emptySchema,
  timeoutMs: REMOVAL_TIMEOUT_MS,
} satisfies Contract;

/** An editor removes any printed item of the circle; an author removes their own. Idempotent. */
export const removeItemContract = {
  name: 'removeItem',
  request: printedItemSchema,
  response: emptySchema,
  timeoutMs: REMOVAL_TIMEOUT_MS,
} satisfies Contract;

/** For the event's creator and for editors. Deletes it and its entries in published issues. Idempotent. */
export const removeEventContract = {
  name: 'removeEvent',
  request: z.object({ circleId: idSchema, eventId: idSchema }),
  response: emptySchema,
  timeoutMs: REMOVAL_TIMEOUT_MS,
} satisfies Contract;

/** Ends the caller's access before it responds; a task then deletes their content. Idempotent. */
export const deleteAccountContract = {
  name: 'deleteAccount',
  request: z.object({
    /** Leaves the events that the caller entered to their circles. */
    keepsEvents: z.boolean().default(false),
  }),
  response: emptySchema,
  timeoutMs: REMOVAL_TIMEOUT_MS,
} satisfies Contract;
