import { once } from 'es-toolkit/function/once';

import type { FontId } from '../fonts';
import { FONT_TABLES } from '../generated/fontTables';
import { PackedIntegerReader } from './packedIntegers';

/**
 * Widths in thousandths of an em. A width list is a string of packed integers, two for each
 * character: the increase of the character code, and the width's zigzag code (0, -1, 1, -2, …).
 */
export interface FontTable {
  /** The width list of the font's characters. */
  advances: string;
  /**
   * Left characters, with a width list of what kerning or a ligature adds to the sum of the
   * advances when each right character follows one of them.
   */
  adjustments: string[][];
}

export interface FontMetrics {
  /** By character code; `MISSING_ADVANCE` for a character that the font lacks. */
  advances: Int16Array;
  /** By `left * ASCII_COUNT + right`. Several times faster to read than `getAdjustment`. */
  asciiAdjustments: Int16Array;
  getAdjustment(leftCode: number, rightCode: number): number;
}

export const ASCII_COUNT = 0x80;
export const MISSING_ADVANCE = -1;
const CODE_COUNT = 0x10000;

function forEachWidth(widthList: string, visit: (code: number, width: number) => void): void {
  const reader = new PackedIntegerReader(widthList);
  let code = 0;
  while (reader.hasNext()) {
    code += reader.readNext();
    const zigzagCode = reader.readNext();
    visit(code, zigzagCode % 2 === 0 ? zigzagCode / 2 : -(zigzagCode + 1) / 2);
  }
}

function unpackWidths(widthList: string): Map<number, number> {
  const widthByCode = new Map<number, number>();
  forEachWidth(widthList, (code, width) => widthByCode.set(code, width));
  return widthByCode;
}

/** Unpacks the advances and the ASCII pairs at once, and the other pairs on first use. */
export function loadFontMetrics(fontId: FontId): FontMetrics {
  const table: FontTable = FONT_TABLES[fontId]();
  const advances = new Int16Array(CODE_COUNT).fill(MISSING_ADVANCE);
  forEachWidth(table.advances, (code, advance) => (advances[code] = advance));

  const asciiAdjustments = new Int16Array(ASCII_COUNT * ASCII_COUNT);
  const rowLoaderByLeftCode = new Map<number, () => Map<number, number>>();
  for (const [leftCharacters = '', widthList = ''] of table.adjustments) {
    const loadRow = once(() => unpackWidths(widthList));
    for (const leftCharacter of leftCharacters) {
      const leftCode = leftCharacter.charCodeAt(0);
      rowLoaderByLeftCode.set(leftCode, loadRow);
      if (leftCode >= ASCII_COUNT) continue;
      forEachWidth(widthList, (rightCode, adjustment) => {
        if (rightCode < ASCII_COUNT)
          asciiAdjustments[leftCode * ASCII_COUNT + rightCode] = adjustment;
      });
    }
  }
  return {
    advances,
    asciiAdjustments,
    getAdjustment: (leftCode, rightCode) =>
      rowLoaderByLeftCode.get(leftCode)?.().get(rightCode) ?? 0,
  };
}
