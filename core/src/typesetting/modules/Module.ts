import type { HeightRange } from '../arithmetic';
import { getAreaPercent, type LayoutContext } from '../LayoutContext';
import { BLANK_COSTS, MODULE_COSTS } from '../tuning';
import { arrangeTemplate } from './arrangeTemplate';
import type { Template } from './Template';

/** A measured template: a rectangle whose height is variable. */
export interface Module extends HeightRange {
  template: Template;
  /** In the unit of `getBlankCost`. */
  cost: number;
  /** What continues on the next page, if the article is split. */
  remainder: Template | null;
}

type Arrangement = ReturnType<typeof arrangeTemplate>;

/** Returns the cost of a blank rectangle, which is superlinear in its area. */
export function getBlankCost(context: LayoutContext, width: number, height: number): number {
  if (height <= 0) return 0;
  const percent = getAreaPercent(context, width, height);
  const excess = context.isScreen ? 0 : Math.max(0, percent - BLANK_COSTS.maxPrintPercent);
  return (
    percent * (1 + BLANK_COSTS.quadratic * percent) + BLANK_COSTS.printExcess * excess * excess
  );
}

/** Returns the cost of the blank space beside and below the figure, and at the ends of the columns. */
function getInnerBlankCost(
  context: LayoutContext,
  { figure, figureWidth, columnWidth, padding, isSideBySide }: Template,
  { header, ranges, height }: Arrangement,
  stretch: number,
): number {
  const bottom = height - padding.y;
  const tolerance = BLANK_COSTS.columnToleranceEm * context.bodySize;
  let gapHeight = 0;
  for (const range of ranges) {
    const columnBottom = range.top + range.height;
    const isBesideFigure = range.top === header.figureTop && columnBottom < header.bottom;
    gapHeight += Math.max(0, bottom + (isBesideFigure ? stretch : 0) - columnBottom - tolerance);
  }
  const columnsCost = getBlankCost(context, columnWidth, gapHeight);
  if (!figure) return columnsCost;
  const meanFigureHeight = (figure.minHeight + figure.maxHeight) / 2;
  const sidesCost = 2 * getBlankCost(context, figure.blankWidth / 2, meanFigureHeight);
  const heightUnderFigure = isSideBySide ? bottom - (header.figureTop + figure.maxHeight) : 0;
  return columnsCost + sidesCost + getBlankCost(context, figureWidth, heightUnderFigure);
}

/** Returns the fewest rows in a column that continues under an inset figure; 0 if none does. */
function countRowsUnderInset({ columns }: Template, { ranges }: Arrangement): number {
  const rowCounts = ranges
    .filter((_range, index) => columns[index]?.isUnderFigure)
    .map(({ start, end }) => end - start);
  return rowCounts.some((count) => count > 0) ? Math.max(1, Math.min(...rowCounts)) : 0;
}

/** An inset figure stretches only as far as the text under it keeps `minRowsUnderInset` rows. */
function measureInset(context: LayoutContext, template: Template, shortest: Arrangement) {
  const tallest = arrangeTemplate(context, template, template.figure?.maxHeight ?? 0);
  const { minRowsUnderInset, orphanRows } = MODULE_COSTS;
  const rowCount = countRowsUnderInset(template, shortest);
  const canStretch = rowCount === 0 || countRowsUnderInset(template, tallest) >= minRowsUnderInset;
  return {
    stretch: canStretch ? Math.max(0, tallest.height - shortest.height) : 0,
    cost: rowCount > 0 && rowCount < minRowsUnderInset ? orphanRows : 0,
  };
}

export function createModule(context: LayoutContext, template: Template): Module {
  const { figure, columns, width, penalty } = template;
  const { minHeight = 0, maxHeight = 0 } = figure ?? {};
  const shortest = arrangeTemplate(context, template, minHeight);
  const { stretch, cost } = columns.every((column) => column.isUnderFigure)
    ? { stretch: maxHeight - minHeight, cost: 0 }
    : measureInset(context, template, shortest);
  const areaPercent = Math.max(
    template.minPenaltyPercent,
    getAreaPercent(context, width, shortest.height),
  );
  const penaltyCost = MODULE_COSTS.perPenaltyPercent * penalty * areaPercent;
  return {
    template,
    minHeight: shortest.height,
    maxHeight: shortest.height + stretch + template.maxSlack,
    cost: cost + penaltyCost + getInnerBlankCost(context, template, shortest, stretch),
    remainder: null,
  };
}
