import { MAX_GRID_SIZE, type Placement } from './CrosswordGrid';

export interface GridWord {
  answer: string;
  /** Added to the score of a grid that has the word. */
  value: number;
  /** A grid gains from each further story that it draws on. */
  postId: string;
}

export const MAX_PLACED_WORD_COUNT = 14;

/** The number of partial grids that each step keeps. */
const BEAM_WIDTH = 40;
const EQUAL_SCORE_RANGE = 1e-9;
/** The terms of a grid's score. `npm run bench -- puzzles` shows the effect of a change. */
const SCORES = { word: 7, letter: 0.35, furtherCrossing: 6, story: 3.5, blockedCell: -0.42 };

/** The first word starts at the centre of a square canvas, which no grid can reach the edge of. */
const ORIGIN = MAX_GRID_SIZE;
const STRIDE = 2 * MAX_GRID_SIZE + 1;
/** A canvas cell holds a character code in its low byte, and a flag for each word through it. */
const LETTER_MASK = 0xff;
const DIRECTION_FLAGS = { across: 0x100, down: 0x200 };
const CROSSING_FLAGS = DIRECTION_FLAGS.across | DIRECTION_FLAGS.down;

interface Bounds {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

interface PartialGrid {
  canvas: Uint16Array;
  placements: (Placement & { word: GridWord })[];
  /** The `postId` of each placed word. */
  postIds: string[];
  bounds: Bounds;
  letterCount: number;
  /** The score without the term for blocked cells. */
  gain: number;
  score: number;
}

/** A grid with one more word, before its canvas is drawn. */
interface Move extends Omit<PartialGrid, 'canvas' | 'placements' | 'postIds'> {
  parent: PartialGrid;
  placement: Placement & { word: GridWord };
}

const EMPTY_GRID: PartialGrid = {
  canvas: new Uint16Array(STRIDE * STRIDE),
  placements: [],
  postIds: [],
  bounds: { top: ORIGIN, left: ORIGIN, bottom: ORIGIN, right: ORIGIN },
  letterCount: 0,
  gain: 0,
  score: 0,
};

/** Returns -1 if the word conflicts with a letter or touches a word that it does not cross. */
function countCrossings(
  canvas: Uint16Array,
  answer: string,
  dir: Placement['dir'],
  start: number,
): number {
  const step = dir === 'across' ? 1 : STRIDE;
  const sideStep = dir === 'across' ? STRIDE : 1;
  if (canvas[start - step] || canvas[start + answer.length * step]) return -1;
  let crossingCount = 0;
  for (let offset = 0, index = start; offset < answer.length; offset++, index += step) {
    const cell = canvas[index];
    if (!cell) {
      if (canvas[index - sideStep] || canvas[index + sideStep]) return -1;
    } else if ((cell & LETTER_MASK) !== answer.charCodeAt(offset) || cell & DIRECTION_FLAGS[dir]) {
      return -1;
    } else {
      crossingCount++;
    }
  }
  return crossingCount;
}

/**
 * Inserts `move` into `beam`, which is sorted by falling score. Moves of equal score are nearly
 * always one grid, built in another order or transposed, so only the first is kept.
 */
function insertMove(beam: Move[], move: Move): void {
  const index = beam.findIndex(({ score }) => score < move.score + EQUAL_SCORE_RANGE);
  if (move.score - (beam[index]?.score ?? -Infinity) < EQUAL_SCORE_RANGE) return;
  beam.splice(index < 0 ? beam.length : index, 0, move);
  beam.length = Math.min(beam.length, BEAM_WIDTH);
}

/** Adds the word at that position to `beam`, if it fits and is among the best moves. */
function offerMove(
  beam: Move[],
  parent: PartialGrid,
  word: GridWord,
  dir: Placement['dir'],
  row: number,
  column: number,
): void {
  const { answer } = word;
  const top = Math.min(parent.bounds.top, row);
  const left = Math.min(parent.bounds.left, column);
  const bottom = Math.max(parent.bounds.bottom, dir === 'down' ? row + answer.length - 1 : row);
  const right = Math.max(parent.bounds.right, dir === 'down' ? column : column + answer.length - 1);
  if (bottom - top >= MAX_GRID_SIZE || right - left >= MAX_GRID_SIZE) return;
  const crossingCount = countCrossings(parent.canvas, answer, dir, row * STRIDE + column);
  if (crossingCount < 0) return;

  const isNewStory = !parent.postIds.includes(word.postId);
  const letterCount = parent.letterCount + answer.length - crossingCount;
  const gain =
    parent.gain +
    word.value +
    SCORES.word +
    SCORES.letter * answer.length +
    SCORES.furtherCrossing * (crossingCount - 1) +
    (isNewStory ? SCORES.story : 0);
  const blockedCount = (bottom - top + 1) * (right - left + 1) - letterCount;
  const score = gain + SCORES.blockedCell * blockedCount;
  if (score <= (beam[BEAM_WIDTH - 1]?.score ?? -Infinity)) return;
  insertMove(beam, {
    parent,
    placement: { word, answer, dir, row, column },
    bounds: { top, left, bottom, right },
    letterCount,
    gain,
    score,
  });
}

/** For each letter, the words that have it and its offset in them. */
type LetterIndex = Map<string, { word: GridWord; offset: number }[]>;

function createLetterIndex(words: GridWord[]): LetterIndex {
  const index: LetterIndex = new Map();
  for (const word of words) {
    [...word.answer].forEach((letter, offset) =>
      index.set(letter, [...(index.get(letter) ?? []), { word, offset }]),
    );
  }
  return index;
}

/** Offers each way in which an unplaced word can cross a placed one. */
function offerCrossings(beam: Move[], grid: PartialGrid, letterIndex: LetterIndex): void {
  const placedWords = new Set(grid.placements.map(({ word }) => word));
  for (const { answer, dir, row, column } of grid.placements) {
    for (let position = 0; position < answer.length; position++) {
      const cellIndex = row * STRIDE + column + position * (dir === 'across' ? 1 : STRIDE);
      if ((grid.canvas[cellIndex] ?? 0) >= CROSSING_FLAGS) continue;
      for (const { word, offset } of letterIndex.get(answer.charAt(position)) ?? []) {
        if (placedWords.has(word)) continue;
        if (dir === 'across') offerMove(beam, grid, word, 'down', row - offset, column + position);
        else offerMove(beam, grid, word, 'across', row + position, column - offset);
      }
    }
  }
}

function applyMove({ parent, placement, ...totals }: Move): PartialGrid {
  const { answer, dir, row, column } = placement;
  const canvas = parent.canvas.slice();
  for (let offset = 0; offset < answer.length; offset++) {
    const index = row * STRIDE + column + offset * (dir === 'across' ? 1 : STRIDE);
    canvas[index] = (canvas[index] ?? 0) | answer.charCodeAt(offset) | DIRECTION_FLAGS[dir];
  }
  const postIds = [...parent.postIds, placement.word.postId];
  return { ...totals, canvas, placements: [...parent.placements, placement], postIds };
}

/**
 * A beam search: each step adds one word to each of the best partial grids, in every possible way.
 * Returns the best grid with at least `minWordCount` words, relative to its top left corner, or
 * else no placements. The `value`s of `words` must all differ.
 */
export function searchGrid(words: GridWord[], minWordCount: number): Placement[] {
  const letterIndex = createLetterIndex(words);
  const beam: Move[] = [];
  for (const word of words) offerMove(beam, EMPTY_GRID, word, 'across', ORIGIN, ORIGIN);
  let grids = beam.splice(0).map(applyMove);
  let bestGrid: PartialGrid | undefined;
  for (let wordCount = 2; wordCount <= MAX_PLACED_WORD_COUNT; wordCount++) {
    for (const parent of grids) offerCrossings(beam, parent, letterIndex);
    grids = beam.splice(0).map(applyMove);
    const [grid] = grids;
    if (grid && wordCount >= minWordCount && grid.score > (bestGrid?.score ?? -Infinity)) {
      bestGrid = grid;
    }
  }
  const { placements, bounds } = bestGrid ?? EMPTY_GRID;
  return placements.map(({ answer, dir, row, column }) => ({
    answer,
    dir,
    row: row - bounds.top,
    column: column - bounds.left,
  }));
}
