import fc from 'fast-check';

import {
  createStories,
  ORDINARY_WEEKS,
  storiesArbitrary,
} from '../../../test/support/puzzleStories';
import { generateCrossword, getCrosswordOmission } from './generateCrossword';
import { listWords, normalizeLetters } from './puzzleWords';

const samples = fc
  .sample(fc.tuple(storiesArbitrary, fc.constantFrom('en', 'de'), fc.string()), {
    seed: 1,
    numRuns: 80,
  })
  .map(([stories, language, seed]) => ({ stories, ...generateCrossword(stories, language, seed) }))
  .filter((sample) => sample.grid);

const UNCROSSABLE = ['Dad Bob', 'Pup Ere', 'Wyn', 'Zit'];

function createHeadlinedStories(headlines) {
  return createStories(headlines.map((headline) => ['Anna', headline]));
}

/** Reads every run of two or more letters from the grid. */
function listRuns(grid) {
  const columns = [...grid[0]].map((_cell, column) => grid.map((row) => row[column]).join(''));
  const findRuns = (lines, formatRun) =>
    lines.flatMap((line, lineIndex) =>
      [...line.matchAll(/[A-Z]{2,}/g)].map((run) => formatRun(lineIndex, run.index, run[0])),
    );
  return [
    ...findRuns(grid, (row, column, word) => `across ${row} ${column} ${word}`),
    ...findRuns(columns, (column, row, word) => `down ${row} ${column} ${word}`),
  ];
}

function countConnectedLetters(grid) {
  const visitedKeys = new Set();
  function visitCell(row, column) {
    if ((grid[row]?.[column] ?? '#') === '#' || visitedKeys.has(`${row},${column}`)) return;
    visitedKeys.add(`${row},${column}`);
    for (const step of [-1, 1]) {
      visitCell(row + step, column);
      visitCell(row, column + step);
    }
  }
  visitCell(0, grid[0].search(/[A-Z]/));
  return visitedKeys.size;
}

describe('generateCrossword on seeded random issues', () => {
  it('yields a crossword for most of them', () => {
    expect(samples.length).toBeGreaterThan(50);
  });

  it('has exactly the runs of letters that its clues name', () => {
    for (const { grid, clues } of samples) {
      const expectedRuns = clues.map((clue) =>
        [clue.dir, clue.row, clue.column, clue.answer].join(' '),
      );
      expect(listRuns(grid).sort()).toEqual(expectedRuns.sort());
    }
  });

  it('is connected', () => {
    for (const { grid } of samples) {
      expect(countConnectedLetters(grid)).toBe(grid.join('').replaceAll('#', '').length);
    }
  });

  it('has at most 12 rows and 12 columns', () => {
    for (const { grid } of samples) {
      expect(Math.max(grid.length, grid[0].length)).toBeLessThanOrEqual(12);
    }
  });

  it('has no clue that contains any answer of its grid', () => {
    for (const { clues } of samples) {
      const clueLetters = normalizeLetters(clues.map(({ text }) => text).join('\n'));
      expect(clues.filter(({ answer }) => clueLetters.includes(answer))).toEqual([]);
    }
  });

  it('takes each answer from the headline or the text of the post that the clue names', () => {
    for (const { stories, clues } of samples) {
      for (const clue of clues) {
        const { headline, body } = stories.find((story) => story.id === clue.postId);
        expect(listWords(`${headline} ${body}`).map((word) => word.letters)).toContain(clue.answer);
      }
    }
  });

  it('numbers the start cells in reading order', () => {
    for (const { clues } of samples) {
      const getCellIndex = (clue) => clue.row * 12 + clue.column;
      const startIndexes = [...new Set(clues.map(getCellIndex))].sort((a, b) => a - b);
      expect(clues.map((clue) => startIndexes[clue.number - 1])).toEqual(clues.map(getCellIndex));
    }
  });
});

describe('generateCrossword', () => {
  it.each(['en', 'de'])('places at least ten words of an ordinary week in %s', (language) => {
    const { clues } = generateCrossword(ORDINARY_WEEKS[language], language, 'issue-1');
    expect(clues.length).toBeGreaterThanOrEqual(10);
  });

  it('draws on at least ten of twelve stories when the issue has enough words', () => {
    const animals =
      'Otter Badger Heron Rabbit Donkey Beaver Falcon Lizard Salmon Turtle Spider Walrus';
    const stories = createStories(
      animals.split(' ').map((animal) => ['Anna', `${animal} Eats Breakfast`]),
    );
    const postIds = generateCrossword(stories, 'en', 'issue-1').clues.map(({ postId }) => postId);
    expect(new Set(postIds).size).toBeGreaterThanOrEqual(10);
  });

  it('returns the same crossword for the same seed', () => {
    const generate = () => generateCrossword(ORDINARY_WEEKS.en, 'en', 'issue-1');
    expect(generate()).toEqual(generate());
  });

  it('returns null for three long headlines', () => {
    const stories = createStories([
      ['Anna', 'Grandma Wins Regional Baking Contest With Famous Plum Cake'],
      ['Ben', 'Local Children Build Enormous Treehouse Behind Garden Shed'],
      ['Tom', 'Family Holiday Planning Reaches Decisive Final Stage'],
    ]);
    expect(generateCrossword(stories, 'en', 'issue-1')).toBeNull();
  });

  it.each([
    ['Our Garden', false],
    ['Our Garden Party', true],
  ])('needs six usable words (fourth headline: %s)', (headline, expectedHasCrossword) => {
    const headlines = ['The Winter Storm', 'A Letter', 'More Treats', headline];
    const stories = createStories(headlines.map((text) => ['Anna', text]));
    expect(generateCrossword(stories, 'en', 'issue-1') !== null).toBe(expectedHasCrossword);
  });

  it('returns null when the usable words share no letter', () => {
    expect(generateCrossword(createHeadlinedStories(UNCROSSABLE), 'en', 'issue-1')).toBeNull();
  });

  it('takes answers from the first sentence of a post without a headline', () => {
    const stories = createStories([
      ['Anna', '', 'Hi everyone! The garden came with a tenant. It snores.'],
      ['Ben', '', 'Sgt. Jones has fixed the gate. We paid in marmalade.'],
      ['Tom', '', 'Found a bicycle in the cellar. It needs grease.'],
      ['Mia', '', 'best trip everrr lol'],
    ]);

    const answers = generateCrossword(stories, 'en', 'issue-1').clues.map(({ answer }) => answer);

    expect('GARDEN TENANT JONES FIXED GATE FOUND BICYCLE CELLAR TRIP'.split(' ')).toEqual(
      expect.arrayContaining(answers),
    );
  });
});

describe('getCrosswordOmission', () => {
  it.each([
    ['fewPosts', ['Winter Storm', 'Garden Party', 'Plum Harvest']],
    ['fewWords', ['Snow', 'Rain', 'More Snow', 'Rain Again']],
    ['fewCrossings', UNCROSSABLE],
    ['seriousNews', ['Winter Storm', 'Garden Party', 'Plum Harvest', 'Uncle Peter Died']],
  ])('is %s for %j', (expectedOmission, headlines) => {
    expect(getCrosswordOmission(createHeadlinedStories(headlines), 'en')).toBe(expectedOmission);
  });

  it('is fewWords if the words are only in stories beyond the 40 that the crossword reads', () => {
    const headlines = [...Array(40).fill('Snow'), 'Winter Storm', 'Garden Party', 'Plum Harvest'];
    expect(getCrosswordOmission(createHeadlinedStories(headlines), 'en')).toBe('fewWords');
  });
});
