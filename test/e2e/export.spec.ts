import { removeItemContract } from '@inkfold/core/contracts/removal';
import { DAY_MS } from '@inkfold/core/time/durations';

import { getButton, getDeviceCalls, getText, openTab } from './support/actions';
import {
  downloadExport,
  openAccountExport,
  openCircleSettings,
  prepareExport,
} from './support/dataExports';
import { expect, test } from './support/fixtures';
import { arrangeIssues, openIssue, WEEKLY_POSTS } from './support/reading';

const [SCENE] = WEEKLY_POSTS.flat().flatMap(({ scenes = [] }) => scenes);
const POST = {
  author: 'Ruth',
  headline: 'First Snow',
  body: 'It came overnight.',
  scenes: [SCENE],
};

/** Publishes an issue with one post by a member, `ageWeeks` ago. */
async function arrangePaper(backend, options) {
  const paper = await arrangeIssues(backend, [[POST]], options);
  const { docs } = await backend.services.db.posts.where('circleId', '==', paper.circleId).get();
  backend.now = null;
  return { ...paper, postId: docs[0].id, authorId: docs[0].get('authorId') };
}

function listExtensions(files) {
  return Object.keys(files).map((path) => path.split('.').at(-1));
}

test('downloads a post and its expired photo on the free plan', async ({ openApp, backend }) => {
  const page = await openApp((await arrangePaper(backend, { ageWeeks: 20 })).authorId);
  await openAccountExport(page);
  await prepareExport(page);

  const { fileName, files } = await downloadExport(page);

  expect(fileName).toMatch(/^Inkfold-my-data-[\d-]{10}\.zip$/);
  expect(listExtensions(files)).toEqual(['html', 'json', 'jpg']);
  expect(String(files['Start here.html'])).toContain('It came overnight.');
});

test('downloads the whole paper as its editor', async ({ openApp, backend }) => {
  const page = await openApp((await arrangePaper(backend)).editorId);
  await openCircleSettings(page);
  await getButton(page, /^Download the whole paper/).click();
  await prepareExport(page);

  const { files } = await downloadExport(page);

  expect(listExtensions(files)).toEqual(['html', 'pdf', 'jpg']);
});

test('keeps a prepared file across a restart', async ({ openApp, backend }) => {
  const page = await openApp((await arrangePaper(backend)).authorId);
  await openAccountExport(page);
  await prepareExport(page);

  await page.reload();
  await openAccountExport(page);

  await expect(getText(page, 'Your file is ready')).toBeVisible();
});

test('ends a shared link and says why when a post is removed', async ({ openApp, backend }) => {
  const { circleId, editorId, authorId, postId } = await arrangePaper(backend);
  const page = await openApp(authorId);
  await openAccountExport(page);
  await prepareExport(page);
  await getButton(page, /^Send a link to a computer/).click();
  await expect.poll(() => getDeviceCalls(page, 'shareText')).toHaveLength(1);
  const [{ message: url }] = await getDeviceCalls(page, 'shareText');
  expect((await fetch(url)).status).toBe(200);

  await backend.call(removeItemContract, editorId, {
    circleId,
    targetType: 'post',
    targetId: postId,
  });

  await expect(getText(page, 'so we deleted the file you had prepared')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

test.describe('the offer', () => {
  test('precedes account deletion', async ({ openApp, backend }) => {
    const page = await openApp((await arrangePaper(backend)).authorId);
    await openTab(page, 'Settings');
    await getButton(page, 'Delete account').click();

    await getButton(page, /^Download my data/).click();

    await expect(getText(page, 'Yours to keep')).toBeVisible();
  });

  test('precedes circle deletion, and deletes nothing', async ({ openApp, backend }) => {
    const { circleId, editorId } = await arrangePaper(backend);
    const page = await openApp(editorId);
    await openCircleSettings(page);
    await getButton(page, 'Delete this paper').click();

    await getButton(page, 'Download it first').click();

    await expect(getButton(page, 'Prepare the download')).toBeVisible();
    expect((await backend.services.db.circles.doc(circleId).get()).exists).toBe(true);
  });

  for (const [ageWeeks, expectedTitle] of [
    [11, 'Download the whole paper'],
    [20, 'Download my data'],
  ]) {
    test(`in an issue of ${ageWeeks} weeks is "${expectedTitle}"`, async ({ openApp, backend }) => {
      const page = await openApp((await arrangePaper(backend, { ageWeeks })).editorId);
      await openIssue(page);

      await getButton(page, 'More').click();

      await expect(getButton(page, new RegExp(`^${expectedTitle}`))).toBeVisible();
    });
  }

  test("precedes a plan's end", async ({ openApp, backend }) => {
    const subscriptions = [{ tier: 'plus', renewalTier: 'free', expiresAt: Date.now() + DAY_MS }];
    const { editorId } = await arrangePaper(backend, { planTier: 'plus', subscriptions });
    const page = await openApp(editorId);

    await getButton(page, /^Download the whole paper/).click();

    await expect(getText(page, 'All printed photos')).toBeVisible();
  });
});
