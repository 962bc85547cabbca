import type { FontId } from '../fonts';
import { FONT_TABLES } from '../generated/fontTables';

/** Widths in thousandths of an em. */
export interface FontTable {
  characters: string;
  advances: number[];
  /** Two characters for each entry of `adjustments`. */
  pairs: string;
  /** What kerning or a ligature adds to the sum of a pair's advances. */
  adjustments: number[];
}

interface FontMetrics {
  /** By character code; `MISSING` for a character that the font lacks. */
  advances: Int16Array;
  /** Pairs of ASCII characters are in an array, which is several times faster to read. */
  asciiAdjustments: Int16Array;
  otherAdjustments: Map<number, number>;
}

const UNITS_PER_EM = 1000;
const CODE_COUNT = 0x10000;
const ASCII_COUNT = 0x80;
const MISSING = -1;
const metricsByFont = new Map<FontId, FontMetrics>();

function loadMetrics(fontId: FontId): FontMetrics {
  const { characters, advances, pairs, adjustments }: FontTable = FONT_TABLES[fontId]();
  const metrics: FontMetrics = {
    advances: new Int16Array(CODE_COUNT).fill(MISSING),
    asciiAdjustments: new Int16Array(ASCII_COUNT * ASCII_COUNT),
    otherAdjustments: new Map(),
  };
  advances.forEach((advance, index) => (metrics.advances[characters.charCodeAt(index)] = advance));
  adjustments.forEach((adjustment, index) => {
    const [left, right] = [pairs.charCodeAt(2 * index), pairs.charCodeAt(2 * index + 1)];
    if (left < ASCII_COUNT && right < ASCII_COUNT)
      metrics.asciiAdjustments[left * ASCII_COUNT + right] = adjustment;
    else metrics.otherAdjustments.set(left * CODE_COUNT + right, adjustment);
  });
  metricsByFont.set(fontId, metrics);
  return metrics;
}

/** Returns the width of `text` in em, or null if the font lacks one of its characters. */
export function measureText(text: string, fontId: FontId): number | null {
  const { advances, asciiAdjustments, otherAdjustments } =
    metricsByFont.get(fontId) ?? loadMetrics(fontId);
  let width = 0;
  let left = 0;
  for (let index = 0; index < text.length; index++) {
    const right = text.charCodeAt(index);
    const advance = advances[right] ?? MISSING;
    if (advance === MISSING) return null;
    const adjustment =
      left < ASCII_COUNT && right < ASCII_COUNT
        ? asciiAdjustments[left * ASCII_COUNT + right]
        : otherAdjustments.get(left * CODE_COUNT + right);
    width += advance + (adjustment ?? 0);
    left = right;
  }
  return width / UNITS_PER_EM;
}
