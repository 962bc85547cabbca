import { createStory } from '@inkfold/core/issue/createIssueContent';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { putBlock } from '@/test/support/blocks';
import { createSection, createTypicalIssue } from '@/test/support/createFullIssue';
import { mockListLayout } from '@/test/support/mockListLayout';
import { createWeeklyServices } from '@/test/support/participationData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

const CLUE_FIELDS = { number: 1, row: 0, column: 0 };
const CONTENT = createTypicalIssue({
  lead: createStory({
    id: 'cat',
    authorId: 'ben',
    authorName: 'Ben',
    headline: 'Cat Found',
    body: 'She slept in the barn.',
  }),
  sections: [
    createSection('stories', [
      createStory({
        id: 'cow',
        authorId: 'ilse',
        authorName: 'Ilse',
        headline: 'Cow Sold',
        body: 'The barn is empty.',
      }),
    ]),
  ],
  weeklyQuestion: null,
  crossword: {
    grid: ['CAT', 'O##', 'W##'],
    clues: [
      {
        ...CLUE_FIELDS,
        dir: 'across',
        answer: 'CAT',
        text: 'It purrs',
        postId: 'cat',
        authorId: 'ben',
      },
      {
        ...CLUE_FIELDS,
        dir: 'down',
        answer: 'COW',
        text: 'It moos',
        postId: 'cow',
        authorId: 'ilse',
      },
    ],
  },
  quiz: {
    questions: [
      { text: 'Who slept?', options: ['Cat', 'Dog'], answerIndex: 0, postIds: ['cat'] },
      { text: 'Who was sold?', options: ['Cow', 'Hen'], answerIndex: 0, postIds: ['cow'] },
    ],
  },
});

let services;
beforeEach(async () => {
  mockListLayout({ width: 390, height: 120 });
  services = createWeeklyServices({}, CONTENT);
  await renderApp(services);
});

function blockBen() {
  return act(async () => putBlock(services, 'ben'));
}

async function openPuzzle(name) {
  await pressControl('Newsroom', 'tab');
  await pressControl(/puzzles/);
  await pressControl(name);
}

it('removes the results of a blocked member from an open search', async () => {
  await pressControl('Archive', 'tab');
  await pressControl('Search the archive');
  await typeText('Search', 'barn');
  await screen.findByText('2 results');

  await blockBen();

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
  expect(screen.queryByText('Cat Found')).toBeNull();
});

it('does not read the story of a blocked member aloud', async () => {
  const { speech } = services;
  const getSpokenText = () => speech.utterances.map(({ text }) => text).join(' ');
  await blockBen();
  await pressControl('Read now');
  const layout = { width: 390, height: 680 };
  fireEvent(await screen.findByTestId('page-area'), 'layout', { nativeEvent: { layout } });

  await pressControl('Listen');
  for (let count = 0; count < 10; count++) await act(async () => speech.finishUtterance());

  await waitFor(() => expect(getSpokenText()).toContain('The barn is empty.'));
  expect(getSpokenText()).not.toMatch(/Cat Found|Ben|She slept/);
});

it('removes the clue of a blocked member from an open crossword', async () => {
  await openPuzzle(/^Crossword/);
  await screen.findByText('It purrs');

  await blockBen();

  expect(await screen.findByText('It moos')).toBeOnTheScreen();
  expect(screen.queryByText('It purrs')).toBeNull();
});

it('removes the question about a blocked member’s post from an open quiz', async () => {
  await openPuzzle(/quiz/i);
  await screen.findByText('Who slept?');

  await blockBen();

  expect(await screen.findByText('Who was sold?')).toBeOnTheScreen();
  expect(screen.queryByText('Who slept?')).toBeNull();
});
