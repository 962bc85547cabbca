import { generateKeyPairSync } from 'node:crypto';

import { cert, deleteApp, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';

import { createBucketMediaStore } from './createBucketMediaStore';

const UPLOAD_OPTIONS = {
  resumable: false,
  metadata: { contentType: 'image/jpeg', cacheControl: 'private, max-age=900' },
};

/** The storage library's boundary: one bucket whose every file is `file`. */
function createStore(file) {
  const bucket = { file: jest.fn(() => file), getFiles: jest.fn() };
  return { bucket, mediaStore: createBucketMediaStore(() => bucket) };
}

function createApiError(code) {
  return Object.assign(new Error(`HTTP ${code}`), { code });
}

describe('createBucketMediaStore', () => {
  it('saves bytes under the key, with the content type', async () => {
    const save = jest.fn();
    const { bucket, mediaStore } = createStore({ save });

    await mediaStore.put('a/b.jpg', Buffer.from('bytes'), 'image/jpeg');

    expect(bucket.file).toHaveBeenCalledWith('a/b.jpg');
    expect(save).toHaveBeenCalledWith(Buffer.from('bytes'), UPLOAD_OPTIONS);
  });

  it('opens a write stream with the content type', () => {
    const createWriteStream = jest.fn();

    createStore({ createWriteStream }).mediaStore.createWriteStream('a', 'image/jpeg');

    expect(createWriteStream).toHaveBeenCalledWith(UPLOAD_OPTIONS);
  });

  it('returns the downloaded bytes', async () => {
    const { mediaStore } = createStore({ download: async () => [Buffer.from('bytes')] });

    expect(await mediaStore.getBytes('a')).toEqual(Buffer.from('bytes'));
  });

  it('returns null for a missing key', async () => {
    const { mediaStore } = createStore({ download: () => Promise.reject(createApiError(404)) });

    expect(await mediaStore.getBytes('a')).toBeNull();
  });

  it('rethrows other download errors', async () => {
    const { mediaStore } = createStore({ download: () => Promise.reject(createApiError(503)) });

    await expect(mediaStore.getBytes('a')).rejects.toThrow('HTTP 503');
  });

  it('parses the size, which the API returns as a string', async () => {
    const { mediaStore } = createStore({ getMetadata: async () => [{ size: '2048' }] });

    expect(await mediaStore.getSize('a')).toBe(2048);
  });

  it('returns no size for a missing key', async () => {
    const { mediaStore } = createStore({ getMetadata: () => Promise.reject(createApiError(404)) });

    expect(await mediaStore.getSize('a')).toBeNull();
  });

  it.each([true, false])('reports %s for hasKey as the bucket does', async (exists) => {
    const { mediaStore } = createStore({ exists: async () => [exists] });

    expect(await mediaStore.hasKey('a')).toBe(exists);
  });

  it('ignores a missing key on deletion', async () => {
    const deleteFile = jest.fn();

    await createStore({ delete: deleteFile }).mediaStore.delete('a');

    expect(deleteFile).toHaveBeenCalledWith({ ignoreNotFound: true });
  });

  it('lists the keys under a prefix', async () => {
    const { bucket, mediaStore } = createStore({});
    bucket.getFiles.mockImplementation(async ({ prefix }) => [[{ name: `${prefix}1.pdf` }]]);

    expect(await mediaStore.listKeys('circles/a/')).toEqual(['circles/a/1.pdf']);
  });

  it('signs a URL that is valid for 15 minutes', async () => {
    // With a private key, the real library signs locally and sends no request.
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const credential = cert({
      projectId: 'demo-inkfold',
      clientEmail: 'dummy@example.test',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    });
    const app = initializeApp({ credential, storageBucket: 'demo-bucket' }, 'bucket-test');
    jest.useFakeTimers({ now: Date.parse('2027-01-04T12:00:00Z'), doNotFake: ['nextTick'] });

    const url = new URL(
      await createBucketMediaStore(() => getStorage(app).bucket()).getUrl('a/b.jpg'),
    );

    jest.useRealTimers();
    await deleteApp(app);
    expect(url.pathname).toBe('/demo-bucket/a/b.jpg');
    expect(url.searchParams.get('X-Goog-Expires')).toBe('900');
  });
});
