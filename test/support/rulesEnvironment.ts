import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  where,
  writeBatch,
} from 'firebase/firestore';

import { getPort, LOOPBACK_HOST } from '../../dev/environment';
import { BASE_DOCUMENTS } from './rulesDocuments';

export const ALLOWED = 'allowed';
export const DENIED = 'permission-denied';

let environment;
const firestoreByUserId = new Map();

// The SDK logs each denied write as an error.
setLogLevel('silent');

beforeAll(async () => {
  const projectId = `demo-inkfold-rules-${process.env.JEST_WORKER_ID}`;
  environment = await initializeTestEnvironment({
    projectId,
    firestore: {
      host: LOOPBACK_HOST,
      port: getPort('firestore'),
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

afterAll(() => environment.cleanup());

/** Replaces the database with `BASE_DOCUMENTS` and `documents`, both keyed by path. Null omits a document. */
export async function seedDocuments(documents = {}) {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries({ ...BASE_DOCUMENTS, ...documents })) {
      if (data) batch.set(doc(firestore, path), data);
    }
    return batch.commit();
  });
}

function getFirestoreAs(userId) {
  if (!firestoreByUserId.has(userId)) {
    const context =
      userId === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId);
    firestoreByUserId.set(userId, context.firestore());
  }
  return firestoreByUserId.get(userId);
}

function getOutcome(request) {
  return request.then(
    () => ALLOWED,
    (error) => error.code,
  );
}

// Each function resolves to `ALLOWED` or to the code of the error.

export function getAs(userId, path) {
  return getOutcome(getDoc(doc(getFirestoreAs(userId), path)));
}

export function listAs(userId, path, equalityFilters, ...constraints) {
  const filters = Object.entries(equalityFilters).map(([field, value]) =>
    where(field, '==', value),
  );
  return getOutcome(
    getDocs(query(collection(getFirestoreAs(userId), path), ...filters, ...constraints)),
  );
}

export function setAs(userId, path, data) {
  return getOutcome(setDoc(doc(getFirestoreAs(userId), path), data));
}

export function mergeAs(userId, path, data) {
  return getOutcome(setDoc(doc(getFirestoreAs(userId), path), data, { merge: true }));
}

export function deleteAs(userId, path) {
  return getOutcome(deleteDoc(doc(getFirestoreAs(userId), path)));
}
