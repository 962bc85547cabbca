import { writeFile } from 'node:fs/promises';

import { getButton, getText, openTab, setOffline } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import {
  arrangeIssues,
  openIssue,
  readSharedFile,
  WEEKLY_POSTS,
} from '../../test/e2e/support/reading';
import { getResults, openSearch, typeQuery } from '../../test/e2e/support/search';
import {
  publishOpenIssue,
  readContent,
  readCircle,
  writeLetter,
} from '../../test/support/publication';
import { captureScreen } from './captureScreen';

test.use({ deviceScaleFactor: 2 });

test('search', async ({ openApp, backend }) => {
  const { circleId, editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(0, 4));
  const { lead } = await readContent(backend, (await readCircle(backend, circleId)).latestIssue.id);
  const text = 'I laughed so much that the cake nearly burned. More of this, please!';
  await writeLetter(backend, { circleId, postId: lead.id, userId: editorId, text });
  await publishOpenIssue(backend, circleId);
  const page = await openApp(editorId);
  await openTab(page, 'Archive');
  await captureScreen(page, 'search-archive');
  await openSearch(page);
  await getButton(page, 'Recipes').waitFor();
  await captureScreen(page, 'search-start');

  await typeQuery(page, 'cake');
  await getResults(page).first().waitFor();
  await captureScreen(page, 'search-results');
  await typeQuery(page, 'grandam');
  await getText(page, /^No exact match/).waitFor();
  await captureScreen(page, 'search-similar');
  await typeQuery(page, 'xylophone');
  await getText(page, 'Nothing found').waitFor();
  await captureScreen(page, 'search-none');

  await getButton(page, 'Clear the search').click();
  await getButton(page, 'Recipes').click();
  await captureScreen(page, 'search-recipes');
  await getButton(page, 'Person').click();
  await captureScreen(page, 'search-people');
});

test('partial search', async ({ openApp, backend }) => {
  const { circleId, editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(0, 3));
  const page = await openApp(editorId);
  await openIssue(page, 3);
  await getButton(page, 'Back').click();
  await setOffline(page, true);
  await openSearch(page);
  await typeQuery(page, 'the');
  await getText(page, /^The search covers/).waitFor();
  await captureScreen(page, 'search-offline');

  const { firestore } = backend.services;
  const parts = await firestore.collectionGroup('parts').where('circleId', '==', circleId).get();
  for (const part of parts.docs) await part.ref.update({ schemaVersion: 99 });
  await setOffline(page, false);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'search-error');
});

test('search while the issues load', async ({ openApp, backend }) => {
  const { editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(0, 3));
  const page = await openApp(editorId);
  await openIssue(page, 3);
  await getButton(page, 'Back').click();
  // The first write of a downloaded issue never finishes.
  await page.evaluate(() => {
    const { put } = Cache.prototype;
    Cache.prototype.put = function (path, response) {
      return path.endsWith('/2.1.jsonl') ? new Promise(() => {}) : put.call(this, path, response);
    };
  });
  await openSearch(page);
  await typeQuery(page, 'xylophone');
  await getText(page, /^Reading the issues/).waitFor();
  await captureScreen(page, 'search-loading');
});

test('saving a photo and a clipping', async ({ openApp, backend }) => {
  const [story] = WEEKLY_POSTS[2];
  const scenes = WEEKLY_POSTS[2].flatMap((post) => post.scenes ?? []).slice(0, 2);
  const { editorId } = await arrangeIssues(backend, [[{ ...story, scenes }]]);
  const page = await openApp(editorId);
  await openIssue(page);
  await page.getByTestId('region-photo').first().click();
  await captureScreen(page, 'photo-actions');
  await getButton(page, 'Close').click();

  await page
    .getByTestId('region-post')
    .first()
    .click({ position: { x: 40, y: 20 } });
  await getButton(page, /^Share as a clipping/).click();
  await writeFile('screenshots/clipping.jpg', (await readSharedFile(page)).bytes);
});
