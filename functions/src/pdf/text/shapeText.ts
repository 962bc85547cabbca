import type { FontId } from '@inkfold/core/typesetting/fonts';
import createBidi from 'bidi-js';
import type { Font, GlyphRun } from 'fontkit';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { findEmojiPath } from './findEmojiPath';
import { findFont, openReplacementFont } from './fontFiles';

export type Direction = 'ltr' | 'rtl';

export interface GlyphSegment {
  kind: 'glyphs';
  text: string;
  font: Font;
  run: GlyphRun;
  width: number;
}

/** `width` is in em. */
export type ShapedSegment = GlyphSegment | { kind: 'emoji'; path: string; width: number };

/** Text of one font and bidi level, which starts at `index` in the input. */
interface TextSegment {
  index: number;
  level: number;
  text: string;
  /** A font, or the path of an emoji image. */
  source: Font | string;
}

const REPLACEMENT_MARK = '\ufffd';
const EMOJI = /\p{Emoji_Presentation}|\ufe0f|\u20e3|\p{Emoji_Modifier}/u;
const EMOJI_WIDTH_EM = 1.15;

const bidi = createBidi();

function isRightToLeft(level: number): boolean {
  return level % 2 === 1;
}

function resolveGrapheme(grapheme: string, fontId: FontId): Pick<TextSegment, 'text' | 'source'> {
  const source =
    (EMOJI.test(grapheme) ? findEmojiPath(grapheme) : null) ??
    findFont(grapheme, fontId) ??
    findEmojiPath(grapheme);
  if (source !== null) return { text: grapheme, source };
  return { text: REPLACEMENT_MARK, source: openReplacementFont(fontId) };
}

function splitSegments(text: string, fontId: FontId, levels: Uint8Array): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const { segment: grapheme, index } of graphemeSegments(text)) {
    const level = levels[index] ?? 0;
    const mirroredGrapheme = isRightToLeft(level) ? bidi.getMirroredCharacter(grapheme) : null;
    const segment = { index, level, ...resolveGrapheme(mirroredGrapheme ?? grapheme, fontId) };
    const previous = segments.at(-1);
    const isEmoji = typeof segment.source === 'string';
    if (!isEmoji && previous?.source === segment.source && previous.level === level) {
      previous.text += segment.text;
    } else {
      segments.push(segment);
    }
  }
  return segments;
}

function shapeSegment({ text, level, source }: TextSegment): ShapedSegment {
  if (typeof source === 'string') return { kind: 'emoji', path: source, width: EMOJI_WIDTH_EM };
  const run = source.layout(text, [], null, null, isRightToLeft(level) ? 'rtl' : 'ltr');
  return { kind: 'glyphs', text, font: source, run, width: run.advanceWidth / source.unitsPerEm };
}

/** Shapes one line in any script, and returns its segments from left to right. */
export function shapeText(text: string, fontId: FontId, direction: Direction): ShapedSegment[] {
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const segments = splitSegments(text, fontId, embedding.levels);
  const segmentsByIndex = new Map(segments.map((segment) => [segment.index, segment]));
  return bidi
    .getReorderedIndices(text, embedding)
    .flatMap((index) => segmentsByIndex.get(index) ?? [])
    .map(shapeSegment);
}

export function sumWidths(segments: readonly ShapedSegment[]): number {
  return segments.reduce((total, segment) => total + segment.width, 0);
}
