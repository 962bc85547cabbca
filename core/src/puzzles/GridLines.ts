import { MAX_GRID_SIZE, type Placement } from './CrosswordGrid';

/** The first word starts at this line and position, from which no grid can reach an edge. */
export const ORIGIN = MAX_GRID_SIZE;
const SIZE = 2 * MAX_GRID_SIZE + 1;
const MIN_WORD_LENGTH = 3;

/** An occurrence of a letter in a word. */
interface LetterUse<Word> {
  word: Word;
  offset: number;
  /** The length of the word. */
  length: number;
}

/** By character code, the occurrences of the letter, in ascending order of `offset`. */
type LetterIndex<Word> = LetterUse<Word>[][];

interface CrossingWord {
  answer: string;
  isPlaced: boolean;
}

interface FitReceiver<Word> {
  offerWord(word: Word, lines: GridLines, line: number, start: number, crossingCount: number): void;
}

export function createLetterIndex<Word extends CrossingWord>(words: Word[]): LetterIndex<Word> {
  const index: LetterIndex<Word> = [];
  for (let offset = 0; offset < MAX_GRID_SIZE; offset++) {
    for (const word of words) {
      const { length } = word.answer;
      if (offset >= length) continue;
      const letterUses = (index[word.answer.charCodeAt(offset)] ??= []);
      letterUses.push({ word, offset, length });
    }
  }
  return index;
}

/** Returns -1 if `mask` is 0. */
function getHighestBitIndex(mask: number): number {
  return 31 - Math.clz32(mask);
}

function getLowestBitIndex(mask: number): number {
  return getHighestBitIndex(mask & -mask);
}

/** Sets the bits from `start` to `end`, exclusive. */
function createRangeMask(start: number, end: number): number {
  return (1 << end) - (1 << start);
}

/**
 * A partial grid as words of one direction see it: its rows for `across`, its columns for `down`.
 * A line has a bit mask of its filled positions, so one operation tests all cells of a word.
 */
export class GridLines {
  /** The positions from `start` to `end`, exclusive, hold all letters. */
  start = ORIGIN;
  end = ORIGIN + 1;
  // With typed arrays, Node 20 deoptimizes the search between two issues, which costs a factor of ten.
  private readonly masks = new Array<number>(SIZE).fill(0);
  /** Character codes. A cell's value counts only if `masks` has its bit. */
  private readonly letters = new Array<number>(SIZE * SIZE).fill(0);

  constructor(readonly dir: Placement['dir']) {}

  clear(): void {
    this.masks.fill(0);
    this.start = ORIGIN;
    this.end = ORIGIN + 1;
  }

  setLetter(line: number, position: number, characterCode: number): void {
    this.masks[line] = (this.masks[line] ?? 0) | (1 << position);
    this.letters[line * SIZE + position] = characterCode;
    if (position < this.start) this.start = position;
    if (position >= this.end) this.end = position + 1;
  }

  /**
   * Offers `receiver` each way in which an unplaced word fits into `line`: it crosses a word,
   * touches none that it does not cross, and keeps the grid within `MAX_GRID_SIZE`.
   */
  findFits<Word extends CrossingWord>(
    line: number,
    letterIndex: LetterIndex<Word>,
    receiver: FitReceiver<Word>,
  ): void {
    const filled = this.masks[line] ?? 0;
    const inWords = filled & ((filled << 1) | (filled >> 1));
    const besideWords = ((this.masks[line - 1] ?? 0) | (this.masks[line + 1] ?? 0)) & ~filled;
    const outside = ~createRangeMask(this.end - MAX_GRID_SIZE, this.start + MAX_GRID_SIZE);
    const blocked = inWords | besideWords | outside;

    // The anchor is the new word's first crossing. Each iteration takes the lowest bit of `anchors`.
    for (let anchors = filled & ~inWords; anchors !== 0; anchors &= anchors - 1) {
      const anchor = getLowestBitIndex(anchors);
      const beforeAnchor = (1 << anchor) - 1;
      // The word starts after any blocked cell, and at least one empty cell after any earlier letter.
      const minStart = getHighestBitIndex((blocked | filled | (filled << 1)) & beforeAnchor) + 1;
      const maxEnd = getLowestBitIndex(blocked & ~beforeAnchor);
      if (maxEnd - minStart < MIN_WORD_LENGTH) continue;
      const letterUses = letterIndex[this.letters[line * SIZE + anchor] ?? 0] ?? [];
      for (const { word, offset, length } of letterUses) {
        const start = anchor - offset;
        const end = start + length;
        if (start < minStart) break;
        const isFollowedByLetter = (filled & (1 << end)) !== 0;
        if (end > maxEnd || word.isPlaced || isFollowedByLetter) continue;
        const crossingCount = this.countCrossings(line, start, word.answer);
        if (crossingCount > 0) receiver.offerWord(word, this, line, start, crossingCount);
      }
    }
  }

  /** Returns 0 if `answer` conflicts with a letter. */
  private countCrossings(line: number, start: number, answer: string): number {
    let crossings = (this.masks[line] ?? 0) & createRangeMask(start, start + answer.length);
    let crossingCount = 0;
    for (; crossings !== 0; crossings &= crossings - 1) {
      const position = getLowestBitIndex(crossings);
      if (this.letters[line * SIZE + position] !== answer.charCodeAt(position - start)) return 0;
      crossingCount++;
    }
    return crossingCount;
  }
}
