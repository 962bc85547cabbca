import { paperStyleIdSchema } from '@inkfold/core/primitives';

import { getButton, getText, openTab, setOffline } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import {
  arrangeIssues,
  getPageCounter,
  openIssue,
  WEEKLY_POSTS,
} from '../../test/e2e/support/reading';
import { createTestMember } from '../../test/support/documents';
import { captureScreen } from './captureScreen';

test.use({ deviceScaleFactor: 2 });

async function closeDialog(page) {
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('archive and reader', async ({ openApp, backend }) => {
  const { editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(0, 4));
  const page = await openApp(editorId);
  await openIssue(page, 3);
  await captureScreen(page, 'reader-front');

  await page.getByTestId('region-photo').first().click();
  await captureScreen(page, 'reader-photo');
  await closeDialog(page);
  await page
    .getByTestId('region-post')
    .first()
    .click({ position: { x: 40, y: 20 } });
  await captureScreen(page, 'reader-post-actions');
  await closeDialog(page);

  await getButton(page, 'Next page').click();
  await getButton(page, 'Listen').click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'reader-read-aloud');
  await getButton(page, 'Stop').click();

  for (const [button, name] of [
    ['Pages', 'overview'],
    ['Text size', 'text-size'],
    ['PDF', 'export'],
    ['More', 'menu'],
  ]) {
    await getButton(page, button).click();
    await captureScreen(page, `reader-${name}`);
    await closeDialog(page);
  }
  await getButton(page, 'Print').click();
  await getButton(page, 'See the printed pages').click();
  await getText(page, /^Page 1 of/).waitFor();
  await captureScreen(page, 'reader-print-pages');
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'reader-print-pages-zoomed');
  await closeDialog(page);

  await getButton(page, 'Back').click();
  await captureScreen(page, 'archive');
  await setOffline(page, true);
  await captureScreen(page, 'archive-offline');
  await getButton(page, /^No\. 4,/).click();
  await captureScreen(page, 'reader-offline');
});

test('empty archive and expired photos', async ({ openApp, backend }) => {
  const emptyPage = await openApp((await arrangeIssues(backend, [])).editorId);
  await openTab(emptyPage, 'Archive');
  await captureScreen(emptyPage, 'archive-empty');

  const { editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(0, 1), { ageWeeks: 14 });
  const page = await openApp(editorId);
  await openIssue(page);
  await captureScreen(page, 'reader-expired-photos');
});

test('sample issue and My Paper', async ({ openApp, backend }) => {
  const samplePage = await openApp();
  await getButton(samplePage, /sample/i).click();
  await getPageCounter(samplePage).waitFor();
  await captureScreen(samplePage, 'reader-sample');

  const { editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(0, 1), { planTier: 'plus' });
  const page = await openApp(editorId);
  await getButton(page, /^My Paper/).click();
  await getPageCounter(page).waitFor();
  await captureScreen(page, 'reader-my-paper');
});

test('issue from a later version', async ({ openApp, backend }) => {
  const { firestore } = backend.services;
  const { circleId, editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(0, 1), {
    planTier: 'plus',
  });
  const parts = await firestore.collectionGroup('parts').where('circleId', '==', circleId).get();
  for (const part of parts.docs) await part.ref.update({ schemaVersion: 99 });
  const other = await arrangeIssues(backend, WEEKLY_POSTS.slice(1, 2));
  await createTestMember(backend, other.circleId, { userId: editorId });
  const page = await openApp(editorId);
  await getButton(page, /^My Paper/).click();
  await getPageCounter(page).waitFor();
  await captureScreen(page, 'reader-update-my-paper');

  const memberPage = await openApp(await createTestMember(backend, circleId));
  await openTab(memberPage, 'Archive');
  await getButton(memberPage, /^No\. 1,/).click();
  await getText(memberPage, 'Update Inkfold').waitFor();
  await captureScreen(memberPage, 'reader-update');
});

for (const style of paperStyleIdSchema.options) {
  test(`paper style ${style}`, async ({ openApp, backend }) => {
    const { editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(2, 3), {
      style,
      planTier: 'plus',
    });
    const page = await openApp(editorId);
    await openIssue(page);
    await captureScreen(page, `style-${style}-front`);
    await getButton(page, 'Next page').click();
    await captureScreen(page, `style-${style}-inside`);
  });
}
