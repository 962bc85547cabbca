import { randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@inkfold/core/invites/inviteCode';
import { DAY_MS } from '@inkfold/core/time/durations';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import type { InviteRecord } from '../database/serverDocuments';

/** For this long an expired code is reported as expired, and afterwards as unknown. */
const EXPIRED_RETENTION_MS = 180 * DAY_MS;

function createCode(): string {
  const getCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, getCharacter).join('');
}

/** Returns the update that makes an invite expire at `expiresAt`. */
export function getExpiryFields(expiresAt: number) {
  return { expiresAt: new Date(expiresAt), deleteAt: new Date(expiresAt + EXPIRED_RETENTION_MS) };
}

export function isInviteExpired({ isCurrent, expiresAt }: InviteRecord, now: number): boolean {
  return !isCurrent || (expiresAt !== null && now >= expiresAt);
}

export async function findCurrentInvite(
  db: Database,
  { circleId, kind }: Pick<InviteRecord, 'circleId' | 'kind'>,
  transaction: Transaction,
): Promise<InviteRecord | null> {
  const { docs } = await transaction.get(
    db.invites
      .where('circleId', '==', circleId)
      .where('kind', '==', kind)
      .where('isCurrent', '==', true),
  );
  return docs[0]?.data() ?? null;
}

/** Returns the current invite. Creates one from `fields` if none is valid or `shouldReplace` is set. */
export async function getOrCreateInvite(
  db: Database,
  fields: Pick<InviteRecord, 'circleId' | 'kind' | 'expiresAt'>,
  { now, shouldReplace }: { now: number; shouldReplace: boolean },
  transaction: Transaction,
): Promise<InviteRecord> {
  const current = await findCurrentInvite(db, fields, transaction);
  if (current && !shouldReplace && !isInviteExpired(current, now)) return current;

  if (current) {
    const reference = db.invites.doc(current.id);
    transaction.update(reference, { isCurrent: false, ...getExpiryFields(now) });
    transaction.update(db.circles.doc(fields.circleId), {
      inviteRevision: FieldValue.increment(1),
    });
  }
  const deleteAt = fields.expiresAt === null ? null : fields.expiresAt + EXPIRED_RETENTION_MS;
  const invite = { ...fields, id: createCode(), isCurrent: true, deleteAt };
  // On a code collision `create` fails, and so never redirects another circle's code.
  transaction.create(db.invites.doc(invite.id), invite);
  return invite;
}
