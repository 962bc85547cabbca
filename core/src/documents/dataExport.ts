import { z } from 'zod/v4';

import { idSchema, instantSchema } from '../primitives';

/** `dataExports/{getDataExportId}`: the latest request of one export. Only the server writes it. */
export const dataExportSchema = z.object({
  id: z.string(),
  userId: idSchema,
  /** The circle whose whole paper is exported. Null for the user's own data. */
  circleId: idSchema.nullable(),
  /** `outdated`: a removal, a correction or a newly hidden item has deleted the finished file. */
  status: z.enum(['building', 'ready', 'failed', 'outdated']),
  /** From 0 to 1. */
  progress: z.number(),
  /** Null unless `ready`. */
  file: z.object({ key: z.string(), byteCount: z.number(), createdAt: instantSchema }).nullable(),
  /** When a build that reports no progress fails. In any other status, when the export is deleted. */
  expiresAt: instantSchema,
  /** The circles in which a removal invalidates the export. Recorded before their content is read. */
  sourceCircleIds: z.array(idSchema),
  /** The `getItemKey` of each report and block that the build has left out. */
  hiddenItemKeys: z.array(z.string()),
  /** The attempt that may write this document. Null while the task is queued. */
  attemptId: idSchema.nullable(),
  attemptCount: z.number(),
});
export type DataExport = z.infer<typeof dataExportSchema>;

export function getDataExportId(userId: string, circleId: string | null): string {
  return circleId === null ? `account_${userId}` : `paper_${circleId}_${userId}`;
}
