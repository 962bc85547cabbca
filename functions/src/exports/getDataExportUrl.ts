import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { getDataExportUrlContract } from '@inkfold/core/contracts/dataExports';
import type { DataExport } from '@inkfold/core/documents/dataExport';
import { AppError } from '@inkfold/core/errors';
import { getItemKey } from '@inkfold/core/removal/hideItems';

import type { Database } from '../database/Database';
import { requireDocument } from '../database/documents';
import { readHiddenItems } from '../pdf/readHiddenItems';
import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { invalidateExport } from './deleteExports';
import { getExportReference, requireExportAccess } from './exportRecords';

/** A phone writes its blocks directly, so no function can invalidate an export at that moment. */
async function hasNewHiddenItem(db: Database, record: DataExport): Promise<boolean> {
  const hiddenItems = await readHiddenItems(db, record.userId, record.sourceCircleIds);
  return hiddenItems.some((item) => !record.hiddenItemKeys.includes(getItemKey(item)));
}

export async function getDataExportUrl(
  services: FunctionServices,
  { userId, request: { circleId } }: Call<typeof getDataExportUrlContract>,
): Promise<ResponseOf<typeof getDataExportUrlContract>> {
  const { db, mediaStore, getNow } = services;
  await requireExportAccess(db, { userId, circleId });
  const record = await requireDocument(getExportReference(db, { userId, circleId }));
  const { id, file, expiresAt } = record;
  if (file === null || expiresAt <= getNow() || !(await mediaStore.hasKey(file.key))) {
    throw new AppError('notFound', `dataExports/${id} has no file`);
  }
  if (await hasNewHiddenItem(db, record)) {
    await invalidateExport(services, record);
    throw new AppError('notFound', `dataExports/${id} was built before an item was hidden`);
  }
  return { url: await mediaStore.getUrl(file.key) };
}
