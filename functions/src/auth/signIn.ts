import { randomUUID } from 'node:crypto';

import {
  SIGN_IN_RESEND_SECONDS,
  type requestSignInCodeContract,
  type verifySignInCodeContract,
} from '@inkfold/core/contracts/auth';
import type { RequestOf, ResponseOf } from '@inkfold/core/contracts/Contract';
import type { User } from '@inkfold/core/documents/user';

import type { FunctionServices } from '../services/FunctionServices';
import type { PublicCall } from '../shared/createCallable';
import { getClientNetwork } from '../shared/getClientNetwork';
import { consumeCode } from './consumeCode';
import { findUserByEmail, getEmailIndexReference } from './emailIndex';
import { recordAcceptedTerms } from './recordAcceptedTerms';
import { sendCode } from './sendCode';

export async function requestSignInCode(
  services: FunctionServices,
  { request: { email, language }, rawRequest }: PublicCall<typeof requestSignInCodeContract>,
): Promise<ResponseOf<typeof requestSignInCodeContract>> {
  await sendCode(services, { purpose: 'signIn', email }, language, getClientNetwork(rawRequest));
  return { resendAfterSeconds: SIGN_IN_RESEND_SECONDS };
}

/** A transaction, because a concurrent `confirmEmailChange` can claim the same address. */
function getOrCreateUser(
  services: FunctionServices,
  { email, language, timeZone }: RequestOf<typeof verifySignInCodeContract>,
): Promise<User> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const existingUser = await findUserByEmail(services, email, transaction);
    if (existingUser) return existingUser;

    const user: User = {
      id: randomUUID(),
      displayName: '',
      birthday: null,
      language,
      timeZone,
      mutedNotifications: [],
      plan: 'none',
      planOwnerOf: [],
      createdAt: services.getNow(),
    };
    transaction.set(getEmailIndexReference(services, email), { userId: user.id });
    transaction.create(db.users.doc(user.id), user);
    return user;
  });
}

export async function verifySignInCode(
  services: FunctionServices,
  { request, rawRequest }: PublicCall<typeof verifySignInCodeContract>,
): Promise<ResponseOf<typeof verifySignInCodeContract>> {
  const { email, code, termsVersion = 0 } = request;
  await consumeCode(services, { purpose: 'signIn', email }, code, getClientNetwork(rawRequest));
  const user = await getOrCreateUser(services, request);
  await recordAcceptedTerms(services, user, termsVersion);
  const customToken = await services.auth.createCustomToken(user.id);
  return { customToken, emailRevision: user.emailRevision ?? 0 };
}
