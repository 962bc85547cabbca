import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { getDataExportUrlContract } from '@inkfold/core/contracts/dataExports';
import { AppError } from '@inkfold/core/errors';

import { requireDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { getExportReference, requireExportAccess } from './exportRecords';

export async function getDataExportUrl(
  { db, mediaStore, getNow }: FunctionServices,
  { userId, request: { circleId } }: Call<typeof getDataExportUrlContract>,
): Promise<ResponseOf<typeof getDataExportUrlContract>> {
  await requireExportAccess(db, { userId, circleId });
  const { id, file, expiresAt } = await requireDocument(
    getExportReference(db, { userId, circleId }),
  );
  if (file === null || expiresAt <= getNow() || !(await mediaStore.hasKey(file.key))) {
    throw new AppError('notFound', `dataExports/${id} has no file`);
  }
  return { url: await mediaStore.getUrl(file.key) };
}
