import type { FontId } from '../fonts';
import { ASCII_COUNT, loadFontMetrics, MISSING_ADVANCE, type FontMetrics } from './loadFontMetrics';

const UNITS_PER_EM = 1000;
const metricsByFont = new Map<FontId, FontMetrics>();

function cacheMetrics(fontId: FontId): FontMetrics {
  const metrics = loadFontMetrics(fontId);
  metricsByFont.set(fontId, metrics);
  return metrics;
}

/** Returns the width of `text` in em, or null if the font lacks one of its characters. */
export function measureText(text: string, fontId: FontId): number | null {
  const { advances, asciiAdjustments, getAdjustment } =
    metricsByFont.get(fontId) ?? cacheMetrics(fontId);
  let width = 0;
  let left = 0;
  for (let index = 0; index < text.length; index++) {
    const right = text.charCodeAt(index);
    const advance = advances[right] ?? MISSING_ADVANCE;
    if (advance === MISSING_ADVANCE) return null;
    const adjustment =
      left < ASCII_COUNT && right < ASCII_COUNT
        ? asciiAdjustments[left * ASCII_COUNT + right]
        : getAdjustment(left, right);
    width += advance + (adjustment ?? 0);
    left = right;
  }
  return width / UNITS_PER_EM;
}
