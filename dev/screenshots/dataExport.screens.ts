import { getDataExportId } from '@inkfold/core/documents/dataExport';
import { DAY_MS } from '@inkfold/core/time/durations';

import {
  getButton,
  getText,
  openTab,
  publishIssue,
  setOffline,
} from '../../test/e2e/support/actions';
import {
  openAccountExport,
  openCircleSettings,
  prepareExport,
} from '../../test/e2e/support/dataExports';
import { test } from '../../test/e2e/support/fixtures';
import { arrangeIssues, openIssue, WEEKLY_POSTS } from '../../test/e2e/support/reading';
import { createWeeklyCircle } from '../../test/e2e/support/schedule';
import { createTestPost } from '../../test/support/documents';
import { createTestEdition } from '../../test/support/specialEditions';
import { captureScreen } from './captureScreen';

test('own data', async ({ openApp, backend }) => {
  const { editorId } = await arrangeIssues(backend, [WEEKLY_POSTS[0]]);
  const page = await openApp(editorId);
  await openAccountExport(page);
  await getButton(page, 'Prepare the download').waitFor();
  await captureScreen(page, 'export-account');
  await prepareExport(page);
  await captureScreen(page, 'export-ready');

  const record = backend.services.db.dataExports.doc(getDataExportId(editorId, null));
  for (const [status, text] of [
    ['building', 'Packing your file'],
    ['failed', 'couldn’t be finished'],
    ['outdated', 'so we deleted the file'],
  ]) {
    await record.update({ status, progress: 0.42, file: null });
    await getText(page, text).waitFor();
    await captureScreen(page, `export-${status}`);
  }

  await setOffline(page, true);
  await getButton(page, 'Prepare it again').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'export-offline');
});

test('whole paper and its offers', async ({ openApp, backend }) => {
  const { circleId, editorId } = await arrangeIssues(backend, [WEEKLY_POSTS[0]], { ageWeeks: 11 });
  const page = await openApp(editorId);
  await openCircleSettings(page);
  await getButton(page, 'Delete this paper').click();
  await getButton(page, 'Download it first').waitFor();
  await captureScreen(page, 'export-offer-circle-deletion');
  await getButton(page, 'Download it first').click();
  await getButton(page, 'Prepare the download').waitFor();
  await captureScreen(page, 'export-paper');

  await page.reload();
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await getText(page, 'Keep a copy first').waitFor();
  await captureScreen(page, 'export-offer-account-deletion');

  await page.reload();
  await openIssue(page);
  await getButton(page, 'More').click();
  await getButton(page, /^Download the whole paper/).waitFor();
  await captureScreen(page, 'export-offer-photo-expiry');

  const subscriptions = [{ tier: 'plus', renewalTier: 'free', expiresAt: Date.now() + 6 * DAY_MS }];
  await backend.services.db.circles.doc(circleId).update({ planTier: 'plus', subscriptions });
  await page.reload();
  await getButton(page, /^Download the whole paper/).waitFor();
  await captureScreen(page, 'export-offer-plan-end');
  await getButton(page, /^Plus ends on/).click();
  await getButton(page, /^Subscribe/).waitFor();
  await captureScreen(page, 'export-offer-plans');
});

test('paper without an issue', async ({ openApp, backend }) => {
  const page = await openApp((await createWeeklyCircle(backend)).editorId);
  await openCircleSettings(page);
  await getButton(page, /^Download the whole paper/).click();
  await getText(page, 'Nothing printed yet').waitFor();
  await captureScreen(page, 'export-paper-empty');
});

test('special edition', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestEdition(backend);
  await createTestPost(backend, circleId, editorId, { kind: 'wish' });
  await publishIssue(backend, circleId);
  const page = await openApp(editorId);
  await openCircleSettings(page);
  await getButton(page, /^Download the whole paper/).click();
  await getButton(page, 'Prepare the download').waitFor();
  await captureScreen(page, 'export-edition');
});
