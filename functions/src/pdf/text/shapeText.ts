import { BoundedCache } from '@inkfold/core/BoundedCache';
import type { FontId } from '@inkfold/core/typesetting/fonts';
import type { NativeTextSpan } from '@inkfold/core/typesetting/Page';
import type { ColorRole } from '@inkfold/core/typesetting/paperStyles';
import { hasRightToLeftScript } from '@inkfold/core/typesetting/text/scripts';
import createBidi from 'bidi-js';
import type { Font, GlyphRun } from 'fontkit';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { findEmojiPath } from './findEmojiPath';
import { findFont, openReplacementFont } from './fontFiles';

export type Direction = 'ltr' | 'rtl';

interface ShapeOptions {
  /** `ja` selects Japanese forms, and so do kana in the text. */
  language?: string;
  spans?: readonly NativeTextSpan[];
}

export interface GlyphSegment {
  kind: 'glyphs';
  text: string;
  font: Font;
  run: GlyphRun;
  width: number;
  /** Set within a span. */
  color?: ColorRole;
}

export interface EmojiSegment {
  kind: 'emoji';
  text: string;
  /** Of the image file. */
  path: string;
  /** In em. */
  width: number;
}

export type ShapedSegment = GlyphSegment | EmojiSegment;

/** Text of one font, colour and bidi level, which starts at `index` in the input. */
interface TextSegment {
  index: number;
  level: number;
  text: string;
  /** A font, or the path of an emoji image. */
  source: Font | string;
  color?: ColorRole;
}

const REPLACEMENT_MARK = '\ufffd';
const EMOJI = /\p{Emoji_Presentation}|\ufe0f|\u20e3|\p{Emoji_Modifier}/u;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
const BENGALI = /\p{sc=Bengali}/u;
const EMOJI_WIDTH_EM = 1.15;
const MAX_CACHED_RUN_COUNT = 5000;

const bidi = createBidi();
/** A word is shaped once to measure it and again to draw its line, and shaping is slow. */
const runCache = new BoundedCache<string, GlyphRun>(MAX_CACHED_RUN_COUNT);

function isRightToLeft(level: number): boolean {
  return level % 2 === 1;
}

/** bidi-js reads UTF-16 units and takes each surrogate for a left-to-right letter. The length is kept. */
function replaceAstralCharacters(text: string): string {
  return text.replace(/[\u{10000}-\u{10ffff}]/gu, (character) => {
    if (hasRightToLeftScript(character)) return 'אא';
    return /\p{L}/u.test(character) ? 'aa' : '**';
  });
}

function resolveGrapheme(
  grapheme: string,
  fontId: FontId,
  isJapanese: boolean,
): Pick<TextSegment, 'text' | 'source'> {
  const source =
    (EMOJI.test(grapheme) ? findEmojiPath(grapheme) : null) ??
    findFont(grapheme, fontId, isJapanese) ??
    findEmojiPath(grapheme);
  if (source !== null) return { text: grapheme, source };
  return { text: REPLACEMENT_MARK, source: openReplacementFont(fontId) };
}

function splitSegments(
  text: string,
  fontId: FontId,
  levels: Uint8Array,
  { language, spans = [] }: ShapeOptions,
): TextSegment[] {
  const isJapanese = language === 'ja' || KANA.test(text);
  const segments: TextSegment[] = [];
  for (const { segment: grapheme, index } of graphemeSegments(text)) {
    const level = levels[index] ?? 0;
    const span = spans.find(({ start, end }) => start <= index && index < end);
    const mirroredGrapheme = isRightToLeft(level) ? bidi.getMirroredCharacter(grapheme) : null;
    const glyph = resolveGrapheme(mirroredGrapheme ?? grapheme, span?.fontId ?? fontId, isJapanese);
    const segment = { index, level, color: span?.color, ...glyph };
    const previous = segments.at(-1);
    const isSameFont = typeof segment.source !== 'string' && previous?.source === segment.source;
    if (isSameFont && previous.level === level && previous.color === segment.color) {
      previous.text += segment.text;
    } else {
      segments.push(segment);
    }
  }
  return segments;
}

function shapeRun(font: Font, text: string, direction: Direction): GlyphRun {
  // fontkit gives Bengali vowels their word-initial form inside a word too, which breaks the top bar.
  const features = BENGALI.test(text) ? { init: false } : [];
  const key = `${font.postscriptName} ${direction} ${text}`;
  return runCache.getValue(key, () => font.layout(text, features, null, null, direction));
}

function shapeSegment({ text, level, source, color }: TextSegment): ShapedSegment {
  if (typeof source === 'string')
    return { kind: 'emoji', text, path: source, width: EMOJI_WIDTH_EM };
  const run = shapeRun(source, text, isRightToLeft(level) ? 'rtl' : 'ltr');
  const width = run.advanceWidth / source.unitsPerEm;
  return { kind: 'glyphs', text, font: source, run, width, color };
}

/** Shapes one line in any script, and returns its segments from left to right. */
export function shapeText(
  text: string,
  fontId: FontId,
  direction: Direction,
  options: ShapeOptions = {},
): ShapedSegment[] {
  const embedding = bidi.getEmbeddingLevels(replaceAstralCharacters(text), direction);
  const segments = splitSegments(text, fontId, embedding.levels, options);
  const segmentsByIndex = new Map(segments.map((segment) => [segment.index, segment]));
  return bidi
    .getReorderedIndices(text, embedding)
    .flatMap((index) => segmentsByIndex.get(index) ?? [])
    .map(shapeSegment);
}

export function sumWidths(segments: readonly ShapedSegment[]): number {
  return segments.reduce((total, segment) => total + segment.width, 0);
}
