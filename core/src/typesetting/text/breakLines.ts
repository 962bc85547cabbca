import { LINE_COSTS } from '../tuning';
import { measureLine } from './createLine';
import { getJustificationCost, getLineScale, getShrinkLimit } from './justification';
import type { PassageSpan } from './Passage';
import { NO_SPANS } from './spans';
import { splitFragments, type Fragment } from './splitFragments';
import { measureRuns } from './splitRuns';
import type { TextStyle } from './TextStyle';

/** `start` and `end` index the paragraph's text, and exclude the space at a break. */
export interface BrokenLine {
  start: number;
  end: number;
  hasHyphen: boolean;
  /** The line belongs to justified text, but has too few words to be stretched. */
  isShort: boolean;
}

/** Narrows a paragraph's first `lineCount` lines by `width` points. */
export interface Indent {
  width: number;
  lineCount: number;
}

interface BreakOptions {
  indent?: Indent;
  spans?: readonly PassageSpan[];
}

/** A break, with the lowest-cost path to it. Sums run from the paragraph's start to the next line's. */
interface Breakpoint {
  offset: number;
  width: number;
  spaceCount: number;
  cost: number;
  lineCount: number;
  breakKind: Fragment['breakKind'];
  previous: Breakpoint | null;
}

export const NO_INDENT: Indent = { width: 0, lineCount: 0 };
/** Line starts evaluated for each break, longest line first. Shorter lines are rarely optimal. */
const MAX_START_COUNT = 4;
/** In em. Text that exceeds the width even at this advance is not measured as one line. */
const MIN_MEAN_ADVANCE = 0.4;

function listLines(lastBreakpoint: Breakpoint): BrokenLine[] {
  const lines: BrokenLine[] = [];
  for (let point = lastBreakpoint; point.previous; point = point.previous) {
    lines.push({
      start: point.previous.offset,
      end: point.offset - (point.breakKind === 'space' ? 1 : 0),
      hasHyphen: point.breakKind === 'hyphen',
      isShort: point.cost - point.previous.cost >= LINE_COSTS.shortLine,
    });
  }
  return lines.reverse();
}

/**
 * Breaks a paragraph by total fit (Knuth-Plass): for each break opportunity in turn, it records the
 * earlier break from which the accumulated cost is lowest, then follows those links back from the
 * end. An underfull line has a finite cost, so a solution always exists.
 *
 * `text` has single spaces between words and none around them; `width` is in points.
 */
export function breakLines(
  text: string,
  style: TextStyle,
  width: number,
  { indent = NO_INDENT, spans = NO_SPANS }: BreakOptions = {},
): BrokenLine[] {
  const mayFitOneLine = text.length * MIN_MEAN_ADVANCE * style.fontSize < width;
  if (mayFitOneLine && measureLine(text, style, spans) <= width - indent.width) {
    return [{ start: 0, end: text.length, hasHyphen: false, isShort: false }];
  }
  const fullWidth = width / style.fontSize;
  const indentedWidth = (width - indent.width) / style.fontSize;
  const spaceWidth = measureRuns(' ', style.fontId) + style.tracking;
  const hyphenWidth = measureRuns('-', style.fontId) + style.tracking;
  const isJustified = style.align === 'justify';
  const maxExpansion = isJustified ? style.maxExpansion : 0;
  const isBalanced = style.isHeading || style.align === 'center';
  const lineCost = isBalanced ? LINE_COSTS.balancedLine : LINE_COSTS.line;
  const shortLineCost = LINE_COSTS.shortLine;
  const signatureStart = spans.find((span) => span.isSignature)?.start ?? Infinity;
  const fragments = splitFragments(text, style, Math.min(indentedWidth, fullWidth), spans);

  let current: Breakpoint = {
    offset: 0,
    width: 0,
    spaceCount: 0,
    cost: 0,
    lineCount: 0,
    breakKind: 'space',
    previous: null,
  };
  const breakpoints = [current];
  let earliestIndex = 0;
  for (const { text: fragmentText, width: fragmentWidth, breakKind, isBound } of fragments) {
    const isLast = breakpoints.length === fragments.length;
    const endOffset = current.offset + fragmentText.length;
    const endWidth = current.width + fragmentWidth + (breakKind === 'hyphen' ? hyphenWidth : 0);
    const maxEvaluatedCount = isLast || isBalanced ? Infinity : MAX_START_COUNT;
    let bestStart = current;
    let bestCost = Infinity;
    for (
      let index = earliestIndex, evaluatedCount = 0;
      evaluatedCount < maxEvaluatedCount;
      index++
    ) {
      const start = breakpoints[index];
      if (!start) break;
      const lineWidth = start.lineCount < indent.lineCount ? indentedWidth : fullWidth;
      const naturalWidth = endWidth - start.width;
      const slack = lineWidth / getLineScale(naturalWidth, lineWidth, maxExpansion) - naturalWidth;
      const spacesWidth = (current.spaceCount - start.spaceCount) * spaceWidth;
      const characterCount = endOffset - start.offset;
      const minSlack = isJustified ? -getShrinkLimit(spacesWidth, characterCount) : 0;
      if (slack < minSlack && start !== current) {
        // A line that overflows even without a hyphen cannot reach a later break.
        if (index === earliestIndex && slack + hyphenWidth < minSlack) earliestIndex++;
        continue;
      }
      evaluatedCount++;

      let cost = start.cost + lineCost;
      if (cost >= bestCost) continue;
      if (!isLast || isBalanced || slack < 0) {
        cost += isJustified
          ? getJustificationCost(slack, spacesWidth, characterCount)
          : (LINE_COSTS.ragged * slack * slack) / (lineWidth * lineWidth);
      }
      if (breakKind === 'hyphen' && cost - start.cost >= shortLineCost) cost += shortLineCost;
      if (start.breakKind === 'hyphen' && (breakKind === 'hyphen' || isLast)) {
        cost += LINE_COSTS.repeatedHyphen;
      }
      if (start.offset === signatureStart) cost += LINE_COSTS.orphanSignature;
      if (start.offset > signatureStart) cost += LINE_COSTS.splitSignature;
      if (cost < bestCost) {
        bestCost = cost;
        bestStart = start;
      }
    }
    const spaceCount = breakKind === 'space' ? 1 : 0;
    current = {
      offset: endOffset + spaceCount,
      width: current.width + fragmentWidth + spaceCount * spaceWidth,
      spaceCount: current.spaceCount + spaceCount,
      cost: bestCost + LINE_COSTS.breaks[breakKind] + (isBound ? LINE_COSTS.boundSpace : 0),
      lineCount: bestStart.lineCount + 1,
      breakKind,
      previous: bestStart,
    };
    breakpoints.push(current);
  }
  return listLines(current);
}
