import { readContent } from '../support/publication';
import { ORDINARY_WEEKS } from '../support/puzzleStories';
import { getButton, getText, publishIssue, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createCircleWithStories,
  listCrosswordKeys,
  openPuzzles,
  pressKeys,
} from './support/participation';

const LONG_HEADLINES = [
  'Grandmother Discovers Forgotten Treasure Behind Kitchen Cupboard',
  'Neighbours Celebrate Tremendous Pumpkin Harvest Despite Autumn Storms',
  'Children Construct Magnificent Cardboard Castle Beneath Garden Trampoline',
];

test('an issue with three long headlines has no crossword', async ({ openApp, backend }) => {
  const stories = LONG_HEADLINES.map((headline) => ({ headline, body: `${headline} today.` }));
  const { circleId, memberId } = await createCircleWithStories(backend, stories);
  const issueId = await publishIssue(backend, circleId);
  const page = await openApp(memberId);

  await openPuzzles(page);

  await expect(getButton(page, 'Sudoku, Play')).toBeVisible();
  await expect(getText(page, 'No crossword this time.')).toBeVisible();
  expect((await readContent(backend, issueId)).crossword).toBeNull();
});

test('a crossword begun before an offline restart is solved after it', async ({
  openApp,
  backend,
}) => {
  const { circleId, memberId } = await createCircleWithStories(backend, ORDINARY_WEEKS.en);
  const { crossword } = await readContent(backend, await publishIssue(backend, circleId));
  const [firstAnswer, ...otherAnswers] = listCrosswordKeys(crossword);
  const page = await openApp(memberId, { viewport: { width: 320, height: 568 } });
  await openPuzzles(page);
  await getButton(page, 'Crossword, Play').click();
  await pressKeys(page, firstAnswer);

  await setOffline(page, true);
  await page.reload();
  await openPuzzles(page);
  await getButton(page, /^Crossword, \d+% done/).click();
  await pressKeys(page, otherAnswers.join(''));

  await expect(page.getByRole('heading', { name: 'Solved!' })).toBeVisible();
});

test('a small phone keeps the selected square large and in view', async ({ openApp, backend }) => {
  const { circleId, memberId } = await createCircleWithStories(backend, ORDINARY_WEEKS.en);
  const { crossword } = await readContent(backend, await publishIssue(backend, circleId));
  const page = await openApp(memberId, { viewport: { width: 320, height: 568 } });
  await openPuzzles(page);
  await getButton(page, 'Crossword, Play').click();
  const selectedCell = page.getByTestId('paper-crossword').locator('[aria-selected=true]');

  for (const keys of listCrosswordKeys(crossword)) {
    await expect(selectedCell).toBeInViewport({ ratio: 0.9 });
    expect((await selectedCell.boundingBox()).width).toBeGreaterThanOrEqual(36);
    await pressKeys(page, keys);
  }
});
