import { sortBy } from 'es-toolkit';

import type { Story } from '../issue/IssueContent';
import type { Language } from '../primitives';
import { createRandom, shuffleItems, type Random } from '../random';
import { CrosswordGrid, renderGrid, type Placement } from './CrosswordGrid';
import { listStoryClues, type StoryClue } from './listStoryClues';
import type { Crossword, CrosswordClue } from './puzzleSchemas';

const MIN_HEADLINE_COUNT = 4;
const MIN_USABLE_WORD_COUNT = 6;
/** Usable words do not always cross; a grid with fewer words than this is not printed. */
const MIN_PLACED_WORD_COUNT = 4;
const MAX_PLACED_WORD_COUNT = 14;
const MIN_CANDIDATE_COUNT = 12;
const MAX_CANDIDATE_COUNT = 36;
const MAX_STORY_COUNT = 100;
/** Attempts times candidates. Few candidates need many attempts to fill a grid, and many need few. */
const WORD_ATTEMPT_COUNT = 480;
/** In a grid's score, ten percentage points of density outweigh one more word. */
const DENSITY_WEIGHT = 10;
/** The maximum random offset, in letters, added to a word's length when an attempt sorts the words. */
const LENGTH_JITTER = 8;

/**
 * Returns candidates by answer. Two clues that quote one headline solve each other, so a story's
 * further headline clues only fill a small issue up to MIN_CANDIDATE_COUNT.
 */
function collectCandidates(stories: Story[], language: Language): Map<string, StoryClue> {
  const candidates = new Map<string, StoryClue>();
  const reserveClues: StoryClue[] = [];
  for (const story of stories.slice(0, MAX_STORY_COUNT)) {
    if (candidates.size >= MAX_CANDIDATE_COUNT) break;
    const clues = listStoryClues(story, language).filter(({ answer }) => !candidates.has(answer));
    const headlineClues = clues.filter(({ source }) => source === 'headline');
    const bodyClues = clues.filter(({ source }) => source === 'body');
    for (const clue of [...bodyClues, ...headlineClues.slice(0, 1)])
      candidates.set(clue.answer, clue);
    reserveClues.push(...headlineClues.slice(1));
  }
  for (const clue of reserveClues) {
    if (candidates.size >= MIN_CANDIDATE_COUNT) break;
    if (!candidates.has(clue.answer)) candidates.set(clue.answer, clue);
  }
  return candidates;
}

/** Long words tend to go first, because they offer the most crossings. */
function buildGrid(answers: string[], getRandom: Random): CrosswordGrid {
  const grid = new CrosswordGrid();
  const orderedAnswers = answers
    .map((answer) => ({ answer, priority: answer.length + getRandom() * LENGTH_JITTER }))
    .sort((first, second) => second.priority - first.priority)
    .map(({ answer }) => answer);
  const skippedAnswers: string[] = [];
  for (const answer of orderedAnswers) {
    if (grid.wordCount < MAX_PLACED_WORD_COUNT && !grid.addWord(answer))
      skippedAnswers.push(answer);
  }
  for (const answer of skippedAnswers) {
    if (grid.wordCount < MAX_PLACED_WORD_COUNT) grid.addWord(answer);
  }
  return grid;
}

function scoreGrid(grid: CrosswordGrid): number {
  return grid.wordCount < MIN_PLACED_WORD_COUNT
    ? 0
    : grid.wordCount + grid.density * DENSITY_WEIGHT;
}

/** Numbers the start cells in reading order; an across and a down word can share a number. */
function createClues(placements: Placement[], candidates: Map<string, StoryClue>): CrosswordClue[] {
  const orderedPlacements = sortBy(placements, ['row', 'column']);
  const getStartKey = ({ row, column }: Placement) => `${row},${column}`;
  const startKeys = [...new Set(orderedPlacements.map(getStartKey))];
  return orderedPlacements.flatMap((placement) => {
    const candidate = candidates.get(placement.answer);
    if (!candidate) return [];
    const { text, postId, authorId } = candidate;
    const number = startKeys.indexOf(getStartKey(placement)) + 1;
    return [{ number, ...placement, text, postId, authorId }];
  });
}

/** Returns null with fewer than four headlines or six usable words, or if too few words cross. */
export function generateCrossword(
  stories: Story[],
  language: Language,
  seed: string,
): Crossword | null {
  const getRandom = createRandom(`crossword:${seed}`);
  const headlinedStories = stories.filter((story) => story.headline.trim() !== '');
  if (headlinedStories.length < MIN_HEADLINE_COUNT) return null;
  const candidates = collectCandidates(shuffleItems(headlinedStories, getRandom), language);
  if (candidates.size < MIN_USABLE_WORD_COUNT) return null;

  const answers = [...candidates.keys()];
  const attemptCount = Math.ceil(
    WORD_ATTEMPT_COUNT / Math.max(answers.length, MIN_CANDIDATE_COUNT),
  );
  const grid = Array.from({ length: attemptCount }, () => buildGrid(answers, getRandom)).reduce(
    (best, attempt) => (scoreGrid(attempt) > scoreGrid(best) ? attempt : best),
  );
  if (grid.wordCount < MIN_PLACED_WORD_COUNT) return null;
  const placements = grid.listPlacements();
  return {
    grid: renderGrid(placements, grid.rowCount, grid.columnCount),
    clues: createClues(placements, candidates),
  };
}
