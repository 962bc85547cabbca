import { removeItemContract, reportItemContract } from '@inkfold/core/contracts/removal';

import { createTestMember, createTestPost } from '../support/documents';
import { publishOpenIssue, writeLetter } from '../support/publication';
import { getButton, getText, publishIssue, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';
import { arrangeIssues, getPageCounter, openIssue, WEEKLY_POSTS } from './support/reading';
import { getResults, openSearch, typeQuery } from './support/search';

const CAKE = {
  author: 'Großmutter',
  kind: 'recipe',
  headline: 'Apfelkuchen',
  body: 'Frau Müller from Zanzibar gave me this one.',
  ingredients: '4 apples\nCrème fraîche',
};
const SHEEP = { author: 'Ben', headline: 'Sheep on the Road', body: 'We were late again.' };
const WALK = { author: 'Großmutter', headline: 'A Long Walk', body: 'We saw the lighthouse.' };

async function findPostId(backend, circleId, headline) {
  const posts = backend.services.firestore.collection('posts');
  const { docs } = await posts.where('circleId', '==', circleId).get();
  return docs.find((post) => post.get('headline') === headline).id;
}

function readPhoneFiles(page) {
  return page.evaluate(async () => {
    const responses = await (await caches.open('files')).matchAll();
    return (await Promise.all(responses.map((response) => response.text()))).join();
  });
}

test('finds a recipe in an unopened issue, however the query is spelled', async ({
  openApp,
  backend,
}) => {
  const { editorId } = await arrangeIssues(backend, [[CAKE], [SHEEP, WALK]]);
  const page = await openApp(editorId);
  await openSearch(page);

  for (const [query, markedWord] of [
    ['MUELLER', 'Müller'],
    ['creme', 'Crème'],
    ['kuchen', 'Apfelkuchen'],
    ['zanzbar', 'Zanzibar'],
  ]) {
    await typeQuery(page, query);
    await expect(page.getByTestId('search-match')).toHaveText([markedWord]);
  }
  await expect(getResults(page)).toHaveAccessibleName(
    /gave me this one.*, Großmutter, .*\d{4}, No\. 1$/,
  );
});

test('opens the page of a letter', async ({ openApp, backend }) => {
  const { circleId, editorId } = await arrangeIssues(backend, [[CAKE]]);
  const postId = await findPostId(backend, circleId, CAKE.headline);
  await writeLetter(backend, { circleId, postId, userId: editorId, text: 'Scrumptious!' });
  for (const { headline, body } of WEEKLY_POSTS[2]) {
    await createTestPost(backend, circleId, editorId, { headline, body });
  }
  await publishOpenIssue(backend, circleId);
  const page = await openApp(editorId);
  await openSearch(page);
  await typeQuery(page, 'scrumptious');

  await getResults(page).click();

  await expect(getPageCounter(page)).not.toHaveText(/^Page 1 /);
  await expect(page.getByTestId('region-letter').first()).toBeInViewport();
});

test('lists everything by one person, and then only their recipes', async ({
  openApp,
  backend,
}) => {
  const { editorId } = await arrangeIssues(backend, [[CAKE], [SHEEP, WALK]]);
  const page = await openApp(editorId);
  await openSearch(page);

  await getButton(page, 'Großmutter').click();
  await expect(getResults(page)).toHaveText([/A Long Walk/, /Apfelkuchen/]);
  await getButton(page, 'Kind').click();
  await getButton(page, 'Recipes').click();

  await expect(getResults(page)).toHaveText([/Apfelkuchen/]);
});

test('finds and opens a story offline after a restart', async ({ openApp, backend }) => {
  const { editorId } = await arrangeIssues(backend, [[CAKE], [SHEEP]]);
  const page = await openApp(editorId);
  await openSearch(page);
  await expect.poll(() => readPhoneFiles(page)).toContain('Zanzibar');
  await setOffline(page, true);
  await page.reload();

  await openSearch(page);
  await typeQuery(page, 'zanzibar');
  await getResults(page).click();

  await expect(getPageCounter(page)).toBeVisible();
});

test('says that an offline search is partial, and completes it online', async ({
  openApp,
  backend,
}) => {
  const { editorId } = await arrangeIssues(backend, [[CAKE], [WALK]]);
  const page = await openApp(editorId);
  await openIssue(page, 2);
  await getButton(page, 'Back').click();
  await setOffline(page, true);
  await openSearch(page);

  await typeQuery(page, 'grossmutter');
  await expect(getText(page, /^The search covers 1 of 2 issues\./)).toBeVisible();
  await expect(getResults(page)).toHaveCount(1);
  await setOffline(page, false);

  await expect(getResults(page)).toHaveCount(2);
  await expect(getText(page, /^The search covers/)).toBeHidden();
});

test('drops a post from the results and the phone when an editor removes it', async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId } = await arrangeIssues(backend, [[CAKE, SHEEP]]);
  const page = await openApp(await createTestMember(backend, circleId));
  await openSearch(page);
  await typeQuery(page, 'zanzibar');
  await expect(getResults(page)).toHaveCount(1);

  const targetId = await findPostId(backend, circleId, CAKE.headline);
  await backend.call(removeItemContract, editorId, { circleId, targetType: 'post', targetId });

  await expect(getText(page, 'Nothing found')).toBeVisible();
  expect(await readPhoneFiles(page)).not.toMatch(/zanzibar/i);
});

test('drops a post from the results of the member who reports it', async ({ openApp, backend }) => {
  const { circleId } = await arrangeIssues(backend, [[CAKE, SHEEP]]);
  const memberId = await createTestMember(backend, circleId);
  const page = await openApp(memberId);
  await openSearch(page);
  await typeQuery(page, 'zanzibar');
  await expect(getResults(page)).toHaveCount(1);

  const targetId = await findPostId(backend, circleId, CAKE.headline);
  await backend.call(reportItemContract, memberId, {
    circleId,
    targetType: 'post',
    targetId,
    reason: '',
  });

  await expect(getText(page, 'Nothing found')).toBeVisible();
});

test('finds a submitted post only after its publication', async ({ openApp, backend }) => {
  const { circleId, editorId } = await arrangeIssues(backend, [[SHEEP]]);
  await createTestPost(backend, circleId, editorId, { headline: 'Surprise Party' });
  const page = await openApp(editorId);
  await openSearch(page);
  await typeQuery(page, 'surprise');
  await expect(getText(page, 'Nothing found')).toBeVisible();

  await publishIssue(backend, circleId);

  await expect(getResults(page)).toHaveText([/Surprise Party/]);
});
