import { memoize } from 'es-toolkit/function/memoize';

import type { Placement } from './CrosswordGrid';
import { createLetterIndex, GridLines, ORIGIN } from './GridLines';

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
/** Sums of the same terms in another order differ by less than this. */
const EQUAL_SCORE_RANGE = 1e-9;
/** The terms of a grid's score. `npm run bench -- puzzles` shows the effect of a change. */
const SCORES = { word: 7, letter: 0.35, furtherCrossing: 6, story: 3.5, blockedCell: -0.42 };

/** A word that the search can place. `isPlaced` and `isUsed` describe the grid that it has loaded. */
interface Candidate {
  answer: string;
  /** The terms of the score that do not depend on the grid. */
  gain: number;
  isPlaced: boolean;
  /** Shared by the candidates of one post. */
  story: { isUsed: boolean };
}

/** `parent` with one more word. */
interface PartialGrid {
  parent: PartialGrid | null;
  word: Candidate;
  lines: GridLines;
  line: number;
  start: number;
  score: number;
}

function createCandidates(words: GridWord[]): Candidate[] {
  const getStory = memoize((_postId: string) => ({ isUsed: false }));
  return words.map(({ answer, value, postId }) => ({
    answer,
    gain: value + SCORES.word + SCORES.letter * answer.length,
    isPlaced: false,
    story: getStory(postId),
  }));
}

/** A partial grid stores only its last word. The search draws one grid at a time to extend it. */
class GridSearch {
  private readonly rows = new GridLines('across');
  private readonly columns = new GridLines('down');
  private readonly letterIndex;
  private loadedGrid: PartialGrid | null = null;
  /** The best extensions so far, by falling score. */
  private beam: PartialGrid[] = [];

  constructor(private readonly words: Candidate[]) {
    this.letterIndex = createLetterIndex(words);
  }

  /** Returns the best grids of one word. */
  listFirstGrids(): PartialGrid[] {
    for (const word of this.words) this.offerWord(word, this.rows, ORIGIN, ORIGIN, 0);
    return this.beam;
  }

  /** Returns the best grids that have one word more than one of `grids`, by falling score. */
  extendGrids(grids: PartialGrid[]): PartialGrid[] {
    const { rows, columns, letterIndex } = this;
    this.beam = [];
    for (const grid of grids) {
      this.loadGrid(grid);
      for (let row = columns.start; row < columns.end; row++) {
        rows.findFits(row, letterIndex, this);
      }
      for (let column = rows.start; column < rows.end; column++) {
        columns.findFits(column, letterIndex, this);
      }
    }
    return this.beam;
  }

  /** Returns the words of `grid`, relative to its top left corner. */
  listPlacements(grid: PartialGrid): Placement[] {
    this.loadGrid(grid);
    const placements: Placement[] = [];
    for (let part: PartialGrid | null = grid; part; part = part.parent) {
      const { word, lines, line, start } = part;
      placements.push({
        answer: word.answer,
        dir: lines.dir,
        row: (lines === this.rows ? line : start) - this.columns.start,
        column: (lines === this.rows ? start : line) - this.rows.start,
      });
    }
    return placements;
  }

  private getCrossingLines(lines: GridLines): GridLines {
    return lines === this.rows ? this.columns : this.rows;
  }

  private loadGrid(grid: PartialGrid): void {
    for (let part = this.loadedGrid; part; part = part.parent) {
      part.word.isPlaced = false;
      part.word.story.isUsed = false;
    }
    this.rows.clear();
    this.columns.clear();
    this.loadedGrid = grid;
    for (let part: PartialGrid | null = grid; part; part = part.parent) {
      const { word, lines, line, start } = part;
      const crossingLines = this.getCrossingLines(lines);
      word.isPlaced = true;
      word.story.isUsed = true;
      for (let offset = 0; offset < word.answer.length; offset++) {
        const characterCode = word.answer.charCodeAt(offset);
        lines.setLetter(line, start + offset, characterCode);
        crossingLines.setLetter(start + offset, line, characterCode);
      }
    }
  }

  /** Adds the loaded grid with `word` to the beam, if it is among the best. */
  offerWord(
    word: Candidate,
    lines: GridLines,
    line: number,
    start: number,
    crossingCount: number,
  ): void {
    const { length } = word.answer;
    const crossingLines = this.getCrossingLines(lines);
    const addedLength = Math.max(0, lines.start - start) + Math.max(0, start + length - lines.end);
    const addedCellCount = addedLength * (crossingLines.end - crossingLines.start);
    const score =
      (this.loadedGrid?.score ?? 0) +
      word.gain +
      (word.story.isUsed ? 0 : SCORES.story) +
      SCORES.furtherCrossing * (crossingCount - 1) +
      SCORES.blockedCell * (addedCellCount - (length - crossingCount));

    const { beam } = this;
    let index = beam.length;
    while (index > 0 && (beam[index - 1]?.score ?? 0) < score + EQUAL_SCORE_RANGE) index--;
    if (index === BEAM_WIDTH) return;
    // Grids of equal score are nearly always one grid, built in another order or transposed.
    if (index < beam.length && score - (beam[index]?.score ?? 0) < EQUAL_SCORE_RANGE) return;
    beam.splice(index, 0, { parent: this.loadedGrid, word, lines, line, start, score });
    if (beam.length > BEAM_WIDTH) beam.pop();
  }
}

/**
 * A beam search: each step adds one word to each of the best partial grids, in every possible way.
 * Returns the best grid with at least `minWordCount` words, relative to its top left corner, or
 * else no placements. The `value`s of `words` must all differ.
 */
export function searchGrid(words: GridWord[], minWordCount: number): Placement[] {
  const search = new GridSearch(createCandidates(words));
  let grids = search.listFirstGrids();
  let bestGrid: PartialGrid | undefined;
  for (let wordCount = 2; wordCount <= MAX_PLACED_WORD_COUNT; wordCount++) {
    grids = search.extendGrids(grids);
    const [grid] = grids;
    if (grid && wordCount >= minWordCount && grid.score > (bestGrid?.score ?? -Infinity)) {
      bestGrid = grid;
    }
  }
  return bestGrid ? search.listPlacements(bestGrid) : [];
}
