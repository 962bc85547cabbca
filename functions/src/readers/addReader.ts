import {
  READER_CONFIRMATION_DAYS,
  type addEmailReaderContract,
  type orderEmailCopyContract,
} from '@inkfold/core/contracts/emailReaders';
import { AppError } from '@inkfold/core/errors';
import { getEmailReaderLimit } from '@inkfold/core/plans/entitlements';
import { DAY_MS } from '@inkfold/core/time/durations';
import type { Transaction } from 'firebase-admin/firestore';

import { findDocument } from '../database/documents';
import type { ReaderRecord } from '../database/serverDocuments';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { findReader, getRefusalReference, listReaders } from './readerRecords';
import { sendConfirmation } from './sendConfirmation';

function getConfirmationDeadline(now: number): number {
  return now + READER_CONFIRMATION_DAYS * DAY_MS;
}

/** Restarts the time within which an unconfirmed reader can confirm. */
export function extendConfirmationDeadline(
  services: FunctionServices,
  readerId: string,
): Promise<void> {
  const { db, getNow } = services;
  return db.runTransaction(async (transaction) => {
    const reader = await findReader(services, readerId, transaction);
    if (reader?.confirmedAt !== null) return;
    const deleteAt = new Date(getConfirmationDeadline(getNow()));
    transaction.update(db.emailReaders.doc(readerId), { deleteAt });
  });
}

function isDuplicate(reader: ReaderRecord, other: ReaderRecord): boolean {
  const isSameMember = reader.isOwnCopy && other.isOwnCopy && reader.addedBy === other.addedBy;
  return isSameMember || reader.email === other.email;
}

async function assertReaderAllowed(
  services: FunctionServices,
  reader: ReaderRecord,
  limit: number,
  transaction: Transaction,
): Promise<void> {
  const { circleId } = reader;
  const readers = await listReaders(services, circleId, transaction);
  if (readers.some((other) => isDuplicate(reader, other))) {
    throw new AppError('readerExists', `circleId ${circleId} already has this reader`);
  }
  if (readers.length >= limit) {
    throw new AppError('readerLimit', `circleId ${circleId} has ${limit} readers`, { limit });
  }
  if (await findDocument(getRefusalReference(services, reader), transaction)) {
    throw new AppError('readerRefused', `The address has refused circleId ${circleId}`);
  }
}

/** Adds a reader named in the request, or else the caller's own copy, and asks for confirmation. */
export async function addReader(
  services: FunctionServices,
  { userId, request }: Call<typeof addEmailReaderContract> | Call<typeof orderEmailCopyContract>,
): Promise<void> {
  const { db } = services;
  const now = services.getNow();
  const isOwnCopy = !('name' in request);
  const requireAccess = isOwnCopy ? requireMember : requireEditor;
  const reference = db.emailReaders.doc();

  const { access, reader } = await db.runTransaction(async (transaction) => {
    const access = await requireAccess(db, request.circleId, userId, transaction);
    const reader: ReaderRecord = {
      name: access.membership.displayName,
      ...request,
      id: reference.id,
      addedBy: userId,
      isOwnCopy,
      createdAt: now,
      confirmedAt: null,
      delivery: null,
      deliveryDueAt: null,
      deleteAt: getConfirmationDeadline(now),
    };
    await assertReaderAllowed(services, reader, getEmailReaderLimit(access.circle), transaction);
    transaction.create(reference, reader);
    return { access, reader };
  });

  try {
    await sendConfirmation(services, access, reader);
  } catch (error) {
    await reference.delete();
    throw error;
  }
}
