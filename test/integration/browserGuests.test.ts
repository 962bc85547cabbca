import { setBrowserPostExcludedContract } from '@inkfold/core/contracts/browserPosts';
import { deleteCircleContract } from '@inkfold/core/contracts/circles';
import { regenerateInviteContract } from '@inkfold/core/contracts/invites';
import { getMediaUrlsContract } from '@inkfold/core/contracts/media';
import { removeItemContract, reportItemContract } from '@inkfold/core/contracts/removal';
import { listStories } from '@inkfold/core/issue/IssueContent';
import { LIMITS } from '@inkfold/core/limits';
import sharp from 'sharp';

import { CODE_RATE_LIMIT, NETWORK_RATE_LIMIT } from '../../functions/src/guests/submitForm';
import { consumeRateLimit } from '../../functions/src/shared/rateLimits';
import {
  createGuestForm,
  createGuestToken,
  getPageUrl,
  listBrowserPosts,
  sendGuestForm,
} from '../support/browserGuests';
import { getInviteCode, readMemberCount } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestMember, createTestPost } from '../support/documents';
import { createTestImage } from '../support/photos';
import { publishOpenIssue, readCircle, readContent } from '../support/publication';
import { servePages } from '../support/servePages';
import { createTestEdition } from '../support/specialEditions';

let backend, server, edition, circleId, code;
beforeEach(async () => {
  backend = await createTestBackend();
  server = await servePages(backend);
  edition = await createTestEdition(backend);
  ({ circleId } = edition);
  code = await getInviteCode(backend, edition);
});
afterEach(() => new Promise((resolve) => server.close(resolve)));

const sendWish = (fields) => sendGuestForm(backend, `/join/${code}`, fields);
const fetchPath = (path, init) => fetch(getPageUrl(backend, path), { redirect: 'manual', ...init });
const withdrawWish = (privatePath) => fetchPath(`${privatePath}/withdraw`, { method: 'POST' });
const listPosts = () => listBrowserPosts(backend, edition);
const listMediaKeys = () => backend.services.mediaStore.listKeys();
const createJpeg = () => createTestImage().jpeg().toBuffer();

function setMemberLimit(memberLimit) {
  return backend.services.firestore.doc(`circles/${circleId}`).update({ memberLimit });
}

async function moveClockToCutoff() {
  backend.now = (await readCircle(backend, circleId)).openIssue.publishAt;
}

function setExcluded(postId, isExcluded) {
  const request = { circleId, postId, isExcluded };
  return backend.call(setBrowserPostExcludedContract, edition.editorId, request);
}

/** Sends a wish with a photo, and returns the organiser's view of it with its private path. */
async function createWish() {
  const { privatePath } = await sendWish({ photos: [await createJpeg()] });
  const [post] = await listPosts();
  return { ...post, privatePath };
}

describe('sending', () => {
  it('prints the wish with its name and photo', async () => {
    await createWish();

    expect(listStories(await publishOpenIssue(backend, circleId))).toMatchObject([
      { authorName: 'Henrik', kind: 'wish', photos: [{ width: 80, height: 60 }] },
    ]);
  });

  it('makes one contribution of two concurrent requests with one token', async () => {
    const fields = { token: createGuestToken(), photos: [await createJpeg()] };

    await Promise.all([sendWish(fields), sendWish(fields)]);

    expect(await listPosts()).toMatchObject([{ photoKeys: [expect.any(String)] }]);
    expect(await readMemberCount(backend, circleId)).toBe(1);
  });

  it('strips the metadata of a photo', async () => {
    const photo = await createTestImage()
      .withExif({ IFD0: { Make: 'X' } })
      .jpeg()
      .toBuffer();

    await sendWish({ photos: [photo] });

    const bytes = await backend.services.mediaStore.getBytes((await listMediaKeys())[0]);
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });

  it('gives the last seat to one of two concurrent guests', async () => {
    await setMemberLimit(1);

    const results = await Promise.all([sendWish(), sendWish()]);

    expect(results.map(({ error }) => error ?? 'saved').sort()).toEqual(['circleFull', 'saved']);
  });

  it('refuses a wish at the cutoff, before the publication has run', async () => {
    await moveClockToCutoff();

    expect(await sendWish()).toMatchObject({ error: 'issueClosed' });
  });

  it('refuses a replaced code', async () => {
    await backend.call(regenerateInviteContract, edition.editorId, { circleId });

    expect(await sendWish()).toMatchObject({ error: 'inviteExpired' });
  });

  it.each([
    ['over uploadBytes', 'photoTooLarge', async () => [Buffer.alloc(LIMITS.uploadBytes + 1)]],
    [
      'over uploadPixels',
      'photoTooLarge',
      async () => [await createTestImage(8000, 6300).jpeg().toBuffer()],
    ],
    ['over photosPerPost', 'photoLimit', async () => Array(7).fill(await createJpeg())],
    ['that is no image', 'photoUnreadable', async () => [await createJpeg(), Buffer.from('text')]],
  ])('stores nothing of an upload %s', async (_name, error, createPhotos) => {
    expect(await sendWish({ photos: await createPhotos() })).toMatchObject({ error });
    expect([await listPosts(), await listMediaKeys()]).toEqual([[], []]);
  });

  it.each([
    ['nameInvalid', { displayName: ' \u200b' }],
    ['bodyMissing', { body: ' \n' }],
    ['bodyTooLong', { body: 'a'.repeat(LIMITS.bodyLength + 1) }],
  ])('answers an invalid form with %s', async (error, fields) => {
    expect(await sendWish(fields)).toMatchObject({ error });
  });

  it.each([
    ['code', CODE_RATE_LIMIT, () => code],
    ['network', NETWORK_RATE_LIMIT, () => '127.0.0.1'],
  ])('applies the rate limit of the %s', async (_name, rateLimit, getSubject) => {
    await consumeRateLimit(backend.services, rateLimit, getSubject());
    const counters = await backend.services.firestore.collection('rateLimits').get();
    await counters.docs[0].ref.update({ count: rateLimit.limit });

    expect(await sendWish()).toMatchObject({ error: 'rateLimited' });
  });

  it('returns the escaped text of a refused form to a browser without scripts', async () => {
    await moveClockToCutoff();

    const body = createGuestForm({ body: '</textarea>Late' });
    const response = await fetchPath(`/join/${code}`, { method: 'POST', body });

    expect(await response.text()).toMatch(/>\s*&#60;\/textarea&#62;Late<\/textarea/);
  });
});

describe('the private link', () => {
  it('replaces the text and deletes a removed photo', async () => {
    const { privatePath } = await createWish();

    await sendGuestForm(backend, privatePath, { body: 'Changed.' });

    expect(await listPosts()).toMatchObject([{ body: 'Changed.', photoKeys: [] }]);
    expect(await listMediaKeys()).toEqual([]);
  });

  it('refuses a change at the cutoff', async () => {
    const { privatePath } = await createWish();
    await moveClockToCutoff();

    expect(await sendGuestForm(backend, privatePath)).toMatchObject({ error: 'issueClosed' });
  });

  it('withdraws the post with its photos and its seat', async () => {
    await withdrawWish((await createWish()).privatePath);

    expect([await listPosts(), await listMediaKeys()]).toEqual([[], []]);
    expect(await readMemberCount(backend, circleId)).toBe(0);
  });

  it('does not withdraw on GET', async () => {
    await fetchPath(`${(await createWish()).privatePath}/withdraw`);

    expect(await listPosts()).toHaveLength(1);
  });

  it('withdraws the post from the published edition', async () => {
    const { privatePath } = await createWish();
    await publishOpenIssue(backend, circleId);

    await withdrawWish(privatePath);

    const { latestIssue } = await readCircle(backend, circleId);
    expect(JSON.stringify(await readContent(backend, latestIssue.id))).not.toMatch(/Henrik|happy/);
    expect(await listMediaKeys()).toEqual([]);
  });

  it('opens the PDF only after publication', async () => {
    const { privatePath } = await createWish();
    const earlyResponse = await fetchPath(`${privatePath}/pdf`);
    await publishOpenIssue(backend, circleId);

    const response = await fetchPath(`${privatePath}/pdf`);

    expect([earlyResponse.status, response.status]).toEqual([404, 303]);
  });
});

describe('the organiser', () => {
  it('is shown the text with at most one blank line in a row, as it is printed', async () => {
    await sendWish({ body: 'Dear Ruth,\n\n\n\nall the best.' });

    expect(await listPosts()).toMatchObject([{ body: 'Dear Ruth,\n\nall the best.' }]);
  });

  it('is shown no post from the app', async () => {
    const guestId = await createTestMember(backend, circleId, { role: 'guest' });
    await createTestPost(backend, circleId, guestId, { kind: 'wish' });

    expect(await listPosts()).toEqual([]);
  });

  it('cannot exclude a post from the app', async () => {
    const guestId = await createTestMember(backend, circleId, { role: 'guest' });
    const postId = await createTestPost(backend, circleId, guestId, { kind: 'wish' });

    await expect(setExcluded(postId, true)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('sees an unpublished browser photo, which a guest does not', async () => {
    const request = { keys: (await createWish()).photoKeys, size: 520 };
    const guestId = await createTestMember(backend, circleId, { role: 'guest' });

    const responses = await Promise.all(
      [edition.editorId, guestId].map((id) => backend.call(getMediaUrlsContract, id, request)),
    );

    expect(responses.map(({ photos }) => photos[0].status)).toEqual(['available', 'unavailable']);
  });

  it('keeps an excluded post out of the edition after the guest changes it', async () => {
    const { id, privatePath } = await createWish();
    await setExcluded(id, true);

    await sendGuestForm(backend, privatePath, { body: 'Again.' });

    expect(listStories(await publishOpenIssue(backend, circleId))).toEqual([]);
  });

  it('keeps the edition from an excluded guest', async () => {
    const { id, privatePath } = await createWish();
    await setExcluded(id, true);
    await publishOpenIssue(backend, circleId);

    expect((await fetchPath(`${privatePath}/pdf`)).status).toBe(404);
  });

  it('prints a post that is included again', async () => {
    const { id } = await createWish();
    await setExcluded(id, true);

    await setExcluded(id, false);

    expect(listStories(await publishOpenIssue(backend, circleId))).toMatchObject([{ id }]);
  });

  it('cannot include a post again after another guest has taken its seat', async () => {
    await setMemberLimit(1);
    const { id } = await createWish();
    await setExcluded(id, true);
    await sendWish();

    await expect(setExcluded(id, false)).rejects.toMatchObject({ code: 'circleFull' });
  });

  it('removes a printed post that was reported', async () => {
    const item = { circleId, targetType: 'post', targetId: (await createWish()).id };
    await publishOpenIssue(backend, circleId);
    await backend.call(reportItemContract, edition.editorId, { ...item, reason: '' });

    await backend.call(removeItemContract, edition.editorId, item);

    expect([await listPosts(), await listMediaKeys()]).toEqual([[], []]);
  });

  it('deletes browser guests with the circle', async () => {
    await createWish();

    await backend.call(deleteCircleContract, edition.editorId, { circleId });
    await backend.runTasks();

    expect((await backend.services.firestore.collection('browserGuests').get()).size).toBe(0);
  });
});
