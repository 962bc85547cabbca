import { AppError } from '@inkfold/core/errors';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../Services';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  jpeg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
};

function deleteExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  return directory;
}

function createExportFile(fileName: string): File {
  const directory = deleteExportDirectory();
  directory.create();
  return new File(directory, fileName);
}

/** iOS rejects when the user closes the print dialog. */
function isPrintDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const fileSharing: FileSharing = {
  async downloadFile(url, fileName) {
    try {
      return (await File.downloadFileAsync(url, createExportFile(fileName))).uri;
    } catch (error) {
      throw new AppError('offline', `Downloading an export failed: ${String(error)}`);
    }
  },
  async writeFile(bytes, fileName) {
    const file = createExportFile(fileName);
    file.write(bytes);
    return file.uri;
  },
  async copyFile(sourceUri, fileName) {
    const file = createExportFile(fileName);
    await new File(sourceUri).copy(file);
    return file.uri;
  },
  async deleteFiles() {
    deleteExportDirectory();
  },
  shareFile: (uri, type) => shareAsync(uri, FILE_TYPES[type]),
  async printFile(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintDismissal(error)) throw error;
    }
  },
};
