import type {
  confirmEmailChangeContract,
  requestEmailChangeContract,
} from '@inkfold/core/contracts/auth';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import { AppError } from '@inkfold/core/errors';
import { DELETION_PATH } from '@inkfold/core/legal/legalTexts';
import { DAY_MS } from '@inkfold/core/time/durations';

import type { FunctionServices } from '../services/FunctionServices';
import { requireUser } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { consumeCode } from './consumeCode';
import { findUserByEmail, getEmailIndexReference } from './emailIndex';
import { sendCode } from './sendCode';

/** For a user, across all addresses. */
const EMAIL_CHANGE_LIMIT: RateLimit = { name: 'emailChange', limit: 20, windowMs: DAY_MS };

/** Returns null unless `email` is the address of `userId`. */
async function findOwnEmailRevision(
  services: FunctionServices,
  userId: string,
  email: string,
): Promise<number | null> {
  const owner = await findUserByEmail(services, email);
  return owner?.id === userId ? (owner.emailRevision ?? 0) : null;
}

export async function requestEmailChange(
  services: FunctionServices,
  { userId, request: { email, language } }: Call<typeof requestEmailChangeContract>,
  network: string,
): Promise<ResponseOf<typeof requestEmailChangeContract>> {
  await requireUser(services.db, userId);
  await consumeRateLimit(services, EMAIL_CHANGE_LIMIT, userId);
  const emailRevision = await findOwnEmailRevision(services, userId, email);
  if (emailRevision === null) {
    await sendCode(services, { purpose: 'emailChange', email, userId }, language, network);
  }
  return { emailRevision };
}

/** Returns the user's new `emailRevision`. The user id stays, so nothing else refers to the address. */
function moveEmailIndex(services: FunctionServices, userId: string, email: string) {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const { emailRevision = 0 } = await requireUser(db, userId, transaction);
    const owner = await findUserByEmail(services, email, transaction);
    if (owner?.id === userId) return emailRevision;
    if (owner) {
      const deletionUrl = services.getLinkSettings().origin + DELETION_PATH;
      throw new AppError('emailTaken', 'email belongs to another user', { deletionUrl });
    }

    const previousEntries = await transaction.get(db.emails.where('userId', '==', userId));
    for (const { ref } of previousEntries.docs) transaction.delete(ref);
    transaction.set(getEmailIndexReference(services, email), { userId });
    transaction.update(db.users.doc(userId), { emailRevision: emailRevision + 1 });
    return emailRevision + 1;
  });
}

export async function confirmEmailChange(
  services: FunctionServices,
  { userId, request: { email, code } }: Call<typeof confirmEmailChangeContract>,
  network: string,
): Promise<ResponseOf<typeof confirmEmailChangeContract>> {
  // The retry after a lost response finds its code used, and the change made.
  const currentRevision = await findOwnEmailRevision(services, userId, email);
  if (currentRevision !== null) return { emailRevision: currentRevision };

  await consumeCode(services, { purpose: 'emailChange', email, userId }, code, network);
  return { emailRevision: await moveEmailIndex(services, userId, email) };
}
