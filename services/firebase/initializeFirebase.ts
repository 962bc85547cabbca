import { REGION } from '@inkfold/core/appIdentity';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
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
    functions: getFunctions(app, REGION),
  };
}
