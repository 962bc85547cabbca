import { setMemberRoleContract } from '@inkfold/core/contracts/members';
import { reportItemContract } from '@inkfold/core/contracts/removal';
import { DAY_MS } from '@inkfold/core/time/durations';

import { writeBlock } from '../support/blocks';
import { runFunction } from '../../dev/runFunction';
import { createTestBackend } from '../support/createTestBackend';
import {
  buildAndDownloadExport,
  buildExport,
  getExportUrl,
  listLinkedPaths,
  listPhotoPaths,
  listZipKeys,
  readExportRecord,
  requestExport,
} from '../support/dataExports';
import { createTestCircle, createTestMember } from '../support/documents';
import { countJpegs, readCompactText } from '../support/pdf';
import { createPostWithPhoto } from '../support/photos';
import { publishWithoutPdf } from '../support/removalScenario';
import { createTestEdition } from '../support/specialEditions';

const FIRST_PDF = 'Issues/2027/2027-01-10 No. 1.pdf';

let backend;
let circleId;
let editorId;
let authorId;
let postId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend, { name: 'Home Times' }));
  authorId = await createTestMember(backend, circleId, { displayName: 'Ruth' });
  postId = await createPostWithPhoto(backend, circleId, authorId, { headline: 'Zanzibar' });
  await publishWithoutPdf(backend, circleId);
});

function exportPaper(fields = {}) {
  return buildAndDownloadExport(backend, editorId, { circleId, ...fields });
}

/** Returns the paths, the start page and the text of the PDFs, in lower case. */
function getAllText(files) {
  const pdfPaths = Object.keys(files).filter((path) => path.endsWith('.pdf'));
  const pdfTexts = pdfPaths.map((path) => readCompactText(files[path]));
  return [...Object.keys(files), files['Start here.html'], ...pdfTexts].join(' ').toLowerCase();
}

it('has a page, and each issue with its photos', async () => {
  await createPostWithPhoto(backend, circleId, authorId, { headline: 'Thaw', bylineName: 'Mia' });
  await publishWithoutPdf(backend, circleId);

  expect(Object.keys(await exportPaper())).toEqual([
    'Start here.html',
    FIRST_PDF,
    'Photos/2027/2027-01-10 Ruth - Zanzibar.jpg',
    'Issues/2027/2027-01-17 No. 2.pdf',
    'Photos/2027/2027-01-17 Mia - Thaw.jpg',
  ]);
});

it("numbers a picture story's photos under its title", async () => {
  const series = { seriesId: 'series', kind: 'photo', body: '' };
  await createPostWithPhoto(backend, circleId, authorId, {
    ...series,
    headline: 'Thaw',
    writtenAt: 1,
  });
  await createPostWithPhoto(backend, circleId, authorId, { ...series, headline: '', writtenAt: 2 });
  await publishWithoutPdf(backend, circleId);

  expect(listPhotoPaths(await exportPaper()).slice(1)).toEqual([
    'Photos/2027/2027-01-17 Ruth - Thaw (1).jpg',
    'Photos/2027/2027-01-17 Ruth - Thaw (2).jpg',
  ]);
});

it("prints the issue's text in its PDF", async () => {
  expect(readCompactText((await exportPaper())[FIRST_PDF])).toContain('zanzibar');
});

it('links each issue and its front-page photo from the page', async () => {
  expect(listLinkedPaths(await exportPaper())).toEqual([
    FIRST_PDF,
    'Photos/2027/2027-01-10 Ruth - Zanzibar.jpg',
  ]);
});

it('renders no PDF in the task that writes the ZIP', async () => {
  await requestExport(backend, editorId, { circleId });
  const { name, payload } = backend.services.taskQueue.pendingTasks.pop();
  await runFunction(backend.functions, name, { data: payload });
  const createWriteStream = jest.spyOn(backend.services.mediaStore, 'createWriteStream');

  await backend.runTasks();

  expect(createWriteStream.mock.calls).toEqual([[expect.any(String), 'application/zip']]);
});

it('has nothing of the open issue', async () => {
  await createPostWithPhoto(backend, circleId, authorId, { headline: 'Quetzal' });

  expect(getAllText(await exportPaper())).not.toContain('quetzal');
});

describe('after 90 days', () => {
  beforeEach(() => {
    backend.now += 91 * DAY_MS;
  });

  it('has no photo of a free circle, also in the PDF', async () => {
    const files = await exportPaper();

    expect([listPhotoPaths(files).length, countJpegs(files[FIRST_PDF])]).toEqual([0, 0]);
  });

  it('says why photos are missing', async () => {
    expect(String((await exportPaper())['Start here.html'])).toContain('no longer showed them');
  });

  it('has the photos of a paid circle', async () => {
    await backend.services.db.circles.doc(circleId).update({ planTier: 'plus' });

    const files = await exportPaper();

    expect([listPhotoPaths(files).length, countJpegs(files[FIRST_PDF])]).toEqual([1, 1]);
  });
});

describe('a post that is hidden for the editor', () => {
  function reportPost(userId) {
    const report = { circleId, targetType: 'post', targetId: postId, reason: '' };
    return backend.call(reportItemContract, userId, report);
  }

  it('is left out after her report', async () => {
    await reportPost(editorId);

    expect(getAllText(await exportPaper())).not.toContain('zanzibar');
  });

  it('is left out after she has blocked its author', async () => {
    const blockedId = (await backend.services.db.posts.doc(postId).get()).get('authorId');
    await writeBlock(backend, { userId: editorId, blockedId, circleId });

    expect(getAllText(await exportPaper())).not.toContain('zanzibar');
  });

  it("is left out while her report is still in the phone's outbox", async () => {
    const files = await exportPaper({ hiddenItems: [{ type: 'post', id: postId }] });

    expect(getAllText(files)).not.toContain('zanzibar');
  });

  it.each([
    ['report', () => reportPost(editorId)],
    ['block', () => writeBlock(backend, { userId: editorId, blockedId: authorId, circleId })],
  ])('outdates a file that was built before her %s', async (_action, hidePost) => {
    await buildExport(backend, editorId, { circleId });

    await hidePost();

    await expect(getExportUrl(backend, editorId, { circleId })).rejects.toMatchObject({
      code: 'notFound',
    });
    expect((await readExportRecord(backend, editorId, { circleId })).status).toBe('outdated');
    expect(await listZipKeys(backend)).toEqual([]);
  });

  it("stays after another member's report", async () => {
    await reportPost(await createTestMember(backend, circleId));

    expect(getAllText(await exportPaper())).toContain('zanzibar');
  });
});

describe('a special edition', () => {
  let edition;
  beforeEach(async () => {
    edition = await createTestEdition(backend);
    const guestId = await createTestMember(backend, edition.circleId, { role: 'guest' });
    await createPostWithPhoto(backend, edition.circleId, guestId, { kind: 'wish' });
  });

  it('cannot be exported by its organiser before publication', async () => {
    const request = requestExport(backend, edition.editorId, { circleId: edition.circleId });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });

  it('cannot be exported by the editor of another paper', async () => {
    await publishWithoutPdf(backend, edition.circleId);

    const request = requestExport(backend, editorId, { circleId: edition.circleId });

    await expect(request).rejects.toMatchObject({ code: 'notMember' });
  });

  it.each([
    ['en', 'Start here.html', 'The special edition is a PDF', /every issue|1 issue/i],
    ['de', 'Hier anfangen.html', 'Die Sonderausgabe liegt als PDF', /jede Ausgabe|1 Ausgabe/i],
  ])('is no series of issues on the page in %s', async (language, path, expectedText, pattern) => {
    await publishWithoutPdf(backend, edition.circleId);

    const request = { circleId: edition.circleId, language };
    const page = String((await buildAndDownloadExport(backend, edition.editorId, request))[path]);

    expect(page).toContain(expectedText);
    expect(page).not.toMatch(pattern);
  });

  it('is exported once it is published', async () => {
    await publishWithoutPdf(backend, edition.circleId);

    const files = await buildAndDownloadExport(backend, edition.editorId, {
      circleId: edition.circleId,
    });

    expect(Object.keys(files)).toContainEqual(expect.stringMatching(/ Special edition\.pdf$/));
  });
});

it('gives no link to a co-editor who has lost that role', async () => {
  const coEditorId = await createTestMember(backend, circleId, { role: 'coEditor' });
  await buildExport(backend, coEditorId, { circleId });

  await backend.call(setMemberRoleContract, editorId, {
    circleId,
    memberId: coEditorId,
    role: 'member',
  });

  await expect(getExportUrl(backend, coEditorId, { circleId })).rejects.toMatchObject({
    code: 'editorRequired',
  });
});
