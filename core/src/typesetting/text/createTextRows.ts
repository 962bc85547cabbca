import { FONTS } from '../fonts';
import type { LineBox, LineElement, Rect, TapTarget } from '../Page';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { JUSTIFICATION } from '../tuning';
import { breakLines, NO_INDENT, type BrokenLine, type Indent } from './breakLines';
import { createLine, createStyledLine, getBaselineOffset, measureLine } from './createLine';
import { createNativeRows } from './createNativeRows';
import { canHyphenate } from './hyphenateWord';
import { measureText } from './measureText';
import type { Passage } from './Passage';
import { decorateFirstRow, decorateRow, type Row } from './Row';
import { getMinLeading, needsNativeLayout } from './scripts';
import { NO_SPANS, sliceSpans, splitStyledText } from './spans';
import { getRaggedStyle, type TextStyle } from './TextStyle';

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

/** A passage, broken into lines. A drop cap draws what precedes the first line. */
interface Paragraph {
  passage: Passage;
  style: TextStyle;
  lines: BrokenLine[];
}

/** From the baseline down to a link's underline, in em. */
const UNDERLINE_OFFSET = 0.14;

/** Returns `style` for the passage's language and script. It is ragged if it cannot be hyphenated. */
export function getPassageStyle(passage: Passage, style: TextStyle): TextStyle {
  const { text, language = style.language } = passage;
  const minLineHeight = getMinLeading(text, style.isHeading) * style.fontSize;
  if (language === style.language && minLineHeight <= style.lineHeight) return style;
  return {
    ...(canHyphenate(language) && !needsNativeLayout(text) ? style : getRaggedStyle(style)),
    language,
    lineHeight: Math.max(style.lineHeight, minLineHeight),
  };
}

/** Text that leaves many justified lines short, such as a list of names, is ragged throughout. */
function breakParagraph(
  passage: Passage,
  style: TextStyle,
  width: number,
  indent: Indent,
  start = 0,
): Paragraph {
  const text = passage.text.slice(start);
  const spans = sliceSpans(passage.spans ?? NO_SPANS, start, passage.text.length);
  const lines = breakLines(text, style, width, { indent, spans });
  const shortLineCount = lines.filter((line) => line.isShort).length;
  if (shortLineCount > Math.max(1, JUSTIFICATION.maxShortLineRatio * lines.length)) {
    return breakParagraph(passage, { ...style, align: 'left' }, width, indent, start);
  }
  if (start === 0) return { passage, style, lines };
  const shiftLine = (line: BrokenLine) => ({
    ...line,
    start: line.start + start,
    end: line.end + start,
  });
  return { passage, style, lines: lines.map(shiftLine) };
}

function drawLink(
  builder: PageBuilder,
  link: LineElement,
  url: string,
  row: Pick<Rect, 'y' | 'height'>,
) {
  const { x, width, baseline, fontSize, color } = link;
  builder.addRect(x, baseline + UNDERLINE_OFFSET * fontSize, width, HAIRLINE, color);
  const label = url.replace(/^\w+:\/*/, '');
  builder.addRegion({ kind: 'url', url }, label, { ...row, x, width });
}

function drawLine(
  builder: PageBuilder,
  { passage, style, lines }: Paragraph,
  line: BrokenLine,
  box: LineBox,
): void {
  const hyphen = line.hasHyphen ? '-' : '';
  const text = passage.text.slice(line.start, line.end) + hyphen;
  const isJustified = style.align === 'justify' && line !== lines.at(-1);
  // The hyphen has the format of the letter that follows it.
  const spans = sliceSpans(passage.spans ?? NO_SPANS, line.start, line.end + hyphen.length);
  if (spans.length === 0) {
    builder.page.elements.push(createLine(text, style, box, isJustified));
    return;
  }
  const parts = splitStyledText(text, spans, style);
  createStyledLine(parts, style, box, isJustified).forEach((element, index) => {
    builder.page.elements.push(element);
    const url = parts[index]?.url;
    if (url) drawLink(builder, element, url, { y: box.y, height: style.lineHeight });
  });
}

function createLineRows(
  paragraph: Paragraph,
  width: number,
  { indent = NO_INDENT, inset = 0 }: TextRowOptions,
): Row[] {
  const { passage, style, lines } = paragraph;
  const height = style.lineHeight;
  return lines.map((line, index) => ({
    height,
    spaceBefore: 0,
    keepsWithNext: style.isHeading || index < indent.lineCount - 1,
    endsInWord: line.hasHyphen,
    draw(builder, x, y) {
      const offset = inset + (index < indent.lineCount ? indent.width : 0);
      drawLine(builder, paragraph, line, { x: x + offset, y, width: width - offset });
      const rect = { x, y, width, height };
      builder.addParagraph(passage, index === 0 ? 0 : line.start, line.end, rect, style.isHeading);
    },
  }));
}

/** Returns a row for each line of `passage`. Lines are spaced only when they are drawn. */
export function createTextRows(
  passage: Passage | null,
  baseStyle: TextStyle,
  width: number,
  options: TextRowOptions = {},
): Row[] {
  if (!passage) return [];
  const { target, indent = NO_INDENT, inset = 0 } = options;
  const style = getPassageStyle(passage, baseStyle);
  const rows = needsNativeLayout(passage.text)
    ? createNativeRows(passage, style, width, inset)
    : createLineRows(breakParagraph(passage, style, width - inset, indent), width, options);
  return target ? addTapTarget(rows, target, passage, width) : rows;
}

/** Makes `rows` a tap region, under the links in them. */
export function addTapTarget(rows: Row[], target: TapTarget, { text }: Passage, width: number) {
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
  baseStyle: TextStyle,
  width: number,
  { lineCount, allowsShortLine, getCapStyle }: DropCap,
): Row[] | null {
  const style = getPassageStyle(passage, baseStyle);
  const [prefix, initial] = /^(\p{Lu})(?:(?=[\p{L}'’])| (?=.))/u.exec(passage.text) ?? [];
  const { fontId } = getCapStyle(style.fontSize);
  if (!prefix || !initial || measureText(initial, fontId) === null) return null;
  if (passage.spans?.[0]?.start === 0 || needsNativeLayout(passage.text)) return null;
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
  const paragraph = breakParagraph(passage, style, width, indent, prefix.length);
  const { lines } = paragraph;
  const leavesShortLine = lines.slice(0, indent.lineCount).some((line) => line.isShort);
  if (lines.length < indent.lineCount || (leavesShortLine && !allowsShortLine)) return null;
  return decorateFirstRow(createLineRows(paragraph, width, { indent }), (builder, x, y) => {
    const top = y + lastLineTop + getBaselineOffset(style) - getBaselineOffset(capStyle);
    builder.page.elements.push(createLine(initial, capStyle, { x, y: top, width }));
  });
}

/** Returns the widths in points of `passage` on one line, and of its widest word. */
export function measurePassage({ text, spans = NO_SPANS }: Passage, style: TextStyle) {
  const ratio = needsNativeLayout(text) ? style.nativeWidthRatio : 1;
  const wordWidths = Array.from(text.matchAll(/[^ ]+/g), ({ 0: word, index }) =>
    measureLine(word, style, sliceSpans(spans, index, index + word.length)),
  );
  const width = measureLine(text, style, spans);
  return { width: width / ratio, wordWidth: Math.max(...wordWidths) / ratio };
}
