// The papers of `seedDemoData`, which `npm run screenshots` runs first.
import { getButton, getText, openTab } from '../../test/e2e/support/actions';
import { getField } from '../../test/e2e/support/composer';
import { test } from '../../test/e2e/support/fixtures';
import { getPageCounter } from '../../test/e2e/support/reading';
import { DemoWriter } from '../seed/DemoWriter';
import { captureScreen } from './captureScreen';

const INSIDE_PAGE_NUMBERS = [2, 3];

test.use({ deviceScaleFactor: 2 });

async function selectPaper(page, name) {
  await getButton(page, /choose another paper$/).click();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('welcome', async ({ openApp }) => {
  const page = await openApp();
  await getField(page, 'Email').waitFor();
  await captureScreen(page, 'demo-welcome');
});

test('demo papers', async ({ openApp, backend }) => {
  const page = await openApp(await new DemoWriter(backend).getUserId('Maya'));
  await getText(page, 'Ruth at Eighty').waitFor();
  await captureScreen(page, 'demo-circles');

  await openTab(page, 'Newsroom');
  await selectPaper(page, 'Home Times');
  await getButton(page, /^Theo Turns Seven/).waitFor();
  await captureScreen(page, 'demo-newsroom');
  await getButton(page, /^Theo Turns Seven/).click();
  await getField(page, 'Headline').waitFor();
  await captureScreen(page, 'demo-write-post');
  await getButton(page, 'Close').click();

  await openTab(page, 'Archive');
  const latestIssue = getButton(page, /^No\. \d+,/).first();
  await latestIssue.waitFor();
  await captureScreen(page, 'demo-archive');
  await latestIssue.click();
  await getPageCounter(page).waitFor();
  await captureScreen(page, 'demo-reader-front');
  for (const pageNumber of INSIDE_PAGE_NUMBERS) {
    await getButton(page, 'Next page').click();
    await captureScreen(page, `demo-reader-page-${pageNumber}`);
  }
  await getButton(page, 'Back').click();

  await openTab(page, 'Circles');
  await getButton(page, /^My Paper/).click();
  await getPageCounter(page).waitFor();
  await captureScreen(page, 'demo-my-paper');
});
