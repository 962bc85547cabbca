import { removeItemContract, reportItemContract } from '@inkfold/core/contracts/removal';
import { z } from 'zod';

import { refusalSchema } from '../sync/Refusal';

/** The idempotent callables that the outbox can send. */
export const OUTBOX_CONTRACTS = {
  reportItem: reportItemContract,
  removeItem: removeItemContract,
};

const fieldValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

const operationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('set'),
    fields: z.record(z.string(), fieldValueSchema),
    serverTimeFields: z.array(z.string()),
  }),
  z.object({ type: z.literal('delete') }),
  z.object({
    type: z.literal('call'),
    name: z.enum(['reportItem', 'removeItem']),
    request: z.record(z.string(), fieldValueSchema),
  }),
]);

export const outboxEntrySchema = z.object({
  /** A document path, or `<callable>/<targetType>/<targetId>`. The outbox holds one entry a path. */
  path: z.string(),
  circleId: z.string(),
  kind: z.enum(['heart', 'letter', 'answer', 'vote', 'question', 'event', 'report', 'removal']),
  /** What the user typed, shown with a refusal. */
  text: z.string(),
  operation: operationSchema,
  createdAt: z.number(),
  /** A `sent` entry stays in memory for a moment, until the listeners have delivered its result. */
  status: z.enum(['waiting', 'sent', 'refused']),
  refusal: refusalSchema.nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
