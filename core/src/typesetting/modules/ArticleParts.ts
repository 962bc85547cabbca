import { sumBy } from 'es-toolkit';

import type { Article } from '../articles/Article';
import type { Figure } from '../figures/Figure';
import { listFigures } from '../figures/listFigures';
import type { LayoutContext } from '../LayoutContext';
import { createBodyRows } from './createBodyRows';
import { createHeaderRows, type HeaderRows } from './createHeaderRows';
import type { Row } from './Row';
import type { Template } from './Template';

/** From this many characters, a story's body is running text: it has a drop cap and prefers columns. */
const MIN_RUNNING_TEXT_LENGTH = 200;
const PUZZLE_TEXT_SCALE = 0.9;
const MAX_FIGURE_HEIGHT_RATIO = 0.66;
/** Room for the running head, a box's padding and a jump line around a figure. */
const FIGURE_SURROUND_EM = 6;
/** A single photo's preferred share of a page of three columns. */
const PHOTO_SHARES = { story: 0.15, picture: 0.26, quote: 0.1, note: 0.1, box: 0.09 };
const LEAD_PHOTO_SHARE = 0.3;
const NARROW_PAGE_PHOTO_SHARE = 0.42;

/** Widths that are equal but were computed in different ways share an entry. */
function getCached<Value>(cache: Map<number, Value>, width: number, createValue: () => Value) {
  const key = Math.round(width * 100);
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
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
  private readonly headerRows = new Map<number, HeaderRows>();
  private readonly bodyRows = new Map<number, Row[]>();
  private readonly enlargedBodyRows = new Map<number, Row[]>();
  private readonly figures = new Map<number, Figure[]>();

  constructor(
    readonly context: LayoutContext,
    readonly article: Article,
    readonly isLead: boolean,
  ) {
    this.textLength = sumBy(article.blocks, (block) => block.passage.text.length);
    this.isRunningText = article.variant === 'story' && this.textLength >= MIN_RUNNING_TEXT_LENGTH;
    this.padding = getPadding(context, article);
  }

  getHeaderRows(width: number): HeaderRows {
    return getCached(this.headerRows, width, () =>
      createHeaderRows(this.context, this.article, width, this.isLead),
    );
  }

  /** The kicker, the headline and the byline. A quotation's byline ends its body instead. */
  listOpeningRows(width: number): Row[] {
    const { title, byline } = this.getHeaderRows(width);
    return this.article.variant === 'quote' ? title : [...title, ...byline];
  }

  /** A short text may be enlarged, so that it fills its module. A quotation always is. */
  getBodyRows(width: number, isEnlarged = false): Row[] {
    const { context, article, isLead, isRunningText } = this;
    return getCached(isEnlarged ? this.enlargedBodyRows : this.bodyRows, width, () => {
      const hasDropCap =
        !context.isLargePrint && (isRunningText || (isLead && article.variant === 'story'));
      const scale = this.getTextScale(width, isEnlarged);
      const rows = createBodyRows(context, article, { width, scale, hasDropCap });
      return article.variant === 'quote' ? [...rows, ...this.getHeaderRows(width).byline] : rows;
    });
  }

  getFigures(width: number): Figure[] {
    const { context, article, isLead } = this;
    const { frame, columnCount, style, bodySize } = context;
    const { figure, variant } = article;
    if (!figure) return [];
    const share = isLead ? LEAD_PHOTO_SHARE : PHOTO_SHARES[variant] * style.photoScale;
    const photoArea =
      frame.width * frame.height * (columnCount < 3 ? NARROW_PAGE_PHOTO_SHARE : share);
    const maxHeight = Math.min(
      MAX_FIGURE_HEIGHT_RATIO * frame.height,
      frame.height - FIGURE_SURROUND_EM * bodySize,
    );
    return getCached(this.figures, width, () =>
      listFigures(context, figure, { width, maxHeight, photoArea }),
    );
  }

  /** Enlarged text grows with its width, so that its lines stay readable. */
  private getTextScale(width: number, isEnlarged: boolean): number {
    const { variant, figure, target } = this.article;
    const widthEm = width / this.context.bodySize;
    if (target?.kind === 'puzzle') return PUZZLE_TEXT_SCALE;
    if (variant === 'quote') return (this.context.isScreen ? 1.05 : 1.2) + 0.01 * widthEm;
    if (!isEnlarged || variant === 'box' || variant === 'note') return 1;
    return Math.max(1.1, 0.96 + 0.008 * widthEm) * (this.isLead && !figure ? 1.2 : 1);
  }
}
