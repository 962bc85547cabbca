import { getIssuePdfContract } from '@inkfold/core/contracts/pdf';
import { DAY_MS } from '@inkfold/core/time/durations';

import { deleteDerivedPdfs } from '../../functions/src/pdf/deleteDerivedPdfs';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestUser } from '../support/documents';
import {
  countJpegs,
  downloadMedia,
  listPdfKeys,
  readCompactText,
  runBeforeUpload,
  runPdfTool,
} from '../support/pdf';
import { createPostWithPhoto } from '../support/photos';
import { publishOpenIssue } from '../support/publication';

let backend, circleId, issueId, editorId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, issueId, editorId } = await createTestCircle(backend));
  await createPostWithPhoto(backend, circleId, editorId);
});

function getIssuePdf(fields = {}, userId = editorId) {
  return backend.call(getIssuePdfContract, userId, { issueId, paperSize: 'a4', ...fields });
}

async function downloadPdf(fields = {}) {
  return downloadMedia(backend, (await getIssuePdf(fields)).url);
}

function updateCircle(fields) {
  return backend.services.firestore.doc(`circles/${circleId}`).update(fields);
}

it('refuses the PDF of an open issue', async () => {
  await expect(getIssuePdf()).rejects.toMatchObject({ code: 'notFound' });
});

describe('getIssuePdf of a published issue', () => {
  beforeEach(() => publishOpenIssue(backend, circleId));

  it('builds a missing PDF with the text of the issue', async () => {
    expect(readCompactText(await downloadPdf())).toContain('trafficjam,mostlysheep');
  });

  it('names the file after the paper and its date', async () => {
    expect((await getIssuePdf()).fileName).toBe('Home-Times-2027-01-10.pdf');
  });

  it('serves the PDF that the publication task built', async () => {
    await backend.runTasks();
    const createWriteStream = jest.spyOn(backend.services.mediaStore, 'createWriteStream');

    await getIssuePdf();

    expect(createWriteStream).not.toHaveBeenCalled();
  });

  it.each([
    ['a4', '(A4)'],
    ['letter', '(letter)'],
  ])('prints on %s paper', async (paperSize, expectedSize) => {
    expect(runPdfTool('pdfinfo', await downloadPdf({ paperSize }), ['-'])).toContain(expectedSize);
  });

  it('builds a Large Print copy on request', async () => {
    expect(runPdfTool('pdffonts', await downloadPdf({ isLargePrint: true }), ['-'])).toContain(
      'Atkinson',
    );
  });

  it.each([
    ['largePrint', 'Atkinson'],
    ['magazine', 'Playfair'],
  ])('after a change to style %s embeds %s', async (style, expectedFont) => {
    await downloadPdf();
    await updateCircle({ style });

    expect(runPdfTool('pdffonts', await downloadPdf(), ['-'])).toContain(expectedFont);
  });

  it.each([
    ['free', 90, 1],
    ['free', 91, 0],
    ['plus', 91, 1],
  ])(
    'with planTier %s after %i days embeds %i photos',
    async (planTier, dayCount, expectedCount) => {
      await downloadPdf();
      await updateCircle({ planTier });
      backend.now += dayCount * DAY_MS;

      expect(countJpegs(await downloadPdf())).toBe(expectedCount);
    },
  );

  it('refuses a user without a membership', async () => {
    await expect(getIssuePdf({}, await createTestUser(backend))).rejects.toMatchObject({
      code: 'notMember',
    });
  });

  it('discards a build during which the revision changed', async () => {
    runBeforeUpload(backend, () =>
      backend.services.firestore.doc(`issues/${issueId}`).update({ revision: 2 }),
    );

    await getIssuePdf();

    expect(await listPdfKeys(backend)).toEqual([
      `circles/${circleId}/issues/${issueId}/2-classic-a4-recent.pdf`,
    ]);
  });

  it('stores nothing when a photo fails to load', async () => {
    jest.spyOn(backend.services.mediaStore, 'getBytes').mockRejectedValue(new Error('Unavailable'));

    await expect(getIssuePdf()).rejects.toThrow('Unavailable');

    expect(await listPdfKeys(backend)).toEqual([]);
  });

  it('has every variant deleted by deleteDerivedPdfs', async () => {
    await getIssuePdf();
    await getIssuePdf({ paperSize: 'letter' });

    await deleteDerivedPdfs(backend.services, circleId, [issueId]);

    expect(await listPdfKeys(backend)).toEqual([]);
  });
});
