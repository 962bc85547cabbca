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
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';

import { SERVER_TIME, type Database, type Observer, type QuerySpec } from '../Database';
import type { Unsubscribe } from '../Unsubscribe';
import { runRequest } from './runRequest';
import type { ServerConnectivity } from './ServerConnectivity';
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

/**
 * Drops snapshots from the SDK's memory cache, which is empty after an offline start. The listener
 * waits for the server until its first confirmed snapshot, and again after each cached one.
 */
function watchSnapshots<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  connectivity: ServerConnectivity,
  listen: (onNext: (snapshot: Snapshot) => void, onError: (error: unknown) => void) => Unsubscribe,
  parseSnapshot: (snapshot: Snapshot) => Value,
  observer: Observer<Value>,
): Unsubscribe {
  let stopTracking = connectivity.trackResponse();

  function handleError(error: unknown): void {
    stopTracking();
    observer.onError(toAppError(error));
  }

  function handleSnapshot(snapshot: Snapshot): void {
    const { fromCache, hasPendingWrites } = snapshot.metadata;
    stopTracking();
    if (fromCache) stopTracking = connectivity.trackResponse();
    if (fromCache || hasPendingWrites) return;
    try {
      observer.onValue(parseSnapshot(snapshot));
    } catch (error) {
      handleError(error);
    }
  }

  const unsubscribe = listen(handleSnapshot, handleError);
  return () => {
    stopTracking();
    unsubscribe();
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

export function createDatabase(firestore: Firestore, connectivity: ServerConnectivity): Database {
  // On its own, the SDK reconnects after a backoff of up to 60 s, and waits minutes for a stream that hangs.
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
      watchSnapshots(
        connectivity,
        (onNext, onError) => onSnapshot(doc(firestore, path), LISTEN_OPTIONS, onNext, onError),
        (snapshot: DocumentSnapshot) => parseDocument(schema, snapshot),
        observer,
      ),
    watchQuery: (spec, observer) =>
      watchSnapshots(
        connectivity,
        (onNext, onError) =>
          onSnapshot(createQuery(firestore, spec), LISTEN_OPTIONS, onNext, onError),
        (snapshot: QuerySnapshot) => parseQuery(spec.schema, snapshot),
        observer,
      ),
    setDocument: (path, fields) =>
      runRequest(connectivity, () =>
        setDoc(doc(firestore, path), toFirestoreFields(fields), { merge: true }),
      ),
    setDocuments: (fieldsByPath) =>
      runRequest(connectivity, () => {
        const batch = writeBatch(firestore);
        for (const [path, fields] of Object.entries(fieldsByPath)) {
          batch.set(doc(firestore, path), toFirestoreFields(fields), { merge: true });
        }
        return batch.commit();
      }),
    deleteDocument: (path) => runRequest(connectivity, () => deleteDoc(doc(firestore, path))),
  };
}
