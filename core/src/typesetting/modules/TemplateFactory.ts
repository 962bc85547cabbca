import { sumBy } from '../arithmetic';
import type { Article } from '../articles/Article';
import type { Figure } from '../figures/Figure';
import { listFigures } from '../figures/listFigures';
import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { createBodyRows } from './createBodyRows';
import { createHeaderRows, type HeaderRows } from './createHeaderRows';
import { addSpaceBefore, type Row } from './Row';
import type { Column, Template } from './Template';

/** A body up to this many characters may be enlarged and set across its module. */
const MAX_SHORT_LENGTH = 380;
/** The characters that make a module of one column look filled. */
const FULL_COLUMN_LENGTH = 90;
const LEAD_BADNESS_FACTOR = 4;
const PUZZLE_TEXT_SCALE = 0.9;
const MIN_DROP_CAP_LENGTH = 200;
/** Beside a photo, a body up to this length stands on a panel. */
const MAX_PANEL_LENGTH = 260;
/** On a phone, a body longer than this prefers one wide column. */
const MIN_LONG_LENGTH = 1100;
const MIN_ROWS_PER_COLUMN = 3;
const MAX_FIGURE_HEIGHT_RATIO = 0.66;
/** Room for the running head, a box's padding and a jump line around a figure. */
const FIGURE_SURROUND_EM = 6;
/** A single photo's preferred share of a page of three columns. */
const PHOTO_SHARES = { story: 0.15, picture: 0.26, quote: 0.1, note: 0.1, box: 0.09 };
const LEAD_PHOTO_SHARE = 0.3;
const NARROW_PAGE_PHOTO_SHARE = 0.42;

interface BodySetting {
  body: Row[];
  columns: Column[];
  columnWidth: number;
  badness: number;
}

export function createColumns(context: LayoutContext, count: number, width: number): Column[] {
  return Array.from({ length: count }, (_, index) => ({
    x: index * (width + context.gutter),
    isUnderFigure: true,
  }));
}

/** Equal widths that were computed in different ways share a key. */
function getWidthKey(width: number): number {
  return Math.round(width * 100);
}

function getPadding({ style, bodySize }: LayoutContext, { look }: Article): Template['padding'] {
  if (look !== 'box') return { x: 0, y: 0 };
  const padding = 0.85 * bodySize;
  return { x: style.boxStyle === 'rule' ? 0 : Math.min(padding, 14), y: padding };
}

/** Lists the ways to set one article, breaking its text once for each width. */
export class TemplateFactory {
  private readonly bodyRowsByFormat = new Map<string, Row[]>();
  private readonly headerRowsByWidth = new Map<number, HeaderRows>();
  private readonly figuresByWidth = new Map<number, Figure[]>();
  private readonly textLength: number;
  private readonly padding: Template['padding'];

  constructor(
    private readonly context: LayoutContext,
    private readonly article: Article,
    private readonly isLead: boolean,
  ) {
    this.textLength = sumBy(article.blocks, (block) => block.passage.text.length);
    this.padding = getPadding(context, article);
  }

  listTemplates(span: number): Template[] {
    const { context, article } = this;
    const isPhoneColumn = context.isScreen && context.columnCount === 2 && span === 1;
    const isSmall = !article.figure && this.textLength <= MAX_SHORT_LENGTH;
    const isCrossword = article.figure?.kind === 'crossword' && !article.figure.isSolved;
    // One column is too narrow for a crossword that is filled in by pencil.
    const minFigureSpan = isCrossword ? Math.min(2, context.columnCount) : 1;
    if (span < minFigureSpan) return [];
    if (isPhoneColumn && (!isSmall || article.look === 'story')) return [];
    const width = getSpanWidth(context, span) - 2 * this.padding.x;
    const templates = this.listStackedTemplates(span, width);
    if (article.figure?.kind !== 'photos' && !isCrossword) return templates;
    for (let figureSpan = minFigureSpan; figureSpan < span; figureSpan++) {
      templates.push(
        ...this.listSideBySideTemplates(span, width, figureSpan),
        ...this.listInsetTemplates(span, width, figureSpan),
      );
    }
    return templates;
  }

  private getHeaderRows(width: number): HeaderRows {
    const key = getWidthKey(width);
    const rows =
      this.headerRowsByWidth.get(key) ??
      createHeaderRows(this.context, this.article, width, this.isLead);
    this.headerRowsByWidth.set(key, rows);
    return rows;
  }

  private getBodyRows(width: number, scale: number): Row[] {
    const { context, article, isLead, textLength } = this;
    const key = `${getWidthKey(width)} ${scale}`;
    const hasDropCap =
      article.look === 'story' &&
      !context.isLargePrint &&
      (isLead || textLength >= MIN_DROP_CAP_LENGTH);
    let rows = this.bodyRowsByFormat.get(key);
    if (!rows) {
      const isPuzzle = article.target?.kind === 'puzzle';
      rows = createBodyRows(context, article, {
        width,
        scale: isPuzzle ? PUZZLE_TEXT_SCALE : scale,
        hasDropCap,
      });
      if (article.look === 'quote') rows.push(...this.getHeaderRows(width).byline);
      this.bodyRowsByFormat.set(key, rows);
    }
    return rows;
  }

  /** Short text grows with its width, so that its lines stay readable and fill the module. */
  private getShortTextScale(width: number): number {
    const { bodySize, isScreen, isLargePrint } = this.context;
    const widthEm = width / bodySize;
    if (this.article.look === 'quote') return (isScreen ? 1.05 : 1.2) + 0.01 * widthEm;
    if (isLargePrint || widthEm < 20) return 1;
    if (this.article.look === 'box' || this.article.look === 'note') return 1;
    const leadScale = this.isLead && !this.article.figure ? 1.2 : 1;
    return (0.96 + 0.008 * widthEm) * leadScale;
  }

  private listBodySettings(span: number, width: number): BodySetting[] {
    const { context, article, textLength } = this;
    const createSetting = (columnCount: number, scale: number, badness: number): BodySetting => {
      const columnWidth = getSpanWidth(context, 1, width, columnCount);
      const columns = createColumns(context, columnCount, columnWidth);
      return { body: this.getBodyRows(columnWidth, scale), columns, columnWidth, badness };
    };
    const isSingleColumn = article.look === 'quote' || article.blocks[0]?.kind === 'link';
    if (span === 1 || isSingleColumn) return [createSetting(1, this.getSingleScale(width), 0)];

    const isPhone = context.isScreen && context.columnCount === 2;
    if (isPhone && article.look !== 'story' && article.look !== 'picture') {
      return [createSetting(1, 1, 0)];
    }
    if (isPhone && textLength > MIN_LONG_LENGTH && !this.isLead) return [createSetting(1, 1, 0)];
    const columnar = createSetting(span, 1, 0);
    const hasEnoughRows = columnar.body.length >= MIN_ROWS_PER_COLUMN * span;
    if (textLength > MAX_SHORT_LENGTH) return [columnar];
    const wide = createSetting(1, this.getShortTextScale(width), this.getWideBadness(span));
    return hasEnoughRows ? [{ ...columnar, badness: wide.badness / 2 }, wide] : [wide];
  }

  /** A few words look lost across several columns, unless a figure fills them. */
  private getWideBadness(span: number): number {
    if (this.article.figure) return 0.1;
    const sparseness = Math.max(0, 1 - this.textLength / (span * FULL_COLUMN_LENGTH));
    return span * sparseness * (this.article.look === 'story' ? 0.6 : 1.6);
  }

  private getSingleScale(width: number): number {
    const isCaption = this.context.columnCount === 1 && this.textLength < MIN_DROP_CAP_LENGTH;
    return this.article.look === 'quote' || isCaption ? this.getShortTextScale(width) : 1;
  }

  private listFigures(width: number): Figure[] {
    const { context, article, isLead } = this;
    if (!article.figure) return [];
    const { frame, columnCount, style } = context;
    const share = isLead ? LEAD_PHOTO_SHARE : PHOTO_SHARES[article.look] * style.photoScale;
    const key = getWidthKey(width);
    const figures =
      this.figuresByWidth.get(key) ??
      listFigures(context, article.figure, {
        width,
        maxHeight: Math.min(
          MAX_FIGURE_HEIGHT_RATIO * frame.height,
          frame.height - FIGURE_SURROUND_EM * context.bodySize,
        ),
        photoArea: frame.width * frame.height * (columnCount < 3 ? NARROW_PAGE_PHOTO_SHARE : share),
      });
    this.figuresByWidth.set(key, figures);
    return figures;
  }

  private createTemplate(span: number, setting: BodySetting, parts: Partial<Template>): Template {
    const {
      head = [],
      figure = null,
      figureX = 0,
      figureWidth = 0,
      subhead = [],
      isSideBySide = false,
      hasPanel = false,
    } = parts;
    return {
      span,
      width: getSpanWidth(this.context, span),
      padding: this.padding,
      head,
      figure,
      figureX,
      figureWidth,
      subhead,
      body: setting.body,
      columns: setting.columns,
      columnWidth: setting.columnWidth,
      isSideBySide,
      hasPanel,
      badness: setting.badness + (figure?.badness ?? 0) * (this.isLead ? LEAD_BADNESS_FACTOR : 1),
    };
  }

  private listHeaderRows(width: number): Row[] {
    const { title, byline } = this.getHeaderRows(width);
    return this.article.look === 'quote' ? title : [...title, ...byline];
  }

  /** The figure spans the module. */
  private listStackedTemplates(span: number, width: number): Template[] {
    const { context, article } = this;
    const settings = this.listBodySettings(span, width);
    const headerRows = this.listHeaderRows(width);
    if (!article.figure) {
      return settings.map((setting) => this.createTemplate(span, setting, { head: headerRows }));
    }
    const isPhotoFirst =
      article.figure.kind === 'photos' &&
      (article.look === 'story' ? context.style.isPhotoFirst : article.look !== 'box');
    const titleLength =
      article.figure.kind === 'crossword'
        ? headerRows.length
        : this.getHeaderRows(width).title.length;
    const headLength = isPhotoFirst ? 0 : titleLength;
    const head = headerRows.slice(0, headLength);
    const subhead = headerRows.slice(headLength);
    return this.listFigures(width).flatMap((figure) =>
      settings.map((setting) =>
        this.createTemplate(span, setting, { head, figure, figureWidth: width, subhead }),
      ),
    );
  }

  /** The figure takes `figureSpan` of the module's columns, and all text stands beside it. */
  private listSideBySideTemplates(span: number, width: number, figureSpan: number): Template[] {
    const { context, article, textLength } = this;
    if (textLength > 2 * MAX_SHORT_LENGTH || context.columnCount < 3) return [];
    const figureWidth = getSpanWidth(context, figureSpan, width, span);
    const hasPanel =
      textLength <= MAX_PANEL_LENGTH && article.look !== 'box' && article.figure?.kind === 'photos';
    const margin = hasPanel ? context.gutter : 0;
    const columnWidth = width - figureWidth - context.gutter - margin;
    const scale = hasPanel
      ? Math.max(1.12, this.getShortTextScale(columnWidth))
      : this.getSingleScale(columnWidth);
    const textRows = addSpaceBefore(this.getBodyRows(columnWidth, scale), 0.3 * context.bodySize);
    const setting = {
      body: [...this.listHeaderRows(columnWidth), ...textRows],
      columns: [{ x: figureWidth + context.gutter, isUnderFigure: false }],
      columnWidth,
      badness: (this.isLead ? 1.5 : 0) + (hasPanel ? 1 : 0),
    };
    return this.listFigures(figureWidth).map((figure) =>
      this.createTemplate(span, setting, { figure, figureWidth, isSideBySide: true, hasPanel }),
    );
  }

  /** The figure takes the module's last `figureSpan` columns, and the body flows on under it. */
  private listInsetTemplates(span: number, width: number, figureSpan: number): Template[] {
    const { context, article } = this;
    if (article.look === 'quote' || this.textLength <= MAX_PANEL_LENGTH / 2) return [];
    const figureWidth = getSpanWidth(context, figureSpan, width, span);
    const columnWidth = getSpanWidth(context, 1, width, span);
    const setting = {
      body: this.getBodyRows(columnWidth, 1),
      columns: createColumns(context, span, columnWidth).map(({ x }, index) => ({
        x,
        isUnderFigure: index >= span - figureSpan,
      })),
      columnWidth,
      badness: 0,
    };
    const parts = { head: this.listHeaderRows(width), figureX: width - figureWidth, figureWidth };
    return this.listFigures(figureWidth).map((figure) =>
      this.createTemplate(span, setting, { ...parts, figure }),
    );
  }
}
