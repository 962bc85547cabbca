import type { NativeTextElement } from '@inkfold/core/typesetting/Page';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { shapeText, sumWidths, type ShapedSegment } from './shapeText';

export interface WrappedText {
  lines: ShapedSegment[][];
  fontSize: number;
  lineHeight: number;
}

/** A word with its trailing spaces. Widths are in em. */
interface Word {
  text: string;
  width: number;
  trimmedWidth: number;
}

type MeasureText = (text: string) => number;

const WORD = /[^ ]+ */g;
const SHRINK_FACTOR = 0.92;
const ROUNDING_TOLERANCE = 0.01;

/** Halves a word that is wider than `maxWidth` until each part fits. */
function splitWord(text: string, maxWidth: number, measureText: MeasureText): Word[] {
  const trimmedText = text.trimEnd();
  const trimmedWidth = measureText(trimmedText);
  const graphemes = collectGraphemes(text);
  if (trimmedWidth <= maxWidth || graphemes.length === 1) {
    return [
      { text, trimmedWidth, width: trimmedWidth + measureText(text.slice(trimmedText.length)) },
    ];
  }
  const middleIndex = Math.ceil(graphemes.length / 2);
  return [graphemes.slice(0, middleIndex), graphemes.slice(middleIndex)].flatMap((half) =>
    splitWord(half.join(''), maxWidth, measureText),
  );
}

function breakLines(text: string, maxWidth: number, measureText: MeasureText): string[] {
  const words = (text.match(WORD) ?? []).flatMap((word) => splitWord(word, maxWidth, measureText));
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const word of words) {
    if (lineWidth + word.trimmedWidth > maxWidth) {
      lines.push(word.text);
      lineWidth = word.width;
    } else {
      lines[lines.length - 1] += word.text;
      lineWidth += word.width;
    }
  }
  return lines.map((line) => line.trimEnd());
}

/** The engine only estimates this text's size, so the text shrinks if it would overflow. */
export function wrapNativeText(element: NativeTextElement): WrappedText {
  const shapeLine = (text: string) => shapeText(text, element.fontId, element.direction);
  const measureText = (text: string) => sumWidths(shapeLine(text));
  for (let scale = 1; ; scale *= SHRINK_FACTOR) {
    const fontSize = element.fontSize * scale;
    const lineHeight = element.lineHeight * scale;
    const lines = breakLines(element.text, element.width / fontSize, measureText);
    const maxLineCount = Math.max(1, Math.floor(element.height / lineHeight + ROUNDING_TOLERANCE));
    if (lines.length <= maxLineCount) return { lines: lines.map(shapeLine), fontSize, lineHeight };
  }
}
