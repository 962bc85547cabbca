import { memoize, sumBy } from 'es-toolkit';

import { listBlockPassages, type Article } from '../articles/Article';
import type { Figure } from '../figures/Figure';
import { listFigures } from '../figures/listFigures';
import type { LayoutContext } from '../LayoutContext';
import type { Row } from '../text/Row';
import { BODY_LENGTHS, PHOTOS } from '../tuning';
import { createBodyRows } from './createBodyRows';
import { createHeaderRows } from './createHeaderRows';
import type { Template } from './Template';

const PUZZLE_TEXT_SCALE = 0.9;
/** The height that a figure leaves for the page header, box padding and the "Continued" label. */
const FIGURE_RESERVED_HEIGHT_EM = 6;

/** Widths that differ only by floating-point error share a cache entry. */
function memoizeByWidth<Value>(createValue: (width: number) => Value): (width: number) => Value {
  return memoize(createValue, { getCacheKey: (width: number) => Math.round(width * 100) });
}

function getPadding({ style, bodySize }: LayoutContext, { variant }: Article): Template['padding'] {
  if (variant !== 'box') return { x: 0, y: 0 };
  const padding = 0.85 * bodySize;
  return { x: style.boxStyle === 'rule' ? 0 : Math.min(padding, 14), y: padding };
}

/** An article's rows and figures. Each is computed once for a width, however many templates use it. */
export class ArticleParts {
  readonly textLength: number;
  readonly isRunningText: boolean;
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
    this.textLength = sumBy(article.blocks.flatMap(listBlockPassages), ({ text }) => text.length);
    this.isRunningText =
      article.variant === 'story' && this.textLength >= BODY_LENGTHS.minRunningText;
    this.padding = getPadding(context, article);
  }

  /** The kicker, the headline and the byline. A quotation's byline ends its body instead. */
  listHeaderRows(width: number): Row[] {
    const { title, byline } = this.getHeaderRows(width);
    return this.article.variant === 'quote' ? title : [...title, ...byline];
  }

  /** A short text may be enlarged, so that it fills its module. A quotation always is. */
  getBodyRows(width: number, isEnlarged = false): Row[] {
    return isEnlarged ? this.getEnlargedRows(width) : this.getRegularRows(width);
  }

  private createRows(width: number, isEnlarged: boolean): Row[] {
    const { context, article, isLead, isRunningText } = this;
    const hasDropCap =
      !context.isLargePrint && (isRunningText || (isLead && article.variant === 'story'));
    const scale = this.getTextScale(width, isEnlarged);
    const rows = createBodyRows(context, article, { width, scale, hasDropCap });
    return article.variant === 'quote' ? [...rows, ...this.getHeaderRows(width).byline] : rows;
  }

  private createFigures(width: number): Figure[] {
    const { context, article, isLead } = this;
    const { frame, isWide, style, bodySize } = context;
    const { figure, variant } = article;
    if (!figure) return [];
    const { areaRatios, narrowPageAreaRatio } = PHOTOS;
    const areaRatio = isLead ? areaRatios.lead : areaRatios[variant] * style.photoScale;
    const photoArea = frame.width * frame.height * (isWide ? areaRatio : narrowPageAreaRatio);
    const maxHeight = Math.min(
      PHOTOS.maxHeightRatio * frame.height,
      frame.height - FIGURE_RESERVED_HEIGHT_EM * bodySize,
    );
    return listFigures(context, figure, { width, maxHeight, photoArea });
  }

  /** The scale of enlarged text increases with `width`, which limits the characters per line. */
  private getTextScale(width: number, isEnlarged: boolean): number {
    const { variant, figure, target } = this.article;
    const widthEm = width / this.context.bodySize;
    if (target?.kind === 'puzzle') return PUZZLE_TEXT_SCALE;
    if (variant === 'quote') return (this.context.isScreen ? 1.05 : 1.2) + 0.01 * widthEm;
    if (!isEnlarged || variant === 'box' || variant === 'note') return 1;
    return Math.max(1.1, 0.96 + 0.008 * widthEm) * (this.isLead && !figure ? 1.2 : 1);
  }
}
