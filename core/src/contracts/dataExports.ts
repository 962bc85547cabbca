import { z } from 'zod/v4';

import { idSchema, languageSchema } from '../primitives';
import type { Contract } from './Contract';
import { copyOptionsSchema } from './pdf';

/** With a `circleId`, that circle's whole paper, for its editors. With null, the caller's own data. */
const exportScopeSchema = z.object({ circleId: idSchema.nullable() });

export const exportRequestSchema = exportScopeSchema.extend({
  ...copyOptionsSchema.omit({ isLargePrint: true }).shape,
  /** Of the file names and the readable page. */
  language: languageSchema,
});

/**
 * Starts a build unless one is running, and replaces the previous file. Watch the `dataExports`
 * document for its progress. Fails with `notFound` if the circle has no published issue.
 */
export const requestDataExportContract = {
  name: 'requestDataExport',
  request: exportRequestSchema,
  response: z.object({}),
} satisfies Contract;

/** `url` is valid for 15 minutes. Fails with `notFound` unless the export is ready. */
export const getDataExportUrlContract = {
  name: 'getDataExportUrl',
  request: exportScopeSchema,
  response: z.object({ url: z.string() }),
} satisfies Contract;
