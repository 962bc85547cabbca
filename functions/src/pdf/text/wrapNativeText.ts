import type { NativeTextElement } from '@inkfold/core/typesetting/Page';
import { hasUnspacedScript } from '@inkfold/core/typesetting/text/scripts';
import { sliceSpans } from '@inkfold/core/typesetting/text/spans';
import { LineBreaker } from 'linebreak';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { shapeText, sumWidths, type ShapedSegment } from './shapeText';

export interface WrappedText {
  lines: ShapedSegment[][];
  fontSize: number;
  lineHeight: number;
}

interface TextRange {
  start: number;
  end: number;
}

/** The text between two break opportunities. Widths are in em, with and without a trailing space. */
interface Word extends TextRange {
  width: number;
  trimmedWidth: number;
}

type ShapeRange = (range: TextRange) => ShapedSegment[];

/** The Thai and Lao signs for repetition and abbreviation, which stay with their word. */
const TRAILING_SIGN = /^[\u0e2f\u0e46\u0eaf\u0ec6]/;
const SHRINK_FACTOR = 0.97;
const ROUNDING_TOLERANCE = 0.01;

/** Returns the starts of the words that ICU's dictionaries find within text without spaces. */
function listDictionaryBreaks(text: string): number[] {
  if (!hasUnspacedScript(text)) return [];
  return Array.from(new Intl.Segmenter('th', { granularity: 'word' }).segment(text))
    .filter(({ index, isWordLike }) => isWordLike && hasUnspacedScript(text.charAt(index - 1)))
    .filter(({ segment }) => !TRAILING_SIGN.test(segment))
    .map(({ index }) => index);
}

function splitAtBreaks(text: string): TextRange[] {
  let end = 0;
  const legalBreaks = Array.from(
    new LineBreaker(text),
    ({ substring }) => (end += substring.length),
  );
  const ends = [...new Set([...legalBreaks, ...listDictionaryBreaks(text)])];
  ends.sort((first, second) => first - second);
  return ends.map((rangeEnd, index) => ({ start: ends[index - 1] ?? 0, end: rangeEnd }));
}

function trimRange(text: string, { start, end }: TextRange): TextRange {
  return { start, end: start + text.slice(start, end).trimEnd().length };
}

/** Halves a word that is wider than `maxWidth` until each part fits. */
function measureWord(text: string, range: TextRange, maxWidth: number, shape: ShapeRange): Word[] {
  const { start, end } = range;
  const trimmedRange = trimRange(text, range);
  const trimmedWidth = sumWidths(shape(trimmedRange));
  const graphemes = [...graphemeSegments(text.slice(start, trimmedRange.end))];
  const middle = start + (graphemes[Math.floor(graphemes.length / 2)]?.index ?? 0);
  if (trimmedWidth <= maxWidth || middle === start) {
    const width = trimmedWidth + sumWidths(shape({ start: trimmedRange.end, end }));
    return [{ start, end, trimmedWidth, width }];
  }
  return [
    ...measureWord(text, { start, end: middle }, maxWidth, shape),
    ...measureWord(text, { start: middle, end }, maxWidth, shape),
  ];
}

function breakLines(words: readonly Word[], maxWidth: number): TextRange[] {
  const lines: TextRange[] = [];
  let lineWidth = 0;
  for (const { start, end, width, trimmedWidth } of words) {
    const line = lines.at(-1);
    if (line && lineWidth + trimmedWidth <= maxWidth) {
      line.end = end;
      lineWidth += width;
    } else {
      lines.push({ start, end });
      lineWidth = width;
    }
  }
  return lines;
}

/** The engine only estimates this text's size, so the text shrinks if it would overflow. */
export function wrapNativeText(element: NativeTextElement): WrappedText {
  const { text, fontId, direction, language, spans, width, height } = element;
  const shape: ShapeRange = ({ start, end }) =>
    shapeText(text.slice(start, end), fontId, direction, {
      language,
      spans: sliceSpans(spans, start, end),
    });
  const words = splitAtBreaks(text).flatMap((range) =>
    measureWord(text, range, width / element.fontSize, shape),
  );
  for (let scale = 1; ; scale *= SHRINK_FACTOR) {
    const fontSize = element.fontSize * scale;
    const lineHeight = element.lineHeight * scale;
    const lines = breakLines(words, width / fontSize);
    const maxLineCount = Math.max(1, Math.floor(height / lineHeight + ROUNDING_TOLERANCE));
    if (lines.length <= maxLineCount) {
      return { lines: lines.map((line) => shape(trimRange(text, line))), fontSize, lineHeight };
    }
  }
}
