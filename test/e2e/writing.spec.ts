import sharp from 'sharp';

import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import {
  getButton,
  getText,
  listPushes,
  openTab,
  publishIssue,
  setOffline,
} from './support/actions';
import { addScenes, chooseFiles, getField, openComposer } from './support/composer';
import { expect, test } from './support/fixtures';

async function submitPost(page, headline, sceneName) {
  await openComposer(page);
  await getField(page, 'Headline').fill(headline);
  await getField(page, 'Text').fill('We left at eight and were home by tea.');
  await addScenes(page, [sceneName]);
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Hold the front page!')).toBeVisible();
  await getButton(page, 'Done').click();
}

async function submitAsTwoMembers({ backend, openApp }) {
  const { circleId, editorId } = await createTestCircle(backend);
  const memberId = await createTestMember(backend, circleId);
  const editorPage = await openApp(editorId);
  await submitPost(editorPage, 'Sheep on the Lane', 'sheep');
  const memberPage = await openApp(memberId);
  await submitPost(memberPage, 'Cat Found Asleep', 'cat');
  return { circleId, editorId, memberId, editorPage, memberPage };
}

async function listDocuments(backend, collection, circleId) {
  const query = backend.services.firestore.collection(collection).where('circleId', '==', circleId);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

test('check 3: each member sees only their own post in the Newsroom', async ({
  backend,
  openApp,
}) => {
  const { editorPage, memberPage } = await submitAsTwoMembers({ backend, openApp });

  await expect(getButton(editorPage, /^Sheep on the Lane, In Sunday’s paper, No. 1/)).toBeVisible();
  await expect(getButton(memberPage, /^Cat Found Asleep, In Sunday’s paper, No. 1/)).toBeVisible();
  await expect(editorPage.getByText('Cat Found Asleep')).toHaveCount(0);
  await expect(memberPage.getByText('Sheep on the Lane')).toHaveCount(0);
});

test('check 4: issue No. 1 appears for both members, with a push', async ({ backend, openApp }) => {
  const members = await submitAsTwoMembers({ backend, openApp });

  await publishIssue(backend, members.circleId);

  for (const page of [members.editorPage, members.memberPage]) {
    await openTab(page, 'Circles');
    await expect(getText(page, 'New · No. 1')).toBeVisible();
    await getButton(page, /Read now/).click();
    await expect(page.getByTestId('paper-photo').first()).toBeVisible();
    await expect(
      page
        .getByLabel(/Sheep on the Lane/)
        .filter({ visible: true })
        .last(),
    ).toBeVisible();
  }
  for (const userId of [members.editorId, members.memberId]) {
    await expect
      .poll(async () => (await listPushes(userId)).map(({ data }) => data.kind))
      .toContain('issuePublished');
  }
});

test('check 10: a draft written offline survives a restart, and is sent on reconnect', async ({
  backend,
  openApp,
}) => {
  const { circleId, editorId } = await createTestCircle(backend);
  const page = await openApp(editorId);
  await openComposer(page);
  await setOffline(page, true);
  await getField(page, 'Text').fill('No signal at the lake.');
  await addScenes(page, ['lake']);

  await page.reload();
  await openTab(page, 'Newsroom');
  await getButton(page, 'No signal at the lake, Draft · saved on this phone').click();
  await expect(getField(page, 'Text')).toHaveValue('No signal at the lake.');
  await getButton(page, 'Submit').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'No signal at the lake, Waiting for a connection')).toBeVisible();
  await setOffline(page, false);

  await expect(getButton(page, /^No signal at the lake, In Sunday’s paper/)).toBeVisible();
  expect(await listDocuments(backend, 'posts', circleId)).toMatchObject([
    { status: 'submitted', body: 'No signal at the lake.', photoKeys: [expect.any(String)] },
  ]);
});

test('edits, withdraws and deletes a submitted post under the rules', async ({
  backend,
  openApp,
}) => {
  const { circleId, editorId } = await createTestCircle(backend);
  await createTestPost(backend, circleId, editorId, { headline: 'Sheep' });
  const page = await openApp(editorId);
  const expectPost = (fields) =>
    expect.poll(() => listDocuments(backend, 'posts', circleId)).toMatchObject([fields]);
  await openTab(page, 'Newsroom');

  await getButton(page, /^Sheep, /).click();
  await getField(page, 'Headline').fill('Goats');
  await getButton(page, 'Close').click();
  await expectPost({ status: 'submitted', headline: 'Goats' });

  await getButton(page, 'Options for Goats').click();
  await getButton(page, /^Withdraw/).click();
  await expectPost({ status: 'draft', headline: 'Goats' });

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Options for Goats').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete this post?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expectPost({ status: 'deleted', headline: '' });
});

test('keeps an edit that was offline during publication as a new draft with its photo', async ({
  backend,
  openApp,
}) => {
  const { circleId, editorId } = await createTestCircle(backend);
  const page = await openApp(editorId);
  await submitPost(page, 'Sheep', 'sheep');
  await setOffline(page, true);
  await getButton(page, /^Sheep, /).click();
  await getField(page, 'Headline').fill('Sheep and Goats');
  await getButton(page, 'Close').click();

  await publishIssue(backend, circleId);
  await setOffline(page, false);

  await expect(getButton(page, 'Sheep and Goats, Draft')).toBeVisible();
  await expect(getText(page, /went to press before your change arrived/)).toBeVisible();
  expect(await listDocuments(backend, 'photos', circleId)).toHaveLength(2);
});

test('keeps dictated words when the sheet is dismissed', async ({ backend, openApp }) => {
  const page = await openApp((await createTestCircle(backend)).editorId);
  await openComposer(page);
  await getButton(page, 'Dictate').click();
  await getText(page, /^Listening/).waitFor();

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await expect(getField(page, 'Text')).toHaveValue(/^The first snowdrops/);
});

test('uploads a rotated photo upright, and a panorama whole', async ({ backend, openApp }) => {
  const { circleId, editorId } = await createTestCircle(backend);
  const page = await openApp(editorId);
  const createFile = async (width, height, orientation) => ({
    name: `${width}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp({ create: { width, height, channels: 3, background: 'teal' } })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer(),
  });
  await openComposer(page);

  await chooseFiles(page, [await createFile(2400, 1800, 6), await createFile(8000, 1000, 1)]);

  await expect(getButton(page, 'Photo 2, uploaded')).toBeVisible();
  const photos = await listDocuments(backend, 'photos', circleId);
  expect(photos.map(({ width, height }) => `${width}x${height}`).sort()).toEqual([
    '1200x1600',
    '1600x200',
  ]);
});
