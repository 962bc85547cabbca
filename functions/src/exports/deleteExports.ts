// A build that finishes after one of these functions has changed its record deletes its own output.

import type { DataExport } from '@inkfold/core/documents/dataExport';
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import { DELETE_CONCURRENCY } from '../media/deletePdfs';
import type { FunctionServices } from '../services/FunctionServices';
import {
  getEndedFields,
  getExportPrefix,
  getExportReference,
  updateExport,
  type ExportKey,
} from './exportRecords';

function createSourceQuery(db: Database, circleId: string) {
  return db.dataExports.where('sourceCircleIds', 'array-contains', circleId);
}

async function forEachExport(
  query: Query<DataExport>,
  action: (record: DataExport) => Promise<void>,
): Promise<void> {
  await pMap(await listDocuments(query), action, { concurrency: DELETE_CONCURRENCY });
}

/** Ends a running build as `failed`, if `isAffected` accepts its current record. */
export async function failExport(
  { db, mediaStore, getNow }: FunctionServices,
  key: ExportKey,
  isAffected: (record: DataExport) => boolean,
): Promise<void> {
  const failedRecord = await updateExport(db, key, (record) =>
    record.status === 'building' && isAffected(record) ? getEndedFields('failed', getNow()) : null,
  );
  if (failedRecord) await mediaStore.deleteByPrefix(getExportPrefix(key));
}

/** Deletes the file, and makes a running build start again. */
export async function invalidateExport(
  { db, mediaStore, getNow }: FunctionServices,
  key: ExportKey,
): Promise<void> {
  await updateExport(db, key, ({ status }) => {
    if (status === 'building') return { attemptId: null, attemptCount: 0, progress: 0 };
    return status === 'ready' ? getEndedFields('outdated', getNow()) : null;
  });
  await mediaStore.deleteByPrefix(getExportPrefix(key));
}

/** Invalidates every export with content of the circle. Call it after that content has changed. */
export function invalidateExports(services: FunctionServices, circleId: string): Promise<void> {
  return forEachExport(createSourceQuery(services.db, circleId), (record) =>
    invalidateExport(services, record),
  );
}

/** The record goes last, so that a retry still finds the file. */
async function deleteExport(services: FunctionServices, key: ExportKey): Promise<void> {
  const { db, mediaStore, getNow } = services;
  await updateExport(db, key, () => getEndedFields('outdated', getNow()));
  await mediaStore.deleteByPrefix(getExportPrefix(key));
  await getExportReference(db, key).delete();
}

export function deleteCircleExports(services: FunctionServices, circleId: string): Promise<void> {
  return forEachExport(createSourceQuery(services.db, circleId), (record) =>
    deleteExport(services, record),
  );
}

export function deleteUserExports(services: FunctionServices, userId: string): Promise<void> {
  return forEachExport(services.db.dataExports.where('userId', '==', userId), (record) =>
    deleteExport(services, record),
  );
}

/** Deletes the exports that are a day old, and fails the builds whose task has stopped. */
export function expireDataExports(services: FunctionServices): Promise<void> {
  const now = services.getNow();
  return forEachExport(services.db.dataExports.where('expiresAt', '<=', new Date(now)), (record) =>
    record.status === 'building'
      ? failExport(services, record, ({ expiresAt }) => expiresAt <= now)
      : deleteExport(services, record),
  );
}
