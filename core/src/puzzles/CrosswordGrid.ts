import type { CrosswordClue } from './puzzleSchemas';

/** Fits the longest answer, and gives cells of 24 points on a 320-point phone. */
export const MAX_GRID_SIZE = 12;
export const BLOCKED_CELL = '#';

export type Placement = Pick<CrosswordClue, 'answer' | 'dir' | 'row' | 'column'>;

interface Position {
  row: number;
  column: number;
}

interface Cell extends Position {
  letter: string;
  /** The directions of the words that pass through the cell. */
  dirs: Placement['dir'][];
}

/** Coordinates stay within ±MAX_GRID_SIZE of the first word, so this stride gives unique keys. */
const KEY_STRIDE = 4 * MAX_GRID_SIZE;
/** In a placement's score, one crossing outweighs this many cells of added area. */
const CROSSING_WEIGHT = 25;

function getPosition({ dir, row, column }: Placement, offset: number): Position {
  return dir === 'across' ? { row, column: column + offset } : { row: row + offset, column };
}

function getCellKey({ row, column }: Position): number {
  return row * KEY_STRIDE + column;
}

/** Returns one string a row, with `BLOCKED_CELL` wherever no placement has a letter. */
export function renderGrid(
  placements: Placement[],
  rowCount: number,
  columnCount: number,
): string[] {
  const letters = new Map<number, string>();
  for (const placement of placements) {
    [...placement.answer].forEach((letter, offset) =>
      letters.set(getCellKey(getPosition(placement, offset)), letter),
    );
  }
  return Array.from({ length: rowCount }, (_row, row) =>
    Array.from(
      { length: columnCount },
      (_column, column) => letters.get(getCellKey({ row, column })) ?? BLOCKED_CELL,
    ).join(''),
  );
}

/** A grid under construction. Each word crosses an earlier one and touches no other. */
export class CrosswordGrid {
  private readonly placements: Placement[] = [];
  private readonly cells = new Map<number, Cell>();
  private bounds = { top: 0, left: 0, bottom: 0, right: 0 };

  get wordCount(): number {
    return this.placements.length;
  }

  get rowCount(): number {
    return this.bounds.bottom - this.bounds.top + 1;
  }

  get columnCount(): number {
    return this.bounds.right - this.bounds.left + 1;
  }

  /** The share of the bounding box that holds letters. */
  get density(): number {
    return this.cells.size / (this.rowCount * this.columnCount);
  }

  /** Returns the placements relative to the top left corner of the bounding box. */
  listPlacements(): Placement[] {
    return this.placements.map((placement) => ({
      ...placement,
      row: placement.row - this.bounds.top,
      column: placement.column - this.bounds.left,
    }));
  }

  /** Adds `answer` at its best position. Returns false if it fits nowhere. */
  addWord(answer: string): boolean {
    const placement: Placement | null =
      this.wordCount === 0
        ? { answer, dir: 'across', row: 0, column: 0 }
        : this.findBestPlacement(answer);
    if (!placement) return false;
    this.placements.push(placement);
    this.bounds = this.getBoundsWith(placement);
    [...answer].forEach((letter, offset) => {
      const position = getPosition(placement, offset);
      const dirs = [...(this.getCell(position)?.dirs ?? []), placement.dir];
      this.cells.set(getCellKey(position), {
        row: position.row,
        column: position.column,
        letter,
        dirs,
      });
    });
    return true;
  }

  private findBestPlacement(answer: string): Placement | null {
    let best: { placement: Placement; score: number } | null = null;
    for (const placement of this.listCrossingPlacements(answer)) {
      const score = this.scorePlacement(placement);
      if (score !== null && (!best || score > best.score)) best = { placement, score };
    }
    return best?.placement ?? null;
  }

  private listCrossingPlacements(answer: string): Placement[] {
    const placements: Placement[] = [];
    for (const { row, column, letter, dirs } of this.cells.values()) {
      if (dirs.length > 1) continue;
      for (
        let offset = answer.indexOf(letter);
        offset >= 0;
        offset = answer.indexOf(letter, offset + 1)
      ) {
        placements.push(
          dirs.includes('across')
            ? { answer, dir: 'down', row: row - offset, column }
            : { answer, dir: 'across', row, column: column - offset },
        );
      }
    }
    return placements;
  }

  /** Returns null if `placement` exceeds MAX_GRID_SIZE, conflicts or forms an accidental word. */
  private scorePlacement(placement: Placement): number | null {
    const { top, left, bottom, right } = this.getBoundsWith(placement);
    const rowCount = bottom - top + 1;
    const columnCount = right - left + 1;
    if (rowCount > MAX_GRID_SIZE || columnCount > MAX_GRID_SIZE) return null;

    const { answer, dir } = placement;
    const { cells } = this;
    const startKey = getCellKey(placement);
    const step = dir === 'across' ? 1 : KEY_STRIDE;
    const sideStep = dir === 'across' ? KEY_STRIDE : 1;
    if (cells.has(startKey - step) || cells.has(startKey + answer.length * step)) return null;

    let crossingCount = 0;
    for (let offset = 0; offset < answer.length; offset++) {
      const key = startKey + offset * step;
      const cell = cells.get(key);
      if (cell) {
        if (cell.letter !== answer[offset] || cell.dirs.includes(dir)) return null;
        crossingCount++;
      } else if (cells.has(key - sideStep) || cells.has(key + sideStep)) {
        return null;
      }
    }
    return crossingCount * CROSSING_WEIGHT - rowCount * columnCount;
  }

  private getBoundsWith(placement: Placement) {
    const end = getPosition(placement, placement.answer.length - 1);
    return {
      top: Math.min(this.bounds.top, placement.row),
      left: Math.min(this.bounds.left, placement.column),
      bottom: Math.max(this.bounds.bottom, end.row),
      right: Math.max(this.bounds.right, end.column),
    };
  }

  private getCell(position: Position): Cell | undefined {
    return this.cells.get(getCellKey(position));
  }
}
