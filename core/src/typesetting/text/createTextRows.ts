import { FONTS } from '../fonts';
import type { TapTarget } from '../Page';
import { NO_INDENT } from './breakLines';
import { createLine, getBaselineOffset, measureLine } from './createLine';
import { createNativeRows, getNativeAlign } from './createNativeRows';
import { canHyphenate } from './findHyphenIndexes';
import { measureText } from './measureText';
import { breakParagraph, createLineRows, type LineOptions } from './Paragraph';
import type { Passage } from './Passage';
import { decorateFirstRow, decorateRow, type Row } from './Row';
import { getMinLeading, needsNativeLayout } from './scripts';
import { NO_SPANS, sliceSpans } from './spans';
import { getRaggedStyle, type TextStyle } from './TextStyle';

export interface TextRowOptions extends LineOptions {
  target?: TapTarget;
}

export interface DropCap {
  lineCount: number;
  /** Accepts a line beside the drop cap that cannot be justified. */
  allowsShortLine: boolean;
  getCapStyle(fontSize: number): TextStyle;
}

/** A capital that starts a Latin, Greek or Cyrillic word, or that is a word with more text after it. */
const DROP_CAP_OPENING = /^(\p{Lu})(?:(?=[A-Za-zÀ-ÖØ-öø-ʯΆΈ-ԯḀ-ῼ'’])| (?=.))/u;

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

function createPassageRows(
  passage: Passage,
  baseStyle: TextStyle,
  width: number,
  options: TextRowOptions,
): Row[] {
  const { indent = NO_INDENT, inset = 0 } = options;
  const style = getPassageStyle(passage, baseStyle);
  return needsNativeLayout(passage.text)
    ? createNativeRows(passage, style, width, inset)
    : createLineRows(breakParagraph(passage, style, width - inset, indent), width, options);
}

/** Returns null if the passage has no signature, or if that can end the last line of its text. */
function createSeparatelySignedRows(
  passage: Passage,
  style: TextStyle,
  width: number,
  options: TextRowOptions,
): Row[] | null {
  const signature = passage.spans?.find((span) => span.isSignature);
  if (!signature) return null;
  const { start } = signature;
  const text = passage.text.slice(0, start).trimEnd();
  if (!style.breaksBeforeSignature && !needsNativeLayout(text) && !needsNativeLayout(passage.text))
    return null;
  const { inset = 0 } = options;
  const spans = passage.spans?.filter((span) => span !== signature);
  const textRows = createPassageRows({ ...passage, text, spans }, style, width, options);
  const signatureStyle = { ...style, align: getNativeAlign(text, style) };
  const paragraph = breakParagraph(passage, signatureStyle, width - inset, NO_INDENT, start);
  return [...textRows, ...createLineRows(paragraph, width, { inset }, start)];
}

/** Returns a row for each line of `passage`. Lines are spaced only when they are drawn. */
export function createTextRows(
  passage: Passage | null,
  style: TextStyle,
  width: number,
  options: TextRowOptions = {},
): Row[] {
  if (!passage) return [];
  const rows =
    createSeparatelySignedRows(passage, style, width, options) ??
    createPassageRows(passage, style, width, options);
  return options.target ? addTapTarget(rows, options.target, passage, width) : rows;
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
  const [prefix, initial] = DROP_CAP_OPENING.exec(passage.text) ?? [];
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
