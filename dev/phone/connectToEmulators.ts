import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { initializeFirebase, type FirebaseClients } from '@/services/firebase/initializeFirebase';

import { DEV_PROJECT_ID, PORT_OFFSETS } from '../ports';

export function connectToEmulators(
  host: string,
  portBase: number,
  persistence: Persistence,
): FirebaseClients {
  const clients = initializeFirebase({ apiKey: 'local', projectId: DEV_PROJECT_ID }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${portBase + PORT_OFFSETS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, portBase + PORT_OFFSETS.firestore);
  connectFunctionsEmulator(clients.functions, host, portBase + PORT_OFFSETS.functions);
  return { ...clients, firestoreOrigin: `http://${host}:${portBase + PORT_OFFSETS.firestore}` };
}
