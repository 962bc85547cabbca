import { correctPostContract } from '@inkfold/core/contracts/corrections';
import { removeItemContract } from '@inkfold/core/contracts/removal';
import {
  getGiftInviteContract,
  regenerateGiftInviteContract,
} from '@inkfold/core/contracts/specialEditions';

import { GUESS_RATE_LIMIT } from '../../functions/src/invitations/lookUpLink';
import { getPageUrl, listBrowserPosts, sendGuestForm } from '../support/browserGuests';
import { getInviteCode } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestPost } from '../support/documents';
import { downloadMedia, readCompactText } from '../support/pdf';
import { publishOpenIssue } from '../support/publication';
import { servePages } from '../support/servePages';
import { createTestEdition } from '../support/specialEditions';

let backend, server;
beforeEach(async () => {
  backend = await createTestBackend();
  server = await servePages(backend);
});
afterEach(() => new Promise((resolve) => server.close(resolve)));

const fetchPath = (path) => fetch(getPageUrl(backend, path), { redirect: 'manual' });
const readPage = async (code) => (await fetchPath(`/join/${code}`)).text();
const readHead = async (code) => (await readPage(code)).split('</head>')[0];

async function createGift() {
  const edition = await createTestEdition(backend, { dedication: 'With <love>' });
  const { circleId, editorId } = edition;
  const { code } = await backend.call(getGiftInviteContract, editorId, { circleId });
  return { ...edition, code, guestCode: await getInviteCode(backend, edition) };
}

async function readGiftText(code) {
  const { headers } = await fetchPath(`/gift/${code}/pdf`);
  return readCompactText(await downloadMedia(backend, headers.get('Location')));
}

describe('a weekly invitation', () => {
  it('names the paper as text', async () => {
    const circle = await createTestCircle(backend, { name: '<b>News' });

    expect(await readPage(await getInviteCode(backend, circle))).toContain('>&#60;b&#62;News<');
  });

  it('serves the masthead font of the paper’s style', async () => {
    const circle = await createTestCircle(backend, { style: 'classic' });
    const [, fontPath] = /url\((.*?)\)/.exec(await readPage(await getInviteCode(backend, circle)));

    const { headers } = await fetchPath(fontPath);

    expect([fontPath, headers.get('Content-Type')]).toEqual([
      '/fonts/ManufacturingConsent_400Regular.ttf',
      'font/ttf',
    ]);
  });

  it('names no paper to a network that has tried too many unknown codes', async () => {
    const code = await getInviteCode(backend, await createTestCircle(backend, { name: 'Marker' }));
    await readPage('K7QM4XTD');
    const counters = await backend.services.firestore.collection('rateLimits').get();
    await counters.docs[0].ref.update({ count: GUESS_RATE_LIMIT.limit });

    expect(await readPage(code)).not.toContain('Marker');
  });
});

describe('a guest link', () => {
  it('names the honoree, the organiser and the deadline', async () => {
    const page = await readPage((await createGift()).guestCode);

    expect(page).toMatch(/for Ruth.*Anna is collecting.*14\sJanuary 2027, 0?8:00 CET/s);
  });

  it('keeps the honoree out of the link preview', async () => {
    expect(await readHead((await createGift()).guestCode)).not.toContain('Ruth');
  });

  it('has no form when the edition is full', async () => {
    const { circleId, guestCode } = await createGift();
    await backend.services.firestore.doc(`circles/${circleId}`).update({ memberCount: 20 });

    const page = await readPage(guestCode);

    expect([page.includes('The guest list is full'), page.includes('<form')]).toEqual([
      true,
      false,
    ]);
  });
});

describe('a gift link', () => {
  it('shows only the date before publication', async () => {
    const page = await readPage((await createGift()).code);

    expect(page).toMatch(/14\sJanuary 2027/);
    expect(page).not.toMatch(/Ruth|love/);
  });

  it('accepts no contribution', async () => {
    const { code } = await createGift();

    expect(await sendGuestForm(backend, `/join/${code}`)).toMatchObject({ error: 'inviteExpired' });
  });

  it('shows the dedication after publication, but not in the link preview', async () => {
    const { circleId, code } = await createGift();

    await publishOpenIssue(backend, circleId);

    expect(await readPage(code)).toContain('With &#60;love&#62;');
    expect(await readHead(code)).not.toMatch(/Ruth|love/);
  });

  it('opens no PDF for the guest code', async () => {
    const { circleId, guestCode } = await createGift();
    await publishOpenIssue(backend, circleId);

    expect((await fetchPath(`/gift/${guestCode}/pdf`)).status).toBe(410);
  });

  it.each(['/join/CODE', '/gift/CODE/pdf', '/gift/CODE/cover'])(
    'answers %s with status 410 after the code is replaced',
    async (path) => {
      const { circleId, editorId, code } = await createGift();
      await publishOpenIssue(backend, circleId);

      await backend.call(regenerateGiftInviteContract, editorId, { circleId });

      expect((await fetchPath(path.replace('CODE', code))).status).toBe(410);
    },
  );

  it('opens a PDF with the corrected text of a post', async () => {
    const { circleId, editorId, code } = await createGift();
    const postId = await createTestPost(backend, circleId, editorId, {
      kind: 'wish',
      body: 'Marker',
    });
    await publishOpenIssue(backend, circleId);
    expect(await readGiftText(code)).toContain('marker');

    const changes = [{ postId, fields: { body: 'Zanzibar' }, captions: {} }];
    await backend.call(correctPostContract, editorId, { circleId, postId, changes });

    const text = await readGiftText(code);
    expect(text).toContain('zanzibar');
    expect(text).not.toContain('marker');
  });

  it('opens a PDF without a post that has been removed', async () => {
    const gift = await createGift();
    const { circleId, editorId, code } = gift;
    await sendGuestForm(backend, `/join/${gift.guestCode}`, { body: 'Marker' });
    const [{ id: targetId }] = await listBrowserPosts(backend, gift);
    await publishOpenIssue(backend, circleId);
    expect(await readGiftText(code)).toContain('marker');

    await backend.call(removeItemContract, editorId, { circleId, targetType: 'post', targetId });

    expect(await readGiftText(code)).not.toContain('marker');
  });
});
