import { FONTS } from '../fonts';
import type { TapTarget } from '../Page';
import { breakLines, NO_INDENT, type BrokenLine, type Indent } from './breakLines';
import { createLine, getBaselineOffset, measureLine } from './createLine';
import { measureText } from './measureText';
import type { Passage } from './Passage';
import { decorateFirstRow, decorateRow, type Row } from './Row';
import { needsShaping } from './scripts';
import type { TextStyle } from './TextStyle';

export interface TextRowOptions {
  indent?: Indent;
  /** Moves every line to the right, within the width. */
  inset?: number;
  target?: TapTarget;
}

export interface DropCap {
  lineCount: number;
  /** Accepts a line beside the drop cap that cannot be justified. */
  allowsShortLine: boolean;
  getCapStyle(fontSize: number): TextStyle;
}

/** Shaped scripts have tall marks, and their widths are estimates. */
const SHAPED_LEADING = 1.55;
const SHAPED_WIDTH_RATIO = 0.92;

function createShapedRows(passage: Passage, style: TextStyle, width: number, inset: number): Row[] {
  const shapedStyle: TextStyle = {
    ...style,
    lineHeight: Math.max(style.lineHeight, SHAPED_LEADING * style.fontSize),
    align: style.align === 'justify' ? 'left' : style.align,
    tracking: 0,
    isHyphenated: false,
  };
  const lineWidth = width - inset;
  return breakLines(passage.text, shapedStyle, lineWidth * SHAPED_WIDTH_RATIO).map((line) => ({
    height: shapedStyle.lineHeight,
    spaceBefore: 0,
    keepsWithNext: style.isHeading,
    draw(builder, x, y) {
      const box = { x: x + inset, y, width: lineWidth };
      builder.addNativeLine(passage, line.start, line.end, shapedStyle, box);
    },
  }));
}

/** `lines` index the passage's text from `start`; a drop cap draws what precedes that. */
function createLineRows(
  passage: Passage,
  style: TextStyle,
  width: number,
  lines: BrokenLine[],
  { indent = NO_INDENT, inset = 0, start = 0 }: TextRowOptions & { start?: number },
): Row[] {
  const text = passage.text.slice(start);
  const height = style.lineHeight;
  return lines.map((line, index) => ({
    height,
    spaceBefore: 0,
    keepsWithNext: style.isHeading || index < indent.lineCount - 1,
    draw(builder, x, y) {
      const offset = inset + (index < indent.lineCount ? indent.width : 0);
      const lineText = text.slice(line.start, line.end) + (line.hasHyphen ? '-' : '');
      const box = { x: x + offset, y, width: width - offset };
      const isJustified = style.align === 'justify' && index < lines.length - 1;
      builder.page.elements.push(createLine(lineText, style, box, isJustified));
      const passageStart = index === 0 ? 0 : start + line.start;
      const rect = { x, y, width, height };
      builder.addParagraph(passage, passageStart, start + line.end, rect, style.isHeading);
    },
  }));
}

/** Returns a row for each line of `passage`. Lines are spaced only when they are drawn. */
export function createTextRows(
  passage: Passage | null,
  style: TextStyle,
  width: number,
  options: TextRowOptions = {},
): Row[] {
  if (!passage) return [];
  const { text } = passage;
  const { target, indent, inset = 0 } = options;
  const lines = needsShaping(text) ? null : breakLines(text, style, width - inset, indent);
  const rows = lines
    ? createLineRows(passage, style, width, lines, options)
    : createShapedRows(passage, style, width, inset);
  if (!target) return rows;
  return rows.map((row) =>
    decorateRow(row, (builder, x, y) =>
      builder.addRegion(target, text, { x, y, width, height: row.height }),
    ),
  );
}

/**
 * Returns `passage` with a drop cap `lineCount` lines high, or null if it has too few lines or does
 * not start with a plain capital letter.
 */
export function createDropCapRows(
  passage: Passage,
  style: TextStyle,
  width: number,
  { lineCount, allowsShortLine, getCapStyle }: DropCap,
): Row[] | null {
  const [prefix, initial] = /^(\p{Lu})(?:(?=[\p{L}'’])| (?=.))/u.exec(passage.text) ?? [];
  const { fontId } = getCapStyle(style.fontSize);
  if (!prefix || !initial || measureText(initial, fontId) === null) return null;
  if (needsShaping(passage.text)) return null;
  const lastLineTop = (lineCount - 1) * style.lineHeight;
  const capHeight = lastLineTop + FONTS[style.fontId].capHeight * style.fontSize;
  const capStyle = getCapStyle(capHeight / FONTS[fontId].capHeight);
  const capWidth = measureLine(initial, capStyle);
  if (capWidth > 0.4 * width) return null;
  const hasDescender = /[JQÇŞ]/.test(initial);
  const indent = {
    width: capWidth + 0.3 * style.fontSize,
    lineCount: lineCount + (hasDescender ? 1 : 0),
  };
  const start = prefix.length;
  const lines = breakLines(passage.text.slice(start), style, width, indent);
  const leavesShortLine = lines.slice(0, indent.lineCount).some((line) => line.isShort);
  if (lines.length < indent.lineCount || (leavesShortLine && !allowsShortLine)) return null;
  const rows = createLineRows(passage, style, width, lines, { indent, start });
  return decorateFirstRow(rows, (builder, x, y) => {
    const top = y + lastLineTop + getBaselineOffset(style) - getBaselineOffset(capStyle);
    builder.page.elements.push(createLine(initial, capStyle, { x, y: top, width }));
  });
}

/** Returns the widths in points of `passage` on one line, and of its widest word. */
export function measurePassage({ text }: Passage, style: TextStyle) {
  const wordWidths = text.split(' ').map((word) => measureLine(word, style));
  return { width: measureLine(text, style), wordWidth: Math.max(...wordWidths) };
}
