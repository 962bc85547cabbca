import { clamp } from 'es-toolkit';

import { EPSILON } from '../arithmetic';
import type { Article } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import type { Rect } from '../Page';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { createKickerStyle, createLabelStyle } from '../textStyles';
import { arrangeTemplate } from './arrangeTemplate';
import type { Module } from './Module';
import { drawRows, measureRows } from './Row';
import { getJumpLineHeight } from './splitTemplate';
import type { Template } from './Template';

/** Returns the arrangement with the tallest figure that stays within `height`. */
function fitFigure(context: LayoutContext, template: Template, height: number) {
  const { minHeight = 0, maxHeight = 0 } = template.figure ?? {};
  let figureHeight = maxHeight;
  for (;;) {
    const arrangement = arrangeTemplate(context, template, figureHeight);
    const overflow = arrangement.height - height;
    if (overflow <= EPSILON || figureHeight <= minHeight) return { ...arrangement, figureHeight };
    figureHeight = clamp(figureHeight - overflow, minHeight, maxHeight);
  }
}

function drawBox({ style }: LayoutContext, builder: PageBuilder, rect: Rect): void {
  const { x, y, width, height } = rect;
  if (style.boxStyle === 'tint') builder.addRect(x, y, width, height, 'tint');
  else if (style.boxStyle === 'outline') builder.addFrame(rect, 0.7, 'accent');
  else builder.addRect(x, y, width, 3, 'accent');
}

function drawJumpLine(context: LayoutContext, builder: PageBuilder, rect: Rect): void {
  const size = Math.min(createKickerStyle(context).fontSize, 1.2 * context.furnitureSize);
  const style = {
    ...createLabelStyle(context, size, { align: 'right', color: 'accent' }),
    lineHeight: rect.height,
  };
  const label = context.text.formatContinuedOn(builder.page.number + 1);
  builder.addLabel(label, style, { x: rect.x, y: rect.y, width: rect.width });
}

/** Draws `module` in `rect`, whose height is at least the module's `minHeight`. */
export function drawModule(
  context: LayoutContext,
  builder: PageBuilder,
  article: Article | null,
  { template, remainder }: Module,
  rect: Rect,
): void {
  const { padding, figure, columns, isSideBySide, hasPanel } = template;
  const jumpHeight = remainder ? getJumpLineHeight(context) : 0;
  const fit = fitFigure(context, template, rect.height - jumpHeight);
  const { header, columnRows, figureHeight } = fit;
  const isQuote = article?.variant === 'quote';
  const x = rect.x + padding.x;
  const y = rect.y + (isQuote ? (rect.height - jumpHeight - fit.height) / 2 : 0);

  if (article?.variant === 'box') drawBox(context, builder, rect);
  if (hasPanel) builder.addRect(x, y, rect.width, fit.height, 'tint');
  if (article?.target) {
    const label = (article.headline ?? article.blocks[0]?.passage ?? article.kicker)?.text ?? '';
    builder.addRegion(article.target, label, rect);
  }
  drawRows(builder, template.head, x, y + padding.y);
  figure?.draw(builder, x + template.figureX, y + header.figureTop, figureHeight);
  drawRows(builder, template.subhead, x, y + header.subheadTop);
  columns.forEach((column, index) => {
    const rows = columnRows[index] ?? [];
    const top = header.columnTops[index] ?? 0;
    const isCentered = isSideBySide && (hasPanel || isQuote);
    const offset = isCentered ? (fit.height - measureRows(rows)) / 2 : 0;
    drawRows(builder, rows, x + column.x, y + top + offset);
    if (index > 0 && rows.length > 0 && article?.variant !== 'box') {
      const ruleX = x + column.x - (context.gutter + HAIRLINE) / 2;
      builder.addRect(ruleX, y + top, HAIRLINE, fit.bodyBottom - top, 'rule');
    }
  });
  if (jumpHeight > 0) {
    const width = rect.width - 2 * padding.x;
    drawJumpLine(context, builder, { x, y: y + fit.height - padding.y, width, height: jumpHeight });
  }
}
