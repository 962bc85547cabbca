import { getGiftCardPdfContract } from '@inkfold/core/contracts/pdf';
import {
  regenerateGiftInviteContract,
  updateSpecialEditionContract,
} from '@inkfold/core/contracts/specialEditions';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';
import { downloadMedia, listPdfKeys, readCompactText, runBeforeUpload } from '../support/pdf';

let backend, circleId, editorId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend, {
    isSpecialEdition: true,
    occasion: 'birthday',
    honoree: '<b>Margaret</b>',
    editionDate: '2027-03-14',
  }));
});

function getGiftCardPdf(userId = editorId) {
  return backend.call(getGiftCardPdfContract, userId, { circleId, paperSize: 'a4' });
}

async function readCardText() {
  return readCompactText(await downloadMedia(backend, (await getGiftCardPdf()).url));
}

describe('getGiftCardPdf', () => {
  it("prints the honoree's name literally", async () => {
    expect(await readCardText()).toContain('<b>margaret</b>');
  });

  it('prints the current gift code', async () => {
    await getGiftCardPdf();

    const { code } = await backend.call(regenerateGiftInviteContract, editorId, { circleId });

    expect(await readCardText()).toContain(code.toLowerCase());
  });

  it('has the stored card deleted by a new dedication', async () => {
    await getGiftCardPdf();

    await backend.call(updateSpecialEditionContract, editorId, { circleId, dedication: 'New' });

    expect(await listPdfKeys(backend)).toEqual([]);
  });

  it('prints a dedication that is replaced during the build', async () => {
    const request = { circleId, dedication: 'Zanzibar' };
    runBeforeUpload(backend, () => backend.call(updateSpecialEditionContract, editorId, request));

    expect(await readCardText()).toContain('zanzibar');
    expect(await listPdfKeys(backend)).toHaveLength(1);
  });

  it('refuses a guest', async () => {
    const guestId = await createTestMember(backend, circleId, { role: 'guest' });

    await expect(getGiftCardPdf(guestId)).rejects.toMatchObject({ code: 'editorRequired' });
  });
});
