import type { Firestore } from 'firebase-admin/firestore';

import { createDatabase } from '../functions/src/database/Database';
import { findDocument, listDocuments } from '../functions/src/database/documents';

/** Moves the cutoff of every open issue to now, or only that of the circle `circleId`. */
export async function makeIssuesDue(firestore: Firestore, circleId?: string): Promise<void> {
  const publishAt = new Date();
  const db = createDatabase(firestore);
  const circles = circleId
    ? [await findDocument(db.circles.doc(circleId))]
    : await listDocuments(db.circles);
  const batch = db.batch();
  for (const circle of circles) {
    if (!circle?.openIssue) continue;
    batch.update(db.issues.doc(circle.openIssue.id), { publishAt });
    batch.update(db.circles.doc(circle.id), { 'openIssue.publishAt': publishAt });
  }
  await batch.commit();
}
