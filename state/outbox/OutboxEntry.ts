import {
  removeEventContract,
  removeItemContract,
  reportItemContract,
} from '@inkfold/core/contracts/removal';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod/v4';

import { correctionSchema } from '../corrections/Correction';
import { addDefaults, type StoredFormat } from '../storage/StoredFormat';
import { writeErrorSchema } from '../sync/WriteError';

/** The idempotent callables that the outbox can send. */
export const OUTBOX_CONTRACTS = {
  reportItem: reportItemContract,
  removeItem: removeItemContract,
  removeEvent: removeEventContract,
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
  z.object({ type: z.literal('correct'), correction: correctionSchema }),
  z.object({
    type: z.literal('call'),
    name: z.enum(['reportItem', 'removeItem', 'removeEvent']),
    request: z.record(z.string(), fieldValueSchema),
  }),
]);

const outboxEntrySchema = z.object({
  /** A document path, or `<callable>/<targetType>/<targetId>`. The outbox holds one entry a path. */
  path: z.string(),
  circleId: z.string(),
  kind: z.enum([
    'heart',
    'letter',
    'answer',
    'vote',
    'question',
    'event',
    'report',
    'removal',
    'correction',
    'block',
  ]),
  /** The user's input, which is displayed if the write is rejected. */
  text: z.string(),
  operation: operationSchema,
  createdAt: z.number(),
  /** A `sent` entry stays in memory for `SENT_RETENTION_MS`, until the listeners have delivered its result. */
  status: z.enum(['waiting', 'sent', 'refused']),
  refusal: writeErrorSchema.nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** The values of the fields that a stored entry lacks. */
const ENTRY_DEFAULTS: Omit<OutboxEntry, 'path' | 'circleId' | 'kind' | 'operation'> = {
  text: '',
  createdAt: 0,
  status: 'waiting',
  refusal: null,
};

export const OUTBOX_FORMAT: StoredFormat<OutboxEntry[]> = {
  schema: z.array(addDefaults(outboxEntrySchema, ENTRY_DEFAULTS)),
  // The latest entry of each `path` replaces the earlier ones.
  mergeEntries: (states) => uniqBy(states.flat().reverse(), ({ path }) => path).reverse(),
};
