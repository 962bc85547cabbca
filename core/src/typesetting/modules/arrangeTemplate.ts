import type { LayoutContext } from '../LayoutContext';
import { balanceColumns } from './flowColumns';
import { measureRows } from './Row';
import type { Template } from './Template';

/** Returns the positions, from the module's top, of the parts above the body. */
export function arrangeHeader(context: LayoutContext, template: Template, figureHeight: number) {
  const { padding, head, figure, subhead, columns } = template;
  const gap = 0.5 * context.bodySize;
  const headBottom = padding.y + measureRows(head);
  const figureTop = headBottom + (head.length > 0 ? gap * (figure ? 1.1 : 0.6) : 0);
  const figureBottom = figure ? figureTop + figureHeight : headBottom;
  const subheadTop = figureBottom + (figure ? gap : 0);
  const bottom = subhead.length > 0 ? subheadTop + measureRows(subhead) : figureBottom;
  const bodyTop =
    bottom > padding.y ? bottom + gap * (figure && !subhead.length ? 1 : 0.6) : bottom;
  const columnTops = columns.map((column) => (column.isUnderFigure ? bodyTop : figureTop));
  return { figureTop, subheadTop, columnTops, bottom };
}

/** Returns the positions of all parts, and the module's height, for one height of the figure. */
export function arrangeTemplate(context: LayoutContext, template: Template, figureHeight: number) {
  const header = arrangeHeader(context, template, figureHeight);
  const panelPadding = template.hasPanel ? 2 * context.gutter : 0;
  const { columnRows, bottom } = balanceColumns(template.body, header.columnTops);
  return {
    header,
    columnRows,
    bodyBottom: bottom,
    height: Math.max(header.bottom, bottom + panelPadding) + template.padding.y,
  };
}
