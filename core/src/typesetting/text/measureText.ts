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
  advances: Map<number, number>;
  adjustments: Map<number, number>;
}

const UNITS_PER_EM = 1000;
const metricsByFont = new Map<FontId, FontMetrics>();

function getPairKey(leftCode: number, rightCode: number): number {
  return (leftCode << 16) | rightCode;
}

function loadMetrics(fontId: FontId): FontMetrics {
  const { characters, advances, pairs, adjustments }: FontTable = FONT_TABLES[fontId]();
  const metrics: FontMetrics = { advances: new Map(), adjustments: new Map() };
  advances.forEach((advance, index) => metrics.advances.set(characters.charCodeAt(index), advance));
  adjustments.forEach((adjustment, index) => {
    const key = getPairKey(pairs.charCodeAt(2 * index), pairs.charCodeAt(2 * index + 1));
    metrics.adjustments.set(key, adjustment);
  });
  metricsByFont.set(fontId, metrics);
  return metrics;
}

/** Returns the width of `text` in em, or null if the font lacks one of its characters. */
export function measureText(text: string, fontId: FontId): number | null {
  const { advances, adjustments } = metricsByFont.get(fontId) ?? loadMetrics(fontId);
  let width = 0;
  let previousCode = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const advance = advances.get(code);
    if (advance === undefined) return null;
    width += advance + (adjustments.get(getPairKey(previousCode, code)) ?? 0);
    previousCode = code;
  }
  return width / UNITS_PER_EM;
}
