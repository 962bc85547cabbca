import { AppError, getErrorCode } from '@inkfold/core/errors';
import {
  collection,
  deleteDoc,
  doc,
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
import type { z } from 'zod/v4';

import { SERVER_TIME, type Database, type Observer, type QuerySpec } from '../Database';
import type { Unsubscribe } from '../Unsubscribe';
import { runRequest } from './runRequest';
import type { ServerConnectivity } from './ServerConnectivity';
import { StreamSupervisor } from './StreamSupervisor';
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
 * waits for the server until its first confirmed snapshot, and again after each cached one. It
 * reports `timeout` if a wait lasts too long, and keeps listening.
 */
function watchSnapshots<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  connectivity: ServerConnectivity,
  streams: StreamSupervisor,
  listen: (onNext: (snapshot: Snapshot) => void, onError: (error: unknown) => void) => Unsubscribe,
  parseSnapshot: (snapshot: Snapshot) => Value,
  observer: Observer<Value>,
): Unsubscribe {
  function startWaiting(): () => void {
    const stopTracking = connectivity.trackResponse();
    const cancelTimeout = streams.startTimeout(() =>
      observer.onError(new AppError('timeout', 'The listener has no confirmed snapshot')),
    );
    return () => {
      stopTracking();
      cancelTimeout();
    };
  }

  let stopWaiting = startWaiting();

  function handleError(error: unknown): void {
    stopWaiting();
    observer.onError(toAppError(error));
  }

  function handleSnapshot(snapshot: Snapshot): void {
    const { fromCache, hasPendingWrites } = snapshot.metadata;
    stopWaiting();
    if (fromCache) stopWaiting = startWaiting();
    if (fromCache || hasPendingWrites) return;
    try {
      observer.onValue(parseSnapshot(snapshot));
    } catch (error) {
      handleError(error);
    }
  }

  const unsubscribe = listen(handleSnapshot, handleError);
  return () => {
    stopWaiting();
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
  const streams = new StreamSupervisor(firestore, connectivity);

  async function runStreamRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    try {
      return await runRequest(connectivity, sendRequest);
    } catch (error) {
      if (getErrorCode(error) === 'timeout') streams.restartStreams();
      throw error;
    }
  }

  return {
    getDocument: ({ path, schema }) =>
      runStreamRequest(async () =>
        parseDocument(schema, await getDocFromServer(doc(firestore, path))),
      ),
    listDocuments: (spec) =>
      runStreamRequest(async () =>
        parseQuery(spec.schema, await getDocsFromServer(createQuery(firestore, spec))),
      ),
    watchDocument: ({ path, schema }, observer) =>
      watchSnapshots(
        connectivity,
        streams,
        (onNext, onError) => onSnapshot(doc(firestore, path), LISTEN_OPTIONS, onNext, onError),
        (snapshot: DocumentSnapshot) => parseDocument(schema, snapshot),
        observer,
      ),
    watchQuery: (spec, observer) =>
      watchSnapshots(
        connectivity,
        streams,
        (onNext, onError) =>
          onSnapshot(createQuery(firestore, spec), LISTEN_OPTIONS, onNext, onError),
        (snapshot: QuerySnapshot) => parseQuery(spec.schema, snapshot),
        observer,
      ),
    setDocument: (path, fields) =>
      runStreamRequest(() =>
        setDoc(doc(firestore, path), toFirestoreFields(fields), { merge: true }),
      ),
    setDocuments: (fieldsByPath) =>
      runStreamRequest(() => {
        const batch = writeBatch(firestore);
        for (const [path, fields] of Object.entries(fieldsByPath)) {
          batch.set(doc(firestore, path), toFirestoreFields(fields), { merge: true });
        }
        return batch.commit();
      }),
    deleteDocument: (path) => runStreamRequest(() => deleteDoc(doc(firestore, path))),
  };
}
