import { getYearbookPdfContract } from '@inkfold/core/contracts/pdf';

import { deleteDerivedPdfs } from '../../functions/src/pdf/deleteDerivedPdfs';
import { STALLED_BUILD_TIMEOUT_MS } from '../../functions/src/pdf/yearbook/getYearbookPdf';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestPost, createTestUser } from '../support/documents';
import { downloadMedia, listPdfKeys, readCompactText, runBeforeUpload } from '../support/pdf';
import { publishOpenIssue, writeLetter } from '../support/publication';

let backend, circleId, editorId, goosePostId, pendingTasks;

async function publishStory(headline) {
  const postId = await createTestPost(backend, circleId, editorId, {
    headline,
    submittedAt: new Date(backend.now + 1),
  });
  await publishOpenIssue(backend, circleId);
  pendingTasks.length = 0;
  return postId;
}

beforeEach(async () => {
  backend = await createTestBackend();
  backend.now = Date.parse('2026-12-21T12:00:00Z');
  ({ pendingTasks } = backend.services.taskQueue);
  ({ circleId, editorId } = await createTestCircle(backend, { planTier: 'plus' }));
  goosePostId = await publishStory('Christmas goose');
  await publishStory('New skates');
});

function getYearbookPdf(fields = {}, userId = editorId) {
  const request = { circleId, year: 2027, paperSize: 'a4', ...fields };
  return backend.call(getYearbookPdfContract, userId, request);
}

async function buildYearbook(fields = {}) {
  await getYearbookPdf(fields);
  await backend.runTasks();
  return getYearbookPdf(fields);
}

function updateCircle(fields) {
  return backend.services.firestore.doc(`circles/${circleId}`).update(fields);
}

describe('getYearbookPdf', () => {
  it('enqueues one build however often it is polled', async () => {
    const statuses = [await getYearbookPdf(), await getYearbookPdf()];

    expect(statuses).toEqual(Array(2).fill({ status: 'building', progress: 0 }));
    expect(pendingTasks).toHaveLength(1);
  });

  it('reports progress during the build', async () => {
    let status;
    runBeforeUpload(backend, async () => (status = await getYearbookPdf()));

    await buildYearbook();

    expect(status).toEqual({ status: 'building', progress: 1 });
  });

  it('prints the stories of the requested year only', async () => {
    const { url } = await buildYearbook();

    const text = readCompactText(await downloadMedia(backend, url));
    expect(text).toContain('newskates');
    expect(text).not.toContain('christmasgoose');
  });

  it("prints January's letter in the book of its story's year", async () => {
    const letter = { circleId, postId: goosePostId, userId: editorId };
    await writeLetter(backend, { ...letter, text: 'Best goose ever' });
    await publishOpenIssue(backend, circleId);
    pendingTasks.length = 0;

    const { url } = await buildYearbook({ year: 2026 });

    expect(readCompactText(await downloadMedia(backend, url))).toContain('bestgooseever');
  });

  it('replaces the file after a new issue', async () => {
    await buildYearbook();
    await publishStory('Snow at last');

    const { url } = await buildYearbook();

    expect(readCompactText(await downloadMedia(backend, url))).toContain('snowatlast');
    expect(await listPdfKeys(backend)).toHaveLength(1);
  });

  it('refuses a year without stories', async () => {
    await expect(buildYearbook({ year: 2025 })).rejects.toMatchObject({ code: 'notFound' });
  });

  it('refuses a finished yearbook after the plan has lapsed', async () => {
    await buildYearbook();
    await updateCircle({ planTier: 'free' });

    await expect(getYearbookPdf()).rejects.toMatchObject({ code: 'planRequired' });
  });

  it('refuses a user without a membership', async () => {
    await expect(getYearbookPdf({}, await createTestUser(backend))).rejects.toMatchObject({
      code: 'notMember',
    });
  });

  it('reports a failed build', async () => {
    runBeforeUpload(backend, () => Promise.reject(new Error('Unavailable')));
    await expect(buildYearbook()).rejects.toThrow('Unavailable');

    expect(await getYearbookPdf()).toEqual({ status: 'failed' });
  });

  it('builds again after a failure has been reported', async () => {
    runBeforeUpload(backend, () => Promise.reject(new Error('Unavailable')));
    await expect(buildYearbook()).rejects.toThrow('Unavailable');
    await getYearbookPdf();

    expect(await buildYearbook()).toMatchObject({
      status: 'ready',
      fileName: 'Home-Times-2027.pdf',
    });
  });

  it('enqueues a stalled build again', async () => {
    await getYearbookPdf();
    backend.now += STALLED_BUILD_TIMEOUT_MS + 1;

    await getYearbookPdf();

    expect(pendingTasks).toHaveLength(2);
  });

  it('discards a build during which contentRevision changed', async () => {
    runBeforeUpload(backend, () => updateCircle({ contentRevision: 99 }));

    expect(await buildYearbook()).toEqual({ status: 'building', progress: 0 });
    expect(await listPdfKeys(backend)).toEqual([]);
  });

  it('has the file deleted by deleteDerivedPdfs', async () => {
    await buildYearbook();

    await deleteDerivedPdfs(backend.services, circleId, []);

    expect(await listPdfKeys(backend)).toEqual([]);
  });
});
