import type { Purchase } from '@inkfold/core/documents/purchase';
import { deriveCirclePlan, deriveUserPlan } from '@inkfold/core/plans/derivePlans';
import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { getDocumentsById, listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';

export interface PurchaseChange {
  before: Purchase | null;
  after: Purchase;
}

/** Returns each circle or user that `changes` affect, with its purchases after the changes. */
async function readAffected(
  db: Database,
  transaction: Transaction,
  changes: PurchaseChange[],
  field: 'circleId' | 'userId',
) {
  const changedPurchases = changes.map(({ after }) => after);
  const changedIds = new Set(changedPurchases.map(({ id }) => id));
  const affectedIds = changes
    .flatMap(({ before, after }) => [before?.[field], after[field]])
    .filter((id) => typeof id === 'string');
  return Promise.all(
    uniq(affectedIds).map(async (id) => {
      const storedPurchases = await listDocuments(db.purchases.where(field, '==', id), transaction);
      const purchases = [
        ...storedPurchases.filter((purchase) => !changedIds.has(purchase.id)),
        ...changedPurchases.filter((purchase) => purchase[field] === id),
      ];
      return { id, purchases };
    }),
  );
}

/**
 * Writes purchases, and derives the plan of every circle and user that they belong or belonged to.
 * Nothing else changes a plan. It reads first, so call it before any other write of `transaction`.
 */
export async function savePurchases(
  { db, getNow }: FunctionServices,
  transaction: Transaction,
  changes: PurchaseChange[],
): Promise<void> {
  const circles = await readAffected(db, transaction, changes, 'circleId');
  const users = await readAffected(db, transaction, changes, 'userId');
  const [circlesById, usersById] = await Promise.all([
    getDocumentsById(
      db.circles,
      circles.map(({ id }) => id),
      transaction,
    ),
    getDocumentsById(
      db.users,
      users.map(({ id }) => id),
      transaction,
    ),
  ]);

  for (const { after } of changes) transaction.set(db.purchases.doc(after.id), after);
  for (const { id, purchases } of circles) {
    const circle = circlesById.get(id);
    if (!circle) continue;
    const { endedPlan, ...plan } = deriveCirclePlan(circle, purchases, getNow());
    transaction.update(db.circles.doc(id), {
      ...plan,
      endedPlan: endedPlan ? { ...endedPlan, endedAt: new Date(endedPlan.endedAt) } : null,
    });
  }
  for (const { id, purchases } of users) {
    if (usersById.has(id)) transaction.update(db.users.doc(id), deriveUserPlan(purchases));
  }
}
