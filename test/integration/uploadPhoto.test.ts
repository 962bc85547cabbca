import { uploadPhotoContract } from '@inkfold/core/contracts/media';
import { createRandom } from '@inkfold/core/random';

import { MAX_UPLOADS_PER_POST, UPLOAD_RATE_LIMIT } from '../../functions/src/media/uploadPhoto';
import { consumeRateLimit } from '../../functions/src/shared/rateLimits';
import { createTestBackend } from '../support/createTestBackend';
import {
  createTestCircle,
  createTestMember,
  createTestPost,
  createTestUser,
} from '../support/documents';
import { createTestImage, uploadTestPhoto } from '../support/photos';

let backend, circleId, editorId, memberId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend));
  memberId = await createTestMember(backend, circleId);
});

function uploadPhoto(fields = {}, userId = memberId) {
  return uploadTestPhoto(backend, userId, circleId, 'post-1', { key: 'key-1', ...fields });
}

async function createBase64(width, height) {
  return (await createTestImage(width, height).jpeg().toBuffer()).toString('base64');
}

describe('uploadPhoto', () => {
  it('stores three renditions for a post that does not exist yet', async () => {
    await uploadPhoto();

    expect((await backend.services.mediaStore.listKeys()).sort()).toEqual([
      `circles/${circleId}/photos/key-1/1040.jpg`,
      `circles/${circleId}/photos/key-1/1600.jpg`,
      `circles/${circleId}/photos/key-1/520.jpg`,
    ]);
  });

  it('records the owner, the post and the size', async () => {
    await uploadPhoto();

    const record = await backend.services.firestore.doc('photos/key-1').get();
    expect(record.data()).toMatchObject({
      circleId,
      ownerId: memberId,
      postId: 'post-1',
      width: 80,
      height: 60,
    });
  });

  it('keeps the first photo when a key is uploaded again', async () => {
    await uploadPhoto();

    const photo = await uploadPhoto({ base64: await createBase64(30, 30) });

    expect(photo).toEqual({ key: 'key-1', width: 80, height: 60 });
  });

  it('completes an upload whose first attempt failed in the media store', async () => {
    jest.spyOn(backend.services.mediaStore, 'put').mockRejectedValueOnce(new Error('Unavailable'));
    await expect(uploadPhoto()).rejects.toThrow('Unavailable');

    await uploadPhoto();

    expect(await backend.services.mediaStore.listKeys()).toHaveLength(3);
  });

  it("refuses another member's key", async () => {
    await uploadPhoto();

    await expect(uploadPhoto({}, editorId)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('gives a key that two members upload concurrently to one of them', async () => {
    const results = await Promise.allSettled([uploadPhoto(), uploadPhoto({}, editorId)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it("refuses another member's post", async () => {
    await createTestPost(backend, circleId, editorId, { id: 'post-1' });

    await expect(uploadPhoto()).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('refuses a post that a publication has claimed', async () => {
    await createTestPost(backend, circleId, memberId, { id: 'post-1', issueId: 'issue-1' });

    await expect(uploadPhoto()).rejects.toMatchObject({ code: 'issueClosed' });
  });

  it('refuses a user without a membership', async () => {
    await expect(uploadPhoto({}, await createTestUser(backend))).rejects.toMatchObject({
      code: 'notMember',
    });
  });

  it('refuses an honoree', async () => {
    const honoreeId = await createTestMember(backend, circleId, { role: 'honoree' });

    await expect(uploadPhoto({}, honoreeId)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('accepts a logo from an editor', async () => {
    expect(await uploadPhoto({ postId: null }, editorId)).toMatchObject({ key: 'key-1' });
  });

  it('refuses a logo from a member', async () => {
    await expect(uploadPhoto({ postId: null })).rejects.toMatchObject({ code: 'editorRequired' });
  });

  it('refuses more than 10 MB and names the limit', async () => {
    const base64 = Buffer.alloc(10 * 1024 * 1024 + 1).toString('base64');

    await expect(uploadPhoto({ base64 })).rejects.toMatchObject({
      code: 'photoTooLarge',
      params: { limit: 10_485_760 },
    });
  });

  it('refuses an upload past the limit of a post', async () => {
    const { firestore } = backend.services;
    const batch = firestore.batch();
    for (let index = 0; index < MAX_UPLOADS_PER_POST; index++) {
      batch.set(firestore.doc(`photos/earlier-${index}`), { ownerId: memberId, postId: 'post-1' });
    }
    await batch.commit();

    await expect(uploadPhoto()).rejects.toMatchObject({
      code: 'photoLimit',
      params: { limit: 40 },
    });
  });

  it('refuses an upload past the daily limit of a user', async () => {
    const { firestore } = backend.services;
    await consumeRateLimit(backend.services, UPLOAD_RATE_LIMIT, memberId);
    const [counter] = await firestore.collection('rateLimits').listDocuments();
    await counter.update({ count: 300 });

    await expect(uploadPhoto()).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('counts an unreadable file towards the daily limit', async () => {
    const request = { circleId, postId: 'post-1', key: 'key-1', base64: 'AAAAAAAA' };

    await expect(backend.call(uploadPhotoContract, memberId, request)).rejects.toThrow();

    const { docs } = await backend.services.firestore.collection('rateLimits').get();
    expect(docs.map((counter) => counter.get('count'))).toEqual([1]);
  });

  it.each(['jpeg', 'png', 'webp', 'gif'])(
    'refuses corrupt %s files and writes nothing',
    async (format) => {
      const getRandom = createRandom(format);
      const header = (await createTestImage().toFormat(format).toBuffer()).subarray(0, 12);

      for (let index = 0; index < 5; index++) {
        const noise = Buffer.alloc(200).map(() => getRandom() * 256);
        const base64 = Buffer.concat([header, noise]).toString('base64');
        const request = { circleId, postId: 'post-1', key: 'key-1', base64 };
        await expect(backend.call(uploadPhotoContract, memberId, request)).rejects.toMatchObject({
          code: 'photoUnreadable',
        });
      }

      expect(await backend.services.mediaStore.listKeys()).toEqual([]);
      expect(await backend.services.firestore.collection('photos').listDocuments()).toEqual([]);
    },
  );
});
