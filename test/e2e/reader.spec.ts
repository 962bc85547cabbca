import { PDFDocument } from '@cantoo/pdf-lib';
import { updateCircleContract } from '@inkfold/core/contracts/circles';
import sharp from 'sharp';

import { getButton, getDeviceCalls, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  arrangeIssues,
  getPageCounter,
  openIssue,
  readSharedFile,
  WEEKLY_POSTS,
} from './support/reading';

const LEAD = {
  author: 'Maya',
  scenes: ['cat'],
  headline: 'Missing Cat Was in the Airing Cupboard',
  body: 'After three days of posters and torches, Biscuit was discovered asleep on the good towels. '.repeat(
    6,
  ),
};
const POSTS = [
  LEAD,
  ...['beach', 'garden', 'harbour', 'lake'].map((scene) => ({
    author: 'Ben',
    scenes: [scene],
    headline: `A Day at the ${scene}`,
    body: 'We left at eight and were home by six. '.repeat(8),
  })),
];

async function openReader({ backend, openApp }) {
  const circle = await arrangeIssues(backend, [POSTS]);
  const page = await openApp(circle.editorId);
  await openIssue(page);
  return { ...circle, page };
}

/** Returns the font size and left edge of each drawn line of the lead's body. */
function measureBodyLines(page) {
  return page.getByTestId('paper-canvas-1').evaluate((canvas) =>
    [...canvas.children]
      .filter((line) => /three|posters|torches|Biscuit|asleep|towels/.test(line.textContent))
      .map((line) => ({
        fontSize: Math.round(parseFloat(getComputedStyle(line).fontSize)),
        left: line.offsetLeft + parseFloat(getComputedStyle(line).paddingLeft),
      })),
  );
}

async function restartOffline(page) {
  await getButton(page, 'More').click();
  await page.getByText('Saved on this phone').waitFor();
  await setOffline(page, true);
  await page.reload();
  await openIssue(page);
}

test('exporting shares a PDF of several pages', async ({ backend, openApp }) => {
  const { page } = await openReader({ backend, openApp });

  await getButton(page, 'PDF').click();
  await getButton(page, /^Share the paper/).click();

  const { bytes, fileName } = await readSharedFile(page);
  expect(fileName).toMatch(/^Home-Times-.+\.pdf$/);
  expect((await PDFDocument.load(bytes)).getPageCount()).toBeGreaterThan(1);
});

test('Large Print shows one column of large type', async ({ backend, openApp }) => {
  const { page, circleId, editorId } = await openReader({ backend, openApp });
  const classicLines = await measureBodyLines(page);

  await backend.call(updateCircleContract, editorId, { circleId, style: 'largePrint' });

  expect(classicLines.some((line) => line.fontSize === 15)).toBe(true);
  await expect
    .poll(async () => [...new Set((await measureBodyLines(page)).map(JSON.stringify))])
    .toEqual(['{"fontSize":24,"left":16}']);
});

test('shows an opened issue with its photos after a restart without a connection', async ({
  backend,
  openApp,
}) => {
  const { page } = await openReader({ backend, openApp });

  await restartOffline(page);
  await getButton(page, 'Pages').click();

  await expect
    .poll(() =>
      page
        .getByRole('dialog')
        .locator('img')
        .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length),
    )
    .toBe(5);
});

test('exports a PDF of captured pages without a connection', async ({ backend, openApp }) => {
  const { page } = await openReader({ backend, openApp });
  await restartOffline(page);

  await getButton(page, 'PDF').click();
  await getButton(page, /^Share the paper/).click();

  const document = await PDFDocument.load((await readSharedFile(page)).bytes);
  expect(document.getPageCount()).toBeGreaterThan(1);
  expect(document.getPage(0).getSize()).toEqual({ width: 595.28, height: 841.89 });
});

test('captures a page whose photos lie far below the viewport', async ({ backend, openApp }) => {
  const page = await openApp((await arrangeIssues(backend, [WEEKLY_POSTS[0]])).editorId);
  await openIssue(page);
  await page.route('**/getIssuePdf', (route) => route.abort());

  await getButton(page, 'PDF').click();
  await getButton(page, /^Share the paper/).click();

  const document = await PDFDocument.load((await readSharedFile(page)).bytes);
  expect(document.getTitle()).toBe('Home Times');
});

test('returns to the page that was swiped to after a restart', async ({ backend, openApp }) => {
  const { page } = await openReader({ backend, openApp });
  await page.getByTestId('pager').hover();
  await page.mouse.wheel(390, 0);
  await expect(getPageCounter(page)).toHaveText(/^Page 2 /);

  await page.reload();
  await openIssue(page);

  await expect(getPageCounter(page)).toHaveText(/^Page 2 /);
  await expect(page.getByTestId('paper-page-2')).toBeInViewport({ ratio: 0.99 });
});

test('opens the puzzle pages from the index', async ({ backend, openApp }) => {
  const { page } = await openReader({ backend, openApp });

  await page.getByRole('link', { name: 'Puzzles' }).click();

  await expect(
    page.getByRole('button').and(page.getByTestId('region-puzzle')).first(),
  ).toBeInViewport();
});

test('shares a post as a picture', async ({ backend, openApp }) => {
  const { page } = await openReader({ backend, openApp });

  await page
    .getByTestId('region-post')
    .first()
    .click({ position: { x: 40, y: 20 } });
  await getButton(page, /^Share as a clipping/).click();

  const { format, width } = await sharp((await readSharedFile(page)).bytes).metadata();
  expect({ format, width }).toEqual({ format: 'jpeg', width: 1800 });
});

test('shares a photo from the viewer at its largest size', async ({ openApp, backend }) => {
  const { editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(2, 3));
  const page = await openApp(editorId);
  await openIssue(page);

  await page.getByTestId('region-photo').first().click();
  await getButton(page, 'Share').click();

  const { format, width } = await sharp((await readSharedFile(page)).bytes).metadata();
  // The uploaded scene is 1200 px wide, and the page shows its 1040 px rendition.
  expect({ format, width }).toEqual({ format: 'jpeg', width: 1200 });
});

test('reads the sample issue aloud without a sign-in', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, /sample/i).click();
  await getPageCounter(page).waitFor();

  await getButton(page, 'Listen').click();

  await expect
    .poll(async () => (await getDeviceCalls(page, 'speakText'))[0])
    .toMatchObject({ text: expect.stringContaining('The Maple Street Post'), language: 'en' });
});
