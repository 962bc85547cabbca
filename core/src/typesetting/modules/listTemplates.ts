import { isProseArticle } from '../articles/Article';
import { getAreaPercent, getSpanWidth, type LayoutContext } from '../LayoutContext';
import { addSpaceBefore, measureRows } from '../text/Row';
import { BLANK_COSTS, BODY_LENGTHS, MODULE_COSTS, PENALTIES } from '../tuning';
import { arrangeTemplate } from './arrangeTemplate';
import type { ArticleParts } from './ArticleParts';
import { createColumns, listBodyLayouts, type BodyLayout } from './listBodyLayouts';
import { listPairLayouts } from './listPairLayouts';
import type { Template } from './Template';

type HeaderFields = Pick<Template, 'figure' | 'figureWidth'> &
  Partial<Pick<Template, 'upperRows' | 'lowerRows' | 'figureX' | 'isSideBySide'>>;

/** The share of a frame's width that the photo of serious news takes. */
const NOTICE_FIGURE_RATIO = 0.42;
/** A photo that leaves less of its module's width blank appears to span it. */
const MIN_ALIGNED_BLANK_EM = 3;
/** A narrower photo would leave too few words on each line of its text. */
const MIN_ALIGNED_WIDTH_EM = 15;

/** On a phone, serious news may have a page to itself. */
function getMaxSlack({ context, article }: ArticleParts): number {
  if (article.variant !== 'notice') return 0;
  const isPhone = context.isScreen && context.columnCount === 1;
  return isPhone ? context.frame.height : MODULE_COSTS.noticeStretchEm * context.bodySize;
}

function getMinPenaltyPercent({ context, article: { figure }, isLead }: ArticleParts): number {
  const { large, perPhoto } = MODULE_COSTS.minPenaltyPercent;
  const photoCount = figure?.kind === 'photos' ? figure.photos.length : 0;
  return isLead || (photoCount > 0 && !context.isWide) ? large : perPhoto * photoCount;
}

function createTemplate(
  parts: ArticleParts,
  span: number,
  bodyLayout: BodyLayout,
  fields: HeaderFields,
): Template {
  const {
    figure,
    figureWidth,
    upperRows = [],
    lowerRows = [],
    figureX = 0,
    isSideBySide = false,
  } = fields;
  const { context, padding, isLead } = parts;
  const figurePenalty = (figure?.penalty ?? 0) * (isLead ? PENALTIES.leadFigureFactor : 1);
  const hasEqualPhotos = parts.columnPhotos !== null && span === 1;
  const penalty = bodyLayout.penalty + figurePenalty + (hasEqualPhotos ? PENALTIES.noMainPhoto : 0);
  const width = getSpanWidth(context, span);
  const maxSlack = getMaxSlack(parts);
  const minPenaltyPercent = getMinPenaltyPercent(parts);
  return {
    span,
    width,
    padding,
    upperRows,
    figure,
    figureX,
    figureWidth,
    lowerRows,
    body: bodyLayout.body,
    columns: bodyLayout.columns,
    columnWidth: bodyLayout.columnWidth,
    isSideBySide,
    penalty,
    minPenaltyPercent,
    maxSlack,
  };
}

function isPhotoFirst({ context, article, isLead }: ArticleParts): boolean {
  if (article.figure?.kind !== 'photos') return false;
  switch (article.variant) {
    case 'box':
    case 'series':
      return false;
    case 'story':
      return context.style.isPhotoFirst;
    case 'short':
      return context.style.isPhotoFirst || !isLead;
    default:
      return true;
  }
}

/** Returns how many of the header rows are above the figure. */
function countUpperRows(parts: ArticleParts, width: number): number {
  const { figure, variant } = parts.article;
  if (!figure || variant === 'series') return Infinity;
  const { title, scoreboardEnd } = parts.getHeaderRows(width);
  return isPhotoFirst(parts) || scoreboardEnd > 0 ? scoreboardEnd : title.length;
}

/** The figure, if there is one, spans the module. */
function listStackedTemplates(parts: ArticleParts, span: number, width: number): Template[] {
  const { context, article } = parts;
  const layouts = listBodyLayouts(parts, span, width);
  const headerRows = parts.listHeaderRows(width);
  const upperRows = headerRows.slice(0, countUpperRows(parts, width));
  const lowerRows = headerRows.slice(upperRows.length);
  const figures = article.figure ? parts.getFigures(width) : [null];
  return figures.flatMap((figure) =>
    layouts.map((layout) => {
      const fields = { upperRows, figure, figureWidth: width, lowerRows };
      if (article.variant !== 'series') return createTemplate(parts, span, layout, fields);
      const textRows = addSpaceBefore(layout.body, 0.25 * context.bodySize);
      return createTemplate(
        parts,
        span,
        { ...layout, body: [] },
        { ...fields, upperRows: [...upperRows, ...textRows] },
      );
    }),
  );
}

/** Wider margins read as empty panels, which text across the whole module keeps shorter. */
function hasNarrowMargins(context: LayoutContext, template: Template): boolean {
  const { height } = arrangeTemplate(context, template, template.figure?.maxHeight ?? 0);
  return getAreaPercent(context, template.padding.x, height) <= BLANK_COSTS.maxPrintPercent;
}

/** The text of a photo that is narrower than its module lines up with it, except on a phone. */
function alignWithFigure(parts: ArticleParts, template: Template): Template[] {
  const { context, article, padding } = parts;
  const { figure, figureWidth, span } = template;
  const isPlain = isProseArticle(article) && !article.sequence && !parts.isRunningText;
  const isReduced = figure !== null && figure.blankWidth >= MIN_ALIGNED_BLANK_EM * context.bodySize;
  const isPhone = context.isScreen && !context.isWide;
  if (isPhone || !isPlain || !isReduced || parts.tables.length > 0) return [template];
  const { blankWidth, penalty } = figure;
  const width = figureWidth - blankWidth;
  if (width < MIN_ALIGNED_WIDTH_EM * context.bodySize) return [template];
  const alignedTemplates = listStackedTemplates(parts, span, width).flatMap((aligned) =>
    aligned.figure && aligned.figure.blankWidth < 1
      ? {
          ...aligned,
          figure: { ...aligned.figure, blankWidth, penalty },
          padding: { ...padding, x: padding.x + blankWidth / 2 },
          penalty: template.penalty,
        }
      : [],
  );
  const fittingTemplates = alignedTemplates.filter((aligned) => hasNarrowMargins(context, aligned));
  return fittingTemplates.length > 0 ? fittingTemplates : [template];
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
  const isNotice = article.variant === 'notice';
  const x = figureWidth + context.gutter * (isNotice ? 1.5 : 1);
  const columnWidth = width - x;
  const textRows = addSpaceBefore(parts.getBodyRows(columnWidth), 0.3 * context.bodySize);
  const layout = {
    body: [...parts.listHeaderRows(columnWidth), ...textRows],
    columns: [{ x, isUnderFigure: false }],
    columnWidth,
    penalty: isLead ? PENALTIES.sideBySideLead : 0,
  };
  const maxFigureHeight = measureRows(layout.body) / MODULE_COSTS.minSideTextRatio;
  return parts
    .getFigures(figureWidth)
    .filter((figure) => isNotice || figure.maxHeight <= maxFigureHeight)
    .map((figure) =>
      createTemplate(parts, span, layout, { figureWidth, isSideBySide: true, figure }),
    );
}

function listPairTemplates(parts: ArticleParts, span: number, width: number): Template[] {
  const penalty = parts.isLead ? PENALTIES.sideBySideLead : 0;
  return listPairLayouts(parts, width).map((layout) =>
    createTemplate(parts, span, { ...layout, penalty }, { ...layout, isSideBySide: true }),
  );
}

/** The figure occupies the module's last columns, and the body continues under it. */
function listInsetTemplates(
  parts: ArticleParts,
  span: number,
  width: number,
  figureWidth: number,
): Template[] {
  const { context, article, textLength } = parts;
  const canFlow =
    !parts.isSignedBelow ||
    (article.variant === 'notice' && textLength > BODY_LENGTHS.maxSideBySide);
  if (!canFlow || parts.tables.length > 0 || textLength <= BODY_LENGTHS.minInset) return [];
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
  const { context, article, padding } = parts;
  const { figure, variant } = article;
  const isFullWidth = variant === 'notice' || article.sequence !== null;
  if (isFullWidth && span < context.columnCount) return [];

  const width = getSpanWidth(context, span) - 2 * padding.x;
  const templates = listStackedTemplates(parts, span, width).flatMap((template) =>
    alignWithFigure(parts, template),
  );
  if (figure?.kind !== 'photos' || article.sequence) return templates;
  if (variant === 'notice' && span > 1) {
    return [
      ...templates,
      ...listSideBySideTemplates(parts, span, width, NOTICE_FIGURE_RATIO * width),
      ...listInsetTemplates(parts, 2, width, getSpanWidth(context, 1, width, 2)).map(
        (template) => ({ ...template, span, width: getSpanWidth(context, span) }),
      ),
    ];
  }
  if (isProseArticle(article)) templates.push(...listPairTemplates(parts, span, width));
  // The main photo is wider than the one that ends the text.
  for (let figureSpan = parts.columnPhotos ? 2 : 1; figureSpan < span; figureSpan++) {
    const figureWidth = getSpanWidth(context, figureSpan, width, span);
    templates.push(
      ...listSideBySideTemplates(parts, span, width, figureWidth),
      ...listInsetTemplates(parts, span, width, figureWidth),
    );
  }
  return templates;
}
