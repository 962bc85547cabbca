import { range } from 'es-toolkit/math/range';

import type { Block } from '../articles/Article';
import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { BODY_LENGTHS, MIN_ROWS_PER_COLUMN, PENALTIES } from '../tuning';
import type { ArticleParts } from './ArticleParts';
import { isCenteredNotice } from './blockStyles';
import { getNaturalTableWidth } from './createTableRows';
import type { Column, Template } from './Template';

export type BodyLayout = Pick<Template, 'body' | 'columns' | 'columnWidth' | 'penalty'>;

export function createColumns(context: LayoutContext, count: number, width: number): Column[] {
  return range(count).map((index) => ({
    x: index * (width + context.gutter),
    isUnderFigure: true,
  }));
}

/** Returns a penalty that increases with the share of `span` columns that the text leaves empty. */
function getSparseTextPenalty({ article, textLength }: ArticleParts, span: number): number {
  const { withFigure, story, other } = PENALTIES.sparseText;
  if (article.figure) return withFigure;
  const hasOnlyShortLines =
    article.blocks.length > 2 &&
    article.blocks.every(
      (block) => block.kind === 'text' && block.passage.text.length <= BODY_LENGTHS.maxShortLine,
    );
  if (hasOnlyShortLines) return (span - 1) * PENALTIES.shortLines;
  const emptyRatio = Math.max(0, 1 - textLength / (span * BODY_LENGTHS.fullColumn));
  return span * emptyRatio * (article.variant === 'story' ? story : other);
}

function countAnswers(blocks: Block[]): number {
  const answerIds = blocks.flatMap((block) =>
    block.kind === 'text' && block.target?.kind === 'answer' ? block.target.answerId : [],
  );
  return new Set(answerIds).size;
}

/** Returns the body in page columns, in one wide column, or both ways. */
export function listBodyLayouts(parts: ArticleParts, span: number, width: number): BodyLayout[] {
  const { context, article, textLength, tables, isLead, isRunningText } = parts;
  const { variant, blocks, figure } = article;
  const createLayout = (columnCount: number, isEnlarged: boolean, penalty = 0): BodyLayout => {
    const columnWidth = getSpanWidth(context, 1, width, columnCount);
    const columns = createColumns(context, columnCount, columnWidth);
    return { body: parts.getBodyRows(columnWidth, isEnlarged), columns, columnWidth, penalty };
  };
  if (context.columnCount === 1) return [createLayout(1, !isRunningText && tables.length === 0)];
  if (tables.length > 0) {
    const isNarrow = tables.some((table) => getNaturalTableWidth(context, table) > width);
    const penalty = isNarrow ? PENALTIES.narrowTable : getSparseTextPenalty(parts, span);
    return [createLayout(1, false, penalty)];
  }
  if (variant === 'notice') {
    return [createLayout(context.isWide && !isCenteredNotice(article) ? 2 : 1, false)];
  }
  if (span === 1 || variant === 'quote') {
    return [createLayout(1, false)];
  }
  const sparsePenalty = getSparseTextPenalty(parts, span);
  const entryCount = variant === 'briefs' ? article.posts.length : countAnswers(blocks);
  if (variant === 'briefs' || entryCount >= span) {
    return [createLayout(Math.min(span, entryCount), false, sparsePenalty)];
  }
  if (variant === 'series' || variant === 'short') return [createLayout(1, true, sparsePenalty)];

  const multiColumnLayout = createLayout(span, false, sparsePenalty / 2);
  if (parts.columnPhotos) return [multiColumnLayout];
  const hasEnoughRows = multiColumnLayout.body.length >= MIN_ROWS_PER_COLUMN * span;
  const isLeadWithoutPhoto = isLead && !figure && !context.isScreen;
  const canEnlarge = textLength <= BODY_LENGTHS.maxShort && (!isRunningText || isLeadWithoutPhoto);
  if (hasEnoughRows && !canEnlarge) return [multiColumnLayout];
  const wideLayout = createLayout(1, true, sparsePenalty);
  return hasEnoughRows ? [multiColumnLayout, wideLayout] : [wideLayout];
}
