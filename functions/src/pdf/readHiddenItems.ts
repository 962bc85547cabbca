import { mergeHiddenItems } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';

import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';

/** Returns what is hidden for `userId` in the circles, together with the `unsentItems` of their request. */
export async function readHiddenItems(
  db: Database,
  userId: string,
  circleIds: readonly string[],
  unsentItems: readonly RedactionTarget[] = [],
): Promise<RedactionTarget[]> {
  const [reports, blocks] = await Promise.all([
    listDocuments(db.reports.where('reporterId', '==', userId)),
    listDocuments(db.blocks.where('userId', '==', userId)),
  ]);
  return mergeHiddenItems(
    reports.filter(({ circleId }) => circleIds.includes(circleId)),
    blocks,
    unsentItems,
  );
}
