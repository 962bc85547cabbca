import { MINUTE_MS } from '@inkfold/core/time/durations';
import type { Storage } from 'firebase-admin/storage';
import pMap from 'p-map';

import type { MediaStore } from '../services/MediaStore';

type Bucket = ReturnType<Storage['bucket']>;

const URL_VALIDITY_MS = 15 * MINUTE_MS;
const NOT_FOUND_STATUS = 404;
const DELETE_CONCURRENCY = 20;

function isNotFoundError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === NOT_FOUND_STATUS;
}

function mapNotFoundToNull(error: unknown): null {
  if (isNotFoundError(error)) return null;
  throw error;
}

/** Uploads are not resumable: a failed one leaves no object, and the caller retries it whole. */
function getUploadOptions(contentType: string) {
  return { resumable: false, metadata: { contentType, cacheControl: 'private, max-age=900' } };
}

/** `getBucket` is called on first use, so that functions without media load no storage client. */
export function createBucketMediaStore(getBucket: () => Bucket): MediaStore {
  async function listKeys(prefix: string): Promise<string[]> {
    const [files] = await getBucket().getFiles({ prefix });
    return files.map((file) => file.name);
  }

  async function deleteKey(key: string): Promise<void> {
    await getBucket().file(key).delete({ ignoreNotFound: true });
  }

  return {
    put: (key, bytes, contentType) =>
      getBucket().file(key).save(bytes, getUploadOptions(contentType)),

    createWriteStream: (key, contentType) =>
      getBucket().file(key).createWriteStream(getUploadOptions(contentType)),

    async getBytes(key) {
      const response = await getBucket().file(key).download().catch(mapNotFoundToNull);
      return response && response[0];
    },

    async getSize(key) {
      const response = await getBucket().file(key).getMetadata().catch(mapNotFoundToNull);
      return response && Number(response[0].size);
    },

    async hasKey(key) {
      const [exists] = await getBucket().file(key).exists();
      return exists;
    },

    listKeys,

    async getUrl(key) {
      const [url] = await getBucket()
        .file(key)
        .getSignedUrl({ version: 'v4', action: 'read', expires: Date.now() + URL_VALIDITY_MS });
      return url;
    },

    delete: deleteKey,

    // `Bucket.deleteFiles` rejects if another caller deletes one of the files first.
    async deleteByPrefix(prefix) {
      await pMap(await listKeys(prefix), deleteKey, { concurrency: DELETE_CONCURRENCY });
    },
  };
}
