import type { Circle } from '@inkfold/core/documents/circle';
import { parseInviteCode } from '@inkfold/core/invites/inviteCode';
import { HOUR_MS } from '@inkfold/core/time/durations';

import { isInviteExpired } from '../circles/inviteRecords';
import { findDocument } from '../database/documents';
import type { PageRequest } from '../links/PageRoute';
import type { FunctionServices } from '../services/FunctionServices';
import { getClientNetwork } from '../shared/getClientNetwork';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';

export const GUESS_RATE_LIMIT: RateLimit = {
  name: 'linkGuessNetwork',
  limit: 300,
  windowMs: HOUR_MS,
};

export type InviteLink =
  | { kind: 'unknown' }
  | { kind: 'expired' }
  | { kind: 'member' | 'guest' | 'gift'; code: string; circle: Circle };

/** Reads the route's `code`. Throws `rateLimited` after too many unknown codes from one network. */
export async function lookUpLink(
  services: FunctionServices,
  { params, rawRequest }: PageRequest,
): Promise<InviteLink> {
  const { db } = services;
  const code = parseInviteCode(`/join/${params.code}`);
  if (!code) return { kind: 'unknown' };
  const undoGuess = await consumeRateLimit(
    services,
    GUESS_RATE_LIMIT,
    getClientNetwork(rawRequest),
  );
  const invite = await findDocument(db.invites.doc(code));
  if (!invite) return { kind: 'unknown' };

  const [circle] = await Promise.all([findDocument(db.circles.doc(invite.circleId)), undoGuess()]);
  if (!circle || isInviteExpired(invite, services.getNow())) return { kind: 'expired' };
  if (invite.kind === 'gift') return { kind: 'gift', code, circle };
  return { kind: circle.isSpecialEdition ? 'guest' : 'member', code, circle };
}
