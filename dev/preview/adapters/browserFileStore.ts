import { AppError } from '@inkfold/core/errors';

import type { FileStore } from '@/services/FileStore';

const objectUrls = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('files');
}

async function readBlob(path: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(`/${path}`))?.blob();
}

async function requireBlob(path: string): Promise<Blob> {
  const blob = await readBlob(path);
  if (!blob) throw new Error(`${path} does not exist`);
  return blob;
}

async function saveFromUrl(url: string, path: string): Promise<void> {
  const response = await fetch(url).catch(() => undefined);
  if (!response?.ok) throw new AppError('offline', `Download to ${path} failed`);
  objectUrls.delete(path);
  await (await openCache()).put(`/${path}`, new Response(await response.blob()));
}

async function listPaths(directoryPath: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
    .filter((path) => path.startsWith(`${directoryPath}/`));
}

async function deleteFile(path: string): Promise<void> {
  objectUrls.delete(path);
  await (await openCache()).delete(`/${path}`);
}

/** Keeps files in the browser's Cache Storage, which outlasts a reload. */
export const browserFileStore: FileStore = {
  async getUri(path) {
    const blob = await readBlob(path);
    if (!blob) return null;
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },
  copyFrom: saveFromUrl,
  download: saveFromUrl,
  writeText: async (path, text) => (await openCache()).put(`/${path}`, new Response(text)),
  readText: async (path) => (await requireBlob(path)).text(),
  async readBase64(path) {
    const bytes = new Uint8Array(await (await requireBlob(path)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  async listFiles(directoryPath) {
    const paths = await listPaths(directoryPath);
    return Promise.all(
      paths.map(async (path) => ({ path, byteCount: (await readBlob(path))?.size ?? 0 })),
    );
  },
  deleteFile,
  async deleteDirectory(directoryPath) {
    await Promise.all((await listPaths(directoryPath)).map(deleteFile));
  },
};
