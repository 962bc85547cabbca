import { updateCircleContract } from '@inkfold/core/contracts/circles';
import { getMediaUrlsContract } from '@inkfold/core/contracts/media';
import { leaveCircleContract } from '@inkfold/core/contracts/members';
import { removePortraitContract, setPortraitContract } from '@inkfold/core/contracts/portraits';
import { deleteAccountContract } from '@inkfold/core/contracts/removal';
import sharp from 'sharp';

import { cleanUpPhotos, PHOTO_GRACE_PERIOD_MS } from '../../functions/src/media/cleanUpPhotos';
import { getRenditionKey } from '../../functions/src/media/mediaKeys';
import { buildPdfs } from '../support/buildPdfs';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { createTestImage } from '../support/photos';
import { readData, writeLetter } from '../support/publication';
import { publishWithoutPdf, readIssue, restoreBackend } from '../support/removalScenario';
import { findStoredText, readStoredState } from '../support/storedState';

let backend;
let circleId;
let editorId;
let authorId;

async function createCircle() {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend, { kind: 'company', planTier: 'club' }));
  authorId = await createTestMember(backend, circleId);
}

async function readPortrait(id = circleId) {
  return (await readData(backend, `memberships/${id}_${authorId}`)).portrait;
}

async function setPortrait({ image = createTestImage(), circleIds = [circleId] } = {}) {
  const base64 = (await image.jpeg().toBuffer()).toString('base64');
  await backend.call(setPortraitContract, authorId, { circleIds, base64 });
  return readPortrait();
}

function readBytes({ key }) {
  return backend.services.mediaStore.getBytes(getRenditionKey(circleId, key, 520));
}

async function getStatus({ key }, userId) {
  return (await backend.call(getMediaUrlsContract, userId, { keys: [key], size: 520 })).photos[0]
    .status;
}

describe('setPortrait', () => {
  beforeEach(createCircle);

  it('stores a square without metadata', async () => {
    const image = createTestImage(900, 600).withExif({ IFD3: { GPSLatitudeRef: 'N' } });

    const { width, height, exif } = await sharp(
      await readBytes(await setPortrait({ image })),
    ).metadata();

    expect({ width, height, exif }).toEqual({ width: 400, height: 400, exif: undefined });
  });

  it('shows each circle only its own copy', async () => {
    const other = await createTestCircle(backend);
    await createTestMember(backend, other.circleId, { userId: authorId });

    const portrait = await setPortrait({ circleIds: [circleId, other.circleId] });

    expect(await getStatus(portrait, editorId)).toBe('available');
    expect(await getStatus(portrait, other.editorId)).toBe('unavailable');
    expect(await getStatus(await readPortrait(other.circleId), other.editorId)).toBe('available');
  });

  it('stores nothing if the caller is not in one of the circles', async () => {
    const other = await createTestCircle(backend);

    await expect(setPortrait({ circleIds: [circleId, other.circleId] })).rejects.toMatchObject({
      code: 'notMember',
    });

    expect(await backend.services.mediaStore.listKeys()).toEqual([]);
  });

  it('keeps the earlier portrait if the bytes are no image', async () => {
    const portrait = await setPortrait();

    await expect(
      backend.call(setPortraitContract, authorId, { circleIds: [circleId], base64: 'AAAA' }),
    ).rejects.toMatchObject({ code: 'photoUnreadable' });

    expect(await readPortrait()).toEqual(portrait);
  });

  it('counts an unreadable file towards the daily limit', async () => {
    const request = { circleIds: [circleId], base64: 'AAAA' };

    await expect(backend.call(setPortraitContract, authorId, request)).rejects.toThrow();

    const { docs } = await backend.services.firestore.collection('rateLimits').get();
    expect(docs.map((counter) => counter.get('count'))).toEqual([1]);
  });

  it('yields a key that an editor cannot use as the logo', async () => {
    const { key } = await setPortrait();

    await expect(
      backend.call(updateCircleContract, editorId, { circleId, logoKey: key }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  it('yields a photo that the cleanup of unused photos keeps', async () => {
    const portrait = await setPortrait();
    backend.now += PHOTO_GRACE_PERIOD_MS;

    await cleanUpPhotos(backend.services);

    expect(await getStatus(portrait, editorId)).toBe('available');
  });
});

describe('a portrait in two back issues', () => {
  let portrait;
  let portraitBytes;
  let issueIds;
  let initialState;
  let now;

  const buildAllPdfs = () =>
    buildPdfs(backend, { circleId, editorId, readerId: editorId }, issueIds);

  /** Returns the documents and objects that hold the portrait's key or its bytes. A PDF embeds a JPEG unchanged. */
  async function findPortrait() {
    const { objects } = await readStoredState(backend);
    const objectKeys = Object.keys(objects).filter((key) => objects[key].includes(portraitBytes));
    return [...(await findStoredText(backend, portrait.key)), ...objectKeys];
  }

  beforeAll(async () => {
    await createCircle();
    portrait = await setPortrait();
    portraitBytes = await readBytes(portrait);
    const postId = await createTestPost(backend, circleId, authorId);
    issueIds = [await publishWithoutPdf(backend, circleId)];
    await writeLetter(backend, { circleId, postId, userId: authorId });
    issueIds.push(await publishWithoutPdf(backend, circleId));
    await buildAllPdfs();
    initialState = await readStoredState(backend);
    now = backend.now;
  });

  beforeEach(async () => {
    backend = await restoreBackend(initialState, now);
  });

  it.each([
    /^memberships\//,
    /\/parts\//,
    /\/issues\/.*\.pdf$/,
    /\/yearbooks\/.*\.pdf$/,
    /\/my-paper\/.*\.pdf$/,
  ])('is found in what matches %s', async (pattern) => {
    expect(await findPortrait()).toContainEqual(expect.stringMatching(pattern));
  });

  it.each([
    ['it is replaced', () => setPortrait({ image: createTestImage(80, 60, 'tomato') })],
    [
      'its owner removes it',
      () => backend.call(removePortraitContract, authorId, { circleId, memberId: authorId }),
    ],
    [
      'an editor removes it',
      () => backend.call(removePortraitContract, editorId, { circleId, memberId: authorId }),
    ],
    ['its owner leaves', () => backend.call(leaveCircleContract, authorId, { circleId })],
    ['its owner deletes the account', () => backend.call(deleteAccountContract, authorId, {})],
  ])('remains nowhere after %s', async (_name, endPortrait) => {
    await endPortrait();
    await backend.runTasks();

    expect(await findPortrait()).toEqual([]);
  });

  it('is not in PDFs that are rebuilt after its removal', async () => {
    await backend.call(removePortraitContract, authorId, { circleId, memberId: authorId });
    await backend.runTasks();

    await buildAllPdfs();

    expect(await findPortrait()).toEqual([]);
  });

  it('leaves the post in its issue when it is removed', async () => {
    await backend.call(removePortraitContract, authorId, { circleId, memberId: authorId });
    await backend.runTasks();

    expect((await readIssue(backend, issueIds[0])).content.lead).toMatchObject({
      authorName: 'Ben',
      isRemoved: false,
    });
  });
});
