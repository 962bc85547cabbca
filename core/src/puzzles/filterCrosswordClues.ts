import { renderGrid } from './CrosswordGrid';
import type { Crossword, CrosswordClue } from './puzzleSchemas';

/**
 * Drops the clues that fail `isKept` and blocks the cells that only they used. The other clues keep
 * their numbers and positions, so saved progress and printed copies still match the solution.
 */
export function filterCrosswordClues(
  crossword: Crossword | null,
  isKept: (clue: CrosswordClue) => boolean,
): Crossword | null {
  if (!crossword) return null;
  const clues = crossword.clues.filter(isKept);
  if (clues.length === crossword.clues.length) return crossword;
  if (clues.length === 0) return null;
  return { grid: renderGrid(clues, crossword.grid.length, crossword.grid[0]?.length ?? 0), clues };
}
