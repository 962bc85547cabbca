import { AppError } from '@inkfold/core/errors';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, StoredFile } from '../FileStore';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listFiles(directoryPath: string): StoredFile[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof File ? [{ path, byteCount: entry.size }] : listFiles(path);
  });
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  copyFrom: (sourceUri, path) =>
    new File(sourceUri).copy(createDestination(path), { overwrite: true }),
  async download(url, path) {
    // Android streams into the destination, so a failed download would leave a partial file.
    const temporaryFile = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, temporaryFile);
    } catch (error) {
      deleteEntry(temporaryFile);
      throw new AppError('offline', `Download to ${path} failed: ${String(error)}`);
    }
    await temporaryFile.move(createDestination(path), { overwrite: true });
  },
  async writeText(path, text) {
    const temporaryFile = new File(Paths.cache, randomUUID());
    try {
      temporaryFile.write(text);
    } catch (error) {
      deleteEntry(temporaryFile);
      throw error;
    }
    await temporaryFile.move(createDestination(path), { overwrite: true });
  },
  readText: (path) => getFile(path).text(),
  readBase64: (path) => getFile(path).base64(),
  listFiles: async (directoryPath) => listFiles(directoryPath),
  deleteFile: async (path) => deleteEntry(getFile(path)),
  deleteDirectory: async (directoryPath) =>
    deleteEntry(new Directory(Paths.document, directoryPath)),
};
