import type { Block, BlockRole, TextBlock } from '../articles/Article';
import { drawIcon } from '../figures/icons';
import type { LayoutContext } from '../LayoutContext';
import { measureLine } from '../text/createLine';
import { createTextRows } from '../text/createTextRows';
import { decorateFirstRow, decorateRow, type Row } from '../text/Row';
import { getDirection, needsNativeLayout } from '../text/scripts';
import type { TextStyle } from '../text/TextStyle';

const MAX_LETTER_WIDTH_EM = 34;
const BULLET = '•';
const BLOCK_ICONS: Partial<Record<BlockRole, 'dot' | 'heart'>> = { bullet: 'dot', hearts: 'heart' };
const ICON_INSET_EM = 1.15;
const MARKER_GAP_EM = 0.35;
/** A narrower marker, such as a single digit, still gets this width. */
const MIN_MARKER_WIDTH_EM = 0.9;

export function isListItem({ marker, role }: TextBlock): boolean {
  return marker !== undefined || role in BLOCK_ICONS;
}

/** Returns the width of the widest marker among `blocks`, so that their texts align. */
function getMarkerWidth(blocks: readonly Block[], style: TextStyle): number {
  const widths = blocks.map((block) =>
    block.kind === 'text' && block.marker ? measureLine(block.marker, style) : 0,
  );
  return Math.ceil(Math.max(MIN_MARKER_WIDTH_EM * style.fontSize, ...widths));
}

/** Returns a list item, ragged, with its marker or icon in a hanging indent. `blocks` are its article's. */
export function createListItemRows(
  context: LayoutContext,
  { passage, marker = '', role }: TextBlock,
  blocks: readonly Block[],
  blockStyle: TextStyle,
  width: number,
): Row[] {
  const style: TextStyle = { ...blockStyle, align: 'left', isHyphenated: false };
  const { fontSize } = style;
  const icon = marker === BULLET ? 'dot' : BLOCK_ICONS[role];
  const isRightToLeft = getDirection(passage.text) === 'rtl';
  const markerStyle: TextStyle = {
    ...style,
    fontId: context.style.fonts.bold,
    color: 'accent',
    align: isRightToLeft ? 'left' : 'right',
  };
  const markerWidth = icon ? 0.85 * fontSize : getMarkerWidth(blocks, markerStyle);
  const inset = icon ? ICON_INSET_EM * fontSize : markerWidth + MARKER_GAP_EM * fontSize;
  const rows = isRightToLeft
    ? createTextRows(passage, style, width - inset)
    : createTextRows(passage, style, width, { inset });
  const lineHeight = rows[0]?.height ?? style.lineHeight;
  return decorateFirstRow(rows, (builder, rowX, y) => {
    const x = isRightToLeft ? rowX + width - markerWidth : rowX;
    const iconTop = y + (lineHeight - markerWidth) / 2;
    if (icon) drawIcon(builder, icon, { x, y: iconTop, size: markerWidth }, 'accent');
    else builder.addLabel(marker, { ...markerStyle, lineHeight }, { x, y, width: markerWidth });
  });
}

/** Returns a line of verse. What exceeds `width` is indented, so that it does not read as a new line. */
export function createVerseRows({ passage }: TextBlock, style: TextStyle, width: number): Row[] {
  if (style.align !== 'left' || needsNativeLayout(passage.text)) {
    return createTextRows(passage, style, width);
  }
  const inset = style.fontSize;
  return createTextRows(passage, style, width, { inset, indent: { width: -inset, lineCount: 1 } });
}

/** A letter under its story is inset behind a rule. Across a page, its lines stay short enough to read. */
export function createLetterRows({ passage }: TextBlock, style: TextStyle, width: number): Row[] {
  const inset = 0.8 * style.fontSize;
  const textWidth = Math.min(width, MAX_LETTER_WIDTH_EM * style.fontSize);
  return createTextRows(passage, style, textWidth, { inset }).map((row) =>
    decorateRow(row, (builder, x, y) => builder.addRect(x, y, 1.5, row.height, 'rule')),
  );
}
