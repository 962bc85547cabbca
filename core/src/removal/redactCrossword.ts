import { renderGrid } from '../puzzles/CrosswordGrid';
import type { Crossword, CrosswordClue } from '../puzzles/puzzleSchemas';

/**
 * Drops the matching clues and blocks the cells that only they used. The other clues keep their
 * numbers and positions, so saved progress and printed copies still match the solution.
 */
export function redactCrossword(
  crossword: Crossword | null,
  isTarget: (clue: CrosswordClue) => boolean,
): Crossword | null {
  if (!crossword?.clues.some(isTarget)) return crossword;
  const clues = crossword.clues.filter((clue) => !isTarget(clue));
  if (clues.length === 0) return null;
  return { grid: renderGrid(clues, crossword.grid.length, crossword.grid[0]?.length ?? 0), clues };
}
