import { clamp } from 'es-toolkit';

import type { LayoutContext } from '../LayoutContext';
import { arrangeHeader } from './arrangeTemplate';
import { fillColumns } from './flowColumns';
import { createModule, type Module } from './Module';
import type { Row } from './Row';
import type { Template } from './Template';

const MIN_ROWS_PER_COLUMN = 3;

/** The height of the "Continued on page" line. Large Print on a screen has none. */
export function getJumpLineHeight({ bodySize, isLargePrint, isScreen }: LayoutContext): number {
  return isLargePrint && isScreen ? 0 : 1.5 * bodySize;
}

function createSplitModule(context: LayoutContext, start: Template, remainder: Template): Module {
  const { minHeight, maxHeight, cost } = createModule(context, start);
  const jumpHeight = getJumpLineHeight(context);
  return {
    template: start,
    minHeight: minHeight + jumpHeight,
    maxHeight: maxHeight + jumpHeight,
    cost,
    remainder,
  };
}

function splitBody(context: LayoutContext, template: Template, rowCount: number): Module {
  const { body, columns } = template;
  return createSplitModule(
    context,
    { ...template, body: body.slice(0, rowCount) },
    {
      ...template,
      head: [],
      figure: null,
      subhead: [],
      body: body.slice(rowCount),
      columns: columns.map(({ x }) => ({ x, isUnderFigure: true })),
      badness: 0,
    },
  );
}

/** Returns how many body rows fit, or null if the parts above the body do not. */
function countFittingRows(
  context: LayoutContext,
  template: Template,
  height: number,
  figureHeight: number,
): number | null {
  const bottom = height - template.padding.y - getJumpLineHeight(context);
  const header = arrangeHeader(context, template, figureHeight);
  if (header.bottom > bottom) return null;
  return fillColumns(template.body, header.columnTops, bottom).ends.at(-1) ?? 0;
}

/** Returns the start of `template` within `height`, or null if no break there would look right. */
export function splitTemplate(
  context: LayoutContext,
  template: Template,
  height: number,
): Module | null {
  const { figure, body, columns, isSideBySide } = template;
  if (isSideBySide) return null;
  const minRowCount = MIN_ROWS_PER_COLUMN * columns.length;
  const { minHeight = 0, maxHeight = 0 } = figure ?? {};
  const textHeight = MIN_ROWS_PER_COLUMN * 1.5 * context.bodySize + getJumpLineHeight(context);
  const room = height - textHeight - arrangeHeader(context, template, 0).bottom;
  const figureHeight = clamp(room, minHeight, (minHeight + maxHeight) / 2);
  const fittingCount = countFittingRows(context, template, height, figureHeight);
  if (fittingCount === null) return null;
  let rowCount = Math.min(fittingCount, body.length - Math.max(2, minRowCount - 2));
  while (body[rowCount - 1]?.keepsWithNext) rowCount--;
  if (rowCount >= 2 * columns.length) return splitBody(context, template, rowCount);
  const canEndAtFigure = figure !== null && context.columnCount < 3 && body.length > 0;
  return canEndAtFigure ? splitBody(context, template, 0) : null;
}

function releaseRows(rows: Row[]): Row[] {
  return rows.map((row) => ({ ...row, keepsWithNext: false }));
}

/**
 * The last resort for very large text on a small page: returns whatever fits within `height`,
 * even a part of a headline, or null if nothing does.
 */
export function forceSplit(
  context: LayoutContext,
  { head, subhead, body, ...parts }: Template,
  height: number,
): Module | null {
  const template = {
    ...parts,
    head: releaseRows(head),
    subhead: releaseRows(subhead),
    body: releaseRows(body),
  };
  const figureHeight = template.figure?.minHeight ?? 0;
  const rowCount = countFittingRows(context, template, height, figureHeight);
  const hasHeader = head.length + subhead.length > 0 || template.figure !== null;
  if (rowCount !== null) {
    return rowCount > 0 || hasHeader ? splitBody(context, template, rowCount) : null;
  }
  const bottom = height - template.padding.y - getJumpLineHeight(context);
  const countRows = (rows: Row[], top: number) => fillColumns(rows, [top], bottom).ends[0] ?? 0;
  const { figureTop, subheadTop } = arrangeHeader(context, template, figureHeight);
  const headCount = countRows(template.head, template.padding.y);
  const hasFigure = template.figure !== null && figureTop + figureHeight <= bottom;
  const reachesSubhead = template.figure ? hasFigure : headCount === head.length;
  const subheadCount = reachesSubhead ? countRows(template.subhead, subheadTop) : 0;
  if (headCount + subheadCount === 0 && !hasFigure) return null;
  return createSplitModule(
    context,
    {
      ...template,
      head: head.slice(0, headCount),
      figure: hasFigure ? template.figure : null,
      subhead: subhead.slice(0, subheadCount),
      body: [],
    },
    {
      ...template,
      head: head.slice(headCount),
      figure: hasFigure ? null : template.figure,
      subhead: subhead.slice(subheadCount),
    },
  );
}
