import type { CollectionReference } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { parseSnapshot } from './documents';

/** Reads each distinct id once, in one request. The result omits documents that do not exist. */
export async function getDocumentsById<Schema extends z.ZodType>(
  schema: Schema,
  collection: CollectionReference,
  ids: readonly string[],
): Promise<Map<string, z.output<Schema>>> {
  if (ids.length === 0) return new Map();
  const references = [...new Set(ids)].map((id) => collection.doc(id));
  const snapshots = await collection.firestore.getAll(...references);
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, parseSnapshot(schema, snapshot)]),
  );
}
