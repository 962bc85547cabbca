import { sumBy } from 'es-toolkit/math/sumBy';

import { FONTS } from '../fonts';
import type { LineBox, LineElement, TextRun } from '../Page';
import { canJustify, getLineScale, getTracking } from './justification';
import type { PassageSpan } from './Passage';
import { splitStyledText, type StyledText } from './spans';
import { measureRuns, splitRuns, type MeasuredRun } from './splitRuns';
import { applyCase, type TextStyle } from './TextStyle';

/** Lengths are in points. */
interface TextMetrics {
  width: number;
  /** These count only in `text` runs, since no other run is spaced. */
  characterCount: number;
  spaceCount: number;
  spacesWidth: number;
}

interface MeasuredText extends TextMetrics {
  style: TextStyle;
  runs: MeasuredRun[];
}

/** What a line adds to the natural spacing, in points, and the scale that is applied after that. */
type Spacing = Pick<LineElement, 'tracking' | 'wordSpacing' | 'scaleX'>;

const ALIGNMENT_RATIOS = { justify: 0, left: 0, center: 0.5, right: 1 };
const NATURAL_SPACING: Spacing = { tracking: 0, wordSpacing: 0, scaleX: 1 };

function countSpaces({ kind, text }: MeasuredRun): number {
  if (kind !== 'text') return 0;
  let count = 0;
  for (let index = text.indexOf(' '); index >= 0; index = text.indexOf(' ', index + 1)) count++;
  return count;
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
export function measureLine(
  text: string,
  style: TextStyle,
  spans?: readonly PassageSpan[],
): number {
  if (spans?.length) {
    return sumBy(splitStyledText(text, spans, style), (part) => measureLine(part.text, part.style));
  }
  const casedText = applyCase(text, style);
  return (
    (measureRuns(casedText, style.fontId) + casedText.length * style.tracking) * style.fontSize
  );
}

function measurePart({ text, style }: StyledText): MeasuredText {
  const { fontId, fontSize, tracking } = style;
  const runs = splitRuns(applyCase(text, style), fontId);
  let runsWidth = 0;
  let characterCount = 0;
  let spaceCount = 0;
  for (const run of runs) {
    runsWidth += run.width;
    characterCount += countTrackedCharacters(run);
    spaceCount += countSpaces(run);
  }
  const width = (runsWidth + characterCount * tracking) * fontSize;
  const spacesWidth = spaceCount * measureRuns(' ', fontId) * fontSize;
  return { style, runs, width, characterCount, spaceCount, spacesWidth };
}

function sumMetrics(parts: readonly TextMetrics[]): TextMetrics {
  return {
    width: sumBy(parts, (part) => part.width),
    characterCount: sumBy(parts, (part) => part.characterCount),
    spaceCount: sumBy(parts, (part) => part.spaceCount),
    spacesWidth: sumBy(parts, (part) => part.spacesWidth),
  };
}

/** A line is stretched only if `isJustified`, and always tightened to fit `width`. */
function getSpacing(
  { width: naturalWidth, characterCount, spaceCount, spacesWidth: spacesPoints }: TextMetrics,
  { fontSize, align, maxExpansion }: TextStyle,
  width: number,
  isJustified: boolean,
): Spacing {
  if (naturalWidth <= width && !isJustified) return NATURAL_SPACING;
  const scaleX = align === 'justify' ? getLineScale(naturalWidth, width, maxExpansion) : 1;
  const slack = (width / scaleX - naturalWidth) / fontSize;
  const spacesWidth = spacesPoints / fontSize;
  if (!canJustify(slack, spacesWidth, characterCount)) return NATURAL_SPACING;
  const tracking = getTracking(slack, spacesWidth, characterCount);
  const wordSpacing = spaceCount > 0 ? (slack - tracking * characterCount) / spaceCount : 0;
  return { tracking: tracking * fontSize, wordSpacing: wordSpacing * fontSize, scaleX };
}

/** Returns `part` as an element at `x` 0. */
function createElement(part: MeasuredText, spacing: Spacing, baseline: number): LineElement {
  const { fontSize, color, language } = part.style;
  const { wordSpacing, scaleX } = spacing;
  const tracking = part.style.tracking * fontSize + spacing.tracking;
  let width = 0;
  const runs = part.runs.map((run): TextRun => {
    const x = width;
    const spaceCount = part.runs.length === 1 ? part.spaceCount : countSpaces(run);
    const addedWidth = countTrackedCharacters(run) * tracking + spaceCount * wordSpacing;
    const runWidth = (run.width * fontSize + addedWidth) * scaleX;
    width += runWidth;
    return { kind: run.kind, text: run.text, x, width: runWidth, fontId: run.fontId };
  });
  return {
    kind: 'line',
    x: 0,
    baseline,
    width,
    fontSize,
    color,
    language,
    tracking,
    wordSpacing,
    scaleX,
    runs,
  };
}

/** Spaces one line in `box`, and returns an element for each of `parts`, on the baseline of `style`. */
export function createStyledLine(
  parts: readonly StyledText[],
  style: TextStyle,
  box: LineBox,
  isJustified: boolean,
): LineElement[] {
  const measuredParts = parts.map(measurePart);
  const spacing = getSpacing(sumMetrics(measuredParts), style, box.width, isJustified);
  const baseline = box.y + getBaselineOffset(style);
  const elements = measuredParts.map((part) => createElement(part, spacing, baseline));
  const slack = box.width - sumBy(elements, (element) => element.width);
  let x = box.x + slack * ALIGNMENT_RATIOS[style.align];
  for (const element of elements) {
    element.x = x;
    x += element.width;
  }
  return elements;
}

/** Spaces `text` in `box`. It is stretched only if `isJustified`, and always tightened to fit. */
export function createLine(
  text: string,
  style: TextStyle,
  box: LineBox,
  isJustified = false,
): LineElement {
  const part = measurePart({ text, style });
  const spacing = getSpacing(part, style, box.width, isJustified);
  const element = createElement(part, spacing, box.y + getBaselineOffset(style));
  element.x = box.x + (box.width - element.width) * ALIGNMENT_RATIOS[style.align];
  return element;
}
