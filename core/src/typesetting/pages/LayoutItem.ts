import { EPSILON, takeCheapest } from '../arithmetic';
import type { Article, ArticleSection } from '../articles/Article';
import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { ArticleParts } from '../modules/ArticleParts';
import { createColumns, listTemplates } from '../modules/listTemplates';
import { createModule, type Module } from '../modules/Module';
import type { Row } from '../modules/Row';

import { getJumpLineHeight } from '../modules/splitTemplate';
import { EMPTY_TEMPLATE, type Template } from '../modules/Template';
import { createCaptionStyle, createHeadlineStyle } from '../textStyles';
import { createSectionHeadRow } from './createSectionHeadRow';

/** An entry of the queue from which pages are filled. */
export class LayoutItem {
  private readonly modulesBySpan: Module[][] = [];

  constructor(
    private readonly context: LayoutContext,
    readonly kind: 'heading' | 'lead' | 'article' | 'continuation',
    readonly section: ArticleSection,
    /** Null for a heading. */
    readonly article: Article | null,
    private readonly listOwnTemplates: (span: number) => Template[],
  ) {}

  /** Returns the item's modules across `span` columns, cheapest first, however tall they are. */
  getModules(span: number): Module[] {
    return (this.modulesBySpan[span] ??= takeCheapest(
      this.listOwnTemplates(span).map((template) => createModule(this.context, template)),
      Infinity,
    ));
  }
}

/** A comic whose captioned panels do not fit the page prints as drawings above its lines. */
function fitComic(context: LayoutContext, article: Article): Article {
  const { figure } = article;
  if (figure?.kind !== 'comic') return article;
  if (new ArticleParts(context, article, false).getFigures(context.frame.width).length > 0)
    return article;
  const { photos, postId, captions } = figure;
  return {
    ...article,
    figure: { kind: 'photos', photos, postId, isDrawing: true },
    blocks: [
      ...captions.map((passage) => ({ kind: 'text', role: 'body', passage }) as const),
      ...article.blocks,
    ],
  };
}

export function createArticleItem(
  context: LayoutContext,
  section: ArticleSection,
  article: Article,
  isLead: boolean,
): LayoutItem {
  const parts = new ArticleParts(context, fitComic(context, article), isLead);
  return new LayoutItem(context, isLead ? 'lead' : 'article', section, article, (span) =>
    listTemplates(parts, span),
  );
}

export function createHeadingItem(context: LayoutContext, section: ArticleSection): LayoutItem {
  const { width } = context.frame;
  return new LayoutItem(context, 'heading', section, null, (span) => [
    {
      ...EMPTY_TEMPLATE,
      span,
      width,
      head: [createSectionHeadRow(context, section)],
    },
  ]);
}

/** Names the article and the page on which it started. */
function createContinuedRow(context: LayoutContext, article: Article | null, width: number): Row {
  const style = createCaptionStyle(context);
  const title = (article?.headline ?? article?.kicker)?.text ?? '';
  const titleSize = context.bodySize * context.style.headlineScale;
  const titleStyle = {
    ...createHeadlineStyle(context, 'headline', titleSize),
    lineHeight: style.lineHeight,
  };
  const hasTitle = title !== '' && width > 14 * context.bodySize;
  return {
    height: style.lineHeight * (hasTitle ? 2 : 1),
    spaceBefore: 0,
    keepsWithNext: true,
    draw(builder, x, y) {
      const label = context.text.formatContinuedFrom(builder.page.number - 1);
      if (hasTitle) builder.addLabel(title, titleStyle, { x, y, width });
      builder.addLabel(label, style, { x, y: y + (hasTitle ? style.lineHeight : 0), width });
    },
  };
}

/** The rest of a split article. Text that was broken for one page column can take any span. */
export function createContinuationItem(
  context: LayoutContext,
  { section, article }: LayoutItem,
  remainder: Template,
): LayoutItem {
  const { columnWidth, head, figure, subhead, padding } = remainder;
  const isBodyOnly = head.length + subhead.length === 0 && !figure;
  const isOnGrid = isBodyOnly && Math.abs(columnWidth - getSpanWidth(context, 1)) < EPSILON;
  const hasLabel = isBodyOnly && getJumpLineHeight(context) > 0;
  return new LayoutItem(context, 'continuation', section, article, (span) => {
    if (span !== remainder.span && (!isOnGrid || context.columnCount < 3)) return [];
    const width = getSpanWidth(context, span);
    return [
      {
        ...remainder,
        span,
        width,
        head: hasLabel ? [createContinuedRow(context, article, width - 2 * padding.x)] : head,
        columns: isOnGrid ? createColumns(context, span, columnWidth) : remainder.columns,
      },
    ];
  });
}
