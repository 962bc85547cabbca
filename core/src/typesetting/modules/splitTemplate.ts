import { clamp } from 'es-toolkit/math/clamp';

import type { LayoutContext } from '../LayoutContext';
import type { Row } from '../text/Row';
import { SPLIT } from '../tuning';
import { arrangeHeader } from './arrangeTemplate';
import { fillColumns } from './flowColumns';
import { createModule, type Module } from './Module';
import type { Template } from './Template';

/** The height of the "Continued on page" label. Large Print on a screen has none. */
export function getContinuedLabelHeight({
  bodySize,
  isLargePrint,
  isScreen,
}: LayoutContext): number {
  return isLargePrint && isScreen ? 0 : 1.5 * bodySize;
}

function createSplitModule(context: LayoutContext, start: Template, remainder: Template): Module {
  const module = createModule(context, start);
  const labelHeight = getContinuedLabelHeight(context);
  const minHeight = module.minHeight + labelHeight;
  return { ...module, minHeight, maxHeight: module.maxHeight + labelHeight, remainder };
}

/** A table continues under its header, unless so few rows fit that repeating it would never end. */
function listRemainingRows(body: Row[], rowCount: number): Row[] {
  const header = rowCount > 1 ? body[rowCount]?.repeatedHeader : undefined;
  return header ? [header, ...body.slice(rowCount)] : body.slice(rowCount);
}

function splitBody(context: LayoutContext, template: Template, rowCount: number): Module {
  const start = { ...template, body: template.body.slice(0, rowCount) };
  return createSplitModule(context, start, {
    ...template,
    upperRows: [],
    figure: null,
    lowerRows: [],
    body: listRemainingRows(template.body, rowCount),
    columns: template.columns.map(({ x }) => ({ x, isUnderFigure: true })),
    penalty: 0,
  });
}

/** Returns how many body rows fit, or null if the parts above the body do not. */
function countFittingRows(
  context: LayoutContext,
  template: Template,
  height: number,
  figureHeight: number,
): number | null {
  const bottom = height - template.padding.y - getContinuedLabelHeight(context);
  const header = arrangeHeader(context, template, figureHeight);
  if (header.bottom > bottom) return null;
  return fillColumns(template.body, header.columnTops, bottom).ends.at(-1) ?? 0;
}

/** Returns the start of `template` within `height`, or null if a part would have too few rows. */
export function splitTemplate(
  context: LayoutContext,
  template: Template,
  height: number,
): Module | null {
  const { figure, body, columns, isSideBySide } = template;
  if (isSideBySide || body.length < SPLIT.minBodyRowCount) return null;
  const { targetRowsPerColumn, minRowCount } = SPLIT;
  const { minHeight = 0, maxHeight = 0 } = figure ?? {};
  const textHeight =
    targetRowsPerColumn * 1.5 * context.bodySize + getContinuedLabelHeight(context);
  const availableHeight = height - textHeight - arrangeHeader(context, template, 0).bottom;
  const figureHeight = clamp(availableHeight, minHeight, (minHeight + maxHeight) / 2);
  const fittingCount = countFittingRows(context, template, height, figureHeight);
  if (fittingCount === null) return null;
  // The remainder may fall two rows short of its target, because its last column can end early.
  const minRemainderCount = Math.max(minRowCount, targetRowsPerColumn * columns.length - 2);
  let rowCount = Math.min(fittingCount, body.length - minRemainderCount);
  while (body[rowCount - 1]?.keepsWithNext || body[rowCount - 1]?.endsInWord) rowCount--;
  if (rowCount >= minRowCount * columns.length) return splitBody(context, template, rowCount);
  const canEndAtFigure = figure !== null && !context.isWide;
  return canEndAtFigure ? splitBody(context, template, 0) : null;
}

function clearKeepWithNext(rows: Row[]): Row[] {
  return rows.map((row) => ({ ...row, keepsWithNext: false }));
}

/**
 * The fallback for very large text on a small page: returns the rows that fit within `height`,
 * even a part of a headline, or null if none does.
 */
export function forceSplit(
  context: LayoutContext,
  { upperRows, lowerRows, body, ...parts }: Template,
  height: number,
): Module | null {
  const template = {
    ...parts,
    upperRows: clearKeepWithNext(upperRows),
    lowerRows: clearKeepWithNext(lowerRows),
    body: clearKeepWithNext(body),
  };
  const figureHeight = template.figure?.minHeight ?? 0;
  // `keepsWithNext` is ignored only if no row of the body fits otherwise.
  const rowCount =
    countFittingRows(context, { ...template, body }, height, figureHeight) ||
    countFittingRows(context, template, height, figureHeight);
  const hasHeader = upperRows.length + lowerRows.length > 0 || template.figure !== null;
  if (rowCount !== null) {
    return rowCount > 0 || hasHeader ? splitBody(context, template, rowCount) : null;
  }
  const bottom = height - template.padding.y - getContinuedLabelHeight(context);
  const countRows = (rows: Row[], top: number) => fillColumns(rows, [top], bottom).ends[0] ?? 0;
  const { figureTop, lowerRowsTop } = arrangeHeader(context, template, figureHeight);
  const upperRowCount = countRows(template.upperRows, template.padding.y);
  const hasFigure = template.figure !== null && figureTop + figureHeight <= bottom;
  const reachesLowerRows = template.figure ? hasFigure : upperRowCount === upperRows.length;
  const lowerRowCount = reachesLowerRows ? countRows(template.lowerRows, lowerRowsTop) : 0;
  if (upperRowCount + lowerRowCount === 0 && !hasFigure) return null;
  const start = {
    ...template,
    upperRows: upperRows.slice(0, upperRowCount),
    figure: hasFigure ? template.figure : null,
    lowerRows: lowerRows.slice(0, lowerRowCount),
    body: [],
  };
  return createSplitModule(context, start, {
    ...template,
    upperRows: upperRows.slice(upperRowCount),
    figure: hasFigure ? null : template.figure,
    lowerRows: lowerRows.slice(lowerRowCount),
  });
}
