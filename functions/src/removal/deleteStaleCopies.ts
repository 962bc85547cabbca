import { FieldValue } from 'firebase-admin/firestore';

import { deleteDerivedPdfs } from '../pdf/deleteDerivedPdfs';
import { deleteStaleParts } from '../publication/issuePartStorage';
import type { FunctionServices } from '../services/FunctionServices';

/**
 * Deletes the superseded parts and the PDFs of each issue that has `isCleanupPending`. The flag is
 * cleared last, so a retry finds the issue although its content no longer names the author.
 */
export async function deleteStaleCopies(
  services: FunctionServices,
  circleId: string,
): Promise<void> {
  const { firestore } = services;
  const { docs } = await firestore
    .collection('issues')
    .where('circleId', '==', circleId)
    .where('isCleanupPending', '==', true)
    .select('revision')
    .get();
  if (docs.length === 0) return;

  const issueIds = docs.map(({ id }) => id);
  await deleteDerivedPdfs(services, circleId, issueIds);
  for (const issue of docs) {
    await deleteStaleParts(firestore, issue.id);
    await firestore.runTransaction(async (transaction) => {
      const storedIssue = await transaction.get(issue.ref);
      // A later revision has stale copies of its own, which its removal deletes.
      if (storedIssue.get('revision') !== issue.get('revision')) return;
      transaction.update(issue.ref, { isCleanupPending: FieldValue.delete() });
    });
  }
}
