import { hasAcceptedTerms, type User } from '@inkfold/core/documents/user';

import type { FunctionServices } from '../services/FunctionServices';

/** Keeps an earlier acceptance of `termsVersion`, and one of a later version. */
export async function recordAcceptedTerms(
  { db, getNow }: FunctionServices,
  user: User,
  termsVersion: number,
): Promise<void> {
  if (hasAcceptedTerms(user, termsVersion)) return;
  await db.users.doc(user.id).update({
    acceptedTerms: { version: termsVersion, acceptedAt: new Date(getNow()) },
  });
}
