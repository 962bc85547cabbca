import { circleSchema } from '@inkfold/core/documents/circle';
import type { Purchase } from '@inkfold/core/documents/purchase';
import { deriveCirclePlan, deriveUserPlan } from '@inkfold/core/plans/derivePlans';
import { paperStyleIdSchema } from '@inkfold/core/primitives';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseSnapshot } from '../database/documents';
import { listPurchases, setPurchase } from './purchaseDocuments';

export interface PurchaseChange {
  before: Purchase | null;
  after: Purchase;
}

/** Only billing uses `lapsedStyle`, which is absent before the circle's first purchase. */
const billedCircleSchema = circleSchema.extend({
  lapsedStyle: paperStyleIdSchema.nullable().default(null),
});

const COLLECTIONS = { circleId: 'circles', userId: 'users' } as const;

/** Returns each existing circle or user that `changes` affect, with its purchases after the changes. */
async function readAffected(
  firestore: Firestore,
  transaction: Transaction,
  changes: PurchaseChange[],
  field: keyof typeof COLLECTIONS,
) {
  const changedPurchases = changes.map(({ after }) => after);
  const changedIds = new Set(changedPurchases.map(({ id }) => id));
  const affectedIds = changes
    .flatMap(({ before, after }) => [before?.[field], after[field]])
    .filter((id) => typeof id === 'string');
  const affected = await Promise.all(
    [...new Set(affectedIds)].map(async (id) => {
      const snapshot = await transaction.get(firestore.doc(`${COLLECTIONS[field]}/${id}`));
      const storedPurchases = await listPurchases(firestore, transaction, field, id);
      const purchases = [
        ...storedPurchases.filter((purchase) => !changedIds.has(purchase.id)),
        ...changedPurchases.filter((purchase) => purchase[field] === id),
      ];
      return { snapshot, purchases };
    }),
  );
  return affected.filter(({ snapshot }) => snapshot.exists);
}

/**
 * Writes purchases, and derives the plan of every circle and user that they belong or belonged to.
 * Nothing else changes a plan. It reads first, so call it before any other write of `transaction`.
 */
export async function savePurchases(
  firestore: Firestore,
  transaction: Transaction,
  changes: PurchaseChange[],
): Promise<void> {
  const circles = await readAffected(firestore, transaction, changes, 'circleId');
  const users = await readAffected(firestore, transaction, changes, 'userId');
  for (const { after } of changes) setPurchase(firestore, transaction, after);
  for (const { snapshot, purchases } of circles) {
    const circle = parseSnapshot(billedCircleSchema, snapshot);
    transaction.update(snapshot.ref, deriveCirclePlan(circle, purchases));
  }
  for (const { snapshot, purchases } of users) {
    transaction.update(snapshot.ref, deriveUserPlan(purchases));
  }
}
