import { regenerateInviteContract } from '@inkfold/core/contracts/invites';
import { getGiftInviteContract } from '@inkfold/core/contracts/specialEditions';

import { getPageUrl, listBrowserPosts, sendGuestForm } from '../support/browserGuests';
import { getInviteCode } from '../support/circles';
import { countJpegs, readCompactText } from '../support/pdf';
import { createTestImage } from '../support/photos';
import { createTestEdition } from '../support/specialEditions';
import { getButton, getText, openTab, publishIssue } from './support/actions';
import { expect, test } from './support/fixtures';

/** Opens the guest link of a new edition, and fills in the form. */
async function openFilledForm({ openApp, backend }, contextOptions = {}) {
  const edition = await createTestEdition(backend, { dedication: 'For the best of us.' });
  const path = getPageUrl(backend, `/join/${await getInviteCode(backend, edition)}`);
  const page = await openApp(null, { path, ...contextOptions });
  await page.getByLabel('Your name').fill('Henrik');
  await page.getByLabel('Your words').fill('Thank you for the plum cake.');
  return { edition, page };
}

async function sendForm(page) {
  await getButton(page, 'Send').click();
  await page.getByRole('heading', { name: 'Thank you, Henrik' }).waitFor();
}

async function addPhoto(page, buffer) {
  await page
    .getByLabel('Add photos')
    .setInputFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });
}

test('a wish with a photo is printed in the gift', async ({ openApp, backend }) => {
  const { edition, page } = await openFilledForm({ openApp, backend });
  const { circleId, editorId } = edition;
  await addPhoto(page, await createTestImage(4032, 3024).jpeg().toBuffer());
  await sendForm(page);
  const { link } = await backend.call(getGiftInviteContract, editorId, { circleId });
  const giftPage = await openApp(null, { path: link });
  await expect(giftPage.getByRole('img', { name: 'A wrapped gift' })).toBeVisible();

  await publishIssue(backend, circleId);
  await giftPage.reload();

  await expect(getText(giftPage, 'For the best of us.')).toBeVisible();
  const pdfPath = await giftPage
    .getByRole('link', { name: 'Read the edition' })
    .getAttribute('href');
  const pdf = await (await giftPage.request.get(getPageUrl(backend, pdfPath))).body();
  expect(readCompactText(pdf)).toContain('thankyoufortheplumcake');
  expect(readCompactText(pdf)).toContain('henrik');
  expect(countJpegs(pdf)).toBe(1);
});

test('a photo is scaled down and turned upright', async ({ openApp, backend }) => {
  const { edition, page } = await openFilledForm({ openApp, backend });
  await addPhoto(
    page,
    await createTestImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  await sendForm(page);

  const [{ photoKeys }] = await listBrowserPosts(backend, edition);
  const record = await backend.services.firestore.doc(`photos/${photoKeys[0]}`).get();
  expect(record.data()).toMatchObject({ width: 1200, height: 1600 });
});

test('a lost response keeps the text, and the retry makes one contribution', async ({
  openApp,
  backend,
}) => {
  const { edition, page } = await openFilledForm({ openApp, backend });
  await page.route(page.url(), (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Send').click();
  await getText(page, /couldn’t confirm that it arrived/).waitFor();

  await page.reload();
  await sendForm(page);

  expect(await listBrowserPosts(backend, edition)).toMatchObject([
    { body: 'Thank you for the plum cake.' },
  ]);
});

test('an unsent text is shown after the deadline', async ({ openApp, backend }) => {
  const { edition, page } = await openFilledForm({ openApp, backend });
  await publishIssue(backend, edition.circleId);

  await page.reload();

  await expect(page.getByRole('blockquote')).toHaveText('Thank you for the plum cake.');
});

test('a new guest link restores an unsent text', async ({ openApp, backend }) => {
  const { edition, page } = await openFilledForm({ openApp, backend });
  await backend.call(regenerateInviteContract, edition.editorId, { circleId: edition.circleId });

  await page.goto(getPageUrl(backend, `/join/${await getInviteCode(backend, edition)}`));

  await expect(page.getByLabel('Your words')).toHaveValue('Thank you for the plum cake.');
});

test('a sentence starter begins the text', async ({ openApp, backend }) => {
  const { page } = await openFilledForm({ openApp, backend });
  await page.getByLabel('Your words').clear();

  await page.getByLabel('A memory').check();
  await getButton(page, /^You taught me/).click();

  await expect(page.getByLabel('Your words')).toHaveValue('You taught me ');
});

test('the form works without scripts', async ({ openApp, backend }) => {
  const { edition, page } = await openFilledForm(
    { openApp, backend },
    { javaScriptEnabled: false },
  );

  await sendForm(page);

  expect(await listBrowserPosts(backend, edition)).toMatchObject([{ authorName: 'Henrik' }]);
});

test('the private link changes the text and keeps the photo', async ({ openApp, backend }) => {
  const { edition, page } = await openFilledForm({ openApp, backend });
  await addPhoto(page, await createTestImage().jpeg().toBuffer());
  await sendForm(page);

  await getText(page, 'Change it').click();
  await page.getByLabel('Your words').fill('Thank you for the apple cake.');
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('blockquote')).toHaveText('Thank you for the apple cake.');
  expect(await listBrowserPosts(backend, edition)).toMatchObject([
    { photoKeys: [expect.any(String)] },
  ]);
});

test('the private link withdraws the wish', async ({ openApp, backend }) => {
  const { edition, page } = await openFilledForm({ openApp, backend });
  await sendForm(page);

  await getText(page, 'Withdraw it').click();
  await getButton(page, 'Withdraw for good').click();

  await expect(page.getByRole('heading', { name: 'Withdrawn' })).toBeVisible();
  expect(await listBrowserPosts(backend, edition)).toEqual([]);
});

test('the organiser leaves a wish out in the app', async ({ openApp, backend }) => {
  const edition = await createTestEdition(backend);
  await sendGuestForm(backend, `/join/${await getInviteCode(backend, edition)}`);
  const page = await openApp(edition.editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, /^Written in the browser/).click();

  await getButton(page, 'Leave out').click();

  await expect(getButton(page, 'Put back in')).toBeVisible();
  expect(await listBrowserPosts(backend, edition)).toMatchObject([{ isExcluded: true }]);
});
