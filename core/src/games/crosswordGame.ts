import { compact } from 'es-toolkit/array/compact';

import { BLOCKED_CELL } from '../puzzles/CrosswordGrid';
import type { Crossword, CrosswordClue } from '../puzzles/puzzleSchemas';

/** The player's letters by cell index, row by row. A removal blocks cells but never moves one. */
export type CrosswordLetters = Record<string, string>;

export interface CrosswordCursor {
  cellIndex: number;
  dir: CrosswordClue['dir'];
}

export interface CrosswordMove {
  letters: CrosswordLetters;
  cursor: CrosswordCursor;
  /** The keystrokes since the player last placed the cursor. Only a filled crossing answer gets its letter back. */
  undoStack?: { cursor: CrosswordCursor; restoredLetter: string }[];
}

export function getColumnCount({ grid }: Crossword): number {
  return grid[0]?.length ?? 0;
}

function getFirstCell(crossword: Crossword, { row, column }: CrosswordClue): number {
  return row * getColumnCount(crossword) + column;
}

export function listClueCells(crossword: Crossword, clue: CrosswordClue): number[] {
  const step = clue.dir === 'across' ? 1 : getColumnCount(crossword);
  return [...clue.answer].map((_letter, offset) => getFirstCell(crossword, clue) + offset * step);
}

/** Returns the clues across and then those down, each by number. */
export function listClues({ clues }: Crossword): CrosswordClue[] {
  return [...clues].sort(
    (first, second) => first.dir.localeCompare(second.dir) || first.number - second.number,
  );
}

export function findClue(
  crossword: Crossword,
  { cellIndex, dir }: CrosswordCursor,
): CrosswordClue | undefined {
  return crossword.clues.find(
    (clue) => clue.dir === dir && listClueCells(crossword, clue).includes(cellIndex),
  );
}

export function isClueFilled(
  crossword: Crossword,
  letters: CrosswordLetters,
  clue: CrosswordClue,
): boolean {
  return listClueCells(crossword, clue).every((cellIndex) => letters[cellIndex]);
}

/** Returns the cursor on the clue's first cell, even if that is filled: answers are typed whole. */
export function selectClue(crossword: Crossword, clue: CrosswordClue): CrosswordCursor {
  return { cellIndex: getFirstCell(crossword, clue), dir: clue.dir };
}

/** Returns the cursor on the first unfilled clue after `currentClue`, wrapping around. */
export function selectUnfilledClue(
  crossword: Crossword,
  letters: CrosswordLetters,
  currentClue?: CrosswordClue,
): CrosswordCursor | undefined {
  const clues = listClues(crossword);
  const start = currentClue ? clues.indexOf(currentClue) + 1 : 0;
  const clue = [...clues.slice(start), ...clues.slice(0, start)].find(
    (candidate) => !isClueFilled(crossword, letters, candidate),
  );
  return clue && selectClue(crossword, clue);
}

function findCrossingClue(crossword: Crossword, { cellIndex, dir }: CrosswordCursor) {
  return findClue(crossword, { cellIndex, dir: dir === 'across' ? 'down' : 'across' });
}

/**
 * Within the current answer, selects the cell. Elsewhere, selects an answer through the cell from
 * its start, and so does the cursor's own cell for the answer that crosses there.
 */
export function selectCell(
  crossword: Crossword,
  cursor: CrosswordCursor,
  cellIndex: number,
): CrosswordCursor {
  const target = { cellIndex, dir: cursor.dir };
  const parallelClue = findClue(crossword, target);
  const crossingClue = findCrossingClue(crossword, target);
  if (cellIndex === cursor.cellIndex) {
    return crossingClue ? selectClue(crossword, crossingClue) : cursor;
  }
  if (parallelClue && parallelClue === findClue(crossword, cursor)) return target;
  const clues = compact([parallelClue, crossingClue]);
  const clue = clues.find((entry) => getFirstCell(crossword, entry) === cellIndex) ?? clues[0];
  return clue ? selectClue(crossword, clue) : cursor;
}

function getNextCursor(
  crossword: Crossword,
  letters: CrosswordLetters,
  cursor: CrosswordCursor,
  clue: CrosswordClue,
): CrosswordCursor {
  const cells = listClueCells(crossword, clue);
  const cellIndex =
    cells.find((cell) => cell > cursor.cellIndex) ?? cells.find((cell) => !letters[cell]);
  if (cellIndex !== undefined) return { ...cursor, cellIndex };
  return selectUnfilledClue(crossword, letters, clue) ?? selectClue(crossword, clue);
}

/** Advances without skipping filled cells, so that the player can type each answer whole. */
export function typeLetter(
  crossword: Crossword,
  move: CrosswordMove,
  letter: string,
): CrosswordMove {
  const { cursor, undoStack = [] } = move;
  const clue = findClue(crossword, cursor);
  if (!clue) return move;
  const crossingClue = findCrossingClue(crossword, cursor);
  const isShared = crossingClue && isClueFilled(crossword, move.letters, crossingClue);
  const restoredLetter = isShared ? (move.letters[cursor.cellIndex] ?? '') : '';
  const letters = { ...move.letters, [cursor.cellIndex]: letter };
  return {
    letters,
    cursor: getNextCursor(crossword, letters, cursor, clue),
    undoStack: [...undoStack, { cursor, restoredLetter }],
  };
}

/**
 * Takes back the last typed letter. If there is none, clears the cursor's cell, or if that is
 * empty, moves back within the answer and clears that cell.
 */
export function deleteLetter(
  crossword: Crossword,
  { letters, cursor, undoStack = [] }: CrosswordMove,
): CrosswordMove {
  const keystroke = undoStack.at(-1);
  if (keystroke) {
    return {
      letters: { ...letters, [keystroke.cursor.cellIndex]: keystroke.restoredLetter },
      cursor: keystroke.cursor,
      undoStack: undoStack.slice(0, -1),
    };
  }
  const clue = findClue(crossword, cursor);
  const cells = clue ? listClueCells(crossword, clue) : [];
  const previousCell = cells[cells.indexOf(cursor.cellIndex) - 1] ?? cursor.cellIndex;
  const cellIndex = letters[cursor.cellIndex] ? cursor.cellIndex : previousCell;
  return { letters: { ...letters, [cellIndex]: '' }, cursor: { ...cursor, cellIndex } };
}

/**
 * Fills the next empty or wrong cell of the current answer. A cursor on the answer's first cell
 * stays there, so that the answer can still be typed whole.
 */
export function revealLetter(crossword: Crossword, move: CrosswordMove): CrosswordMove {
  const { letters, cursor } = move;
  const clue = findClue(crossword, cursor);
  if (!clue) return move;
  const openCells = listClueCells(crossword, clue).filter(
    (cell) => letters[cell] !== getSolutionLetter(crossword, cell),
  );
  const cellIndex = openCells.find((cell) => cell >= cursor.cellIndex) ?? openCells[0];
  if (cellIndex === undefined) return move;
  const letter = getSolutionLetter(crossword, cellIndex);
  const typed = typeLetter(crossword, { letters, cursor: { ...cursor, cellIndex } }, letter);
  const isAtStart = cursor.cellIndex === getFirstCell(crossword, clue);
  return { letters: typed.letters, cursor: isAtStart ? cursor : typed.cursor };
}

export function getSolutionLetters({ grid }: Crossword): CrosswordLetters {
  return Object.fromEntries([...grid.join('')].entries());
}

function getSolutionLetter({ grid }: Crossword, cellIndex: number): string {
  return grid.join('').charAt(cellIndex);
}

export function getCrosswordStatus({ grid }: Crossword, letters: CrosswordLetters) {
  const cells = [...grid.join('')]
    .map((solution, index) => ({ index, solution, letter: letters[index] }))
    .filter(({ solution }) => solution !== BLOCKED_CELL);
  const filledCells = cells.filter(({ letter }) => letter);
  const wrongCells = filledCells
    .filter(({ letter, solution }) => letter !== solution)
    .map(({ index }) => index);
  const isFilled = filledCells.length === cells.length;
  return {
    progress: filledCells.length / cells.length,
    wrongCells,
    isFilled,
    isSolved: isFilled && wrongCells.length === 0,
  };
}

/** The clue with its answer's length, which is not stored in the text. */
export function formatClue({ text, answer }: CrosswordClue): string {
  return `${text}\u00a0(${answer.length})`;
}
