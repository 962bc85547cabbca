import { AppError } from '@inkfold/core/errors';

import type { FileSharing } from '@/services/Services';

import { recordDeviceCall } from '../recordDeviceCall';

const fileNames = new Map<string, string>();

function storeBlob(blob: Blob, fileName: string): string {
  const uri = URL.createObjectURL(blob);
  fileNames.set(uri, fileName);
  return uri;
}

/** Keeps files as blobs. A test can fetch the recorded `uri` inside the page. */
export const browserFileSharing: FileSharing = {
  async downloadFile(url, fileName) {
    const response = await fetch(url).catch(() => undefined);
    if (!response?.ok) throw new AppError('offline', 'Downloading an export failed');
    return storeBlob(await response.blob(), fileName);
  },
  writeFile: async (bytes, fileName) => storeBlob(new Blob([new Uint8Array(bytes)]), fileName),
  copyFile: async (uri, fileName) => storeBlob(await (await fetch(uri)).blob(), fileName),
  async deleteFiles() {
    for (const uri of fileNames.keys()) URL.revokeObjectURL(uri);
    fileNames.clear();
  },
  shareFile: async (uri, type) =>
    recordDeviceCall('shareFile', { uri, type, fileName: fileNames.get(uri) }),
  printFile: async (uri) => recordDeviceCall('printFile', { uri, fileName: fileNames.get(uri) }),
};
