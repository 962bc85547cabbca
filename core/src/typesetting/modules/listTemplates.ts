import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import type { ArticleParts } from './ArticleParts';
import { addSpaceBefore } from './Row';
import type { Column, Template } from './Template';

type BodySetting = Pick<Template, 'body' | 'columns' | 'columnWidth' | 'badness'>;

// Limits on the body's length, in characters.
/** Up to this, it may be set as one column across its module. */
const MAX_SHORT_LENGTH = 380;
/** Up to this for each column, it stands on a panel beside its photo. */
const MAX_PANEL_LENGTH = 260;
/** Above this, it takes one wide column on a phone. */
const MIN_LONG_LENGTH = 1100;
/** This much makes a module of one column look filled. */
const FULL_COLUMN_LENGTH = 90;

/** A phone's gutter is narrow, so the eye would read across columns of few rows. */
const MIN_ROWS_PER_COLUMN = { print: 3, screen: 4 };
const LEAD_BADNESS_FACTOR = 4;

export function createColumns(context: LayoutContext, count: number, width: number): Column[] {
  const columns: Column[] = [];
  for (let index = 0; index < count; index++) {
    columns.push({ x: index * (width + context.gutter), isUnderFigure: true });
  }
  return columns;
}

function createTemplate(
  { context, padding, isLead }: ArticleParts,
  span: number,
  { body, columns, columnWidth, badness }: BodySetting,
  fields: Partial<Template>,
): Template {
  return {
    span,
    width: getSpanWidth(context, span),
    padding,
    head: fields.head ?? [],
    figure: fields.figure ?? null,
    figureX: fields.figureX ?? 0,
    figureWidth: fields.figureWidth ?? 0,
    subhead: fields.subhead ?? [],
    body,
    columns,
    columnWidth,
    isSideBySide: fields.isSideBySide ?? false,
    hasPanel: fields.hasPanel ?? false,
    badness: badness + (fields.figure?.badness ?? 0) * (isLead ? LEAD_BADNESS_FACTOR : 1),
  };
}

/** A few words look lost across several columns, unless a figure fills them. */
function getSparseness({ article, textLength }: ArticleParts, span: number): number {
  if (article.figure) return 0.1;
  const emptyRatio = Math.max(0, 1 - textLength / (span * FULL_COLUMN_LENGTH));
  return span * emptyRatio * (article.variant === 'story' ? 0.6 : 1.6);
}

/** Returns the body in page columns, in one wide column, or both ways. */
function listBodySettings(parts: ArticleParts, span: number, width: number): BodySetting[] {
  const { context, article, textLength, isLead, isRunningText } = parts;
  const createSetting = (columnCount: number, isEnlarged: boolean, badness = 0): BodySetting => {
    const columnWidth = getSpanWidth(context, 1, width, columnCount);
    const columns = createColumns(context, columnCount, columnWidth);
    return { body: parts.getBodyRows(columnWidth, isEnlarged), columns, columnWidth, badness };
  };
  if (context.columnCount === 1) {
    const canEnlarge = width > 20 * context.bodySize && textLength <= MAX_SHORT_LENGTH;
    return [createSetting(1, canEnlarge && !isRunningText)];
  }
  const isProse = article.variant === 'story' || article.variant === 'picture';
  const isLong = textLength > MIN_LONG_LENGTH && !isLead;
  const isSingleColumn =
    span === 1 ||
    article.variant === 'quote' ||
    article.blocks[0]?.kind === 'link' ||
    (context.columnCount === 2 && (!isProse || isLong));
  if (isSingleColumn) return [createSetting(1, false)];
  if (textLength > MAX_SHORT_LENGTH) return [createSetting(span, false)];

  const sparseness = getSparseness(parts, span);
  const columnar = createSetting(span, false, sparseness / 2);
  const minRowCount = MIN_ROWS_PER_COLUMN[context.isScreen ? 'screen' : 'print'] * span;
  const hasEnoughRows = columnar.body.length >= minRowCount;
  const isLeadWithoutPhoto = isLead && !article.figure && !context.isScreen;
  if (hasEnoughRows && isRunningText && !isLeadWithoutPhoto) return [columnar];
  const wide = createSetting(1, true, sparseness);
  return hasEnoughRows ? [columnar, wide] : [wide];
}

/** Returns how many of the opening rows stand above the figure. */
function countHeadRows(parts: ArticleParts, width: number): number {
  const { figure, variant } = parts.article;
  if (!figure || figure.kind === 'crossword') return Infinity;
  const isPhotoFirst = variant === 'story' ? parts.context.style.isPhotoFirst : variant !== 'box';
  return figure.kind === 'photos' && isPhotoFirst ? 0 : parts.getHeaderRows(width).title.length;
}

/** The figure, if there is one, spans the module. */
function listStackedTemplates(parts: ArticleParts, span: number, width: number): Template[] {
  const settings = listBodySettings(parts, span, width);
  const openingRows = parts.listOpeningRows(width);
  const head = openingRows.slice(0, countHeadRows(parts, width));
  const subhead = openingRows.slice(head.length);
  const figures = parts.article.figure ? parts.getFigures(width) : [null];
  return figures.flatMap((figure) =>
    settings.map((setting) =>
      createTemplate(parts, span, setting, { head, figure, figureWidth: width, subhead }),
    ),
  );
}

/** All text stands in one column beside the figure. */
function listSideBySideTemplates(
  parts: ArticleParts,
  span: number,
  width: number,
  figureWidth: number,
): Template[] {
  const { context, article, textLength, isLead } = parts;
  if (textLength > 2 * MAX_SHORT_LENGTH || context.columnCount < 3) return [];
  const maxPanelLength = MAX_PANEL_LENGTH * Math.round(span * (1 - figureWidth / width));
  const hasPanel =
    textLength <= maxPanelLength && article.variant !== 'box' && article.figure?.kind === 'photos';
  const x = figureWidth + context.gutter;
  const columnWidth = width - x - (hasPanel ? context.gutter : 0);
  const textRows = addSpaceBefore(parts.getBodyRows(columnWidth, hasPanel), 0.3 * context.bodySize);
  const setting = {
    body: [...parts.listOpeningRows(columnWidth), ...textRows],
    columns: [{ x, isUnderFigure: false }],
    columnWidth,
    badness: (isLead ? 1.5 : 0) + (hasPanel ? 1 : 0),
  };
  return parts
    .getFigures(figureWidth)
    .map((figure) =>
      createTemplate(parts, span, setting, { figure, figureWidth, isSideBySide: true, hasPanel }),
    );
}

/** The figure takes the module's last columns, and the body flows on under it. */
function listInsetTemplates(
  parts: ArticleParts,
  span: number,
  width: number,
  figureWidth: number,
): Template[] {
  const { context, article, textLength } = parts;
  if (article.variant === 'quote' || textLength <= MAX_PANEL_LENGTH / 2) return [];
  const figureX = width - figureWidth;
  const columnWidth = getSpanWidth(context, 1, width, span);
  const columns = createColumns(context, span, columnWidth).map(({ x }) => ({
    x,
    isUnderFigure: x + columnWidth > figureX,
  }));
  const badness = parts.isLead && context.style.isPhotoFirst ? 3 : 0;
  const setting = { body: parts.getBodyRows(columnWidth), columns, columnWidth, badness };
  const head = parts.listOpeningRows(width);
  return parts
    .getFigures(figureWidth)
    .map((figure) => createTemplate(parts, span, setting, { head, figure, figureX, figureWidth }));
}

/** Lists the ways to set an article across `span` page columns. Only the full span always has one. */
export function listTemplates(parts: ArticleParts, span: number): Template[] {
  const { context, article, textLength, padding } = parts;
  const { figure, variant } = article;
  const isSmallNote = !figure && variant !== 'story' && textLength <= MAX_SHORT_LENGTH;
  if (context.columnCount === 2 && span === 1 && !isSmallNote) return [];
  const isCrossword = figure?.kind === 'crossword' && !figure.isSolved;
  // One column is too narrow for a crossword that is filled in by pencil.
  const minFigureSpan = isCrossword ? Math.min(2, context.columnCount) : 1;
  if (span < minFigureSpan) return [];

  const width = getSpanWidth(context, span) - 2 * padding.x;
  const templates = listStackedTemplates(parts, span, width);
  if (figure?.kind !== 'photos' && !isCrossword) return templates;
  for (let figureSpan = minFigureSpan; figureSpan < span; figureSpan++) {
    const figureWidth = getSpanWidth(context, figureSpan, width, span);
    templates.push(
      ...listSideBySideTemplates(parts, span, width, figureWidth),
      ...listInsetTemplates(parts, span, width, figureWidth),
    );
  }
  return templates;
}
