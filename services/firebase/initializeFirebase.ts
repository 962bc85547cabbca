import { REGION } from '@inkfold/core/appIdentity';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  /** Where the REST API of `firestore` is served. */
  firestoreOrigin: string;
  functions: Functions;
}

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    firestoreOrigin: 'https://firestore.googleapis.com',
    functions: getFunctions(app, REGION),
  };
}
