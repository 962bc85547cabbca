import { clamp } from 'es-toolkit/math/clamp';

import { EPSILON } from '../arithmetic';
import { listBlockPassages, type Article } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import type { Rect } from '../Page';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { drawRows } from '../text/Row';
import { createKickerStyle, createLabelStyle } from '../textStyles';
import { applyDirection } from './applyDirection';
import { arrangeTemplate } from './arrangeTemplate';
import type { Module } from './Module';
import { getContinuedLabelHeight } from './splitTemplate';
import type { Template } from './Template';

/** Returns the arrangement with the tallest figure that stays within `height`. */
function fitFigure(context: LayoutContext, template: Template, height: number) {
  const { minHeight = 0, maxHeight = 0 } = template.figure ?? {};
  let figureHeight = maxHeight;
  for (;;) {
    const arrangement = arrangeTemplate(context, template, figureHeight);
    const overflow = arrangement.height - height;
    if (overflow <= EPSILON || figureHeight <= minHeight) return { arrangement, figureHeight };
    figureHeight = clamp(figureHeight - overflow, minHeight, maxHeight);
  }
}

function drawBox({ style }: LayoutContext, builder: PageBuilder, rect: Rect): void {
  const { x, y, width, height } = rect;
  if (style.boxStyle === 'tint') builder.addRect(x, y, width, height, 'tint');
  else if (style.boxStyle === 'outline') builder.addFrame(rect, 0.7, 'accent');
  else builder.addRect(x, y, width, 3, 'accent');
}

function drawNoticeFrame(builder: PageBuilder, rect: Rect): void {
  const { x, y, width, height } = rect;
  builder.addFrame(rect, HAIRLINE, 'text');
  builder.addFrame({ x: x + 3, y: y + 3, width: width - 6, height: height - 6 }, 1.6, 'text');
}

function drawContinuedLabel(
  context: LayoutContext,
  builder: PageBuilder,
  rect: Rect,
  color: 'accent' | 'muted',
): void {
  const { height, ...box } = rect;
  const size = Math.min(createKickerStyle(context).fontSize, 1.2 * context.headerFooterFontSize);
  const style = createLabelStyle(context, size, { align: 'right', color });
  const label = context.text.formatContinuedOn(builder.page.number + 1);
  builder.addLabel(label, { ...style, lineHeight: height }, box);
}

/** Draws `module` in `rect`, whose height is at least the module's `minHeight`. */
export function drawModule(
  context: LayoutContext,
  builder: PageBuilder,
  article: Article | null,
  module: Module,
  rect: Rect,
): void {
  const { remainder } = module;
  const template = applyDirection(module.template);
  const { padding, figure, columns, isSideBySide } = template;
  const labelHeight = remainder ? getContinuedLabelHeight(context) : 0;
  const { arrangement, figureHeight } = fitFigure(context, template, rect.height - labelHeight);
  const { header, ranges } = arrangement;
  const isCentered = article?.variant === 'quote' || article?.variant === 'notice';
  const x = rect.x + padding.x;
  const y = rect.y + (isCentered ? (rect.height - labelHeight - arrangement.height) / 2 : 0);

  if (article?.variant === 'box') drawBox(context, builder, rect);
  if (article?.variant === 'notice') drawNoticeFrame(builder, rect);
  if (article?.target) {
    const { headline, blocks, byline, kicker } = article;
    const label =
      (headline ?? blocks.flatMap(listBlockPassages)[0] ?? byline ?? kicker)?.text ?? '';
    builder.addRegion(article.target, label, rect);
  }
  drawRows(builder, template.upperRows, x, y + padding.y);
  figure?.draw(builder, x + template.figureX, y + header.figureTop, figureHeight);
  drawRows(builder, template.lowerRows, x, y + header.lowerRowsTop);
  columns.forEach((column, index) => {
    const { start = 0, end = 0, top = 0, height = 0 } = ranges[index] ?? {};
    const rows = template.body.slice(start, end);
    const slack = arrangement.height - 2 * padding.y - height;
    const offset = isSideBySide && isCentered ? slack / 2 : 0;
    drawRows(builder, rows, x + column.x, y + top + offset);
    if (index > 0 && rows.length > 0 && padding.y === 0) {
      const ruleX =
        x + Math.max(column.x, columns[index - 1]?.x ?? 0) - (context.gutter + HAIRLINE) / 2;
      builder.addRect(ruleX, y + top, HAIRLINE, arrangement.bodyBottom - top, 'rule');
    }
  });
  if (labelHeight > 0) {
    const width = rect.width - 2 * padding.x;
    const labelY = y + arrangement.height - padding.y;
    const color = article?.tone === 'serious' ? 'muted' : 'accent';
    drawContinuedLabel(context, builder, { x, y: labelY, width, height: labelHeight }, color);
  }
}
