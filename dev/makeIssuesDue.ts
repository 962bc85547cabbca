import { circleSchema } from '@inkfold/core/documents/circle';
import type { Firestore } from 'firebase-admin/firestore';

import { listDocuments } from '../functions/src/database/documents';

/** Moves the cutoff of every open issue to now, or only that of the circle `circleId`. */
export async function makeIssuesDue(firestore: Firestore, circleId?: string): Promise<void> {
  const publishAt = new Date();
  const circles = firestore.collection('circles');
  const batch = firestore.batch();
  for (const { id, openIssue } of await listDocuments(
    circleSchema,
    circleId ? circles.where('__name__', '==', circleId) : circles,
  )) {
    if (!openIssue) continue;
    batch.update(firestore.doc(`issues/${openIssue.id}`), { publishAt });
    batch.update(circles.doc(id), { 'openIssue.publishAt': publishAt });
  }
  await batch.commit();
}
