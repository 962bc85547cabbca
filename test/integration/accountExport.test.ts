import { setPortraitContract } from '@inkfold/core/contracts/portraits';
import { DAY_MS } from '@inkfold/core/time/durations';

import { getRenditionKey } from '../../functions/src/media/mediaKeys';
import { createTestBackend } from '../support/createTestBackend';
import {
  buildAndDownloadExport,
  buildExport,
  getExportUrl,
  listLinkedPaths,
  listPhotoPaths,
} from '../support/dataExports';
import {
  createTestCircle,
  createTestMember,
  createTestPost,
  createTestUser,
} from '../support/documents';
import { createPostWithPhoto, createTestImage, uploadTestPhoto } from '../support/photos';
import { readData } from '../support/publication';
import { publishWithoutPdf } from '../support/removalScenario';

let backend;
let circleId;
let editorId;
let userId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend, { name: 'Home Times' }));
  userId = await createTestMember(backend, circleId, { displayName: 'Ruth' });
});

async function exportAccount(fields) {
  const files = await buildAndDownloadExport(backend, userId, fields);
  return { files, page: String(files['Start here.html']), data: JSON.parse(files['data.json']) };
}

describe('the files', () => {
  it('are a page, JSON and the photos by paper', async () => {
    await createPostWithPhoto(backend, circleId, userId, { headline: 'First Snow' });
    await publishWithoutPdf(backend, circleId);

    expect(Object.keys((await exportAccount()).files)).toEqual([
      'Start here.html',
      'data.json',
      'Photos/Home Times/2027-01-10 First Snow.jpg',
    ]);
  });

  it('are named in the requested language', async () => {
    await createPostWithPhoto(backend, circleId, userId, { headline: 'Schnee' });

    expect(Object.keys((await exportAccount({ language: 'de' })).files)).toEqual([
      'Hier anfangen.html',
      'data.json',
      'Fotos/Home Times/2027-01-04 Schnee.jpg',
    ]);
  });

  it('are in a ZIP that is named after the day', async () => {
    await buildExport(backend, userId);

    expect((await getExportUrl(backend, userId)).url).toMatch(/\/Inkfold-my-data-2027-01-04\.zip$/);
  });

  it('have the profile of a user without a circle', async () => {
    userId = await createTestUser(backend, { displayName: 'Ida', birthday: '1938-07-04' });

    const { page, data } = await exportAccount();

    expect(page).toContain('4 July 1938');
    expect(data).toMatchObject({
      profile: { displayName: 'Ida', createdAt: '2027-01-04T12:00:00.000Z' },
      circles: [],
    });
  });
});

describe('the photos', () => {
  it('are the largest rendition', async () => {
    const postId = await createPostWithPhoto(backend, circleId, userId);
    const [key] = (await readData(backend, `posts/${postId}`)).photoKeys;
    await backend.services.mediaStore.put(
      getRenditionKey(circleId, key, 1600),
      Buffer.from('large'),
    );

    const { files } = await exportAccount();

    expect(listPhotoPaths(files).map((path) => String(files[path]))).toEqual(['large']);
  });

  it('include those that a free circle no longer shows', async () => {
    await createPostWithPhoto(backend, circleId, userId);
    await publishWithoutPdf(backend, circleId);
    backend.now += 400 * DAY_MS;

    expect(listPhotoPaths((await exportAccount()).files)).toHaveLength(1);
  });

  it("exclude another member's photo that a post names", async () => {
    const { key } = await uploadTestPhoto(backend, editorId, circleId, 'post');
    await createTestPost(backend, circleId, userId, { id: 'post', photoKeys: [key] });

    expect(listPhotoPaths((await exportAccount()).files)).toEqual([]);
  });

  it('include a logo that the user uploaded', async () => {
    userId = editorId;
    await uploadTestPhoto(backend, userId, circleId, null);

    expect(listPhotoPaths((await exportAccount()).files)).toEqual([
      'Photos/Home Times/2027-01-04.jpg',
    ]);
  });

  it('include only the current portrait', async () => {
    const base64 = (await createTestImage().jpeg().toBuffer()).toString('base64');
    await backend.call(setPortraitContract, userId, { circleIds: [circleId], base64 });
    await backend.call(setPortraitContract, userId, { circleIds: [circleId], base64 });
    backend.services.taskQueue.pendingTasks.length = 0;

    expect(listPhotoPaths((await exportAccount()).files)).toEqual([
      'Photos/Home Times/2027-01-04 Portrait.jpg',
    ]);
  });

  it('have distinct directories for two papers whose names differ only in case', async () => {
    backend.now += 1;
    const other = await createTestCircle(backend, { name: 'HOME TIMES' });
    await createTestMember(backend, other.circleId, { userId });
    await createPostWithPhoto(backend, circleId, userId, { headline: 'Snow' });
    await createPostWithPhoto(backend, other.circleId, userId, { headline: 'Snow' });

    expect(listPhotoPaths((await exportAccount()).files)).toEqual([
      'Photos/Home Times/2027-01-04 Snow.jpg',
      'Photos/HOME TIMES (2)/2027-01-04 Snow.jpg',
    ]);
  });

  it('are each linked from the page', async () => {
    for (const headline of ["Tom's 50% #1?", "Tom's 50% #1?", '../Győző']) {
      await createPostWithPhoto(backend, circleId, userId, { headline });
    }

    const { files } = await exportAccount();

    expect(listLinkedPaths(files)).toEqual(listPhotoPaths(files));
  });
});
