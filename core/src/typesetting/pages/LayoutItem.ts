import { EPSILON, selectLowestCost } from '../arithmetic';
import type { Article, ArticleSection } from '../articles/Article';
import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { ArticleParts } from '../modules/ArticleParts';
import { isCenteredNotice } from '../modules/blockStyles';
import { createColumns } from '../modules/listBodyLayouts';
import { listTemplates } from '../modules/listTemplates';
import { createModule, type Module } from '../modules/Module';
import { getContinuedLabelHeight } from '../modules/splitTemplate';
import { EMPTY_TEMPLATE, type Template } from '../modules/Template';
import { measureLine } from '../text/createLine';
import type { Row } from '../text/Row';
import { createCaptionStyle, createHeadlineStyle, createTextStyle } from '../textStyles';
import { createSectionHeadingRow } from './createSectionHeadingRow';

/** An entry of the queue from which pages are filled. */
export class LayoutItem {
  private readonly modulesBySpan: Module[][] = [];

  constructor(
    private readonly context: LayoutContext,
    readonly kind: 'heading' | 'lead' | 'article' | 'continuation',
    readonly section: ArticleSection,
    /** Null for a heading. */
    readonly article: Article | null,
    private readonly createTemplates: (span: number) => Template[],
  ) {}

  /** Returns the item's modules across `span` columns, in ascending order of cost, with no height limit. */
  getModules(span: number): Module[] {
    return (this.modulesBySpan[span] ??= selectLowestCost(
      this.createTemplates(span).map((template) => createModule(this.context, template)),
      Infinity,
    ));
  }

  /** Whether the item is a later part of a picture story, which follows the part before it directly. */
  get isAttached(): boolean {
    return this.kind === 'article' && this.article?.sequence === 'next';
  }

  sharesThreadWith(other: LayoutItem): boolean {
    const threadId = this.article?.threadId;
    return threadId !== undefined && threadId === other.article?.threadId;
  }

  /** Whether both items are in one thread or have one author, and so keep their order. */
  keepsOrderWith(other: LayoutItem): boolean {
    if (this.sharesThreadWith(other)) return true;
    const otherPosts = other.article?.posts ?? [];
    return (this.article?.posts ?? []).some(
      ({ authorId }) => authorId !== '' && otherPosts.some((post) => post.authorId === authorId),
    );
  }
}

export function createArticleItem(
  context: LayoutContext,
  section: ArticleSection,
  article: Article,
  isLead: boolean,
): LayoutItem {
  const parts = new ArticleParts(context, article, isLead);
  return new LayoutItem(context, isLead ? 'lead' : 'article', section, article, (span) =>
    listTemplates(parts, span),
  );
}

export function createHeadingItem(context: LayoutContext, section: ArticleSection): LayoutItem {
  const { width } = context.frame;
  return new LayoutItem(context, 'heading', section, null, (span) => [
    { ...EMPTY_TEMPLATE, span, width, upperRows: [createSectionHeadingRow(context, section)] },
  ]);
}

/** Names the article that continues, and the previous page. */
export function createContinuedFromRow(
  context: LayoutContext,
  article: Article | null,
  width: number,
): Row {
  const align = article && isCenteredNotice(article) ? 'center' : 'left';
  const style = createCaptionStyle(context, { align });
  const title = (article?.headline ?? article?.kicker)?.text ?? '';
  const titleSize = context.bodySize * context.style.headlineScale;
  const { lineHeight } = style;
  const headlineStyle =
    article?.tone === 'serious'
      ? createTextStyle(context, 'bold', context.bodySize)
      : createHeadlineStyle(context, 'headline', titleSize);
  const titleStyle = { ...headlineStyle, lineHeight, align } as const;
  const hasTitle = title !== '' && measureLine(title, titleStyle) <= width;
  return {
    height: lineHeight * (hasTitle ? 2 : 1),
    spaceBefore: 0,
    keepsWithNext: true,
    draw(builder, x, y) {
      const label = context.text.formatContinuedFrom(builder.page.number - 1);
      if (hasTitle) builder.addLabel(title, titleStyle, { x, y, width });
      builder.addLabel(label, style, { x, y: y + (hasTitle ? lineHeight : 0), width });
    },
  };
}

/** The remainder of a split article. Text that was broken for one page column fits any span. */
export function createContinuationItem(
  context: LayoutContext,
  { section, article }: LayoutItem,
  remainder: Template,
): LayoutItem {
  const { columnWidth, upperRows, figure, lowerRows, padding } = remainder;
  const isBodyOnly = upperRows.length + lowerRows.length === 0 && !figure;
  const isOnGrid = isBodyOnly && Math.abs(columnWidth - getSpanWidth(context, 1)) < EPSILON;
  const hasLabel = isBodyOnly && getContinuedLabelHeight(context) > 0;
  return new LayoutItem(context, 'continuation', section, article, (span) => {
    const canChangeSpan = isOnGrid && context.isWide && !article?.sequence;
    if (span !== remainder.span && !canChangeSpan) return [];
    const width = getSpanWidth(context, span);
    const labelWidth = width - 2 * padding.x;
    const rows = hasLabel ? [createContinuedFromRow(context, article, labelWidth)] : upperRows;
    const columns = isOnGrid ? createColumns(context, span, columnWidth) : remainder.columns;
    return [{ ...remainder, span, width, upperRows: rows, columns }];
  });
}
