import { range, sortBy } from 'es-toolkit';
import sharp from 'sharp';

import { createTestMember } from '../support/documents';
import { getButton, getText, publishIssue } from './support/actions';
import { chooseFiles, confirmAction, getField, openComposer } from './support/composer';
import { expect, test } from './support/fixtures';
import { listCircleDocuments } from './support/participation';
import { createWeeklyCircle } from './support/schedule';

async function createPhotoFile(index) {
  const background = { r: 8 * index, g: 120, b: 160 };
  const image = sharp({ create: { width: 800, height: 600, channels: 3, background } });
  return { name: `${index}.jpg`, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

async function submitStory({ backend, openApp }, photoCount) {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const page = await openApp(editorId);
  await openComposer(page);
  await getField(page, 'Headline').fill('Holiday');
  await chooseFiles(page, await Promise.all(range(photoCount).map(createPhotoFile)));
  await getButton(page, new RegExp(`^Photo ${photoCount}, uploaded`)).click({ timeout: 120_000 });
  await getField(page, 'Caption').fill('The last evening');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Submit').click();
  await getText(page, 'Hold the front page!').waitFor();
  await getButton(page, 'Done').click();
  return { circleId, page };
}

test('submits 30 photos from one trip to the picker as five posts', async ({
  backend,
  openApp,
}) => {
  test.slow();

  const { circleId } = await submitStory({ backend, openApp }, 30);

  const posts = sortBy(await listCircleDocuments(backend, 'posts', circleId), ['writtenAt']);
  const expectedPost = {
    status: 'submitted',
    seriesId: posts[0].seriesId,
    photoKeys: Array(6).fill(expect.any(String)),
  };
  expect(posts).toMatchObject(Array(5).fill(expectedPost));
});

test('another member reads the last caption of a picture story', async ({ backend, openApp }) => {
  const { circleId } = await submitStory({ backend, openApp }, 7);
  const memberPage = await openApp(await createTestMember(backend, circleId));

  await publishIssue(backend, circleId);

  await getButton(memberPage, /Read now/).click();
  await expect(memberPage.getByLabel(/The last evening/).first()).toBeAttached();
});

test('deletes every post of a picture story', async ({ backend, openApp }) => {
  const { circleId, page } = await submitStory({ backend, openApp }, 7);

  await getButton(page, 'Options for Holiday').click();
  await getButton(page, 'Delete').click();
  await confirmAction(page, 'Delete this post?', 'Delete');

  await expect
    .poll(() => listCircleDocuments(backend, 'posts', circleId))
    .toMatchObject([{ status: 'deleted' }, { status: 'deleted' }]);
});
