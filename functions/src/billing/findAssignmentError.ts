import type { AssignmentError } from '@inkfold/core/contracts/billing';
import { circleSchema } from '@inkfold/core/documents/circle';
import { getMembershipId } from '@inkfold/core/documents/membership';
import type { Purchase } from '@inkfold/core/documents/purchase';
import { isProductRedundant } from '@inkfold/core/plans/derivePlans';
import { isSubscription } from '@inkfold/core/plans/products';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseSnapshot } from '../database/documents';
import { listPurchases } from './purchaseDocuments';

export interface Assignment {
  purchase: Purchase;
  userId: string;
  circleId: string;
}

/** Returns why `purchase` cannot cover the circle, or null if it can. Any member may buy. */
export async function findAssignmentError(
  firestore: Firestore,
  transaction: Transaction,
  { purchase, userId, circleId }: Assignment,
): Promise<AssignmentError | null> {
  const [circle, membership] = await transaction.getAll(
    firestore.doc(`circles/${circleId}`),
    firestore.doc(`memberships/${getMembershipId(circleId, userId)}`),
  );
  if (!circle?.exists || !membership?.exists) return 'notMember';
  const { isSpecialEdition } = parseSnapshot(circleSchema, circle);
  if (isSpecialEdition === isSubscription(purchase.product)) return 'invalidInput';
  const purchases = await listPurchases(firestore, transaction, 'circleId', circleId);
  const otherPurchases = purchases.filter(({ id }) => id !== purchase.id);
  return isProductRedundant(purchase.product, otherPurchases) ? 'circleAlreadyCovered' : null;
}
