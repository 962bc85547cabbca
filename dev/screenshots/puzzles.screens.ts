import { getButton, getText, openTab, publishIssue } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import {
  createCircleWithStories,
  listCrosswordKeys,
  openPuzzles,
  pressKeys,
  turnToElement,
} from '../../test/e2e/support/participation';
import { arrangeIssues, openIssue, WEEKLY_POSTS } from '../../test/e2e/support/reading';
import { readContent } from '../../test/support/publication';
import { ORDINARY_WEEKS } from '../../test/support/puzzleStories';
import { captureScreen } from './captureScreen';

async function openIssuePuzzles({ openApp, backend }, stories = ORDINARY_WEEKS.en) {
  const { circleId, memberId } = await createCircleWithStories(backend, stories);
  const content = await readContent(backend, await publishIssue(backend, circleId));
  const page = await openApp(memberId);
  await openPuzzles(page);
  return { page, ...content };
}

test('crossword', async ({ openApp, backend }) => {
  const { page, crossword } = await openIssuePuzzles({ openApp, backend });
  const [first, second, third, ...others] = listCrosswordKeys(crossword);
  await getButton(page, /^Crossword/).click();
  await pressKeys(page, `${first}${second}Q`);
  await getButton(page, 'Check and hints').click();
  await captureScreen(page, 'crossword-help');
  await getButton(page, 'Check my letters').click();
  await getText(page, 'One letter is wrong').waitFor({ state: 'hidden' });
  await captureScreen(page, 'crossword');
  await getButton(page, 'All clues').click();
  await captureScreen(page, 'crossword-clues');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'puzzles');
  await getButton(page, /^Crossword/).click();
  await pressKeys(page, third + others.join(''));
  await captureScreen(page, 'crossword-solved');
});

test('puzzle page, solution and switches', async ({ openApp, backend }) => {
  const { editorId } = await arrangeIssues(backend, WEEKLY_POSTS.slice(1, 3));
  const page = await openApp(editorId);
  await openIssue(page, 2);
  await turnToElement(page, getButton(page, /^Last issue’s solution/));
  await captureScreen(page, 'reader-puzzles');
  await getButton(page, /^Last issue’s solution/).click();
  await captureScreen(page, 'crossword-solution');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Newsroom');
  await getButton(page, 'Paper settings').click();
  await getButton(page, /^Puzzles/).click();
  await page.getByRole('switch', { name: 'Sudoku' }).click();
  await captureScreen(page, 'circle-settings-puzzles');
});

test('sudoku', async ({ openApp, backend }) => {
  const { page, sudoku } = await openIssuePuzzles({ openApp, backend }, []);
  const emptyCells = [...Array(81).keys()].filter((index) => sudoku.givens[index] === '0');
  async function enterDigits(index, digits) {
    const name = `^Row ${Math.floor(index / 9) + 1}, column ${(index % 9) + 1}`;
    await getButton(page, new RegExp(name)).click();
    await pressKeys(page, digits);
  }

  await getButton(page, /^Sudoku/).waitFor();
  await captureScreen(page, 'puzzles-quiet-week');
  await getButton(page, /^Sudoku/).click();
  await page.getByRole('radio', { name: 'Notes' }).click();
  await enterDigits(emptyCells[20], '2479');
  await page.getByRole('radio', { name: 'Digits' }).click();
  const rowGiven = sudoku.givens.slice(emptyCells[30] - (emptyCells[30] % 9)).match(/[1-9]/)[0];
  await enterDigits(emptyCells[30], rowGiven);
  for (const index of emptyCells.slice(0, 8)) await enterDigits(index, sudoku.solution[index]);
  await captureScreen(page, 'sudoku');
  for (const index of emptyCells.slice(8)) await enterDigits(index, sudoku.solution[index]);
  await captureScreen(page, 'sudoku-solved');
});

test('quiz', async ({ openApp, backend }) => {
  const { page, quiz } = await openIssuePuzzles({ openApp, backend });
  await getButton(page, /^Quiz/).click();
  await captureScreen(page, 'quiz');
  for (const [index, { answerIndex, options }] of quiz.questions.entries()) {
    const choice = index === 1 ? (answerIndex + 1) % options.length : answerIndex;
    await page.getByRole('radio').nth(choice).click();
    if (index === 1) await captureScreen(page, 'quiz-wrong');
    await getButton(page, /Next question|See your score/).click();
  }
  await captureScreen(page, 'quiz-score');
});
