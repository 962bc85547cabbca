import { memoize } from 'es-toolkit/function/memoize';

import {
  getTextLength,
  slicePhotoSet,
  type Article,
  type FigureSource,
  type PhotoSet,
  type TableBlock,
} from '../articles/Article';
import { createFigureRow } from '../figures/createFigureRow';
import type { Figure } from '../figures/Figure';
import { listFigures } from '../figures/listFigures';
import { listPhotoFigures } from '../figures/listPhotoFigures';
import type { LayoutContext } from '../LayoutContext';
import type { Row } from '../text/Row';
import { BODY_LENGTHS, PHOTOS } from '../tuning';
import { createBodyRows } from './createBodyRows';
import { isCenteredNotice } from './blockStyles';
import { createBriefRows } from './createBriefRows';
import { createHeaderRows } from './createHeaderRows';
import { createHeartRows } from './createHeartRows';
import type { Template } from './Template';

const PUZZLE_TEXT_SCALE = 0.9;
/** A shorter first paragraph would hardly reach below its drop cap. */
const MIN_DROP_CAP_LENGTH = 100;
/** On a shorter page, a forced split can separate a drop cap from the lines beside it. */
const MIN_DROP_CAP_FRAME_EM = 20;
/** The height that a figure leaves for the page header, box padding and the "Continued" label. */
const FIGURE_RESERVED_HEIGHT_EM = 6;

/** Widths that differ only by floating-point error share a cache entry. */
function memoizeByWidth<Value>(createValue: (width: number) => Value): (width: number) => Value {
  return memoize(createValue, { getCacheKey: (width: number) => Math.round(width * 100) });
}

function getPadding(context: LayoutContext, { variant }: Article): Template['padding'] {
  const { style, bodySize, frame, isWide } = context;
  if (variant === 'notice') {
    const padding = isWide ? 2.8 * bodySize : 0.065 * Math.min(frame.width, frame.height);
    return { x: padding, y: padding };
  }
  if (variant !== 'box') return { x: 0, y: 0 };
  const padding = 0.85 * bodySize;
  return { x: style.boxStyle === 'rule' ? 0 : Math.min(padding, 14), y: padding };
}

/** An article's rows and figures. Each is computed once for a width, however many templates use it. */
export class ArticleParts {
  readonly textLength: number;
  readonly isRunningText: boolean;
  readonly tables: TableBlock[];
  /** The byline follows the text, as under a quotation. */
  readonly isSignedBelow: boolean;
  /** The second of two photos, which ends a long text at a column's width and so leaves the first dominant. */
  readonly columnPhotos: PhotoSet | null;
  readonly padding: Template['padding'];
  readonly getHeaderRows = memoizeByWidth((width) =>
    createHeaderRows(this.context, this.article, width, this.isLead),
  );
  readonly getFigures = memoizeByWidth((width) => this.createFigures(width));
  private readonly getRegularRows = memoizeByWidth((width) => this.createRows(width, false));
  private readonly getEnlargedRows = memoizeByWidth((width) => this.createRows(width, true));

  constructor(
    readonly context: LayoutContext,
    readonly article: Article,
    readonly isLead: boolean,
  ) {
    this.textLength = getTextLength(article);
    this.isRunningText =
      article.variant === 'story' && this.textLength >= BODY_LENGTHS.minRunningText;
    this.isSignedBelow = article.variant === 'quote' || article.variant === 'notice';
    this.tables = article.blocks.filter((block) => block.kind === 'table');
    const { figure } = article;
    const hasColumnPhoto =
      (isLead || this.textLength > BODY_LENGTHS.maxShort) &&
      context.isWide &&
      this.isRunningText &&
      this.tables.length === 0 &&
      article.byline !== null;
    const isPair = figure?.kind === 'photos' && figure.photos.length === 2;
    this.columnPhotos = hasColumnPhoto && isPair ? slicePhotoSet(figure, 1, 2) : null;
    this.padding = getPadding(context, article);
  }

  /** The title, and the byline unless that ends the body. */
  listHeaderRows(width: number): Row[] {
    const { title, byline } = this.getHeaderRows(width);
    return this.isSignedBelow ? title : [...title, ...byline];
  }

  /** A short text may be enlarged, so that it fills its module. A quotation always is. */
  getBodyRows(width: number, isEnlarged = false): Row[] {
    return isEnlarged ? this.getEnlargedRows(width) : this.getRegularRows(width);
  }

  private createRows(width: number, isEnlarged: boolean): Row[] {
    const { context, article, isRunningText } = this;
    const { variant, tone, headline, greeting, byline, target } = article;
    if (variant === 'briefs') return createBriefRows(context, article, width);
    // Without a headline, the text starts with a bold run-in or a greeting.
    const hasDropCap =
      isRunningText &&
      getTextLength({ blocks: article.blocks.slice(0, 1) }) >= MIN_DROP_CAP_LENGTH &&
      headline !== null &&
      !greeting &&
      tone !== 'serious' &&
      context.frame.height >= MIN_DROP_CAP_FRAME_EM * context.bodySize &&
      !context.isLargePrint;
    const scale = this.getTextScale(width, isEnlarged);
    const createRows = (textWidth: number) =>
      createBodyRows(context, article, { width: textWidth, scale, hasDropCap });
    if (this.isSignedBelow && byline) {
      const rows = createRows(width);
      const lastRows = rows.slice(-1).map((row) => ({ ...row, keepsWithNext: true }));
      return [...rows.slice(0, -1), ...lastRows, ...this.getHeaderRows(width).byline];
    }
    if (byline) return [...createRows(width), ...this.createColumnPhotoRows(width)];
    const isCentered = context.style.headlineAlign === 'center';
    return createHeartRows(context, target, { width, isCentered }, createRows);
  }

  private createColumnPhotoRows(width: number): Row[] {
    const { context, columnPhotos } = this;
    if (!columnPhotos) return [];
    const space = { width, maxHeight: context.frame.height / 2, photoArea: width * width };
    return listPhotoFigures(context, columnPhotos, space)
      .slice(0, 1)
      .map((figure) => createFigureRow(figure, figure.minHeight, 0.6 * context.bodySize));
  }

  /** Returns one photo's preferred share of the page. */
  private getPhotoAreaRatio(): number {
    const { context, article, isLead } = this;
    const { areaRatios, narrowPageAreaRatio } = PHOTOS;
    if (!context.isWide) return narrowPageAreaRatio;
    if (isLead || article.sequence === 'first') return areaRatios.lead;
    return areaRatios[article.variant] * context.style.photoScale;
  }

  private createFigures(width: number): Figure[] {
    const { figure } = this.article;
    if (!figure) return [];
    const source =
      this.columnPhotos && figure.kind === 'photos'
        ? { ...figure, ...slicePhotoSet(figure, 0, 1) }
        : figure;
    return this.listSourceFigures(source, width);
  }

  /** Returns the layouts of `source`, which is all or a part of the article's figure. */
  listSourceFigures(source: FigureSource, width: number): Figure[] {
    const { context, article, padding } = this;
    const { frame, bodySize } = context;
    const photoArea = frame.width * frame.height * this.getPhotoAreaRatio();
    const maxHeight = Math.min(
      PHOTOS.maxHeightRatio * frame.height,
      frame.height -
        FIGURE_RESERVED_HEIGHT_EM * bodySize -
        (article.variant === 'notice' ? padding.y : 0),
    );
    return listFigures(context, source, { width, maxHeight, photoArea });
  }

  /** The scale of enlarged text increases with `width`, which limits the characters per line. */
  private getTextScale(width: number, isEnlarged: boolean): number {
    const { context, article, isLead } = this;
    const { variant, figure, target } = article;
    const widthEm = width / context.bodySize;
    if (target?.kind === 'puzzle') return PUZZLE_TEXT_SCALE;
    if (variant === 'quote') return (context.isScreen ? 1.05 : 1.2) + 0.01 * widthEm;
    if (variant === 'notice')
      return isCenteredNotice(article) ? Math.max(1, 0.95 + 0.008 * widthEm) : 1;
    if (!isEnlarged || variant === 'box' || variant === 'note') return 1;
    if (context.columnCount === 1) return isLead && !figure ? 1.1 : 1;
    if (isLead && !figure) return 1.2 * Math.max(1.1, 0.96 + 0.008 * widthEm);
    return variant === 'story' ? Math.max(1.1, 0.96 + 0.008 * widthEm) : 0.88 + 0.0065 * widthEm;
  }
}
