import { sumBy } from 'es-toolkit';

import type { HeightRange } from '../arithmetic';
import { getAreaPercent, type LayoutContext } from '../LayoutContext';
import { arrangeTemplate } from './arrangeTemplate';
import { measureRows } from './Row';
import type { Template } from './Template';

/** A measured template: a rectangle that can take any height in its range. */
export interface Module extends HeightRange {
  template: Template;
  /** In the unit of `getBlankCost`. */
  cost: number;
  /** What continues on the next page, if the article is split. */
  remainder: Template | null;
}

type Arrangement = ReturnType<typeof arrangeTemplate>;

/** One or two lines under an inset photo look like its caption. */
const MIN_ROWS_UNDER_INSET = 3;
const STRAY_ROWS_COST = 8;
const PANEL_BLANK_COST = 1.3;
/** In print, a larger hole looks like a mistake. */
const MAX_BLANK_PERCENT = 8;
/** The cost of one percent of the page at badness 1. */
const BADNESS_COST = 0.16;

/** Rates an empty rectangle. One large hole costs more than several small ones. */
export function getBlankCost(context: LayoutContext, width: number, height: number): number {
  const percent = getAreaPercent(context, width, Math.max(0, height));
  const excess = Math.max(0, percent - MAX_BLANK_PERCENT);
  return percent * (1 + 0.3 * percent) + (context.isScreen ? 0 : 8 * excess * excess);
}

/** Rates the empty space beside and below the figure, and at the ends of the columns. */
function getInnerBlankCost(
  context: LayoutContext,
  { figure, figureWidth, columnWidth, padding, isSideBySide, hasPanel }: Template,
  { header, columnRows, height }: Arrangement,
  stretch: number,
): number {
  const bottom = height - padding.y;
  const gapHeight = sumBy([...columnRows.entries()], ([index, rows]) => {
    const columnBottom = (header.columnTops[index] ?? 0) + measureRows(rows);
    const isBesideFigure =
      header.columnTops[index] === header.figureTop && columnBottom < header.bottom;
    return Math.max(
      0,
      bottom + (isBesideFigure ? stretch : 0) - columnBottom - 1.5 * context.bodySize,
    );
  });
  const columnsCost = hasPanel
    ? PANEL_BLANK_COST * getAreaPercent(context, columnWidth, gapHeight)
    : getBlankCost(context, columnWidth, gapHeight);
  if (!figure) return columnsCost;
  const sidesCost = getBlankCost(
    context,
    figure.blankWidth,
    (figure.minHeight + figure.maxHeight) / 2,
  );
  const figureBottom = header.figureTop + figure.maxHeight;
  const underFigureCost = isSideBySide
    ? getBlankCost(context, figureWidth, bottom - figureBottom)
    : 0;
  return columnsCost + sidesCost + underFigureCost;
}

/** Returns the fewest rows in a column that runs on under an inset figure; 0 if none does. */
function countRowsUnderInset({ columns }: Template, { columnRows }: Arrangement): number {
  const rowCounts = columnRows
    .filter((_rows, index) => columns[index]?.isUnderFigure)
    .map((rows) => rows.length);
  return rowCounts.some((count) => count > 0) ? Math.max(1, Math.min(...rowCounts)) : 0;
}

/** An inset figure stretches only as far as the text under it keeps enough lines. */
function measureInset(context: LayoutContext, template: Template, lowest: Arrangement) {
  const tallest = arrangeTemplate(context, template, template.figure?.maxHeight ?? 0);
  const rowCount = countRowsUnderInset(template, lowest);
  const canStretch =
    rowCount === 0 || countRowsUnderInset(template, tallest) >= MIN_ROWS_UNDER_INSET;
  return {
    stretch: canStretch ? Math.max(0, tallest.height - lowest.height) : 0,
    cost: rowCount > 0 && rowCount < MIN_ROWS_UNDER_INSET ? STRAY_ROWS_COST : 0,
  };
}

export function createModule(context: LayoutContext, template: Template): Module {
  const { figure, columns, width, badness } = template;
  const { minHeight = 0, maxHeight = 0 } = figure ?? {};
  const lowest = arrangeTemplate(context, template, minHeight);
  const { stretch, cost } = columns.every((column) => column.isUnderFigure)
    ? { stretch: maxHeight - minHeight, cost: 0 }
    : measureInset(context, template, lowest);
  const badnessCost = BADNESS_COST * badness * getAreaPercent(context, width, lowest.height);
  return {
    template,
    minHeight: lowest.height,
    maxHeight: lowest.height + stretch,
    cost: cost + badnessCost + getInnerBlankCost(context, template, lowest, stretch),
    remainder: null,
  };
}
