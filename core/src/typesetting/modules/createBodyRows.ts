import type { Article, Block, BlockRole, TextBlock } from '../articles/Article';
import { drawIcon } from '../figures/icons';
import type { LayoutContext } from '../LayoutContext';
import { createDropCapRows, createTextRows } from '../text/createTextRows';
import { addSpaceBefore, decorateFirstRow, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';
import { createHeadlineStyle } from '../textStyles';
import { createBodyStyle, getBlockStyle } from './blockStyles';
import { createBarRows, createLinkRows } from './createEntryRows';
import { createTableRows } from './createTableRows';

export interface BodyFormat {
  width: number;
  /** Multiplies the body size. Enlarged text is ragged. */
  scale: number;
  hasDropCap: boolean;
}

/** A line shorter than this is an item of a list or a verse, so the next line gets no indent. */
const MIN_PROSE_LENGTH = 60;
const MIN_THREE_LINE_CAP_LENGTH = 130;
/** A clue, an answer or a caption of up to this many lines stays in one column. */
const MAX_UNBROKEN_ROW_COUNT = 4;
const BLOCK_ICONS: Partial<Record<BlockRole, 'dot' | 'heart'>> = { bullet: 'dot', hearts: 'heart' };

/** Rows with a hanging indent, which holds their marker or icon. */
function createHangingRows(
  context: LayoutContext,
  { passage, marker = '', role }: TextBlock,
  style: TextStyle,
  width: number,
): Row[] {
  const icon = BLOCK_ICONS[role];
  const inset = style.fontSize * (icon ? 1.15 : 1.6);
  const markerStyle = {
    ...style,
    fontId: context.style.fonts.bold,
    color: 'accent',
    align: 'right',
  } as const;
  return decorateFirstRow(createTextRows(passage, style, width, { inset }), (builder, x, y) => {
    const size = 0.85 * style.fontSize;
    if (icon) drawIcon(builder, icon, { x, y: y + (style.lineHeight - size) / 2, size }, 'accent');
    else builder.addLabel(marker, markerStyle, { x, y, width: inset - 0.35 * style.fontSize });
  });
}

function createDropCapBlockRows(
  context: LayoutContext,
  { passage }: TextBlock,
  style: TextStyle,
  width: number,
): Row[] | null {
  if (style.align === 'center') return null;
  const getCapStyle = (size: number) =>
    createHeadlineStyle(context, 'leadHeadline', size, { color: 'accent' });
  const createRows = (lineCount: number, allowsShortLine: boolean) =>
    createDropCapRows(passage, style, width, { lineCount, allowsShortLine, getCapStyle });
  const allowsThreeLines =
    style.align === 'justify' &&
    width > 14 * style.fontSize &&
    passage.text.length >= MIN_THREE_LINE_CAP_LENGTH;
  return (allowsThreeLines ? createRows(3, false) : null) ?? createRows(2, true);
}

function createTextBlockRows(
  context: LayoutContext,
  block: TextBlock,
  previous: Block | undefined,
  bodyStyle: TextStyle,
  width: number,
): Row[] {
  const { role, passage, target, marker } = block;
  const style = getBlockStyle(context, role, bodyStyle);
  const followsProse =
    role === 'body' &&
    marker === undefined &&
    previous?.kind === 'text' &&
    previous.role === 'body' &&
    previous.passage.text.length >= MIN_PROSE_LENGTH;
  if (followsProse && style.align === 'justify') {
    const indent = { width: style.fontSize, lineCount: 1 };
    return createTextRows(passage, style, width, { indent });
  }
  const rows =
    marker !== undefined || BLOCK_ICONS[role]
      ? createHangingRows(context, block, style, width)
      : createTextRows(passage, style, width, { target });
  const isUnbreakable = style.align !== 'justify' && rows.length <= MAX_UNBROKEN_ROW_COUNT;
  rows.forEach((row, index) => {
    const isLast = index === rows.length - 1;
    row.keepsWithNext ||= isLast
      ? Boolean(block.keepsWithNext) || role === 'strong'
      : isUnbreakable;
  });
  if (!block.isSpaced && !followsProse) return rows;
  return addSpaceBefore(rows, bodyStyle.lineHeight * (style.align === 'justify' ? 1 : 0.45));
}

/** Returns the rows of all the article's blocks for one column width. */
export function createBodyRows(
  context: LayoutContext,
  article: Article,
  { width, scale, hasDropCap }: BodyFormat,
): Row[] {
  const bodyStyle = createBodyStyle(context, article, scale);
  const medium = context.isScreen ? 'screen' : 'print';
  return article.blocks.flatMap((block, index) => {
    if (block.kind === 'bar') return createBarRows(context, block, bodyStyle, width);
    if (block.kind === 'link') return createLinkRows(context, block, width);
    if (block.kind === 'table') return createTableRows(context, block, width);
    if (block.medium && block.medium !== medium) return [];
    const dropCapRows =
      hasDropCap && index === 0 && createDropCapBlockRows(context, block, bodyStyle, width);
    const previous = article.blocks[index - 1];
    return dropCapRows || createTextBlockRows(context, block, previous, bodyStyle, width);
  });
}
