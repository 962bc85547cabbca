import type { Contract } from '@inkfold/core/contracts/Contract';
import { correctPostContract } from '@inkfold/core/contracts/corrections';
import { getErrorCode } from '@inkfold/core/errors';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod/v4';

import { SERVER_TIME, type Database } from '@/services/Database';
import type { Services } from '@/services/Services';

import { OUTBOX_CONTRACTS, type FieldValue, type OutboxEntry } from './OutboxEntry';

/** Fields that a publication changes after the client's write. */
const CLAIM_FIELDS = ['issueId', 'isPrinted'];

async function hasStoredFields(
  database: Database,
  path: string,
  fields: Record<string, FieldValue>,
): Promise<boolean> {
  const stored = await database.getDocument({ path, schema: z.record(z.string(), z.unknown()) });
  return (
    stored !== null &&
    Object.entries(fields).every(
      ([name, value]) => CLAIM_FIELDS.includes(name) || stored[name] === value,
    )
  );
}

export async function sendOutboxEntry(
  { backend, database }: Pick<Services, 'backend' | 'database'>,
  { path, operation }: OutboxEntry,
): Promise<void> {
  if (operation.type === 'delete') return database.deleteDocument(path);
  if (operation.type === 'call') {
    await backend.call<Contract>(OUTBOX_CONTRACTS[operation.name], operation.request);
    return;
  }
  if (operation.type === 'correct') {
    await backend.call(correctPostContract, omit(operation.correction, ['issueId']));
    return;
  }
  const serverTimes = operation.serverTimeFields.map((name) => [name, SERVER_TIME]);
  try {
    await database.setDocument(path, { ...operation.fields, ...Object.fromEntries(serverTimes) });
  } catch (error) {
    if (getErrorCode(error) !== 'permissionDenied') throw error;
    // An attempt that timed out may have arrived before the cutoff locked the document.
    if (!(await hasStoredFields(database, path, operation.fields))) throw error;
  }
}
