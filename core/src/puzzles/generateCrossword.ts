import { sortBy } from 'es-toolkit/array/sortBy';
import { memoize } from 'es-toolkit/function/memoize';

import type { Story } from '../issue/IssueContent';
import { isSensitivePost } from '../posts/seriousNews';
import type { Language } from '../primitives';
import { createRandom, shuffleItems } from '../random';
import { renderGrid, type Placement } from './CrosswordGrid';
import {
  listAnswerWords,
  listDistinctWords,
  listTitles,
  type SpellChecker,
  type Title,
} from './listAnswerWords';
import type { AnswerWord, ClueOption } from './findClueOption';
import type { Crossword, CrosswordClue, CrosswordOmission } from './puzzleSchemas';
import {
  createStorySource,
  listAnswerSources,
  listStorySources,
  type WeeklyAnswers,
} from './puzzleSources';
import { createRevealTest } from './puzzleWords';
import { searchGrid } from './searchGrid';
import { selectClues } from './selectClues';

const MIN_STORY_COUNT = 4;
const MIN_USABLE_WORD_COUNT = 6;
/** Usable words do not always cross; a grid with fewer words than this is not printed. */
const MIN_PLACED_WORD_COUNT = 4;

interface CrosswordOptions {
  weeklyAnswers?: WeeklyAnswers | null;
  isSpelledCorrectly?: SpellChecker;
}

const acceptAnyWord: SpellChecker = () => true;

/** Numbers the start cells in reading order; an across and a down word can share a number. */
function createClues(
  placements: Placement[],
  words: AnswerWord[],
  options: Map<string, ClueOption>,
): CrosswordClue[] {
  const orderedPlacements = sortBy(placements, ['row', 'column']);
  const getStartKey = ({ row, column }: Placement) => `${row},${column}`;
  const startKeys = [...new Set(orderedPlacements.map(getStartKey))];
  return orderedPlacements.flatMap((placement) => {
    const word = words.find(({ answer }) => answer === placement.answer);
    const option = options.get(placement.answer);
    if (!word || !option) return [];
    const { id: postId, authorId } = word.source.reference;
    const { text, source } = option;
    const number = startKeys.indexOf(getStartKey(placement)) + 1;
    return [{ number, ...placement, text, postId, authorId, ...(source && { source }) }];
  });
}

function renderPlacements(placements: Placement[]): string[] {
  const getEnd = (dir: Placement['dir'], axis: 'row' | 'column') =>
    Math.max(...placements.map((word) => word[axis] + (word.dir === dir ? word.answer.length : 1)));
  return renderGrid(placements, getEnd('down', 'row'), getEnd('across', 'column'));
}

function findShortage(titles: Title[]): 'fewPosts' | 'fewWords' | null {
  if (titles.length < MIN_STORY_COUNT) return 'fewPosts';
  return listDistinctWords(titles).length < MIN_USABLE_WORD_COUNT ? 'fewWords' : null;
}

/** Returns why `generateCrossword` has returned null for `stories`. */
export function getCrosswordOmission(
  stories: Story[],
  language: Language,
  isSpelledCorrectly = acceptAnyWord,
): CrosswordOmission {
  const shortage = findShortage(
    listTitles(listStorySources(stories, language), isSpelledCorrectly),
  );
  if (!shortage) return 'fewCrossings';
  if (!stories.some(isSensitivePost)) return shortage;
  const unfilteredSources = stories.flatMap((story) => createStorySource(story, language) ?? []);
  return findShortage(listTitles(unfilteredSources, isSpelledCorrectly)) ?? 'seriousNews';
}

/** Returns null with fewer than four stories or six usable words, or if too few words cross. */
export function generateCrossword(
  stories: Story[],
  language: Language,
  seed: string,
  { weeklyAnswers = null, isSpelledCorrectly = acceptAnyWord }: CrosswordOptions = {},
): Crossword | null {
  const getRandom = createRandom(`crossword:${seed}`);
  const storySources = listStorySources(shuffleItems(stories, getRandom), language);
  const titles = listTitles(storySources, isSpelledCorrectly);
  if (findShortage(titles)) return null;
  const candidates = listAnswerWords(titles, listAnswerSources(weeklyAnswers, language), getRandom);
  const placements = searchGrid(candidates, MIN_PLACED_WORD_COUNT);
  if (placements.length === 0) return null;

  const answers = placements.map(({ answer }) => answer);
  const words = candidates.filter(({ answer }) => answers.includes(answer));
  const options = selectClues(words, {
    language,
    revealsAnswer: memoize(createRevealTest(answers)),
    getRandom,
  });
  return { grid: renderPlacements(placements), clues: createClues(placements, words, options) };
}
