import { createEmptyHistory } from '@inkfold/core/composition/PublicationHistory';

import type { Database } from '../database/Database';
import { findDocument } from '../database/documents';
import type { HistoryRecord } from '../database/serverDocuments';

export async function readHistory(db: Database, circleId: string): Promise<HistoryRecord> {
  const record = await findDocument(db.publicationHistories.doc(circleId));
  return record ?? { circleId, ...createEmptyHistory() };
}
