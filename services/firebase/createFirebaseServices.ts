import type { Contract, RequestInput } from '@inkfold/core/contracts/Contract';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import type { Connectivity } from '../Connectivity';
import type { FirebaseServices } from '../Services';
import { createDatabase } from './createDatabase';
import type { FirebaseClients } from './initializeFirebase';
import { REQUEST_TIMEOUT_MS, runRequest } from './runRequest';

export function createFirebaseServices(
  { auth, firestore, functions }: FirebaseClients,
  connectivity: Connectivity,
): FirebaseServices {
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
        const data: unknown = JSON.parse(JSON.stringify(request ?? null));
        const responseSchema: C['response'] = contract.response;
        return runRequest(
          connectivity,
          async () => responseSchema.parse((await callFunction(data)).data),
          timeoutMs,
        );
      },
    },
    database: createDatabase(firestore, connectivity),
  };
}
