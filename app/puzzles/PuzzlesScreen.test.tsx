import { redactIssueContent } from '@inkfold/core/removal/redactIssueContent';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTypicalIssue } from '@/test/support/createFullIssue';
import { createWeeklyServices, putLatestIssue } from '@/test/support/participationData';
import { pressControl, renderApp } from '@/test/support/renderApp';

const SOLUTION =
  '123456789456789123789123456234567891567891234891234567345678912678912345912345678';
const CLUE_FIELDS = { number: 1, row: 0, column: 0, authorId: 'ben' };
const CONTENT = createTypicalIssue({
  lead: null,
  sections: [],
  crossword: {
    grid: ['CAT', 'O##', 'W##'],
    clues: [
      { ...CLUE_FIELDS, dir: 'across', answer: 'CAT', text: 'It purrs', postId: 'cat' },
      { ...CLUE_FIELDS, dir: 'down', answer: 'COW', text: 'It moos', postId: 'cow' },
    ],
  },
  sudoku: { givens: `00${SOLUTION.slice(2)}`, solution: SOLUTION },
  quiz: { questions: [{ text: 'Who?', options: ['Ben', 'Ilse'], answerIndex: 1, postIds: [] }] },
});

async function openPuzzle(name, services = createWeeklyServices({}, CONTENT)) {
  const app = await renderApp(services);
  await pressControl('Newsroom', 'tab');
  await pressControl(/^This week’s puzzles/);
  await pressControl(new RegExp(`^${name}`));
  const gridArea = screen.queryByTestId('puzzle-grid-area');
  const layout = { width: 320, height: 320 };
  if (gridArea) fireEvent(gridArea, 'layout', { nativeEvent: { layout } });
  return { app, services };
}

function pressKeys(keys) {
  for (const key of keys) fireEvent.press(screen.getByLabelText(key));
}

describe('the crossword', () => {
  it('marks a wrong letter after a check', async () => {
    await openPuzzle('Crossword');
    pressKeys('CU');

    await pressControl('Check and hints');
    await pressControl('Check my letters');

    expect(screen.getByLabelText('1 across, letter 2, U, wrong')).toBeOnTheScreen();
  });

  it('takes a whole answer whose first letter is already filled', async () => {
    await openPuzzle('Crossword');

    pressKeys('CATCOW');

    expect(screen.getByText('Solved!')).toBeOnTheScreen();
  });

  it('shows the other clue after a press on the selected cell', async () => {
    await openPuzzle('Crossword');

    await pressControl('1 across, letter 1, empty');

    expect(screen.getByText('It moos')).toBeOnTheScreen();
  });

  it('keeps the other letters when a revision removes the selected clue', async () => {
    const { services } = await openPuzzle('Crossword');
    pressKeys('C');
    const revised = redactIssueContent(CONTENT, [{ type: 'post', id: 'cat' }]);

    await act(async () => putLatestIssue(services, revised, 2));

    expect(await screen.findByText('It moos')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 down, letter 1, C')).toBeOnTheScreen();
  });
});

describe('the overview', () => {
  it('gives the stored reason for a missing crossword', async () => {
    const content = { ...CONTENT, crossword: null, crosswordOmission: 'fewWords' };
    await renderApp(createWeeklyServices({}, content));
    await pressControl('Newsroom', 'tab');

    await pressControl(/^This week’s puzzles/);

    expect(await screen.findByText(/fewer than six suitable words/)).toBeOnTheScreen();
  });

  it('opens the solution of the previous crossword', async () => {
    const content = { ...CONTENT, previousCrossword: CONTENT.crossword };

    await openPuzzle('Last issue’s solution', createWeeklyServices({}, content));

    expect(screen.getByText('1 COW')).toBeOnTheScreen();
  });
});

describe('the Sudoku', () => {
  it('announces a repeated digit', async () => {
    await openPuzzle('Sudoku');

    pressKeys('9');

    expect(screen.getByLabelText('Row 1, column 1, 9, repeated')).toBeOnTheScreen();
  });

  it('restores the notes when a digit is undone', async () => {
    await openPuzzle('Sudoku');
    await pressControl('Notes', 'radio');
    pressKeys('12');
    await pressControl('Digits', 'radio');
    pressKeys('1');

    await pressControl('Undo');

    expect(screen.getByLabelText('Row 1, column 1, empty, Notes 1 2')).toBeOnTheScreen();
  });

  it('is solved with entries from before a restart', async () => {
    const { app, services } = await openPuzzle('Sudoku');
    pressKeys('1');
    app.unmount();
    await openPuzzle('Sudoku', services);

    pressKeys('2');

    expect(screen.getByText('Solved!')).toBeOnTheScreen();
  });
});

describe('the quiz', () => {
  it('names the right answer after a wrong choice', async () => {
    await openPuzzle('Quiz');

    await pressControl('Ben', 'radio');

    expect(screen.getByText('Not quite. The answer is: Ilse')).toBeOnTheScreen();
  });

  it('ends with the score', async () => {
    await openPuzzle('Quiz');
    await pressControl('Ilse', 'radio');

    await pressControl('See your score');

    expect(screen.getByRole('heading', { name: '1 of 1 right' })).toBeOnTheScreen();
  });
});
