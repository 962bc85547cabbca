import type { Contract, RequestInput } from '@inkfold/core/contracts/Contract';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import type { Connectivity } from '../Connectivity';
import type { FirebaseServices } from '../Services';
import { createDatabase } from './createDatabase';
import type { FirebaseClients } from './initializeFirebase';
import { probeFirestore } from './probeFirestore';
import { REQUEST_TIMEOUT_MS, runRequest } from './runRequest';
import { ServerConnectivity } from './ServerConnectivity';

/** A request body of this many characters takes seconds to send on a weak connection. */
const MIN_UPLOAD_LENGTH = 50_000;

export function createFirebaseServices(
  { auth, firestore, firestoreOrigin, functions }: FirebaseClients,
  deviceConnectivity: Connectivity,
): FirebaseServices {
  const { projectId = '' } = firestore.app.options;
  const connectivity = new ServerConnectivity(deviceConnectivity, () =>
    probeFirestore(firestoreOrigin, projectId),
  );
  return {
    auth: {
      watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
      async signInWithToken(customToken) {
        await runRequest(connectivity, () => signInWithCustomToken(auth, customToken));
      },
      signOut: () => signOut(auth),
    },
    backend: {
      call<C extends Contract>(contract: C, request: RequestInput<C>) {
        const { name, timeoutMs = REQUEST_TIMEOUT_MS } = contract;
        const callFunction = httpsCallable(functions, name, { timeout: timeoutMs });
        // The SDK would send an undefined field as null, which an optional field rejects.
        const json = JSON.stringify(request ?? null);
        const responseSchema: C['response'] = contract.response;
        return runRequest(
          connectivity,
          async () => responseSchema.parse((await callFunction(JSON.parse(json))).data),
          { timeoutMs, isUpload: json.length >= MIN_UPLOAD_LENGTH },
        );
      },
    },
    connectivity,
    database: createDatabase(firestore, connectivity),
  };
}
