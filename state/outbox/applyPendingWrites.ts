import type { z } from 'zod/v4';

import type { OutboxEntry } from './OutboxEntry';

export type WithPending<Value> = Value & {
  /** True until the server has accepted the latest write. */
  isPending: boolean;
};

/** Returns `documents` as they will be once the entries for `collection` are sent. Refused entries change nothing. */
export function applyPendingWrites<Value extends { id: string }>(
  documents: Value[],
  entries: OutboxEntry[],
  collection: string,
  schema: z.ZodType<Value>,
): WithPending<Value>[] {
  const documentsById = new Map(
    documents.map((document) => [document.id, { ...document, isPending: false }]),
  );
  for (const { path, operation, status, createdAt } of entries) {
    if (status === 'refused' || !path.startsWith(`${collection}/`)) continue;
    const id = path.slice(collection.length + 1);
    if (operation.type !== 'set') {
      documentsById.delete(id);
      continue;
    }
    const serverTimes = operation.serverTimeFields.map((name) => [name, createdAt]);
    const document = schema.parse({
      ...documentsById.get(id),
      ...Object.fromEntries(serverTimes),
      ...operation.fields,
      id,
    });
    documentsById.set(id, { ...document, isPending: status === 'waiting' });
  }
  return [...documentsById.values()];
}
