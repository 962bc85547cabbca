import { AppError } from '@inkfold/core/errors';
import { chunk, uniq } from 'es-toolkit';
import type { DocumentData, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

/** One request for tens of thousands of documents fails. */
const MAX_IDS_PER_REQUEST = 500;

export async function findDocument<Model>(
  reference: DocumentReference<Model>,
  transaction?: Transaction,
): Promise<Model | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data() ?? null;
}

export async function requireDocument<Model>(
  reference: DocumentReference<Model>,
  transaction?: Transaction,
): Promise<Model> {
  const document = await findDocument(reference, transaction);
  if (document === null) throw new AppError('notFound', `${reference.path} does not exist`);
  return document;
}

export async function listDocuments<Model>(
  query: Query<Model>,
  transaction?: Transaction,
): Promise<Model[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((snapshot) => snapshot.data());
}

/** Reads `references` in one request. Unlike the SDK's `getAll`, it keeps the type of each one. */
export async function getSnapshots<References extends DocumentReference[]>(
  references: [...References],
  transaction?: Transaction,
) {
  // `getAll` rejects an empty list.
  const snapshots = references[0]
    ? await (transaction ?? references[0].firestore).getAll(...references)
    : [];
  return snapshots as {
    [Index in keyof References]: Awaited<ReturnType<References[Index]['get']>>;
  };
}

/** Reads each distinct id once. The result omits documents that do not exist. */
export async function getDocumentsById<Model extends DocumentData>(
  collection: { doc(id: string): DocumentReference<Model> },
  ids: readonly string[],
  transaction?: Transaction,
): Promise<Map<string, Model>> {
  const documents = new Map<string, Model>();
  for (const requestIds of chunk(uniq(ids), MAX_IDS_PER_REQUEST)) {
    const references = requestIds.map((id) => collection.doc(id));
    for (const snapshot of await getSnapshots(references, transaction)) {
      const document = snapshot.data();
      if (document) documents.set(snapshot.id, document);
    }
  }
  return documents;
}
