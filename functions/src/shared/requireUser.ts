import { userSchema, type User } from '@inkfold/core/documents/user';
import { AppError } from '@inkfold/core/errors';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseSnapshot } from './documents';

/** An ID token stays valid for up to an hour after its account is deleted; this rejects it. */
export async function requireUser(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const [snapshot] = await (transaction ?? firestore).getAll(firestore.doc(`users/${userId}`));
  if (!snapshot?.exists) throw new AppError('unauthenticated', `users/${userId} does not exist`);
  return parseSnapshot(userSchema, snapshot);
}
