import { sumBy } from 'es-toolkit';

import { FONTS } from '../fonts';
import type { LineBox, LineElement, TextRun } from '../Page';
import { canJustify, getTracking } from './justification';
import { measureRuns, splitRuns, type MeasuredRun } from './splitRuns';
import { applyCase, type TextStyle } from './TextStyle';

const ALIGNMENT_RATIOS = { justify: 0, left: 0, center: 0.5, right: 1 };

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}

function countTrackedCharacters(run: MeasuredRun): number {
  return run.kind === 'text' ? run.text.length : 0;
}

/** Returns the distance from a line's top to its baseline, which centres the capitals. */
export function getBaselineOffset(style: TextStyle): number {
  return (style.lineHeight + FONTS[style.fontId].capHeight * style.fontSize) / 2;
}

/** Returns the middle of a line's capitals. */
export function getLineCenter({ x, width, baseline, fontSize }: LineElement) {
  return { x: x + width / 2, y: baseline - 0.35 * fontSize };
}

/** Returns the width in points of `text` on one line at natural spacing. */
export function measureLine(text: string, style: TextStyle): number {
  const casedText = applyCase(text, style);
  return (
    (measureRuns(casedText, style.fontId) + casedText.length * style.tracking) * style.fontSize
  );
}

/** Spaces `text` in `box`. It is stretched only if `isJustified`, and always tightened to fit. */
export function createLine(
  text: string,
  style: TextStyle,
  box: LineBox,
  isJustified = false,
): LineElement {
  const { fontSize, fontId } = style;
  const measuredRuns = splitRuns(applyCase(text, style), fontId);
  const characterCount = sumBy(measuredRuns, countTrackedCharacters);
  const spaceCount = countSpaces(text);
  const spacesWidth = spaceCount * measureRuns(' ', fontId);
  const naturalWidth = sumBy(measuredRuns, (run) => run.width) + characterCount * style.tracking;
  const slack = box.width / fontSize - naturalWidth;
  const isAdjusted = slack < 0 || (isJustified && canJustify(slack, spacesWidth, characterCount));
  const addedTracking = isAdjusted ? getTracking(slack, spacesWidth, characterCount) : 0;
  const tracking = style.tracking + addedTracking;
  const wordSpacing =
    isAdjusted && spaceCount > 0 ? (slack - addedTracking * characterCount) / spaceCount : 0;

  let lineWidth = 0;
  const runs = measuredRuns.map((run): TextRun => {
    const spacing = countTrackedCharacters(run) * tracking + countSpaces(run.text) * wordSpacing;
    const x = lineWidth;
    const width = (run.width + spacing) * fontSize;
    lineWidth += width;
    return { kind: run.kind, text: run.text, x, width, fontId: run.fontId };
  });
  return {
    kind: 'line',
    x: box.x + (box.width - lineWidth) * ALIGNMENT_RATIOS[style.align],
    baseline: box.y + getBaselineOffset(style),
    width: lineWidth,
    fontSize,
    color: style.color,
    tracking: tracking * fontSize,
    wordSpacing: wordSpacing * fontSize,
    runs,
  };
}
