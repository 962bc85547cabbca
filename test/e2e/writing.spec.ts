import sharp from 'sharp';

import { createTestMember, createTestPost } from '../support/documents';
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
import { listCircleDocuments } from './support/participation';
import { createWeeklyCircle } from './support/schedule';

async function submitPost(page, headline, sceneName) {
  await openComposer(page);
  await getField(page, 'Headline').fill(headline);
  await getField(page, 'Text').fill('We left at eight and were home by tea.');
  await addScenes(page, [sceneName]);
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Hold the front page!')).toBeVisible();
  await getButton(page, 'Done').click();
}

async function createCircleWithTwoPosts(backend) {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const memberId = await createTestMember(backend, circleId);
  await createTestPost(backend, circleId, editorId, { headline: 'Sheep on the Lane' });
  await createTestPost(backend, circleId, memberId, { headline: 'Cat Found Asleep' });
  return { circleId, editorId, memberId };
}

async function openNewsroomWithPost({ backend, openApp }, postFields = {}) {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  await createTestPost(backend, circleId, editorId, { headline: 'Sheep', ...postFields });
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  return { circleId, page };
}

/** Writes a draft with a photo while offline, restarts the app and reopens the draft. */
async function reopenOfflineDraft({ backend, openApp }) {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const page = await openApp(editorId);
  await openComposer(page);
  await setOffline(page, true);
  await getField(page, 'Text').fill('No signal at the lake.');
  await addScenes(page, ['lake']);
  await page.reload();
  await openTab(page, 'Newsroom');
  await getButton(page, 'No signal at the lake, Draft · saved on this phone').click();
  return { circleId, page };
}

function expectOnlyPost(backend, circleId, fields) {
  return expect.poll(() => listCircleDocuments(backend, 'posts', circleId)).toMatchObject([fields]);
}

/** Adds a generated JPEG in the composer, and returns the circle's photo records. */
async function uploadJpeg({ backend, openApp }, { width, height, orientation }) {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const page = await openApp(editorId);
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  await openComposer(page);
  await chooseFiles(page, [{ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }]);
  await expect(getButton(page, 'Photo 1, uploaded')).toBeVisible();
  return listCircleDocuments(backend, 'photos', circleId);
}

test('each member sees only their own post in the Newsroom', async ({ openApp, backend }) => {
  const { editorId, memberId } = await createCircleWithTwoPosts(backend);
  const [editorPage, memberPage] = [await openApp(editorId), await openApp(memberId)];

  await openTab(editorPage, 'Newsroom');
  await openTab(memberPage, 'Newsroom');

  await expect(getButton(editorPage, /^Sheep on the Lane, In Sunday’s paper, No. 1/)).toBeVisible();
  await expect(getButton(memberPage, /^Cat Found Asleep, In Sunday’s paper, No. 1/)).toBeVisible();
  await expect(editorPage.getByText('Cat Found Asleep')).toHaveCount(0);
  await expect(memberPage.getByText('Sheep on the Lane')).toHaveCount(0);
});

test('a submitted post appears with its photo in the published issue of each member', async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const memberPage = await openApp(await createTestMember(backend, circleId));
  const editorPage = await openApp(editorId);
  await submitPost(editorPage, 'Sheep on the Lane', 'sheep');

  await publishIssue(backend, circleId);

  for (const page of [editorPage, memberPage]) {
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
});

test('a publication sends a push to each member', async ({ backend }) => {
  const { circleId, editorId, memberId } = await createCircleWithTwoPosts(backend);

  await publishIssue(backend, circleId);

  for (const userId of [editorId, memberId]) {
    await expect
      .poll(async () => (await listPushes(userId)).map(({ data }) => data.kind))
      .toContain('issuePublished');
  }
});

test('keeps a draft that was written offline across a restart', async ({ openApp, backend }) => {
  const { page } = await reopenOfflineDraft({ backend, openApp });

  await expect(getField(page, 'Text')).toHaveValue('No signal at the lake.');
});

test('sends a post that was submitted offline on reconnect', async ({ openApp, backend }) => {
  const { circleId, page } = await reopenOfflineDraft({ backend, openApp });
  await getButton(page, 'Submit').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'No signal at the lake, Waiting for a connection').waitFor();

  await setOffline(page, false);

  await expect(getButton(page, /^No signal at the lake, In Sunday’s paper/)).toBeVisible();
  expect(await listCircleDocuments(backend, 'posts', circleId)).toMatchObject([
    { status: 'submitted', body: 'No signal at the lake.', photoKeys: [expect.any(String)] },
  ]);
});

test('keeps a post submitted after an edit', async ({ openApp, backend }) => {
  const { circleId, page } = await openNewsroomWithPost({ backend, openApp });

  await getButton(page, /^Sheep, /).click();
  await getField(page, 'Headline').fill('Goats');
  await getButton(page, 'Close').click();
  await getButton(page, 'Update post').click();

  await expectOnlyPost(backend, circleId, { status: 'submitted', headline: 'Goats' });
});

test('turns a withdrawn post into a draft', async ({ openApp, backend }) => {
  const { circleId, page } = await openNewsroomWithPost({ backend, openApp });

  await getButton(page, 'Options for Sheep').click();
  await getButton(page, /^Withdraw/).click();

  await expectOnlyPost(backend, circleId, { status: 'draft', headline: 'Sheep' });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('erases the text of a deleted draft on the server', async ({ openApp, backend }) => {
  const draftFields = { status: 'draft', submittedAt: null };
  const { circleId, page } = await openNewsroomWithPost({ backend, openApp }, draftFields);

  await getButton(page, 'Options for Sheep').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete this post?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expectOnlyPost(backend, circleId, { status: 'deleted', headline: '' });
});

test('keeps an edit that was offline during publication as a new draft with its photo', async ({
  backend,
  openApp,
}) => {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const page = await openApp(editorId);
  await submitPost(page, 'Sheep', 'sheep');
  await setOffline(page, true);
  await getButton(page, /^Sheep, /).click();
  await getField(page, 'Headline').fill('Sheep and Goats');
  await getButton(page, 'Close').click();
  await getButton(page, 'Update post').click();

  await publishIssue(backend, circleId);
  await setOffline(page, false);

  await expect(getButton(page, 'Sheep and Goats, Draft')).toBeVisible();
  await expect(getText(page, /went to press before your change arrived/)).toBeVisible();
  expect(await listCircleDocuments(backend, 'photos', circleId)).toHaveLength(2);
});

test('keeps dictated words when the sheet is dismissed', async ({ backend, openApp }) => {
  const page = await openApp((await createWeeklyCircle(backend)).editorId);
  await openComposer(page);
  await getButton(page, 'Dictate').click();
  await getText(page, /^Listening/).waitFor();

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await expect(getField(page, 'Text')).toHaveValue(/^The first snowdrops/);
});

test('uploads a rotated photo upright', async ({ openApp, backend }) => {
  const photos = await uploadJpeg(
    { backend, openApp },
    { width: 2400, height: 1800, orientation: 6 },
  );

  expect(photos).toMatchObject([{ width: 1200, height: 1600 }]);
});

test('uploads a panorama uncropped', async ({ openApp, backend }) => {
  const photos = await uploadJpeg(
    { backend, openApp },
    { width: 8000, height: 1000, orientation: 1 },
  );

  expect(photos).toMatchObject([{ width: 1600, height: 200 }]);
});

test('uploads each of several photos that are chosen together', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const page = await openApp(editorId);
  await openComposer(page);

  await addScenes(page, ['cat', 'lake']);

  await expect(getButton(page, 'Photo 2, uploaded')).toBeVisible();
  expect(await listCircleDocuments(backend, 'photos', circleId)).toHaveLength(2);
});
