import type { User } from '@inkfold/core/documents/user';
import type { Transaction } from 'firebase-admin/firestore';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from '../shared/getKeyedHash';

export function getEmailHash(services: FunctionServices, email: string): string {
  return getKeyedHash(services, 'email', email);
}

export function getEmailIndexReference(services: FunctionServices, email: string) {
  return services.db.emails.doc(getEmailHash(services, email));
}

export async function findUserByEmail(
  services: FunctionServices,
  email: string,
  transaction?: Transaction,
): Promise<User | null> {
  const index = await findDocument(getEmailIndexReference(services, email), transaction);
  // The index can outlive its user while an account deletion is in progress.
  return index && findDocument(services.db.users.doc(index.userId), transaction);
}
