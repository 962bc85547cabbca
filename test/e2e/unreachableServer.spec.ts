import { PDFDocument } from '@cantoo/pdf-lib';

import { getAddress } from '../../dev/environment';
import { createEmailAddress, getButton, getText, openTab } from './support/actions';
import { getField, openComposer } from './support/composer';
import { expect, test } from './support/fixtures';
import { blockServer, SERVER_FAULTS } from './support/network';
import { listCircleDocuments } from './support/participation';
import { arrangeIssues, getPageCounter, openIssue, readSharedFile } from './support/reading';

const OFFLINE_NOTE = 'No connection to Inkfold. Showing what is saved on this phone.';
const POST = { author: 'Maya', headline: 'Missing Cat Found', body: 'Biscuit slept all week.' };
const PHOTO_POST = { ...POST, scenes: ['cat'] };

async function openCircles({ backend, openApp }, post = POST) {
  const { circleId, editorId } = await arrangeIssues(backend, [[post]]);
  const page = await openApp(editorId);
  await getButton(page, 'Read now').waitFor();
  return { circleId, page };
}

async function restartWithoutServer(page, fault) {
  const restoreServer = await blockServer(page, fault);
  await page.reload();
  return restoreServer;
}

/** Opens an issue whose photo has never been downloaded. */
async function openIssueWithoutPhoto({ backend, openApp }) {
  const { editorId } = await arrangeIssues(backend, [[PHOTO_POST]]);
  const page = await openApp();
  const restoreMedia = await blockServer(page, 'refused', [getAddress('devServer')]);
  await page.evaluate((userId) => window.signInAs(userId), editorId);
  await openIssue(page);
  return { page, restoreMedia };
}

for (const fault of SERVER_FAULTS) {
  test.describe(fault, () => {
    test('Circles shows the offline note until the server returns', async ({
      backend,
      openApp,
    }) => {
      const { page } = await openCircles({ backend, openApp });
      const restoreServer = await restartWithoutServer(page, fault);
      await getText(page, OFFLINE_NOTE).waitFor();

      await restoreServer();

      await expect(page.getByText(OFFLINE_NOTE)).toHaveCount(0);
    });

    test('an unsaved issue shows an error, and opens when the server returns', async ({
      backend,
      openApp,
    }) => {
      const { page } = await openCircles({ backend, openApp });
      const restoreServer = await blockServer(page, fault);
      await getButton(page, 'Read now').click();
      await page.getByRole('heading', { name: 'No connection' }).waitFor();

      await restoreServer();

      await expect(getPageCounter(page)).toBeVisible();
    });

    test('sign-in says that it needs a connection', async ({ openApp }) => {
      const page = await openApp();
      await getField(page, 'Email').fill(createEmailAddress());
      await blockServer(page, fault);

      await getButton(page, 'Send me a code').click();

      await expect(page.getByRole('alert')).toContainText('This needs a connection to Inkfold.');
    });
  });
}

test('the Archive lists a saved issue', async ({ backend, openApp }) => {
  const { page } = await openCircles({ backend, openApp });
  await getButton(page, 'Read now').click();
  await getPageCounter(page).waitFor();
  await restartWithoutServer(page, 'hanging');

  await openTab(page, 'Archive');

  await expect(getButton(page, /^No\. 1,/)).toBeVisible();
});

for (const [tab, expectedNote] of [
  ['Newsroom', OFFLINE_NOTE],
  ['Settings', 'No connection to Inkfold. You can change settings once it is back.'],
]) {
  test(`${tab} shows the offline note`, async ({ backend, openApp }) => {
    const { page } = await openCircles({ backend, openApp });
    await restartWithoutServer(page, 'hanging');

    await openTab(page, tab);

    await expect(getText(page, expectedNote)).toBeVisible();
  });
}

test('a post waits, and is sent when the server returns', async ({ backend, openApp }) => {
  const { page, circleId } = await openCircles({ backend, openApp });
  await openComposer(page);
  const restoreServer = await blockServer(page, 'hanging');
  await getField(page, 'Text').fill('Written in a tunnel.');
  await getButton(page, 'Submit').click();
  await getText(page, 'Waiting for a connection').waitFor();

  await restoreServer();

  await expect
    .poll(() => listCircleDocuments(backend, 'posts', circleId))
    .toContainEqual(expect.objectContaining({ body: 'Written in a tunnel.', status: 'submitted' }));
});

test('a failed photo loads when its server returns', async ({ backend, openApp }) => {
  const { page, restoreMedia } = await openIssueWithoutPhoto({ backend, openApp });

  await restoreMedia();

  await expect(page.getByTestId('paper-page-1').locator('img').first()).toBeVisible();
});

test('an export asks before it omits a missing photo', async ({ backend, openApp }) => {
  const { page } = await openIssueWithoutPhoto({ backend, openApp });
  await blockServer(page, 'refused');
  await getButton(page, 'PDF').click();
  await getButton(page, /^Share the paper/).click();
  await getText(page, 'One photo isn’t on this phone').waitFor();

  await getButton(page, 'Continue without it').click();

  const document = await PDFDocument.load((await readSharedFile(page)).bytes);
  expect(document.getPageCount()).toBeGreaterThan(0);
});

test('a slow PDF build on a working connection is not offline', async ({ backend, openApp }) => {
  const { page } = await openCircles({ backend, openApp });
  await openIssue(page);
  await page.route('**/getIssuePdf', async (route) => {
    for (let probeCount = 0; probeCount < 4; probeCount++)
      await page.waitForResponse('**/probes/*');
    await route.continue();
  });

  await getButton(page, 'PDF').click();
  await getButton(page, /^Share the paper/).click();

  // The phone's own PDF consists of pictures, and has no fonts.
  const document = await PDFDocument.load((await readSharedFile(page)).bytes);
  expect(document.getPage(0).node.normalizedEntries().Font.keys()).not.toEqual([]);
});
