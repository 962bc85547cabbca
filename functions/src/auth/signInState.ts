import { instantSchema } from '@inkfold/core/primitives';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from '../shared/getKeyedHash';

/** `signInCodes/{emailHash}`. The TTL policy on `deleteAt` removes it. */
export const signInStateSchema = z.object({
  /** When codes were requested in the last 24 hours, in epoch milliseconds, oldest first. */
  requestTimes: z.array(z.number()).default([]),
  /** Null before the first mail is sent, and after the code is used. */
  code: z
    .object({ hash: z.string(), expiresAt: instantSchema, failedAttemptCount: z.number() })
    .nullable()
    .default(null),
});

export function getEmailHash(services: FunctionServices, email: string): string {
  return getKeyedHash(services, 'email', email);
}

export function getCodeHash(services: FunctionServices, email: string, code: string): string {
  return getKeyedHash(services, 'signInCode', `${code}:${email}`);
}

export function getSignInStateReference(
  services: FunctionServices,
  email: string,
): DocumentReference {
  return services.firestore.doc(`signInCodes/${getEmailHash(services, email)}`);
}
