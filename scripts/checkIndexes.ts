import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { getAddress } from '../dev/environment';
import {
  findMissingIndexes,
  indexConfigSchema,
  indexSchema,
  type Index,
} from './findMissingIndexes';

const CONFIG_PATH = 'firestore.indexes.json';

const reportedIndexSchema = indexSchema
  .omit({ collectionGroup: true })
  .extend({ name: z.string() });
const usageSchema = z.object({
  reports: z.array(z.object({ index: reportedIndexSchema })).default([]),
});

/** The emulator keeps usage until it stops, also when a test clears the database. */
async function fetchUsedIndexes(projectId: string): Promise<Index[]> {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${getAddress('firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage of ${projectId} returned HTTP ${response.status}`);
  const { reports } = usageSchema.parse(await response.json());
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.replace(/.*\/collectionGroups\/([^/]+)\/.*/, '$1'),
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** Rejects if a query that ran on the emulator in one of `projectIds` would lack its index in production. */
export async function checkIndexes(projectIds: string[]): Promise<void> {
  const config = indexConfigSchema.parse(JSON.parse(readFileSync(CONFIG_PATH, 'utf8')));
  const usedIndexes = (await Promise.all(projectIds.map(fetchUsedIndexes))).flat();
  const missingIndexes = findMissingIndexes(usedIndexes, config);
  if (missingIndexes.length === 0) return;
  throw new Error(
    [
      `${CONFIG_PATH} lacks these indexes:`,
      ...missingIndexes.map((index) => JSON.stringify(index)),
      'If a query has only equality filters, extend EQUALITY_FIELD_PATTERN in scripts/findMissingIndexes.ts instead.',
    ].join('\n'),
  );
}
