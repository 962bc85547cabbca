import { range } from 'es-toolkit';

import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { addSpaceBefore } from '../text/Row';
import { BODY_LENGTHS, MIN_ROWS_PER_COLUMN, PENALTIES } from '../tuning';
import type { ArticleParts } from './ArticleParts';
import { EMPTY_TEMPLATE, type Column, type Template } from './Template';

type BodyLayout = Pick<Template, 'body' | 'columns' | 'columnWidth' | 'penalty'>;

export function createColumns(context: LayoutContext, count: number, width: number): Column[] {
  return range(count).map((index) => ({
    x: index * (width + context.gutter),
    isUnderFigure: true,
  }));
}

function createTemplate(
  { context, padding, isLead }: ArticleParts,
  span: number,
  bodyLayout: BodyLayout,
  fields: Partial<Template>,
): Template {
  const figurePenalty = (fields.figure?.penalty ?? 0) * (isLead ? PENALTIES.leadFigureFactor : 1);
  const penalty = bodyLayout.penalty + figurePenalty;
  const width = getSpanWidth(context, span);
  return { ...EMPTY_TEMPLATE, ...bodyLayout, ...fields, span, width, padding, penalty };
}

/** Returns a penalty that increases with the share of `span` columns that the text leaves empty. */
function getSparseTextPenalty({ article, textLength }: ArticleParts, span: number): number {
  const { withFigure, story, other } = PENALTIES.sparseText;
  if (article.figure) return withFigure;
  const emptyRatio = Math.max(0, 1 - textLength / (span * BODY_LENGTHS.fullColumn));
  return span * emptyRatio * (article.variant === 'story' ? story : other);
}

/** Returns the body in page columns, in one wide column, or both ways. */
function listBodyLayouts(parts: ArticleParts, span: number, width: number): BodyLayout[] {
  const { context, article, textLength, isLead, isRunningText } = parts;
  const createLayout = (columnCount: number, isEnlarged: boolean, penalty = 0): BodyLayout => {
    const columnWidth = getSpanWidth(context, 1, width, columnCount);
    const columns = createColumns(context, columnCount, columnWidth);
    return { body: parts.getBodyRows(columnWidth, isEnlarged), columns, columnWidth, penalty };
  };
  if (context.columnCount === 1) {
    const canEnlarge = width > 20 * context.bodySize && textLength <= BODY_LENGTHS.maxShort;
    return [createLayout(1, canEnlarge && !isRunningText)];
  }
  const isProse = article.variant === 'story' || article.variant === 'picture';
  const isLong = textLength > BODY_LENGTHS.minLong && !isLead;
  const isSingleColumn =
    span === 1 ||
    article.variant === 'quote' ||
    article.blocks[0]?.kind === 'link' ||
    (context.columnCount === 2 && (!isProse || isLong));
  if (isSingleColumn) return [createLayout(1, false)];
  if (textLength > BODY_LENGTHS.maxShort) return [createLayout(span, false)];

  const sparsePenalty = getSparseTextPenalty(parts, span);
  const multiColumnLayout = createLayout(span, false, sparsePenalty / 2);
  const minRowCount = MIN_ROWS_PER_COLUMN[context.isScreen ? 'screen' : 'print'] * span;
  const hasEnoughRows = multiColumnLayout.body.length >= minRowCount;
  const isLeadWithoutPhoto = isLead && !article.figure && !context.isScreen;
  if (hasEnoughRows && isRunningText && !isLeadWithoutPhoto) return [multiColumnLayout];
  const wideLayout = createLayout(1, true, sparsePenalty);
  return hasEnoughRows ? [multiColumnLayout, wideLayout] : [wideLayout];
}

/** Returns how many of the header rows are above the figure. */
function countUpperRows(parts: ArticleParts, width: number): number {
  const { figure, variant } = parts.article;
  if (!figure) return Infinity;
  const isPhotoFirst = variant === 'story' ? parts.context.style.isPhotoFirst : variant !== 'box';
  return figure.kind === 'photos' && isPhotoFirst ? 0 : parts.getHeaderRows(width).title.length;
}

/** The figure, if there is one, spans the module. */
function listStackedTemplates(parts: ArticleParts, span: number, width: number): Template[] {
  const layouts = listBodyLayouts(parts, span, width);
  const headerRows = parts.listHeaderRows(width);
  const upperRows = headerRows.slice(0, countUpperRows(parts, width));
  const lowerRows = headerRows.slice(upperRows.length);
  const figures = parts.article.figure ? parts.getFigures(width) : [null];
  return figures.flatMap((figure) =>
    layouts.map((layout) =>
      createTemplate(parts, span, layout, { upperRows, figure, figureWidth: width, lowerRows }),
    ),
  );
}

/** All text is in one column beside the figure. */
function listSideBySideTemplates(
  parts: ArticleParts,
  span: number,
  width: number,
  figureWidth: number,
): Template[] {
  const { context, article, textLength, isLead } = parts;
  if (textLength > BODY_LENGTHS.maxSideBySide || !context.isWide) return [];
  const maxPanelLength = BODY_LENGTHS.maxPanel * Math.round(span * (1 - figureWidth / width));
  const hasPanel =
    textLength <= maxPanelLength && article.variant !== 'box' && article.figure?.kind === 'photos';
  const x = figureWidth + context.gutter;
  const columnWidth = width - x - (hasPanel ? context.gutter : 0);
  const textRows = addSpaceBefore(parts.getBodyRows(columnWidth, hasPanel), 0.3 * context.bodySize);
  const layout = {
    body: [...parts.listHeaderRows(columnWidth), ...textRows],
    columns: [{ x, isUnderFigure: false }],
    columnWidth,
    penalty: (isLead ? PENALTIES.sideBySideLead : 0) + (hasPanel ? PENALTIES.panel : 0),
  };
  const fields = { figureWidth, isSideBySide: true, hasPanel };
  const figures = parts.getFigures(figureWidth);
  return figures.map((figure) => createTemplate(parts, span, layout, { ...fields, figure }));
}

/** The figure occupies the module's last columns, and the body continues under it. */
function listInsetTemplates(
  parts: ArticleParts,
  span: number,
  width: number,
  figureWidth: number,
): Template[] {
  const { context, article, textLength } = parts;
  if (article.variant === 'quote' || textLength <= BODY_LENGTHS.minInset) return [];
  const figureX = width - figureWidth;
  const columnWidth = getSpanWidth(context, 1, width, span);
  const columns = createColumns(context, span, columnWidth).map(({ x }) => ({
    x,
    isUnderFigure: x + columnWidth > figureX,
  }));
  const penalty = parts.isLead && context.style.isPhotoFirst ? PENALTIES.insetLead : 0;
  const layout = { body: parts.getBodyRows(columnWidth), columns, columnWidth, penalty };
  const fields = { upperRows: parts.listHeaderRows(width), figureX, figureWidth };
  const figures = parts.getFigures(figureWidth);
  return figures.map((figure) => createTemplate(parts, span, layout, { ...fields, figure }));
}

/** Lists the layouts of an article across `span` page columns. Only the full span always has one. */
export function listTemplates(parts: ArticleParts, span: number): Template[] {
  const { context, article, textLength, padding } = parts;
  const { figure, variant } = article;
  const isSmallNote = !figure && variant !== 'story' && textLength <= BODY_LENGTHS.maxShort;
  if (context.columnCount === 2 && span === 1 && !isSmallNote) return [];

  const width = getSpanWidth(context, span) - 2 * padding.x;
  const templates = listStackedTemplates(parts, span, width);
  if (figure?.kind !== 'photos') return templates;
  for (let figureSpan = 1; figureSpan < span; figureSpan++) {
    const figureWidth = getSpanWidth(context, figureSpan, width, span);
    templates.push(
      ...listSideBySideTemplates(parts, span, width, figureWidth),
      ...listInsetTemplates(parts, span, width, figureWidth),
    );
  }
  return templates;
}
