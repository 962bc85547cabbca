import type { FunctionServices } from '../services/FunctionServices';
import { findReader, getRefusalReference } from './readerRecords';

export function confirmReader(services: FunctionServices, readerId: string): Promise<void> {
  const { db, getNow } = services;
  return db.runTransaction(async (transaction) => {
    const reader = await findReader(services, readerId, transaction);
    if (!reader || reader.confirmedAt !== null) return;
    transaction.update(db.emailReaders.doc(readerId), {
      confirmedAt: new Date(getNow()),
      deleteAt: null,
    });
  });
}

/** Deletes the address, and keeps the circle from asking it again. */
export function unsubscribeReader(services: FunctionServices, readerId: string): Promise<void> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const reader = await findReader(services, readerId, transaction);
    if (!reader) return;
    transaction.delete(db.emailReaders.doc(readerId));
    // A member who ends their own copy can order it again in the app.
    if (reader.isOwnCopy && reader.confirmedAt !== null) return;
    transaction.set(getRefusalReference(services, reader), { circleId: reader.circleId, readerId });
  });
}

export function getRefusalsQuery({ db }: FunctionServices, readerId: string) {
  return db.readerRefusals.where('readerId', '==', readerId);
}

export async function deleteRefusal(services: FunctionServices, readerId: string): Promise<void> {
  const { docs } = await getRefusalsQuery(services, readerId).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
