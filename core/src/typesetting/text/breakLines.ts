import { LINE_COSTS } from '../tuning';
import { measureLine } from './createLine';
import { getJustificationCost, getLineScale, getShrinkLimit } from './justification';
import type { PassageSpan } from './Passage';
import { NO_SPANS } from './spans';
import { splitFragments } from './splitFragments';
import { measureRuns } from './splitRuns';
import type { Fragment } from './splitWord';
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

/** What is constant for one paragraph at one width. Widths are in em. */
interface LineMetrics {
  fullWidth: number;
  indentedWidth: number;
  indentedLineCount: number;
  spaceWidth: number;
  hyphenWidth: number;
  maxExpansion: number;
  isJustified: boolean;
  /** The last line is about as long as the others. */
  isBalanced: boolean;
  /** The offset of the signature, or else the text's length. */
  signatureStart: number;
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
 * Returns the last break of a total fit (Knuth-Plass): for each break opportunity in turn, it records
 * the earlier break from which the accumulated cost is lowest. An underfull line has a finite cost,
 * so a solution always exists.
 */
function findLastBreakpoint(fragments: readonly Fragment[], metrics: LineMetrics): Breakpoint {
  const { fullWidth, indentedWidth, indentedLineCount, spaceWidth, hyphenWidth } = metrics;
  const { maxExpansion, isJustified, isBalanced, signatureStart } = metrics;
  const { line, balancedLine, ragged, shortLine, breaks, boundSpace } = LINE_COSTS;
  const { repeatedHyphen, orphanSignature, splitSignature } = LINE_COSTS;
  const lineCost = isBalanced ? balancedLine : line;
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
    const hasHyphen = breakKind === 'hyphen';
    const endWidth = current.width + fragmentWidth + (hasHyphen ? hyphenWidth : 0);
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
      const lineWidth = start.lineCount < indentedLineCount ? indentedWidth : fullWidth;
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
          : (ragged * slack * slack) / (lineWidth * lineWidth);
      }
      // These additions always run: V8 discards optimized code at the first one that has never run.
      cost += hasHyphen && cost - start.cost >= shortLine ? shortLine : 0;
      cost += start.breakKind === 'hyphen' && (hasHyphen || isLast) ? repeatedHyphen : 0;
      cost += start.offset === signatureStart ? orphanSignature : 0;
      cost += start.offset > signatureStart ? splitSignature : 0;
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
      cost: bestCost + breaks[breakKind] + (isBound ? boundSpace : 0),
      lineCount: bestStart.lineCount + 1,
      breakKind,
      previous: bestStart,
    };
    breakpoints.push(current);
  }
  return current;
}

/** `text` has single spaces between words and none around them; `width` is in points. */
export function breakLines(
  text: string,
  style: TextStyle,
  width: number,
  { indent = NO_INDENT, spans = NO_SPANS }: BreakOptions = {},
): BrokenLine[] {
  const { fontId, fontSize, tracking, align } = style;
  const mayFitOneLine = text.length * MIN_MEAN_ADVANCE * fontSize < width;
  if (mayFitOneLine && measureLine(text, style, spans) <= width - indent.width) {
    const line = { start: 0, end: text.length, hasHyphen: false, isShort: false };
    return [line];
  }
  const metrics: LineMetrics = {
    fullWidth: width / fontSize,
    indentedWidth: (width - indent.width) / fontSize,
    indentedLineCount: indent.lineCount,
    spaceWidth: measureRuns(' ', fontId) + tracking,
    hyphenWidth: measureRuns('-', fontId) + tracking,
    maxExpansion: align === 'justify' ? style.maxExpansion : 0,
    isJustified: align === 'justify',
    isBalanced: style.isHeading || align === 'center',
    signatureStart: spans.find((span) => span.isSignature)?.start ?? text.length,
  };
  const minWidth = Math.min(metrics.indentedWidth, metrics.fullWidth);
  return listLines(findLastBreakpoint(splitFragments(text, style, minWidth, spans), metrics));
}
