import { AppError } from '@inkfold/core/errors';
import { HOUR_MS, MINUTE_MS } from '@inkfold/core/time/durations';

import { findDocument } from '../database/documents';
import type { InviteRecord } from '../database/serverDocuments';
import type { FunctionServices } from '../services/FunctionServices';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';

const USER_GUESS_LIMIT: RateLimit = {
  name: 'inviteGuessUser',
  limit: 10,
  windowMs: 15 * MINUTE_MS,
};

/** Allows 300 users behind one address two mistyped codes each. */
const NETWORK_GUESS_LIMIT: RateLimit = {
  name: 'inviteGuessNetwork',
  limit: 600,
  windowMs: HOUR_MS,
};

/** Returns the record of `code`, expired or not. Only unknown codes count against the rate limits. */
export async function lookUpInvite(
  services: FunctionServices,
  code: string,
  { userId, network }: { userId: string; network: string },
): Promise<InviteRecord> {
  const undoUserGuess = await consumeRateLimit(services, USER_GUESS_LIMIT, userId);
  const undoNetworkGuess = await consumeRateLimit(services, NETWORK_GUESS_LIMIT, network);
  const invite = await findDocument(services.db.invites.doc(code));
  if (invite === null) throw new AppError('inviteUnknown', 'code matches no invite');
  await Promise.all([undoUserGuess(), undoNetworkGuess()]);
  return invite;
}
