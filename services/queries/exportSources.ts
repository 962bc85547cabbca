import { dataExportSchema, getDataExportId } from '@inkfold/core/documents/dataExport';

import { createDocumentSource } from './LiveSource';

/** With a null `circleId`, the export of the user's own data. */
export function getDataExportSource(userId: string, circleId: string | null) {
  return createDocumentSource(circleId, {
    path: `dataExports/${getDataExportId(userId, circleId)}`,
    schema: dataExportSchema,
  });
}
