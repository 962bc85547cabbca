import { cleanUpPhotos, PHOTO_GRACE_PERIOD_MS } from '../../functions/src/media/cleanUpPhotos';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestPost } from '../support/documents';
import { uploadTestPhoto } from '../support/photos';
import { publishOpenIssue } from '../support/publication';

let backend, circleId, editorId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend));
});

async function uploadPostPhoto(postFields) {
  await uploadTestPhoto(backend, editorId, circleId, 'post-1', { key: 'key-1' });
  const fields = { id: 'post-1', photoKeys: ['key-1'], ...postFields };
  if (postFields) await createTestPost(backend, circleId, editorId, fields);
}

/** Returns the number of photo records and of stored objects that remain. */
async function cleanUpAfter(durationMs) {
  backend.now += durationMs;
  await cleanUpPhotos(backend.services);
  const records = await backend.services.firestore.collection('photos').listDocuments();
  return [records.length, (await backend.services.mediaStore.listKeys()).length];
}

describe('cleanUpPhotos', () => {
  it('keeps a photo without a post during the grace period', async () => {
    await uploadPostPhoto(null);

    expect(await cleanUpAfter(PHOTO_GRACE_PERIOD_MS - 1)).toEqual([1, 3]);
  });

  it.each([
    ['without a post', null],
    ['that its post no longer names', { photoKeys: [] }],
    ['of a hidden post', { status: 'hidden' }],
  ])('deletes a photo %s after the grace period', async (_description, postFields) => {
    await uploadPostPhoto(postFields);

    expect(await cleanUpAfter(PHOTO_GRACE_PERIOD_MS)).toEqual([0, 0]);
  });

  it.each(['draft', 'submitted', 'published'])('keeps the photo of a %s post', async (status) => {
    await uploadPostPhoto({ status });

    expect(await cleanUpAfter(PHOTO_GRACE_PERIOD_MS)).toEqual([1, 3]);
  });

  it('deletes the photo of a draft that is deleted after the first check', async () => {
    await uploadPostPhoto({ status: 'draft' });
    await cleanUpAfter(PHOTO_GRACE_PERIOD_MS);
    await backend.services.firestore.doc('posts/post-1').update({ status: 'deleted' });

    expect(await cleanUpAfter(PHOTO_GRACE_PERIOD_MS)).toEqual([0, 0]);
  });

  it('keeps the current logo and deletes one that was never used', async () => {
    const logo = await uploadTestPhoto(backend, editorId, circleId, null);
    await uploadTestPhoto(backend, editorId, circleId, null);
    await backend.services.firestore.doc(`circles/${circleId}`).update({ logo });

    expect(await cleanUpAfter(PHOTO_GRACE_PERIOD_MS)).toEqual([1, 3]);
  });

  it('keeps a replaced logo that an issue printed', async () => {
    const circle = backend.services.firestore.doc(`circles/${circleId}`);
    await circle.update({ logo: await uploadTestPhoto(backend, editorId, circleId, null) });
    await publishOpenIssue(backend, circleId);
    await circle.update({ logo: null });

    expect(await cleanUpAfter(PHOTO_GRACE_PERIOD_MS)).toEqual([1, 3]);
  });
});
