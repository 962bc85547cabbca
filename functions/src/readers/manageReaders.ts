import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type {
  listEmailReadersContract,
  ReaderStatus,
  removeEmailReaderContract,
  resendReaderMailContract,
  setEmailReaderFormatContract,
} from '@inkfold/core/contracts/emailReaders';
import { getMembershipId, isEditorRole, type Membership } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocumentsById } from '../database/documents';
import type { ReaderRecord } from '../database/serverDocuments';
import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { extendConfirmationDeadline } from './addReader';
import { enqueueMailTask } from './queueIssueMails';
import { findReader, listReaders, selectActiveReaders } from './readerRecords';
import { sendConfirmation } from './sendConfirmation';

function canManageReader({ role, userId }: Membership, reader: ReaderRecord): boolean {
  return isEditorRole(role) || (reader.isOwnCopy && reader.addedBy === userId);
}

async function requireManagedReader(
  services: FunctionServices,
  { userId, request: { circleId, readerId } }: Call<typeof removeEmailReaderContract>,
  transaction: Transaction,
) {
  const access = await requireMember(services.db, circleId, userId, transaction);
  const reader = await findReader(services, readerId, transaction);
  if (reader?.circleId !== circleId) {
    throw new AppError('notFound', `circleId ${circleId} has no readerId ${readerId}`);
  }
  if (!canManageReader(access.membership, reader)) {
    throw new AppError('editorRequired', `readerId ${readerId} is not the caller's own copy`);
  }
  return { access, reader, reference: services.db.emailReaders.doc(readerId) };
}

function getStatus(reader: ReaderRecord, activeReaders: ReaderRecord[]): ReaderStatus {
  if (reader.confirmedAt === null) return 'unconfirmed';
  if (!activeReaders.includes(reader)) return 'paused';
  return reader.delivery?.status ?? 'confirmed';
}

export async function listEmailReaders(
  services: FunctionServices,
  { userId, request: { circleId } }: Call<typeof listEmailReadersContract>,
): Promise<ResponseOf<typeof listEmailReadersContract>> {
  const { db } = services;
  const { circle, membership } = await requireMember(db, circleId, userId);
  const records = await listReaders(services, circleId);
  const activeReaders = selectActiveReaders(circle, records);
  const creators = await getDocumentsById(
    db.memberships,
    records.map(({ addedBy }) => getMembershipId(circleId, addedBy)),
  );
  const readers = records.map((reader) => {
    const creator = creators.get(getMembershipId(circleId, reader.addedBy));
    return {
      id: reader.id,
      name: reader.isOwnCopy && creator ? creator.displayName : reader.name,
      email: canManageReader(membership, reader) ? reader.email : null,
      memberId: reader.isOwnCopy ? reader.addedBy : null,
      addedByName: creator?.displayName ?? null,
      paperSize: reader.paperSize,
      isLargePrint: reader.isLargePrint,
      status: getStatus(reader, activeReaders),
      issueNumber: reader.delivery?.issueNumber ?? null,
      willRetry: reader.deliveryDueAt !== null,
    };
  });
  return { readers };
}

export function setEmailReaderFormat(
  services: FunctionServices,
  call: Call<typeof setEmailReaderFormatContract>,
): Promise<void> {
  const { paperSize, isLargePrint } = call.request;
  return services.db.runTransaction(async (transaction) => {
    const { reference } = await requireManagedReader(services, call, transaction);
    transaction.update(reference, { paperSize, isLargePrint });
  });
}

export function removeEmailReader(
  services: FunctionServices,
  call: Call<typeof removeEmailReaderContract>,
): Promise<void> {
  return services.db.runTransaction(async (transaction) => {
    const { reference } = await requireManagedReader(services, call, transaction);
    transaction.delete(reference);
  });
}

export async function resendReaderMail(
  services: FunctionServices,
  call: Call<typeof resendReaderMailContract>,
): Promise<void> {
  const { access, reader } = await services.db.runTransaction(async (transaction) => {
    const result = await requireManagedReader(services, call, transaction);
    const { delivery } = result.reader;
    if (delivery?.status === 'failed') {
      transaction.update(result.reference, {
        delivery: { ...delivery, status: 'sending', attemptCount: 0 },
        deliveryDueAt: new Date(services.getNow()),
      });
    }
    return result;
  });
  if (reader.delivery?.status === 'failed') {
    await enqueueMailTask(services, reader.delivery.issueId);
  } else if (reader.confirmedAt === null) {
    await sendConfirmation(services, access, reader);
    await extendConfirmationDeadline(services, reader.id);
  }
}
