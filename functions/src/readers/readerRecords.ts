import type { Circle } from '@inkfold/core/documents/circle';
import { getEmailReaderLimit } from '@inkfold/core/plans/entitlements';
import { sortBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { findDocument, listDocuments } from '../database/documents';
import type { ReaderRecord } from '../database/serverDocuments';
import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from '../shared/getKeyedHash';

/** A TTL policy deletes a document up to a day late. */
function isExpired({ deleteAt }: ReaderRecord, now: number): boolean {
  return deleteAt !== null && deleteAt <= now;
}

export async function findReader(
  { db, getNow }: FunctionServices,
  readerId: string,
  transaction?: Transaction,
): Promise<ReaderRecord | null> {
  const reader = await findDocument(db.emailReaders.doc(readerId), transaction);
  return reader && !isExpired(reader, getNow()) ? reader : null;
}

/** Returns the confirmed readers in the order of their confirmation, and then the others. */
export async function listReaders(
  { db, getNow }: FunctionServices,
  circleId: string,
  transaction?: Transaction,
): Promise<ReaderRecord[]> {
  const query = db.emailReaders.where('circleId', '==', circleId);
  const readers = await listDocuments(query, transaction);
  return sortBy(
    readers.filter((reader) => !isExpired(reader, getNow())),
    [({ confirmedAt }) => confirmedAt ?? Infinity, 'createdAt'],
  );
}

/** Returns those of `listReaders` who get the next issue. After a plan ends, the earliest ones do. */
export function selectActiveReaders(circle: Circle, readers: ReaderRecord[]): ReaderRecord[] {
  return readers
    .filter(({ confirmedAt }) => confirmedAt !== null)
    .slice(0, getEmailReaderLimit(circle));
}

export function getRefusalReference(
  services: FunctionServices,
  { circleId, email }: Pick<ReaderRecord, 'circleId' | 'email'>,
) {
  return services.db.readerRefusals.doc(
    getKeyedHash(services, 'readerRefusal', `${circleId}:${email}`),
  );
}
