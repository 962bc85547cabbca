import { randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@inkfold/core/invites/inviteCode';
import { idSchema, instantSchema } from '@inkfold/core/primitives';
import { DAY_MS } from '@inkfold/core/time/durations';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseSnapshot } from '../database/documents';

/** For this long an expired code is reported as expired, and afterwards as unknown. */
const EXPIRED_RETENTION_MS = 180 * DAY_MS;

/** `invites/{code}`. Clients cannot read it. The TTL policy on `deleteAt` removes it. */
export const inviteRecordSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  kind: z.enum(['member', 'gift']),
  /** False once the code has been replaced. */
  isCurrent: z.boolean(),
  /** Null for a gift code, and for a guest code, which ends when its edition closes. */
  expiresAt: instantSchema.nullable(),
});
export type InviteRecord = z.infer<typeof inviteRecordSchema>;

function createCode(): string {
  const getCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, getCharacter).join('');
}

export function getExpiryFields(expiresAt: number | null) {
  return expiresAt === null
    ? { expiresAt: null, deleteAt: null }
    : { expiresAt: new Date(expiresAt), deleteAt: new Date(expiresAt + EXPIRED_RETENTION_MS) };
}

export function isInviteExpired({ isCurrent, expiresAt }: InviteRecord, now: number): boolean {
  return !isCurrent || (expiresAt !== null && now >= expiresAt);
}

export async function findCurrentInvite(
  firestore: Firestore,
  { circleId, kind }: Pick<InviteRecord, 'circleId' | 'kind'>,
  transaction: Transaction,
): Promise<InviteRecord | null> {
  const { docs } = await transaction.get(
    firestore
      .collection('invites')
      .where('circleId', '==', circleId)
      .where('kind', '==', kind)
      .where('isCurrent', '==', true),
  );
  return docs[0] ? parseSnapshot(inviteRecordSchema, docs[0]) : null;
}

/** Returns the current invite. Creates one from `fields` if none is valid or `shouldReplace` is set. */
export async function getOrCreateInvite(
  firestore: Firestore,
  fields: Pick<InviteRecord, 'circleId' | 'kind' | 'expiresAt'>,
  { now, shouldReplace }: { now: number; shouldReplace: boolean },
  transaction: Transaction,
): Promise<InviteRecord> {
  const current = await findCurrentInvite(firestore, fields, transaction);
  if (current && !shouldReplace && !isInviteExpired(current, now)) return current;

  if (current) {
    const reference = firestore.doc(`invites/${current.id}`);
    transaction.update(reference, { isCurrent: false, ...getExpiryFields(now) });
  }
  const code = createCode();
  // On a code collision `create` fails, and so never redirects another circle's code.
  transaction.create(firestore.doc(`invites/${code}`), {
    ...fields,
    isCurrent: true,
    ...getExpiryFields(fields.expiresAt),
  });
  return { ...fields, id: code, isCurrent: true };
}
