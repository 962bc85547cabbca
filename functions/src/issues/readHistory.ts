import {
  createEmptyHistory,
  type PublicationHistory,
} from '@inkfold/core/composition/PublicationHistory';

import type { Database } from '../database/Database';
import { findDocument } from '../database/documents';

export async function readHistory(db: Database, circleId: string): Promise<PublicationHistory> {
  return (await findDocument(db.publicationHistories.doc(circleId))) ?? createEmptyHistory();
}
