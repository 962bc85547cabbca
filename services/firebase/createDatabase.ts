import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { Connectivity } from '../Connectivity';
import { SERVER_TIME, type Database, type Observer, type QuerySpec } from '../Database';
import { runRequest } from './runRequest';
import { toAppError } from './toAppError';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createQuery(firestore: Firestore, spec: QuerySpec<unknown>): Query {
  const constraints: QueryConstraint[] = Object.entries(spec.where).map(([field, value]) =>
    where(field, Array.isArray(value) ? 'in' : '==', value),
  );
  if (spec.orderBy) constraints.push(orderBy(spec.orderBy.field, spec.orderBy.direction));
  if (spec.orderBy?.startAfter !== undefined) constraints.push(startAfter(spec.orderBy.startAfter));
  if (spec.limit !== undefined) constraints.push(limit(spec.limit));
  return query(collection(firestore, spec.collection), ...constraints);
}

function parseData<Value>(schema: z.ZodType<Value>, snapshot: DocumentSnapshot): Value {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
}

function parseDocument<Value>(schema: z.ZodType<Value>, snapshot: DocumentSnapshot): Value | null {
  return snapshot.exists() ? parseData(schema, snapshot) : null;
}

function parseQuery<Value>(schema: z.ZodType<Value>, { docs }: QuerySnapshot): Value[] {
  return docs.map((snapshot) => parseData(schema, snapshot));
}

/** Drops snapshots from the SDK's memory cache, which is empty after an offline start. */
function createSnapshotObserver<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  parseSnapshot: (snapshot: Snapshot) => Value,
  observer: Observer<Value>,
) {
  const reportError = (error: unknown) => observer.onError(toAppError(error));
  return {
    error: reportError,
    next(snapshot: Snapshot) {
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      try {
        observer.onValue(parseSnapshot(snapshot));
      } catch (error) {
        reportError(error);
      }
    },
  };
}

function toFirestoreFields(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value === SERVER_TIME ? serverTimestamp() : value,
    ]),
  );
}

export function createDatabase(firestore: Firestore, connectivity: Connectivity): Database {
  // The SDK cannot observe a phone's connection, and would reconnect only after its backoff.
  connectivity.subscribe(() => {
    void (connectivity.isOnline() ? enableNetwork(firestore) : disableNetwork(firestore));
  });
  if (!connectivity.isOnline()) void disableNetwork(firestore);

  return {
    getDocument: ({ path, schema }) =>
      runRequest(connectivity, async () =>
        parseDocument(schema, await getDocFromServer(doc(firestore, path))),
      ),
    listDocuments: (spec) =>
      runRequest(connectivity, async () =>
        parseQuery(spec.schema, await getDocsFromServer(createQuery(firestore, spec))),
      ),
    watchDocument: ({ path, schema }, observer) =>
      onSnapshot(
        doc(firestore, path),
        LISTEN_OPTIONS,
        createSnapshotObserver(
          (snapshot: DocumentSnapshot) => parseDocument(schema, snapshot),
          observer,
        ),
      ),
    watchQuery: (spec, observer) =>
      onSnapshot(
        createQuery(firestore, spec),
        LISTEN_OPTIONS,
        createSnapshotObserver(
          (snapshot: QuerySnapshot) => parseQuery(spec.schema, snapshot),
          observer,
        ),
      ),
    setDocument: (path, fields) =>
      runRequest(connectivity, () =>
        setDoc(doc(firestore, path), toFirestoreFields(fields), { merge: true }),
      ),
    deleteDocument: (path) => runRequest(connectivity, () => deleteDoc(doc(firestore, path))),
  };
}
