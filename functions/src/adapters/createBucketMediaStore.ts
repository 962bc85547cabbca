import { MINUTE_MS } from '@inkfold/core/time/durations';
import type { Storage } from 'firebase-admin/storage';

import type { MediaStore } from '../services/MediaStore';

type Bucket = ReturnType<Storage['bucket']>;

const URL_VALIDITY_MS = 15 * MINUTE_MS;
const NOT_FOUND_STATUS = 404;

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

    async listKeys(prefix) {
      const [files] = await getBucket().getFiles({ prefix });
      return files.map((file) => file.name);
    },

    async getUrl(key) {
      const [url] = await getBucket()
        .file(key)
        .getSignedUrl({ version: 'v4', action: 'read', expires: Date.now() + URL_VALIDITY_MS });
      return url;
    },

    async delete(key) {
      await getBucket().file(key).delete({ ignoreNotFound: true });
    },

    deleteByPrefix: (prefix) => getBucket().deleteFiles({ prefix }),
  };
}
