import { submitCartoonContract } from '@inkfold/core/contracts/media';
import { listStories } from '@inkfold/core/issue/IssueContent';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { uploadTestPhoto } from '../support/photos';
import { publishOpenIssue, readData } from '../support/publication';

let backend, circleId, editorId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend, { planTier: 'plus' }));
  await uploadTestPhoto(backend, editorId, circleId, 'post-1', { key: 'panel-1' });
});

function submitCartoon(fields = {}, userId = editorId) {
  return backend.call(submitCartoonContract, userId, {
    circleId,
    postId: 'post-1',
    kind: 'cartoon',
    headline: 'Monday',
    body: 'Not again.',
    photoKeys: ['panel-1'],
    ...fields,
  });
}

async function submitReplacement(replacedPostId = 'post-1') {
  await uploadTestPhoto(backend, editorId, circleId, 'post-2', { key: 'panel-2' });
  await submitCartoon({
    postId: 'post-2',
    headline: 'Tuesday',
    photoKeys: ['panel-2'],
    replacedPostIds: [replacedPostId],
  });
}

describe('replacedPostIds', () => {
  it('prints only the replacement', async () => {
    await submitCartoon();
    await submitReplacement();

    const content = await publishOpenIssue(backend, circleId);

    expect(listStories(content)).toMatchObject([{ headline: 'Tuesday' }]);
  });

  it('ignores the replaced request when it arrives after the replacement', async () => {
    await submitReplacement();

    await submitCartoon();

    expect(await readData(backend, 'posts/post-1')).toMatchObject({ status: 'deleted' });
  });

  it('keeps a post that has been published', async () => {
    await submitCartoon();
    await publishOpenIssue(backend, circleId);

    await submitReplacement();

    expect(await readData(backend, 'posts/post-1')).toMatchObject({ status: 'published' });
  });

  it("keeps another member's post", async () => {
    const memberId = await createTestMember(backend, circleId);
    await createTestPost(backend, circleId, memberId, { id: 'other' });

    await submitReplacement('other');

    expect(await readData(backend, 'posts/other')).toMatchObject({ status: 'submitted' });
  });
});

describe('submitCartoon', () => {
  it('prints a comic with its panels in the next issue', async () => {
    await uploadTestPhoto(backend, editorId, circleId, 'post-1', { key: 'panel-2' });
    await submitCartoon({ kind: 'comic', photoKeys: ['panel-2', 'panel-1'] });

    const content = await publishOpenIssue(backend, circleId);

    expect(listStories(content)).toMatchObject([
      { kind: 'comic', photos: [{ key: 'panel-2' }, { key: 'panel-1' }] },
    ]);
  });

  it('does not change the post on a retry', async () => {
    await submitCartoon();
    const expectedPost = await readData(backend, 'posts/post-1');
    backend.now += 1000;

    await submitCartoon();

    expect(await readData(backend, 'posts/post-1')).toEqual(expectedPost);
  });

  it('does not restore a withdrawn post on a retry', async () => {
    await submitCartoon();
    await backend.services.firestore.doc('posts/post-1').update({ status: 'deleted' });

    await submitCartoon();

    expect(await readData(backend, 'posts/post-1')).toMatchObject({ status: 'deleted' });
  });

  it.each(['free', 'special'])('refuses planTier %s', async (planTier) => {
    await backend.services.firestore.doc(`circles/${circleId}`).update({ planTier });

    await expect(submitCartoon()).rejects.toMatchObject({ code: 'planRequired' });
  });

  it("refuses another member's panel", async () => {
    const memberId = await createTestMember(backend, circleId);

    await expect(submitCartoon({}, memberId)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('refuses the id of an existing story', async () => {
    await createTestPost(backend, circleId, editorId, { id: 'post-1' });

    await expect(submitCartoon()).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it.each([
    ['cartoon', 0],
    ['cartoon', 2],
    ['comic', 1],
    ['comic', 5],
  ])('refuses a %s with %i panels', async (kind, panelCount) => {
    const photoKeys = Array.from({ length: panelCount }, (_value, index) => `panel-${index}`);

    await expect(submitCartoon({ kind, photoKeys })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('refuses the 21st post of an issue', async () => {
    await Promise.all(
      Array.from({ length: 20 }, () => createTestPost(backend, circleId, editorId)),
    );

    await expect(submitCartoon()).rejects.toMatchObject({
      code: 'postLimit',
      params: { limit: 20 },
    });
  });
});
