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
  bounds: Bounds;
  letterCount: number;
  /** The score without the term for blocked cells. */
  gain: number;
  score: number;
}

/** A grid with one more word, before its canvas is drawn. */
interface Move extends Omit<PartialGrid, 'canvas' | 'placements'> {
  parent: PartialGrid;
  placement: Placement & { word: GridWord };
}

const EMPTY_GRID: PartialGrid = {
  canvas: new Uint16Array(STRIDE * STRIDE),
  placements: [],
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

/** Returns null if the word does not fit at that position. */
function createMove(
  parent: PartialGrid,
  word: GridWord,
  dir: Placement['dir'],
  row: number,
  column: number,
): Move | null {
  const { answer } = word;
  const top = Math.min(parent.bounds.top, row);
  const left = Math.min(parent.bounds.left, column);
  const bottom = Math.max(parent.bounds.bottom, dir === 'down' ? row + answer.length - 1 : row);
  const right = Math.max(parent.bounds.right, dir === 'down' ? column : column + answer.length - 1);
  if (bottom - top >= MAX_GRID_SIZE || right - left >= MAX_GRID_SIZE) return null;
  const crossingCount = countCrossings(parent.canvas, answer, dir, row * STRIDE + column);
  if (crossingCount < 0) return null;

  const isNewStory = parent.placements.every((placed) => placed.word.postId !== word.postId);
  const letterCount = parent.letterCount + answer.length - crossingCount;
  const gain =
    parent.gain +
    word.value +
    SCORES.word +
    SCORES.letter * answer.length +
    SCORES.furtherCrossing * (crossingCount - 1) +
    (isNewStory ? SCORES.story : 0);
  const blockedCount = (bottom - top + 1) * (right - left + 1) - letterCount;
  return {
    parent,
    placement: { word, answer, dir, row, column },
    bounds: { top, left, bottom, right },
    letterCount,
    gain,
    score: gain + SCORES.blockedCell * blockedCount,
  };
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

/** Lists each way in which an unplaced word can cross a placed one. */
function listMoves(grid: PartialGrid, letterIndex: LetterIndex): Move[] {
  const moves: Move[] = [];
  const placedWords = new Set(grid.placements.map(({ word }) => word));
  for (const { answer, dir, row, column } of grid.placements) {
    for (let position = 0; position < answer.length; position++) {
      const cellIndex = row * STRIDE + column + position * (dir === 'across' ? 1 : STRIDE);
      if ((grid.canvas[cellIndex] ?? 0) >= CROSSING_FLAGS) continue;
      for (const { word, offset } of letterIndex.get(answer.charAt(position)) ?? []) {
        if (placedWords.has(word)) continue;
        const move =
          dir === 'across'
            ? createMove(grid, word, 'down', row - offset, column + position)
            : createMove(grid, word, 'across', row + position, column - offset);
        if (move) moves.push(move);
      }
    }
  }
  return moves;
}

function applyMove({ parent, placement, ...totals }: Move): PartialGrid {
  const { answer, dir, row, column } = placement;
  const canvas = parent.canvas.slice();
  for (let offset = 0; offset < answer.length; offset++) {
    const index = row * STRIDE + column + offset * (dir === 'across' ? 1 : STRIDE);
    canvas[index] = (canvas[index] ?? 0) | answer.charCodeAt(offset) | DIRECTION_FLAGS[dir];
  }
  return { ...totals, canvas, placements: [...parent.placements, placement] };
}

/** Moves of equal score are nearly always one grid, built in another order or transposed. */
function selectBestGrids(moves: Move[]): PartialGrid[] {
  return moves
    .sort((first, second) => second.score - first.score)
    .filter((move, index) => (moves[index - 1]?.score ?? Infinity) - move.score > EQUAL_SCORE_RANGE)
    .slice(0, BEAM_WIDTH)
    .map(applyMove);
}

/**
 * A beam search: each step adds one word to each of the best partial grids, in every possible way.
 * Returns the best grid with at least `minWordCount` words, relative to its top left corner, or
 * else no placements. The `value`s of `words` must all differ.
 */
export function searchGrid(words: GridWord[], minWordCount: number): Placement[] {
  const letterIndex = createLetterIndex(words);
  let grids = selectBestGrids(
    words.flatMap((word) => createMove(EMPTY_GRID, word, 'across', ORIGIN, ORIGIN) ?? []),
  );
  let bestGrid: PartialGrid | undefined;
  for (let wordCount = 2; wordCount <= MAX_PLACED_WORD_COUNT; wordCount++) {
    grids = selectBestGrids(grids.flatMap((grid) => listMoves(grid, letterIndex)));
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
