import { createHash } from 'node:crypto';

import { purchaseSchema, type Purchase } from '@inkfold/core/documents/purchase';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseSnapshot } from '../database/documents';
import type { StorePurchaseKey } from '../services/ReceiptVerifier';

/** Google's purchase tokens are not valid ids, so the id holds a hash. */
export function getPurchaseId({ store, storeTransactionId, isSandbox }: StorePurchaseKey): string {
  const hash = createHash('sha256').update(storeTransactionId).digest('hex');
  return `${store}${isSandbox ? '-sandbox' : ''}-${hash}`;
}

export async function findPurchase(
  firestore: Firestore,
  transaction: Transaction,
  purchaseId: string,
): Promise<Purchase | null> {
  const snapshot = await transaction.get(firestore.doc(`purchases/${purchaseId}`));
  return snapshot.exists ? parseSnapshot(purchaseSchema, snapshot) : null;
}

export async function listPurchases(
  firestore: Firestore,
  transaction: Transaction,
  field: 'circleId' | 'userId',
  value: string,
): Promise<Purchase[]> {
  const { docs } = await transaction.get(
    firestore.collection('purchases').where(field, '==', value),
  );
  return docs.map((snapshot) => parseSnapshot(purchaseSchema, snapshot));
}

export function setPurchase(
  firestore: Firestore,
  transaction: Transaction,
  { id, expiresAt, checkedAt, nextCheckAt, createdAt, ...fields }: Purchase,
): void {
  transaction.set(firestore.doc(`purchases/${id}`), {
    ...fields,
    expiresAt: expiresAt === null ? null : new Date(expiresAt),
    checkedAt: new Date(checkedAt),
    nextCheckAt: nextCheckAt === null ? null : new Date(nextCheckAt),
    createdAt: new Date(createdAt),
  });
}
