import type { AssignmentError } from '@inkfold/core/contracts/billing';
import type { Purchase } from '@inkfold/core/documents/purchase';
import { isProductRedundant } from '@inkfold/core/plans/derivePlans';
import { isSubscription } from '@inkfold/core/plans/products';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { getSnapshots, listDocuments } from '../database/documents';
import { getMembershipReference } from '../shared/access';

export interface Assignment {
  purchase: Purchase;
  userId: string;
  circleId: string;
}

/** Returns why `purchase` cannot cover the circle, or null if it can. Any member may buy. */
export async function findAssignmentError(
  db: Database,
  transaction: Transaction,
  { purchase, userId, circleId }: Assignment,
): Promise<AssignmentError | null> {
  const [circleSnapshot, membershipSnapshot] = await getSnapshots(
    [db.circles.doc(circleId), getMembershipReference(db, circleId, userId)],
    transaction,
  );
  const circle = circleSnapshot.data();
  if (!circle || !membershipSnapshot.exists) return 'notMember';
  if (circle.isSpecialEdition === isSubscription(purchase.product)) return 'invalidInput';
  const purchases = await listDocuments(
    db.purchases.where('circleId', '==', circleId),
    transaction,
  );
  const otherPurchases = purchases.filter(({ id }) => id !== purchase.id);
  return isProductRedundant(purchase.product, otherPurchases) ? 'circleAlreadyCovered' : null;
}
