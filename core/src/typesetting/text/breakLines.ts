import { measureLine } from './createLine';
import { getJustificationCost, getShrinkLimit, SHORT_LINE_COST } from './justification';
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

/** A break, with the cheapest way to reach it. Sums run from the paragraph's start to the next line's. */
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
const BREAK_COSTS = { space: 0, legal: 5, hyphen: 22, forced: 250 };
const REPEATED_HYPHEN_COST = 35;
/** A last line that holds only the end of a hyphenated word. */
const LAST_FRAGMENT_COST = 120;
/** Only the fullest few lines that end at a break can be part of the best fit. */
const MAX_START_COUNT = 4;
/** In em. Text that exceeds the width even at this advance is not measured as one line. */
const MIN_MEAN_ADVANCE = 0.4;
const LINE_COST = 10;
const BALANCED_LINE_COST = 300;
const RAGGED_COST = 250;

function listLines(lastBreakpoint: Breakpoint): BrokenLine[] {
  const lines: BrokenLine[] = [];
  for (let point = lastBreakpoint; point.previous; point = point.previous) {
    lines.push({
      start: point.previous.offset,
      end: point.offset - (point.breakKind === 'space' ? 1 : 0),
      hasHyphen: point.breakKind === 'hyphen',
      isShort: point.cost - point.previous.cost >= SHORT_LINE_COST,
    });
  }
  return lines.reverse();
}

/**
 * Breaks a paragraph by total fit. An underfull line has a finite cost, so a solution always
 * exists. `text` has single spaces between words and none around them; `width` is in points.
 */
export function breakLines(
  text: string,
  style: TextStyle,
  width: number,
  indent: Indent = NO_INDENT,
): BrokenLine[] {
  const mayFitOneLine = text.length * MIN_MEAN_ADVANCE * style.fontSize < width;
  if (mayFitOneLine && measureLine(text, style) <= width - indent.width) {
    return [{ start: 0, end: text.length, hasHyphen: false, isShort: false }];
  }
  const fullWidth = width / style.fontSize;
  const indentedWidth = (width - indent.width) / style.fontSize;
  const spaceWidth = measureRuns(' ', style.fontId) + style.tracking;
  const hyphenWidth = measureRuns('-', style.fontId) + style.tracking;
  const isJustified = style.align === 'justify';
  const isBalanced = style.isHeading || style.align === 'center';
  const lineCost = isBalanced ? BALANCED_LINE_COST : LINE_COST;
  const fragments = splitFragments(text, style, indentedWidth);

  let latest: Breakpoint = {
    offset: 0,
    width: 0,
    spaceCount: 0,
    cost: 0,
    lineCount: 0,
    breakKind: 'space',
    previous: null,
  };
  const breakpoints = [latest];
  let earliestIndex = 0;
  for (const { text: fragmentText, width: fragmentWidth, breakKind } of fragments) {
    const isLast = breakpoints.length === fragments.length;
    const endOffset = latest.offset + fragmentText.length;
    const endWidth = latest.width + fragmentWidth + (breakKind === 'hyphen' ? hyphenWidth : 0);
    const maxTriedCount = isLast || isBalanced ? Infinity : MAX_START_COUNT;
    let bestStart = latest;
    let bestCost = Infinity;
    for (let index = earliestIndex, triedCount = 0; triedCount < maxTriedCount; index++) {
      const start = breakpoints[index];
      if (!start) break;
      const lineWidth = start.lineCount < indent.lineCount ? indentedWidth : fullWidth;
      const slack = lineWidth - (endWidth - start.width);
      const spacesWidth = (latest.spaceCount - start.spaceCount) * spaceWidth;
      const characterCount = endOffset - start.offset;
      const minSlack = isJustified ? -getShrinkLimit(spacesWidth, characterCount) : 0;
      if (slack < minSlack && start !== latest) {
        // A line that overflows even without a hyphen cannot reach a later break.
        if (index === earliestIndex && slack + hyphenWidth < minSlack) earliestIndex++;
        continue;
      }
      triedCount++;

      let cost = start.cost + lineCost;
      if (cost >= bestCost) continue;
      if (!isLast || isBalanced || slack < 0) {
        cost += isJustified
          ? getJustificationCost(slack, spacesWidth, characterCount)
          : (RAGGED_COST * slack * slack) / (lineWidth * lineWidth);
      }
      if (breakKind === 'hyphen' && cost - start.cost >= SHORT_LINE_COST) cost += SHORT_LINE_COST;
      if (start.breakKind === 'hyphen' && (breakKind === 'hyphen' || isLast)) {
        cost += isLast && spacesWidth === 0 ? LAST_FRAGMENT_COST : REPEATED_HYPHEN_COST;
      }
      if (cost < bestCost) {
        bestCost = cost;
        bestStart = start;
      }
    }
    const spaceCount = breakKind === 'space' ? 1 : 0;
    latest = {
      offset: endOffset + spaceCount,
      width: latest.width + fragmentWidth + spaceCount * spaceWidth,
      spaceCount: latest.spaceCount + spaceCount,
      cost: bestCost + BREAK_COSTS[breakKind],
      lineCount: bestStart.lineCount + 1,
      breakKind,
      previous: bestStart,
    };
    breakpoints.push(latest);
  }
  return listLines(latest);
}
