import {
  getDataExportUrlContract,
  requestDataExportContract,
} from '@inkfold/core/contracts/dataExports';
import { getDataExportId } from '@inkfold/core/documents/dataExport';

import { findDocument } from '../../functions/src/database/documents';
import { downloadMedia } from './pdf';
import { readZip } from './zip';

/** Without a `circleId` in `fields`, each function addresses the export of the user's own data. */
export function requestExport(backend, userId, fields = {}) {
  const request = { circleId: null, language: 'en', paperSize: 'a4', ...fields };
  return backend.call(requestDataExportContract, userId, request);
}

export async function buildExport(backend, userId, fields = {}) {
  await requestExport(backend, userId, fields);
  await backend.runTasks();
}

export function getExportUrl(backend, userId, { circleId = null } = {}) {
  return backend.call(getDataExportUrlContract, userId, { circleId });
}

/** Returns the files of the finished export, by path. */
export async function downloadExport(backend, userId, fields = {}) {
  const { url } = await getExportUrl(backend, userId, fields);
  return readZip(await downloadMedia(backend, url));
}

export async function buildAndDownloadExport(backend, userId, fields = {}) {
  await buildExport(backend, userId, fields);
  return downloadExport(backend, userId, fields);
}

export function readExportRecord(backend, userId, { circleId = null } = {}) {
  return findDocument(backend.services.db.dataExports.doc(getDataExportId(userId, circleId)));
}

export async function listZipKeys(backend) {
  return (await backend.services.mediaStore.listKeys()).filter((key) => key.endsWith('.zip'));
}

export function listPhotoPaths(files) {
  return Object.keys(files).filter((path) => path.endsWith('.jpg'));
}

/** Returns the paths to which the start page links, except its own anchors. */
export function listLinkedPaths(files) {
  const matches = String(files['Start here.html']).matchAll(/(?:href|src)="([^"#][^"]*)"/g);
  const urls = [...matches].map(([, url]) => url.replaceAll('&#39;', "'"));
  return [...new Set(urls.map(decodeURIComponent))];
}
