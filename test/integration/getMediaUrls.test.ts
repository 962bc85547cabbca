import { getMediaUrlsContract } from '@inkfold/core/contracts/media';
import { DAY_MS } from '@inkfold/core/time/durations';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { uploadTestPhoto } from '../support/photos';
import { publishOpenIssue } from '../support/publication';

let backend, circleId, editorId, authorId, publishAt;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId, publishAt } = await createTestCircle(backend));
  authorId = await createTestMember(backend, circleId);
  await uploadTestPhoto(backend, authorId, circleId, 'post-1', { key: 'key-1' });
  await createTestPost(backend, circleId, authorId, { id: 'post-1', photoKeys: ['key-1'] });
});

async function getStatus(userId, key = 'key-1') {
  const { photos } = await backend.call(getMediaUrlsContract, userId, { keys: [key], size: 520 });
  return photos[0].status;
}

function updateDocument(path, fields) {
  return backend.services.firestore.doc(path).update(fields);
}

describe('getMediaUrls before publication', () => {
  it('returns one entry a key, with the URL of the requested rendition', async () => {
    const request = { keys: ['unknown', 'key-1'], size: 1040 };

    const { photos } = await backend.call(getMediaUrlsContract, authorId, request);

    expect(photos).toEqual([
      { key: 'unknown', status: 'unavailable' },
      { key: 'key-1', status: 'available', url: expect.stringContaining('/key-1/1040.jpg') },
    ]);
  });

  it('withholds the photo from the editor', async () => {
    expect(await getStatus(editorId)).toBe('unavailable');
  });

  it('withholds the photo while a publication is in progress', async () => {
    const { openIssue } = (
      await backend.services.firestore.doc(`circles/${circleId}`).get()
    ).data();
    await updateDocument('posts/post-1', { status: 'published', issueId: openIssue.id });

    expect(await getStatus(editorId)).toBe('unavailable');
  });

  it('shows a logo to every member', async () => {
    const { key } = await uploadTestPhoto(backend, editorId, circleId, null);

    expect(await getStatus(authorId, key)).toBe('available');
  });
});

describe('getMediaUrls after publication', () => {
  it('shows the photo to another member', async () => {
    await publishOpenIssue(backend, circleId);

    expect(await getStatus(editorId)).toBe('available');
  });

  it('withholds a photo that the author removed from the post', async () => {
    await updateDocument('posts/post-1', { photoKeys: [] });
    await publishOpenIssue(backend, circleId);

    expect(await getStatus(editorId)).toBe('unavailable');
  });

  it("withholds a draft's photo whose key another member's post names", async () => {
    await updateDocument('posts/post-1', { status: 'draft' });
    await createTestPost(backend, circleId, editorId, { photoKeys: ['key-1'] });
    await publishOpenIssue(backend, circleId);

    expect(await getStatus(editorId)).toBe('unavailable');
  });

  it('withholds the photo of a hidden post from its author too', async () => {
    await publishOpenIssue(backend, circleId);
    await updateDocument('posts/post-1', { status: 'hidden' });

    expect(await getStatus(authorId)).toBe('unavailable');
  });

  it('withholds the photo from a removed member', async () => {
    await publishOpenIssue(backend, circleId);
    await backend.services.firestore.doc(`memberships/${circleId}_${authorId}`).delete();

    expect(await getStatus(authorId)).toBe('unavailable');
  });

  it.each([
    ['free', 90, 'available'],
    ['free', 91, 'expired'],
    ['plus', 91, 'available'],
  ])('with planTier %s after %i days reports %s', async (planTier, dayCount, expectedStatus) => {
    await publishOpenIssue(backend, circleId);
    await updateDocument(`circles/${circleId}`, { planTier });
    backend.now = publishAt + dayCount * DAY_MS;

    expect(await getStatus(editorId)).toBe(expectedStatus);
  });
});
