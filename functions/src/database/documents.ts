import { AppError } from '@inkfold/core/errors';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Query,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

/** Documents do not store their id; the schemas receive it as the field `id`. */
export function parseSnapshot<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

export async function findDocument<Schema extends z.ZodType>(
  schema: Schema,
  reference: DocumentReference,
): Promise<z.output<Schema> | null> {
  const snapshot = await reference.get();
  return snapshot.exists ? parseSnapshot(schema, snapshot) : null;
}

export async function requireDocument<Schema extends z.ZodType>(
  schema: Schema,
  reference: DocumentReference,
): Promise<z.output<Schema>> {
  const document = await findDocument(schema, reference);
  if (document === null) throw new AppError('notFound', `${reference.path} does not exist`);
  return document;
}

export async function listDocuments<Schema extends z.ZodType>(
  schema: Schema,
  query: Query,
): Promise<z.output<Schema>[]> {
  const { docs } = await query.get();
  return docs.map((snapshot) => parseSnapshot(schema, snapshot));
}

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
