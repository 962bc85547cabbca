import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

/**
 * Makes a publication in progress recompose, because it commits only if the circle is unchanged.
 * Reads the circle, so `transaction` must not have written yet. Does nothing for a deleted circle.
 */
export async function incrementContentRevision(
  firestore: Firestore,
  circleId: string,
  transaction: Transaction,
): Promise<void> {
  const circle = await transaction.get(firestore.doc(`circles/${circleId}`));
  if (circle.exists) transaction.update(circle.ref, { contentRevision: FieldValue.increment(1) });
}
