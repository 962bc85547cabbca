import type { LayoutContext } from '../LayoutContext';
import { measureRows } from '../text/Row';
import { balanceColumns } from './flowColumns';
import type { Template } from './Template';

/** Returns the positions, from the module's top, of the parts above the body. */
export function arrangeHeader(context: LayoutContext, template: Template, figureHeight: number) {
  const { padding, upperRows, figure, lowerRows, columns } = template;
  const gap = 0.5 * context.bodySize;
  const upperRowsBottom = padding.y + measureRows(upperRows);
  const figureTop = upperRowsBottom + (upperRows.length > 0 ? gap * (figure ? 1.1 : 0.6) : 0);
  const figureBottom = figure ? figureTop + figureHeight : upperRowsBottom;
  const lowerRowsTop = figureBottom + (figure ? gap : 0);
  const bottom = lowerRows.length > 0 ? lowerRowsTop + measureRows(lowerRows) : figureBottom;
  const bodyTop =
    bottom > padding.y ? bottom + gap * (figure && !lowerRows.length ? 1 : 0.6) : bottom;
  const columnTops = columns.map((column) => (column.isUnderFigure ? bodyTop : figureTop));
  return { figureTop, lowerRowsTop, columnTops, bottom };
}

/** Returns the positions of all parts, and the module's height, for one height of the figure. */
export function arrangeTemplate(context: LayoutContext, template: Template, figureHeight: number) {
  const header = arrangeHeader(context, template, figureHeight);
  const { ranges, bottom } = balanceColumns(template.body, header.columnTops);
  const height = Math.max(header.bottom, bottom) + template.padding.y;
  return { header, ranges, bodyBottom: bottom, height };
}
