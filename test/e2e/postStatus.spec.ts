import { createTestMember, createTestPost } from '../support/documents';
import { getButton, getText, openTab, publishIssue, setOffline } from './support/actions';
import { confirmAction, getField, openComposer } from './support/composer';
import { expect, test } from './support/fixtures';
import { listCircleDocuments } from './support/participation';
import { createWeeklyCircle } from './support/schedule';

async function openNewsroom({ backend, openApp }) {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  await createTestPost(backend, circleId, editorId, { headline: 'Sheep' });
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  return { circleId, editorId, page };
}

async function reopenPost(fixtures) {
  const scenario = await openNewsroom(fixtures);
  await getButton(scenario.page, /^Sheep, /).click();
  return scenario;
}

async function listPosts(backend, circleId) {
  const posts = await listCircleDocuments(backend, 'posts', circleId);
  return posts.map(({ status, headline }) => `${status} ${headline}`.trim()).sort();
}

test('an open composer notices the publication', async ({ backend, openApp }) => {
  const { circleId, page } = await reopenPost({ backend, openApp });

  await publishIssue(backend, circleId);

  await expect(getText(page, 'Printed in No. 1')).toBeVisible();
});

test('a change that missed the publication prints only by choice', async ({ backend, openApp }) => {
  const { circleId, page } = await reopenPost({ backend, openApp });
  await getField(page, 'Headline').fill('Goats');
  await publishIssue(backend, circleId);
  await getText(page, /^The earlier version is in No\. 1/).waitFor();

  await getButton(page, 'Continue').click();
  await getButton(page, /^Submit as a new post/).click();

  await expect(getText(page, /^Your post will be in No\. 2/)).toBeVisible();
  expect(await listPosts(backend, circleId)).toEqual(['published Sheep', 'submitted Goats']);
});

test('says after a restart that the earlier version will print', async ({ backend, openApp }) => {
  const { page } = await reopenPost({ backend, openApp });
  await getField(page, 'Headline').fill('Goats');
  await getText(page, 'Not sent').waitFor();

  await page.reload();
  await openTab(page, 'Newsroom');

  await expect(getText(page, /the earlier version will print in No\. 1/)).toBeVisible();
});

test('another member reads the original after a discarded change', async ({ backend, openApp }) => {
  const { circleId, page } = await reopenPost({ backend, openApp });
  const memberPage = await openApp(await createTestMember(backend, circleId));
  await getField(page, 'Headline').fill('x');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard changes').click();
  await getButton(page, /^Sheep, In /).waitFor();

  await publishIssue(backend, circleId);

  await getButton(memberPage, /Read now/).click();
  await expect(memberPage.getByLabel(/Sheep/).filter({ visible: true }).last()).toBeVisible();
});

test('a version from a second phone replaces the first by choice', async ({ backend, openApp }) => {
  const { circleId, editorId, page } = await reopenPost({ backend, openApp });
  await getField(page, 'Headline').fill('Goats');
  const tablet = await openApp(editorId);
  await openTab(tablet, 'Newsroom');
  await getButton(tablet, /^Sheep, /).click();
  await getField(tablet, 'Headline').fill('Geese');
  await getButton(tablet, 'Update').click();
  await getText(page, /^The version from your other phone is in No\. 1/).waitFor();

  await getButton(page, 'Continue').click();
  await getButton(page, /^Use this version instead/).click();

  const listLivePosts = async () =>
    (await listPosts(backend, circleId)).filter((post) => post !== 'deleted');
  await expect.poll(listLivePosts).toEqual(['submitted Goats']);
});

test('a post whose deletion came too late can be removed from the issue', async ({
  backend,
  openApp,
}) => {
  const { circleId, page } = await openNewsroom({ backend, openApp });
  await getButton(page, 'Options for Sheep').click();
  await setOffline(page, true);
  await getButton(page, 'Delete').click();
  await confirmAction(page, 'Delete this post?', 'Delete');
  await getButton(page, 'Sheep, Deletion not sent yet').waitFor();
  await publishIssue(backend, circleId);
  await setOffline(page, false);

  await getButton(page, 'Choose what to do').click();
  await getButton(page, /^Remove it from the issue/).click();
  await getButton(page, 'Remove').click();

  await expect.poll(() => listPosts(backend, circleId)).not.toContain('published Sheep');
});

test('a double click on Submit stays on the result', async ({ backend, openApp }) => {
  const page = await openApp((await createWeeklyCircle(backend)).editorId);
  await openComposer(page);
  await getField(page, 'Text').fill('Sheep on the lane');

  await getButton(page, 'Submit').dblclick({ delay: 60 });

  await expect(getButton(page, 'Write another')).toBeVisible();
});

test('scrolls to a headline that is too long', async ({ backend, openApp }) => {
  const page = await openApp((await createWeeklyCircle(backend)).editorId);
  await page.setViewportSize({ width: 320, height: 568 });
  await openComposer(page);
  await getField(page, 'Headline').fill('Sheep '.repeat(14));
  await getText(page, 'Make it the lead story').scrollIntoViewIfNeeded();
  await expect(getText(page, /characters too many/)).not.toBeInViewport();

  await getButton(page, 'Submit').click();

  await expect(getText(page, /characters too many/)).toBeInViewport();
});

test('shows Add photo without scrolling at 320 points', async ({ backend, openApp }) => {
  const page = await openApp((await createWeeklyCircle(backend)).editorId);
  await page.setViewportSize({ width: 320, height: 568 });

  await openComposer(page);

  await expect(getButton(page, 'Add photo').first()).toBeInViewport({ ratio: 1 });
});
