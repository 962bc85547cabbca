import {
  createEmptyHistory,
  publicationHistorySchema,
  type PublicationHistory,
} from '@inkfold/core/composition/PublicationHistory';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { findDocument } from '../database/documents';

export function getHistoryReference(firestore: Firestore, circleId: string): DocumentReference {
  return firestore.doc(`publicationHistories/${circleId}`);
}

export async function readHistory(
  firestore: Firestore,
  circleId: string,
): Promise<PublicationHistory> {
  const reference = getHistoryReference(firestore, circleId);
  return (await findDocument(publicationHistorySchema, reference)) ?? createEmptyHistory();
}
