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

/** Returns the cursor on the clue's first empty cell, or on its first cell if it is filled. */
export function selectClue(
  crossword: Crossword,
  letters: CrosswordLetters,
  clue: CrosswordClue,
): CrosswordCursor {
  const emptyCell = listClueCells(crossword, clue).find((cellIndex) => !letters[cellIndex]);
  return { cellIndex: emptyCell ?? getFirstCell(crossword, clue), dir: clue.dir };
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
  return clue && selectClue(crossword, letters, clue);
}

/** Keeps the direction where the cell allows it. Selecting the cursor's own cell toggles it. */
export function selectCell(
  crossword: Crossword,
  cursor: CrosswordCursor,
  cellIndex: number,
): CrosswordCursor {
  const sameDirection: CrosswordCursor = { cellIndex, dir: cursor.dir };
  const otherDirection: CrosswordCursor = {
    cellIndex,
    dir: cursor.dir === 'across' ? 'down' : 'across',
  };
  const candidates =
    cellIndex === cursor.cellIndex
      ? [otherDirection, sameDirection]
      : [sameDirection, otherDirection];
  return candidates.find((candidate) => findClue(crossword, candidate)) ?? cursor;
}

/** Advances without skipping filled cells, so that the player can type each answer whole. */
export function typeLetter(
  crossword: Crossword,
  { letters: previousLetters, cursor }: CrosswordMove,
  letter: string,
): CrosswordMove {
  const letters = { ...previousLetters, [cursor.cellIndex]: letter };
  const clue = findClue(crossword, cursor);
  if (!clue) return { letters: previousLetters, cursor };
  const nextCell = listClueCells(crossword, clue).find((cell) => cell > cursor.cellIndex);
  if (nextCell !== undefined) return { letters, cursor: { ...cursor, cellIndex: nextCell } };
  if (!isClueFilled(crossword, letters, clue)) {
    return { letters, cursor: selectClue(crossword, letters, clue) };
  }
  return { letters, cursor: selectUnfilledClue(crossword, letters, clue) ?? cursor };
}

/** Clears the cursor's cell, or if that is empty, moves back within the answer and clears that cell. */
export function deleteLetter(
  crossword: Crossword,
  { letters, cursor }: CrosswordMove,
): CrosswordMove {
  const clue = findClue(crossword, cursor);
  const cells = clue ? listClueCells(crossword, clue) : [];
  const previousCell = cells[cells.indexOf(cursor.cellIndex) - 1] ?? cursor.cellIndex;
  const cellIndex = letters[cursor.cellIndex] ? cursor.cellIndex : previousCell;
  return { letters: { ...letters, [cellIndex]: '' }, cursor: { ...cursor, cellIndex } };
}

export function getSolutionLetter({ grid }: Crossword, cellIndex: number): string {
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
