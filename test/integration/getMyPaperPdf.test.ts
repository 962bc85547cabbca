import { getMyPaperPdfContract } from '@inkfold/core/contracts/pdf';
import { DAY_MS } from '@inkfold/core/time/durations';

import { deleteDerivedPdfs } from '../../functions/src/pdf/deleteDerivedPdfs';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';
import {
  countJpegs,
  downloadMedia,
  listPdfKeys,
  readCompactText,
  runBeforeUpload,
} from '../support/pdf';
import { createPostWithPhoto } from '../support/photos';
import { publishOpenIssue } from '../support/publication';

let backend, paidCircle, freeCircle, userId;

beforeEach(async () => {
  backend = await createTestBackend();
  paidCircle = await createTestCircle(backend, { planTier: 'plus' });
  freeCircle = await createTestCircle(backend, { name: 'Club News' });
  userId = await createTestMember(backend, paidCircle.circleId);
  await createTestMember(backend, freeCircle.circleId, { userId });
  await createPostWithPhoto(backend, paidCircle.circleId, userId, { headline: 'Apple cake' });
  await createPostWithPhoto(backend, freeCircle.circleId, userId, { headline: 'Cup final' });
});

function getMyPaperPdf(callerId = userId) {
  return backend.call(getMyPaperPdfContract, callerId, { paperSize: 'a4' });
}

async function downloadPdf(callerId = userId) {
  return downloadMedia(backend, (await getMyPaperPdf(callerId)).url);
}

it('refuses My Paper before any circle has an issue', async () => {
  await expect(getMyPaperPdf()).rejects.toMatchObject({ code: 'notFound' });
});

describe('getMyPaperPdf', () => {
  beforeEach(async () => {
    await publishOpenIssue(backend, paidCircle.circleId);
    await publishOpenIssue(backend, freeCircle.circleId);
  });

  it('combines all circles for a member of a paid circle', async () => {
    const text = readCompactText(await downloadPdf());

    expect(text).toContain('applecake');
    expect(text).toContain('cupfinal');
  });

  it('refuses a user with only free circles', async () => {
    await expect(getMyPaperPdf(freeCircle.editorId)).rejects.toMatchObject({
      code: 'planRequired',
    });
  });

  it('accepts a subscriber with only free circles', async () => {
    await backend.services.firestore.doc(`users/${freeCircle.editorId}`).update({ plan: 'plus' });

    expect(await getMyPaperPdf(freeCircle.editorId)).toMatchObject({
      fileName: 'My-Paper-2027-01-10.pdf',
    });
  });

  it('omits a circle that the user has left since the last export', async () => {
    await getMyPaperPdf();
    await backend.services.firestore.doc(`memberships/${freeCircle.circleId}_${userId}`).delete();

    expect(readCompactText(await downloadPdf())).not.toContain('cupfinal');
  });

  it('omits the expired photos of a free circle', async () => {
    await getMyPaperPdf();
    backend.now += 91 * DAY_MS;

    expect(countJpegs(await downloadPdf())).toBe(1);
  });

  it('has the PDF of a former member deleted by deleteDerivedPdfs', async () => {
    await getMyPaperPdf();
    await backend.services.firestore.doc(`memberships/${freeCircle.circleId}_${userId}`).delete();

    await deleteDerivedPdfs(backend.services, freeCircle.circleId, [freeCircle.issueId]);

    expect(await listPdfKeys(backend)).toEqual([]);
  });

  it('keeps track of a PDF whose build overlapped a removal', async () => {
    runBeforeUpload(backend, () => deleteDerivedPdfs(backend.services, freeCircle.circleId, []));
    await getMyPaperPdf();

    await deleteDerivedPdfs(backend.services, freeCircle.circleId, []);

    expect(await listPdfKeys(backend)).toEqual([]);
  });
});
